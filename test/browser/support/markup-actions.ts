import { expect, type Page } from '@playwright/test';

import { getStepInput } from './review-actions';
import { pressButton } from './team-actions';

/** Starts on the Builder's steps. */
export async function openMarkupEditor(page: Page, stepNumber: number) {
  await getStepInput(page, stepNumber).focus();
  await pressButton(page, `Mark up: Photo of step ${stepNumber}`);
  // A trial click waits until the dialog takes touches.
  await page.getByRole('button', { name: 'Done' }).click({ trial: true });
}

export async function addLabel(page: Page, text: string) {
  await pressButton(page, 'Add label');
  await page.getByRole('textbox', { name: 'Label text' }).fill(text);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit label' })).toBeVisible();
}

export async function getShapeBox(page: Page, name: string) {
  const box = await page
    .getByRole('button', { name: `Select: ${name}` })
    .last()
    .boundingBox();
  if (!box) throw new Error(`shape "${name}" is not on screen`);
  return box;
}

/** Drags the shape by its centre. */
export async function dragShape(page: Page, name: string, offsetX: number, offsetY: number) {
  const { x, y, width, height } = await getShapeBox(page, name);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 4 });
  await page.mouse.up();
}
