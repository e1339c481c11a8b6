import { expect, test } from './support/fixtures';
import {
  approveReview,
  createTextConflict,
  expectText,
  getStepInput,
  launchPair,
  openBuilder,
  openPendingReview,
  returnReview,
  SOP_TITLE,
  submitDraft,
  waitUntilSynced,
  withdrawReview,
  writeDraft,
} from './support/review-actions';
import { pressButton } from './support/team-actions';

test.slow();

test('an approval made offline counts only after the reconnect', async ({ createDevice }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approver.device.setOffline(true);

  await approveReview(approver);
  await expectText(approver, 'Approval waiting to sync');
  await expect(approver.page.getByRole('button', { name: 'Run checklist' })).toHaveCount(0);
  await approver.device.setOffline(false);

  await expect(approver.page.getByRole('button', { name: 'Run checklist' })).toBeVisible();
  await expectText(author, 'Approved by Shift Supervisor');
});

test('a losing edit can be put back, and reaches the teammate’s open Builder', async ({ createDevice }) => {
  const { author, teammate } = await launchPair(createDevice, 'Author');
  await writeDraft(author);
  await openBuilder(teammate);
  await createTextConflict(teammate, author);
  await expect(getStepInput(teammate.page, 2)).toHaveValue(/^Wait 10 minutes/);

  await pressButton(teammate.page, 'View');
  await pressButton(teammate.page, 'Use this instead, Step 2');

  await expect(getStepInput(author.page, 2)).toHaveValue(/^Wait 5 minutes/);
});

test('a return that arrives after a withdrawal is kept under Recovered with its reason', async ({
  createDevice,
}) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approver.device.setOffline(true);
  await returnReview(approver, 'Add the drain step.');
  await withdrawReview(author);
  await waitUntilSynced(author);

  await approver.device.setOffline(false);
  // Each banner has its own query, so the one about the waiting return can outlast this one's arrival.
  const banner = approver.page.getByRole('alert').filter({ hasText: 'Return did not reach the team' });
  await banner.getByRole('button', { name: 'View' }).click();

  await expectText(approver, 'Someone else changed, withdrew or decided on this revision first.');
  await expectText(approver, 'Add the drain step.');
});

test('a share link opens without the app until it is revoked', async ({ createDevice, request }) => {
  const { author, teammate: approver } = await launchPair(createDevice);
  await writeDraft(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approveReview(approver);
  await pressButton(approver.page, 'Export or share');
  await pressButton(approver.page, 'Share by link');

  await pressButton(approver.page, 'Create link');
  const [url = ''] = /http\S+/.exec(await approver.device.readSharedText()) ?? [];
  expect(await (await request.get(url)).text()).toContain(SOP_TITLE);
  await pressButton(approver.page, 'Revoke link to rev 1');
  await approver.page.getByRole('button', { name: 'Revoke link', exact: true }).click();

  await expectText(approver, 'This procedure has none.');
  expect(await (await request.get(url)).text()).not.toContain(SOP_TITLE);
});
