import {
  beginVoiceCapture,
  endVoiceCapture,
  type CaptureTarget,
  type Client,
  type RecordingStore,
  type VoiceJobContext,
} from '@sop/client';

/** Holds the same audio under every id. The "audio" is `speech` itself, as UTF-8. */
export function createFakeRecordingStore(speech: string): RecordingStore {
  return {
    readRecording: async () => ({ bytes: new TextEncoder().encode(speech), format: 'wav' }),
    deleteRecording: async () => {},
  };
}

/** Stores a capture of `speech`, which awaits transcription unless it has a `liveTranscript`. */
export async function recordVoiceNote(
  client: Client,
  sopId: string,
  target: CaptureTarget,
  { speech, liveTranscript }: { speech: string; liveTranscript?: string },
): Promise<string> {
  const id = await beginVoiceCapture(client, sopId, target);
  await endVoiceCapture(client, createFakeRecordingStore(speech), id, {
    durationMs: 5000,
    transcript: liveTranscript ?? '',
    isTranscriptComplete: liveTranscript !== undefined,
  });
  return id;
}

/** An online device whose recognizer reads the audio of `createFakeRecordingStore` from `files`. */
export function createFakeVoiceContext(
  files: Map<string, Uint8Array>,
  overrides: Partial<VoiceJobContext> = {},
): VoiceJobContext {
  return {
    api: null,
    isOnline: () => true,
    recognizer: {
      getRecognitionSupport: async () => ({ modes: ['on_device'] }),
      transcribeFile: async (uri) =>
        new TextDecoder().decode([...files].find(([path]) => uri.endsWith(path))?.[1]),
    },
    ...overrides,
  };
}
