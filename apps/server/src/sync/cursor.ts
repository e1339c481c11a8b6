export interface Cursor {
  /** The workspace's version when the cursor was made, and the random id stored with it. */
  headVersion: number;
  headVersionId: string;
  canReadDrafts: boolean;
  /** The device has everything up to this version. It is -1 until a pull from the start has finished. */
  baseVersion: number;
  /** Between two pages, the last SOP that was sent. */
  after: { version: number; sopId: string } | null;
}

const CURSOR_PATTERN = /^(\d{1,15})\.([\w-]+)\.([dr])\.(-?\d{1,15})(?:\.(\d{1,15})\.([\w-]+))?$/;

export function formatCursor({
  headVersion,
  headVersionId,
  canReadDrafts,
  baseVersion,
  after,
}: Cursor): string {
  return [
    headVersion,
    headVersionId,
    canReadDrafts ? 'd' : 'r',
    baseVersion,
    ...(after ? [after.version, after.sopId] : []),
  ].join('.');
}

export function parseCursor(text: string): Cursor | null {
  const match = CURSOR_PATTERN.exec(text);
  if (!match) return null;
  const [, headVersion, headVersionId = '', access, baseVersion, afterVersion, afterSopId] = match;
  return {
    headVersion: Number(headVersion),
    headVersionId,
    canReadDrafts: access === 'd',
    baseVersion: Number(baseVersion),
    after: afterSopId ? { version: Number(afterVersion), sopId: afterSopId } : null,
  };
}
