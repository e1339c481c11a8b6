import { getItemPath, updateItem, type Step } from '@sop/domain';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isPermissionRefused, useDevicePermission } from '../../data/use-device-permission';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { MediaImage } from '../../ui/sop/photo';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DraftField } from '../builder/draft/draft-field';
import { DictationNotes } from '../voice/dictation-notes';
import { MicrophoneOffBanner } from '../voice/microphone-off-banner';

interface StepNotePanelProps {
  step: Step;
  stepNumber: number;
  onRetake(): void;
  onDelete(): void;
  onSpeak(): void;
  onNext(): void;
}

/** A step's photo above its note. The photo gives up its height to the keyboard, and then the note scrolls. */
export function StepNotePanel({
  step,
  stepNumber,
  onRetake,
  onDelete,
  onSpeak,
  onNext,
}: StepNotePanelProps): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const isMicrophoneOff = isPermissionRefused(
    useDevicePermission(useServices().microphone, { shouldAsk: false }).status,
  );
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.panel}
    >
      {step.photo && <MediaImage photo={step.photo} fit="contain" style={styles.photo} />}
      <View style={[styles.form, !step.photo && styles.panel, { marginBottom: bottomInset }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
          {isMicrophoneOff && <MicrophoneOffBanner />}
          <DraftField
            key={step.id}
            inputKey={step.id}
            autoFocus={step.text === ''}
            multiline
            scrollEnabled
            label={`What to do in step ${stepNumber}`}
            placeholder="One action, starting with a verb"
            value={step.text}
            createUpdate={(text) => (content) => updateItem(content, 'steps', step.id, { text })}
            style={styles.note}
          />
          <DictationNotes itemPath={getItemPath('steps', step.id)} />
        </ScrollView>
        <View style={styles.buttons}>
          <IconButton variant="large" icon={Trash2} label={`Delete step ${stepNumber}`} onPress={onDelete} />
          <IconButton
            variant="large"
            icon={step.photo ? RotateCcw : Camera}
            label={step.photo ? 'Retake photo' : 'Add photo'}
            onPress={onRetake}
          />
          {!isMicrophoneOff && (
            <IconButton variant="large" icon={Mic} label="Speak the note" onPress={onSpeak} />
          )}
          <Button label="Next" accessibilityLabel="Next step" onPress={onNext} style={styles.panel} />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  form: { flexShrink: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  fields: { gap: 8 },
  note: { maxHeight: 164 },
  buttons: { flexDirection: 'row', gap: 10 },
});
