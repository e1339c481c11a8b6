import { expect, type Page } from '@playwright/test';

import type { MicrosoftAccount } from './microsoft-account';
import { openTab, pressButton } from './team-actions';

/** Covers the transfer of the sample workspace's photos on a busy machine. */
const SYNC_TIMEOUT_MS = 30_000;

export function expectBackupState(page: Page, title: string) {
  return expect(page.getByRole('heading', { name: title })).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
}

/** Starts on a tab. */
export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Backup');
}

/** Starts on a tab, and ends on the Backup screen after the first sync. */
export async function connectOneDrive(page: Page, account: MicrosoftAccount) {
  await openBackup(page);
  await pressButton(page, 'Connect OneDrive');
  await account.acceptSignIn(page);
  await expectBackupState(page, 'Backed up');
}

/** Starts on onboarding. */
export async function startOneDriveRestore(page: Page, account: MicrosoftAccount) {
  await pressButton(page, 'Restore a backup');
  await pressButton(page, 'From OneDrive');
  await account.acceptSignIn(page);
}

/** Presses the button `name`, and answers the file picker that it opens. */
export async function pickFile(page: Page, name: string, file: Parameters<Page['setInputFiles']>[1]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, name);
  await (await fileChooser).setFiles(file);
}
