import { createHash } from 'node:crypto';

import type { ConflictEvent, Field } from '@sop/domain';

import { findEventRow, insertEvent, loadWorkflow, type MemberWrite } from './sop-store';

interface LostValue {
  path: string;
  losingField: Field;
  cause: ConflictEvent['cause'];
}

/** Keeps each losing value in an event. Its id derives from the value, so a repeated merge logs nothing new. */
export async function logConflicts(
  write: MemberWrite,
  sopId: string,
  lostValues: LostValue[],
): Promise<void> {
  if (lostValues.length === 0) return;
  const { member, timeMs } = write;
  const { openRevision, approvedRevision } = (await loadWorkflow(write, sopId)).state;
  const revisionId = (openRevision ?? approvedRevision)?.id ?? sopId;

  for (const { path, losingField, cause } of lostValues) {
    const { deviceId, timestampMs, value } = losingField;
    const id = createHash('sha256')
      .update(JSON.stringify([sopId, path, deviceId, timestampMs, value]))
      .digest('hex');
    if (await findEventRow(write, id)) continue;
    await insertEvent(write, {
      kind: 'conflictLogged',
      id,
      sopId,
      actor: { memberId: member.id, name: member.displayName },
      time: { timeMs, utcOffsetMinutes: 0 },
      timestampMs: timeMs,
      revisionId,
      fieldPath: path,
      losingValue: value,
      cause,
    });
  }
}
