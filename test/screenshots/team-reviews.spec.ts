import { expect, test } from '../browser/support/fixtures';
import {
  approveReview,
  commentOnStep,
  createTextConflict,
  expectText,
  getStepInput,
  launchPair,
  openBuilder,
  openPendingReview,
  openSop,
  returnReview,
  returnToLibrary,
  SOP_TITLE,
  submitDraft,
  takeStepPhoto,
  waitUntilSaved,
  waitUntilSynced,
  withdrawReview,
  writeDraft,
} from '../browser/support/review-actions';
import { scrollToEnd, scrollToTop } from '../browser/support/scroll-actions';
import {
  getVisibleText,
  launchMember,
  launchOwner,
  openTab,
  pressButton,
} from '../browser/support/team-actions';

test('a review, its photos, comments and return', async ({ createDevice }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await approver.capture('team-library-empty-approver');
  await openTab(approver.page, 'Reviews');
  await approver.page.getByRole('tab', { name: 'Submitted by me' }).click();
  await expectText(approver, /and you are not one/);
  await approver.capture('team-reviews-role-missing');
  await author.page.route('**/media/**', (route) => route.abort());
  await writeDraft(author);
  await takeStepPhoto(author, 1);
  await expectText(author, /^Upload failed/);
  await author.capture('team-builder-upload-failed');
  await pressButton(author.page, 'Submit for review');
  await expectText(author, 'Who should review it?');
  await author.capture('team-choose-approver');
  await pressButton(author.page, 'Shift Supervisor');
  await expectText(author, 'Waiting for Shift Supervisor');
  await author.capture('team-review-own');

  await openPendingReview(approver);
  await expectText(approver, '1 photo not on this phone yet');
  await approver.capture('team-review-photo-missing');
  await commentOnStep(approver, 2, 'The manual for the new drive says 5 minutes.');
  await scrollToEnd(approver.page);
  await approver.capture('team-review-step-comment');
  await returnReview(approver, 'Correct the waiting time.');

  await expectText(author, 'Returned by Shift Supervisor');
  await pressButton(author.page, 'Open procedure');
  await author.page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expectText(author, '1 comment on step 2');
  await author.capture('team-builder-comments');
});

test('nobody to approve', async ({ page, device, capture }) => {
  const phone = { page, device };
  await launchOwner(phone);
  await writeDraft(phone);
  await pressButton(page, 'Submit for review');
  await expectText(phone, 'Nobody can approve this yet');
  await capture('team-submit-no-approver');
  await device.setOffline(true);
  await pressButton(page, 'Submit anyway');
  await expectText(phone, 'Submission waiting to sync');
  await capture('team-review-unsynced-submission');
});

test('an offline approval, share links and a reader', async ({ createDevice }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  const reader = await createDevice();
  await launchMember(author, reader, 'Operator', 'Reader');
  await expectText(reader, 'No approved procedures yet');
  await reader.capture('team-library-empty-reader');
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approver.device.setOffline(true);
  await approveReview(approver);
  await expectText(approver, 'Approval waiting to sync');
  await approver.capture('team-detail-unsynced-approval');
  await pressButton(approver.page, 'History');
  await expectText(approver, 'First issue.');
  await approver.capture('team-history-unsynced-approval');
  await returnToLibrary(approver);
  await approver.capture('team-library-unsynced-approval');
  await openTab(approver.page, 'Reviews');
  await expectText(approver, /^Waiting to sync/);
  await approver.capture('team-reviews-unsynced-approval');

  await approver.device.setOffline(false);
  await openTab(approver.page, 'Library');
  await expectText(approver, /^Approved$/);
  await openSop(approver);
  await pressButton(approver.page, 'Export or share');
  await approver.page.getByText('Share by link').scrollIntoViewIfNeeded();
  await approver.capture('team-export');
  await pressButton(approver.page, 'Share by link');
  await expectText(approver, 'This procedure has none.');
  await approver.capture('share-empty');
  await pressButton(approver.page, 'Create link');
  await approver.device.readSharedText();
  await expectText(approver, 'Link to rev 1');
  await scrollToEnd(approver.page);
  await approver.capture('share-links');
  await pressButton(approver.page, 'Revoke link to rev 1');
  await expectText(approver, 'Revoke this link to rev 1?');
  await approver.capture('share-revoke');
  await pressButton(approver.page, 'Cancel');
  await approver.device.setOffline(true);
  await expectText(approver, 'Needs a connection');
  await scrollToTop(getVisibleText(approver.page, /^Creating and revoking/));
  await approver.capture('share-offline');

  await pressButton(author.page, 'Open procedure');
  await pressButton(author.page, 'More actions');
  await pressButton(author.page, 'Start new revision');
  await openSop(reader);
  await expectText(reader, 'Rev 2 is in progress');
  await reader.capture('team-detail-reader');
  await pressButton(reader.page, 'History');
  await expectText(reader, 'You can open it once it is approved.');
  await reader.capture('team-history-reader');
  const historyPath = new URL(reader.page.url()).pathname;
  await reader.device.restart(historyPath.replace('history', 'edit'));
  await expectText(reader, 'Not open to your role');
  await reader.capture('team-role-missing');
  await reader.device.restart(historyPath.replace('history', 'share'));
  await expectText(reader, 'No link can be made');
  await reader.capture('share-denied');
});

