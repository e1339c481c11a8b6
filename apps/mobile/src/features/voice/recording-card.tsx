import { deliverTranscript, discardVoiceCapture, requestTranscription, type VoiceCapture } from '@sop/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Text } from '../../ui/text';
import { useDraftContent } from '../builder/draft/draft-session';
import { describeCapture, getCaptureBadge, isReplacedByTyping } from './capture-status';
import { formatDuration } from './live-parts';
import { PlayButton } from './play-button';
import { useCanTranscribe } from './use-can-transcribe';

interface RecordingCardProps {
  capture: VoiceCapture;
  title: string;
  /** False where the text is shown, and can be typed, beside the card. */
  hasTranscript: boolean;
}

export function RecordingCard({ capture, title, hasTranscript }: RecordingCardProps): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const canTranscribe = useCanTranscribe();
  const isTyped = useDraftContent((content) => isReplacedByTyping(capture, content, canTranscribe));
  const badge = isTyped ? null : getCaptureBadge(capture, canTranscribe);
  const description = isTyped ? 'You typed this one.' : describeCapture(capture, canTranscribe);
  const transcript = capture.transcript.trim();
  const canTranscribeAgain =
    canTranscribe && capture.audioFormat !== null && (capture.state === 'done' || capture.state === 'failed');
  const hasNoText = transcript === '';

  function promptForTranscript(): Promise<boolean> {
    return dialogs.promptText({
      title: 'Type what you said',
      label: title,
      submitLabel: 'Save',
      requiredMessage: 'Type the text first.',
      inputProps: { multiline: true },
      onSubmit: (text) => deliverTranscript(client, capture.id, text),
    });
  }

  async function deleteRecording(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this recording?',
      message: 'It has not been turned into text, so anything said in it is lost.',
      confirmLabel: 'Delete recording',
      isDestructive: true,
    });
    if (isConfirmed) await discardVoiceCapture(client, capture);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PlayButton capture={capture} />
        <View style={styles.titles}>
          <View style={styles.header}>
            <Text variant="labelStrong" style={styles.titles}>
              {title}
            </Text>
            <Text variant="code" color="textMuted">
              {formatDuration(capture.durationMs)}
            </Text>
          </View>
          {badge && <Badge {...badge} />}
        </View>
      </View>
      {hasTranscript && transcript !== '' && <Text color="textMuted">{`“${transcript}”`}</Text>}
      {description && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
      {(canTranscribeAgain || hasNoText) && (
        <View style={styles.actions}>
          {canTranscribeAgain && (
            <Button
              variant="text"
              label="Transcribe again"
              onPress={() => runAction(() => requestTranscription(client, capture.id))}
            />
          )}
          {hasNoText && hasTranscript && !isTyped && (
            <Button variant="text" label="Type it instead" onPress={() => runAction(promptForTranscript)} />
          )}
          {hasNoText && <Button variant="text" label="Delete" onPress={() => runAction(deleteRecording)} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginTop: -6, marginBottom: -12 },
});
