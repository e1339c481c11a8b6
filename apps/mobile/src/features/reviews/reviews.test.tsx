import {
  addComment,
  approveReview,
  archiveSop,
  getReviewView,
  getRevisionView,
  returnReview,
  submitForReview,
  updateDraft,
  withdrawReview,
} from '@sop/client';
import {
  buildPhoto,
  buildStep,
  createApprovedSop,
  createSubmittedSop,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';
import { router } from 'expo-router';

import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

const WAIT_STEP = buildStep({ text: 'Wait 2 minutes for the drive.' });
const DRAIN_STEP = buildStep({ text: 'Open drain V-33.', photo: buildPhoto() });
const START_STEP = buildStep({ text: 'Press START.' });

function openReview(device, { sopId, submissionId }) {
  return renderApp(device, `/sop/${sopId}/review?submissionId=${submissionId}`);
}

async function openFirstReview(decide = async (_client, _target) => {}) {
  const device = await createTestDevice();
  const target = await createSubmittedSop(device.client);
  await decide(device.client, target);
  await openReview(device, target);
  return { ...device, target };
}

async function openSecondRevisionReview(overrides) {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client, { steps: [WAIT_STEP, DRAIN_STEP, START_STEP] });
  await reviseSop(device.client, sopId, overrides);
  await openReview(device, await submitForReview(device.client, sopId, 'New drive.'));
}

async function approveAndSuspend(client, target) {
  await approveReview(client, target);
  await suspendApprovedRevision(client, target.sopId);
}