test('conflicts and later edits', async ({ createDevice }) => {
  const { author, teammate } = await launchPair(createDevice, 'Author');
  await writeDraft(author);
  await openBuilder(teammate);
  await createTextConflict(teammate, author);
  await teammate.capture('team-builder-conflict');

  await teammate.device.setOffline(true);
  for (const [phone, text] of [
    [teammate, 'Close valve V-31.'],
    [author, 'Try the start button.'],
  ] as const) {
    await pressButton(phone.page, 'Add step');
    await getStepInput(phone.page, 3).fill(text);
    await waitUntilSaved(phone);
  }
  await teammate.device.setOffline(false);
  await expectText(teammate, 'Check the order of the steps.');
  await teammate.capture('team-builder-order-conflict');
  await pressButton(teammate.page, 'View');
  await expectText(teammate, 'Conflict · Step 2');
  await teammate.capture('team-conflicts-sheet');
  await teammate.page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 10 } });

  await teammate.device.setOffline(true);
  await getStepInput(teammate.page, 1).fill('Open disconnect DS-12, then apply your lock and tag.');
  await submitDraft(author, 'Submit anyway');
  await expectText(author, 'Edited by Electrician, Maintenance Tech');
  await author.capture('team-review-conflicts');
  await teammate.device.setOffline(false);
  await expectText(teammate, '1 later edit not in rev 1');
  await teammate.capture('team-builder-locked');
  await pressButton(teammate.page, 'View');
  await expectText(teammate, 'Step 1 · Edited');
  await teammate.capture('team-later-edits');
  await pressButton(author.page, 'Open procedure');
  await expect(author.page.getByRole('heading', { name: SOP_TITLE })).toBeVisible();
  await author.capture('team-detail-later-edits');
  await pressButton(author.page, 'History');
  await expectText(author, 'Also edited by Electrician');
  await author.capture('team-history-conflicts');
});

test('a code that a teammate took first', async ({ createDevice }) => {
  const { author, teammate } = await launchPair(createDevice, 'Author');
  await teammate.device.setOffline(true);
  await writeDraft(teammate);
  await writeDraft(author);
  await waitUntilSaved(author);
  await waitUntilSynced(author);
  await teammate.device.setOffline(false);
  await expectText(teammate, 'The code changed.');
  await teammate.capture('team-builder-code-changed');
  await pressButton(teammate.page, 'View');
  await expectText(teammate, /^Another procedure took this code first/);
  await teammate.capture('team-conflict-code');
});

test('an approval that comes after a withdrawal', async ({ createDevice }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  const { pathname, search } = new URL(approver.page.url());
  await approver.device.setOffline(true);
  await approveReview(approver);
  await withdrawReview(author);
  await author.page.getByRole('button', { name: 'Edit', exact: true }).click();
  await submitDraft(author);
  await waitUntilSynced(author);
  await approver.device.setOffline(false);
  await expectText(approver, 'Approval did not reach the team');
  await approver.device.restart(pathname + search);
  await expectText(approver, 'It has been submitted again since.');
  await approver.capture('team-review-rejected-approval');
  await pressButton(approver.page, 'View');
  await expectText(approver, 'What was done');
  await approver.capture('sync-recovered-decision');
  await approver.device.restart('/reviews');
  await expectText(approver, '1 item did not reach the team.');
  await approver.capture('team-reviews-recovered');
});
