import {
  assembleFields,
  deriveSopState,
  fieldMapSchema,
  findContentReview,
  normalizeContent,
  parseContentJson,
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

export interface StoredDraft {
  fields: FieldMap;
  content: SopContent;
  updatedAtMs: number;
}

export function createStoredDraft(fields: FieldMap, updatedAtMs: number): StoredDraft {
  return { fields, content: sopContentSchema.parse(assembleFields(fields)), updatedAtMs };
}

export async function loadDraftFields(
  client: Client,
  sopId: string,
): Promise<{ fields: FieldMap; updatedAtMs: number }> {
  const row = await client.database
    .selectFrom('drafts')
    .selectAll()
    .where('sopId', '=', sopId)
    .executeTakeFirst();
  const { fieldsJson, updatedAtMs } = requireFound(row, `draft of sopId ${sopId}`);
  return { fields: fieldMapSchema.parse(JSON.parse(fieldsJson)), updatedAtMs };
}

export async function loadDraft(client: Client, sopId: string): Promise<StoredDraft> {
  const { fields, updatedAtMs } = await loadDraftFields(client, sopId);
  return createStoredDraft(fields, updatedAtMs);
}

export async function storeDraft(client: Client, sopId: string, draft: StoredDraft): Promise<void> {
  const values = { fieldsJson: JSON.stringify(draft.fields), updatedAtMs: draft.updatedAtMs };
  await client.database
    .insertInto('drafts')
    .values({ sopId, ...values })
    .onConflict((conflict) =>
      conflict.column('sopId').doUpdateSet(({ ref }) => ({
        fieldsJson: ref('excluded.fieldsJson'),
        updatedAtMs: ref('excluded.updatedAtMs'),
      })),
    )
    .execute();
}

export async function loadWorkflowEvents(client: Client, sopId: string): Promise<WorkflowEvent[]> {
  const rows = await client.database
    .selectFrom('events')
    .select('eventJson')
    .where('sopId', '=', sopId)
    .where('isWorkflow', '=', 1)
    .execute();
  return rows.map((row) => workflowEventSchema.parse(JSON.parse(row.eventJson)));
}

export async function loadSopState(client: Client, sopId: string): Promise<SopState> {
  return deriveSopState(await loadWorkflowEvents(client, sopId));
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
