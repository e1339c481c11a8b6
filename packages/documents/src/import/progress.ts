import { ImportError } from './import-error';

/** The longest work between two yields, where the work can be divided. */
const YIELD_INTERVAL_MS = 50;

export interface ImportOptions {
  /** Receives the completed part of the import, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Returns true after the user cancels. The import then rejects with the reason "cancelled". */
  isCancelled?(): boolean;
}

/** Takes the completed part of a stage, from 0 to 1. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** The reporter yields to the event loop so that the screen can draw, and rejects if cancelled. */
export function createProgressReporter({ onProgress, isCancelled }: ImportOptions): ReportProgress {
  let lastYieldMs = -Infinity;
  return async (fraction) => {
    if (fraction === 1 || Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      if (onProgress || isCancelled) await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    if (isCancelled?.()) throw new ImportError('cancelled');
  };
}

/** Returns the reporter of a stage that covers `start` to `end` of the range of `reportProgress`. */
export function createStageReporter(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
