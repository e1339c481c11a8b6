import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import sharp from 'sharp';

const runCommand = promisify(execFile);

async function runInTemporaryDirectory<Result>(run: (directory: string) => Promise<Result>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sop-pages-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function convertDocxToPdf(docx: Uint8Array) {
  return runInTemporaryDirectory(async (directory) => {
    const docxPath = path.join(directory, 'export.docx');
    await writeFile(docxPath, docx);
    // With its own profile, soffice does not pass the job to a LibreOffice that is already running.
    const profileArgument = `-env:UserInstallation=${pathToFileURL(path.join(directory, 'profile'))}`;
    await runCommand('soffice', [
      profileArgument,
      '--headless',
      '--convert-to',
      'pdf',
      '--outdir',
      directory,
      docxPath,
    ]);
    return readFile(path.join(directory, 'export.pdf'));
  });
}

/** Returns each page as RGBA pixels. */
export function rasterizePages(pdf: Uint8Array, pixelsPerInch: number) {
  return runInTemporaryDirectory(async (directory) => {
    const pdfPath = path.join(directory, 'export.pdf');
    await writeFile(pdfPath, pdf);
    await runCommand('pdftoppm', [
      '-png',
      '-r',
      String(pixelsPerInch),
      pdfPath,
      path.join(directory, 'page'),
    ]);
    const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.png')).sort();
    return Promise.all(
      fileNames.map(async (name) => {
        const { data, info } = await sharp(path.join(directory, name))
          .ensureAlpha()
          .raw()
          .toBuffer({ resolveWithObject: true });
        return { pixels: new Uint8ClampedArray(data), width: info.width, height: info.height };
      }),
    );
  });
}
