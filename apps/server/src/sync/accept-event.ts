import {
  deriveSopState,
  isVisibleToReader,
  isWorkflowEvent,
  listPhotos,
  parseContentJson,
  validateEvent,
  validateImportedEvent,
  type ChangeRejection,
  type Photo,
  type SopEvent,
  type SopState,
  type WorkspaceMode,
} from '@sop/domain';

import { isTimestampAcceptable } from './accept-fields';
import { isProblemStored, prepareRunEvent } from './accept-record';
import { isCodeTaken, updateCodes } from './codes';
import { getMaxHistoryLength } from './history-limit';
import { claimPhotos } from './photo-claims';
import { enqueueReviewMail } from './review-mail';
import { enqueueRunMail } from './run-mail';
import {
  findEventRow,
  findSopRow,
  insertEvent,
  insertSopRow,
  loadWorkflow,
  updateSopRow,
  type MemberWrite,
} from './sop-store';

async function listSubmissionPhotos(write: MemberWrite, submissionId: string): Promise<Photo[]> {
  const contentJson = (await findEventRow(write, submissionId))?.contentJson;
  return contentJson ? listPhotos(parseContentJson(contentJson)) : [];
}

/** Opens the submission's photos to readers. Returns false, and changes nothing, unless the server holds every one. */
async function approvePhotos(write: MemberWrite, sopId: string, submissionId: string): Promise<boolean> {
  const { transaction, workspaceId } = write;
  const photos = await listSubmissionPhotos(write, submissionId);
  if (photos.length === 0) return true;
  const rows = await transaction
    .selectFrom('media')
    .select(['id', 'sha256'])
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .execute();
  const hashesById = new Map(rows.map((row) => [row.id, row.sha256]));
  if (!photos.every((photo) => hashesById.get(photo.mediaId) === photo.sha256)) return false;
  await transaction
    .updateTable('media')
    .set({ isApproved: true })
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .where(
      'id',
      'in',
      photos.map((photo) => photo.mediaId),
    )
    .execute();
  return true;
}

/** Gives readers, at this version, those of `events` that `state` lets them see and that they have not had. */
async function publishToReaders(
  write: MemberWrite,
  sopId: string,
  state: SopState,
  events: Pick<SopEvent, 'id' | 'kind'>[],
): Promise<void> {
  const { transaction, workspaceId, version } = write;
  const visibleIds = events.filter((event) => isVisibleToReader(state, event)).map(({ id }) => id);
  if (visibleIds.length === 0) return;
  const { numUpdatedRows } = await transaction
    .updateTable('events')
    .set({ readerVersion: version })
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', visibleIds)
    .where('readerVersion', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await updateSopRow(write, sopId, { readerVersion: version });
}

/** The server, not the device, says who signed an event and who edited a submission. */
async function signEvent(
  { transaction, workspaceId, member }: MemberWrite,
  event: SopEvent,
  editorIds: string[],
): Promise<SopEvent> {
  const actor = { memberId: event.actor.memberId, name: member.displayName };
  if (event.kind !== 'reviewSubmitted') return { ...event, actor };
  const editors = await transaction
    .selectFrom('members')
    .select('displayName')
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', [member.id, ...editorIds])
    .orderBy('displayName')
    .execute();
  return { ...event, actor, editorNames: editors.map((editor) => editor.displayName) };
}

/**
 * Validates and stores an event. `workspaceMode` is "solo" only for the import, whose events keep the
 * names that they were signed with, and may be self-approvals.
 */
export async function acceptEvent(
  write: MemberWrite,
  sentEvent: SopEvent,
  workspaceMode: WorkspaceMode,
): Promise<ChangeRejection | null> {
  const { sopId } = sentEvent;
  // `pushChanges` answers a member's repeat itself, so this id belongs to another event.
  if (await findEventRow(write, sentEvent.id)) return 'change_invalid';
  if (!isTimestampAcceptable(sentEvent.timestampMs, write.timeMs)) return 'change_invalid';
  const sop = await findSopRow(write, sopId);
  if (sop?.isPurged) return 'sop_purged';

  const isPush = workspaceMode === 'team';
  const event = isPush ? await signEvent(write, sentEvent, sop?.editorIds ?? []) : sentEvent;
  const workflow = sop ? await loadWorkflow(write, sopId) : { events: [], state: deriveSopState([]) };
  const rejection = isPush
    ? validateEvent(workflow.state, event, { ...write.member, workspaceMode })
    : validateImportedEvent(workflow.state, event);
  if (rejection) return rejection;
  if (sop && sop.byteCount >= getMaxHistoryLength(event.kind)) return 'history_full';
  if (event.kind === 'reviewSubmitted') {
    const content = parseContentJson(event.contentJson);
    if (isPush && (await isCodeTaken(write, sopId, content.code))) return 'code_taken';
    if (!(await claimPhotos(write, sopId, listPhotos(content)))) return 'content_invalid';
  }
  if (event.kind === 'reviewApproved' && !(await approvePhotos(write, sopId, event.submissionId)))
    return 'media_missing';
  if (event.kind === 'problemResolved' && !(await isProblemStored(write, event))) return 'target_not_current';
  const preparedEvent =
    event.kind === 'checklistRunEnded' ? await prepareRunEvent(write, workflow.state, event) : event;
  if (typeof preparedEvent === 'string') return preparedEvent;

  if (!sop) await insertSopRow(write, sopId);
  const storedEvent = await insertEvent(write, preparedEvent);
  if (!isWorkflowEvent(storedEvent)) {
    await publishToReaders(write, sopId, workflow.state, [storedEvent]);
    if (isPush && storedEvent.kind === 'checklistRunEnded')
      await enqueueRunMail(write, workflow.state, storedEvent);
    return null;
  }

  const events = [...workflow.events, storedEvent];
  const state = deriveSopState(events);
  const deletedAtMs = state.deletion?.receivedAtMs ?? null;
  if (deletedAtMs !== (sop?.deletedAtMs ?? null)) await updateSopRow(write, sopId, { deletedAtMs });
  if (event.kind === 'reviewApproved') await updateSopRow(write, sopId, { editorIds: [] });
  await publishToReaders(write, sopId, state, events);
  // A new SOP has no field yet, and so no code.
  if (sop) await updateCodes(write, sopId, state);
  if (isPush) await enqueueReviewMail(write, state, storedEvent);
  return null;
}
