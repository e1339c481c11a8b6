import { convertToTeam, getWorkspace, type Client, type ImportProgress } from '@sop/client';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useNavigation } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileStack from 'lucide-react-native/icons/file-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession, useSessionState } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useKeepAwake } from '../../services/use-keep-awake';
import { ListGroup, ListRow } from '../../ui/list';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { FormScreen } from '../account/form-screen';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { TeamNameForm } from './team-name-form';

function ConversionProgress({ progress }: { progress: ImportProgress }): ReactNode {
  useKeepAwake();
  const { uploadedPhotoCount, photoCount } = progress;
  const label =
    uploadedPhotoCount < photoCount
      ? `Uploading photo ${uploadedPhotoCount + 1} of ${photoCount}`
      : 'Uploading your procedures';
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} value={uploadedPhotoCount} total={photoCount + 1} />
      <Text variant="label" color="textMuted">
        {label}. Keep the app open.
      </Text>
    </View>
  );
}

function ConversionForm({ soloClient }: { soloClient: Client }): ReactNode {
  const session = useSession();
  const { account } = useSessionState();
  const navigation = useNavigation();
  const { navigateHome } = useRootNavigation();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const query = useQuery({ queryKey: ['soloWorkspace'], queryFn: () => getWorkspace(soloClient) });
  if (!query.isSuccess) return <QueryFallbackScreen query={query} />;

  async function submitTeam(name: string): Promise<void> {
    setProgress(null);
    await convertToTeam(session, soloClient, name, setProgress);
    // The upload can be long, and continues if the user leaves this screen.
    if (navigation.isFocused()) navigateHome();
    showToast('Your team is ready. Invite people from Settings.');
  }

  return (
    <FormScreen
      icon={CloudUpload}
      title="Turn it into a team"
      message="This cannot be undone. If the upload fails, your procedures stay on this phone."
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
      <TeamNameForm
        initialName={query.data.name}
        submitLabel="Upload and create team"
        onSubmit={submitTeam}
        progress={progress && <ConversionProgress progress={progress} />}
      />
    </FormScreen>
  );
}

export function ConvertTeamScreen(): ReactNode {
  const { workspaces } = useSessionState();
  // A successful conversion leaves no device-only workspace, so the client is read once.
  const [soloClient] = useState(workspaces.find(({ team }) => team === null)?.client);
  return soloClient ? <ConversionForm soloClient={soloClient} /> : <Redirect href="/teams" />;
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
