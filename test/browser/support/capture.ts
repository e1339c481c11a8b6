import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getScreenSize, SCREEN_SIZE_NAMES, TEXT_SIZE } from './screen-size';

const STABILITY_INTERVAL_MS = 150;
const MAX_STABILITY_ATTEMPTS = 10;

/** Every WCAG 2.2 A and AA rule runs, except SKIPPED_RULES. */
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SKIPPED_RULES = [
  // These four concern a web page.
  'bypass',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  // These two concern the Tab key. A phone's screen reader scrolls by itself and skips hidden views.
  'aria-hidden-focus',
  'scrollable-region-focusable',
  // axe marks it as experimental. It reads a tab's badge as the start of the tab's visible label.
  'label-content-name-mismatch',
];

/** Returns the first screenshot that equals the one before it, or the last attempt for a screen that keeps moving. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  // An image outside the viewport loads lazily, and so may never complete.
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
    }),
  );
  let screenshot = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

/** A SwitchRow hides its Switch from screen readers, but the browser's input for it stays focusable. */
function isHiddenSwitchInput(ruleId: string, html: string): boolean {
  return ruleId === 'nested-interactive' && html.includes('role="switch"');
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode saves opening a second page; it only affects cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(AXE_TAGS)
    .disableRules(SKIPPED_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !isHiddenSwitchInput(id, html))
      .map((node) => `${id}: ${node.failureSummary} in ${node.html}`),
  );
}

async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForFrames(page);
}

async function setScreenSize(page: Page, sizeName?: string): Promise<void> {
  await page.setViewportSize(getScreenSize(sizeName));
  await waitForFrames(page);
}

function getOutputDirectory(sizeName: string): string {
  const directoryName = TEXT_SIZE === '100' ? sizeName : `${sizeName}-text-${TEXT_SIZE}`;
  return fileURLToPath(new URL(`../../../screenshots/${directoryName}`, import.meta.url));
}

/**
 * Writes `<name>-light.png` and `<name>-dark.png` for each size. An accessibility violation at the first size fails
 * the test at its end.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    const fileName = `${name}-${colorScheme}.png`;
    for (const sizeName of SCREEN_SIZE_NAMES) {
      await setScreenSize(page, sizeName);
      await mkdir(getOutputDirectory(sizeName), { recursive: true });
      await writeFile(path.join(getOutputDirectory(sizeName), fileName), await takeStableScreenshot(page));
    }
    await setScreenSize(page);
    expect.soft(await findAccessibilityViolations(page), `Accessibility of ${fileName}`).toEqual([]);
  }
  await setColorScheme(page, 'light');
}
