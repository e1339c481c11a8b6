import type { Page } from '@playwright/test';

import { expect, test } from '../browser/support/fixtures';
import { scrollToEnd, scrollToTop } from '../browser/support/scroll-actions';
import { pressButton } from '../browser/support/team-actions';

async function openReview(page: Page, name: RegExp, listName = 'Pending for me') {
  await page.getByRole('tab', { name: listName }).click();
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('heading', { name: 'Review', exact: true })).toBeVisible();
}

test('empty lists', async ({ page, device, capture }) => {
  await device.launch('empty', '/reviews');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await capture('reviews-pending-empty');
  await page.getByRole('tab', { name: 'Submitted by me' }).click();
  await expect(page.getByText('Nothing submitted yet')).toBeVisible();
  await capture('reviews-submitted-empty');
});

test.describe('with the samples', () => {
  test.beforeEach(({ device }) => device.launch('samples', '/reviews'));

  test('lists', async ({ page, capture }) => {
    await expect(page.getByText('Air receiver weekly check')).toBeVisible();
    await capture('reviews-pending');
    await page.getByRole('tab', { name: 'Submitted by me' }).click();
    await expect(page.getByText('Conveyor belt tensioning')).toBeVisible();
    await capture('reviews-submitted');
  });

  test('changes and the full procedure', async ({ page, device, capture }) => {
    await openReview(page, /Pump P-3 lockout/);
    await expect(page.getByText('PPE · Removed')).toBeVisible();
    await capture('review-changes');
    await scrollToTop(page.getByText('PPE · Removed'));
    await capture('review-changes-steps');
    await scrollToEnd(page);
    await capture('review-comments');
    await pressButton(page, 'Add a comment');
    await page.getByRole('textbox', { name: 'Comment' }).fill('The manual for the new drive says 5 minutes.');
    await device.setDiskFull(true);
    await pressButton(page, 'Add comment');
    await expect(page.getByText(/out of storage/)).toBeVisible();
    await capture('review-comment-failed');
    await device.setDiskFull(false);
    await pressButton(page, 'Add comment');
    await page.getByRole('tab', { name: 'Full procedure' }).click();
    await expect(page.getByText('Required PPE')).toBeVisible();
    await capture('review-full');
  });

  test('revision 1 and its dialogs', async ({ page, capture }) => {
    await openReview(page, /Air receiver weekly check/);
    await expect(page.getByText('First issue.')).toBeVisible();
    await capture('review-first-issue');
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
    await expect(page.getByText('Approve rev 1?')).toBeVisible();
    await capture('review-approve');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Withdraw' }).click();
    await expect(page.getByText('Withdraw rev 1?')).toBeVisible();
    await capture('review-withdraw');
    await page.getByRole('button', { name: 'Cancel' }).last().click();
    await page.getByRole('button', { name: 'Return', exact: true }).click();
    await page.getByRole('button', { name: 'Return it' }).click();
    await expect(page.getByText(/Give a reason/)).toBeVisible();
    await capture('review-return');
  });

  test('resubmission', async ({ page, capture }) => {
    await openReview(page, /Replacing the return-line filter/);
    await expect(page.getByText(/Returned earlier by/)).toBeVisible();
    await capture('review-resubmitted');
    await scrollToTop(page.getByRole('tab', { name: 'Full procedure' }));
    await capture('review-resubmitted-fixes');
  });

  test('withdrawn and archived', async ({ page, device, capture }) => {
    await openReview(page, /Air receiver weekly check/);
    const { pathname, search } = new URL(page.url());
    await pressButton(page, 'Withdraw');
    await pressButton(page, 'Withdraw from review');
    await pressButton(page, 'More actions');
    await pressButton(page, 'Archive');
    await expect(page.getByText('Moved to the Archive')).toBeVisible();
    await device.restart(pathname + search);
    await expect(page.getByText(/^Withdrawn by/)).toBeVisible();
    await capture('review-withdrawn-archived');
  });

  for (const [name, title, expectedText] of [
    ['review-returned', /Conveyor belt tensioning/, /Returned by/],
    ['review-approved', /Battery spill response/, /Self-approved/],
  ] as const) {
    test(name, async ({ page, capture }) => {
      await openReview(page, title, 'Submitted by me');
      await expect(page.getByText(expectedText)).toBeVisible();
      await capture(name);
    });
  }

  test('suspended revision', async ({ page, capture }) => {
    await page.getByRole('tab', { name: 'Submitted by me' }).click();
    await expect(page.getByText('Conveyor belt tensioning')).toBeVisible();
    await scrollToEnd(page);
    await page.getByRole('button', { name: /Cardboard baler/ }).click();
    await expect(page.getByText('Do not use rev 1')).toBeVisible();
    await capture('review-suspended');
  });
});
