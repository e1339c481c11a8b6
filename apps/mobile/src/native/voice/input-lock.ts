/** The recognizer is a singleton whose events name no session, so recordings and files take turns. */
import { createDeferred } from './deferred';

type InputKind = 'recording' | 'file';

export interface InputLock {
  /** Aborted when the holder must stop and release the lock. */
  signal: AbortSignal;
  abort(): void;
  release(): void;
}

let holder: { kind: InputKind; controller: AbortController; released: Promise<void> } | null = null;

/** A recording aborts the current holder. A file waits for it. */
export async function acquireInputLock(kind: InputKind): Promise<InputLock> {
  while (holder) {
    const { controller, released } = holder;
    if (kind === 'recording') controller.abort();
    await released;
  }
  const controller = new AbortController();
  const released = createDeferred();
  holder = { kind, controller, released: released.promise };
  return {
    signal: controller.signal,
    abort: () => controller.abort(),
    release() {
      holder = null;
      released.resolve();
    },
  };
}

export function isRecordingActive(): boolean {
  return holder?.kind === 'recording';
}
