import { getWorkspace, type Client, type ImportProgress } from '@sop/client';
import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useKeepAwake } from '../../services/use-keep-awake';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { FormScreen } from '../account/form-screen';
import { useShowLibrary } from '../navigation/use-show-library';
import { TeamNameForm } from './team-name-form';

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

interface TeamUploadFormProps {
  /** The workspace whose procedures the team starts with. */
  client: Client;
  icon: LucideIcon;
  title: string;
  message: string;
  upload(name: string, onProgress: (progress: ImportProgress) => void): Promise<unknown>;
  /** What will happen, above the name field. */
  children: ReactNode;
}

export function TeamUploadForm({ client, upload, children, ...heading }: TeamUploadFormProps): ReactNode {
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
    await upload(name, setProgress);
    // The upload can be long, and continues if the user leaves this screen.
    if (navigation.isFocused()) showLibrary();
    showToast('Your team is ready. Invite people from Settings.');
  }

  return (
    <FormScreen {...heading}>
      {children}
      <TeamNameForm
        initialName={query.data.name}
        submitLabel="Upload and create team"
        onSubmit={submitTeam}
        progress={progress && <UploadProgress progress={progress} />}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
