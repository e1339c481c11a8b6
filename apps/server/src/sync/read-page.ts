import {
  hasPermission,
  parseStoredFields,
  PROBLEM_MEDIA_ID_PREFIX,
  type Member,
  type SyncPage,
} from '@sop/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/database';
import { formatCursor, parseCursor, type Cursor } from './cursor';
import { readSyncHead, type SyncHead, type SyncRequest } from './sync-head';

const MAX_PAGE_SOP_COUNT = 500;
/** A page ends with the SOP that takes it past this size. */
const TARGET_PAGE_BYTE_COUNT = 2_000_000;

/** A page whose SOPs are already JSON: PostgreSQL joins the stored text, and the server never parses it. */
export interface RawPage extends Omit<SyncPage, 'sops'> {
  /** The items of the array, or null when there is none. */
  sopsJson: string | null;
}

export function serializePage({ sopsJson, ...page }: RawPage & { results?: unknown }): string {
  return `${JSON.stringify(page).slice(0, -1)},"sops":[${sopsJson ?? ''}]}`;
}

type Position = Pick<Cursor, 'canReadDrafts' | 'baseVersion' | 'after'>;

interface SopsRow {
  sopsJson: string | null;
  /** The version and id of the page's last SOP, or null when no SOP follows it. */
  lastVersion: number | null;
  lastSopId: string | null;
}

function getVersionColumn({ canReadDrafts }: Position): RawBuilder<number> {
  return sql.ref(canReadDrafts ? 'version' : 'readerVersion');
}

/** The changes of the row `sop`. Ids are validated as word characters and hyphens, so they need no escaping. */
function selectSopJson(position: Position): RawBuilder<string> {
  const { canReadDrafts, baseVersion } = position;
  const entriesJson = sql`
    select string_agg(entries_json, ',') from draft_parts
    where workspace_id = sop.workspace_id and sop_id = sop.id and version > ${baseVersion}`;
  const eventsJson = sql`
    select string_agg(
      case when content_json is null then event_json
      else left(event_json, -1) || ',"contentJson":' || to_json(content_json)::text || '}' end, ',')
    from events
    where workspace_id = sop.workspace_id and sop_id = sop.id and ${getVersionColumn(position)} > ${baseVersion}`;
  const missingMediaJson = sql`
    select ',"missingMediaIds":' || json_agg(media_id)::text from photo_claims as claim
    where workspace_id = sop.workspace_id and sop_id = sop.id and sha256 is not null
      ${canReadDrafts ? sql`` : sql`and starts_with(media_id, ${PROBLEM_MEDIA_ID_PREFIX})`}
      and not exists (
        select from media where workspace_id = sop.workspace_id and sop_id = sop.id and id = claim.media_id)`;
  return sql`concat('{"sopId":"', sop.id, '","fields":{', (${canReadDrafts ? entriesJson : sql`''`}), '},"events":[',
    (${eventsJson}), ']', (${missingMediaJson}), '}')`;
}

function selectChangedSops(workspaceId: string, position: Position): RawBuilder<SopsRow> {
  const { baseVersion, after } = position;
  const version = getVersionColumn(position);
  const maxSopCount = sql.lit(MAX_PAGE_SOP_COUNT);
  const targetByteCount = sql.lit(TARGET_PAGE_BYTE_COUNT);
  return sql`
    select string_agg(${selectSopJson(position)}, ',') as sops_json,
      max(page_version) filter (where is_page_full and has_next) as last_version,
      max(id) filter (where is_page_full and has_next) as last_sop_id
    from (
      select workspace_id, id, ${version} as page_version,
        sum(byte_count) over page_order - byte_count as preceding_byte_count,
        sum(byte_count) over page_order > ${targetByteCount} or count(*) over page_order = ${maxSopCount} as is_page_full,
        lead(id) over page_order is not null as has_next
      from sops
      where workspace_id = ${workspaceId} and ${version} > ${baseVersion}
        ${after ? sql`and (${version}, id) > (${after.version}, ${after.sopId})` : sql``}
      window page_order as (order by ${version}, id rows unbounded preceding)
      order by ${version}, id
      limit ${maxSopCount}
    ) as sop
    where preceding_byte_count <= ${targetByteCount}`;
}

async function readRoster(
  database: Database,
  workspaceId: string,
  member: Member,
): Promise<SyncPage['roster']> {
  const members = await database
    .selectFrom('members')
    .select(['id', 'displayName', 'roles', 'joinedAtMs'])
    .where('workspaceId', '=', workspaceId)
    .where('removedAtMs', 'is', null)
    .execute();
  const { fieldsJson } = await database
    .selectFrom('workspaces')
    .select('fieldsJson')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return { memberId: member.id, members, settingsFields: parseStoredFields(fieldsJson) };
}

async function readSops(
  database: Database,
  request: SyncRequest,
  position: Position,
): Promise<{ head: SyncHead; page: RawPage }> {
  const head = await readSyncHead(database, request, selectChangedSops(request.workspaceId, position));
  const { sopsJson, lastVersion, lastSopId } = head.extraRow;
  const after =
    lastVersion !== null && lastSopId !== null ? { version: lastVersion, sopId: lastSopId } : null;
  const cursor = formatCursor({
    headVersion: head.version,
    headVersionId: head.versionId,
    canReadDrafts: position.canReadDrafts,
    baseVersion: after ? position.baseVersion : head.version,
    after,
  });
  return { head, page: { cursor, hasMore: after !== null, reset: head.reset, sopsJson } };
}

/** Returns the user's next page, from one snapshot, so that each SOP arrives whole and agrees with the cursor. */
export async function readPage(
  database: Database,
  workspaceId: string,
  userId: string,
  since: string | undefined,
): Promise<RawPage> {
  const cursor = parseCursor(since ?? '');
  const request = { workspaceId, userId, cursor };
  // Nearly every request has a valid cursor and an unchanged roster, and takes only this one statement.
  if (cursor) {
    const { head, page } = await readSops(database, request, cursor);
    if (!head.reset && head.rosterVersion <= cursor.headVersion) return page;
  }

  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { member, reset } = await readSyncHead(transaction, request);
      const start = { canReadDrafts: hasPermission(member, 'readDrafts'), baseVersion: -1, after: null };
      const { page } = await readSops(transaction, request, cursor && !reset ? cursor : start);
      return { ...page, roster: await readRoster(transaction, workspaceId, member) };
    });
}
