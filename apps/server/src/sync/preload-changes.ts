import type { Change } from '@sop/domain';

import { loadCodeRows } from './codes';
import { loadEventRows, loadSops } from './load-sops';
import type { WorkspaceWrite } from './workspace-write';

/** Loads what accepting `changes` is sure to read, which would otherwise take up to three statements for each. */
export async function preloadChanges(write: WorkspaceWrite, changes: Change[]): Promise<void> {
  const drafts = changes.filter((change) => change.kind === 'draft');
  const events = changes.filter((change) => change.kind === 'event').map(({ event }) => event);
  await loadSops(
    write,
    [...drafts, ...events].map(({ sopId }) => sopId),
  );
  await loadEventRows(
    write,
    events.map(({ id }) => id),
  );
  await loadCodeRows(
    write,
    drafts.map(({ fields }) => fields.code?.value).filter((code) => typeof code === 'string'),
  );
}
