import { expect, type Page } from '@playwright/test';

/** Exceeds the time for which a run's main button ignores presses after its page appears. */
const TAP_GUARD_WAIT_MS = 800;

export async function pressRunButton(page: Page, name: string | RegExp): Promise<void> {
  const button = page.getByRole('button', { name });
  await expect(button).toBeEnabled();
  await page.waitForTimeout(TAP_GUARD_WAIT_MS);
  await button.click();
}

export async function readToEnd(page: Page): Promise<void> {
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

interface ReadingDraft {
  text: string;
  unit: string;
  minimum: string;
  maximum: string;
}

/** Starts in the Builder, on a step without checks whose tools are shown. */
export async function addReading(page: Page, stepNumber: number, reading: ReadingDraft): Promise<void> {
  await page.getByRole('button', { name: 'Add check' }).click();
  await page.getByRole('textbox', { name: `Check 1 of step ${stepNumber}` }).fill(reading.text);
  await page.getByRole('button', { name: `Add a reading to check 1 of step ${stepNumber}` }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill(reading.unit);
  await page.getByRole('textbox', { name: 'Minimum' }).fill(reading.minimum);
  await page.getByRole('textbox', { name: 'Maximum' }).fill(reading.maximum);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Limits of check 1/ })).toBeVisible();
}

/** Types `text` as the reading of the check `checkText`, on the step on screen. */
export async function enterReading(page: Page, checkText: string, text: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${checkText},`) }).click();
  await page.getByRole('textbox', { name: /^Reading/ }).fill(text);
  await page.getByRole('button', { name: 'Record', exact: true }).click();
}

/** Starts in the "Report a problem" form. The camera permission must be granted. */
export async function addProblemPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
}

export async function reportProblem(page: Page, note: string, { hasPhoto = false } = {}): Promise<void> {
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill(note);
  if (hasPhoto) await addProblemPhoto(page);
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await expect(page.getByRole('button', { name: `Remove: ${note}` })).toBeVisible();
}

async function expectRecord(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Run record' })).toBeVisible();
}

/** Starts on a step whose critical check has failed, and ends on the run's record. */
export async function stopFailedRun(page: Page, reason: string): Promise<void> {
  await pressRunButton(page, 'Stop the run');
  await page.getByRole('textbox', { name: 'Why are you stopping?' }).fill(reason);
  await page.getByRole('button', { name: 'Stop and record' }).click();
  await expectRecord(page);
}

/** Passes the remaining checks, signs the summary, and ends on the run's record. */
export async function finishRun(page: Page): Promise<void> {
  await advanceRunTo(page, 'Summary');
  await pressRunButton(page, 'Finish run');
  await expectRecord(page);
}

/** Starts on a step, and ends on the run's record. */
export async function handOverRun(page: Page, note: string): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Hand over to the next shift/ }).click();
  await page.getByRole('textbox', { name: 'Note for the next shift' }).fill(note);
  await page.getByRole('button', { name: 'Hand over', exact: true }).click();
  await expectRecord(page);
}

/** Starts on a run's record. */
export async function exportRunRecord(page: Page, outputPath: string): Promise<void> {
  const downloadPromise = page.waitForEvent('download');
  await pressRunButton(page, 'Export PDF record');
  await (await downloadPromise).saveAs(outputPath);
}
