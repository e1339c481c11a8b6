import { restoreSop, unarchiveSop } from '@sop/client';
import type { SopState } from '@sop/domain';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps, ReactNode } from 'react';

import { useClient } from '../../../data/client-provider';
import { useAction } from '../../../data/use-action';
import { EmptyState } from '../../../ui/empty-state';
import { Screen, ScreenHeader, ScreenScroll } from '../../../ui/screen';
import { STATUS_APPEARANCES } from '../../../ui/sop/badges';
import { routes } from '../../navigation/routes';

export function LockedDraftScreen({ sopId, state }: { sopId: string; state: SopState }): ReactNode {
  const client = useClient();
  const { runAction } = useAction();

  function describeLock(): ComponentProps<typeof EmptyState> {
    const { deletion, archival, openRevision, approvedRevision } = state;
    if (deletion) {
      return {
        icon: Trash2,
        tone: 'neutral',
        title: 'This procedure is in Trash',
        message: 'Restore it before you edit it.',
        action: { label: 'Restore', onPress: () => runAction(() => restoreSop(client, sopId)) },
      };
    }
    if (archival) {
      return {
        ...STATUS_APPEARANCES.archived,
        title: 'This procedure is archived',
        message: 'Move it to the Library before you edit it.',
        action: { label: 'Move to Library', onPress: () => runAction(() => unarchiveSop(client, sopId)) },
      };
    }
    const submissionId = openRevision?.reviews.at(-1)?.submission.id;
    if (submissionId) {
      return {
        ...STATUS_APPEARANCES.in_review,
        title: `Rev ${openRevision.number} is in review`,
        message: 'Submitted text cannot change. Withdraw it from the review to edit it again.',
        action: {
          label: 'Open review',
          onPress: () => router.replace(routes.review({ sopId, submissionId })),
        },
      };
    }
    return {
      ...STATUS_APPEARANCES.approved,
      title: `Rev ${approvedRevision?.number} is approved`,
      message: 'Approved text cannot change. Open the procedure and start a new revision.',
      action: { label: 'Open procedure', onPress: () => router.dismissTo(routes.detail(sopId)) },
    };
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <EmptyState {...describeLock()} />
      </ScreenScroll>
    </Screen>
  );
}
