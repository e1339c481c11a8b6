import type { RevisionView } from '@sop/client';
import {
  computeNextReview,
  formatCalendarDate,
  formatDateTime,
  isSopActive,
  type Revision,
} from '@sop/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePermission } from '../../data/use-permission';
import { Banner } from '../../ui/banner';
import { createStyles, RADII, TONE_COLORS, useTheme } from '../../ui/theme';
import { AcknowledgementNotice, PeriodicReviewNotice } from './control-notices';
import { NoticeRow } from './notice-row';
import { createOpenAction } from './revision-actions';

const OPEN_STATE_TEXTS: Partial<Record<Revision['state'], string>> = {
  draft: 'is a draft',
  in_review: 'is in review',
  returned: 'was returned',
};

function OpenRevisionNotice({ state: { openRevision }, revision, status }: RevisionView): ReactNode {
  const canReadDrafts = usePermission('readDrafts');
  if (!openRevision) return null;
  return (
    <NoticeRow
      tone="info"
      icon={PencilLine}
      title={`Rev ${openRevision.number} ${canReadDrafts ? OPEN_STATE_TEXTS[openRevision.state] : 'is in progress'}`}
      message={
        status === 'approved'
          ? `Keep using rev ${revision.number} until it is approved.`
          : 'It is not approved.'
      }
      action={canReadDrafts ? createOpenAction(openRevision) : undefined}
    />
  );
}

/** The approval stamp, above the notices that do not affect whether the revision may be used. */
export function ApprovalCard(view: RevisionView): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { state, revision, status, content } = view;
  const { approval } = revision;
  if (!approval) return null;
  const isLatestApproved = state.approvedRevision?.id === revision.id;
  const tone = status === 'approved' ? 'success' : 'neutral';
  const nextReview = status === 'approved' && computeNextReview(state, content);
  const lines = [
    formatDateTime(approval.time) + (approval.isSelfApproval ? ' · Self-approved' : ''),
    nextReview && `Next review ${formatCalendarDate(nextReview.dueDate)}`,
  ];
  return (
    <View style={[styles.card, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
      <Banner
        tone={tone}
        icon={Stamp}
        title={`Approved by ${approval.actor.name}`}
        message={lines.filter(Boolean).join('\n')}
      />
      {status === 'approved' && <AcknowledgementNotice {...view} />}
      {isLatestApproved && isSopActive(state) && <PeriodicReviewNotice {...view} />}
      {isLatestApproved && <OpenRevisionNotice {...view} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADII.button, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
}));
