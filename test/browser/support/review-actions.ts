import { expect, type Page } from '@playwright/test';

import type { DeviceFixtures } from './fixtures';
import {
  expectLibrary,
  getVisibleText,
  launchMember,
  launchOwner,
  openTab,
  pressButton,
  type Phone,
} from './team-actions';

export const SOP_TITLE = 'Pump P-3 lockout';
const STEP_TEXTS = [
  'Open disconnect DS-12 and apply your lock.',
  'Wait 2 minutes for the drive to discharge.',
];

export function expectText({ page }: Phone, text: string | RegExp) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

export function getStepInput(page: Page, stepNumber: number) {
  return page.getByRole('textbox', { name: `Step ${stepNumber}`, exact: true });
}

/** Returns a team of two, each on their Library. The author owns the team, and so holds every role. */
export async function launchPair(
  createDevice: () => Promise<DeviceFixtures>,
  role: 'Approver' | 'Author' = 'Approver',
) {
  const [author, teammate] = await Promise.all([createDevice(), createDevice()]);
  await launchOwner(author, 'Maintenance Tech');
  await launchMember(author, teammate, role === 'Approver' ? 'Shift Supervisor' : 'Electrician', role);
  await expectText(teammate, 'No procedures yet');
  return { author, teammate };
}

export async function returnToLibrary({ page }: Phone) {
  const libraryTab = page.getByRole('tab', { name: 'Library' });
  await expect(async () => {
    if (!(await libraryTab.isVisible()))
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(libraryTab).toBeVisible({ timeout: 500 });
  }).toPass();
  await libraryTab.click();
  await expectLibrary(page);
}

/** Starts on an empty Library, and ends on the Builder's steps, with a draft that can be submitted. */
export async function writeDraft({ page }: Phone) {
  await pressButton(page, 'Blank (text)');
  await pressButton(page, 'Lockout/tagout');
  await page.getByRole('textbox', { name: 'Title' }).fill(SOP_TITLE);
  await page.getByRole('tab', { name: 'Safety' }).click();
  await page.getByRole('checkbox', { name: 'Safety glasses' }).click();
  for (const [index, text] of STEP_TEXTS.entries()) {
    await pressButton(page, 'Add step');
    await getStepInput(page, index + 1).fill(text);
  }
}

/** Starts in the Builder. */
export async function takeStepPhoto({ page, device }: Phone, stepNumber: number) {
  await device.setCameraPermission('granted');
  await getStepInput(page, stepNumber).focus();
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
}

/** Starts in the Builder of revision 1, and ends on its review. */
export async function submitDraft({ page }: Phone, approverName = 'Any approver') {
  await pressButton(page, 'Submit for review');
  await pressButton(page, approverName);
  await expect(page.getByRole('heading', { name: 'Review', exact: true })).toBeVisible();
}

/** Starts on a list that has the SOP. */
export function openSop({ page }: Phone) {
  return page
    .getByRole('button', { name: new RegExp(SOP_TITLE) })
    .first()
    .click();
}

/** Starts on a tab. */
export async function openPendingReview(phone: Phone) {
  await openTab(phone.page, 'Reviews');
  await phone.page.getByRole('tab', { name: 'Pending for me' }).click();
  await phone.page.getByRole('button', { name: new RegExp(`Rev \\d ${SOP_TITLE}`) }).click();
  await expect(phone.page.getByRole('heading', { name: 'Review', exact: true })).toBeVisible();
}

/** Starts on the review of revision 1, and ends on the SOP. */
export async function approveReview({ page }: Phone) {
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await pressButton(page, 'Approve rev 1');
}

/** Starts on a review, and ends on the SOP. */
export async function returnReview({ page }: Phone, reason: string) {
  await page.getByRole('button', { name: 'Return', exact: true }).click();
  await page.getByLabel('What needs to change?').fill(reason);
  await pressButton(page, 'Return it');
}

/** Starts on a review. */
export async function commentOnStep({ page }: Phone, stepNumber: number, text: string) {
  await pressButton(page, `Comment on step ${stepNumber}`);
  await page.getByRole('textbox', { name: 'Comment' }).fill(text);
  await pressButton(page, 'Add comment');
}

/** Starts on the review, and ends on the SOP. */
export async function withdrawReview({ page }: Phone) {
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await pressButton(page, 'Withdraw from review');
  await expect(page.getByText(/^Withdrawal saved/)).toBeVisible();
}

export function waitUntilSaved({ page }: Phone) {
  return expect(page.getByRole('img', { name: 'Saved', exact: true })).toBeVisible();
}

/** Returns once the server has the phone's changes. It restarts the app, and ends on the Sync screen. */
export async function waitUntilSynced(phone: Phone) {
  await phone.device.restart('/sync');
  await expectText(phone, 'Up to date');
}

/** Starts on a Library that has the draft, and ends in its Builder, with both steps loaded. */
export async function openBuilder(phone: Phone) {
  await openSop(phone);
  await phone.page.getByRole('button', { name: 'Edit', exact: true }).click();
  await phone.page.getByRole('tab', { name: 'Steps 2' }).click();
  await expect(getStepInput(phone.page, 2)).toHaveValue(/discharge/);
}

/** Both start in the Builder. The edit of `loser` to step 2 is made offline and earlier, so it is set aside. */
export async function createTextConflict(loser: Phone, winner: Phone) {
  await loser.device.setOffline(true);
  await getStepInput(loser.page, 2).fill('Wait 5 minutes for the drive to discharge.');
  await waitUntilSaved(loser);
  await getStepInput(winner.page, 2).fill('Wait 10 minutes for the drive to discharge.');
  await waitUntilSaved(winner);
  await loser.device.setOffline(false);
  await expectText(loser, '1 edit conflicted with a teammate’s.');
}
