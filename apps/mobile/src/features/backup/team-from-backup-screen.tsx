import { startTeamFromBackup } from '@sop/client';
import FileStack from 'lucide-react-native/icons/file-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { TeamUploadScreen } from '../teams/team-upload-screen';

export function TeamFromBackupScreen(): ReactNode {
  const { client, workspaces } = useSessionState();
  return (
    <TeamUploadScreen
      client={workspaces.find((entry) => entry.client === client && entry.isBackupCopy)?.client}
      upload={startTeamFromBackup}
      icon={UsersRound}
      title="Start a new team"
      message="For when the old team is gone. If it still exists, it is not changed."
      consequences={[
        {
          icon: FileStack,
          title: 'Everything is uploaded',
          description: 'Procedures, photos, history and records keep their names and dates.',
        },
        {
          icon: KeyRound,
          title: 'You are the only member',
          description: 'Invite the others again, and give them their roles.',
        },
      ]}
    />
  );
}
