import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { buildImportFiles, chooseFiles } from './support/import-actions';

function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('imports several files offline, and keeps their photos after a restart', async ({ page, device }) => {
  await device.launch('empty');
  await device.setOffline(true);
  const { mixer, filter, pdf } = await buildImportFiles();

  await press(page, /Import a document/);
  await chooseFiles(page, [pdf, mixer, filter]);
  await expect(page.getByText(/This is a PDF/)).toBeVisible();
  await press(page, 'Create 2 drafts');
  await press(page, 'Go to the Library');
  await device.restart();

  await expect(page.getByText('Mixer MX-2 cleaning')).toBeVisible();
  await page.getByText('Filter F-9 change').click();
  const image = page.getByRole('button', { name: 'Photo of step 1' }).locator('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});

test('fills in the lockout template from the keyboard and submits it without a hint', async ({
  page,
  device,
}) => {
  await device.launch('empty');
  await press(page, /From a template/);
  await press(page, /Lockout\/tagout/);
  await press(page, 'Use this template');
  const blankCount = parseInt(await page.getByText(/blanks to fill in/).innerText());

  await press(page, 'Submit for review');
  await press(page, 'Fill in the blanks');
  for (let blankNumber = 1; blankNumber <= blankCount; blankNumber += 1) {
    await expect(page.getByText(`Blank ${blankNumber} of ${blankCount}`)).toBeVisible();
    await page.keyboard.type(`X-${blankNumber}`);
    await page.keyboard.press('Enter');
  }
  await press(page, 'Submit for review');
  await page.getByLabel('Full name').fill('Maintenance Tech');
  await press(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'X-1 lockout' })).toBeVisible();
  await expect(page.getByText(/writing hint/)).toHaveCount(0);
});

test('returns from a new draft to the Library', async ({ page, device }) => {
  await device.launch('empty');
  await press(page, /Import a document/);
  await chooseFiles(page, [(await buildImportFiles()).mixer]);
  await press(page, 'Create draft');
  await expect(page.getByRole('button', { name: 'Submit for review' })).toBeVisible();

  await press(page, 'Back');

  await expect(page.getByRole('button', { name: 'New SOP' })).toBeVisible();
});
