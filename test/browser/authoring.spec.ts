import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const LONG_PRESS_MS = 500;

function getStepInput(page: Page, stepNumber: number) {
  return page.getByRole('textbox', { name: `Step ${stepNumber}`, exact: true });
}

async function expectStepTexts(page: Page, expectedTexts: string[]) {
  await expect(page.getByRole('tab', { name: `Steps ${expectedTexts.length}` })).toBeVisible();
  for (const [index, text] of expectedTexts.entries())
    await expect(getStepInput(page, index + 1)).toHaveValue(text);
}

async function pasteIntoFirstStep(page: Page, text: string) {
  await expect(getStepInput(page, 1)).toBeFocused();
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('ControlOrMeta+V');
}

function getHandle(page: Page, stepNumber: number) {
  return page.getByRole('button', { name: `Move or delete step ${stepNumber}` });
}

async function getHandleCenter(page: Page, stepNumber: number) {
  const box = await getHandle(page, stepNumber).boundingBox();
  if (!box) throw new Error(`The handle of stepNumber ${stepNumber} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragStep(page: Page, fromNumber: number, toNumber: number) {
  // The list scrolls to the last edited step, which on a small screen moves this handle out of view.
  await waitUntilSaved(page);
  await getHandle(page, fromNumber).hover();
  const start = await getHandleCenter(page, fromNumber);
  const end = await getHandleCenter(page, toNumber);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(end.x, end.y + 10 * Math.sign(toNumber - fromNumber), { steps: 30 });
  await page.mouse.up();
}

function waitUntilSaved(page: Page) {
  return expect(page.getByRole('img', { name: 'Saved', exact: true })).toBeVisible();
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page, device }) => {
  await device.launch('empty');
  await page.getByRole('button', { name: /Blank/ }).click();
  await page.getByRole('button', { name: 'Lockout/tagout' }).click();
  await page.getByRole('button', { name: 'Add step' }).click();
});

test('makes one step per pasted line', async ({ page }) => {
  await pasteIntoFirstStep(page, '1. Stop the pump.\r\n\r\n2. Close V-31.\r\n2.5 bar is the limit.\r\n');

  await expectStepTexts(page, ['Stop the pump.', 'Close V-31.', '2.5 bar is the limit.']);
});

test('continues in a new step after Enter', async ({ page }) => {
  await page.keyboard.type('Stop the pump.\nClose V-31.', { delay: 30 });

  await expectStepTexts(page, ['Stop the pump.', 'Close V-31.']);
});

test('keeps a dragged order after a restart', async ({ page, device }) => {
  await pasteIntoFirstStep(page, 'Lock DS-12.\nStop the pump.\nOpen DS-12.\nTry the start button.');
  const expectedTexts = ['Stop the pump.', 'Open DS-12.', 'Lock DS-12.', 'Try the start button.'];

  await dragStep(page, 1, 3);
  await expectStepTexts(page, expectedTexts);
  await waitUntilSaved(page);
  await device.restart(new URL(page.url()).pathname);

  await expectStepTexts(page, expectedTexts);
});

test('drags a step that an insertion has shifted', async ({ page }) => {
  await pasteIntoFirstStep(page, 'Stop.\nOpen.\nLock.\nTry.');
  await getStepInput(page, 1).fill('Stop.\nWait.');
  await page.getByRole('button', { name: 'Tools for step 2' }).click();

  await dragStep(page, 5, 3);

  await expectStepTexts(page, ['Stop.', 'Wait.', 'Try.', 'Open.', 'Lock.']);
});

test('keeps the sheet that a double tap opens', async ({ page }) => {
  await page.getByRole('button', { name: 'Move or delete step 1' }).dblclick();

  await page.getByRole('button', { name: 'Insert step below' }).click();

  await expectStepTexts(page, ['', '']);
});

test.describe('after a step is added at the end of a long procedure', () => {
  test.beforeEach(async ({ page, device }) => {
    await pasteIntoFirstStep(
      page,
      Array.from({ length: 199 }, (_, index) => `Check bolt ${index + 1}.`).join('\n'),
    );
    await expect(page.getByRole('tab', { name: 'Steps 199' })).toBeVisible();
    await waitUntilSaved(page);
    await device.restart(new URL(page.url()).pathname);
    await page.getByRole('button', { name: 'Add step' }).click();
  });

  test('scrolls to it', async ({ page }) => {
    await expect(getStepInput(page, 200)).toBeFocused();
    await expect(getStepInput(page, 200)).toBeInViewport();
  });

  test('shows earlier steps on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Show from step 175' }).click();

    await expect(getStepInput(page, 175)).toHaveValue('Check bolt 175.');
  });

  test('drags the step under the finger', async ({ page }) => {
    await page.getByRole('button', { name: 'Tools for step 200' }).click();

    await dragStep(page, 199, 198);

    await expect(getStepInput(page, 198)).toHaveValue('Check bolt 199.');
  });
});
