import { expect, test } from './support/fixtures';
import { advanceRunTo, startRun } from './support/run-actions';

test.beforeEach(async ({ page, device }) => {
  await device.launch('samples');
  await page.getByRole('button', { name: /Pump P-3 lockout/ }).click();
  await page.getByRole('button', { name: 'Run checklist' }).click();
  await startRun(page);
});

test('resumes a run at its step, with its answers, after a reload', async ({ page, device }) => {
  await advanceRunTo(page, 'Step 3 of 11');
  await page.getByRole('checkbox', { name: /Handle is in the OFF position/ }).click();
  await expect(page.getByRole('button', { name: '1 check left' })).toBeVisible();

  await device.restart('/records');
  await page.getByRole('button', { name: /Unfinished/ }).click();

  await expect(page.getByRole('heading', { name: 'Step 3 of 11' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Handle is in the OFF position/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Your lock and tag/ })).not.toBeChecked();
});

test('scrolls through a step that overflows the screen before it can be completed', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 250 });

  await expect(page.getByRole('button', { name: 'Read the rest' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Done, next' })).toBeHidden();

  await expect(async () => {
    await page.getByRole('button', { name: 'Read the rest' }).click({ timeout: 1000 });
    await expect(page.getByRole('button', { name: 'Done, next' })).toBeVisible({ timeout: 2000 });
  }).toPass();
});
