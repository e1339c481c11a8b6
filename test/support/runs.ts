import { answerCheck, completeStep, findUnfinishedRun, startRun } from '@sop/client';
import type { SopContent, Step } from '@sop/domain';
import { buildRunSteps, createApprovedSop } from '@sop/fakes';

import { TAP_GUARD_MS } from '../../apps/mobile/src/features/run/guarded-button';
import { advanceTime, createTestDevice, enterText, press, renderApp, screen } from './render-app';

export const [LOCK_STEP, DRAIN_STEP, VERIFY_STEP] = buildRunSteps();

/** Starts a run, and completes its first step if that is LOCK_STEP. */
export async function createRun(steps: Step[], overrides: Partial<SopContent> = {}) {
  const device = await createTestDevice();
  const { client } = device;
  const sopId = await createApprovedSop(client, { steps, ...overrides });
  await startRun(client, sopId);
  if (steps[0] === LOCK_STEP) {
    await answerCheck(client, sopId, 'tag', 'passed');
    await completeStep(client, sopId, 'lock');
  }
  return { ...device, sopId, getRun: async () => (await findUnfinishedRun(client, sopId))?.run };
}

export async function openRun(steps: Step[], overrides: Partial<SopContent> = {}) {
  const device = await createRun(steps, overrides);
  await renderApp(device, `/sop/${device.sopId}/run`);
  return device;
}

export async function enterReading(checkName: RegExp, text: string) {
  await press(checkName);
  await enterText(/^Reading in/, text);
  await press('Record');
}

/** Presses a run's main button, which ignores presses just after its page appears. */
export async function pressAfterGuard(name: string | RegExp) {
  await screen.findByRole('button', { name });
  await advanceTime(TAP_GUARD_MS);
  await press(name);
}
