import type { AudioFormat } from '@sop/domain';

import type { PermissionStatus } from './services';

/** "online" lets the platform send the audio to its own service, which needs the user's agreement. */
export type RecognitionMode = 'on_device' | 'online';

export interface RecordingOptions {
  /** A UUID. The audio is kept under it until `deleteRecording`. */
  recordingId: string;
  /** Null records without recognition. */
  recognition: RecognitionMode | null;
  /** Equipment tags and other words that the recognizer should expect. */
  vocabulary: string[];
  /**
   * `text` is one utterance: what was said since the last final one. It is revised with `isFinal` false,
   * and becomes final after a pause, on every platform, or when the recording stops.
   */
  onUtterance(text: string, isFinal: boolean): void;
  /** From 0 to 1, several times a second. */
  onLevel(level: number): void;
  /** The recording has stopped by itself: for a call or another app, or because recognition or the microphone failed. */
  onEnded(cause: 'interrupted' | 'failed'): void;
}

export interface Recording {
  /** Resolves after the last `onUtterance`, when the audio is complete. It may be called again, and after `onEnded`. */
  stop(): Promise<void>;
}

export interface RecordedAudio {
  bytes: Uint8Array;
  format: AudioFormat;
}

export interface Microphone {
  /** Covers the microphone only. A refused recognition permission shows in `getRecognitionSupport`. */
  getPermission(): Promise<PermissionStatus>;
  /** Also asks for speech recognition where the platform has a permission for it. */
  requestPermission(): Promise<PermissionStatus>;
  /** One recording runs at a time. */
  startRecording(options: RecordingOptions): Promise<Recording>;
  /** Returns what was recorded, also by an earlier run of the app that was killed meanwhile, or null if nothing was. */
  readRecording(recordingId: string): Promise<RecordedAudio | null>;
  deleteRecording(recordingId: string): Promise<void>;
}

export interface RecognitionSupport {
  /** The modes in which a recording can have a live transcript and keep its audio. "online" also needs a network. */
  modes: RecognitionMode[];
  /** True when `downloadLanguage` would make "on_device" available. */
  canDownloadLanguage: boolean;
}

export interface SpeechRecognizer {
  getRecognitionSupport(): Promise<RecognitionSupport>;
  /** "scheduled" means that the system finishes the download later. */
  downloadLanguage(): Promise<'downloaded' | 'scheduled' | 'cancelled'>;
  /** `uri` comes from `FileStore.getUri`. Silence gives empty text. It waits for a running recording, and a new recording makes it reject. */
  transcribeFile(
    uri: string,
    options: { recognition: RecognitionMode; vocabulary: string[] },
  ): Promise<string>;
}

export interface Speaker {
  /** Resolves to true when all of `text` was spoken, and to false when it was stopped or the device cannot speak. */
  speak(text: string): Promise<boolean>;
  /** Resolves when the audio at `uri` has ended or was stopped. Rejects when it cannot be played. */
  play(uri: string): Promise<void>;
  /** Stops speech and playback. `speak` and `play` do so too before they start. */
  stop(): void;
}

export interface VoiceServices {
  microphone: Microphone;
  speechRecognizer: SpeechRecognizer;
  speaker: Speaker;
}
