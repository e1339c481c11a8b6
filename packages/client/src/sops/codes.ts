import { computeNextCode, getCodePrefix, normalizeName, type DocumentType } from '@sop/domain';

import type { Client } from '../client';
import type { SopLocation } from '../library/library-tables';

export interface CodeHolder {
  title: string;
  location: SopLocation;
}

/** Returns the SOP other than `sopId` that uses `code`, in any letter case. Archived and deleted SOPs keep their codes. */
export async function findCodeHolder(
  client: Client,
  code: string,
  sopId: string,
): Promise<CodeHolder | null> {
  const holder = await client.database
    .selectFrom('sopCodes')
    .innerJoin('libraryRows', 'libraryRows.sopId', 'sopCodes.sopId')
    .select(['title', 'location'])
    .where('normalizedCode', '=', normalizeName(code))
    .where('isReserved', '=', 1)
    .where('sopCodes.sopId', '!=', sopId)
    .executeTakeFirst();
  return holder ?? null;
}

/** The code of a purged SOP is not suggested again, because printed copies may still carry it. */
export async function suggestCode(client: Client, documentType: DocumentType): Promise<string> {
  const prefix = normalizeName(getCodePrefix(documentType));
  const rows = await client.database
    .selectFrom('sopCodes')
    .select('normalizedCode')
    // ":" follows "9", so this range holds the codes that continue with a digit.
    .where('normalizedCode', '>=', `${prefix}0`)
    .where('normalizedCode', '<', `${prefix}:`)
    .execute();
  return computeNextCode(
    documentType,
    rows.map((row) => row.normalizedCode),
  );
}
