import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  approveReview,
  getRevisionView,
  getSyncStatus,
  listLibraryRows,
  listRecoveredItems,
  submitForReview,
} from '@sop/client';
import { createTeam, createTestDatabaseUrl, prepareDatabase, startTestServer } from '@sop/dev-server/testing';
import { MAX_WAIT_SECONDS, SYNC_ENDPOINTS } from '@sop/domain';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildEventChange, pullPage, pushChange, storeDraft } from '../teams/support/api-team';
import { addStepPhoto, hasPhotoFile } from '../teams/support/photo-sops';
import { createMemberDevice, createOwnerDevice, syncAll } from '../teams/support/team-devices';
import { runProgram, startPostgresCluster } from './postgres-cluster';

const WRITER_COUNT = 8;
const WAIT_OPTIONS = { timeout: 60_000 };

const cluster = await startPostgresCluster();
vi.stubEnv('DATABASE_URL', cluster.url);
afterAll(() => cluster.close());

let server;
beforeEach(async () => {
  server = await startTestServer();
  return () => server.close();
});

describe('a restart', () => {
  /** Creates SOPs from several concurrent writers, and records the answer for each. */
  async function startLoad(member) {
    const { cursor } = await pullPage(member);
    const answers = [];
    let isRunning = true;
    const writers = Array.from({ length: WRITER_COUNT }, async () => {
      while (isRunning) {
        const sopId = randomUUID();
        const change = buildEventChange(member, sopId, { kind: 'sopCreated' });
        answers.push({ sopId, answer: await pushChange(member, change, cursor) });
        // An injected request that fails at once would otherwise starve the event loop.
        await new Promise(setImmediate);
      }
    });
    return {
      waitForAnswers(expectedAnswer) {
        const startIndex = answers.length;
        const countAnswers = () =>
          answers.slice(startIndex).filter(({ answer }) => answer === expectedAnswer).length;
        return vi.waitUntil(() => countAnswers() >= 2 * WRITER_COUNT, WAIT_OPTIONS);
      },
      async stop() {
        isRunning = false;
        await Promise.all(writers);
        return answers;
      },
    };
  }

  it.each(['fast', 'immediate'])('in %s mode under load loses no accepted change', async (mode) => {
    const load = await startLoad(await createTeam(await server.signIn()));
    await load.waitForAnswers('accepted');

    await cluster.stop(mode);
    await load.waitForAnswers('unavailable');
    await cluster.start();
    await load.waitForAnswers('accepted');

    const answers = await load.stop();
    const rows = await server.database.selectFrom('events').select('sopId').execute();
    const acceptedIds = answers.filter(({ answer }) => answer === 'accepted').map(({ sopId }) => sopId);
    expect(rows.map(({ sopId }) => sopId)).toEqual(expect.arrayContaining(acceptedIds));
    expect(new Set(answers.map(({ answer }) => answer))).toEqual(new Set(['accepted', 'unavailable']));
  });

  it('tells a device that the server is unavailable, and then takes its work', async () => {
    const owner = await createOwnerDevice(server);
    await createDraftSop(owner.client);

    await cluster.stop('immediate');
    await owner.sync();
    const { failure } = await getSyncStatus(owner.client);
    await cluster.start();
    await owner.sync();

    expect(failure.reason).toBe('unavailable');
    expect(await getSyncStatus(owner.client)).toMatchObject({ failure: null, waitingChangeCount: 0 });
  });

  it('still ends a long poll with the next change', async () => {
    const member = await createTeam(await server.signIn());
    const query = { workspaceId: member.workspaceId, since: (await pullPage(member)).cursor };
    await cluster.stop('immediate');
    await cluster.start();

    const page = member.call(SYNC_ENDPOINTS.pull, { query: { ...query, wait: String(MAX_WAIT_SECONDS) } });
    const { sopId } = await storeDraft(member);

    expect((await page).sops).toMatchObject([{ sopId }]);
  });
});

describe('a restore from an older dump, with the commands of docs/server.md', () => {
  async function runDocumentedCommands(programName, directory, environment) {
    const manual = await readFile(new URL('../../docs/server.md', import.meta.url), 'utf8');
    const script = [...manual.matchAll(/```sh\n([^`]+)```/g)].find(([, text]) =>
      text.includes(programName),
    )[1];
    await runProgram('sh', ['-ec', script], { cwd: directory, env: { ...process.env, ...environment } });
  }

  /** Returns the function that restores this backup on an empty database and media directory. */
  async function backUpServer() {
    const directory = await mkdtemp(join(tmpdir(), 'sop-backup-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await runDocumentedCommands('pg_dump', directory, server.environment);

    return async (...devices) => {
      const environment = {
        DATABASE_URL: createTestDatabaseUrl(),
        MEDIA_DIRECTORY: join(directory, 'media'),
      };
      await prepareDatabase(environment.DATABASE_URL);
      await runDocumentedCommands('pg_restore', directory, environment);
      const instance = await server.startInstance(environment);
      for (const { network } of devices) network.instanceUrl = instance.url;
    };
  }

  async function submitSopWithPhoto(author) {
    const sopId = await createDraftSop(author.client, { steps: [buildStep({ id: 'a' })] });
    const photo = await addStepPhoto(author, sopId);
    return { ...(await submitForReview(author.client, sopId)), photo };
  }

  let owner, author, reader;
  beforeEach(async () => {
    owner = await createOwnerDevice(server);
    author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
    reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  });

  async function approveSopWithPhoto() {
    const { photo, ...target } = await submitSopWithPhoto(author);
    await syncAll(author, owner);
    await approveReview(owner.client, target);
    await owner.sync();
    return { sopId: target.sopId, photo };
  }

  it('serves the approved revision and its photo from the backup alone', async () => {
    const { sopId, photo } = await approveSopWithPhoto();
    const restoreServer = await backUpServer();

    await restoreServer(reader);
    await reader.sync();

    expect((await getRevisionView(reader.client, sopId)).status).toBe('approved');
    expect(hasPhotoFile(reader, photo)).toBe(true);
  });

  it('gets a later approval and its photo back from the devices', async () => {
    const restoreServer = await backUpServer();
    const { sopId, photo } = await approveSopWithPhoto();

    await restoreServer(owner, author, reader);
    await syncAll(author, owner, reader);

    expect(await listRecoveredItems(owner.client)).toEqual([]);
    expect((await getRevisionView(reader.client, sopId)).status).toBe('approved');
    expect(hasPhotoFile(reader, photo)).toBe(true);
  });

  it('shows a reader nothing of a revision whose approval has not come back', async () => {
    const restoreServer = await backUpServer();
    await approveSopWithPhoto();
    await reader.sync();

    await restoreServer(author, reader);
    await syncAll(author, reader);

    expect(await listLibraryRows(reader.client)).toEqual([]);
  });
});
