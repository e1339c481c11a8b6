import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectText, getStepInput, launchPair } from './support/review-actions';
import { launchMember, launchOwner, pressButton, type Phone } from './support/team-actions';

test.slow();

/** The development server transcribes any speech as "open breaker CB-12 then lock it out and verify zero volts". */
const FIRST_SERVER_STEP = 'Open breaker CB-12.';
const TITLE = 'Conveyor lockout';

function waitForSuccess(page: Page, path: string) {
  return page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().includes(path) && response.ok(),
  );
}

/** Starts on an empty Library, and ends in the Builder. */
async function dictateDraft({ page, device }: Phone) {
  await pressButton(page, 'Voice interview');
  await pressButton(page, 'Maintenance');
  await device.say('skip', 'skip', 'skip', 'skip', 'safety glasses', 'next', 'close valve V-31', 'finish');
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
}

test('the server transcribes and drafts an interview that was recorded offline', async ({ page, device }) => {
  await launchOwner({ page, device });
  await device.setVoiceConditions({ recognitionSupport: 'none' });
  await device.setOffline(true);
  await pressButton(page, 'Voice interview');
  await pressButton(page, 'Maintenance');
  for (const questionNumber of [1, 2, 3, 4, 5]) {
    await expectText({ page, device }, `${questionNumber} of 7`);
    await pressButton(page, 'Skip');
  }
  await expectText({ page, device }, '6 of 7');
  await device.say('words that only the server transcribes');
  await pressButton(page, 'Next');
  await pressButton(page, 'Finish');
  await expectText({ page, device }, 'Awaiting transcription: 1 recording');

  await Promise.all([
    waitForSuccess(page, '/ai/transcribe'),
    waitForSuccess(page, '/ai/draft'),
    device.setOffline(false),
  ]);

  await page.getByRole('tab', { name: /^Steps/ }).click();
  await expect(getStepInput(page, 1)).toHaveValue(FIRST_SERVER_STEP);
});

test('a teammate cannot submit speech that is unconfirmed', async ({ createDevice }) => {
  const { author, teammate } = await launchPair(createDevice, 'Author');
  await dictateDraft(author);
  await teammate.page.getByRole('button', { name: new RegExp(TITLE) }).click();
  await teammate.page.getByRole('button', { name: 'Edit', exact: true }).click();

  await pressButton(teammate.page, 'Submit for review');

  await expectText(teammate, /that came from speech/);
});

for (const role of ['Reader', 'Approver'] as const) {
  test(`the ${role} role is offered no voice controls`, async ({ createDevice }) => {
    const [owner, member] = await Promise.all([createDevice(), createDevice()]);
    await launchOwner(owner);
    await launchMember(owner, member, 'Shift Supervisor', role);
    await expect(member.page.getByRole('button', { name: /voice|New SOP/i })).toHaveCount(0);

    await member.page.getByRole('tab', { name: 'Settings' }).click();

    await expectText(member, 'Account');
    await expect(member.page.getByText('Record only')).toHaveCount(0);
  });
}
