/** Renders the app icons and splash images in apps/mobile/assets from mark.svg. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumExecutable } from '@sop/fakes/chromium';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/assets');
const IMAGE_SIZE_PX = 1024;

const TEAL = '#0A5C66';
const CYAN = '#5CD0D8';
const WHITE = '#FFFFFF';

/** Android crops an adaptive icon to any shape that contains the central circle of 66/108 of its width. */
const ADAPTIVE_SCALE = 0.6;

interface IconVariant {
  fileName: string;
  frontColor: string;
  backColor: string;
  background?: string;
  scale?: number;
}

const VARIANTS: IconVariant[] = [
  {
    fileName: 'icon.png',
    frontColor: WHITE,
    backColor: CYAN,
    background: `linear-gradient(#0E7480, ${TEAL})`,
  },
  { fileName: 'icon-dark.png', frontColor: CYAN, backColor: '#17808C' },
  { fileName: 'icon-tinted.png', frontColor: WHITE, backColor: '#8C8C8C', background: '#000000' },
  { fileName: 'adaptive-foreground.png', frontColor: WHITE, backColor: CYAN, scale: ADAPTIVE_SCALE },
  { fileName: 'adaptive-monochrome.png', frontColor: WHITE, backColor: WHITE, scale: ADAPTIVE_SCALE },
  { fileName: 'splash.png', frontColor: TEAL, backColor: CYAN },
  { fileName: 'splash-dark.png', frontColor: CYAN, backColor: '#17808C' },
];

function createIconHtml(markSvg: string, variant: IconVariant): string {
  const { frontColor, backColor, background = 'transparent', scale = 1 } = variant;
  return `<!doctype html>
    <style>
      body { margin: 0; background: ${background}; --front: ${frontColor}; --back: ${backColor} }
      svg { display: block; scale: ${scale} }
    </style>
    ${markSvg}`;
}

const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumExecutable(), args: CHROMIUM_ARGUMENTS });
try {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const variant of VARIANTS) {
    await page.setContent(createIconHtml(markSvg, variant));
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, variant.fileName), omitBackground: true });
  }
} finally {
  await browser.close();
}
