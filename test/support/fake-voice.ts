import type {
  PermissionStatus,
  RecognitionSupport,
  RecordingOptions,
  VoiceServices,
} from '@sop/mobile/services';

/** The "audio" of a recording is its words, as UTF-8. `readFileAt` returns the bytes behind a file store URI. */
export function createFakeVoice(readFileAt: (uri: string) => Uint8Array | undefined) {
  const speechById = new Map<string, string>();
  const voice = {
    permission: 'granted' as PermissionStatus,
    support: { modes: ['on_device'], canDownloadLanguage: false } as RecognitionSupport,
    recording: null as RecordingOptions | null,
    spokenTexts: [] as string[],
    playedUris: [] as string[],
    /** When false, the platform sends no level at all. */
    hasLevels: true,
    /** When set, a recording with recognition does not start. */
    isRecognizerBroken: false,
    /** When set, speech lasts until `endSpeech`. */
    isSpeechHeld: false,
    endSpeech: () => {},
    /** Speech whose text matches this ends early. */
    failingTextPattern: null as RegExp | null,
    /** Puts `speech` in the audio, and gives the live recognizer `heardText`. */
    hear(speech: string, { heardText = speech, isFinal = true } = {}) {
      if (!voice.recording) throw new Error(`no recording is running to hear "${speech}"`);
      const { recordingId, recognition, onLevel, onUtterance } = voice.recording;
      speechById.set(recordingId, `${speechById.get(recordingId)} ${speech}`.trim());
      if (voice.hasLevels) onLevel(0.8);
      if (recognition) onUtterance(heardText, isFinal);
    },
    endRecording(cause: 'interrupted' | 'failed') {
      const { recording } = voice;
      voice.recording = null;
      recording?.onEnded(cause);
    },
  };

  const services = {
    microphone: {
      getPermission: async () => voice.permission,
      requestPermission: async () => voice.permission,
      async startRecording(options) {
        if (voice.recording) throw new Error('a recording is already running');
        if (options.recognition && voice.isRecognizerBroken) throw new Error('the recognizer did not start');
        voice.recording = options;
        if (voice.hasLevels) options.onLevel(0);
        speechById.set(options.recordingId, '');
        return {
          async stop() {
            if (voice.recording === options) voice.recording = null;
          },
        };
      },
      async readRecording(recordingId) {
        const speech = speechById.get(recordingId);
        return speech === undefined ? null : { bytes: new TextEncoder().encode(speech), format: 'wav' };
      },
      deleteRecording: async (recordingId) => void speechById.delete(recordingId),
    },
    speechRecognizer: {
      getRecognitionSupport: async () => voice.support,
      async downloadLanguage() {
        voice.support = { modes: ['on_device', 'online'], canDownloadLanguage: false };
        return 'downloaded';
      },
      transcribeFile: async (uri) => new TextDecoder().decode(readFileAt(uri)),
    },
    speaker: {
      async speak(text) {
        voice.spokenTexts.push(text);
        if (voice.isSpeechHeld) await new Promise<void>((resolve) => (voice.endSpeech = resolve));
        return !voice.failingTextPattern?.test(text);
      },
      play: async (uri) => void voice.playedUris.push(uri),
      stop: () => voice.endSpeech(),
    },
  } satisfies VoiceServices;

  return { services, voice };
}
