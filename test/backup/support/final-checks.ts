import { createHash } from 'node:crypto';

import { getMediaPath, getRevisionView, getSopHistory, loadSopState, type Client } from '@sop/client';
import { expect } from 'vitest';

import { createRestoredDevice, syncAll, type BackupDevice } from './devices';
import { dumpWorkspaceState, listMediaFiles } from './workspace-state';
import type { World } from './world';

const TEXT_TABLES = [
  'workspace',
  'drafts',
  'events',
  'recoveredChanges',
  'voiceCaptures',
  'interviewAnswers',
  'transcriptOffers',
] as const;

/** Returns the rows in which a user can find a value: as current, as a conflict, as an offer or under Recovered. */
export async function dumpStoredText({ database }: Client) {
  const rows = [];
  for (const table of TEXT_TABLES) rows.push(await database.selectFrom(table).selectAll().execute());
  return JSON.stringify(rows);
}

async function assertNothingLost({ ledger, devices }: World) {
  const texts = await Promise.all(devices.map(({ client }) => dumpStoredText(client)));
  const lostKeys = [...ledger.savedValues, ...ledger.savedEvents]
    .map(([key]) => key)
    .filter((key) => !texts.some((text) => text.includes(key)));
  expect(lostKeys, 'the saved values and events that no device holds').toEqual([]);
}

async function assertMediaComplete({ ledger }: World, device: BackupDevice) {
  const { client } = device;
  const text = JSON.stringify(await dumpWorkspaceState(device));
  for (const [mediaId, sha256] of ledger.photoHashes) {
    if (!text.includes(mediaId)) continue;
    const bytes = await client.fileStore.readFile(getMediaPath(mediaId));
    expect(createHash('sha256').update(bytes).digest('hex'), `the hash of photo ${mediaId}`).toBe(sha256);
  }
  const files = listMediaFiles(device);
  for (const { id, transcript } of await client.database.selectFrom('voiceCaptures').selectAll().execute())
    expect(files[`audio/${id}.wav`], `the audio of capture ${id}`).toBe(
      Buffer.from(transcript).toString('hex'),
    );
}

/** Every approved submission opens from History, and every run has its row. */
async function assertHistoryReadable({ client }: BackupDevice) {
  const events = await client.database.selectFrom('events').selectAll().execute();
  for (const { sopId, eventJson } of events.filter(({ kind }) => kind === 'reviewApproved')) {
    const { submissionId } = JSON.parse(eventJson);
    const { revisions } = await getSopHistory(client, sopId);
    const summary = revisions.find(({ revision }) => revision.approval?.submissionId === submissionId);
    expect(summary, `the revision of approved submission ${submissionId}`).toBeDefined();
    await getRevisionView(client, sopId, summary.revision.id);
    const { revisions: allRevisions } = await loadSopState(client, sopId);
    const pendingReviews = allRevisions
      .flatMap(({ reviews }) => reviews)
      .filter(({ state }) => state === 'pending');
    expect(pendingReviews.length, 'the pending reviews of one SOP').toBeLessThanOrEqual(1);
  }
  expect(await client.database.selectFrom('runRows').select('runId').execute()).toHaveLength(
    events.filter(({ kind }) => kind === 'checklistRunEnded').length,
  );
}

/** With the faults ended, the devices and a restored fourth one agree, stop uploading, and hold every saved value. */
export async function runFinalChecks(world: World) {
  const { microsoft, drive, devices } = world;
  drive.lostResponseCount = 0;
  drive.failures = [];
  for (const device of devices) await device.finishTyping?.();
  await syncAll(...devices);

  const allDevices = [...devices, await createRestoredDevice(microsoft)];
  const uploadCount = drive.uploadedPaths.length;
  await syncAll(...allDevices);
  expect(drive.uploadedPaths.slice(uploadCount), 'the uploads after convergence').toEqual([]);
  const expectedState = await dumpWorkspaceState(devices[0]);
  for (const device of allDevices) {
    expect(await dumpWorkspaceState(device)).toEqual(expectedState);
    await assertMediaComplete(world, device);
  }
  await assertHistoryReadable(devices[0]);
  await assertNothingLost(world);
}
