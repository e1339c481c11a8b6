import {
  compareEvents,
  isFormerMemberId,
  type Change,
  type ChangeRejection,
  type Member,
  type SopChanges,
  type SYNC_ENDPOINTS,
} from '@sop/domain';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { requireMember } from '../teams/require-member';
import { advanceWorkspaceVersion, lockWorkspace } from '../teams/workspace-version';
import { acceptEvent } from './accept-event';
import { acceptDraftFields, acceptSettingsFields, isTimestampAcceptable } from './accept-fields';
import { addEmptySop } from './change-sop';
import { isJsonTooDeep } from './json-depth';
import { findEventRow, findSop } from './load-sops';
import { preloadChanges } from './preload-changes';
import { addTombstone } from './purge';
import { saveWrite } from './save-write';
import { createWrite, type MemberWrite } from './workspace-write';

/** The number of SOPs that are held in memory and saved together. */
const BATCH_SOP_COUNT = 100;

function assertAccepted(rejection: ChangeRejection | null, subject: string): void {
  if (rejection) throw new ApiError('import_invalid', `${subject} was rejected: ${rejection}`);
}

/** Replays the SOP's history. Its actors are the importer or former members, so no current member's name is forged. */
async function importSop(write: MemberWrite, { sopId, fields, events }: SopChanges): Promise<void> {
  const isConsistent = events.every(
    (event) =>
      event.sopId === sopId &&
      (event.actor.memberId === write.member.id || isFormerMemberId(event.actor.memberId)) &&
      isTimestampAcceptable(event.timestampMs, write.timeMs),
  );
  if (!isConsistent || (await findSop(write, sopId))) assertAccepted('change_invalid', `sopId ${sopId}`);

  const tombstone = events.find((event) => event.kind === 'sopPurged');
  if (tombstone) {
    if (await findEventRow(write, tombstone.id)) assertAccepted('change_invalid', `event ${tombstone.id}`);
    return addTombstone(write, addEmptySop(write, sopId), tombstone);
  }
  for (const event of [...events].sort(compareEvents))
    assertAccepted(await acceptEvent(write, event, 'solo'), `event ${event.id}`);
  assertAccepted(await acceptDraftFields(write, sopId, fields), `the draft of sopId ${sopId}`);
  // Otherwise the owner would be named as an editor of the next revision of an approved SOP.
  const sop = await findSop(write, sopId);
  if (sop && !sop.state.openRevision) sop.row.editorIds = [];
}

async function importSops(write: MemberWrite, sops: SopChanges[]): Promise<void> {
  await preloadChanges(
    write,
    sops.flatMap(({ sopId, fields, events }): Change[] => [
      { id: sopId, kind: 'draft', sopId, fields },
      ...events.map((event): Change => ({ id: event.id, kind: 'event', event })),
    ]),
  );
  for (const sop of sops) await importSop(write, sop);
  await saveWrite(write);
}

/** Returns the user's member, if they own `workspaceId` and it waits for its import. */
export async function requireAwaitingImport(
  database: Database,
  workspaceId: string,
  userId: string,
): Promise<Member> {
  const member = await requireMember(database, workspaceId, userId, 'manageWorkspace');
  const { isAwaitingImport } = await database
    .selectFrom('workspaces')
    .select('isAwaitingImport')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  if (!isAwaitingImport)
    throw new ApiError('workspace_not_empty', `workspace ${workspaceId} does not wait for an import`);
  return member;
}

export function importWorkspace(
  { database, clock }: ServerContext,
  userId: string,
  workspaceId: string,
  { settingsFields, sops }: z.infer<typeof SYNC_ENDPOINTS.importWorkspace.body>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    const member = await requireAwaitingImport(transaction, workspaceId, userId);

    const version = await advanceWorkspaceVersion(transaction, workspaceId);
    const target = { transaction, workspaceId, version, timeMs: clock.getTimeMs() };
    const createMemberWrite = (): MemberWrite => ({ ...createWrite(target), member });
    if (isJsonTooDeep({ settingsFields, sops })) assertAccepted('change_invalid', 'a nested value');
    assertAccepted(await acceptSettingsFields(createMemberWrite(), settingsFields), 'settingsFields');
    for (let start = 0; start < sops.length; start += BATCH_SOP_COUNT)
      await importSops(createMemberWrite(), sops.slice(start, start + BATCH_SOP_COUNT));
    await transaction
      .updateTable('workspaces')
      .set({ isAwaitingImport: false })
      .where('id', '=', workspaceId)
      .execute();
  });
}
