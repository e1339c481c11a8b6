import {
  deriveSopState,
  isWorkflowEvent,
  listPhotos,
  parseContentJson,
  validateEvent,
  validateImportedEvent,
  type ChangeRejection,
  type Photo,
  type SopEvent,
  type WorkspaceMode,
} from '@sop/domain';

import { isTimestampAcceptable } from './accept-fields';
import { isProblemStored, prepareRunEvent } from './accept-record';
import { addEmptySop, addEvent, publishVisibleEvents } from './change-sop';
import { isCodeTaken, updateCodes } from './codes';
import { getMaxHistoryLength } from './history-limit';
import { findEventRow, findSop } from './load-sops';
import { claimPhotos } from './photo-claims';
import { enqueueReviewMail } from './review-mail';
import { enqueueRunMail } from './run-mail';
import type { MemberWrite } from './workspace-write';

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
  // `acceptPushes` answers a member's repeat itself, so this id belongs to another event.
  if (await findEventRow(write, sentEvent.id)) return 'change_invalid';
  if (!isTimestampAcceptable(sentEvent.timestampMs, write.timeMs)) return 'change_invalid';
  const existingSop = await findSop(write, sopId);
  if (existingSop?.row.isPurged) return 'sop_purged';

  const isPush = workspaceMode === 'team';
  const event = isPush ? await signEvent(write, sentEvent, existingSop?.row.editorIds ?? []) : sentEvent;
  const state = existingSop?.state ?? deriveSopState([]);
  const rejection = isPush
    ? validateEvent(state, event, { ...write.member, workspaceMode })
    : validateImportedEvent(state, event);
  if (rejection) return rejection;
  if (existingSop && existingSop.row.byteCount >= getMaxHistoryLength(event.kind)) return 'history_full';
  if (event.kind === 'reviewSubmitted') {
    const content = parseContentJson(event.contentJson);
    if (isPush && (await isCodeTaken(write, sopId, content.code))) return 'code_taken';
    if (!(await claimPhotos(write, sopId, listPhotos(content)))) return 'content_invalid';
  }
  if (event.kind === 'reviewApproved' && !(await approvePhotos(write, sopId, event.submissionId)))
    return 'media_missing';
  if (event.kind === 'problemResolved' && !(await isProblemStored(write, event))) return 'target_not_current';
  const preparedEvent =
    event.kind === 'checklistRunEnded' ? await prepareRunEvent(write, state, event) : event;
  if (typeof preparedEvent === 'string') return preparedEvent;

  const sop = existingSop ?? addEmptySop(write, sopId);
  const storedEvent = addEvent(write, sop, preparedEvent);
  if (!isWorkflowEvent(storedEvent)) {
    publishVisibleEvents(write, sop, [storedEvent]);
    if (isPush && storedEvent.kind === 'checklistRunEnded') await enqueueRunMail(write, state, storedEvent);
    return null;
  }

  sop.row.deletedAtMs = sop.state.deletion?.receivedAtMs ?? null;
  if (event.kind === 'reviewApproved') sop.row.editorIds = [];
  publishVisibleEvents(write, sop, sop.workflowEvents);
  await updateCodes(write, sop);
  if (isPush) await enqueueReviewMail(write, sop.state, storedEvent);
  return null;
}
