import { restoreSop, unarchiveSop } from '@sop/client';
import { canDeleteSop, hasPermission, isSopActive, type EventStamp, type SopState } from '@sop/domain';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps, ReactNode } from 'react';

import { useClient } from '../../../data/client-provider';
import { NotFoundState, RoleMissingState } from '../../../data/query-fallback';
import { useAction } from '../../../data/use-action';
import { useWorkspace } from '../../../data/use-client-query';
import { EmptyState } from '../../../ui/empty-state';
import { Screen, ScreenHeader, ScreenScroll } from '../../../ui/screen';
import { STATUS_APPEARANCES } from '../../../ui/sop/badges';
import { RemovedMemberState } from '../../library/removed-member-state';
import { routes } from '../../navigation/routes';
import { LateEditsBanner } from '../../sop-detail/late-edits';
import { RecoveredBanners } from '../../sync/recovered-items';
import { useSyncStatus } from '../../sync/use-sync-status';

const KEPT_MESSAGE = 'Anything you typed is kept in its draft.';

/** A teammate can lock the draft while it is open, so this screen also says where the typed text went. */
export function LockedDraftScreen({ sopId, state }: { sopId: string; state: SopState }): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const { member } = useWorkspace();
  const isMemberRemoved = useSyncStatus().data?.isMemberRemoved;
  const openAction = { label: 'Open procedure', onPress: () => router.dismissTo(routes.detail(sopId)) };

  function formatTeammateNote({ actor }: EventStamp, verb: string): string {
    return actor.memberId === member.id ? '' : `${actor.name} ${verb} it. ${KEPT_MESSAGE} `;
  }

  function describeLock(): ComponentProps<typeof EmptyState> {
    const { deletion, archival, openRevision, approvedRevision } = state;
    if (deletion) {
      return {
        icon: Trash2,
        tone: 'neutral',
        title: 'This procedure is in Trash',
        ...(canDeleteSop(state, member)
          ? {
              message: `${formatTeammateNote(deletion, 'deleted')}Restore it before you edit it.`,
              action: { label: 'Restore', onPress: () => runAction(() => restoreSop(client, sopId)) },
            }
          : {
              message: `${formatTeammateNote(deletion, 'deleted')}An owner can restore it.`,
              action: openAction,
            }),
      };
    }
    if (archival) {
      return {
        ...STATUS_APPEARANCES.archived,
        title: 'This procedure is archived',
        ...(hasPermission(member, 'approve')
          ? {
              message: `${formatTeammateNote(archival, 'archived')}Move it to the Library before you edit it.`,
              action: {
                label: 'Move to Library',
                onPress: () => runAction(() => unarchiveSop(client, sopId)),
              },
            }
          : {
              message: `${formatTeammateNote(archival, 'archived')}An approver can move it back to the Library.`,
              action: openAction,
            }),
      };
    }
    const submission = openRevision?.reviews.at(-1)?.submission;
    if (openRevision && submission) {
      return {
        ...STATUS_APPEARANCES.in_review,
        title: `Rev ${openRevision.number} is in review`,
        message: `${formatTeammateNote(submission, 'submitted')}Submitted text cannot change. Withdraw it from the review to edit it again.`,
        action: {
          label: 'Open review',
          onPress: () => router.replace(routes.review({ sopId, submissionId: submission.id })),
        },
      };
    }
    const discard = state.revisions.at(-1)?.discard;
    return {
      ...STATUS_APPEARANCES.approved,
      title: `Rev ${approvedRevision?.number} is approved`,
      message:
        discard && discard.actor.memberId !== member.id
          ? `${discard.actor.name} discarded the draft. Start a new revision to take up its edits, yours included.`
          : 'Approved text cannot change. Open the procedure and start a new revision.',
      action: openAction,
    };
  }

  function renderState(): ReactNode {
    if (isMemberRemoved) return <RemovedMemberState />;
    if (!hasPermission(member, 'editDrafts'))
      return <RoleMissingState message="Only authors edit procedures." />;
    return state.revisions.length === 0 ? <NotFoundState /> : <EmptyState {...describeLock()} />;
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        {renderState()}
        <RecoveredBanners sopId={sopId} />
        {isSopActive(state) && <LateEditsBanner sopId={sopId} />}
      </ScreenScroll>
    </Screen>
  );
}
