import {
  beginVoiceCapture,
  endVoiceCapture,
  getPreferences,
  listVocabulary,
  saveLiveTranscript,
  selectRecognitionMode,
  type CaptureTarget,
  type Client,
} from '@sop/client';
import { appendText, MAX_VOICE_NOTE_MS } from '@sop/domain';
import type { VoiceCommand } from '@sop/drafting';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { UserFacingError } from '../../data/format-error';
import type { Microphone, RecognitionMode, Recording, Services } from '../../services';

export const LEVEL_COUNT = 40;
const TICK_MS = 1000;
/** A recording without words that got this loud may hold speech that the recognizer missed. */
const SPEECH_LEVEL = 0.35;
/** A quiet recording shorter than this is only the wait for a tap, and is not worth transcribing. */
const MIN_QUIET_NOTE_MS = 3000;

export type RecorderServices = Pick<Services, 'microphone' | 'speechRecognizer' | 'speaker' | 'device'> & {
  isOnline(): boolean;
};

/** Why a recording ended without `stop`. */
export type RecorderEndCause = 'limit' | 'interrupted' | 'failed';

export interface RecorderState {
  isRecording: boolean;
  /** This and the fields below describe the latest recording, also after it has ended. */
  voiceCaptureId: string | null;
  recognition: RecognitionMode | null;
  finalText: string;
  /** The utterance that the recognizer may still revise. */
  partialText: string;
  elapsedMs: number;
  /** The last LEVEL_COUNT levels, oldest first. */
  levels: number[];
}

export interface NoteOptions {
  target: CaptureTarget;
  isRecognitionOff?: boolean;
  parseCommand(utterance: string): VoiceCommand | null;
  /** The recording goes on until `stop`. "next_step" is not reported: it starts a new line. */
  onCommand(command: Exclude<VoiceCommand, 'next_step'>): void;
  /** The owner must call `stop`, which stores the note. */
  onEnded(cause: RecorderEndCause): void;
}

interface ActiveNote {
  id: string;
  options: NoteOptions;
  recording: Recording | null;
  commandText: string;
  /** Null until the platform reports a level, which some never do. */
  peakLevel: number | null;
  endCause: RecorderEndCause | null;
  isStopping: boolean;
  clearTimers(): void;
}

const INITIAL_STATE: RecorderState = {
  isRecording: false,
  voiceCaptureId: null,
  recognition: null,
  finalText: '',
  partialText: '',
  elapsedMs: 0,
  levels: Array.from({ length: LEVEL_COUNT }, () => 0),
};

/** Starts and stops run one at a time per microphone, across recorders: a closing screen may still be storing its note. */
const lastOperations = new WeakMap<Microphone, Promise<unknown>>();

/** Records voice notes of one SOP, and stores their text as it is recognized. */
export class NoteRecorder {
  readonly store: StoreApi<RecorderState> = createStore(() => INITIAL_STATE);
  private readonly client: Client;
  private readonly sopId: string;
  private readonly services: RecorderServices;
  private note: ActiveNote | null = null;
  private isSaveQueued = false;
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(client: Client, sopId: string, services: RecorderServices) {
    this.client = client;
    this.sopId = sopId;
    this.services = services;
  }

  start(options: NoteOptions): Promise<void> {
    return this.runExclusively(async () => {
      await this.storeNote();
      const recognition = options.isRecognitionOff ? null : await this.selectRecognition();
      await this.startNote(options, recognition);
    });
  }

  /** Resolves when the note is stored, and at once when there is none. */
  stop(): Promise<void> {
    return this.runExclusively(() => this.storeNote());
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    const { microphone } = this.services;
    const result = (lastOperations.get(microphone) ?? Promise.resolve()).then(operation);
    lastOperations.set(microphone, Promise.allSettled([result]));
    return result;
  }

  private async selectRecognition(): Promise<RecognitionMode | null> {
    const preferences = await getPreferences(this.client);
    if (preferences.recordingMode === 'record_only') return null;
    const { modes } = await this.services.speechRecognizer.getRecognitionSupport();
    return selectRecognitionMode(modes, preferences, this.services.isOnline());
  }

