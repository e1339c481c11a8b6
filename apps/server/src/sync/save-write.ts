import { sql, type RawBuilder } from 'kysely';

import { serializeDraftPart } from './draft-parts';
import type { LoadedSop, WorkspaceWrite } from './workspace-write';

type Column<Row> = [sqlType: 'text' | 'bigint' | 'boolean', getValue: (row: Row) => unknown];

/** Returns `rows` as a table with one parameter a column, so that one prepared statement takes any number of rows. */
function unnestRows<Row>(rows: Row[], columns: Column<Row>[]): RawBuilder<unknown> {
  const arrays = columns.map(([sqlType, getValue]) => sql`${rows.map(getValue)}::${sql.raw(sqlType)}[]`);
  return sql`unnest(${sql.join(arrays)})`;
}

async function saveRowsAndDrafts(
  { transaction, workspaceId, version }: WorkspaceWrite,
  sops: LoadedSop[],
): Promise<void> {
  const parts = sops.flatMap(({ row, draftParts, changedPartVersions }) =>
    [...changedPartVersions].map((partVersion) => ({
      sopId: row.id,
      partVersion,
      entriesJson: serializeDraftPart(draftParts.get(partVersion) ?? {}),
    })),
  );
  const partTable = unnestRows(parts, [
    ['text', (part) => part.sopId],
    ['bigint', (part) => part.partVersion],
    ['text', (part) => part.entriesJson],
  ]);
  const sopTable = unnestRows(sops, [
    ['text', ({ row }) => row.id],
    ['bigint', ({ row }) => row.readerVersion],
    ['bigint', ({ row }) => row.byteCount],
    ['bigint', ({ row }) => row.latestTimestampMs],
    ['bigint', ({ row }) => row.deletedAtMs],
    ['boolean', ({ row }) => row.isPurged],
    // `unnest` would flatten an array of arrays. An id contains no comma.
    ['text', ({ row }) => row.editorIds.join(',')],
  ]);
  await sql`
    with part (sop_id, version, entries_json) as (select * from ${partTable}),
    emptied as (
      delete from draft_parts using part
      where workspace_id = ${workspaceId} and draft_parts.sop_id = part.sop_id and draft_parts.version = part.version
        and part.entries_json = ''
    ),
    stored as (
      insert into draft_parts (workspace_id, sop_id, version, entries_json)
      select ${workspaceId}, * from part where entries_json <> ''
      on conflict (workspace_id, sop_id, version) do update set entries_json = excluded.entries_json
    )
    insert into sops (workspace_id, version, id, reader_version, byte_count, latest_timestamp_ms, deleted_at_ms, is_purged, editor_ids)
    select ${workspaceId}, ${version}, id, reader_version, byte_count, latest_timestamp_ms, deleted_at_ms, is_purged,
      string_to_array(editor_ids, ',')
    from ${sopTable} as sop (id, reader_version, byte_count, latest_timestamp_ms, deleted_at_ms, is_purged, editor_ids)
    on conflict (workspace_id, id) do update
    set (version, reader_version, byte_count, latest_timestamp_ms, deleted_at_ms, is_purged, editor_ids) = (
      excluded.version, excluded.reader_version, excluded.byte_count, excluded.latest_timestamp_ms,
      excluded.deleted_at_ms, excluded.is_purged, excluded.editor_ids)`.execute(transaction);
}

async function saveEvents(write: WorkspaceWrite): Promise<void> {
  const { transaction, workspaceId, version, newEventRows, publishedEventIds } = write;
  if (newEventRows.length === 0) return;
  const eventTable = unnestRows(newEventRows, [
    ['text', (row) => row.id],
    ['text', (row) => row.sopId],
    ['text', (row) => row.kind],
    ['boolean', (row) => row.isWorkflow],
    ['bigint', (row) => (publishedEventIds.has(row.id) ? version : null)],
    ['bigint', (row) => row.timestampMs],
    ['text', (row) => row.eventJson],
    ['text', (row) => row.contentJson],
    ['text', (row) => row.codeKey],
  ]);
  await sql`
    insert into events (workspace_id, version, id, sop_id, kind, is_workflow, reader_version, timestamp_ms, event_json, content_json, code_key)
    select ${workspaceId}, ${version}, * from ${eventTable}`.execute(transaction);

  const newIds = new Set(newEventRows.map((row) => row.id));
  const earlierIds = [...publishedEventIds].filter((id) => !newIds.has(id));
  if (earlierIds.length === 0) return;
  await transaction
    .updateTable('events')
    .set({ readerVersion: version })
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', earlierIds)
    .execute();
}

async function saveCodes({ transaction, workspaceId }: WorkspaceWrite, sops: LoadedSop[]): Promise<void> {
  const sopIds = sops.filter((sop) => sop.newCodeRows).map((sop) => sop.row.id);
  if (sopIds.length === 0) return;
  await transaction
    .deleteFrom('sopCodes')
    .where('workspaceId', '=', workspaceId)
    .where('sopId', 'in', sopIds)
    .execute();
  const rows = sops.flatMap((sop) => sop.newCodeRows ?? []).map((row) => ({ ...row, workspaceId }));
  if (rows.length > 0) await transaction.insertInto('sopCodes').values(rows).execute();
}

/** Stores what `write` has changed. `write` must not be used afterwards. */
export async function saveWrite(write: WorkspaceWrite): Promise<void> {
  const sops = [...write.sops.values()]
    .filter((sop) => sop !== null)
    .filter((sop) => sop.row.version === write.version);
  if (sops.length === 0) return;
  await saveRowsAndDrafts(write, sops);
  await saveEvents(write);
  await saveCodes(write, sops);
}
