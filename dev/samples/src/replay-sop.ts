import {
  addComment,
  answerCheck,
  answerReading,
  approveReview,
  archiveSop,
  completeRun,
  completeStep,
  createSop,
  deleteSop,
  getRevisionView,
  getWorkspace,
  reportProblem,
  returnReview,
  setDisplayName,
  setFavourite,
  startRevision,
  startRun,
  stopRun,
  storePhoto,
  submitForReview,
  suspendRevision,
  updateDraft,
  type Client,
  type ReviewTarget,
} from '@sop/client';
import type { Photo } from '@sop/domain';

import { buildContent, listIllustrations } from './build-content';
import { ANNOTATIONS, type IllustrationName } from './illustrations/illustrations';
import type { ReplayClock } from './replay-clock';
import type { SampleAction, SampleContent, SampleMoment, SampleSop } from './sample-sop';

const STEP_DURATION_MS = 95_000;

export type EncodedImage = Parameters<typeof storePhoto>[2];

interface Replay {
  client: Client & { clock: ReplayClock };
  sopId: string;
  encodeIllustration(name: IllustrationName): Promise<EncodedImage>;
  /** An illustration is stored once per SOP, so that an unchanged photo is not a change between revisions. */
  photos: Map<IllustrationName, Photo>;
}

/** A device-only workspace has one member, so the roles share this phone and each signs with its own name. */
async function setTimeAndActor(client: Replay['client'], moment: SampleMoment): Promise<void> {
  client.clock.setMoment(moment);
  await setDisplayName(client, moment.by);
}

async function writeContent(replay: Replay, sample: SampleContent): Promise<void> {
  const { client, sopId, photos } = replay;
  for (const name of listIllustrations(sample)) {
    if (photos.has(name)) continue;
    const photo = await storePhoto(client, sopId, await replay.encodeIllustration(name));
    photos.set(name, { ...photo, annotations: ANNOTATIONS[name] ?? [] });
  }
  const { categories } = await getWorkspace(client);
  await updateDraft(client, sopId, () => buildContent(sample, categories, photos));
}

/** Passes every check, up to the last check of the step `failedStepId`, which fails. */
async function performSteps({ client, sopId }: Replay, failedStepId: string | null): Promise<void> {
  await startRun(client, sopId);
  const { content } = await getRevisionView(client, sopId);
  for (const step of content.steps) {
    client.clock.advance(STEP_DURATION_MS);
    const failedItem = step.id === failedStepId ? step.checklist.at(-1) : undefined;
    for (const item of step.checklist) {
      const value = item.reading?.minimum ?? 0;
      if (item.reading) await answerReading(client, sopId, item.id, { text: String(value), value });
      else await answerCheck(client, sopId, item.id, item === failedItem ? 'failed' : 'passed');
    }
    if (failedItem) return;
    await completeStep(client, sopId, step.id);
  }
}

async function getLatestReview({ client, sopId }: Replay): Promise<ReviewTarget> {
  const { state } = await getRevisionView(client, sopId);
  const review = state.openRevision?.reviews.at(-1);
  if (!review) throw new Error(`sopId ${sopId} has no submitted revision`);
  return { sopId, submissionId: review.submission.id };
}

async function performAction(replay: Replay, action: SampleAction): Promise<unknown> {
  const { client, sopId } = replay;
  switch (action.type) {
    case 'revise':
      await startRevision(client, sopId);
      return writeContent(replay, action.content);
    case 'edit':
      return writeContent(replay, action.content);
    case 'submit':
      return submitForReview(client, sopId, action.changeSummary);
    case 'comment':
      return addComment(client, await getLatestReview(replay), action.text);
    case 'approve':
      return approveReview(client, await getLatestReview(replay));
    case 'return':
      return returnReview(client, await getLatestReview(replay), action.reason);
    case 'suspend':
      return suspendRevision(
        client,
        sopId,
        (await getRevisionView(client, sopId)).revision.id,
        action.reason,
      );
    case 'completeRun':
      await performSteps(replay, null);
      if (action.problem)
        await reportProblem(client, sopId, { stepId: null, note: action.problem, jpeg: null });
      return completeRun(client, sopId);
    case 'stopRun':
      await performSteps(replay, action.failedStepId);
      return stopRun(client, sopId, action.reason);
    case 'archive':
      return archiveSop(client, sopId);
    case 'delete':
      return deleteSop(client, sopId);
  }
}

/** Creates `sample` and acts out its history. Returns the SOP's id. */
export async function replaySop(
  client: Replay['client'],
  sample: SampleSop,
  encodeIllustration: Replay['encodeIllustration'],
): Promise<string> {
  await setTimeAndActor(client, sample.created);
  const { code, documentType } = sample.content;
  const sopId = await createSop(client, { code, documentType });
  const replay: Replay = { client, sopId, encodeIllustration, photos: new Map() };
  await writeContent(replay, sample.content);

  for (const action of sample.history) {
    await setTimeAndActor(client, action);
    await performAction(replay, action);
  }
  if (sample.isFavourite) await setFavourite(client, sopId, true);
  return sopId;
}
