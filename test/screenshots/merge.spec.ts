import type { Page } from '@playwright/test';
import {
  approveNextRevision,
  createApprovedSop,
  createDraftSop,
  createFakeMicrosoft,
  reviseSop,
} from '@sop/fakes';

import { createDevicePair } from '../backup/support/builders';
import { exportToBytes, syncAll, type BackupDevice } from '../backup/support/devices';
import { pickFile } from '../browser/support/backup-actions';
import type { Device } from '../browser/support/device';
import { expect, test } from '../browser/support/fixtures';
import { expectLibrary, getVisibleText, pressButton } from '../browser/support/team-actions';

/** Merges the work of two devices, and opens `path` in a preview that has imported the result. */
async function openMerged(
  { page, device }: { page: Page; device: Device },
  devices: BackupDevice[],
  path: string,
) {
  await syncAll(...devices);
  const buffer = Buffer.from(await exportToBytes(devices[0].client));
  await device.launch('none');
  await pressButton(page, 'Restore a backup');
  await pickFile(page, 'From a file', { name: 'Merged.zip', mimeType: 'application/zip', buffer });
  await expectLibrary(page);
  await device.restart(path);
}

test('two approvals of one number', async ({ page, device, capture }) => {
  const { phone, tablet, sopId } = await createDevicePair(createFakeMicrosoft(), createApprovedSop);
  await approveNextRevision(phone.client, sopId, { purpose: 'Isolate the pump.' });
  tablet.dependencies.clock.advance(3_600_000);
  await approveNextRevision(tablet.client, sopId, { purpose: 'Isolate and drain the pump.' });

  await openMerged({ page, device }, [phone, tablet], `/sop/${sopId}`);
  await expect(getVisibleText(page, 'Rev 2 was approved on two phones')).toBeVisible();
  await capture('merge-two-approvals');
  await pressButton(page, 'Check');
  await expect(getVisibleText(page, 'Superseded')).toBeVisible();
  await capture('merge-two-approvals-history');
});

test('a duplicate code', async ({ page, device, capture }) => {
  const { phone, tablet } = await createDevicePair(createFakeMicrosoft());
  const sopId = await createApprovedSop(phone.client);
  await createDraftSop(tablet.client, { title: 'Conveyor C-2 belt change' });

  await openMerged({ page, device }, [phone, tablet], `/sop/${sopId}`);
  await expect(getVisibleText(page, 'Two procedures have this code')).toBeVisible();
  await capture('merge-duplicate-code');
});

test('two drafts of one revision', async ({ page, device, capture }) => {
  const { phone, tablet, sopId } = await createDevicePair(createFakeMicrosoft(), createApprovedSop);
  await reviseSop(phone.client, sopId, { purpose: 'Isolate the pump.' });
  await reviseSop(tablet.client, sopId, { purpose: 'Isolate and drain the pump.' });

  await openMerged({ page, device }, [phone, tablet], `/sop/${sopId}/history`);
  await expect(getVisibleText(page, 'Conflict · Purpose')).toBeVisible();
  await capture('merge-two-drafts-history');
});
