import { convertToTeam, findSoloEntry } from '@sop/client';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileStack from 'lucide-react-native/icons/file-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { TeamUploadScreen } from './team-upload-screen';

export function ConvertTeamScreen(): ReactNode {
  const { account, workspaces } = useSessionState();
  return (
    <TeamUploadScreen
      client={findSoloEntry(workspaces)?.client}
      upload={convertToTeam}
      icon={CloudUpload}
      title="Turn it into a team"
      message="This cannot be undone. If the upload fails, your procedures stay on this phone."
      consequences={[
        {
          icon: FileStack,
          title: 'Everything moves',
          description: 'Procedures, photos, history and records go to the team server.',
        },
        {
          icon: Stamp,
          title: 'Someone else approves',
          description: 'Past approvals stay, marked as self-approved.',
        },
        {
          icon: KeyRound,
          title: 'You are the owner',
          description: `New records are signed ${account?.user.displayName || 'with your account’s name'}.`,
        },
      ]}
    />
  );
}
