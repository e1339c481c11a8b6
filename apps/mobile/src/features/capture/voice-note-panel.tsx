import type { Step } from '@sop/domain';
import Camera from 'lucide-react-native/icons/camera';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { MediaImage } from '../../ui/sop/photo';
import { RECORDING_COLOR } from '../../ui/theme';
import { useDraftSession } from '../builder/draft/draft-session';
import { LiveNoteCard } from '../voice/live-note-card';
import { useStepRecording } from '../voice/use-step-recording';
import { CameraControls, Shutter, Viewfinder } from './camera-frame';

interface VoiceNotePanelProps {
  step: Step;
  onRetake(): void;
  onType(): Promise<void>;
  onNext(): Promise<void>;
  onFinish(): void;
  /** Shown between the photo and the controls. */
  children: ReactNode;
}

/** Records a step's note over its photo. Whatever leaves the panel stores the note. */
export function VoiceNotePanel({
  step,
  onRetake,
  onType,
  onNext,
  onFinish,
  children,
}: VoiceNotePanelProps): ReactNode {
  const { editor, runAction } = useDraftSession();
  const recording = useStepRecording(editor.sopId, step.id, (command) =>
    storeNoteThen(command === 'finish' ? onFinish : onNext),
  );

  /** The text is in the step before the next view shows it, and a note that cannot be stored stays on screen. */
  function storeNoteThen(leavePanel: () => void | Promise<void>): void {
    runAction(async () => {
      await recording.recorder.stop();
      await leavePanel();
    });
  }

  return (
    <>
      <Viewfinder>
        {step.photo && <MediaImage photo={step.photo} fit="cover" style={StyleSheet.absoluteFill} />}
        <View style={styles.note}>
          <LiveNoteCard {...recording} />
        </View>
      </Viewfinder>
      {children}
      <CameraControls>
        <IconButton
          variant="large"
          icon={step.photo ? RotateCcw : Camera}
          label={step.photo ? 'Retake photo' : 'Add photo'}
          onPress={() => storeNoteThen(onRetake)}
        />
        <Shutter aria-label="Save the note" onPress={() => storeNoteThen(onNext)}>
          <View style={styles.stopSquare} />
        </Shutter>
        <IconButton
          variant="large"
          icon={KeyboardIcon}
          label="Type the note"
          onPress={() => storeNoteThen(onType)}
        />
      </CameraControls>
    </>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', left: 12, right: 12, bottom: 12 },
  stopSquare: { width: 30, height: 30, margin: 'auto', borderRadius: 7, backgroundColor: RECORDING_COLOR },
});
