import { fieldMapSchema, hasPermission, type Member, type SyncPage } from '@sop/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { requireMember } from '../teams/require-member';
import { createWorkspaceUnknownError } from '../teams/workspace-version';
import { checkCursor, formatCursor, type Cursor } from './cursor';

const MAX_PAGE_SOP_COUNT = 500;
/** A page ends with the SOP that takes it past this size. */
const TARGET_PAGE_BYTE_COUNT = 4_000_000;

/** A page whose SOPs are already JSON: PostgreSQL joins the stored text, and the server never parses it. */
export interface RawPage extends Omit<SyncPage, 'sops'> {
  sopJsons: string[];
}

export function serializePage({ sopJsons, ...page }: RawPage & { results?: unknown }): string {
  return `${JSON.stringify(page).slice(0, -1)},"sops":[${sopJsons.join(',')}]}`;
}

type Position = Pick<Cursor, 'canReadDrafts' | 'baseVersion' | 'after'>;

async function listChangedSops(
  database: Database,
  workspaceId: string,
  { canReadDrafts, baseVersion, after }: Position,
): Promise<{ sopIds: string[]; next: Cursor['after'] }> {
  const versionColumn = canReadDrafts ? 'version' : 'readerVersion';
  const rows = await database
    .selectFrom('sops')
    .select(['id', 'byteCount', `${versionColumn} as pageVersion`])
    .where('workspaceId', '=', workspaceId)
    .where(versionColumn, '>', baseVersion)
    .$if(after !== null, (query) =>
      query.where(sql<boolean>`(${sql.ref(versionColumn)}, id) > (${after?.version}, ${after?.sopId})`),
    )
    .orderBy(versionColumn)
    .orderBy('id')
    .limit(MAX_PAGE_SOP_COUNT + 1)
    .execute();

  const sopIds: string[] = [];
  let byteCount = 0;
  for (const row of rows) {
    sopIds.push(row.id);
    byteCount += row.byteCount;
    const isFull = sopIds.length === MAX_PAGE_SOP_COUNT || byteCount > TARGET_PAGE_BYTE_COUNT;
    if (isFull && sopIds.length < rows.length)
      return { sopIds, next: { version: row.pageVersion ?? 0, sopId: row.id } };
  }
  return { sopIds, next: null };
}

/** Ids and field paths are validated as word characters, hyphens and dots, so they need no escaping. */
async function readSopJsons(
  database: Database,
  workspaceId: string,
  sopIds: string[],
  { canReadDrafts, baseVersion }: Position,
): Promise<string[]> {
  if (sopIds.length === 0) return [];
  const fieldsJson = canReadDrafts
    ? sql`select string_agg('"' || path || '":' || field_json, ',') from draft_fields
          where workspace_id = ${workspaceId} and sop_id = sop.id and version > ${baseVersion}`
    : sql`select null`;
  const eventsJson = sql`
    select string_agg(
      case when content_json is null then event_json
      else left(event_json, -1) || ',"contentJson":' || to_json(content_json)::text || '}' end, ',')
    from events
    where workspace_id = ${workspaceId} and sop_id = sop.id and ${sql.ref(canReadDrafts ? 'version' : 'readerVersion')} > ${baseVersion}`;
  const missingMediaJson = canReadDrafts
    ? sql`select ',"missingMediaIds":' || json_agg(media_id)::text from photo_claims as claim
          where workspace_id = ${workspaceId} and sop_id = sop.id and sha256 is not null and not exists (
            select from media where workspace_id = ${workspaceId} and sop_id = sop.id and id = claim.media_id)`
    : sql`select null`;
  const { rows } = await sql<{ json: string }>`
    select concat('{"sopId":"', sop.id, '","fields":{', (${fieldsJson}), '},"events":[', (${eventsJson}), ']',
      (${missingMediaJson}), '}') as json
    from unnest(${sopIds}::text[]) as sop (id)`.execute(database);
  return rows.map((row) => row.json);
}

async function readRoster(
  database: Database,
  workspaceId: string,
  member: Member,
  fieldsJson: string,
): Promise<SyncPage['roster']> {
  const members = await database
    .selectFrom('members')
    .select(['id', 'displayName', 'roles', 'joinedAtMs'])
    .where('workspaceId', '=', workspaceId)
    .where('removedAtMs', 'is', null)
    .execute();
  return { memberId: member.id, members, settingsFields: fieldMapSchema.parse(JSON.parse(fieldsJson)) };
}

async function readSnapshotPage(
  database: Database,
  workspaceId: string,
  userId: string,
  since: string | undefined,
): Promise<RawPage> {
  const member = await requireMember(database, workspaceId, userId);
  const workspace = await database
    .selectFrom('workspaces')
    .innerJoin('workspaceVersions', (join) =>
      join
        .onRef('workspaceId', '=', 'workspaces.id')
        .onRef('workspaceVersions.version', '=', 'workspaces.version'),
    )
    .select(['workspaces.version', 'versionId', 'rosterVersion', 'fieldsJson'])
    .where('workspaces.id', '=', workspaceId)
    .where('isAwaitingImport', '=', false)
    .executeTakeFirst();
  if (!workspace) throw createWorkspaceUnknownError(workspaceId);

  const { cursor, reset } = await checkCursor(database, workspaceId, member, since);
  const position = cursor ?? {
    canReadDrafts: hasPermission(member, 'readDrafts'),
    baseVersion: -1,
    after: null,
  };
  const { sopIds, next } = await listChangedSops(database, workspaceId, position);
  const hasRosterChanged = !cursor || workspace.rosterVersion > cursor.headVersion;
  return {
    cursor: formatCursor({
      headVersion: workspace.version,
      headVersionId: workspace.versionId,
      canReadDrafts: position.canReadDrafts,
      baseVersion: next ? position.baseVersion : workspace.version,
      after: next,
    }),
    hasMore: next !== null,
    reset,
    roster: hasRosterChanged
      ? await readRoster(database, workspaceId, member, workspace.fieldsJson)
      : undefined,
    sopJsons: await readSopJsons(database, workspaceId, sopIds, position),
  };
}

/** Returns the user's next page, from one snapshot, so that each SOP arrives whole and agrees with the cursor. */
export function readPage(
  database: Database,
  workspaceId: string,
  userId: string,
  since: string | undefined,
): Promise<RawPage> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => readSnapshotPage(transaction, workspaceId, userId, since));
}
