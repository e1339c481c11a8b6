import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';

import { getVisibleText, pressButton, type Phone } from './team-actions';

/** Starts on an SOP. */
export async function chooseSopAction({ page }: Phone, label: string) {
  await pressButton(page, 'More actions');
  // A banner behind the sheet can have a button of the same name.
  await page.getByRole('button', { name: label, exact: true }).last().click();
}

/** Starts on "Read and sign", and ends on the SOP. */
async function signRevision({ page }: Phone, revisionNumber = 1) {
  await pressButton(page, `Sign rev ${revisionNumber}`);
  await expect(getVisibleText(page, `You signed rev ${revisionNumber}`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible();
}

/** Starts and ends on an approved SOP. */
export async function acknowledgeSop(phone: Phone, revisionNumber = 1) {
  await chooseSopAction(phone, 'Read and sign');
  await signRevision(phone, revisionNumber);
}

/** Starts on a lockout's "Record review" form. */
export async function fillInspection({ page }: Phone, employeeNames: string[], findings = '') {
  await page.getByLabel('Machine or equipment').fill('Pump P-3');
  await page.getByLabel('Employees included').fill(employeeNames.join('\n'));
  await page.getByRole('radio', { name: /^Reviewed, no change/ }).click();
  await page.getByLabel('Findings').fill(findings);
}

/** Presses the button named `buttonName`, and returns the bytes of the file that it shares. */
async function readSharedFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download', { timeout: 60_000 });
  await pressButton(page, buttonName);
  return readFile(await (await downloadPromise).path());
}

/** Starts on an SOP, and ends on its "Audit report" screen. Returns the PDF's text, on one line. */
export async function readAuditReport({ page }: Phone) {
  await pressButton(page, 'History');
  await pressButton(page, 'Audit report');
  return (await extractPdfPageTexts(await readSharedFile(page, 'Share PDF'))).join(' ');
}
