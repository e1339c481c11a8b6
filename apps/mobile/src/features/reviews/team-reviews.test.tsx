import { addComment, approveReview, returnReview, submitForReview } from '@sop/client';
import { createDraftSop, createSubmittedSop, reviseSop } from '@sop/fakes';

import { enterText, press, screen, setAppState } from '../../../../../test/support/render-app';
import {
  addStepPhoto,
  buildTeamSteps,
  createTestTeam,
  getReviewUrl,
  openApp,
  setStepText,
  syncAll,
  waitForSync,
} from '../../../../../test/support/team';

let team;
beforeEach(async () => {
  team = await createTestTeam();
});

it('gives an owner no Approve button for their own submission, and says who is asked', async () => {
  const target = await createSubmittedSop(team.owner.client);

  await openApp(team.owner, getReviewUrl(target));

  expect(await screen.findByText('Waiting for Shift Supervisor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('gives the member who started the revision no Approve button', async () => {
  const sopId = await createDraftSop(team.owner.client);
  await team.syncTeam();
  const target = await submitForReview(team.author.client, sopId);
  await team.syncTeam();

  await openApp(team.owner, getReviewUrl(target));

  expect(await screen.findByText('You cannot approve your own work.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('takes the Approve button away with the role', async () => {
  await openApp(team.approver, getReviewUrl(await team.submitSop()));
  await screen.findByRole('button', { name: 'Approve' });

  team.approver.setRoles(['author']);
  await waitForSync();

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('counts a pending review on the tab', async () => {
  await team.submitSop();

  await openApp(team.approver);

  expect(await screen.findByLabelText('Reviews, 1 pending')).toBeOnTheScreen();
});

it('submits to the chosen approver', async () => {
  await openApp(team.author, `/sop/${await createDraftSop(team.author.client)}/edit`);
  await press('Submit for review');

  await press('Shift Supervisor');
  await waitForSync();

  expect(await screen.findByText('Waiting for Shift Supervisor')).toBeOnTheScreen();
});

it('says before a submission that nobody is eligible', async () => {
  team.approver.setRoles(['reader']);
  await openApp(team.owner, `/sop/${await createDraftSop(team.owner.client)}/edit`);

  await press('Submit for review');

  expect(await screen.findByText('Nobody can approve this yet')).toBeOnTheScreen();
});

it('shows a submission that has not synced as waiting', async () => {
  team.author.setServerReachable(false);

  await openApp(team.author, getReviewUrl(await createSubmittedSop(team.author.client)));

  expect(await screen.findByText('Submission waiting to sync')).toBeOnTheScreen();
});

describe('an approval that has not synced', () => {
  let target;
  beforeEach(async () => {
    target = await team.submitSop();
    team.approver.setServerReachable(false);
  });

  it('is not called approved by its toast', async () => {
    await openApp(team.approver, getReviewUrl(target));
    await press('Approve');

    await press('Approve rev 1');

    expect(await screen.findByText('Decision saved. It counts once it has synced.')).toBeOnTheScreen();
  });

  it.each([
    ['Library', () => '/'],
    ['list of reviews', () => '/reviews'],
    ['review', () => getReviewUrl(target)],
    ['detail screen', () => `/sop/${target.sopId}`],
    ['History', () => `/sop/${target.sopId}/history`],
    ['export screen', () => `/sop/${target.sopId}/export`],
  ])('is waiting to sync in the %s', async (_screenName, getUrl) => {
    await approveReview(team.approver.client, target);

    await openApp(team.approver, getUrl());

    expect(await screen.findByText(/^(Approval w|W)aiting to sync$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Approve/)).toBeNull();
  });
});

describe('a photo that is not downloaded', () => {
  beforeEach(async () => {
    const sopId = await createDraftSop(team.author.client, { steps: buildTeamSteps() });
    await addStepPhoto(team.author, sopId);
    const target = await submitForReview(team.author.client, sopId);
    await team.author.sync();
    team.server.behavior.isMediaFailing = true;
    await team.approver.sync();
    await openApp(team.approver, getReviewUrl(target));
  });

  it('blocks the approval, with the reason', async () => {
    expect(await screen.findByRole('button', { name: 'Photos missing' })).toBeDisabled();
    expect(screen.getByText('1 photo not on this phone yet')).toBeOnTheScreen();
  });

  it('replaces its waiting state when it arrives', async () => {
    await screen.findByLabelText('Photo not on this phone yet');
    team.server.behavior.isMediaFailing = false;

    await setAppState('active');
    await waitForSync();

    expect(screen.queryByLabelText('Photo not on this phone yet')).toBeNull();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });
});

describe('a resubmitted first issue', () => {
  let firstTarget, target;
  beforeEach(async () => {
    firstTarget = await team.submitSop();
    await returnReview(team.approver.client, firstTarget, 'Wait longer.');
    await team.syncTeam();
    await setStepText(team.author, firstTarget.sopId, 'Wait 5 minutes.');
    target = await submitForReview(team.author.client, firstTarget.sopId);
    await team.syncTeam();
  });

  it('opens in full for an approver who did not return it', async () => {
    await openApp(team.owner, getReviewUrl(target));

    expect(await screen.findByRole('tab', { name: 'Full procedure' })).toBeSelected();
  });

  it('is not offered for correction by the returned submission', async () => {
    await openApp(team.author, getReviewUrl(firstTarget));

    await screen.findByText('It has been submitted again since.');
    expect(screen.queryByRole('button', { name: 'Correct the draft' })).toBeNull();
  });

  it('can be reached from the returned submission', async () => {
    await openApp(team.approver, getReviewUrl(firstTarget));

    await press('Open latest');

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  });
});

describe('a comment on a step', () => {
  let target;
  beforeEach(async () => {
    const { sopId } = await team.approveSop();
    await reviseSop(team.author.client, sopId, {});
    await setStepText(team.author, sopId, 'Wait 5 minutes.');
    target = await submitForReview(team.author.client, sopId, 'The new drive holds its charge.');
    await team.syncTeam();
  });

  it('is added from the changes, and shown in the full procedure', async () => {
    await openApp(team.approver, getReviewUrl(target));
    await press('Comment on step 1');
    await enterText('Comment', 'The manual says 10.');
    await press('Add comment');

    await press('Full procedure', 'tab');

    expect(await screen.findByText('The manual says 10.')).toBeOnTheScreen();
    expect(screen.queryByText('Comments')).toBeNull();
  });

  it('names its step below the changes when that step did not change', async () => {
    await addComment(team.approver.client, target, 'Name the lock.', 'lock');

    await openApp(team.approver, getReviewUrl(target));

    expect(await screen.findByText(/On step 2/)).toBeOnTheScreen();
  });

  it('is shown in the Builder after a return', async () => {
    await addComment(team.approver.client, target, 'Name the lock.', 'lock');
    await returnReview(team.approver.client, target, 'See my comment.');
    await syncAll(team.approver, team.author);

    await openApp(team.author, `/sop/${target.sopId}/edit`);

    expect(await screen.findByText('Name the lock.')).toBeOnTheScreen();
  });
});
