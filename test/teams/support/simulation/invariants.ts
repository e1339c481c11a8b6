import { createHash } from 'node:crypto';

import { getMediaPath, getRevisionView, loadSopState } from '@sop/client';
import { getMediaUrlPath, isProblemMediaId } from '@sop/domain';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { listTokens } from './ledger';
import type { SimulatedDevice, World } from './world';

function computeSha256(data: string | Uint8Array) {
  return createHash('sha256').update(data).digest('hex');
}

async function listServerApprovals({ server, workspaceId }: World) {
  const rows = await server.database
    .selectFrom('events')
    .select('eventJson')
    .where('workspaceId', '=', workspaceId)
    .where('kind', '=', 'reviewApproved')
    .execute();
  return rows.map((row) => JSON.parse(row.eventJson));
}

/** Notes what the server holds, before a purge or a restore takes it away. Returns its tokens and event ids. */
export async function recordAcceptedKeys({ server: { database }, workspaceId, ledger }: World) {
  const events = await database
    .selectFrom('events')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  const fields = await database
    .selectFrom('draftParts')
    .select('entriesJson')
    .where('workspaceId', '=', workspaceId)
    .execute();
  const settings = await database
    .selectFrom('workspaces')
    .select('fieldsJson')
    .where('id', '=', workspaceId)
    .execute();
  const keys = [...listTokens([events, fields, settings]), ...events.map(({ id }) => id)];
  for (const key of keys) ledger.acceptedKeys.add(key);
  return new Set(keys);
}

/** Invariant 1: a saved value is in the device's database. */
export async function assertStoredOnDevice({ client: { database } }: SimulatedDevice, tokens: string[]) {
  const tables = ['drafts', 'recoveredChanges', 'events'] as const;
  const rows = await Promise.all(tables.map((table) => database.selectFrom(table).selectAll().execute()));
  const storedTokens = listTokens(rows);
  expect(
    tokens.filter((token) => !storedTokens.includes(token)),
    'invariant 1: saved, and not in the database',
  ).toEqual([]);
}

/** Invariants 2 and 3: each revision that `device` shows as approved is what another member approved on the server. */
export async function assertApprovalsGenuine(world: World, device: SimulatedDevice) {
  const { ledger } = world;
  const { client } = device;
  // The ledger only gains approvals and submissions, so a database that passed still does until it is written.
  const { rows } = await sql<{ writeCount: number }>`select total_changes() as write_count`.execute(
    client.database,
  );
  if (rows[0].writeCount === device.checkedWriteCount) return;
  device.checkedWriteCount = rows[0].writeCount;

  for (const { id } of await listServerApprovals(world)) ledger.acceptedKeys.add(id);
  for (const row of await client.database.selectFrom('libraryRows').selectAll().execute()) {
    const state = await loadSopState(client, row.sopId);
    expect(row.approvedRevisionNumber, 'invariant 3: the Library row').toBe(
      state.approvedRevision?.number ?? null,
    );
    for (const { id, approval } of state.revisions.filter((revision) => revision.state === 'approved')) {
      const submission = ledger.submissions.get(approval?.submissionId ?? '');
      const { content } = await getRevisionView(client, row.sopId, id);
      expect(ledger.acceptedKeys.has(approval?.id ?? ''), 'invariant 3: approved without the server').toBe(
        true,
      );
      expect(submission?.authorIds, 'invariant 3: self-approval').not.toContain(approval?.actor.memberId);
      expect(JSON.stringify(content), 'invariant 2: approved content').toBe(submission?.contentJson);
      expect(approval?.contentHash, 'invariant 2: approved hash').toBe(
        computeSha256(JSON.stringify(content)),
      );
    }
  }
}

/** Invariant 3: after a complete sync, `device` shows no approval that a restore has taken from the server. */
export async function assertApprovalsCurrent(world: World, { client }: SimulatedDevice) {
  const serverIds = (await listServerApprovals(world)).map(({ id }) => id);
  for (const { sopId } of await client.database.selectFrom('libraryRows').select('sopId').execute()) {
    const approval = (await loadSopState(client, sopId)).approvedRevision?.approval;
    if (approval) expect(serverIds, 'invariant 3: an approval that the server lacks').toContain(approval.id);
  }
}

/** Invariant 2: `device` holds the bytes that were taken, for each photo among `tokens`. */
export async function assertPhotosIntact({ ledger }: World, { client }: SimulatedDevice, tokens: string[]) {
  for (const mediaId of tokens.filter((token) => ledger.photoHashes.has(token))) {
    const sha256 = await client.fileStore.readFile(getMediaPath(mediaId)).then(computeSha256, String);
    expect(sha256, `invariants 2 and 6: photo ${mediaId}`).toBe(ledger.photoHashes.get(mediaId));
  }
}

export async function isReader({ server, workspaceId }: World, { memberId }: SimulatedDevice) {
  const { roles } = await server.database
    .selectFrom('members')
    .select('roles')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return roles.join() === 'reader';
}

/** Invariant 4: a reader's `page` holds only approved text, and `authorization` fetches only approved photos. */
export async function assertOnlyApprovedReceived(
  world: World,
  page: { sops: unknown },
  authorization: string,
) {
  const { ledger, server, workspaceId } = world;
  const approvals = await listServerApprovals(world);
  const approvedTokens = listTokens(
    approvals.map(({ submissionId }) => ledger.submissions.get(submissionId)),
  );
  const isUnapproved = (token: string) =>
    !approvedTokens.includes(token) && !ledger.publishedTokens.has(token);
  expect(listTokens(page.sops).filter(isUnapproved), 'invariant 4: unapproved text sent to a reader').toEqual(
    [],
  );

  const mediaRows = await server.database
    .selectFrom('media')
    .select(['sopId', 'id'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  for (const { sopId, id } of mediaRows.filter((row) => isUnapproved(row.id) && !isProblemMediaId(row.id))) {
    const response = await server.app.inject({
      url: getMediaUrlPath({ workspaceId, sopId, mediaId: id }),
      headers: { authorization },
    });
    expect(response.statusCode, `invariant 4: unapproved photo ${id} sent to a reader`).toBe(404);
  }
}

/** Notes the text of the approved revisions, whose title a tombstone keeps after the purge of their approvals. */
export async function recordPublishedTokens(world: World) {
  const { submissions, publishedTokens } = world.ledger;
  for (const { submissionId } of await listServerApprovals(world))
    for (const token of listTokens(submissions.get(submissionId))) publishedTokens.add(token);
}
