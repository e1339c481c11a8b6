import { MS_PER_DAY } from '@sop/domain';

import { acknowledgeSop, chooseSopAction, fillInspection } from '../browser/support/control-actions';
import { expect, test } from '../browser/support/fixtures';
import {
  approveReview,
  expectText,
  getStepInput,
  launchPair,
  openPendingReview,
  openSop,
  returnToLibrary,
  SOP_TITLE,
  submitDraft,
  waitUntilSaved,
  writeDraft,
} from '../browser/support/review-actions';
import { scrollToEnd } from '../browser/support/scroll-actions';
import { openTab, pressButton } from '../browser/support/team-actions';

test('a lockout that is due, and its inspection', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await pressButton(page, 'To do');
  await expectText(phone, 'All procedures');
  await capture('control-library-filter');
  await page.getByRole('radio', { name: /^Review due/ }).click();
  await capture('control-library-due');

  await device.restart(`/sop/${device.getSopId('LOTO-001')}`);
  await expectText(phone, 'Review due');
  await capture('control-detail-due');
  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await expectText(phone, 'Past reviews');
  await capture('control-reviews-due');
  await pressButton(page, 'Record review');
  await expectText(phone, 'Lockout inspection');
  await capture('control-review-form');
  await pressButton(page, 'Sign and record');
  await expectText(phone, 'Choose a result.');
  await capture('control-review-form-errors');
  await pressButton(page, 'Date of inspection:');
  await expectText(phone, 'Sun');
  await capture('control-review-date');
  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: / 28, / }).click();
  await fillInspection(phone, ['Line Operator', 'Electrician'], 'One tag was faded, and was replaced.');
  await pressButton(page, 'Sign and record');
  await expect(page.getByRole('button', { name: /^Share certificate/ })).toBeVisible();
  await capture('control-reviews-recorded');
});

test('an overdue review of a procedure that is not a lockout', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await page.clock.setSystemTime(Date.now() + 400 * MS_PER_DAY);
  await device.restart(`/sop/${device.getSopId('SAF-001')}`);
  await expectText(phone, 'Review overdue');
  await capture('control-detail-overdue');
  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await expectText(phone, 'Past reviews');
  await capture('control-reviews-overdue');
  await pressButton(page, 'Record review');
  await page.getByRole('radio', { name: /^Needs a revision/ }).click();
  await capture('control-review-form-plain');
  await pressButton(page, 'Close');
  await expectText(phone, 'Discard this review?');
  await capture('control-review-discard');
});

test('a procedure that is out of use', async ({ page, device, capture }) => {
  await device.launch('samples');
  await device.restart(`/sop/${device.getSopId('OPS-001')}/periodic-reviews`);
  await expectText({ page, device }, /no review is due/);
  await capture('control-reviews-archived');
  await device.restart(`/sop/${device.getSopId('LOTO-002')}/acknowledge`);
  await expectText({ page, device }, /nothing to sign/);
  await capture('control-sign-suspended');
});

test('the trail, the audit report and the master list', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await device.restart(`/sop/${device.getSopId('LOTO-003')}`);
  await acknowledgeSop(phone, 2);
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/history`);
  await page.getByRole('tab', { name: 'Full trail' }).click();
  await expectText(phone, 'Read and understood');
  await capture('control-trail');
  await pressButton(page, 'Audit report');
  await expectText(phone, 'In this report');
  await capture('control-audit-report');
  await device.restart('/master-list');
  await expectText(phone, 'In this list');
  await capture('control-master-list');
});

test('read and sign in a team', async ({ createDevice }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approveReview(approver);
  await expectText(approver, 'Not signed yet');
  await approver.capture('control-detail-unsigned');
  await pressButton(approver.page, 'Read and sign');
  await expectText(approver, 'Read the procedure, then sign at the end.');
  await scrollToEnd(approver.page);
  await approver.capture('control-sign-procedure');
  await pressButton(approver.page, 'Sign rev 1');
  await chooseSopAction(approver, 'Who has signed');
  await expectText(approver, '1 of 2 signed rev 1');
  await approver.capture('control-who-has-signed');

  await returnToLibrary(author);
  await expectText(author, 'To sign');
  await author.capture('control-library-unsigned');
  await openSop(author);
  await chooseSopAction(author, 'Start new revision');
  await author.page.getByRole('tab', { name: 'Steps 2' }).click();
  await getStepInput(author.page, 2).fill('Wait 5 minutes for the drive to discharge.');
  await waitUntilSaved(author);
  await pressButton(author.page, 'Submit for review');
  await pressButton(author.page, 'Any approver');
  await author.page.getByLabel('What changed, and why?').fill('The new drive holds its charge.');
  await author.page.getByRole('button', { name: 'Submit', exact: true }).click();
  await returnToLibrary(approver);
  await openTab(approver.page, 'Reviews');
  await approver.page.getByRole('button', { name: new RegExp(`Rev 2 ${SOP_TITLE}`) }).click();
  await approver.page.getByRole('button', { name: 'Approve', exact: true }).click();
  await pressButton(approver.page, 'Approve rev 2');
  await expectText(approver, 'Changed since you signed rev 1');
  await pressButton(approver.page, 'Read and sign');
  await expectText(approver, 'Changes 1');
  await approver.capture('control-sign-changes');

  await approver.device.setOffline(true);
  await pressButton(approver.page, 'Sign rev 2');
  await chooseSopAction(approver, 'Read and sign');
  await expectText(approver, /^Read and understood/);
  await approver.capture('control-signed-unsynced');
  await pressButton(approver.page, 'Back');
  await chooseSopAction(approver, 'Periodic review');
  await pressButton(approver.page, 'Record review');
  await fillInspection(approver, ['Maintenance Tech']);
  await pressButton(approver.page, 'Sign and record');
  await expectText(approver, /once the team server accepts it/);
  await approver.capture('control-review-unsynced');
  await pressButton(approver.page, 'Back');
  await expectText(approver, 'Periodic review waiting to sync');
  await approver.capture('control-detail-review-unsynced');
});
