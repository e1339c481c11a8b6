import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { buildDocxWithPhoto, MIXER_MARKDOWN, PDF_TEXT } from '../../support/import-files';

/** The path is relative to the repository's root, where Playwright runs. */
const PNG_PATH = 'apps/mobile/assets/icon.png';

function buildFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function buildImportFiles() {
  return {
    mixer: buildFile('WI-204 mixer cleaning.md', MIXER_MARKDOWN),
    filter: buildFile('Filter change.docx', await buildDocxWithPhoto(await readFile(PNG_PATH))),
    pdf: buildFile('Boiler blowdown.pdf', PDF_TEXT),
  };
}

export async function chooseFiles(page: Page, files: ReturnType<typeof buildFile>[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (more )?files/ }).click();
  await (await fileChooser).setFiles(files);
}
