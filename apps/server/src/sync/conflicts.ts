import { createHash } from 'node:crypto';

import type { ConflictEvent, Field } from '@sop/domain';

import { addEvent } from './change-sop';
import { findEventRow } from './load-sops';
import type { LoadedSop, MemberWrite } from './workspace-write';

interface LostValue {
  path: string;
  losingField: Field;
  cause: ConflictEvent['cause'];
}

/** Keeps each losing value in an event. Its id derives from the value, so a repeated merge logs nothing new. */
export async function logConflicts(
  write: MemberWrite,
  sop: LoadedSop,
  lostValues: LostValue[],
): Promise<void> {
  const { member, timeMs } = write;
  const sopId = sop.row.id;
  const { openRevision, approvedRevision } = sop.state;
  const revisionId = (openRevision ?? approvedRevision)?.id ?? sopId;

  for (const { path, losingField, cause } of lostValues) {
    const { deviceId, timestampMs, value } = losingField;
    const id = createHash('sha256')
      .update(JSON.stringify([sopId, path, deviceId, timestampMs, value]))
      .digest('hex');
    if (await findEventRow(write, id)) continue;
    addEvent(write, sop, {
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
