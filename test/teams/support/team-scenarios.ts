import { deleteSop } from '@sop/client';
import type { TestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';
import { buildStep, createDraftSop } from '@sop/fakes';
import { purgeExpiredSops } from '@sop/server';

import { createMemberDevice, createOwnerDevice, syncAll, type TeamDevice } from './team-devices';

/** Returns an owner and an author who both hold the author's draft. By default it has one step, with the id "a". */
export async function createTeamWithDraft(server: TestServer, steps = [buildStep({ id: 'a' })]) {
  const owner = await createOwnerDevice(server);
  const author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  const sopId = await createDraftSop(author.client, { steps });
  await syncAll(author, owner);
  return { owner, author, sopId };
}

/** Deletes the SOP on `device`, and advances the server's clock until it purges it. No device has pulled the purge. */
export async function purgeOnServer(server: TestServer, device: TeamDevice, sopId: string) {
  await deleteSop(device.client, sopId);
  await device.sync();
  server.clock.advanceTime((TRASH_RETENTION_DAYS + 1) * MS_PER_DAY);
  await purgeExpiredSops(server.context);
}
