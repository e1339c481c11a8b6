// Jest cannot load playwright-core and pdf.js in its React Native environment, so pdf-process.ts runs this file.
import { buffer } from 'node:stream/consumers';

import { renderPdfWithChromium } from '@sop/fakes/chromium';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';

const input = await buffer(process.stdin);
process.stdout.write(
  process.argv[2] === 'render'
    ? await renderPdfWithChromium(input.toString())
    : JSON.stringify(await extractPdfPageTexts(input)),
);
