import { readFile } from 'node:fs/promises';

import { extractPdfPageTexts } from '@sop/fakes/pdf-text';

import { expect, test } from './support/fixtures';

test('downloads the approved revision as a PDF', async ({ page, device }) => {
  await device.launch('samples');
  await page.getByRole('button', { name: /Pump P-3 lockout/ }).click();
  await page.getByRole('button', { name: 'Export or share' }).click();

  const downloadPromise = page.waitForEvent('download', { timeout: 90_000 });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  const download = await downloadPromise;

  const pageTexts = await extractPdfPageTexts(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('LOTO-003 Pump P-3 lockout - Rev 2.pdf');
  expect(pageTexts.join(' ')).toContain('Wait 2 minutes for the drive capacitors to discharge.');
});
