import {
  computeNextReview,
  findContentReview,
  formatTitle,
  hasPermission,
  isSopActive,
  listPhotos,
  normalizeName,
  type Member,
  type Revision,
  type RevisionStatus,
  type SopContent,
  type SopState,
} from '@sop/domain';
import type { Insertable } from 'kysely';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import type { Tables } from '../database/tables';
import type { SopLocation } from './library-tables';
import { writeInChunks } from '../database/write-in-chunks';
import { loadRevisionContent, type StoredSop } from '../sops/stored-sop';
import { createSearchColumns } from './search-text';

const SORT_KEY_DIGIT_COUNT = 10;

/** Returns a key whose byte order ignores case and accents, and puts "P-9" before "P-10". */
function createSortKey(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function getLocation(state: SopState): SopLocation {
  if (state.deletion) return 'trash';
  return state.archival ? 'archive' : 'library';
}

/** Deletion changes no status: Trash shows the one that a restore gives back. */
function getRowStatus(state: SopState, latestRevision: Revision): RevisionStatus {
  if (latestRevision.suspension) return 'suspended';
  if (state.archival) return 'archived';
  return latestRevision.state === 'discarded' ? 'draft' : latestRevision.state;
}

interface LibraryEntry {
  row: Insertable<Tables['libraryRows']>;
  /** The row's content, then the approved content if that is another. */
  contents: SopContent[];
}

async function createEntry(
  client: Client,
  { sopId, state, draft }: StoredSop,
  member: Member,
): Promise<LibraryEntry> {
  const { approvedRevision } = state;
  // A reader learns that a revision is in progress, but has none of its content.
  const openRevision = hasPermission(member, 'readDrafts') ? state.openRevision : null;
  const latestRevision = requireFound(openRevision ?? approvedRevision, `revision of sopId ${sopId}`);
  const loadContent = async (revision: Revision): Promise<SopContent> =>
    findContentReview(revision) ? loadRevisionContent(client, revision) : draft.content;
  const content = await loadContent(latestRevision);
  const latestReview = latestRevision.reviews.at(-1);
  const title = formatTitle(content);
  const [thumbnail] = listPhotos(content);
  const olderApprovedContent = openRevision && approvedRevision && (await loadContent(approvedRevision));
  const nextReview = isSopActive(state) ? computeNextReview(state, olderApprovedContent ?? content) : null;

  return {
    contents: olderApprovedContent ? [content, olderApprovedContent] : [content],
    row: {
      sopId,
      location: getLocation(state),
      title,
      titleSortKey: createSortKey(title),
      code: content.code.trim(),
      codeSortKey: createSortKey(content.code),
      documentType: content.documentType,
      categoryId: content.category?.id ?? null,
      status: getRowStatus(state, latestRevision),
      revisionNumber: latestRevision.number,
      approvedRevisionNumber: approvedRevision?.number ?? null,
      isSuspended: Number(Boolean(approvedRevision?.suspension)),
      thumbnailJson: thumbnail ? JSON.stringify(thumbnail) : null,
      updatedAtMs: Math.max(draft.updatedAtMs, latestReview?.decision?.time.timeMs ?? 0),
      deletedAtMs: state.deletion && (state.deletion.receivedAtMs ?? state.deletion.time.timeMs),
      approvedRevisionId: approvedRevision?.id ?? null,
      approvedContentHash: approvedRevision?.approval?.contentHash ?? null,
      reviewDueDate: nextReview?.dueDate ?? null,
      reviewStartDate: nextReview?.startDate ?? null,
      isRevisionNeeded: Number(nextReview?.isRevisionNeeded ?? false),
    },
  };
}

async function replaceRowsAndSearchEntries({ database }: Client, entries: LibraryEntry[]): Promise<void> {
  const sopIds = entries.map(({ row }) => row.sopId);
  const oldRows = await database
    .deleteFrom('libraryRows')
    .where('sopId', 'in', sopIds)
    .returning('rowId')
    .execute();
  if (oldRows.length > 0)
    await database
      .deleteFrom('searchIndex')
      .where(
        'rowid',
        'in',
        oldRows.map((row) => row.rowId),
      )
      .execute();

  const { lastRowId } = await database
    .selectFrom('libraryRows')
    .select(({ fn }) => fn.max<number | null>('rowId').as('lastRowId'))
    .executeTakeFirstOrThrow();
  const firstRowId = (lastRowId ?? 0) + 1;
  await database
    .insertInto('libraryRows')
    .values(entries.map(({ row }, index) => ({ ...row, rowId: firstRowId + index })))
    .execute();
  await database
    .insertInto('searchIndex')
    .values(
      entries.map(({ contents }, index) => ({ rowid: firstRowId + index, ...createSearchColumns(contents) })),
    )
    .execute();
}

async function replaceCodesAndTags({ database }: Client, entries: LibraryEntry[]): Promise<void> {
  const sopContents = entries.flatMap(({ row, contents }) =>
    contents.map((content) => ({ sopId: row.sopId, content })),
  );
  const codeRows = sopContents
    .map(({ sopId, content }) => ({ sopId, normalizedCode: normalizeName(content.code), isReserved: 1 }))
    .filter((row) => row.normalizedCode !== '');
  const tagRows = sopContents.flatMap(({ sopId, content }) =>
    content.tags.map((tag) => ({ sopId, tag, normalizedTag: normalizeName(tag) })),
  );

  const sopIds = entries.map(({ row }) => row.sopId);
  await database.deleteFrom('sopCodes').where('sopId', 'in', sopIds).execute();
  await database.deleteFrom('libraryTags').where('sopId', 'in', sopIds).execute();
  await writeInChunks(codeRows, (chunk) =>
    database.insertInto('sopCodes').orIgnore().values(chunk).execute(),
  );
  await writeInChunks(tagRows, (chunk) =>
    database.insertInto('libraryTags').orIgnore().values(chunk).execute(),
  );
}

/**
 * Rewrites the Library rows, codes, tags and search entries of `sops`, as `member` sees them. A row shows
 * the latest revision; codes, tags and search cover the approved one too, since people read that one.
 */
export async function updateLibraryProjection(
  client: Client,
  sops: StoredSop[],
  member: Member,
): Promise<void> {
  const entries: LibraryEntry[] = [];
  for (const sop of sops) entries.push(await createEntry(client, sop, member));
  await writeInChunks(entries, async (chunk) => {
    await replaceRowsAndSearchEntries(client, chunk);
    await replaceCodesAndTags(client, chunk);
  });
}
