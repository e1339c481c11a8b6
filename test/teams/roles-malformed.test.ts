import { randomUUID } from 'node:crypto';

import {
  approveReview,
  completeStep,
  getWorkspace,
  refreshAccount,
  getRevisionView,
  getSyncStatus,
  listConflicts,
  listLibraryRows,
  loadSopState,
  saveDraftChanges,
  startRun,
  stopRun,
  submitForReview,
  withdrawReview,
} from '@sop/client';
import { addMember, createTeam, startTestServer } from '@sop/dev-server/testing';
import { computeContentHash, MAX_TIME_MS, SYNC_ENDPOINTS } from '@sop/domain';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import {
  buildEventChange,
  buildSubmission,
  pullPage,
  pushChange,
  pushEvent,
  pushFields,
  storeDraft,
  storeEvent,
} from './support/api-team';
import { createDevice } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

const ODD_TEXT = 'Pump\u0000 \ud800 "P-3" \\ \udc00';

// `sender` calls the API directly, and `device` is a teammate's real client.
let sender, device, sopId, revisionId;
beforeEach(async () => {
  sender = await createTeam(await server.signIn(undefined, 'Contractor'));
  device = await createDevice(server);
  await device.signIn('Plant Manager');
  await addMember(sender, await server.signIn(device.email), ['owner']);
  await refreshAccount(device.session);
  await device.sync();
  sopId = await createDraftSop(device.client, { steps: [buildStep({ id: 'a' })] });
  revisionId = (await loadSopState(device.client, sopId)).openRevision.id;
  await device.sync();
});

const buildField = (value, overrides = {}) => ({
  value,
  timestampMs: MAX_TIME_MS,
  deviceId: 'direct',
  ...overrides,
});
const buildNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);

async function expectSyncSettled() {
  await device.sync();
  expect(await getSyncStatus(device.client)).toMatchObject({
    failure: null,
    waitingChangeCount: 0,
    recoveredCount: 0,
  });
}

/** The teammate receives the change, opens the SOP, edits it, and gets the edit and a submission accepted. */
async function expectDraftUsable() {
  await expectSyncSettled();
  await listConflicts(device.client, sopId, revisionId);
  await saveDraftChanges(device.client, sopId, {
    title: 'Edited',
    code: 'PUMP-3',
    'steps.a.text': 'Close V-2.',
    'steps.a.removed': false,
  });
  await withdrawReview(device.client, await submitForReview(device.client, sopId));
  await expectSyncSettled();
  expect(await listLibraryRows(device.client)).toMatchObject([{ title: 'Edited' }]);
}

it.each([
  ['an empty path', { '': buildField('x') }],
  ['a path with a quote', { 'title":1,"x': buildField('x') }],
  ['a path with NUL', { 'title\u0000': buildField('x') }],
  ['a path that is a list', { steps: buildField([]) }],
  ['a path into a value', { 'title.a.text': buildField('x') }],
  ['a path that ends at an item', { 'steps.a': buildField('x') }],
  ["a path that sets an item's id", { 'steps.a.id': buildField('b') }],
  ['the path toString', { toString: buildField('x') }],
  ['the item id __proto__', { 'steps.__proto__.text': buildField('x') }],
  ['the item id constructor', { 'steps.constructor.text': buildField('x') }],
  [
    'a value of the wrong type under a removed item',
    { 'steps.a.removed': buildField(true), 'steps.a.text': buildField(7) },
  ],
  ['a field without a value', { title: buildField(undefined) }],
  ['the device id __proto__', { title: buildField('x', { deviceId: '__proto__' }) }],
  ['the largest safe timestamp', { title: buildField('x', { timestampMs: Number.MAX_SAFE_INTEGER }) }],
  [
    'a huge version vector entry',
    { title: buildField('x', { versionVector: { other: Number.MAX_SAFE_INTEGER } }) },
  ],
  [
    'a fractional version vector entry',
    { title: buildField('x', { versionVector: { other: MAX_TIME_MS - 0.5 } }) },
  ],
  ['a deeply nested value', { stepOrder: buildField(JSON.parse(buildNestedJson(100))) }],
])('rejects a draft change with %s', async (_name, fields) => {
  expect(await pushFields(sender, sopId, fields)).toBe('change_invalid');
});

