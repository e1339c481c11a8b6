import { MS_PER_DAY } from '@sop/domain';

import { chooseSopAction } from '../browser/support/control-actions';
import { expect, test } from '../browser/support/fixtures';
import { expectText, waitUntilSynced } from '../browser/support/review-actions';
import { scrollToTop } from '../browser/support/scroll-actions';
import { convertToTeam, pressButton, signIn } from '../browser/support/team-actions';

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
    await device.restart(`/sop/${device.getSopId(code)}`);
    await expect(page.getByText(`${code} · Rev`)).toBeVisible();
    await capture(`detail-${name}`);
  }
});

test('steps and the photo viewer', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-003')}`);
  await page.getByRole('button', { name: 'Photo of energy source E-1' }).scrollIntoViewIfNeeded();
  await capture('detail-energy-sources');
  await scrollToTop(page.getByRole('heading', { name: 'Steps' }));
  await capture('detail-steps');
  await page
    .getByRole('button', { name: /^Photo of step/ })
    .first()
    .click();
  await expect(page.getByText('Pinch or double-tap to zoom')).toBeVisible();
  await capture('photo-viewer');
});

test('the menu and its questions', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-001')}`);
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

test('an old revision, and an SOP that does not exist', async ({ page, device, capture }) => {
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/history`);
  await page.getByRole('button', { name: /^Open rev 1/i }).click();
  await expectText({ page, device }, 'This is an old revision');
  await capture('detail-superseded');
  await device.restart('/sop/unknown');
  await expectText({ page, device }, 'Nothing here');
  await capture('detail-not-found');
});

test('an offline team phone', async ({ page, device, capture }) => {
  const phone = { page, device };
  const path = `/sop/${device.getSopId('SAF-001')}`;
  await device.restart(path);
  await chooseSopAction(phone, 'Delete');
  await pressButton(page, 'Move to Trash');
  await expectText(phone, 'Moved to Trash');
  await signIn(phone, 'Plant Manager');
  await convertToTeam(phone);
  await waitUntilSynced(phone);
  await device.setOffline(true);
  await device.restart(path);
  await pressButton(page, 'Restore');
  await expectText(phone, 'Restore from Trash waiting to sync');
  await capture('detail-restore-unsynced');
  await device.restart(`/sop/${device.getSopId('LOTO-001')}/late-edits`);
  await expectText(phone, 'No edits are left over');
  await capture('detail-later-edits-empty');
  await page.clock.setSystemTime(Date.now() + 3 * MS_PER_DAY);
  await device.restart(`/sop/${device.getSopId('LOTO-003')}`);
  await expectText(phone, /^This phone last synced/);
  await capture('detail-stale');
});
