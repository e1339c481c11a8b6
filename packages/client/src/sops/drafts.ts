import {
  applyFieldChanges,
  canEditDraft,
  computeFieldChanges,
  createSopContent,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  resolveCategory,
  type DocumentType,
  type FieldChanges,
  type FieldMap,
  type SopContent,
} from '@sop/domain';

import { runSnapshot, runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { updateLibraryProjection } from '../library/library-projection';
import { copyContentPhotos } from '../media/photos';
import { getWorkspace } from '../workspace/workspace';
import { appendEvent } from './append-event';
import { findCodeHolder, suggestCode } from './codes';
import {
  createStoredDraft,
  loadDraft,
  loadDraftFields,
  loadRevisionContent,
  loadSopState,
  storeDraft,
  type StoredDraft,
} from './stored-sop';

const COPY_TITLE_SUFFIX = ' (copy)';

async function writeDraftFields(
  client: Client,
  sopId: string,
  fields: FieldMap,
  changes: FieldChanges,
): Promise<StoredDraft> {
  const { deviceId } = await getWorkspace(client);
  const { timeMs } = client.clock.getTime();
  const draft = createStoredDraft(applyFieldChanges(fields, changes, { deviceId, timeMs }), timeMs);
  const stepCount = draft.content.steps.length;
  if (stepCount > MAX_STEP_COUNT) {
    throw new ClientError(
      'too_many_steps',
      `stepCount ${stepCount} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
    );
  }
  await storeDraft(client, sopId, draft);
  return draft;
}

function insertSop(client: Client, sopId: string, content: SopContent): Promise<string> {
  return runTransaction(client, async (transaction) => {
    if (await findCodeHolder(transaction, content.code, sopId))
      throw new ClientError('code_taken', `code "${content.code}" is in use`);
    const code = content.code || (await suggestCode(transaction, content.documentType));
    await writeDraftFields(transaction, sopId, {}, computeFieldChanges({}, { ...content, code }));
    await appendEvent(transaction, sopId, () => ({ kind: 'sopCreated' }));
    return sopId;
  });
}

/** Creates revision 1 as a draft and returns the SOP's id. Without a `code`, it gets the next one of its type. */
export function createSop(
  client: Client,
  values: Partial<SopContent> & { documentType: DocumentType },
): Promise<string> {
  return insertSop(client, client.generateId(), createSopContent(values));
}

/** Creates a draft with a new code and its own photo files, from `revisionId` or else the approved revision. */
export async function duplicateSop(client: Client, sopId: string, revisionId?: string): Promise<string> {
  const state = await loadSopState(client, sopId);
  const revision =
    state.revisions.find(({ id }) => id === revisionId) ?? state.approvedRevision ?? state.openRevision;
  const source = await loadRevisionContent(client, requireFound(revision, `sopId ${sopId}`));
  const title =
    source.title && source.title.length + COPY_TITLE_SUFFIX.length <= MAX_TITLE_LENGTH
      ? source.title + COPY_TITLE_SUFFIX
      : source.title;
  const copyId = client.generateId();
  return copyContentPhotos(client, copyId, source, (transaction, content) =>
    insertSop(transaction, copyId, { ...content, title, code: '' }),
  );
}

/** Returns the draft as it was typed, blank items included. */
export function getDraftContent(client: Client, sopId: string): Promise<SopContent> {
  return runSnapshot(client, async (snapshot) => {
    const { categories } = await getWorkspace(snapshot);
    return resolveCategory((await loadDraft(snapshot, sopId)).content, categories);
  });
}

/**
 * Writes `changes`, from `computeFieldChanges`, and returns the stored content. The first change to a
 * returned revision makes it a draft again. A code that another SOP uses is left out, and the other
 * changes are still written.
 */
export function saveDraftChanges(client: Client, sopId: string, changes: FieldChanges): Promise<SopContent> {
  return runTransaction(client, async (transaction) => {
    const { fields } = await loadDraftFields(transaction, sopId);
    const state = await loadSopState(transaction, sopId);
    if (!canEditDraft(state))
      throw new ClientError('draft_locked', `sopId ${sopId} has no editable revision`);

    const { code, ...otherChanges } = changes;
    const isCodeTaken = typeof code === 'string' && (await findCodeHolder(transaction, code, sopId)) !== null;
    const draft = await writeDraftFields(transaction, sopId, fields, isCodeTaken ? otherChanges : changes);

    const returnedReview =
      state.openRevision?.state === 'returned' ? state.openRevision.reviews.at(-1) : undefined;
    if (returnedReview) {
      await appendEvent(transaction, sopId, () => ({
        kind: 'draftReopened',
        submissionId: returnedReview.submission.id,
      }));
    } else {
      await updateLibraryProjection(transaction, sopId, state, draft);
    }
    return draft.content;
  });
}

/** Saves what `update` changes in the stored draft. */
export function updateDraft(
  client: Client,
  sopId: string,
  update: (content: SopContent) => SopContent,
): Promise<SopContent> {
  return runTransaction(client, async (transaction) => {
    const { content } = await loadDraft(transaction, sopId);
    return saveDraftChanges(transaction, sopId, computeFieldChanges(content, update(content)));
  });
}