it.each([
  [
    'NUL and lone surrogates',
    {
      title: buildField(ODD_TEXT),
      code: buildField(ODD_TEXT),
      tags: buildField([ODD_TEXT]),
      'steps.a.text': buildField(ODD_TEXT),
    },
  ],
  ['a very long code', { code: buildField('x'.repeat(100_000)) }],
  ['timestamps in the year 9999', { title: buildField('x'), 'steps.a.removed': buildField(true) }],
  ['an order that is no list', { stepOrder: buildField({ length: 2 }) }],
  ['an order with repeated and unknown ids', { stepOrder: buildField(['a', 'a', 'z', 7]) }],
  ['a removal that is no boolean', { 'steps.a.removed': buildField('yes') }],
  ['unknown fields', { colour: buildField({ red: 1 }), 'steps.a.steps.b.text': buildField(7) }],
])('leaves the SOP usable after a draft change with %s', async (_name, fields) => {
  expect(await pushFields(sender, sopId, fields)).toBe('accepted');

  await expectDraftUsable();
});

it('answers a change that is nested too deeply to serialize, and the next one', async () => {
  const { workspaceId, headers } = sender;
  const changes = [
    { id: 'deep', value: 'NESTED' },
    buildEventChange(sender, randomUUID(), { kind: 'sopCreated' }),
  ];
  const body = JSON.stringify({ workspaceId, since: (await pullPage(sender)).cursor, changes }).replace(
    '"NESTED"',
    buildNestedJson(100_000),
  );

  const response = await server.app.inject({
    ...SYNC_ENDPOINTS.push,
    body,
    headers: { ...headers, 'content-type': 'application/json' },
  });

  expect(response.json().results).toMatchObject([{ rejection: 'change_invalid' }, { rejection: null }]);
});

it.each([
  ['an unknown kind', { kind: 'sopRenamed' }],
  ['the largest safe timestamp', { kind: 'sopArchived', timestampMs: Number.MAX_SAFE_INTEGER }],
  [
    'a time that cannot be printed',
    { kind: 'sopArchived', time: { timeMs: MAX_TIME_MS + 1, utcOffsetMinutes: 0 } },
  ],
  ['the SOP id __proto__', { kind: 'sopCreated', sopId: '__proto__' }],
])('rejects an event with %s', async (_name, payload) => {
  expect(await pushEvent(sender, sopId, payload)).toBe('change_invalid');
});

it('leaves the SOP usable after an event in the year 9999', async () => {
  await pushEvent(sender, sopId, { kind: 'sopArchived', timestampMs: MAX_TIME_MS });

  expect(await pushEvent(sender, sopId, { kind: 'sopUnarchived' })).toBe('accepted');

  await expectDraftUsable();
});

const check = { id: 'check', text: 'Gauge reads zero.', reading: null };

it.each([
  ['two steps with one id', [buildStep({ id: 'a' }), buildStep({ id: 'a' })]],
  ['one check id in two steps', [buildStep({ checklist: [check] }), buildStep({ checklist: [check] })]],
  [
    'more than 200 steps, of which most are blank',
    [buildStep(), ...Array.from({ length: 300 }, () => buildStep({ text: '' }))],
  ],
])('rejects a submission with %s', async (_name, steps) => {
  expect(await pushEvent(sender, sopId, buildSubmission(revisionId, { steps }))).toBe('content_invalid');
});

it.each(['__proto__', 'toString'])('rejects a submission with the step id %s', async (id) => {
  const contentJson = buildSubmission(revisionId, { steps: [buildStep({ id: 'STEP' })] }).contentJson.replace(
    'STEP',
    id,
  );
  const submission = {
    ...buildSubmission(revisionId),
    contentJson,
    contentHash: computeContentHash(contentJson),
  };

  expect(await pushEvent(sender, sopId, submission)).toBe('content_invalid');
});

it('lets a teammate approve and run a submission with NUL and lone surrogates', async () => {
  const content = { title: ODD_TEXT, code: ODD_TEXT, steps: [buildStep({ id: 'a', text: ODD_TEXT })] };
  const { sopId, revisionId } = await storeDraft(sender);
  const submissionId = await storeEvent(sender, sopId, {
    ...buildSubmission(revisionId, content),
    changeSummary: ODD_TEXT,
  });
  await device.sync();

  await approveReview(device.client, { sopId, submissionId });
  await device.sync();
  await startRun(device.client, sopId);
  await completeStep(device.client, sopId, 'a');
  await stopRun(device.client, sopId, ODD_TEXT);

  await expectSyncSettled();
  expect(await getRevisionView(device.client, sopId)).toMatchObject({ status: 'approved', content });
});

it('delivers settings with NUL and lone surrogates', async () => {
  await pushChange(sender, { id: randomUUID(), kind: 'settings', fields: { name: buildField(ODD_TEXT) } });

  await expectSyncSettled();

  expect((await getWorkspace(device.client)).name).toBe(ODD_TEXT);
});
