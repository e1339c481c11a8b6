import { deriveSopState, workflowEventSchema, type FieldMap } from '@sop/domain';
import { sql } from 'kysely';

import { parseDraftPart } from './draft-parts';
import type { EventRow, LoadedSop, SopRow, WorkspaceWrite } from './workspace-write';

interface StoredSop {
  row: SopRow;
  parts: [version: number, entriesJson: string][];
  events: [eventJson: string, codeKey: string | null, isPublished: boolean][];
}

export function createLoadedSop({ row, parts, events }: StoredSop): LoadedSop {
  const draftParts = new Map(parts.map(([version, entriesJson]) => [version, parseDraftPart(entriesJson)]));
  const entries = events.map(([eventJson, codeKey, isPublished]) => ({
    event: workflowEventSchema.parse(JSON.parse(eventJson)),
    codeKey,
    isPublished,
  }));
  const workflowEvents = entries.map(({ event }) => event);
  const fields: FieldMap = {};
  for (const part of draftParts.values()) Object.assign(fields, part);
  return {
    row,
    fields,
    draftParts,
    workflowEvents,
    state: deriveSopState(workflowEvents),
    submissionCodeKeys: new Map(
      entries.flatMap(({ event, codeKey }) => (codeKey ? [[event.id, codeKey]] : [])),
    ),
    unpublishedEventIds: new Set(entries.filter((entry) => !entry.isPublished).map(({ event }) => event.id)),
    changedPartVersions: new Set(),
    newCodeRows: null,
  };
}

/** Loads those of `sopIds` that `write` has not looked for yet, in one statement. */
export async function loadSops(write: WorkspaceWrite, sopIds: string[]): Promise<void> {
  const newIds = [...new Set(sopIds)].filter((id) => !write.sops.has(id));
  if (newIds.length === 0) return;
  // The lateral join looks each id up in the primary key, whatever the planner believes of the table's size.
  const { rows } = await sql<SopRow & Omit<StoredSop, 'row'>>`
    select sop.*,
      (select coalesce(json_agg(json_build_array(version, entries_json)), '[]') from draft_parts
        where workspace_id = sop.workspace_id and sop_id = sop.id) as parts,
      (select coalesce(json_agg(json_build_array(event_json, code_key, reader_version is not null)), '[]') from events
        where workspace_id = sop.workspace_id and sop_id = sop.id and is_workflow) as events
    from unnest(${newIds}::text[]) as requested (id),
      lateral (select * from sops where workspace_id = ${write.workspaceId} and id = requested.id limit 1) as sop
  `.execute(write.transaction);
  for (const id of newIds) write.sops.set(id, null);
  for (const { parts, events, ...row } of rows)
    write.sops.set(row.id, createLoadedSop({ row, parts, events }));
}

export async function findSop(write: WorkspaceWrite, sopId: string): Promise<LoadedSop | null> {
  await loadSops(write, [sopId]);
  return write.sops.get(sopId) ?? null;
}

/** Loads those of `eventIds` that `write` has not looked for yet, in one statement. */
export async function loadEventRows(write: WorkspaceWrite, eventIds: string[]): Promise<void> {
  const newIds = [...new Set(eventIds)].filter((id) => !write.eventRows.has(id));
  if (newIds.length === 0) return;
  const { rows } = await sql<EventRow>`
    select event.* from unnest(${newIds}::text[]) as requested (id),
      lateral (select * from events where workspace_id = ${write.workspaceId} and id = requested.id limit 1) as event
  `.execute(write.transaction);
  for (const id of newIds) write.eventRows.set(id, null);
  for (const row of rows) write.eventRows.set(row.id, row);
}

export async function findEventRow(write: WorkspaceWrite, eventId: string): Promise<EventRow | null> {
  await loadEventRows(write, [eventId]);
  return write.eventRows.get(eventId) ?? null;
}
