import { getDraftContent, loadSopState } from '@sop/client';
import { MS_PER_DAY } from '@sop/domain';
import { createApprovedSop, reviewApprovedRevision } from '@sop/fakes';
import { waitFor } from 'expo-router/testing-library';

import { openDraft, waitForAutosave } from '../../../../../test/support/authoring';
import { waitForFile } from '../../../../../test/support/exported-files';
import {
  extractPageTextsInChildProcess,
  renderPdfInChildProcess,
} from '../../../../../test/support/pdf-process';
import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../test/support/team';

/** Returns a device on Feb 14, 2028, with an SOP whose review was due on Jan 10. */
async function createOverdueSop(overrides = {}) {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client, { equipment: 'Pump P-3', ...overrides });
  device.services.clock.advance(400 * MS_PER_DAY);
  return { device, sopId };
}

async function openReviewForm(overrides = {}) {
  const { device, sopId } = await createOverdueSop(overrides);
  await renderApp(device, `/sop/${sopId}/periodic-reviews`);
  await press('Record review');
  return { device, sopId };
}

it('marks an overdue SOP in the Library', async () => {
  await renderApp((await createOverdueSop()).device);

  expect(await screen.findByText('Review overdue')).toBeOnTheScreen();
});

it('filters the Library to overdue SOPs', async () => {
  const { device } = await createOverdueSop();
  await createApprovedSop(device.client, { title: 'Mixer lockout' });
  await renderApp(device);

  await press('To do');
  await press(/^Review overdue/, 'radio');

  await waitFor(() =>
    expect(screen.getAllByText(/ lockout$/).map((text) => text.props.children)).toEqual(['Pump P-3 lockout']),
  );
});

it('moves the date after "Reviewed, no change"', async () => {
  await openReviewForm({ documentType: 'maintenance' });
  await press(/^Reviewed, no change/, 'radio');

  await press('Sign and record');

  expect(await screen.findByText('Feb 14, 2029')).toBeOnTheScreen();
});

it('records nothing without a chosen result', async () => {
  await openReviewForm({ documentType: 'maintenance' });

  await press('Sign and record');

  expect(screen.getByText('Choose a result.')).toBeOnTheScreen();
});

it('starts a revision when the review needs one', async () => {
  const { device, sopId } = await openReviewForm({ documentType: 'maintenance' });
  await press(/^Needs a revision/, 'radio');
  await enterText('Findings', 'The valve was replaced.');

  await press('Sign and start revision');

  await screen.findByRole('button', { name: 'Submit for review' });
  expect(await loadSopState(device.client, sopId)).toMatchObject({
    openRevision: { number: 2 },
    approvedRevision: { periodicReviews: [{ findings: 'The valve was replaced.' }] },
  });
});

it('refuses an inspector who is one of the employees', async () => {
  await openReviewForm();
  await enterText('Employees included', 'Electrician\nmaintenance tech');
  await press(/^Reviewed, no change/, 'radio');

  await press('Sign and record');

  expect(
    screen.getByText('The inspector cannot be one of the employees using the procedure.'),
  ).toBeOnTheScreen();
});

it('counts the year from an inspection that is dated months ago', async () => {
  await openReviewForm();
  await enterText('Employees included', 'Electrician');
  await press(/^Reviewed, no change/, 'radio');
  await press(/^Date of inspection/);
  await press('Previous month');
  await press('Previous month');
  await press('Dec 3, 2027', 'radio');

  await press('Sign and record');

  expect(await screen.findByText('Dec 3, 2028')).toBeOnTheScreen();
});

it('offers no inspection date after today', async () => {
  await openReviewForm();

  await press(/^Date of inspection/);

  expect(screen.getByRole('radio', { name: 'Feb 15, 2028' })).toBeDisabled();
});

it('asks before discarding what was typed', async () => {
  await openReviewForm();
  await enterText('Findings', 'One tag was faded.');

  await press('Close');

  expect(await screen.findByText('Discard this review?')).toBeOnTheScreen();
});

it('shares the certificate of a recorded inspection', async () => {
  const { device } = await openReviewForm();
  device.services.printer.renderPdf = renderPdfInChildProcess;
  await enterText('Employees included', 'Electrician\nLine Operator');
  await press(/^Reviewed, no change/, 'radio');
  await press('Sign and record');

  await press(/^Share certificate/);

  const [pageText] = extractPageTextsInChildProcess((await waitForFile(device.state.sharedFiles)).bytes);
  expect(pageText).toMatch(/Pump P-3 Feb 14, 2028 Maintenance Tech .* 1 Electrician 2 Line Operator/);
}, 60_000);

it('stores the interval that the author chooses', async () => {
  const { client, sopId } = await openDraft({ documentType: 'maintenance' });
  await press('Details', 'tab');
  await press('Review every: 12 months');

  await press('24 months', 'radio');

  await waitForAutosave();
  expect((await getDraftContent(client, sopId)).reviewIntervalMonths).toBe(24);
});

it('offers a lockout no interval above a year', async () => {
  await openDraft();
  await press('Details', 'tab');

  await press('Review every: 12 months');

  await screen.findByRole('radio', { name: '6 months' });
  expect(screen.queryByRole('radio', { name: '24 months' })).toBeNull();
});

describe('in a team', () => {
  let team, sopId;
  beforeEach(async () => {
    team = await createTestTeam();
    ({ sopId } = await team.approveSop());
  });

  it('says that an unsynced review is waiting, and has no certificate for it', async () => {
    team.approver.setServerReachable(false);
    await reviewApprovedRevision(team.approver.client, sopId);

    await openApp(team.approver, `/sop/${sopId}/periodic-reviews`);

    await screen.findByText('Waiting to sync');
    expect(screen.queryByText('Share certificate')).toBeNull();
  });

  it('does not offer an author to record a review', async () => {
    await openApp(team.author, `/sop/${sopId}/periodic-reviews`);

    await screen.findByText('Next review');
    expect(screen.queryByText('Record review')).toBeNull();
  });
});
