import { expect, test } from './support/fixtures';
import {
  approveReview,
  commentOnStep,
  expectText,
  getStepInput,
  launchPair,
  openPendingReview,
  openSop,
  returnReview,
  returnToLibrary,
  SOP_TITLE,
  submitDraft,
  takeStepPhoto,
  writeDraft,
} from './support/review-actions';
import { launchMember, openTab, pressButton } from './support/team-actions';

test.slow();

test('acceptance 6: the author cannot approve, and the approver has the review under Pending for me', async ({
  createDevice,
}) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author, 'Shift Supervisor');
  await returnToLibrary(author);

  await openTab(author.page, 'Reviews');
  await expectText(author, 'Nothing to review');
  await author.page.getByRole('tab', { name: 'Submitted by me' }).click();
  await author.page.getByRole('button', { name: new RegExp(`Rev 1 ${SOP_TITLE}`) }).click();

  await expectText(author, 'Waiting for Shift Supervisor');
  await expect(author.page.getByRole('button', { name: 'Approve' })).toHaveCount(0);
  await expect(approver.page.getByRole('tab', { name: 'Reviews, 1 pending' })).toBeVisible();
  await openPendingReview(approver);
  await expect(approver.page.getByRole('button', { name: 'Approve', exact: true })).toBeEnabled();
});

test('acceptance 7: History shows the approver and the time of rev 1', async ({ createDevice }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approver.page.clock.setSystemTime('2027-01-08T14:32:00-06:00');
  await approveReview(approver);

  await pressButton(author.page, 'Open procedure');
  await pressButton(author.page, 'History');

  await expect(author.page.getByRole('heading', { name: 'Rev 1' })).toBeVisible();
  await expectText(author, 'Approved by Shift Supervisor');
  await expectText(author, /^Jan 8, 2027, 14:32$/);
});

test('an SOP is submitted, returned, approved and read offline with its photo', async ({ createDevice }) => {
  const { author: owner, teammate: approver } = await launchPair(createDevice);
  const [author, reader] = await Promise.all([createDevice(), createDevice()]);
  await launchMember(owner, author, 'Electrician', 'Author');
  await launchMember(owner, reader, 'Operator', 'Reader');

  await writeDraft(author);
  await takeStepPhoto(author, 1);
  await submitDraft(author, 'Shift Supervisor');
  await openPendingReview(approver);
  await commentOnStep(approver, 2, 'The manual says 5 minutes.');
  await returnReview(approver, 'Correct the waiting time.');

  await expectText(author, 'Returned by Shift Supervisor');
  await pressButton(author.page, 'Open procedure');
  await author.page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expectText(author, 'The manual says 5 minutes.');
  await getStepInput(author.page, 2).fill('Wait 5 minutes for the drive to discharge.');
  await submitDraft(author, 'Shift Supervisor');
  await expectText(reader, 'No approved procedures yet');

  await approver.device.restart();
  await openPendingReview(approver);
  await approveReview(approver);

  // The thumbnail is an image only once the photo is on the reader's phone.
  await expect(reader.page.getByRole('button', { name: new RegExp(SOP_TITLE) }).locator('img')).toBeVisible();
  await reader.device.setOffline(true);
  await reader.device.restart();
  await openSop(reader);
  await expectText(reader, 'Approved by Shift Supervisor');
  await expectText(reader, 'Wait 5 minutes for the drive to discharge.');
  await pressButton(reader.page, 'Photo of step 1');
  await expectText(reader, 'Pinch or double-tap to zoom');
  await expect(reader.page.locator('img').filter({ visible: true }).last()).toHaveJSProperty(
    'naturalWidth',
    2048,
  );
});
