import {
  countCheckResults,
  findRunRevision,
  findStepNumber,
  getPreviousRunId,
  isStepCompleted,
  photoSchema,
  type Photo,
  type RunEvent,
  type SopContent,
  type SopEvent,
  type SopState,
} from '@sop/domain';
import { sql } from 'kysely';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { releasePhotos } from '../media/media-cleanup';
import { loadRevisionContent } from '../sops/stored-sop';
import type { RunTables } from './run-tables';

export function parseProblemPhoto(photoJson: string | null): Photo | null {
  return photoJson === null ? null : photoSchema.parse(JSON.parse(photoJson));
}

function createRunRow(
  { id, sopId, actor, time, run }: RunEvent,
  revisionNumber: number,
  { title, code, steps }: SopContent,
): RunTables['runRows'] {
  return {
    runId: id,
    sopId,
    revisionNumber,
    title,
    code,
    outcome: run.outcome,
    memberName: actor.name,
    endedAtMs: time.timeMs,
    utcOffsetMinutes: time.utcOffsetMinutes,
    completedStepCount: steps.filter((step) => isStepCompleted(run, step.id)).length,
    stepCount: steps.length,
    failedCheckCount: countCheckResults(run, steps).failed,
    problemCount: run.problems.length,
    previousRunId: getPreviousRunId(run),
  };
}

function createProblemRows(
  { id, sopId, actor, time, run }: RunEvent,
  revisionNumber: number,
  content: SopContent,
): RunTables['problemRows'][] {
  return run.problems.map((problem) => ({
    runId: id,
    problemId: problem.id,
    sopId,
    revisionNumber,
    stepNumber: findStepNumber(content, problem.stepId),
    note: problem.note,
    photoJson: problem.photo && JSON.stringify(problem.photo),
    reporterName: actor.name,
    reportedAtMs: problem.reportedAtMs,
    utcOffsetMinutes: time.utcOffsetMinutes,
    isResolved: 0,
  }));
}

async function storeRunRows(client: Client, state: SopState, events: RunEvent[]): Promise<void> {
  const { database } = client;
  for (const revision of new Set(events.map(({ run }) => findRunRevision(state, run)))) {
    if (!revision) continue;
    const content = await loadRevisionContent(client, revision);
    const revisionEvents = events.filter(({ run }) => findRunRevision(state, run) === revision);
    await writeInChunks(
      revisionEvents.map((event) => createRunRow(event, revision.number, content)),
      (chunk) => database.replaceInto('runRows').values(chunk).execute(),
    );
    await writeInChunks(
      revisionEvents.flatMap((event) => createProblemRows(event, revision.number, content)),
      (chunk) => database.replaceInto('problemRows').values(chunk).execute(),
    );
  }
}

function updateResolvedFlags({ database }: Client, runIds: string[]): Promise<void> {
  const isResolved = sql<number>`exists (select 1 from problem_resolution_rows as resolution
    where resolution.run_id = problem_rows.run_id and resolution.problem_id = problem_rows.problem_id)`;
  return writeInChunks(runIds, (ids) =>
    database.updateTable('problemRows').set({ isResolved }).where('runId', 'in', ids).execute(),
  );
}

/** Adds or replaces the rows of `events`, which belong to one SOP in `state`. A resolution may precede its run. */
export async function updateRunProjection(
  client: Client,
  state: SopState,
  events: SopEvent[],
): Promise<void> {
  const runEvents = events.filter((event) => event.kind === 'checklistRunEnded');
  await storeRunRows(client, state, runEvents);
  const resolutionRows = events
    .filter((event) => event.kind === 'problemResolved')
    .map(({ id, sopId, runId, problemId }) => ({ eventId: id, sopId, runId, problemId }));
  await writeInChunks(resolutionRows, (chunk) =>
    client.database.replaceInto('problemResolutionRows').values(chunk).execute(),
  );
  await updateResolvedFlags(client, [
    ...runEvents.filter(({ run }) => run.problems.length > 0).map(({ id }) => id),
    ...resolutionRows.map(({ runId }) => runId),
  ]);
}

/** Deletes the rows of `eventIds`. A problem that loses its only resolution is open again. */
export async function deleteRunProjection(client: Client, eventIds: string[]): Promise<void> {
  const { database } = client;
  await database.deleteFrom('runRows').where('runId', 'in', eventIds).execute();
  const problemRows = await database
    .deleteFrom('problemRows')
    .where('runId', 'in', eventIds)
    .returning('photoJson')
    .execute();
  await releasePhotos(
    client,
    problemRows.flatMap(({ photoJson }) => parseProblemPhoto(photoJson)?.mediaId ?? []),
  );
  const resolutionRows = await database
    .deleteFrom('problemResolutionRows')
    .where('eventId', 'in', eventIds)
    .returning('runId')
    .execute();
  await updateResolvedFlags(
    client,
    resolutionRows.map(({ runId }) => runId),
  );
}
