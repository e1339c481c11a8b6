import { formatSopLink } from '@sop/domain';

import { acknowledgeSop, readAuditReport } from './support/control-actions';
import { expect, test } from './support/fixtures';
import {
  approveReview,
  expectText,
  launchPair,
  openPendingReview,
  openSop,
  SOP_TITLE,
  submitDraft,
  takeStepPhoto,
  waitUntilSynced,
  writeDraft,
} from './support/review-actions';
import { addReading, advanceRunTo, enterReading, startRun, stopFailedRun } from './support/run-actions';
import { launchMember, pressButton } from './support/team-actions';

const ENERGY_SOURCES = [
  { type: 'Electrical', label: 'E-1', magnitude: '480 V', isolationPoint: 'Disconnect DS-12' },
  { type: 'Water', label: 'W-1', magnitude: '60 psi', isolationPoint: 'Suction valve V-31' },
];
const READING = { text: 'DC bus voltage', unit: 'V', minimum: '0', maximum: '0.5' };

async function addEnergySources({ page }) {
  await page.getByRole('tab', { name: 'Safety' }).click();
  for (const { type, label, magnitude, isolationPoint } of ENERGY_SOURCES) {
    await pressButton(page, 'Add energy source');
    await pressButton(page, type);
    await page.getByLabel(`Magnitude of ${label}`).fill(magnitude);
    await page.getByLabel(`Isolation point of ${label}`).fill(isolationPoint);
  }
}

async function markUpStepPhoto({ page }) {
  await pressButton(page, 'Change photo');
  await pressButton(page, 'Mark up');
  await pressButton(page, 'Add circle');
  await pressButton(page, 'Done');
}

async function writeLockout(author) {
  await writeDraft(author);
  await author.page.getByRole('checkbox', { name: 'Critical' }).click();
  await addReading(author.page, 2, READING);
  await takeStepPhoto(author, 1);
  await markUpStepPhoto(author);
  await addEnergySources(author);
}

test('a lockout is written, approved, scanned, signed and failed offline, and the audit report shows it', async ({
  createDevice,
}) => {
  test.setTimeout(360_000);
  const { author: owner, teammate: approver } = await launchPair(createDevice);
  const [author, reader] = await Promise.all([createDevice(), createDevice()]);
  await launchMember(owner, author, 'Electrician', 'Author');
  await launchMember(owner, reader, 'Line Operator', 'Reader');
  await writeLockout(author);
  await submitDraft(author);
  await openPendingReview(approver);
  await approveReview(approver);
  const [, sopId] = /\/sop\/([\w-]+)/.exec(approver.page.url());

  await expectText(reader, SOP_TITLE);
  await waitUntilSynced(reader);
  await reader.device.restart();
  await reader.device.setOffline(true);
  await reader.device.setCameraPermission('granted');
  await pressButton(reader.page, 'Scan a QR code');
  await reader.device.scanQrCode(formatSopLink({ sopId, copy: null }));
  await expectText(reader, 'Suction valve V-\u206031');
  await acknowledgeSop(reader);
  await pressButton(reader.page, 'Run checklist');
  await startRun(reader.page);
  await expect(
    reader.page.getByRole('button', { name: 'Photo of step 1, marked with: Circle' }).last(),
  ).toBeVisible();
  await advanceRunTo(reader.page, 'Step 2 of 2');
  await enterReading(reader.page, READING.text, '7,2');
  await stopFailedRun(reader.page, 'The bus still holds a charge.');
  await reader.device.setOffline(false);
  await waitUntilSynced(reader);

  await waitUntilSynced(owner);
  await owner.device.restart();
  await openSop(owner);
  const reportText = await readAuditReport(owner);

  expect(reportText).toContain('Edited by Electrician');
  expect(reportText).toContain('480 V, Disconnect DS-12');
  expect(reportText).toContain('60 psi, Suction valve V-31');
  expect(reportText).toContain('1 marked up');
  expect(reportText).toMatch(/Shift Supervisor Approved SHA-256 [0-9a-f]{8}/);
  expect(reportText).toContain('Line Operator Read and understood');
  expect(reportText).toContain('Line Operator Critical step failed at step 2');
  expect(reportText).toContain('DC bus voltage: Failed · 7.2 V (typed "7,2"). Limits: 0 to 0.5 V');
  expect(reportText).toContain('Reason: The bus still holds a charge.');
});
