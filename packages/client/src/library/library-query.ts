import {
  getCalendarDate,
  normalizeName,
  photoSchema,
  type DocumentType,
  type Photo,
  type ReviewDueStatus,
  type RevisionStatus,
} from '@sop/domain';
import { sql, type Expression, type ExpressionBuilder, type RawBuilder, type SqlBool } from 'kysely';

import { runTransaction, type Client } from '../client';
import type { Tables } from '../database/tables';
import type { SopLocation } from './library-tables';
import { createTaskCondition, getRowReviewStatus, type LibraryTask } from './library-tasks';
import { createMatchExpression } from './search-text';

const LIBRARY_PAGE_SIZE = 40;

export const LIBRARY_SORTS = ['updated', 'title', 'code'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export type StatusFilter = Exclude<RevisionStatus, 'superseded'>;

export interface LibraryQuery {
  /** The default is "library", or "archive" when `status` is "archived". */
  location?: SopLocation;
  searchText?: string;
  status?: StatusFilter | null;
  categoryId?: string | null;
  tag?: string | null;
  isFavouriteOnly?: boolean;
  task?: LibraryTask | null;
  sort?: LibrarySort;
}

export interface LibraryRow {
  sopId: string;
  title: string;
  code: string;
  documentType: DocumentType;
  categoryId: string | null;
  /** The status and number of the latest revision. */
  status: RevisionStatus;
  revisionNumber: number;
  approvedRevisionNumber: number | null;
  /** True when the approved revision is suspended, whatever `status` is. */
  isSuspended: boolean;
  isFavourite: boolean;
  thumbnail: Photo | null;
  updatedAtMs: number;
  deletedAtMs: number | null;
  /** Null unless the SOP is approved and in the Library. */
  reviewStatus: ReviewDueStatus | null;
  /** True when the member has not signed the revision in use. */
  isUnsigned: boolean;
}

const SORT_COLUMNS = {
  updated: { column: 'updatedAtMs', direction: 'desc' },
  title: { column: 'titleSortKey', direction: 'asc' },
  code: { column: 'codeSortKey', direction: 'asc' },
} as const;

type RowExpressionBuilder = ExpressionBuilder<Tables, 'libraryRows'>;

function createStatusCondition(builder: RowExpressionBuilder, status: StatusFilter): Expression<SqlBool> {
  if (status === 'suspended') return builder('isSuspended', '=', 1);
  // An SOP whose next revision is a draft still has an approved revision to work by.
  if (status === 'approved')
    return builder.and([builder('approvedRevisionNumber', 'is not', null), builder('isSuspended', '=', 0)]);
  return builder('status', '=', status);
}

function createFilterCondition(builder: RowExpressionBuilder, query: LibraryQuery): Expression<SqlBool> {
  const { status, categoryId, tag, isFavouriteOnly } = query;
  const conditions: Expression<SqlBool>[] = [
    builder('location', '=', query.location ?? (status === 'archived' ? 'archive' : 'library')),
  ];
  if (status && status !== 'archived') conditions.push(createStatusCondition(builder, status));
  if (categoryId) conditions.push(builder('categoryId', '=', categoryId));
  if (tag) {
    conditions.push(
      builder(
        'sopId',
        'in',
        builder
          .selectFrom('libraryTags')
          .select('libraryTags.sopId')
          .where('normalizedTag', '=', normalizeName(tag)),
      ),
    );
  }
  if (isFavouriteOnly) conditions.push(createFavouriteCondition(builder));
  return builder.and(conditions);
}

function createFavouriteCondition(builder: RowExpressionBuilder): Expression<SqlBool> {
  return builder('sopId', 'in', builder.selectFrom('favourites').select('favourites.sopId'));
}

function createMatchCondition(matchExpression: string): RawBuilder<SqlBool> {
  // The unary plus makes SQLite walk the sort index and stop at the limit, rather than sort every match.
  return sql<SqlBool>`+row_id in (select rowid from search_index where search_index match ${matchExpression})`;
}

async function selectRows(
  client: Client,
  query: LibraryQuery,
  matchExpression: string | null,
  limit: number,
): Promise<LibraryRow[]> {
  const { column, direction } = SORT_COLUMNS[query.sort ?? 'updated'];
  const currentDate = getCalendarDate(client.clock.getTime());
  const rows = await client.database
    .selectFrom('libraryRows')
    .select([
      'sopId',
      'title',
      'code',
      'documentType',
      'categoryId',
      'status',
      'revisionNumber',
      'approvedRevisionNumber',
      'isSuspended',
      'thumbnailJson',
      'updatedAtMs',
      'deletedAtMs',
      'reviewDueDate',
      'reviewStartDate',
      'isRevisionNeeded',
      'isUnsigned',
    ])
    .select((builder) => builder.parens(createFavouriteCondition(builder)).as('isFavourite'))
    .where((builder) => createFilterCondition(builder, query))
    .where(query.task ? createTaskCondition(query.task, currentDate) : sql.lit(true))
    .$if(matchExpression !== null, (builder) => builder.where(createMatchCondition(matchExpression ?? '')))
    .orderBy(column, direction)
    .orderBy('rowId', direction)
    .limit(limit)
    .execute();
  return rows.map(({ reviewDueDate, reviewStartDate, isRevisionNeeded, thumbnailJson, ...row }) => ({
    ...row,
    thumbnail: thumbnailJson === null ? null : photoSchema.parse(JSON.parse(thumbnailJson)),
    reviewStatus: getRowReviewStatus({ reviewDueDate, reviewStartDate, isRevisionNeeded }, currentDate),
    isUnsigned: Boolean(row.isUnsigned),
    isSuspended: Boolean(row.isSuspended),
    isFavourite: Boolean(row.isFavourite),
  }));
}

/**
 * Returns the first `limit` rows. In a search, matches in the title, code, tags or equipment come before
 * matches in the text, and each group is in the order of `query.sort`.
 */
export async function listLibraryRows(
  client: Client,
  query: LibraryQuery = {},
  limit = LIBRARY_PAGE_SIZE,
): Promise<LibraryRow[]> {
  const searchText = query.searchText?.trim() ?? '';
  if (searchText === '') return selectRows(client, query, null, limit);
  const matchExpression = createMatchExpression(searchText);
  if (matchExpression === null) return [];

  const headerRows = await selectRows(client, query, `header: (${matchExpression})`, limit);
  if (headerRows.length === limit) return headerRows;
  const headerSopIds = new Set(headerRows.map((row) => row.sopId));
  const allRows = await selectRows(client, query, matchExpression, limit);
  return [...headerRows, ...allRows.filter((row) => !headerSopIds.has(row.sopId))].slice(0, limit);
}

export async function countSops(client: Client): Promise<Record<SopLocation, number>> {
  const rows = await client.database
    .selectFrom('libraryRows')
    .select(({ fn }) => ['location', fn.countAll<number>().as('sopCount')])
    .groupBy('location')
    .execute();
  const counts = { library: 0, archive: 0, trash: 0 };
  for (const { location, sopCount } of rows) counts[location] = sopCount;
  return counts;
}

/** Returns the tags of all SOPs that are not in Trash, in alphabetical order. */
export async function listTags({ database }: Client): Promise<string[]> {
  const rows = await database
    .selectFrom('libraryTags')
    .select(({ fn }) => fn.min('tag').as('tag'))
    .where(
      'sopId',
      'not in',
      database.selectFrom('libraryRows').select('sopId').where('location', '=', 'trash'),
    )
    .groupBy('normalizedTag')
    .orderBy('normalizedTag')
    .execute();
  return rows.map((row) => row.tag);
}

export function setFavourite(client: Client, sopId: string, isFavourite: boolean): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    if (isFavourite) await database.insertInto('favourites').orIgnore().values({ sopId }).execute();
    else await database.deleteFrom('favourites').where('sopId', '=', sopId).execute();
  });
}
