import type { ReviewView } from '@sop/client';
import { formatDateTime, getRevisionStatus, isSopActive, type ReviewDecision } from '@sop/domain';
import Archive from 'lucide-react-native/icons/archive';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Stamp from 'lucide-react-native/icons/stamp';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { Banner } from '../../ui/banner';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { SopHeading } from '../../ui/sop/sop-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { Text } from '../../ui/text';
import { RevisionConflicts } from '../sync/conflict-list';
import { ReviewBadge } from './review-badge';
import { formatChangeSummary, formatComparisonReference } from './revision-texts';
import { SignedText } from './signed-text';
import { TeamReviewNotices } from './team-review-notices';
import { WritingSummary } from './writing-summary';

function DecisionBanner({ decision, isInUse }: { decision: ReviewDecision; isInUse: boolean }): ReactNode {
  const { name } = decision.actor;
  const timeText = formatDateTime(decision.time);
  switch (decision.kind) {
    case 'reviewApproved':
      return (
        <Banner
          tone={isInUse ? 'success' : 'neutral'}
          icon={Stamp}
          title={`Approved by ${name}`}
          message={decision.isSelfApproval ? `${timeText} · Self-approved` : timeText}
        />
      );
    case 'reviewReturned':
      return (
        <Banner
          tone="attention"
          icon={Undo2}
          title={`Returned by ${name}`}
          message={`${preventLineBreaksInFacts(decision.reason)}\n${timeText}`}
        />
      );
    case 'reviewWithdrawn':
      return <Banner tone="neutral" icon={CircleSlash} title={`Withdrawn by ${name}`} message={timeText} />;
  }
}

/** Says what was submitted, by whom, and what has become of it. */
export function ReviewHeader({ view }: { view: ReviewView }): ReactNode {
  const { state, revision, review, content, sinceApproved, sinceReturned } = view;
  const status = getRevisionStatus(state, revision);
  const isTeam = useIsTeam();
  const canApprove = usePermission('approve');
  const { actor, editorNames = [] } = review.submission;
  const earlierDecision = sinceReturned?.review.decision;
  return (
    <>
      <SopHeading
        reference={formatComparisonReference(content.code, sinceApproved?.revisionNumber, revision.number)}
        title={content.title}
        badge={<ReviewBadge reviewState={review.state} approvedStatus={status} />}
      />
      <SuspensionBanner revision={revision.suspension ? revision : state.approvedRevision} />
      {!isSopActive(state) && (
        <Banner
          tone="neutral"
          icon={Archive}
          title={state.deletion ? 'This procedure is in Trash' : 'This procedure is archived'}
          message={
            review.state === 'pending' && canApprove
              ? 'Bring it back to the Library to decide on it.'
              : undefined
          }
        />
      )}
      {isTeam && <TeamReviewNotices view={view} />}
      {review.decision && <DecisionBanner decision={review.decision} isInUse={status === 'approved'} />}
      <SignedText
        event={review.submission}
        text={formatChangeSummary(revision.number, review.submission.changeSummary)}
        color="textMuted"
      />
      {editorNames.some((name) => name !== actor.name) && (
        <Text variant="label" color="textMuted">{`Edited by ${editorNames.join(', ')}`}</Text>
      )}
      <RevisionConflicts state={state} revision={revision} />
      {earlierDecision?.kind === 'reviewReturned' && (
        <Banner
          tone={review.state === 'pending' ? 'attention' : 'neutral'}
          icon={Undo2}
          title={`Returned earlier by ${earlierDecision.actor.name}`}
          message={preventLineBreaksInFacts(earlierDecision.reason)}
        />
      )}
      {review.state === 'pending' && <WritingSummary content={content} />}
    </>
  );
}
