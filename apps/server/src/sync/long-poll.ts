import { setTimeout as sleep } from 'node:timers/promises';

import type { ChangeListener } from './change-listener';
import type { RawPage } from './read-page';

/** A reader is woken by draft edits that give it nothing. This limits the reads that a busy team causes. */
const EMPTY_READ_PAUSE_MS = 250;

function isEmptyPage(page: RawPage): boolean {
  return page.sopsJson === null && page.roster === undefined;
}

interface LongPoll {
  listener: ChangeListener;
  workspaceId: string;
  waitMs: number;
  /** Aborts when the device disconnects. */
  signal: AbortSignal;
  readPage(): Promise<RawPage>;
}

/** Returns the first page that is not empty, or an empty one after `waitMs` or at shutdown. No connection is held meanwhile. */
export async function waitForPage({
  listener,
  workspaceId,
  waitMs,
  signal,
  readPage,
}: LongPoll): Promise<RawPage> {
  let wake = (): void => {};
  let isEnded = waitMs === 0 || signal.aborted || listener.shutdownSignal.aborted;
  const end = (): void => {
    isEnded = true;
    wake();
  };
  const timer = setTimeout(end, waitMs);
  const unsubscribe = listener.subscribe(workspaceId, () => wake());
  const endSignals = [signal, listener.shutdownSignal];
  for (const endSignal of endSignals) endSignal.addEventListener('abort', end);

  try {
    for (let readCount = 0; ; readCount += 1) {
      // Created before the read, so that a commit during the read ends the wait too.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const page = await readPage();
      if (isEnded || !isEmptyPage(page)) return page;
      await Promise.all([woken, readCount > 0 && sleep(EMPTY_READ_PAUSE_MS)]);
      if (isEnded) return page;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
    for (const endSignal of endSignals) endSignal.removeEventListener('abort', end);
  }
}
