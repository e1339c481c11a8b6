import type { Page } from '@playwright/test';

import type { Device } from '../browser/support/device';
import { expect, test } from '../browser/support/fixtures';
import { createLockout, getInput, press, waitForText } from './authoring-actions';

async function openBuilder(page: Page, device: Device, code: string) {
  await device.launch('samples');
  await device.restart(`/sop/${device.getSopId(code)}/edit`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
}

test('builder for a new procedure', async ({ page, device, capture }) => {
  await createLockout(page, device, /Blank/);
  await expect(getInput(page, 'Title')).toBeVisible();
  await capture('builder-details-empty');
  await press(page, 'Safety', 'tab');
  await capture('builder-safety-empty');
  await press(page, 'Steps 0', 'tab');
  await capture('builder-steps-empty');
  await press(page, 'Submit for review');
  await expect(page.getByText('3 things to fix first')).toBeVisible();
  await capture('builder-blocked-several');
});

test('builder steps', async ({ page, device, capture }) => {
  await openBuilder(page, device, 'OPS-002');
  await expect(getInput(page, 'Step 1')).toBeVisible();
  await capture('builder-steps');
  await page
    .getByRole('button', { name: /Show photo of step/ })
    .first()
    .click();
  await press(page, 'Critical', 'checkbox');
  await expect(page.getByRole('img', { name: 'Saved' })).toBeVisible();
  await capture('builder-step-open');
  await press(page, 'Change photo');
  await capture('builder-photo-menu');
  await press(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await capture('builder-camera');
  await press(page, 'Close');
  await press(page, 'Add safety note');
  await capture('builder-note-levels');
  await press(page, /^Warning/);
  await getInput(page, 'Warning note').last().fill('The return line can be at 80 °C.');
  await capture('builder-step-note');
  const openStepLabel = await page
    .getByRole('button', { name: /^Tools for step/, expanded: true })
    .getAttribute('aria-label');
  await press(page, String(openStepLabel).replace('Tools for', 'Move or delete'));
  await capture('builder-step-menu');
  await press(page, 'Delete step');
  await capture('builder-delete-with-note');
  await press(page, /Delete it and keep/);
  await expect(page.getByText(/Step \d+ deleted/)).toBeVisible();
  await capture('builder-step-deleted');
});

test('builder details', async ({ page, device, capture }) => {
  await openBuilder(page, device, 'OPS-002');
  await press(page, 'Details', 'tab');
  await capture('builder-details');
  await getInput(page, 'Code').fill('loto-003');
  await expect(page.getByRole('button', { name: /^Use OPS/ })).toBeVisible();
  await capture('builder-code-taken');
  await press(page, /^Use OPS/);
  await press(page, 'Add link reference');
  await getInput(page, 'Web address').last().fill('plant intranet');
  await getInput(page, 'Link label').last().fill('Chiller manual');
  await page.getByRole('button', { name: 'Add photo reference' }).scrollIntoViewIfNeeded();
  await capture('builder-references');
});

test('builder safety', async ({ page, device, capture }) => {
  await openBuilder(page, device, 'LOTO-003');
  await expect(page.getByText('Rev 3 is in review')).toBeVisible();
  await capture('builder-locked-in-review');
  await press(page, 'Open review');
  await press(page, /^Withdraw/);
  await press(page, /^Withdraw/);
  await expect(page.getByText(/withdrawn/i).first()).toBeVisible();
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/edit`);
  await expect(getInput(page, 'Step 1')).toBeVisible();
  await capture('builder-steps-sections');
  await press(page, 'Safety', 'tab');
  await capture('builder-safety');
  await getInput(page, 'Verification of E-1').scrollIntoViewIfNeeded();
  await capture('builder-energy-sources');
});

test('builder submission', async ({ page, device, capture }) => {
  await openBuilder(page, device, 'SAF-002');
  await press(page, 'Safety', 'tab');
  await press(page, 'Submit for review');
  await expect(page.getByText('One thing to fix first')).toBeVisible();
  await capture('builder-blocked');
  await device.restart(`/sop/${device.getSopId('OPS-002')}/edit`);
  await press(page, 'Submit for review');
  await expect(getInput(page, 'What changed, and why?')).toBeVisible();
  await capture('builder-change-summary');
});

test('builder states', async ({ page, device, capture }) => {
  await openBuilder(page, device, 'MNT-001');
  await expect(page.getByText(/^Returned by/)).toBeVisible();
  await capture('builder-returned');
  await device.setDiskFull(true);
  await getInput(page, 'Step 1').fill('Stop the conveyor and lock out DS-4.');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('builder-save-failed');
  await press(page, 'Back');
  await expect(page.getByText(/are not saved yet/)).toBeVisible();
  await capture('builder-left-unsaved');
  await device.setDiskFull(false);
  await device.restart(`/sop/${device.getSopId('LOTO-001')}/edit`);
  await expect(page.getByText('Rev 1 is approved')).toBeVisible();
  await capture('builder-locked-approved');
  await device.restart(`/sop/${device.getSopId('OPS-001')}/edit`);
  await expect(page.getByText('This procedure is archived')).toBeVisible();
  await capture('builder-locked-archived');
});

test('builder with the longest content', async ({ page, device, capture }) => {
  await createLockout(page, device, /Blank/);
  await getInput(page, 'Title').fill(
    'Replacing the return-line filter element on hydraulic power unit HPU-2 at the north end of the press line, building no 4',
  );
  await getInput(page, 'Code').fill('LOTO-HPU2-NORTH-0001');
  await getInput(page, 'Equipment').fill(
    'Hydraulic power unit HPU-2, rated 3,000 psi, fed from MCC-14 at 480 V',
  );
  await capture('builder-longest-details');

  await press(page, 'Add step');
  const stepTexts = Array.from(
    { length: 200 },
    (_, index) => `Bleed the line at valve V-${index + 1} to 40 psi.`,
  );
  await getInput(page, 'Step 1').fill(stepTexts.join('\n'));
  await expect(getInput(page, 'Step 200')).toBeVisible();
  await press(page, 'Add check');
  await getInput(page, 'Check 1 of step 200').fill('Gauge PI-200 on the return line reads 40 psi or less');
  await press(page, 'Add a reading to check 1 of step 200');
  await getInput(page, 'Minimum').fill('50');
  await getInput(page, 'Maximum').fill('40');
  await press(page, 'Save');
  await waitForText(page, 'This is above the maximum.');
  await capture('builder-reading-invalid');

  await getInput(page, 'Minimum').fill('0');
  await press(page, 'Save');
  await press(page, 'Add step');
  await waitForText(page, 'This procedure already has 200 steps.');
  await capture('builder-longest-steps');
});

test('builder for a procedure in Trash', async ({ page, device, capture }) => {
  await openBuilder(page, device, 'MNT-003');
  await waitForText(page, 'This procedure is in Trash');
  await capture('builder-locked-trash');
});
