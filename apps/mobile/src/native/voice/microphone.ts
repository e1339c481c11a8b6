import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../../services';
import type { Microphone, Recording, RecordingOptions } from '../../services/voice-services';
import { getPermissionStatus } from '../permission-status';
import { addBackgroundListener, isInBackground, waitForForeground } from './app-state';
import { acquireInputLock } from './input-lock';
import { createRecognitionOptions } from './recognition-languages';
import { startRecognitionRecorder } from './recognition-recorder';
import type { Recorder } from './recorder';
import { createRecordingDirectory, deleteRecording, readRecording } from './recording-files';
import { speaker } from './speaker';
import { startStreamRecorder } from './stream-recorder';

async function getPermission(): Promise<PermissionStatus> {
  return getPermissionStatus(await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  const response = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  if (response.granted && Platform.OS === 'ios') {
    await ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync();
  }
  // Android delivers the answer before it resumes the activity, and a recording cannot start until then.
  await waitForForeground();
  return getPermissionStatus(response);
}

async function startRecorder(options: RecordingOptions, signal: AbortSignal): Promise<Recorder> {
  const permission = await getPermission();
  if (permission !== 'granted') throw new Error(`Microphone permission is "${permission}"`);
  const recognitionOptions =
    options.recognition && (await createRecognitionOptions(options.recognition, options.vocabulary));
  if (isInBackground()) throw new Error('A recording cannot start in the background');

  speaker.stop();
  const directory = createRecordingDirectory(options.recordingId);
  return recognitionOptions
    ? startRecognitionRecorder(directory, recognitionOptions, options, signal)
    : startStreamRecorder(directory, (level) => options.onLevel(level), signal);
}

async function startRecording(options: RecordingOptions): Promise<Recording> {
  const lock = await acquireInputLock('recording');
  // Without background audio, iOS suspends the app and Android gives it silence.
  const removeBackgroundListener = addBackgroundListener(lock.abort);

  function releaseInput(): void {
    removeBackgroundListener();
    lock.release();
  }

  const recorder = await startRecorder(options, lock.signal).catch((error: unknown) => {
    releaseInput();
    throw error;
  });
  if (lock.signal.aborted) {
    await recorder.ended;
    releaseInput();
    throw new Error(`Recording ${options.recordingId} was interrupted while it was starting`);
  }
  const ended = recorder.ended.then((cause) => {
    releaseInput();
    if (cause !== 'stopped') options.onEnded(cause);
  });
  return {
    stop() {
      recorder.stop();
      return ended;
    },
  };
}

export const microphone: Microphone = {
  getPermission,
  requestPermission,
  startRecording,
  readRecording,
  deleteRecording,
};
