import { expect, test } from '../browser/support/fixtures';
import {
  approveReview,
  getStepInput,
  launchPair,
  openPendingReview,
  openSop,
  returnToLibrary,
  submitDraft,
  writeDraft,
} from '../browser/support/review-actions';
import {
  addProblemPhoto,
  addReading,
  advanceRunTo,
  enterReading,
  exportRunRecord,
  finishRun,
  handOverRun,
  pressRunButton,
  readToEnd,
  reportProblem,
  startRun,
  stopFailedRun,
} from '../browser/support/run-actions';
import { pressButton } from '../browser/support/team-actions';

const READING = { text: 'DC bus voltage', unit: 'V', minimum: '-0,5', maximum: '0.5' };

test('a failed reading and a problem, in a team', async ({ createDevice }, testInfo) => {
  const { author, teammate } = await launchPair(createDevice);
  await writeDraft(author);
  await getStepInput(author.page, 2).focus();
  await author.page.getByRole('checkbox', { name: 'Critical' }).click();
  await addReading(author.page, 2, READING);
  await author.capture('builder-reading');
  await author.page.getByRole('button', { name: /^Limits of check 1/ }).click();
  await author.page.getByRole('textbox', { name: 'Minimum' }).fill('2');
  await author.page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(author.page.getByText('This is above the maximum.')).toBeVisible();
  await author.capture('builder-reading-limits');
  await author.page.getByRole('textbox', { name: 'Minimum' }).fill(READING.minimum);
  await author.page.getByRole('button', { name: 'Save', exact: true }).click();
  await submitDraft(author);
  await openPendingReview(teammate);
  await approveReview(teammate);

  const { page, device, capture } = teammate;
  await pressButton(page, 'Run checklist');
  await expect(page.getByText(/This phone last synced/)).toBeVisible();
  await capture('run-last-synced');
  await device.setOffline(true);
  await startRun(page);
  await advanceRunTo(page, 'Step 2 of 2');
  await capture('run-reading');

  await device.setCameraPermission('granted');
  await pressButton(page, 'Report a problem');
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('The test point cover is cracked.');
  await addProblemPhoto(page);
  await capture('run-problem-form');
  await page.getByRole('button', { name: 'Report', exact: true }).click();

  await enterReading(page, READING.text, '1,250');
  await expect(page.getByText('Which number is 1,250?')).toBeVisible();
  await capture('run-reading-ambiguous');
  await page.getByRole('button', { name: /^1\.25 V/ }).click();
  await expect(page.getByText(/A critical check failed/)).toBeVisible();
  await capture('run-reading-failed');
  await page.getByRole('button', { name: /^DC bus voltage,/ }).click();
  await expect(page.getByText('Was the failure a mistake?')).toBeVisible();
  await capture('run-change-failure');
  await pressButton(page, 'Cancel');
  await stopFailedRun(page, 'The bus still holds a charge after 10 minutes.');
  await expect(page.getByText('Stopped: critical step 2 failed')).toBeVisible();
  await capture('record-failed');

  await device.setOffline(false);
  await returnToLibrary(author);
  await openSop(author);
  await author.page.getByText('The test point cover is cracked.').scrollIntoViewIfNeeded();
  await expect(author.page.getByRole('img', { name: 'Photo not on this phone yet' })).toBeHidden();
  await author.capture('detail-open-problems');
  await author.page.getByRole('button', { name: /^Resolve/ }).click();
  await author.page.getByRole('textbox', { name: 'What was done?' }).fill('Fitted a new cover.');
  await author.capture('problem-resolve');
  await pressButton(author.page, 'Mark resolved');
  await page.getByText('Fitted a new cover.').scrollIntoViewIfNeeded();
  await capture('record-problem-resolved');
  await exportRunRecord(page, testInfo.outputPath('failed-run-record.pdf'));
});

test('a handover on a solo phone', async ({ page, device, capture }, testInfo) => {
  await device.launch('samples');
  await device.setCameraPermission('granted');
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/run`);
  await startRun(page);
  await advanceRunTo(page, 'Step 4 of 11');
  await handOverRun(page, 'My lock is on DS-12. The valves are still open.');
  await capture('record-handed-over');

  await device.restart(`/sop/${device.getSopId('LOTO-003')}/run`);
  await expect(page.getByText(/handed over a run/)).toBeVisible();
  await capture('run-handover-waiting');
  await device.restart('/records');
  await expect(page.getByText('To finish')).toBeVisible();
  await capture('records-handover');
  await page
    .getByRole('button', { name: /Handed over/ })
    .first()
    .click();
  await pressRunButton(page, 'Continue this run');
  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
  await capture('run-continue');
  await readToEnd(page);
  await pressRunButton(page, 'Continue at step 4');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Night Shift Tech');
  await capture('run-continue-name');
  await pressButton(page, 'Take over');
  await device.setCameraPermission('granted');
  await reportProblem(page, 'The drive door does not latch.', { hasPhoto: true });
  await advanceRunTo(page, 'Summary');
  await capture('run-summary-continued');
  await finishRun(page);
  await capture('record-continued');

  await exportRunRecord(page, testInfo.outputPath('run-record.pdf'));
});
