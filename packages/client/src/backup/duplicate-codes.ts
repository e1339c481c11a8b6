import type { Client } from '../client';
import type { SopLocation } from '../library/library-tables';

export interface CodeDuplicate {
  sopId: string;
  title: string;
  location: SopLocation;
}

/** Returns another SOP that has one of the codes of `sopId`. Solo devices can each give a code before they sync. */
export async function findCodeDuplicate({ database }: Client, sopId: string): Promise<CodeDuplicate | null> {
  const duplicate = await database
    .selectFrom('sopCodes as own')
    .innerJoin('sopCodes as other', 'other.normalizedCode', 'own.normalizedCode')
    .innerJoin('libraryRows', 'libraryRows.sopId', 'other.sopId')
    .select(['other.sopId', 'title', 'location'])
    .where('own.sopId', '=', sopId)
    .where('other.sopId', '!=', sopId)
    .orderBy('other.sopId')
    .executeTakeFirst();
  return duplicate ?? null;
}
