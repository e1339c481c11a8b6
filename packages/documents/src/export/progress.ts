import type { ExportOptions, ExportProgress } from './types';

export class ExportCancelledError extends Error {
  override name = 'ExportCancelledError';

  constructor() {
    super('The export stopped because isCancelled returned true.');
  }
}

/** The part of the whole export that is complete when each stage starts. */
export const STAGE_START_FRACTIONS = { layout: 0.6, stamp: 0.85 };

/** Reports `progress`, yields to the event loop so that the screen can draw it, and rejects if cancelled. */
export async function reportProgress(options: ExportOptions, progress: ExportProgress): Promise<void> {
  options.onProgress?.(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (options.isCancelled?.()) throw new ExportCancelledError();
}

export function startStage(options: ExportOptions, stage: 'layout' | 'stamp'): Promise<void> {
  return reportProgress(options, { stage, fraction: STAGE_START_FRACTIONS[stage] });
}

export function reportCompletion(options: ExportOptions): Promise<void> {
  return reportProgress(options, { stage: 'stamp', fraction: 1 });
}
