import {
  canEditDraft,
  computeFieldChanges,
  createChangedFields,
  createSopContent,
  hasPermission,
  listFieldConflicts,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  resolveCategory,
  type DocumentType,
  type FieldChanges,
  type FieldMap,
  type FieldWriter,
  type SopContent,
  type SopState,
} from '@sop/domain';

import { logSoloConflicts } from '../backup/conflict-events';
import { runSnapshot, runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { updateLibraryProjection } from '../library/library-projection';
import { copyContentPhotos } from '../media/photos';
import { findLatestWriteMs, recordLatestWrite } from '../sync/latest-writes';
import { enqueueDraftFields } from '../sync/outbox';
import { storeRecoveredChanges } from '../sync/recovered-store';
import { assertPermission, getWorkspace, type Workspace } from '../workspace/workspace';
import { appendEvent } from './append-event';
import { findCodeHolder, suggestCode } from './codes';
import {
  createStoredDraft,
  loadDraft,
  loadRevisionContent,
  loadSopState,
  storeDrafts,
  type StoredDraft,
} from './stored-sop';

const COPY_TITLE_SUFFIX = ' (copy)';

/** Stores `changes` over `fields`. Returns the draft, and the fields that were written. */
async function writeDraftFields(
  client: Client,
  sopId: string,
  fields: FieldMap,
  changes: FieldChanges,
  writer: FieldWriter,
): Promise<{ draft: StoredDraft; changedFields: FieldMap }> {
  const changedFields = createChangedFields(fields, changes, writer);
  const draft = createStoredDraft({ ...fields, ...changedFields }, writer.timeMs);
  const stepCount = draft.content.steps.length;
  // A merge can exceed the limit, and the author must then be able to edit the draft down.
  if (
    stepCount > MAX_STEP_COUNT &&
    stepCount > createStoredDraft(fields, 0).content.steps.length &&
    !writer.unseenPaths?.size
  ) {
    throw new ClientError(
      'too_many_steps',
      `stepCount ${stepCount} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
    );
  }
  await storeDrafts(client, [{ sopId, draft }]);
  return { draft, changedFields };
}

/** Without a code, `content` gets the next one of its type. */
export function insertSop(client: Client, sopId: string, content: SopContent): Promise<string> {
  return runTransaction(client, async (transaction) => {
    if (await findCodeHolder(transaction, content.code, sopId))
      throw new ClientError('code_taken', `code "${content.code}" is in use`);
    const { deviceId, mode } = await getWorkspace(transaction);
    const code = content.code || (await suggestCode(transaction, content.documentType));
    const writer = { deviceId, timeMs: transaction.clock.getTime().timeMs };
    const { changedFields } = await writeDraftFields(
      transaction,
      sopId,
      {},
      computeFieldChanges({}, { ...content, code }),
      writer,
    );
    await appendEvent(transaction, sopId, () => ({ kind: 'sopCreated' }));
    if (mode === 'team') await enqueueDraftFields(transaction, sopId, changedFields, {});
    return sopId;
  });
}

/** Creates a draft in `target` with a new code and its own copies of the photos, which `source` holds. */
export function copyContentToNewSop(source: Client, target: Client, content: SopContent): Promise<string> {
  const sopId = target.generateId();
  return copyContentPhotos({ source, target, sopId, content }, (transaction, copiedContent) =>
    insertSop(transaction, sopId, { ...copiedContent, code: '' }),
  );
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
  return copyContentToNewSop(client, client, { ...source, title });
}

/** Returns the draft as it was typed, blank items included. */
export function getDraftContent(client: Client, sopId: string): Promise<SopContent> {
  return runSnapshot(client, async (snapshot) => {
    const { categories } = await getWorkspace(snapshot);
    return resolveCategory((await loadDraft(snapshot, sopId)).content, categories);
  });
}

async function writeDraftChanges(
  client: Client,
  { deviceId, mode, member }: Workspace,
  sopId: string,
  state: SopState,
  changes: FieldChanges,
  listUnseenPaths: (storedContent: SopContent) => string[],
): Promise<SopContent> {
  const { fields, content } = await loadDraft(client, sopId);
  const { code, ...otherChanges } = changes;
  const isCodeTaken = typeof code === 'string' && (await findCodeHolder(client, code, sopId)) !== null;
  const writer = {
    deviceId,
    timeMs: client.clock.getTime().timeMs,
    unseenPaths: new Set(listUnseenPaths(content)),
    latestWriteMs: await findLatestWriteMs(client, sopId),
  };
  const { draft, changedFields } = await writeDraftFields(
    client,
    sopId,
    fields,
    isCodeTaken ? otherChanges : changes,
    writer,
  );
  if (mode === 'team') await enqueueDraftFields(client, sopId, changedFields, fields);
  else if (writer.unseenPaths.size > 0)
    await logSoloConflicts(client, sopId, listFieldConflicts(fields, changedFields));

  const returnedReview =
    canEditDraft(state) && state.openRevision?.state === 'returned'
      ? state.openRevision.reviews.at(-1)
      : undefined;
  if (returnedReview)
    await appendEvent(client, sopId, () => ({
      kind: 'draftReopened',
      submissionId: returnedReview.submission.id,
    }));
  else await updateLibraryProjection(client, [{ sopId, state, draft }], member);
  return draft.content;
}

/**
 * Writes `changes`, from `computeFieldChanges`, and returns the stored content. The first change to a
 * returned revision makes it a draft again. A code that another SOP uses is left out, and the other
 * changes are still written. Another device's value at one of `contestedPaths` is kept as a conflict.
 */
export function saveDraftChanges(
  client: Client,
  sopId: string,
  changes: FieldChanges,
  contestedPaths: string[] = [],
): Promise<SopContent> {
  return runTransaction(client, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    assertPermission(workspace, 'editDrafts');
    const state = await loadSopState(transaction, sopId);
    if (!canEditDraft(state))
      throw new ClientError('draft_locked', `sopId ${sopId} has no editable revision`);
    return writeDraftChanges(transaction, workspace, sopId, state, changes, () => contestedPaths);
  });
}

/**
 * Saves what an author typed while their screen showed `seenContent`. A sync may have changed the draft,
 * its state or the author's rights since then; neither the typed nor the synced text is lost.
 */
export function saveTypedChanges(
  client: Client,
  sopId: string,
  changes: FieldChanges,
  seenContent: SopContent,
): Promise<unknown> {
  return runTransaction(client, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    const { mode, member, deviceId, categories } = workspace;
    const state = await loadSopState(transaction, sopId);
    const canEdit = hasPermission(member, 'editDrafts');
    if (canEdit && state.revisions.length > 0)
      return writeDraftChanges(transaction, workspace, sopId, state, changes, (storedContent) =>
        Object.keys(computeFieldChanges(seenContent, resolveCategory(storedContent, categories))),
      );

    // Recovered merges this change with the earlier ones, which it must follow even if the clock has gone back.
    const fields = createChangedFields({}, changes, {
      deviceId,
      timeMs: transaction.clock.getTime().timeMs,
      latestWriteMs: await findLatestWriteMs(transaction, sopId),
    });
    await recordLatestWrite(transaction, sopId, fields);
    const change = { id: transaction.generateId(), kind: 'draft', sopId, fields } as const;
    return storeRecoveredChanges(transaction, [change], {
      reason: canEdit ? 'sop_purged' : 'role_missing',
      isOwn: true,
      fallbackTitle: seenContent.title,
      groupId: mode === 'solo' ? sopId : undefined,
    });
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
