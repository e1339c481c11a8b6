import { readFile } from 'node:fs/promises';

import { decodeDocxQrCode } from '../../support/docx-qr-code';
import { pressButton, type Phone } from './team-actions';

/** Starts on the Library. */
export async function scanFromLibrary({ page, device }: Phone, text: string) {
  await device.setCameraPermission('granted');
  await pressButton(page, 'Scan a QR code');
  await device.scanQrCode(text);
}

/** Exports a sample SOP, by default its approved revision, and returns the text of the code on its pages. */
export async function exportPageCode({ page, device }: Phone, code: string, revisionName?: RegExp) {
  await device.restart(`/sop/${device.getSopId(code)}/export`);
  if (revisionName) {
    await page.getByRole('button', { name: /Change revision/ }).click();
    await page.getByRole('radio', { name: revisionName }).click();
  }
  await page.getByRole('radio', { name: /DOCX/ }).click();
  const downloadPromise = page.waitForEvent('download', { timeout: 90_000 });
  await pressButton(page, 'Share DOCX');
  return decodeDocxQrCode(await readFile(await (await downloadPromise).path()));
}
