import type { Page } from '@playwright/test';

/** A covered screen stays in the page, and can have a button of the same name. The last one is on top. */
export function pressLastButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}
