import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pressLastButton } from './support/press-last-button';

function getStepInput(page: Page, stepNumber: number) {
  return page.getByRole('textbox', { name: `Step ${stepNumber}`, exact: true });
}

test.beforeEach(async ({ page, device }) => {
  await device.launch('empty');
  await pressLastButton(page, /Voice interview/);
  await pressLastButton(page, 'Maintenance');
  await device.say('skip', 'skip', 'skip', 'skip', 'skip');
});

test('drafts spoken steps and plays their recording', async ({ page, device }) => {
  await device.say('stop the pump', 'next', 'close valve V-31', 'finish');

  await expect(getStepInput(page, 1)).toHaveValue('Stop the pump.');
  await expect(getStepInput(page, 2)).toHaveValue('Close valve V-31.');
  await pressLastButton(page, 'Play recording');
  await expect(page.getByRole('button', { name: 'Stop playing' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Stop playing' })).toBeHidden();
  await expect(page.getByText('cannot be played')).toBeHidden();
});

test('loses no word when the app is killed in mid-sentence', async ({ page, device }) => {
  await device.say('stop the pump', 'next', 'close valve…');
  await page.getByText('0:02 / 3:00').waitFor();

  await device.restart(new URL(page.url()).pathname);
  await device.say('V-31', 'finish');

  await expect(getStepInput(page, 2)).toHaveValue('Close valve V-31.');
});

test('fits the tools of a step in one row of 48-point targets', async ({ page, device }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await device.say('stop the pump', 'finish');
  await pressLastButton(page, 'Tools for step 1');
  await page.getByRole('checkbox', { name: 'Critical' }).click();

  const dictateBox = await page.getByRole('button', { name: 'Dictate step' }).boundingBox();
  const criticalBox = await page.getByRole('checkbox', { name: 'Critical' }).boundingBox();

  expect(criticalBox?.y).toBe(dictateBox?.y);
  expect(dictateBox?.width).toBeGreaterThanOrEqual(48);
  expect(dictateBox?.height).toBeGreaterThanOrEqual(48);
});
