import {
  assembleFields,
  deriveSopState,
  findContentReview,
  normalizeContent,
  parseContentJson,
  parseStoredFields,
  sopContentSchema,
  workflowEventSchema,
  type FieldMap,
  type Revision,
  type SopContent,
  type SopState,
  type WorkflowEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import { writeInChunks } from '../database/write-in-chunks';

export interface StoredDraft {
  fields: FieldMap;
  content: SopContent;
  updatedAtMs: number;
}

export interface StoredSop {
  sopId: string;
  state: SopState;
  draft: StoredDraft;
}

export function createStoredDraft(fields: FieldMap, updatedAtMs: number): StoredDraft {
  return { fields, content: sopContentSchema.parse(assembleFields(fields)), updatedAtMs };
}

export async function loadDraft({ database, draftCache }: Client, sopId: string): Promise<StoredDraft> {
  const row = await database.selectFrom('drafts').selectAll().where('sopId', '=', sopId).executeTakeFirst();
  const { fieldsJson, updatedAtMs } = requireFound(row, `draft of sopId ${sopId}`);
  const { lastStored } = draftCache;
  if (lastStored?.fieldsJson === fieldsJson)
    return { fields: lastStored.fields, content: lastStored.content, updatedAtMs };
  return createStoredDraft(parseStoredFields(fieldsJson), updatedAtMs);
}

export function storeDrafts(
  { database, draftCache }: Client,
  sops: Pick<StoredSop, 'sopId' | 'draft'>[],
): Promise<void> {
  const rows = sops.map(({ sopId, draft: { fields, content, updatedAtMs } }) => {
    const fieldsJson = JSON.stringify(fields);
    draftCache.lastStored = { fieldsJson, fields, content };
    return { sopId, fieldsJson, updatedAtMs };
  });
  return writeInChunks(rows, (chunk) => database.replaceInto('drafts').values(chunk).execute());
}

/** An SOP without events has the state of one that was never created. */
export async function loadSopStates(
  { database }: Client,
  sopIds: string[],
): Promise<(sopId: string) => SopState> {
  const eventsBySopId = new Map<string, { synced: WorkflowEvent[]; unsynced: WorkflowEvent[] }>();
  const rows = await database
    .selectFrom('events')
    .select(['sopId', 'isUnsynced', 'eventJson'])
    .where('sopId', 'in', sopIds)
    .where('isWorkflow', '=', 1)
    .execute();
  for (const { sopId, isUnsynced, eventJson } of rows) {
    const events = eventsBySopId.get(sopId) ?? { synced: [], unsynced: [] };
    events[isUnsynced ? 'unsynced' : 'synced'].push(workflowEventSchema.parse(JSON.parse(eventJson)));
    eventsBySopId.set(sopId, events);
  }
  return (sopId) =>
    deriveSopState(eventsBySopId.get(sopId)?.synced ?? [], eventsBySopId.get(sopId)?.unsynced);
}

export async function loadSopState(client: Client, sopId: string): Promise<SopState> {
  return (await loadSopStates(client, [sopId]))(sopId);
}

export async function loadSubmissionContent(client: Client, submissionId: string): Promise<SopContent> {
  const row = await client.database
    .selectFrom('submissionContents')
    .select('contentJson')
    .where('submissionId', '=', submissionId)
    .executeTakeFirst();
  return parseContentJson(requireFound(row, `submissionId ${submissionId}`).contentJson);
}

/** Returns the submitted content of `revision`, or the draft's while it can be edited. */
export async function loadRevisionContent(client: Client, revision: Revision): Promise<SopContent> {
  const review = findContentReview(revision);
  if (review) return loadSubmissionContent(client, review.submission.id);
  return normalizeContent((await loadDraft(client, revision.start.sopId)).content);
}
