import { getWorkspace, type Client, type ImportProgress, type Session } from '@sop/client';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useNavigation } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useKeepAwake } from '../../services/use-keep-awake';
import { ListGroup, ListRow } from '../../ui/list';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import type { FormHeading } from '../account/form-screen';
import { useShowLibrary } from '../navigation/use-show-library';
import { TeamNameScreen } from './team-name-screen';

function UploadProgress({ progress }: { progress: ImportProgress }): ReactNode {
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

interface TeamUploadProps extends FormHeading {
  /** The workspace whose procedures the team starts with. */
  client: Client;
  /** What will happen, shown above the name field. */
  consequences: { icon: LucideIcon; title: string; description: string }[];
  upload(
    session: Session,
    client: Client,
    name: string,
    onProgress: (progress: ImportProgress) => void,
  ): Promise<unknown>;
}

function TeamUploadForm({ client, consequences, upload, ...heading }: TeamUploadProps): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const showLibrary = useShowLibrary();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const query = useQuery({
    queryKey: ['uploadedWorkspace', client.instanceId],
    queryFn: () => getWorkspace(client),
  });
  if (!query.isSuccess) return <QueryFallbackScreen query={query} />;

  async function submitTeam(name: string): Promise<void> {
    setProgress(null);
    await upload(session, client, name, setProgress);
    // The upload can be long, and continues if the user leaves this screen.
    if (navigation.isFocused()) showLibrary();
    showToast('Your team is ready. Invite people from Settings.');
  }

  return (
    <TeamNameScreen
      {...heading}
      initialName={query.data.name}
      submitLabel="Upload and create team"
      onSubmit={submitTeam}
      progress={progress && <UploadProgress progress={progress} />}
    >
      <ListGroup>
        {consequences.map((consequence) => (
          <ListRow key={consequence.title} tone="neutral" {...consequence} />
        ))}
      </ListGroup>
    </TeamNameScreen>
  );
}

/** Creates a team from the workspace of `client`. Without one, it leads to the list of workspaces. */
export function TeamUploadScreen({
  client,
  ...props
}: Omit<TeamUploadProps, 'client'> & { client: Client | undefined }): ReactNode {
  // The new team replaces that workspace while this screen is still open, so `client` is read once.
  const [initialClient] = useState(client);
  return initialClient ? <TeamUploadForm client={initialClient} {...props} /> : <Redirect href="/teams" />;
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
