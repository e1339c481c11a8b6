import { MAX_PROBLEM_COUNT, PROBLEM_MEDIA_ID_PREFIX, type Photo } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { deleteOrphanedMedia, releasePhotos } from '../media/media-cleanup';
import { writePhoto, type EncodedJpeg } from '../media/photos';
import { appendEvent } from '../sops/append-event';
import { parseProblemPhoto } from './run-projection';
import type { RunTables } from './run-tables';
import { getUnfinishedRun, requireNote, updateRun } from './unfinished-run-store';

export interface ProblemReport {
  /** Null for a problem with the procedure as a whole. */
  stepId: string | null;
  note: string;
  jpeg: EncodedJpeg | null;
}

async function addProblem(
  client: Client,
  sopId: string,
  { stepId, note }: ProblemReport,
  photo: Photo | null,
): Promise<void> {
  await updateRun(client, sopId, ({ run, content }, reportedAtMs) => {
    if (run.problems.length >= MAX_PROBLEM_COUNT)
      throw new ClientError(
        'too_many_problems',
        `runId ${run.id} has MAX_PROBLEM_COUNT ${MAX_PROBLEM_COUNT}`,
      );
    if (stepId !== null)
      requireFound(
        content.steps.find(({ id }) => id === stepId),
        `stepId ${stepId}`,
      );
    const problem = { id: client.generateId(), stepId, note: requireNote(note), photo, reportedAtMs };
    return { ...run, problems: [...run.problems, problem] };
  });
}

/** Adds a problem to the unfinished run of `sopId`. It reaches the team, with its photo, when the run ends. */
export async function reportProblem(client: Client, sopId: string, report: ProblemReport): Promise<void> {
  const { jpeg } = report;
  if (!jpeg) return addProblem(client, sopId, report, null);
  const mediaId = `${PROBLEM_MEDIA_ID_PREFIX}${client.generateId()}`;
  await writePhoto(client, { sopId, mediaId, jpeg }, (transaction, photo) =>
    addProblem(transaction, sopId, report, photo),
  );
}

/** Removes a problem from the unfinished run of `sopId`, with its photo. */
export async function removeProblem(client: Client, sopId: string, problemId: string): Promise<void> {
  await runTransaction(client, async (transaction) => {
    const { problems } = (await getUnfinishedRun(transaction, sopId)).run;
    const photo = problems.find(({ id }) => id === problemId)?.photo;
    if (photo) await releasePhotos(transaction, [photo.mediaId]);
    await updateRun(transaction, sopId, ({ run }) => ({
      ...run,
      problems: problems.filter(({ id }) => id !== problemId),
    }));
  });
  await deleteOrphanedMedia(client);
}

export interface OpenProblem extends Omit<RunTables['problemRows'], 'photoJson' | 'isResolved'> {
  photo: Photo | null;
}

/** Returns the first `limit` unresolved problems of the ended runs of `sopId`, newest first. */
export async function listOpenProblems(client: Client, sopId: string, limit: number): Promise<OpenProblem[]> {
  const rows = await client.database
    .selectFrom('problemRows')
    .selectAll()
    .where('sopId', '=', sopId)
    .where('isResolved', '=', 0)
    .orderBy('reportedAtMs', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, photo: parseProblemPhoto(row.photoJson) }));
}

/** For an author or an approver. `note` says what was done. */
export function resolveProblem(
  client: Client,
  { runId, problemId }: { runId: string; problemId: string },
  note: string,
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const row = await transaction.database
      .selectFrom('problemRows')
      .select('sopId')
      .where('runId', '=', runId)
      .where('problemId', '=', problemId)
      .executeTakeFirst();
    const { sopId } = requireFound(row, `problemId ${problemId} of runId ${runId}`);
    await appendEvent(transaction, sopId, () => ({
      kind: 'problemResolved',
      runId,
      problemId,
      note: requireNote(note),
    }));
  });
}
