/** Speech must start, and playback must advance, within this time. */
export const OUTPUT_TIMEOUT_MS = 5000;

export interface OutputListener {
  /** `isComplete` is false when the system stopped the output before its end. */
  onEnd(isComplete: boolean): void;
  onError(error: Error): void;
}

/** Starts speech or playback, and returns the function that stops it. */
export type StartOutput = (listener: OutputListener) => () => void;
