import { expect, type Page } from '@playwright/test';

import type { Device } from '../browser/support/device';

/** Presses the last match, which is on the topmost screen or dialog. */
export function press(page: Page, name: string | RegExp, role: 'button' | 'tab' | 'checkbox' = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).last()).toBeVisible();
}

export async function createLockout(
  page: Page,
  device: Device,
  method: RegExp,
  voiceConditions: Parameters<Device['setVoiceConditions']>[0] = {},
) {
  await device.launch('empty');
  await device.setVoiceConditions(voiceConditions);
  await press(page, method);
  await press(page, 'Lockout/tagout');
}
