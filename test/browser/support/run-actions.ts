import { expect, type Page } from '@playwright/test';

/** Exceeds the time for which a run's main button ignores presses after its page appears. */
const TAP_GUARD_WAIT_MS = 800;

export async function pressRunButton(page: Page, name: string | RegExp): Promise<void> {
  const button = page.getByRole('button', { name });
  await expect(button).toBeEnabled();
  await page.waitForTimeout(TAP_GUARD_WAIT_MS);
  await button.click();
}

async function readToEnd(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: 'Read the rest' });
  await page.waitForTimeout(TAP_GUARD_WAIT_MS);
  while (await button.isVisible()) {
    await button.click();
    await page.waitForTimeout(TAP_GUARD_WAIT_MS);
  }
}

export async function startRun(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
  await readToEnd(page);
  await pressRunButton(page, /^Start/);
  await expect(page.getByRole('heading', { name: /^Step 1 of/ })).toBeVisible();
}

/** Passes the unanswered checks of the step on screen and completes it, until the page titled `title` shows. */
export async function advanceRunTo(page: Page, title: string | RegExp): Promise<void> {
  const stepHeading = page.getByRole('heading', { name: /^Step \d+ of/ });
  const unansweredChecks = page.getByRole('checkbox', { name: /Not answered$/ });
  while (!(await page.getByRole('heading', { name: title }).isVisible())) {
    const stepTitle = await stepHeading.innerText();
    for (let count = await unansweredChecks.count(); count > 0; count -= 1) {
      await unansweredChecks.first().click();
      await expect(unansweredChecks).toHaveCount(count - 1);
    }
    await readToEnd(page);
    await pressRunButton(page, 'Done, next');
    await expect(page.getByRole('heading', { name: stepTitle, exact: true })).toBeHidden();
  }
}