describe('Reviews tab', () => {
  it('has an empty state for each list', async () => {
    await renderApp(await createTestDevice(), '/reviews');
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();

    await press('Submitted by me', 'tab');

    expect(await screen.findByText('Nothing submitted yet')).toBeOnTheScreen();
  });

  it('moves an approved review out of the pending list', async () => {
    const device = await createTestDevice();
    await createSubmittedSop(device.client);
    await renderApp(device, '/reviews');
    await press(/Pump P-3 lockout/);

    await press('Approve');
    await press('Approve my own work');
    await press('Back');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('says "Do not use" on the row of a suspended revision', async () => {
    const device = await createTestDevice();
    await approveAndSuspend(device.client, await createSubmittedSop(device.client));
    await renderApp(device, '/reviews');

    await press('Submitted by me', 'tab');

    expect(await screen.findByRole('button', { name: /Pump P-3 lockout/ })).toHaveTextContent(/Do not use/);
  });
});

describe('changes', () => {
  it('shows only the full procedure for revision 1', async () => {
    await openFirstReview();

    expect(await screen.findByText('Open disconnect DS-\u206012 and apply your lock.')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: /Changes/ })).toBeNull();
  });

  it('tells a screen reader which words were removed and added', async () => {
    await openSecondRevisionReview({
      steps: [{ ...WAIT_STEP, text: 'Wait 5 minutes for the drive.' }, DRAIN_STEP, START_STEP],
    });

    expect(
      await screen.findByLabelText('Wait, removed: 2, added: 5, end of change, minutes for the drive.'),
    ).toHaveTextContent('Wait 2 5 minutes for the drive.');
  });

  it('marks removed and added words by lines, not only by colour', async () => {
    await openSecondRevisionReview({ title: 'Pump P-4 lockout' });

    expect(await screen.findByText('P-\u20603')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('P-\u20604')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('gives the old number of a moved step', async () => {
    await openSecondRevisionReview({ steps: [START_STEP, WAIT_STEP, DRAIN_STEP] });

    expect(await screen.findByText('Step 1 · Moved')).toBeOnTheScreen();
    expect(screen.getByText('Was number 3')).toBeOnTheScreen();
  });

  it('opens the old photo of a step full screen', async () => {
    await openSecondRevisionReview({
      steps: [WAIT_STEP, { ...DRAIN_STEP, photo: buildPhoto() }, START_STEP],
    });

    await press('Step 2, old photo');

    expect(screen).toHavePathname(`/photo/${DRAIN_STEP.photo.mediaId}`);
  });

  it('shows the unchanged steps under Full procedure', async () => {
    await openSecondRevisionReview({ title: 'Pump P-4 lockout' });

    await press('Full procedure', 'tab');

    expect(await screen.findByText('Press START.')).toBeOnTheScreen();
  });

  it('compares a resubmission with the returned one, under its reason', async () => {
    const device = await createTestDevice();
    const target = await createSubmittedSop(device.client);
    await returnReview(device.client, target, 'State the scope.');
    await updateDraft(device.client, target.sopId, (content) => ({ ...content, scope: 'Seal work' }));

    await openReview(device, await submitForReview(device.client, target.sopId));

    expect(await screen.findByRole('tab', { name: 'Fixes 1' })).toBeSelected();
    expect(screen.getByText('State the scope.')).toBeOnTheScreen();
    expect(screen.getByLabelText('added: Seal work')).toBeOnTheScreen();
  });
});

describe('decisions', () => {
  it('says that a solo approval is a self-approval, before and after', async () => {
    await openFirstReview();

    await press('Approve');
    expect(screen.getByText(/this is a self-approval/)).toBeOnTheScreen();
    await press('Approve my own work');

    expect(await screen.findByText(/Self-approved/)).toBeOnTheScreen();
  });

  it('goes back to the detail screen that opened the review, without a second copy', async () => {
    const device = await createTestDevice();
    await createSubmittedSop(device.client);
    await renderApp(device);
    await press('Pump P-3 lockout');
    await press('Open review');

    await press('Approve');
    await press('Approve my own work');
    await press('Back');

    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  it('does not return a submission without a reason', async () => {
    const { client, target } = await openFirstReview();

    await press('Return');
    await press('Return it');

    expect(screen.getByText(/Give a reason/)).toBeOnTheScreen();
    expect((await getReviewView(client, target)).review.state).toBe('pending');
  });

  it('lands on the returned draft, with the reason', async () => {
    await openFirstReview();

    await press('Return');
    await enterText('What needs to change?', 'Name the breaker.');
    await press('Return it');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByText('Name the breaker.')).toBeOnTheScreen();
  });

  it('opens the Builder from a returned review', async () => {
    const { target } = await openFirstReview((client, review) => returnReview(client, review, 'Too vague.'));

    await press('Correct the draft');

    expect(screen).toHavePathname(`/sop/${target.sopId}/edit`);
  });

  it('makes a withdrawn submission a draft again', async () => {
    const { client, target } = await openFirstReview();

    await press('Withdraw');
    await press('Withdraw from review');

    expect((await getRevisionView(client, target.sopId)).status).toBe('draft');
  });

  it.each([
    ['Approved by Maintenance Tech', approveReview],
    ['Returned by Maintenance Tech', (client, target) => returnReview(client, target, 'Too vague.')],
    ['Withdrawn by Maintenance Tech', withdrawReview],
    ['Do not use rev 1', approveAndSuspend],
    ['This procedure is archived', (client, { sopId }) => archiveSop(client, sopId)],
  ])('is read-only and says "%s"', async (expectedText, decide) => {
    await openFirstReview(decide);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Approve|Return|Withdraw|Add a comment)$/ })).toBeNull();
  });
});

describe('comments', () => {
  it('shows a new comment', async () => {
    await openFirstReview();

    await press('Add a comment');
    await enterText('Comment', 'Check the label.');
    await press('Add comment');

    expect(await screen.findByText('Check the label.')).toBeOnTheScreen();
  });

  it('keeps an equipment tag on one line', async () => {
    await openFirstReview((client, target) => addComment(client, target, 'Lock DS-14 too.'));

    expect(await screen.findByText('Lock DS-\u206014 too.')).toBeOnTheScreen();
  });

  it('keeps the text of a comment that cannot be stored', async () => {
    const { services } = await openFirstReview();
    await press('Add a comment');
    await enterText('Comment', 'Check the label.');
    services.setDiskFull(true);

    await press('Add comment');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Check the label.');
  });
});