  private async startNote(options: NoteOptions, recognition: RecognitionMode | null): Promise<void> {
    const { client, sopId, services } = this;
    services.speaker.stop();
    const vocabulary = await listVocabulary(client, sopId);
    const note: ActiveNote = {
      id: await beginVoiceCapture(client, sopId, options.target),
      options,
      recording: null,
      commandText: '',
      peakLevel: null,
      endCause: null,
      isStopping: false,
      clearTimers: () => {},
    };
    this.note = note;
    this.store.setState({ ...INITIAL_STATE, voiceCaptureId: note.id, recognition });
    try {
      note.recording = await services.microphone.startRecording({
        recordingId: note.id,
        recognition,
        vocabulary,
        onUtterance: (text, isFinal) => this.handleUtterance(note, text.trim(), isFinal),
        onLevel: (level) => this.handleLevel(note, level),
        onEnded: (cause) => this.handleEnd(note, cause),
      });
    } catch (cause) {
      await this.storeNote();
      // A recognizer that cannot start fails the same way at each retry, while plain recording may work.
      if (recognition) return this.startNote(options, null);
      throw new UserFacingError('The microphone did not start. A call or another app may be using it.', {
        cause,
      });
    }
    this.startTimers(note);
    this.store.setState({ isRecording: true });
    services.device.playHaptic('selection');
  }

  private startTimers(note: ActiveNote): void {
    const limitTimer = setTimeout(() => this.handleEnd(note, 'limit'), MAX_VOICE_NOTE_MS);
    const tickTimer = setInterval(() => {
      this.store.setState(({ elapsedMs }) => ({
        elapsedMs: Math.min(elapsedMs + TICK_MS, MAX_VOICE_NOTE_MS),
      }));
      this.queueSave(note);
    }, TICK_MS);
    note.clearTimers = () => {
      clearTimeout(limitTimer);
      clearInterval(tickTimer);
    };
  }

  private handleUtterance(note: ActiveNote, text: string, isFinal: boolean): void {
    if (this.note !== note) return;
    const { finalText, partialText } = this.store.getState();
    if (!isFinal) {
      this.store.setState({ partialText: text });
      return this.queueSave(note);
    }
    // A recognizer can end an utterance with empty text, after it has shown words.
    const utterance = text || partialText;
    const command = note.options.parseCommand(utterance);
    const addedText = command === 'next_step' ? '\n' : command ? '' : utterance;
    this.store.setState({ finalText: appendText(finalText, addedText), partialText: '' });
    this.queueSave(note);
    if (command === null || command === 'next_step') return;
    note.commandText = utterance;
    if (!note.isStopping) note.options.onCommand(command);
  }

  private handleLevel(note: ActiveNote, level: number): void {
    note.peakLevel = Math.max(note.peakLevel ?? 0, level);
    this.store.setState(({ levels }) => ({ levels: [...levels.slice(1), level] }));
  }

  private handleEnd(note: ActiveNote, cause: RecorderEndCause): void {
    if (note.isStopping || note.endCause) return;
    note.endCause = cause;
    this.services.device.playHaptic('warning');
    note.options.onEnded(cause);
  }

  private getTranscript({ options }: ActiveNote): string {
    const { finalText, partialText } = this.store.getState();
    return options.parseCommand(partialText) ? finalText : appendText(finalText, partialText);
  }

  /** At most one write waits behind the running one, and it takes the text of the moment when it runs. */
  private queueSave(note: ActiveNote): void {
    if (this.isSaveQueued) return;
    this.isSaveQueued = true;
    this.lastSave = this.lastSave
      .then(() => {
        this.isSaveQueued = false;
        const values = { transcript: this.getTranscript(note), durationMs: this.store.getState().elapsedMs };
        return saveLiveTranscript(this.client, note.id, values);
      })
      // `storeNote` writes the same text again, and reports its failure.
      .catch(console.warn);
  }

  private isTranscriptComplete(note: ActiveNote, transcript: string): boolean {
    const { recognition, elapsedMs } = this.store.getState();
    const isQuiet = note.peakLevel !== null && note.peakLevel < SPEECH_LEVEL;
    if (!note.recording) return true;
    if (note.endCause === 'interrupted' || note.endCause === 'failed') return false;
    if (recognition === null) return isQuiet && elapsedMs < MIN_QUIET_NOTE_MS;
    return transcript.trim() !== '' || note.commandText !== '' || (isQuiet && elapsedMs < MIN_QUIET_NOTE_MS);
  }

  /** A note that cannot be stored stays current, so that the next start or stop tries again. */
  private async storeNote(): Promise<void> {
    const { note } = this;
    if (!note) return;
    note.isStopping = true;
    note.clearTimers();
    await note.recording?.stop().catch((error: unknown) => {
      console.warn(error);
      note.endCause = 'failed';
    });
    await this.lastSave;
    const transcript = this.getTranscript(note);
    this.store.setState({
      isRecording: false,
      finalText: transcript,
      partialText: '',
      levels: INITIAL_STATE.levels,
    });
    await endVoiceCapture(this.client, this.services.microphone, note.id, {
      durationMs: this.store.getState().elapsedMs,
      transcript,
      commandText: note.commandText,
      isTranscriptComplete: this.isTranscriptComplete(note, transcript),
    });
    this.note = null;
  }
}
