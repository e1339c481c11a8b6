import {
  checklistRunSchema,
  findRunRevision,
  getPreviousRunId,
  problemResolutionEventSchema,
  runEventSchema,
  type ChecklistRun,
  type ProblemResolutionEvent,
  type RunEvent,
} from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import { requireFound } from '../client-error';
import type { Tables } from '../database/tables';
import { getRevisionView, type RevisionView } from '../sops/revision-view';
import { loadSopState } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';

/** An unfinished run with the revision that it started on, which may no longer be the approved one. */
export interface UnfinishedRun extends RevisionView {
  run: ChecklistRun;
  /** The name that the run's record will carry. */
  signerName: string;
}

/** Returns null while the run's approval is missing, as it can be after a restore of the server. */
async function parseUnfinishedRun(
  client: Client,
  row: Tables['unfinishedRuns'],
): Promise<UnfinishedRun | null> {
  const run = checklistRunSchema.parse(JSON.parse(row.runJson));
  const revision = findRunRevision(await loadSopState(client, row.sopId), run);
  if (!revision) return null;
  const { mode, member } = await getWorkspace(client);
  const signerName = (mode === 'solo' ? row.signerName : null) ?? member.displayName;
  return { ...(await getRevisionView(client, row.sopId, revision.id)), run, signerName };
}

/** An SOP has at most one unfinished run on a device. */
export function findUnfinishedRun(client: Client, sopId: string): Promise<UnfinishedRun | null> {
  return runSnapshot(client, async (snapshot) => {
    const row = await snapshot.database
      .selectFrom('unfinishedRuns')
      .selectAll()
      .where('sopId', '=', sopId)
      .executeTakeFirst();
    return row ? parseUnfinishedRun(snapshot, row) : null;
  });
}

/** Returns the runs that can be resumed or stopped, newest first. */
export function listUnfinishedRuns(client: Client): Promise<UnfinishedRun[]> {
  return runSnapshot(client, async (snapshot) => {
    const runs: (UnfinishedRun | null)[] = [];
    for (const row of await snapshot.database.selectFrom('unfinishedRuns').selectAll().execute())
      runs.push(await parseUnfinishedRun(snapshot, row));
    return runs
      .filter((run) => run !== null)
      .sort((left, right) => right.run.startedAtMs - left.run.startedAtMs);
  });
}

export type RunRow = Tables['runRows'];

/** Returns the first `limit` ended runs, newest first, of `sopId` or of all SOPs. */
export function listRunRows(client: Client, limit: number, sopId?: string): Promise<RunRow[]> {
  const query = client.database.selectFrom('runRows').selectAll().orderBy('endedAtMs', 'desc').limit(limit);
  return (sopId ? query.where('sopId', '=', sopId) : query).execute();
}

/** Returns the handed-over runs, of `sopId` or of all SOPs, that no known run continues, newest first. */
export function listWaitingHandovers(client: Client, sopId?: string): Promise<RunRow[]> {
  return runSnapshot(client, async ({ database }) => {
    const unfinishedRows = await database.selectFrom('unfinishedRuns').select('runJson').execute();
    const continuedIds = unfinishedRows.flatMap(
      ({ runJson }) => getPreviousRunId(checklistRunSchema.parse(JSON.parse(runJson))) ?? [],
    );
    const query = database
      .selectFrom('runRows')
      .selectAll()
      .where('outcome', '=', 'handed_over')
      .where('runId', 'not in', continuedIds)
      .where(({ exists, not, selectFrom }) =>
        not(
          exists(
            selectFrom('runRows as next')
              .select('next.runId')
              .whereRef('next.previousRunId', '=', 'runRows.runId'),
          ),
        ),
      );
    const rows = await (sopId ? query.where('sopId', '=', sopId) : query).execute();
    return rows.sort((left, right) => right.endedAtMs - left.endedAtMs);
  });
}

export interface RunRecord extends RevisionView {
  /** Its actor and time say who ended the run, and when. */
  event: RunEvent;
  /** The resolutions of its problems, oldest first. Two members can resolve one problem offline. */
  resolutions: ProblemResolutionEvent[];
  /** The ended runs that continue it, oldest first. Two members can continue one run offline. */
  continuations: RunRow[];
}

export function getRunRecord(client: Client, runId: string): Promise<RunRecord> {
  return runSnapshot(client, async (snapshot) => {
    const { database } = snapshot;
    const row = await database
      .selectFrom('runRows')
      .innerJoin('events', 'events.id', 'runRows.runId')
      .select('eventJson')
      .where('runId', '=', runId)
      .executeTakeFirst();
    const event = runEventSchema.parse(JSON.parse(requireFound(row, `runId ${runId}`).eventJson));
    const revision = requireFound(
      findRunRevision(await loadSopState(snapshot, event.sopId), event.run),
      `revision of runId ${runId}`,
    );
    const resolutionRows = await database
      .selectFrom('problemResolutionRows')
      .innerJoin('events', 'events.id', 'eventId')
      .select('eventJson')
      .where('runId', '=', runId)
      .orderBy('timestampMs')
      .execute();
    return {
      ...(await getRevisionView(snapshot, event.sopId, revision.id)),
      event,
      resolutions: resolutionRows.map(({ eventJson }) =>
        problemResolutionEventSchema.parse(JSON.parse(eventJson)),
      ),
      continuations: await database
        .selectFrom('runRows')
        .selectAll()
        .where('previousRunId', '=', runId)
        .orderBy('endedAtMs')
        .execute(),
    };
  });
}
