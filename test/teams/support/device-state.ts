import { getWorkspace, type Client } from '@sop/client';
import { sql } from 'kysely';

const SYNCED_TABLES = [
  'events',
  'submissionContents',
  'members',
  'libraryTags',
  'sopCodes',
  'reviewRows',
  'runRows',
  'problemRows',
  'problemResolutionRows',
] as const;

function sortRows(rows: object[]) {
  return rows.toSorted((left, right) => (JSON.stringify(left) < JSON.stringify(right) ? -1 : 1));
}

/** Returns everything that two devices with the same roles must agree on, projections and search index included. */
export async function dumpDeviceState(client: Client) {
  const { database } = client;
  const drafts = await database.selectFrom('drafts').selectAll().orderBy('sopId').execute();
  const libraryRows = await database.selectFrom('libraryRows').selectAll().orderBy('sopId').execute();
  await sql`create virtual table if not exists temp.search_terms using fts5vocab(main, search_index, instance)`.execute(
    database,
  );
  const { rows: searchTerms } = await sql`
    select sop_id, group_concat(term, ' ') as terms
    from (select sop_id, term from search_terms left join library_rows on row_id = doc order by sop_id, term)
    group by sop_id`.execute(database);

  const state: Record<string, unknown> = {
    settings: (await getWorkspace(client)).fields,
    drafts: drafts.map(({ sopId, fieldsJson }) => ({ sopId, fields: JSON.parse(fieldsJson) })),
    // The row id is local, and the edit time is limited by each device's own clock.
    libraryRows: libraryRows.map(({ rowId, updatedAtMs, ...row }) => row),
    searchTerms,
  };
  for (const table of SYNCED_TABLES)
    state[table] = sortRows(await database.selectFrom(table).selectAll().execute());
  return state;
}
