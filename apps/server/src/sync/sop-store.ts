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
import type { Selectable } from 'kysely';

import type { DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';
import { createCodeKey } from './code-key';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const MAX_INSERT_ROW_COUNT = 5000;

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
  addedByteCount = 0,
): Promise<void> {
  await write.transaction
    .updateTable('sops')
    .set((eb) => ({ byteCount: eb('byteCount', '+', addedByteCount), ...values, version: write.version }))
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

/** Loads the fields at `paths`, or all of them. */
export async function loadFields(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
  paths?: string[],
): Promise<FieldMap> {
  const query = transaction
    .selectFrom('draftFields')
    .select(['path', 'fieldJson'])
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId);
  const rows = await (paths ? query.where('path', 'in', paths) : query).execute();
  return fieldMapSchema.parse(Object.fromEntries(rows.map((row) => [row.path, JSON.parse(row.fieldJson)])));
}

export async function storeFields(
  { transaction, workspaceId, version }: WorkspaceWrite,
  sopId: string,
  fields: FieldMap,
): Promise<void> {
  const rows = Object.entries(fields).map(([path, field]) => ({
    workspaceId,
    sopId,
    path,
    version,
    fieldJson: JSON.stringify(field),
  }));
  for (let start = 0; start < rows.length; start += MAX_INSERT_ROW_COUNT) {
    await transaction
      .insertInto('draftFields')
      .values(rows.slice(start, start + MAX_INSERT_ROW_COUNT))
      .onConflict((conflict) =>
        conflict
          .columns(['workspaceId', 'sopId', 'path'])
          .doUpdateSet((eb) => ({ version, fieldJson: eb.ref('excluded.fieldJson') })),
      )
      .execute();
  }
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
  const timestampMs = Math.max(
    event.timestampMs,
    ((await findSopRow(write, sopId))?.latestTimestampMs ?? 0) + 1,
  );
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
  await updateSopRow(
    write,
    sopId,
    { latestTimestampMs: timestampMs },
    eventJson.length + (contentJson?.length ?? 0),
  );
  return storedEvent;
}
