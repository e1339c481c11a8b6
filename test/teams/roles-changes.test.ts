import { randomUUID } from 'node:crypto';

import { startTestServer } from '@sop/dev-server/testing';
import { changeSchema, sopEventSchema } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import {
  ACTOR_NAMES,
  buildApproval,
  buildEventChange,
  buildExpectedAnswers,
  buildFields,
  buildSubmission,
  createApiTeam,
  pushChange,
  storeApprovedSop,
  storeDraft,
  storeEvent,
  storeSubmission,
} from './support/api-team';

const server = await startTestServer();
afterAll(() => server.close());

const team = await createApiTeam(server);
const { founder, reviewer } = team;

const AUTHORS = ['author', 'owner'];
const APPROVERS = ['approver', 'owner'];
const MEMBERS = ['reader', 'author', ...APPROVERS];

/** Returns `sop` with the id of the event that `member` adds to it. */
const addEvent = async (member, sop, payload) => ({
  ...sop,
  eventId: await storeEvent(member, sop.sopId, payload),
});

/** Each returns a new SOP in the state of its name. */
const STATES = {
  absent: async () => ({ sopId: randomUUID() }),
  draft: () => storeDraft(founder),
  'in review': async () => storeSubmission(founder, await STATES.draft()),
  async returned() {
    const sop = await STATES['in review']();
    return addEvent(reviewer, sop, {
      kind: 'reviewReturned',
      submissionId: sop.submissionId,
      reason: 'Unclear.',
    });
  },
  approved: () => storeApprovedSop(team),
  async revised() {
    const sop = await STATES.approved();
    return addEvent(founder, sop, { kind: 'revisionStarted', previousRevisionId: sop.revisionId });
  },
  async suspended() {
    const sop = await STATES.approved();
    return addEvent(reviewer, sop, {
      kind: 'revisionSuspended',
      revisionId: sop.revisionId,
      reason: 'Wrong breaker.',
    });
  },
  async 'run with a problem'() {
    const sop = await STATES.approved();
    const problem = { id: 'leak', stepId: null, note: 'The seal leaks.', photo: null, reportedAtMs: 1 };
    return addEvent(founder, sop, { kind: 'checklistRunEnded', ...buildRun(sop, [problem]) });
  },
  archived: async () => addEvent(founder, await STATES.approved(), { kind: 'sopArchived' }),
  'deleted draft': async () => addEvent(founder, await STATES.draft(), { kind: 'sopDeleted' }),
  'deleted approved': async () => addEvent(founder, await STATES.approved(), { kind: 'sopDeleted' }),
};

function buildRun({ revisionId }, problems = []) {
  const id = randomUUID();
  return {
    id,
    run: {
      id,
      revisionId,
      startedAtMs: 1,
      answers: {},
      stepCompletionTimesMs: {},
      problems,
      outcome: 'stopped',
      stopReason: '',
    },
  };
}

/** The kind, a state in which it is valid, the roles that may send it, and its payload. */
const EVENTS = [
  ['sopCreated', 'absent', AUTHORS, () => ({})],
  ['revisionStarted', 'approved', AUTHORS, (sop) => ({ previousRevisionId: sop.revisionId })],
  ['revisionDiscarded', 'revised', AUTHORS, (sop) => ({ revisionId: sop.eventId })],
  ['reviewSubmitted', 'draft', AUTHORS, (sop) => buildSubmission(sop.revisionId)],
  ['reviewWithdrawn', 'in review', AUTHORS, ({ submissionId }) => ({ submissionId })],
  ['draftReopened', 'returned', AUTHORS, ({ submissionId }) => ({ submissionId })],
  ['reviewApproved', 'in review', APPROVERS, buildApproval],
  ['reviewReturned', 'in review', APPROVERS, ({ submissionId }) => ({ submissionId, reason: 'Unclear.' })],
  [
    'revisionSuspended',
    'approved',
    APPROVERS,
    ({ revisionId }) => ({ revisionId, reason: 'Wrong breaker.' }),
  ],
  [
    'revisionReinstated',
    'suspended',
    APPROVERS,
    (sop) => ({ suspensionId: sop.eventId, reason: 'Checked.' }),
  ],
  ['sopArchived', 'approved', APPROVERS, () => ({})],
  ['sopUnarchived', 'archived', APPROVERS, () => ({})],
  ['sopDeleted', 'draft', AUTHORS, () => ({})],
  ['sopDeleted', 'approved', ['owner'], () => ({})],
  ['sopRestored', 'deleted draft', AUTHORS, () => ({})],
  ['sopRestored', 'deleted approved', ['owner'], () => ({})],
  ['sopPurged', 'deleted draft', [], () => ({ code: 'LOTO-001', title: 'Pump P-3 lockout' })],
  [
    'commentAdded',
    'in review',
    ['author', ...APPROVERS],
    ({ submissionId }) => ({ submissionId, stepId: null, text: 'Which valve?' }),
  ],
  [
    'conflictLogged',
    'draft',
    [],
    ({ revisionId }) => ({ revisionId, fieldPath: 'title', losingValue: 'Forged', cause: 'concurrent_edit' }),
  ],
  ['checklistRunEnded', 'approved', MEMBERS, buildRun],
  [
    'problemResolved',
    'run with a problem',
    ['author', ...APPROVERS],
    (sop) => ({ runId: sop.eventId, problemId: 'leak', note: 'Seal replaced.' }),
  ],
  [
    'revisionAcknowledged',
    'approved',
    MEMBERS,
    ({ revisionId, contentHash }) => ({ revisionId, contentHash, meaning: 'read_and_understood' }),
  ],
  [
    'periodicReviewRecorded',
    'approved',
    APPROVERS,
    ({ revisionId }) => ({
      revisionId,
      outcome: 'no_change',
      findings: '',
      inspection: {
        machine: 'Pump P-3',
        date: '1970-01-01',
        employeeNames: ['Operator'],
        inspectorName: 'Safety Lead',
      },
    }),
  ],
];

const FIELD_CHANGES = [
  [
    'draft',
    AUTHORS,
    async () => ({ sopId: (await STATES.draft()).sopId, fields: buildFields({ title: 'Edited' }) }),
  ],
  ['settings', ['owner'], async () => ({ fields: buildFields({ name: 'South Plant' }) })],
];

async function collectAnswers(createChange) {
  const answers = {};
  for (const name of ACTOR_NAMES)
    answers[name] = await pushChange(team[name], await createChange(team[name]));
  return answers;
}

const listKinds = (schema) => new Set(schema.options.map((option) => option.shape.kind.value));

it('lists every kind of event', () => {
  expect(new Set(EVENTS.map(([kind]) => kind))).toEqual(listKinds(sopEventSchema));
});

it('lists every kind of change', () => {
  expect(new Set(['event', ...FIELD_CHANGES.map(([kind]) => kind)])).toEqual(listKinds(changeSchema));
});

it.each(EVENTS)(
  'accepts %s in the state "%s" only from %j',
  async (kind, stateName, roles, createPayload) => {
    const answers = await collectAnswers(async (actor) => {
      const sop = await STATES[stateName]();
      return buildEventChange(actor, sop.sopId, { kind, ...createPayload(sop) });
    });

    expect(answers).toEqual(buildExpectedAnswers(roles, 'accepted'));
  },
);

it.each(FIELD_CHANGES)('accepts a %s change only from %j', async (kind, roles, createValues) => {
  const answers = await collectAnswers(async () => ({ id: randomUUID(), kind, ...(await createValues()) }));

  expect(answers).toEqual(buildExpectedAnswers(roles, 'accepted'));
});
