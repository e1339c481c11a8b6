import { countCheckResults, findRevision, isStepCompleted, type SopEvent, type SopState } from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { loadRevisionContent } from '../sops/stored-sop';

/** Adds or replaces the rows of `events`, which belong to one SOP in `state`. */
export async function updateRunProjection(
  client: Client,
  state: SopState,
  sopEvents: SopEvent[],
): Promise<void> {
  const events = sopEvents.filter((event) => event.kind === 'checklistRunEnded');
  for (const revisionId of new Set(events.map((event) => event.run.revisionId))) {
    const revision = findRevision(state, revisionId);
    // A restore of the server can take back the approval that an unsynced run refers to.
    if (revision?.state !== 'approved') continue;
    const { title, code, steps } = await loadRevisionContent(client, revision);
    const rows = events
      .filter(({ run }) => run.revisionId === revisionId)
      .map(({ id, sopId, actor, time, run }) => ({
        runId: id,
        sopId,
        revisionNumber: revision.number,
        title,
        code,
        outcome: run.outcome,
        memberName: actor.name,
        endedAtMs: time.timeMs,
        utcOffsetMinutes: time.utcOffsetMinutes,
        completedStepCount: steps.filter((step) => isStepCompleted(run, step.id)).length,
        stepCount: steps.length,
        failedCheckCount: countCheckResults(run, steps).failed,
      }));
    await writeInChunks(rows, (chunk) => client.database.replaceInto('runRows').values(chunk).execute());
  }
}
