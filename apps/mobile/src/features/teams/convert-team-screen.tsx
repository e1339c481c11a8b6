import { convertToTeam, findSoloEntry } from '@sop/client';
import { Redirect } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileStack from 'lucide-react-native/icons/file-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { ListGroup, ListRow } from '../../ui/list';
import { TeamUploadForm } from './team-upload-form';

export function ConvertTeamScreen(): ReactNode {
  const session = useSession();
  const { account, workspaces } = useSessionState();
  // A successful conversion leaves no device-only workspace, so the client is read once.
  const [soloClient] = useState(findSoloEntry(workspaces)?.client);
  if (!soloClient) return <Redirect href="/teams" />;
  return (
    <TeamUploadForm
      client={soloClient}
      icon={CloudUpload}
      title="Turn it into a team"
      message="This cannot be undone. If the upload fails, your procedures stay on this phone."
      upload={(name, onProgress) => convertToTeam(session, soloClient, name, onProgress)}
    >
      <ListGroup>
        <ListRow
          icon={FileStack}
          tone="neutral"
          title="Everything moves"
          description="Procedures, photos, history and records go to the team server."
        />
        <ListRow
          icon={Stamp}
          tone="neutral"
          title="Someone else approves"
          description="Past approvals stay, marked as self-approved."
        />
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title="You are the owner"
          description={`New records are signed ${account?.user.displayName || 'with your account’s name'}.`}
        />
      </ListGroup>
    </TeamUploadForm>
  );
}
