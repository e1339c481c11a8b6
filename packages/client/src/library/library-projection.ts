import {
  formatTitle,
  listPhotos,
  normalizeName,
  type Revision,
  type RevisionStatus,
  type SopContent,
  type SopState,
} from '@sop/domain';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import type { SopLocation } from '../database/tables';
import { loadRevisionContent, type StoredDraft } from '../sops/stored-sop';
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

async function replaceCodesAndTags(
  { database }: Client,
  sopId: string,
  contents: SopContent[],
): Promise<void> {
  const codes = [...new Set(contents.map((content) => normalizeName(content.code)))].filter(Boolean);
  await database.deleteFrom('sopCodes').where('sopId', '=', sopId).execute();
  if (codes.length > 0) {
    await database
      .insertInto('sopCodes')
      .values(codes.map((normalizedCode) => ({ sopId, normalizedCode, isReserved: 1 })))
      .execute();
  }

  const tagRows = contents
    .flatMap((content) => content.tags)
    .map((tag) => ({ sopId, tag, normalizedTag: normalizeName(tag) }));
  await database.deleteFrom('libraryTags').where('sopId', '=', sopId).execute();
  if (tagRows.length > 0) await database.insertInto('libraryTags').orIgnore().values(tagRows).execute();
}

/**
 * Rewrites the SOP's Library row, codes, tags and search entry. The row shows the latest revision; codes,
 * tags and search cover the approved revision too, since that is the one that people read.
 */
export async function updateLibraryProjection(
  client: Client,
  sopId: string,
  state: SopState,
  draft: StoredDraft,
): Promise<void> {
  const { database } = client;
  const { approvedRevision, openRevision } = state;
  const latestRevision = requireFound(openRevision ?? approvedRevision, `revision of sopId ${sopId}`);
  const approvedContent = approvedRevision && (await loadRevisionContent(client, approvedRevision));
  const content = openRevision || !approvedContent ? draft.content : approvedContent;
  const contents = approvedContent ? [content, approvedContent] : [content];
  const latestDecision = latestRevision.reviews.at(-1)?.decision;

  const values = {
    location: getLocation(state),
    title: formatTitle(content),
    titleSortKey: createSortKey(formatTitle(content)),
    code: content.code.trim(),
    codeSortKey: createSortKey(content.code),
    documentType: content.documentType,
    categoryId: content.category?.id ?? null,
    status: getRowStatus(state, latestRevision),
    revisionNumber: latestRevision.number,
    approvedRevisionNumber: approvedRevision?.number ?? null,
    isSuspended: Number(Boolean(approvedRevision?.suspension)),
    thumbnailMediaId: listPhotos(content)[0]?.mediaId ?? null,
    updatedAtMs: Math.max(draft.updatedAtMs, latestDecision?.time.timeMs ?? 0),
    deletedAtMs: state.deletion?.time.timeMs ?? null,
  };
  const { rowId } = await database
    .insertInto('libraryRows')
    .values({ sopId, ...values })
    .onConflict((conflict) => conflict.column('sopId').doUpdateSet(values))
    .returning('rowId')
    .executeTakeFirstOrThrow();

  await database
    .replaceInto('searchIndex')
    .values({ rowid: rowId, ...createSearchColumns(contents) })
    .execute();
  await replaceCodesAndTags(client, sopId, contents);
}
