import { closeTeamBackup } from '@sop/client';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ListGroup, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useRootNavigation } from '../navigation/use-root-navigation';

/** The settings of a team's backup that is open read-only. */
export function BackupCopySettings(): ReactNode {
  const session = useSession();
  const { account, client, workspaces } = useSessionState();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { navigateHome } = useRootNavigation();

  async function confirmRemoval(): Promise<void> {
    const copy = workspaces.find((entry) => entry.client === client);
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this copy?',
      message: 'It is erased from this phone. The backup that it came from is not changed.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!copy || !isConfirmed) return;
    await closeTeamBackup(session, copy.storageId);
    navigateHome();
  }

  return (
    <Section title="Team backup" detail="Read-only">
      <ListGroup>
        <ListRow
          icon={UsersRound}
          title="Start a new team from it"
          description={account ? 'You become its owner' : 'Sign in to a team server first'}
          onPress={() => router.navigate(account ? '/team-from-backup' : '/sign-in?next=back')}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title="Remove from this phone"
          trailing={null}
          onPress={() => runAction(confirmRemoval)}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted">
        This is the team as it was when the backup was made. It gets no updates, so a newer revision may
        exist.
      </Text>
    </Section>
  );
}
