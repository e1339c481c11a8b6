import {
  deriveSopState,
  fieldMapSchema,
  isWorkflowEvent,
  parseContentJson,
  serializeEvent,
  workflowEventSchema,
  type FieldMap,
  type Member,
  type SopEvent,
  type SopState,
  type WorkflowEvent,
} from '@sop/domain';
import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';
import { createCodeKey } from './code-key';

/** A write to one workspace, whose lock `transaction` holds. */
export interface WorkspaceWrite {
  transaction: DatabaseTransaction;
  workspaceId: string;
  /** The version that everything in this transaction is stored under. */
  version: number;
  timeMs: number;
}

export interface MemberWrite extends WorkspaceWrite {
  member: Member;
}

export type SopRow = Selectable<Tables['sops']>;

export function findSopRow(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
): Promise<SopRow | undefined> {
  return transaction
    .selectFrom('sops')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sopId)
    .executeTakeFirst();
}

export async function insertSopRow(
  { transaction, workspaceId, version }: WorkspaceWrite,
  sopId: string,
): Promise<void> {
  await transaction
    .insertInto('sops')
    .values({ workspaceId, id: sopId, version, byteCount: 0, latestTimestampMs: 0, editorIds: [] })
    .execute();
}

/** Also marks the SOP as changed, so that devices receive it. */
export async function updateSopRow(
  write: WorkspaceWrite,
  sopId: string,
  values: Partial<SopRow>,
): Promise<void> {
  await write.transaction
    .updateTable('sops')
    .set({ ...values, version: write.version })
    .where('workspaceId', '=', write.workspaceId)
    .where('id', '=', sopId)
    .execute();
}

export async function loadWorkflow(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
): Promise<{ events: WorkflowEvent[]; state: SopState }> {
  const rows = await transaction
    .selectFrom('events')
    .select('eventJson')
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .where('isWorkflow', '=', true)
    .execute();
  const events = rows.map((row) => workflowEventSchema.parse(JSON.parse(row.eventJson)));
  return { events, state: deriveSopState(events) };
}

/**
 * The JSON object of the fields above `baseVersion`, for the row of `sops` that the query calls `sopAlias`.
 * Field paths are validated as word characters, hyphens and dots, so they need no escaping.
 */
export function selectFieldsJson(sopAlias: string, baseVersion = -1): RawBuilder<string> {
  const sop = sql.id(sopAlias);
  return sql`(select concat('{', string_agg('"' || path || '":' || field_json, ','), '}') from draft_fields
    where workspace_id = ${sop}.workspace_id and sop_id = ${sop}.id and version > ${baseVersion})`;
}

/** Returns the SOP's row with its whole draft, in one statement. */
export function findSopRowWithFields(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
): Promise<(SopRow & { fieldsJson: string }) | undefined> {
  return transaction
    .selectFrom('sops')
    .selectAll()
    .select(selectFieldsJson('sops').as('fieldsJson'))
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sopId)
    .executeTakeFirst();
}

export async function loadFields(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
  paths: string[],
): Promise<FieldMap> {
  const rows = await transaction
    .selectFrom('draftFields')
    .select(['path', 'fieldJson'])
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .where('path', 'in', paths)
    .execute();
  return fieldMapSchema.parse(Object.fromEntries(rows.map((row) => [row.path, JSON.parse(row.fieldJson)])));
}

/** Also marks the SOP as changed, in one statement for any number of fields. */
export async function storeFields(
  { transaction, workspaceId, version }: WorkspaceWrite,
  sopId: string,
  fields: FieldMap,
  { editorIds, addedByteCount = 0 }: { editorIds?: string[]; addedByteCount?: number } = {},
): Promise<void> {
  const fieldJsons = Object.values(fields).map((field) => JSON.stringify(field));
  await sql`
    with stored as (
      insert into draft_fields (workspace_id, sop_id, version, path, field_json)
      select ${workspaceId}, ${sopId}, ${version}, * from unnest(${Object.keys(fields)}::text[], ${fieldJsons}::text[])
      on conflict (workspace_id, sop_id, path) do update set version = excluded.version, field_json = excluded.field_json
    )
    update sops
    set version = ${version}, byte_count = byte_count + ${addedByteCount}, editor_ids = coalesce(${editorIds ?? null}, editor_ids)
    where workspace_id = ${workspaceId} and id = ${sopId}`.execute(transaction);
}

export function findEventRow(
  { transaction, workspaceId }: WorkspaceWrite,
  eventId: string,
): Promise<Selectable<Tables['events']> | undefined> {
  return transaction
    .selectFrom('events')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', eventId)
    .executeTakeFirst();
}

/** Stores `event` after the SOP's others, whatever its device's clock said, and returns it as stored. */
export async function insertEvent<Event extends SopEvent>(
  write: WorkspaceWrite,
  event: Event,
): Promise<Event> {
  const { transaction, workspaceId, version, timeMs } = write;
  const { id, sopId, kind } = event;
  const { latestTimestampMs: timestampMs } = await transaction
    .updateTable('sops')
    .set((eb) => ({
      version,
      byteCount: eb('byteCount', '+', JSON.stringify(event).length),
      latestTimestampMs: sql<number>`greatest(latest_timestamp_ms + 1, ${event.timestampMs})`,
    }))
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sopId)
    .returning('latestTimestampMs')
    .executeTakeFirstOrThrow();
  const storedEvent = { ...event, timestampMs, receivedAtMs: timeMs };
  const { eventJson, contentJson } = serializeEvent(storedEvent);
  const codeKey = contentJson && createCodeKey(parseContentJson(contentJson).code);
  await transaction
    .insertInto('events')
    .values({
      workspaceId,
      id,
      sopId,
      kind,
      isWorkflow: isWorkflowEvent(event),
      version,
      timestampMs,
      eventJson,
      contentJson,
      codeKey,
    })
    .execute();
  return storedEvent;
}
