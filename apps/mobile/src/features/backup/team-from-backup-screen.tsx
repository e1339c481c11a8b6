import { startTeamFromBackup } from '@sop/client';
import { Redirect } from 'expo-router';
import FileStack from 'lucide-react-native/icons/file-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { ListGroup, ListRow } from '../../ui/list';
import { TeamUploadForm } from '../teams/team-upload-form';

export function TeamFromBackupScreen(): ReactNode {
  const session = useSession();
  const { client, workspaces } = useSessionState();
  // The new team replaces the copy on screen, so the client is read once.
  const [copyClient] = useState(
    workspaces.find((entry) => entry.client === client && entry.isBackupCopy)?.client,
  );
  if (!copyClient) return <Redirect href="/teams" />;
  return (
    <TeamUploadForm
      client={copyClient}
      icon={UsersRound}
      title="Start a new team"
      message="For when the old team is gone. If it still exists, it is not changed."
      upload={(name, onProgress) => startTeamFromBackup(session, copyClient, name, onProgress)}
    >
      <ListGroup>
        <ListRow
          icon={FileStack}
          tone="neutral"
          title="Everything is uploaded"
          description="Procedures, photos, history and records keep their names and dates."
        />
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title="You are the only member"
          description="Invite the others again, and give them their roles."
        />
      </ListGroup>
    </TeamUploadForm>
  );
}
