import type { Frame, FrameLocator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getServices, requestSignInCode } from './support/services';

const SAMPLE_TITLE = 'Pump P-3 lockout';
const ONBOARDING_BUTTON = { name: 'Use on this device only' };
const LOAD_TIMEOUT_MS = 60_000;

function getApp(page: Page): FrameLocator {
  return page.frameLocator('#phone iframe');
}

async function waitForAppFrame(page: Page): Promise<Frame> {
  await getApp(page).getByRole('button', ONBOARDING_BUTTON).waitFor({ timeout: LOAD_TIMEOUT_MS });
  const frame = await (await page.locator('#phone iframe').elementHandle())?.contentFrame();
  if (!frame) throw new Error('The phone has no frame');
  return frame;
}

async function shareText(page: Page, text: string): Promise<void> {
  const services = await getServices(await waitForAppFrame(page));
  await services.evaluate(({ sharing }, sharedText) => sharing.shareText(sharedText), text);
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

for (const deviceNumber of [2, 3]) {
  test(`gives device ${deviceNumber} its own storage`, async ({ page }) => {
    await loadSamples(page);

    const otherPage = page.waitForEvent('popup');
    await page.getByRole('link', { name: `Open device ${deviceNumber}` }).click();

    await expect(getApp(await otherPage).getByRole('button', ONBOARDING_BUTTON)).toBeVisible();
  });
}

test('lets device 2 reach the server', async ({ page, createEmail }) => {
  await page.goto(page.url().replace('localhost', 'device-2.localhost'));

  const status = await requestSignInCode(await waitForAppFrame(page), createEmail('ana'));

  expect(status).toBe(200);
});

test('shows new mail beside the phone', async ({ page, createEmail }) => {
  const email = createEmail('ana');

  await requestSignInCode(await waitForAppFrame(page), email);

  await expect(page.frameLocator('#inbox').getByText(email)).toBeVisible();
});

test('makes a link in shared text clickable', async ({ page, serverUrl }) => {
  await shareText(page, `Read it at ${serverUrl}/health.`);

  await expect(page.locator('#share-sheet').getByRole('link')).toHaveAttribute('href', `${serverUrl}/health`);
});

test('copies shared text', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await shareText(page, 'Join North Plant');

  await page.getByRole('button', { name: 'Copy' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Join North Plant');
});

test('says why the server did not start', async ({ page, serverInfo }) => {
  const startFailure = 'PostgreSQL at localhost:5432 cannot be used';
  await page.route('**/server.json', (route) => route.fulfill({ json: { ...serverInfo, startFailure } }));

  await page.reload();

  await expect(page.getByRole('status').getByText(startFailure)).toBeVisible();
});

test('says when the server stops answering', async ({ page, serverUrl }) => {
  await page.route(`${serverUrl}/health`, (route) => route.abort());

  await expect(page.getByText('The server is not running')).toBeVisible();
});
