import { expect, test } from '../browser/support/fixtures';

test.beforeEach(({ device }) => device.launch('samples'));

test('revisions of one SOP', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/export`);
  await expect(page.getByText('Approved copy')).toBeVisible();
  await capture('export-approved');
  await page.getByRole('button', { name: /Change revision/ }).click();
  await expect(page.getByText('Which revision?')).toBeVisible();
  await capture('export-revisions');
  await page.getByRole('radio', { name: /Rev 3/ }).click();
  await expect(page.getByText('Every page is marked UNCONTROLLED DRAFT')).toBeVisible();
  await capture('export-draft');
  await page.getByRole('button', { name: /Change revision/ }).click();
  await page.getByRole('radio', { name: /Rev 1/ }).click();
  await expect(page.getByText('Every page is marked SUPERSEDED')).toBeVisible();
  await capture('export-superseded');
});

for (const [name, code, watermark] of [
  ['export-suspended', 'LOTO-002', 'DO NOT USE'],
  ['export-archived', 'OPS-001', 'ARCHIVED'],
] as const) {
  test(name, async ({ page, device, capture }) => {
    await device.restart(`/sop/${device.getSopId(code)}/export?format=print`);
    await expect(page.getByText(`Every page is marked ${watermark}`)).toBeVisible();
    await capture(name);
  });
}

test('progress', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/export`);
  await expect(page.getByText('Approved copy')).toBeVisible();
  // The request is never answered, which holds the export at its layout stage.
  await page.route('**/preview/pdf', () => {});
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText('Laying out the pages')).toBeVisible({ timeout: 60_000 });
  await capture('export-progress');
});

test('unreadable photo', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/export`);
  await page.evaluate(async () => {
    const services = await window.previewDevice?.getServices();
    if (services) services.imageEncoder.encodeJpeg = () => Promise.reject(new Error('No such file'));
  });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText('Nothing was exported')).toBeVisible({ timeout: 60_000 });
  await capture('export-failed');
});
