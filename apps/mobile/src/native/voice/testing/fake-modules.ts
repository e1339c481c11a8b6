/** Test doubles that follow the event order of the libraries' Swift and Kotlin source. */
import { File, Paths } from 'expo-file-system';
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { encodeWav } from '../pcm';

type Listener = (event: unknown) => void;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

export class FakeEmitter {
  private readonly listeners = new Set<{ name: string; listener: Listener }>();

  addListener(name: string, listener: Listener): { remove(): void } {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  emit(eventName: string, event: unknown = null): void {
    for (const { name, listener } of [...this.listeners]) if (name === eventName) listener(event);
  }
}

export class FakeRecognizer extends FakeEmitter {
  readonly startOptions: ExpoSpeechRecognitionOptions[] = [];
  isRunning = false;
  microphonePermission = GRANTED;
  speechPermission = GRANTED;
  speechPromptCount = 0;
  locales = ['en-GB', 'en-US'];
  installedLocales = ['en-US'];
  isOnDeviceSupported = true;
  isRecordingSupported = true;
  downloadStatus = 'download_success';
  private pcm = new Uint8Array(0);

  getMicrophonePermissionsAsync = async (): Promise<unknown> => this.microphonePermission;
  requestMicrophonePermissionsAsync = async (): Promise<unknown> => this.microphonePermission;
  getSpeechRecognizerPermissionsAsync = async (): Promise<unknown> => this.speechPermission;
  requestSpeechRecognizerPermissionsAsync = async (): Promise<void> => void (this.speechPromptCount += 1);
  supportsOnDeviceRecognition = (): boolean => this.isOnDeviceSupported;
  supportsRecording = (): boolean => this.isRecordingSupported;
  isRecognitionAvailable = (): boolean => true;
  androidTriggerOfflineModelDownload = async (): Promise<unknown> => ({ status: this.downloadStatus });

  async getSupportedLocales(): Promise<unknown> {
    return { locales: this.locales, installedLocales: this.installedLocales };
  }

  start(options: ExpoSpeechRecognitionOptions): void {
    this.startOptions.push(options);
    this.isRunning = true;
    this.pcm = new Uint8Array(0);
    void Promise.resolve().then(() => {
      this.writeAudio(this.pcm);
      this.emit('audiostart');
    });
  }

  stop(): void {
    void Promise.resolve().then(() => this.end());
  }

  abort(): void {
    void Promise.resolve().then(() => this.fail('aborted'));
  }

  /** Writes what a kill would leave: raw PCM in the cache on Android, and a WAV without sizes on iOS. */
  writeAudio(pcm: Uint8Array<ArrayBuffer>): void {
    this.pcm = pcm;
    if (Platform.OS === 'ios') this.getOutputFile()?.write(Uint8Array.of(...encodeWav([]), ...pcm));
    else if (this.getOutputFile()) this.getSpoolFile().write(pcm);
  }

  emitResult(transcript: string, isFinal = false): void {
    this.emit('result', { results: [{ transcript }], isFinal });
  }

  fail(error: string): void {
    this.emit('error', { error, message: error });
    this.end();
  }

  end(): void {
    this.isRunning = false;
    this.getOutputFile()?.write(encodeWav([this.pcm]));
    if (this.getSpoolFile().exists) this.getSpoolFile().delete();
    this.emit('end');
  }

  private getSpoolFile(): File {
    return new File(Paths.cache, `temp_${this.startOptions.length}.pcm`);
  }

  private getOutputFile(): File | null {
    const { outputDirectory, outputFileName } = this.startOptions.at(-1)?.recordingOptions ?? {};
    return outputDirectory && outputFileName ? new File(outputDirectory, outputFileName) : null;
  }
}

export class FakeAudioStream extends FakeEmitter {
  sampleRate = 16_000;
  channels = 1;
  isStreaming = false;
  isReleased = false;

  start = async (): Promise<void> => void (this.isStreaming = true);
  stop = (): void => void (this.isStreaming = false);
  release = (): void => void (this.isReleased = true);
}

/** Replaces AppState's events, and returns the function that changes the state. */
export function installFakeAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  return (state) => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  };
}
