import { parseVoiceCommand, type VoiceCommand } from '@sop/drafting';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useClient } from '../../data/client-provider';
import { formatError } from '../../data/format-error';
import { useKeepAwake } from '../../services/use-keep-awake';
import { showErrorToast } from '../../ui/toast';
import { NoteRecorder, type RecorderEndCause } from './note-recorder';
import { useRecorderServices } from './use-recorder-services';

export interface StepRecording {
  recorder: NoteRecorder;
  /** Why the recording stopped by itself, until `resume`. */
  endCause: RecorderEndCause | null;
  resume(): void;
}

/** In a step's note, "next" and "finish" said alone end it. Every other word is the step's text. */
function parseNoteCommand(utterance: string): VoiceCommand | null {
  const command = parseVoiceCommand(utterance, 'steps');
  if (command === 'next_step') return 'next_question';
  return command === 'finish' ? command : null;
}

const showError = (error: unknown): void => showErrorToast(formatError(error));

/** Records into `stepId` while the calling component is mounted. Unmounting stores the note. */
export function useStepRecording(
  sopId: string,
  stepId: string,
  onCommand: (command: 'next' | 'finish') => void,
): StepRecording {
  const client = useClient();
  const services = useRecorderServices();
  const [recorder] = useState(() => new NoteRecorder(client, sopId, services));
  const [endCause, setEndCause] = useState<RecorderEndCause | null>(null);
  const [isRecognitionOff, setIsRecognitionOff] = useState(false);
  const handleCommand = useEffectEvent((command: VoiceCommand) =>
    onCommand(command === 'finish' ? command : 'next'),
  );
  useKeepAwake();

  useEffect(() => {
    if (endCause) return;
    recorder
      .start({
        target: { stepId },
        isRecognitionOff,
        parseCommand: parseNoteCommand,
        onCommand: (command) => handleCommand(command),
        onEnded: setEndCause,
      })
      .catch((error: unknown) => {
        showError(error);
        setEndCause('failed');
      });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setEndCause('interrupted');
    });
    return () => {
      subscription.remove();
      recorder.stop().catch(showError);
    };
  }, [recorder, stepId, endCause, isRecognitionOff]);

  const resume = useCallback(() => {
    // A recognizer that has failed would most likely fail again, while plain recording works.
    if (endCause === 'failed') setIsRecognitionOff(true);
    setEndCause(null);
  }, [endCause]);
  return { recorder, endCause, resume };
}
