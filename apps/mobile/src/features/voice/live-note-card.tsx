import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { describeMissingText } from './capture-status';
import { EndCauseBanner } from './end-cause-banner';
import { LiveTimer, LiveWaveform, TranscriptView } from './live-parts';
import { useCanTranscribe } from './use-can-transcribe';
import type { StepRecording } from './use-step-recording';

/** A step's note while it is recorded: level, time and live text. */
export function LiveNoteCard({ recorder, endCause, resume }: StepRecording): ReactNode {
  const finalText = useStore(recorder.store, (state) => state.finalText);
  const partialText = useStore(recorder.store, (state) => state.partialText);
  const missingText = describeMissingText(useCanTranscribe());
  const placeholder = useStore(recorder.store, ({ isRecording, recognition }) => {
    if (!isRecording) return 'Starting the microphone…';
    return recognition ? 'Say what to do in this step.' : `Recording. ${missingText}`;
  });
  if (endCause) return <EndCauseBanner cause={endCause} onResume={resume} />;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Mic} color="primary" />
        <LiveWaveform recorder={recorder} height={40} />
        <LiveTimer recorder={recorder} />
      </View>
      <TranscriptView
        text={finalText}
        partialText={partialText}
        placeholder={placeholder}
        style={styles.transcript}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  transcript: { maxHeight: 88 },
});
