// The answer to each change is stored, so that a change that its member sends again gets the same one.
import type { ChangeRejection } from '@sop/domain';

import type { DatabaseTransaction } from '../database/database';

export interface SentChange {
  memberId: string;
  id: string;
}

/** Maps `getResultKey` of a change to its rejection, or to null when it was accepted. */
export type ChangeResults = Map<string, ChangeRejection | null>;

export function getResultKey({ memberId, id }: SentChange): string {
  return `${memberId} ${id}`;
}

/**
 * Records the new ones of `changes` as accepted, and returns the results of the others. A repeat that
 * arrives while the first request is running waits here until that one has ended.
 */
export async function claimChanges(
  transaction: DatabaseTransaction,
  workspaceId: string,
  changes: SentChange[],
): Promise<ChangeResults> {
  const claimedRows = await transaction
    .insertInto('changeResults')
    // Sorted, so that two transactions with the same changes cannot each wait for the other.
    .values(
      changes
        .map(({ memberId, id }) => ({ workspaceId, memberId, id }))
        .sort((left, right) => (getResultKey(left) < getResultKey(right) ? -1 : 1)),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['memberId', 'id'])
    .execute();
  const claimedKeys = new Set(claimedRows.map(getResultKey));
  const repeats = changes.filter((change) => !claimedKeys.has(getResultKey(change)));
  if (repeats.length === 0) return new Map();

  const rows = await transaction
    .selectFrom('changeResults')
    .select(['memberId', 'id', 'rejection'])
    .where('workspaceId', '=', workspaceId)
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('memberId', 'id'),
        'in',
        repeats.map(({ memberId, id }) => tuple(memberId, id)),
      ),
    )
    .execute();
  return new Map(rows.map((row) => [getResultKey(row), row.rejection]));
}

export async function storeRejection(
  transaction: DatabaseTransaction,
  workspaceId: string,
  { memberId, id }: SentChange,
  rejection: ChangeRejection,
): Promise<void> {
  await transaction
    .updateTable('changeResults')
    .set({ rejection })
    .where('workspaceId', '=', workspaceId)
    .where('memberId', '=', memberId)
    .where('id', '=', id)
    .execute();
}
