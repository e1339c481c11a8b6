import {
  canRunRevision,
  checkScan,
  type Revision,
  type ScanVerdict,
  type SopLink,
  type SopState,
} from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import type { OpenWorkspace, Session } from '../session/session';
import { loadEvents } from '../sops/event-store';
import { getRevisionView } from '../sops/revision-view';
import { loadSopState } from '../sops/stored-sop';

export interface ScanResult {
  verdict: ScanVerdict;
  code: string;
  title: string;
  state: SopState;
  /** The approved revision that the code stands for, if this device holds it. */
  revision: Revision | null;
  /** The revision to work by, or null when none is approved and in use. */
  usableRevision: Revision | null;
}

/** True for an SOP that the member can open, wherever it is filed. */
async function isSopListed({ database }: Client, sopId: string): Promise<boolean> {
  const row = await database
    .selectFrom('libraryRows')
    .select('sopId')
    .where('sopId', '=', sopId)
    .executeTakeFirst();
  return row !== undefined;
}

async function findSopNames(
  client: Client,
  sopId: string,
  state: SopState,
  revision: Revision | null,
): Promise<{ code: string; title: string } | null> {
  if (state.isPurged)
    return (await loadEvents(client, sopId)).find((event) => event.kind === 'sopPurged') ?? null;
  if (!(await isSopListed(client, sopId))) return null;
  return (await getRevisionView(client, sopId, revision?.id)).content;
}

/** Checks `link` against the device's database alone. Returns null when the workspace does not hold the SOP. */
export function resolveScan(client: Client, { sopId, copy }: SopLink): Promise<ScanResult | null> {
  return runSnapshot(client, async (snapshot) => {
    const state = await loadSopState(snapshot, sopId);
    const { verdict, revision } = checkScan(state, copy);
    const names = await findSopNames(snapshot, sopId, state, revision);
    if (!names) return null;
    const { approvedRevision } = state;
    // A newer copy shows that the revision which this device takes for the current one has been replaced.
    const isUsable =
      verdict !== 'newer_copy' && approvedRevision && canRunRevision(state, approvedRevision.id);
    return {
      verdict,
      code: names.code,
      title: names.title,
      state,
      revision,
      usableRevision: isUsable ? approvedRevision : null,
    };
  });
}

/** Returns the first of the device's open workspaces that lists `sopId`. */
export async function findWorkspaceOfSop(session: Session, sopId: string): Promise<OpenWorkspace | null> {
  for (const workspace of session.store.getState().workspaces) {
    if (await isSopListed(workspace.client, sopId)) return workspace;
  }
  return null;
}
