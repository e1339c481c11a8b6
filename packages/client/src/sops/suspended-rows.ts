import type { Client } from '../client';
import { loadSopState } from './stored-sop';

interface RevisionRow {
  sopId: string;
  revisionNumber: number;
}

export type WithSuspension<Row> = Row & { isSuspended: boolean };

/** Tells for each of `rows` whether the approved revision with its number is suspended now. */
export async function markSuspendedRows<Row extends RevisionRow>(
  client: Client,
  rows: Row[],
): Promise<WithSuspension<Row>[]> {
  const onceSuspendedSops = await client.database
    .selectFrom('events')
    .select('sopId')
    .distinct()
    .where('sopId', 'in', [...new Set(rows.map((row) => row.sopId))])
    .where('isWorkflow', '=', 1)
    .where('kind', '=', 'revisionSuspended')
    .execute();

  const suspendedNumbersBySopId = new Map<string, number[]>();
  for (const { sopId } of onceSuspendedSops) {
    const { revisions } = await loadSopState(client, sopId);
    const suspendedNumbers = revisions.filter(({ suspension }) => suspension).map(({ number }) => number);
    suspendedNumbersBySopId.set(sopId, suspendedNumbers);
  }
  return rows.map((row) => ({
    ...row,
    isSuspended: suspendedNumbersBySopId.get(row.sopId)?.includes(row.revisionNumber) ?? false,
  }));
}
