import { expect, test } from './support/fixtures';
import { buildImportFiles, chooseFiles } from './support/import-actions';
import { pressLastButton } from './support/press-last-button';

test('imports several files offline, and keeps their photos after a restart', async ({ page, device }) => {
  await device.launch('empty');
  await device.setOffline(true);
  const { mixer, filter, pdf } = await buildImportFiles();

  await pressLastButton(page, /Import a document/);
  await chooseFiles(page, [pdf, mixer, filter]);
  await expect(page.getByText(/This is a PDF/)).toBeVisible();
  await pressLastButton(page, 'Create 2 drafts');
  await pressLastButton(page, 'Go to the Library');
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
  await pressLastButton(page, /From a template/);
  await pressLastButton(page, /Lockout\/tagout/);
  await pressLastButton(page, 'Use this template');
  const blankCount = parseInt(await page.getByText(/blanks to fill in/).innerText());

  await pressLastButton(page, 'Submit for review');
  await pressLastButton(page, 'Fill in the blanks');
  for (let blankNumber = 1; blankNumber <= blankCount; blankNumber += 1) {
    await expect(page.getByText(`Blank ${blankNumber} of ${blankCount}`)).toBeVisible();
    await page.keyboard.type(`X-${blankNumber}`);
    await page.keyboard.press('Enter');
  }
  await pressLastButton(page, 'Submit for review');
  await page.getByLabel('Full name').fill('Maintenance Tech');
  await pressLastButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'X-1 lockout' })).toBeVisible();
  await expect(page.getByText(/writing hint/)).toHaveCount(0);
});

test('returns from a new draft to the Library', async ({ page, device }) => {
  await device.launch('empty');
  await pressLastButton(page, /Import a document/);
  await chooseFiles(page, [(await buildImportFiles()).mixer]);
  await pressLastButton(page, 'Create draft');
  await expect(page.getByRole('button', { name: 'Submit for review' })).toBeVisible();

  await pressLastButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'New SOP' })).toBeVisible();
});
