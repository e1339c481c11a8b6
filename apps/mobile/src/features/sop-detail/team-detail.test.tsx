import {
  approveReview,
  archiveSop,
  deleteSop,
  loadSopState,
  submitForReview,
  suspendRevision,
} from '@sop/client';
import { createDraftSop, reviseSop, suspendApprovedRevision } from '@sop/fakes';

import { enterText, press, screen } from '../../../../../test/support/render-app';
import {
  buildTeamSteps,
  createTestTeam,
  openApp,
  setStepText,
  syncAll,
} from '../../../../../test/support/team';

let team;
beforeEach(async () => {
  team = await createTestTeam();
});

it.each([
  ['reader', []],
  ['author', ['Start new revision', 'Duplicate']],
  ['approver', ['Archive', 'Suspend']],
  ['owner', ['Start new revision', 'Duplicate', 'Archive', 'Suspend', 'Delete']],
])('offers the %s only these changes to an approved SOP: %j', async (role, expectedLabels) => {
  const { sopId } = await team.approveSop();
  await openApp(team[role], `/sop/${sopId}`);

  await press('More actions');

  const labels = screen.queryAllByText(/^(Start new revision|Duplicate|Archive|Suspend|Delete)$/);
  expect(labels.map((text) => text.props.children)).toEqual(expectedLabels);
});

it.each([
  ['reader', 0],
  ['author', 0],
  ['approver', 1],
])('gives the %s %i ways to share by link', async (role, expectedCount) => {
  const { sopId } = await team.approveSop();

  await openApp(team[role], `/sop/${sopId}/export`);

  await screen.findByText('Approved copy');
  expect(screen.queryAllByText('Share by link')).toHaveLength(expectedCount);
});

describe('for a reader, a revision in progress', () => {
  let sopId, revisionId;
  beforeEach(async () => {
    ({ sopId } = await team.approveSop());
    await reviseSop(team.author.client, sopId, { scope: 'Pump house' });
    await team.syncTeam();
    revisionId = (await loadSopState(team.reader.client, sopId)).openRevision.id;
  });

  it('is announced without a way to open it', async () => {
    await openApp(team.reader, `/sop/${sopId}`);

    expect(await screen.findByText('Rev 2 is in progress')).toBeOnTheScreen();
    expect(screen.queryByText('Open rev 2')).toBeNull();
  });

  it('is in History without actions', async () => {
    await openApp(team.reader, `/sop/${sopId}/history`);

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /rev 2/ })).toBeNull();
  });

  it('is not offered for export', async () => {
    await openApp(team.reader, `/sop/${sopId}/export`);

    await screen.findByText('Approved copy');
    expect(screen.queryByText('Change revision')).toBeNull();
  });

  it.each(['', '/export', '/compare', '/edit', '/capture', '/interview', '/review', '/share', '/late-edits'])(
    'does not open from a link to "%s"',
    async (path) => {
      await openApp(team.reader, `/sop/${sopId}${path}?revisionId=${revisionId}`);

      expect(await screen.findByText('Not open to your role')).toBeOnTheScreen();
    },
  );
});

it.each([
  ['approver', 1],
  ['reader', 0],
])('gives the %s %i buttons to reinstate a suspended revision', async (role, expectedCount) => {
  const { sopId } = await team.approveSop();
  await suspendApprovedRevision(team.approver.client, sopId);
  await team.syncTeam();

  await openApp(team[role], `/sop/${sopId}`);

  await screen.findByText('Do not use rev 1');
  expect(screen.queryAllByRole('button', { name: 'Reinstate' })).toHaveLength(expectedCount);
});

it('keeps a revision out of use while its reinstatement waits to sync', async () => {
  const { sopId } = await team.approveSop();
  await suspendApprovedRevision(team.approver.client, sopId);
  await team.approver.sync();
  team.approver.setServerReachable(false);
  await openApp(team.approver, `/sop/${sopId}`);
  await press('More actions');
  await press('Reinstate');
  await enterText('Why is it safe to use?', 'The breaker was relabelled.');

  await press('Reinstate');

  expect(await screen.findByText('Reinstatement waiting to sync')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Run checklist' })).toBeNull();
});

it.each([
  ['Restore', deleteSop],
  ['Move to Library', archiveSop],
])('does not offer "%s" again while it waits to sync', async (label, takeOutOfUse) => {
  const { sopId } = await team.approveSop();
  await takeOutOfUse(team.owner.client, sopId);
  await team.owner.sync();
  team.owner.setServerReachable(false);
  await openApp(team.owner, `/sop/${sopId}`);

  await press(label);

  expect(await screen.findByText(/waiting to sync$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: label })).toBeNull();
});

it('warns that other phones do not know of an unsynced suspension', async () => {
  const { sopId } = await team.approveSop();
  const { approvedRevision } = await loadSopState(team.approver.client, sopId);
  team.approver.setServerReachable(false);
  await suspendRevision(team.approver.client, sopId, approvedRevision.id, 'Wrong breaker.');

  await openApp(team.approver, `/sop/${sopId}`);

  expect(await screen.findByText(/Other phones still show this revision as in use/)).toBeOnTheScreen();
});

describe('an edit that arrives after the submission', () => {
  let target;
  beforeEach(async () => {
    const sopId = await createDraftSop(team.author.client, { steps: buildTeamSteps() });
    await team.syncTeam();
    await setStepText(team.owner, sopId, 'Wait 5 minutes.');
    target = await submitForReview(team.author.client, sopId);
    await syncAll(team.author, team.owner, team.approver, team.author);
  });

  async function approve() {
    await approveReview(team.approver.client, target);
    await team.syncTeam();
  }

  it('is announced to an author during the review', async () => {
    await openApp(team.author, `/sop/${target.sopId}`);

    expect(await screen.findByText('1 later edit not in rev 1')).toBeOnTheScreen();
  });

  it('can start the next revision', async () => {
    await approve();
    await openApp(team.author, `/sop/${target.sopId}`);
    await press('View');

    await press('Start rev 2 with these');

    expect(await screen.findByLabelText('Step 1')).toHaveDisplayValue('Wait 5 minutes.');
  });

  it('is not called discarded by "Start new revision"', async () => {
    await approve();
    await openApp(team.author, `/sop/${target.sopId}`);
    await press('More actions');

    await press('Start new revision');

    expect(await screen.findByText('Keep the later edits?')).toBeOnTheScreen();
  });
});
