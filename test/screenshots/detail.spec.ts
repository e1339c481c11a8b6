import { expect, test } from '../browser/support/fixtures';

test.beforeEach(({ device }) => device.launch('samples'));

test('each status', async ({ page, device, capture }) => {
  for (const [code, name] of [
    ['LOTO-001', 'approved'],
    ['LOTO-003', 'revision-in-progress'],
    ['LOTO-002', 'suspended'],
    ['SAF-002', 'draft'],
    ['MNT-001', 'returned'],
    ['MNT-002', 'in-review-long-title'],
    ['OPS-001', 'archived'],
    ['MNT-003', 'deleted'],
  ]) {
    await device.restart(`/sop/${await device.getSopId(code)}`);
    await expect(page.getByText(`${code} · Rev`)).toBeVisible();
    await capture(`detail-${name}`);
  }
});

test('steps and the photo viewer', async ({ page, device, capture }) => {
  await device.restart(`/sop/${await device.getSopId('LOTO-003')}`);
  await page.getByRole('button', { name: 'Photo of energy source E-1' }).scrollIntoViewIfNeeded();
  await capture('detail-energy-sources');
  await page.getByRole('heading', { name: 'Steps' }).evaluate((heading) => heading.scrollIntoView());
  await capture('detail-steps');
  await page
    .getByRole('button', { name: /^Photo of step/ })
    .first()
    .click();
  await expect(page.getByText('Pinch or double-tap to zoom')).toBeVisible();
  await capture('photo-viewer');
});

test('the menu and its questions', async ({ page, device, capture }) => {
  await device.restart(`/sop/${await device.getSopId('LOTO-001')}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByText('Start new revision')).toBeVisible();
  await capture('detail-menu');
  await page.getByRole('button', { name: /^Suspend/ }).click();
  await expect(page.getByLabel('What is wrong with it?')).toBeVisible();
  await capture('detail-suspend');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this procedure?')).toBeVisible();
  await capture('detail-delete');
  await page.getByRole('button', { name: /^Archive instead/ }).click();
  await expect(page.getByText('Moved to the Archive')).toBeVisible();
  await expect(page.getByText('Pump P-3 lockout')).toBeVisible();
  await capture('library-undo-toast');
});
