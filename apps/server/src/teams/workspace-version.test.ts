import { createTeam, startTestServer } from '@sop/dev-server/testing';
import pg from 'pg';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { advanceWorkspaceVersion, lockWorkspace, WORKSPACE_CHANGED_CHANNEL } from './workspace-version';

const server = await startTestServer();
afterAll(() => server.close());

function advanceVersion(workspaceId) {
  return server.database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    return advanceWorkspaceVersion(transaction, workspaceId);
  });
}

it('gives concurrent writers consecutive versions', async () => {
  const { workspaceId } = await createTeam(await server.signIn());

  const versions = await Promise.all([1, 2, 3, 4].map(() => advanceVersion(workspaceId)));

  expect(versions.sort()).toEqual([1, 2, 3, 4]);
});

it('stores a different id for each version, from version 0', async () => {
  const { workspaceId } = await createTeam(await server.signIn());

  await advanceVersion(workspaceId);

  const rows = await server.database
    .selectFrom('workspaceVersions')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('version')
    .execute();
  expect(rows.map(({ version }) => version)).toEqual([0, 1]);
  expect(rows[0].versionId).not.toBe(rows[1].versionId);
});

it('notifies listeners with the workspace id', async () => {
  const { workspaceId } = await createTeam(await server.signIn());
  const listener = new pg.Client(server.environment.DATABASE_URL);
  const payloads = [];
  listener.on('notification', ({ payload }) => payloads.push(payload));
  await listener.connect();
  onTestFinished(() => listener.end());
  await listener.query(`listen ${WORKSPACE_CHANGED_CHANNEL}`);

  await advanceVersion(workspaceId);

  await vi.waitFor(() => expect(payloads).toEqual([workspaceId]));
});
