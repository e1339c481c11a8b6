import { ImportError } from './import-error';

export interface ImportOptions {
  /** Receives the completed part of the import, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Returns true after the user cancels. The import then rejects with the reason "cancelled". */
  isCancelled?(): boolean;
}

/** Reports `fraction`, yields to the event loop so that the screen can draw it, and rejects if cancelled. */
export async function reportProgress(options: ImportOptions, fraction: number): Promise<void> {
  options.onProgress?.(fraction);
  if (options.onProgress || options.isCancelled) await new Promise((resolve) => setTimeout(resolve, 0));
  if (options.isCancelled?.()) throw new ImportError('cancelled');
}
