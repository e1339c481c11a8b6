import { getDraftContent } from '@sop/client';
import type { SopContent } from '@sop/domain';
import { createDraftSop } from '@sop/fakes';

import { advanceTime, createTestDevice, renderApp, screen } from './render-app';

const AUTOSAVE_TIMEOUT_MS = 400;

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export function waitForAutosave() {
  return advanceTime(AUTOSAVE_TIMEOUT_MS);
}

/** Opens `screenName` on `sopId`. `getSavedDraft` waits for the autosave, then reads the database. */
export async function openSop(device: TestDevice, sopId: string, screenName = 'edit') {
  await renderApp(device, `/sop/${sopId}/${screenName}`);
  await screen.findByRole('button', { name: /^(Back|Close)$/ });
  await advanceTime(10);
  async function getSavedDraft() {
    await waitForAutosave();
    return getDraftContent(device.client, sopId);
  }
  return { ...device, sopId, getSavedDraft };
}

/** Opens `screenName` on a new draft that could be submitted, unless `overrides` prevent that. */
export async function openDraft(overrides: Partial<SopContent> = {}, screenName = 'edit') {
  const device = await createTestDevice();
  return openSop(device, await createDraftSop(device.client, overrides), screenName);
}

export function listShownStepTexts() {
  return screen.getAllByLabelText(/^Step \d+$/).map((input) => input.props.value);
}
