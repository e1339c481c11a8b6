import type { Answers, GeneratedContent } from '@sop/domain';

export interface AudioDecoder {
  /** Rejects when the decoder cannot run. */
  verifyInstallation(): Promise<void>;
  /**
   * Returns the PCM of an audio file, in the format of pcm.ts, and stops soon after `maxDurationMs` of it.
   * Rejects with the ApiError `audio_invalid` when `file` is not audio in a supported format.
   */
  decodeAudio(file: Buffer, options: { maxDurationMs: number; signal: AbortSignal }): Promise<Buffer>;
}

export interface TranscriptionRequest {
  /** In the format of pcm.ts. */
  pcm: Buffer;
  /** Tags that the speaker may say, such as "CB-12". */
  equipmentTags: string[];
  signal: AbortSignal;
}

/** The message of a rejection is logged, so it must not quote the transcript. */
export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest): Promise<string>;
}

/** The message of a rejection is logged, so it must not quote the answers or the draft. */
export interface Drafter {
  createDraft(answers: Answers, signal: AbortSignal): Promise<GeneratedContent>;
}

export interface AiServices {
  audioDecoder: AudioDecoder;
  /** Null when the operator has configured none. */
  transcriber: Transcriber | null;
  drafter: Drafter;
}
