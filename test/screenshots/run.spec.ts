import type { Page } from '@playwright/test';

import type { Device } from '../browser/support/device';
import { expect, test } from '../browser/support/fixtures';
import { advanceRunTo, pressRunButton, startRun } from '../browser/support/run-actions';

function openRun(device: Device, code: string) {
  return device.restart(`/sop/${device.getSopId(code)}/run`);
}

async function answerFirstCheck(page: Page, answerName: string) {
  await page
    .getByRole('button', { name: /^Other answers/ })
    .first()
    .click();
  await page.getByRole('radio', { name: answerName }).click();
}

test('no records', async ({ page, device, capture }) => {
  await device.launch('empty', '/records');
  await expect(page.getByText('No runs yet')).toBeVisible();
  await capture('records-empty');
});

test.describe('with the samples', () => {
  test.beforeEach(({ device }) => device.launch('samples'));

  test('steps of a lockout', async ({ page, device, capture }) => {
    await openRun(device, 'LOTO-003');
    await expect(page.getByText('Required PPE')).toBeVisible();
    await capture('run-before-you-start');
    await startRun(page);
    await capture('run-step-text');
    await advanceRunTo(page, 'Step 7 of 11');
    await page.getByRole('checkbox', { name: /Drain hose secured/ }).click();
    await expect(page.getByRole('button', { name: '1 check left' })).toBeVisible();
    await capture('run-step');
    await page.getByRole('button', { name: /^Other answers for Gauge/ }).click();
    await expect(page.getByRole('radio', { name: 'Failed' })).toBeVisible();
    await capture('run-answers');
    await page.getByRole('radio', { name: 'Failed' }).click();
    await expect(page.getByText(/A critical check failed/)).toBeInViewport({ ratio: 1 });
    await capture('run-critical-failed');
    await pressRunButton(page, 'Stop the run');
    await expect(page.getByText('Critical step 7 failed')).toBeVisible();
    await capture('run-stop');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByText('Critical step 7 failed')).toBeHidden();
    await device.switchApps();
    await expect(page.getByText(/left without a reason/)).toBeVisible();
    await capture('record-abandoned');
  });

  test('summary with a failed check', async ({ page, device, capture }) => {
    await openRun(device, 'INSP-001');
    await expect(page.getByText('A run failed a critical step')).toBeVisible();
    await capture('run-after-failure');
    await startRun(page);
    await capture('run-step-first');
    await answerFirstCheck(page, 'Failed');
    await expect(page.getByRole('checkbox', { name: /Failed/ })).toBeVisible();
    await advanceRunTo(page, 'Summary');
    await capture('run-summary');
    await pressRunButton(page, 'Finish run');
    await expect(page.getByText('Completed with 1 failed check')).toBeVisible();
    await capture('record-completed-with-failure');
  });

  test('failed write, leaving and Records', async ({ page, device, capture }) => {
    await openRun(device, 'LOTO-003');
    await startRun(page);
    await device.setDiskFull(true);
    await pressRunButton(page, 'Done, next');
    await expect(page.getByText('That was not saved')).toBeVisible();
    await capture('run-write-failed');
    await device.setDiskFull(false);
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Leave this run?')).toBeVisible();
    await capture('run-leave');
    await page.getByRole('button', { name: /^Hand over to the next shift/ }).click();
    await page.getByRole('button', { name: 'Hand over', exact: true }).click();
    await expect(page.getByText('Say how you are leaving the equipment.')).toBeVisible();
    await capture('run-handover-note-missing');
    await device.restart('/records');
    await expect(page.getByText('To finish')).toBeVisible();
    await capture('records');
  });

  test('suspended during the run', async ({ page, device, capture }) => {
    await openRun(device, 'LOTO-001');
    await startRun(page);
    await device.restart(`/sop/${device.getSopId('LOTO-001')}`);
    await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('button', { name: /^Suspend/ }).click();
    await page.getByLabel('What is wrong with it?').fill('The receiver has a second supply line.');
    await page.getByRole('button', { name: 'Suspend', exact: true }).click();
    await expect(page.getByText(/Suspended by/)).toBeVisible();
    await openRun(device, 'LOTO-001');
    await expect(page.getByText('Do not use rev 1')).toBeVisible();
    await capture('run-suspended');
  });

  test('superseded during the run', async ({ page, device, capture }) => {
    await openRun(device, 'LOTO-003');
    await startRun(page);
    await device.restart('/reviews');
    await page.getByRole('button', { name: /Pump P-3 lockout/ }).click();
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
    await page.getByRole('button', { name: 'Approve my own work' }).click();
    await expect(page.getByText('Rev 3 is approved')).toBeVisible();
    await openRun(device, 'LOTO-003');
    await expect(page.getByText('Rev 3 has replaced rev 2')).toBeVisible();
    await capture('run-superseded');
  });

  test('revision that cannot be run', async ({ page, device, capture }) => {
    await openRun(device, 'LOTO-002');
    await expect(page.getByText(/Rev 1 is suspended/)).toBeVisible();
    await capture('run-not-runnable');
  });

  test('records of one SOP', async ({ page, device, capture }) => {
    await device.restart(`/sop/${device.getSopId('LOTO-003')}/records`);
    await expect(page.getByText('Critical step failed')).toBeVisible();
    await capture('records-of-sop');
    await page.getByRole('button', { name: /Critical step failed/ }).click();
    await expect(page.getByText(/The gauge crept back/)).toBeVisible();
    await capture('record-stopped');
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 1400);
    await capture('record-steps');
    await page.route('**/preview/pdf', (route) => route.abort());
    await pressRunButton(page, 'Export PDF record');
    await expect(page.getByText('Nothing was exported')).toBeVisible({ timeout: 60_000 });
    await capture('record-export-failed');
    await device.restart(`/sop/${device.getSopId('SAF-002')}/records`);
    await expect(page.getByText('No runs yet')).toBeVisible();
    await capture('records-of-sop-empty');
  });
});
