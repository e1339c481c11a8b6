import { expect, test } from '../browser/support/fixtures';
import { pressButton } from '../browser/support/team-actions';

test.beforeEach(({ device }) => device.launch('samples'));

for (const [name, code] of [
  ['history', 'LOTO-003'],
  ['history-suspended', 'LOTO-002'],
  ['history-returned', 'MNT-002'],
] as const) {
  test(name, async ({ page, device, capture }) => {
    await device.restart(`/sop/${device.getSopId(code)}/history`);
    await expect(page.getByText('First issue.')).toBeAttached();
    await capture(name);
  });
}

test('discarded draft', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('OPS-002')}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Discard draft rev 2' }).click();
  await page.getByRole('button', { name: 'Discard draft', exact: true }).click();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('Draft rev 2 discarded')).toBeVisible();
  await capture('history-discarded');
});

test('comparison', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/history`);
  await page.getByRole('button', { name: 'Compare rev 2' }).click();
  await expect(page.getByText(/changes since rev 1/)).toBeVisible();
  await capture('history-compare');
});

test('comparison without a change', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('SAF-001')}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Start new revision');
  await expect(page.getByRole('button', { name: 'Submit for review' })).toBeVisible();
  await device.restart(`/sop/${device.getSopId('SAF-001')}/history`);
  await pressButton(page, 'Compare rev 2');
  await expect(page.getByText('Nothing differs from rev 1.')).toBeVisible();
  await capture('history-compare-empty');
});

test('unknown procedure', async ({ page, device, capture }) => {
  await device.restart('/sop/unknown/history');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await capture('history-not-found');
});
