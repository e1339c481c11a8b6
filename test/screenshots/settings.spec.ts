import { expect, test } from '../browser/support/fixtures';
import { scrollToEnd, scrollToTop } from '../browser/support/scroll-actions';
import { pressButton } from '../browser/support/team-actions';

test('a device-only workspace', async ({ page, device, capture }) => {
  await device.launch('samples', '/settings');
  await scrollToTop(page.getByRole('heading', { name: 'On this phone' }));
  await capture('settings-solo');
  await scrollToEnd(page);
  await capture('settings-end');
  await pressButton(page, 'Paper size');
  await expect(page.getByRole('radio', { name: /^A4/ })).toBeVisible();
  await capture('settings-paper-size');
});

test('categories, from the longest to none', async ({ page, device, capture }) => {
  await device.launch('empty', '/categories');
  await pressButton(page, 'Add category');
  await page.getByLabel('Category name').fill('Compressed air, instrumentation and refrigeration, east wing');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByText(/^Compressed air/).scrollIntoViewIfNeeded();
  await capture('categories-longest');
  await pressButton(page, 'Remove Compressed');
  await expect(page.getByText('No procedure uses this category.')).toBeVisible();
  await capture('categories-remove');
  await pressButton(page, 'Cancel');
  const renameButtons = page.getByRole('button', { name: /^Rename/ });
  for (let categoryCount = await renameButtons.count(); categoryCount > 0; categoryCount -= 1) {
    await page
      .getByRole('button', { name: /^Remove (?!category)/ })
      .first()
      .click();
    await pressButton(page, 'Remove category');
    await expect(renameButtons).toHaveCount(categoryCount - 1);
  }
  await expect(page.getByText('No categories')).toBeVisible();
  await capture('categories-empty');
});
