import type { FrameLocator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const SAMPLE_TITLE = 'Pump P-3 lockout';
const ONBOARDING_BUTTON = { name: 'Use on this device only' };
const LOAD_TIMEOUT_MS = 60_000;

function getApp(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

async function loadSamples(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Load sample workspace' }).click();
  await getApp(page).getByText(SAMPLE_TITLE).waitFor({ timeout: LOAD_TIMEOUT_MS });
}

test.use({ viewport: { width: 1280, height: 920 } });

test.beforeEach(async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/preview/');
});

test('loads the sample workspace', async ({ page }) => {
  await loadSamples(page);

  await expect(getApp(page).getByText('North Plant')).toBeVisible();
});

test('keeps the data after a reload', async ({ page }) => {
  await loadSamples(page);

  await page.reload();

  await expect(getApp(page).getByText(SAMPLE_TITLE)).toBeVisible();
});

test('returns to onboarding after a reset', async ({ page }) => {
  await loadSamples(page);

  await page.getByRole('button', { name: 'Reset device' }).click();

  await expect(getApp(page).getByRole('button', ONBOARDING_BUTTON)).toBeVisible();
});

test('gives a second device its own storage', async ({ page }) => {
  await loadSamples(page);

  const secondPage = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Open a second device' }).click();

  await expect(getApp(await secondPage).getByRole('button', ONBOARDING_BUTTON)).toBeVisible();
});
