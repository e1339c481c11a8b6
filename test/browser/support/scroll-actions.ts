import type { Locator, Page } from '@playwright/test';

export async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 100_000);
}

/** Scrolls until `element` is at the top of its scroll view. */
export function scrollToTop(element: Locator) {
  return element.evaluate((node) => node.scrollIntoView());
}
