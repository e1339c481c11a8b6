import type { Page } from '@playwright/test';

import {
  connectOneDrive,
  expectBackupState,
  openBackup,
  pickFile,
  startOneDriveRestore,
} from './support/backup-actions';
import { expect, test } from './support/fixtures';
import { expectLibrary, getVisibleText, launchOwner, openTab, pressButton } from './support/team-actions';
import { SOP_TITLE, returnToLibrary, writeDraft } from './support/review-actions';

test.slow();

async function expectSamplePhoto(page: Page) {
  await page.getByRole('button', { name: 'Pump P-3 lockout' }).click();
  const photo = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0, { timeout: 30_000 });
}

test('acceptance 11: an edit on device 1 appears on device 2 after Sync now', async ({
  page,
  device,
  createDevice,
  microsoftAccount,
}) => {
  const second = await createDevice();
  await device.launch('samples');
  await connectOneDrive(page, microsoftAccount);
  await second.device.launch('empty');
  await connectOneDrive(second.page, microsoftAccount);

  await device.restart(`/sop/${device.getSopId('SAF-002')}/edit`);
  await page.getByRole('tab', { name: /^Details/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Eyewash station daily flush');
  await page.waitForResponse((response) => response.request().method() === 'PUT', { timeout: 30_000 });
  await pressButton(second.page, 'Sync now');

  await pressButton(second.page, 'Back');
  await openTab(second.page, 'Library');
  await second.page.getByPlaceholder(/^Search/).fill('eyewash');
  await expect(getVisibleText(second.page, 'Eyewash station daily flush')).toBeVisible();
});

test('restores procedures and photos on a new phone', async ({
  page,
  device,
  createDevice,
  microsoftAccount,
}) => {
  await device.launch('samples');
  await connectOneDrive(page, microsoftAccount);
  const newPhone = await createDevice();
  await newPhone.device.launch('none');

  await startOneDriveRestore(newPhone.page, microsoftAccount);

  await expectLibrary(newPhone.page, 'North Plant');
  await expectSamplePhoto(newPhone.page);
});

test('restores procedures and photos from an exported file', async ({ page, device, createDevice }) => {
  await device.launch('samples');
  await openBackup(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export workspace');
  const filePath = await (await download).path();
  const newPhone = await createDevice();
  await newPhone.device.launch('none', '/restore');

  await pickFile(newPhone.page, 'From a file', filePath);

  await expectLibrary(newPhone.page, 'North Plant');
  await expectSamplePhoto(newPhone.page);
});

test('starts a new team from a team’s backup', async ({ page, device, microsoftAccount }) => {
  const phone = { page, device };
  await launchOwner(phone);
  await writeDraft(phone);
  await returnToLibrary(phone);
  await connectOneDrive(page, microsoftAccount);
  await pressButton(page, 'Sync now');
  await expectBackupState(page, 'Backed up');
  await pressButton(page, 'Open a backup');
  await pressButton(page, 'From OneDrive');
  await pressButton(page, 'North Plant Team');
  await pressButton(page, 'Options');

  await pressButton(page, 'Start a new team from it');
  await page.getByLabel('Team name').fill('South Plant');
  await pressButton(page, 'Upload and create team');

  await expectLibrary(page, 'South Plant');
  await expect(getVisibleText(page, SOP_TITLE)).toBeVisible();
});
