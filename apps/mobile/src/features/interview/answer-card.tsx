import { findAnswer, type InterviewAnswer } from '@sop/client';
import { appendText, MAX_ANSWER_LENGTH, MAX_VOICE_NOTE_MS } from '@sop/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-field';
import { createStyles, MAX_FONT_SCALE, RECORDING_COLOR } from '../../ui/theme';
import { AwaitingBadge } from '../voice/awaiting-badge';
import { describeMissingText } from '../voice/capture-status';
import { LiveTimer, TranscriptView } from '../voice/live-parts';
import { useCanTranscribe } from '../voice/use-can-transcribe';
import type { InterviewController, InterviewState } from './interview-controller';

const LINE_HEIGHT = 26;
const MIN_TRANSCRIPT_LINE_COUNT = 3;

/** The stored transcript of a running recording lags behind the recorder's, which takes its position. */
function joinLiveText(
  answer: InterviewAnswer | null,
  voiceCaptureId: string | null,
  liveText: string,
): string {
  return (answer?.captures ?? [])
    .filter((capture) => !capture.isSuperseded)
    .map(({ id, state, transcript }) =>
      id === voiceCaptureId && state === 'recording' ? liveText : transcript,
    )
    .reduce(appendText, answer?.typedText ?? '');
}

function describePhase(
  phase: InterviewState['phase'],
  hasRecognition: boolean,
  missingText: string,
): [label: string, placeholder: string] {
  if (phase === 'speaking') return ['Asking', 'Answer when the question ends.'];
  if (phase !== 'listening') return ['Paused', 'Tap the microphone to answer.'];
  return hasRecognition
    ? ['Listening', 'Say your answer.']
    : ['Recording', `Say your answer. ${missingText}`];
}

export function SpokenAnswerCard({ controller }: { controller: InterviewController }): ReactNode {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const minTranscriptHeight = MIN_TRANSCRIPT_LINE_COUNT * LINE_HEIGHT * fontScale;
  const { recorder } = controller;
  const { phase, interview, question } = useStore(controller.store);
  const [voiceCaptureId, finalText, partialText, recognition] = useStore(
    recorder.store,
    useShallow(
      (state) => [state.voiceCaptureId, state.finalText, state.partialText, state.recognition] as const,
    ),
  );
  const answer = findAnswer(interview, question.answerKey);
  const missingText = describeMissingText(useCanTranscribe());
  const [label, placeholder] = describePhase(phase, recognition !== null, missingText);
  const isListening = phase === 'listening';
  const isAwaiting = answer?.captures.some(
    ({ state, isSuperseded }) => state === 'recorded' && !isSuperseded,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.dot, isListening && styles.recordingDot]} />
        <Text aria-live="polite" variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {isListening && <LiveTimer recorder={recorder} limitMs={MAX_VOICE_NOTE_MS} />}
      </View>
      <TranscriptView
        text={joinLiveText(answer, voiceCaptureId, finalText)}
        partialText={partialText}
        placeholder={answer?.isIncomplete && !isListening ? `Recorded. ${missingText}` : placeholder}
        style={
          phase === 'paused' ? styles.wholeTranscript : [styles.transcript, { height: minTranscriptHeight }]
        }
        textStyle={styles.text}
      />
      {isAwaiting && phase !== 'paused' && <AwaitingBadge />}
    </Card>
  );
}

export function TypedAnswerCard({ controller }: { controller: InterviewController }): ReactNode {
  const styles = useStyles();
  const { interview, question, unsavedText } = useStore(controller.store);
  const isList = ['steps', 'verification', 'restoration'].includes(question.answerKey);
  return (
    <Card style={styles.typedCard}>
      <Text variant="caption" color="textMuted">
        {isList ? 'One step per line' : 'Your answer'}
      </Text>
      <TextInput
        multiline
        autoFocus
        aria-label="Your answer"
        placeholder="Type it as you would say it"
        maxLength={MAX_ANSWER_LENGTH}
        value={unsavedText ?? findAnswer(interview, question.answerKey)?.text ?? ''}
        onChangeText={(text) => controller.typeAnswer(text)}
        style={[styles.text, styles.input]}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, padding: 16, gap: 8 },
  typedCard: { padding: 16, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textMuted },
  recordingDot: { backgroundColor: RECORDING_COLOR },
  label: { flex: 1 },
  // The card takes the free height, and a longer answer scrolls inside it.
  transcript: { flexGrow: 1 },
  wholeTranscript: { flexShrink: 0 },
  text: { fontSize: 18, lineHeight: LINE_HEIGHT },
  input: { minHeight: 156 },
}));
