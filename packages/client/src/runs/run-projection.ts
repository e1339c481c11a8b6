import { countCheckResults, findRevision, isStepCompleted, type RunEvent, type SopState } from '@sop/domain';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import { loadRevisionContent } from '../sops/stored-sop';

export async function updateRunProjection(client: Client, state: SopState, event: RunEvent): Promise<void> {
  const { run } = event;
  const revision = requireFound(findRevision(state, run.revisionId), `revisionId ${run.revisionId}`);
  const { title, code, steps } = await loadRevisionContent(client, revision);
  await client.database
    .insertInto('runRows')
    .values({
      runId: run.id,
      eventId: event.id,
      sopId: event.sopId,
      revisionNumber: revision.number,
      title,
      code,
      outcome: run.outcome,
      memberName: event.actor.name,
      endedAtMs: event.time.timeMs,
      utcOffsetMinutes: event.time.utcOffsetMinutes,
      completedStepCount: steps.filter((step) => isStepCompleted(run, step.id)).length,
      stepCount: steps.length,
      failedCheckCount: countCheckResults(run, steps).failed,
    })
    .execute();
}
