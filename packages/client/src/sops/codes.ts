import { computeNextCode, getCodePrefix, normalizeName, type DocumentType } from '@sop/domain';
import { sql } from 'kysely';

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

/** Up to this many digits, only the highest code of each length can decide the next one. */
const MAX_SAMPLED_DIGIT_COUNT = 6;

/** Returns the codes that decide the next one of `documentType`, in a time that the number of SOPs does not affect. */
export async function listHighestCodes({ database }: Client, documentType: DocumentType): Promise<string[]> {
  const prefix = normalizeName(getCodePrefix(documentType));
  // ":" follows "9", so this range holds the codes that continue with a digit.
  const isNumbered = sql`normalized_code >= ${`${prefix}0`} and normalized_code < ${`${prefix}:`}
    and substr(normalized_code, ${prefix.length + 1}) not glob '*[^0-9]*'`;
  const { rows } = await sql<{ code: string | null }>`
    with recursive lengths (code_length) as (
      select ${prefix.length + 1} union all
      select code_length + 1 from lengths where code_length < ${prefix.length + MAX_SAMPLED_DIGIT_COUNT})
    select (
      select normalized_code from sop_codes indexed by sop_codes_by_length
      where length(normalized_code) = code_length and ${isNumbered} order by normalized_code desc limit 1) as code
    from lengths
    union all
    select normalized_code from sop_codes indexed by sop_codes_by_length
    where length(normalized_code) > ${prefix.length + MAX_SAMPLED_DIGIT_COUNT} and ${isNumbered}`.execute(
    database,
  );
  return rows.flatMap(({ code }) => code ?? []);
}

/** The code of a purged SOP is not suggested again, because printed copies may still carry it. */
export async function suggestCode(client: Client, documentType: DocumentType): Promise<string> {
  return computeNextCode(documentType, await listHighestCodes(client, documentType));
}
