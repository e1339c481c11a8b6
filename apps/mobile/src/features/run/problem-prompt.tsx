import { reportProblem } from '@sop/client';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { UserFacingError } from '../../data/format-error';
import { Button, IconButton } from '../../ui/button';
import { useShowDialog, type DialogControls } from '../../ui/dialogs/dialog-provider';
import { PromptCard, usePromptForm } from '../../ui/dialogs/prompt-card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { TextField } from '../../ui/text-field';
import { BUTTON_HEIGHT, RADII } from '../../ui/theme';
import { ImageDialog } from '../capture/camera-dialog';
import { useEncodePhoto } from '../capture/use-store-photo';

interface ProblemPromptProps {
  controls: DialogControls<true>;
  sopId: string;
  stepId: string | null;
}

/** The photo stays a temporary file until the problem is saved, so a cancelled report stores nothing. */
export function ProblemPrompt({ controls, sopId, stepId }: ProblemPromptProps): ReactNode {
  const client = useClient();
  const showDialog = useShowDialog();
  const encodePhoto = useEncodePhoto();
  const [note, setNote] = useState('');
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const form = usePromptForm({
    controls,
    confirmDiscard: useDialogs().confirmDiscard,
    hasChanges: note.trim() !== '' || photoUri !== null,
    async onSubmit() {
      if (note.trim() === '') throw new UserFacingError('Say what is wrong.');
      const jpeg = photoUri === null ? null : await encodePhoto(photoUri);
      await reportProblem(client, sopId, { stepId, note, jpeg });
      return true;
    },
    onError: setError,
  });

  async function takePhoto(): Promise<void> {
    const uri = await showDialog<string>((imageControls) => (
      <ImageDialog
        title="Photo of the problem"
        controls={imageControls}
        createResult={async (value) => value}
      />
    ));
    if (uri) setPhotoUri(uri);
  }

  return (
    <PromptCard
      form={form}
      title="Report a problem"
      message="When this run ends, it is listed on the procedure until it is resolved."
      submitLabel="Report"
    >
      <TextField
        autoFocus
        multiline
        label="What is wrong?"
        value={note}
        error={error}
        onChangeText={(text) => {
          setNote(text);
          setError(null);
        }}
      />
      <View style={styles.photoRow}>
        {photoUri !== null && (
          <Image
            accessibilityLabel="Photo of the problem"
            source={{ uri: photoUri }}
            cachePolicy="none"
            style={styles.thumbnail}
          />
        )}
        <Button
          variant="secondary"
          icon={Camera}
          label={photoUri === null ? 'Add a photo' : 'Retake'}
          onPress={() => void takePhoto()}
          style={styles.photoButton}
        />
        {photoUri !== null && (
          <IconButton variant="large" icon={Trash2} label="Remove photo" onPress={() => setPhotoUri(null)} />
        )}
      </View>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  thumbnail: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADII.photo },
  photoButton: { flex: 1 },
});
