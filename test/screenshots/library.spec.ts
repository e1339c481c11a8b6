import { expect, test } from '../browser/support/fixtures';
import { press, waitForText } from './authoring-actions';

test('onboarding and the empty Library', async ({ page, device, capture }) => {
  await device.launch('none');
  await expect(page.getByText('Write the procedure where the work is.')).toBeVisible();
  await capture('onboarding');
  await page.getByRole('button', { name: 'Use on this device only' }).click();
  await expect(page.getByText('No procedures yet')).toBeVisible();
  await capture('library-empty');
  await page.getByRole('button', { name: 'Blank (text)' }).click();
  await expect(page.getByText('What kind of procedure?')).toBeVisible();
  await capture('create-document-type');
});

test('the Library', async ({ page, device, capture }) => {
  await device.launch('samples');
  await expect(page.getByText('Pump P-3 lockout')).toBeVisible();
  await capture('library');
  await device.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('library-offline');
  await page.getByRole('button', { name: 'New SOP' }).click();
  await expect(page.getByText('Voice interview')).toBeVisible();
  await capture('create-chooser');
});

test('search, filters and sort', async ({ page, device, capture }) => {
  await device.launch('samples');
  await page.getByLabel('Search', { exact: true }).fill('lockout');
  await expect(page.getByText('Battery spill response')).toBeHidden();
  await capture('library-search');
  await page.getByRole('button', { name: 'Status' }).click();
  await expect(page.getByText('Any status')).toBeVisible();
  await capture('library-filter');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('library-no-matches');
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await expect(page.getByRole('radio', { name: 'Code' })).toBeVisible();
  await capture('library-sort');
});

for (const [workspace, path, expectedText, name] of [
  ['samples', '/archive', 'Parts washer PW-1 shutdown', 'archive'],
  ['empty', '/archive', 'Nothing is archived', 'archive-empty'],
  ['samples', '/trash', 'Pallet wrapper film change', 'trash'],
  ['empty', '/trash', 'Trash is empty', 'trash-empty'],
  ['samples', '/settings', 'Workspace name', 'settings'],
  ['empty', '/sop/unknown', 'Nothing here', 'not-found'],
] as const) {
  test(name, async ({ page, device, capture }) => {
    await device.launch(workspace, path);
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(name);
  });
}

test('categories', async ({ page, device, capture }) => {
  await device.launch('samples', '/categories');
  await expect(page.getByRole('button', { name: 'Rename Utilities' })).toBeVisible();
  await capture('categories');
  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByLabel('Category name').fill('utilities');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText('That name is already in use.')).toBeVisible();
  await capture('categories-name-taken');
});

test('the Library with the longest title', async ({ page, device, capture }) => {
  await device.launch('samples');
  await page.getByLabel('Search', { exact: true }).fill('filter');
  await press(page, /^Category/);
  await page.getByRole('radio').last().waitFor();
  await capture('library-category-filter');

  await page.getByRole('radio', { name: 'Any category' }).click();
  await waitForText(page, /^Replacing the return-line filter/);
  await capture('library-longest-title');
});

for (const [storageReads, expectedRole, expectedName, name] of [
  ['stalled', 'progressbar', 'Loading', 'loading'],
  ['failing', 'button', 'Try again', 'load-failed'],
] as const) {
  test(`a screen whose reads are ${storageReads}`, async ({ page, device, capture }) => {
    await device.launch('samples', '/settings');
    await waitForText(page, 'Workspace name');
    await page.evaluate(
      (value) => window.previewDevice?.updateSettings({ storageReads: value }),
      storageReads,
    );

    await press(page, /^Archive/);

    await expect(page.getByRole(expectedRole, { name: expectedName })).toBeVisible();
    await capture(name);
  });
}
