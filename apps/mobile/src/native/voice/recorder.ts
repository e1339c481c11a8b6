export type EndCause = 'stopped' | 'interrupted' | 'failed';

/** A source of audio that has started. It ends as "interrupted" when the signal that it was given is aborted. */
export interface Recorder {
  /** Resolves when the audio is complete, and never rejects. */
  ended: Promise<EndCause>;
  stop(): void;
}
