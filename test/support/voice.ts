import { listVoiceCaptures } from '@sop/client';
import type { SopContent } from '@sop/domain';
import { createDraftSop } from '@sop/fakes';
import { act } from 'expo-router/testing-library';

import { openSop, type TestDevice } from './authoring';
import { advanceTime, createTestDevice } from './render-app';

/** Opens `screenName` on an empty lockout draft, unless `overrides` fill it. */
export async function openVoiceDraft(
  screenName: 'interview' | 'capture' | 'edit',
  arrangeDevice: (device: TestDevice) => unknown = () => {},
  overrides: Partial<SopContent> = {},
) {
  const device = await createTestDevice();
  await arrangeDevice(device);
  const sopId = await createDraftSop(device.client, { title: '', steps: [], ppeItems: [], ...overrides });
  const { voice } = device.state;
  return {
    ...(await openSop(device, sopId, screenName)),
    voice,
    listCaptures: () => listVoiceCaptures(device.client, sopId),
    /** Says each utterance, with a pause after it. */
    async say(...utterances: string[]) {
      for (const utterance of utterances) await runOnDevice(() => voice.hear(utterance));
    },
  };
}

/** Raises a device event, and lets the work that it starts finish. */
export async function runOnDevice(raiseEvent: () => void) {
  await act(async () => raiseEvent());
  await advanceTime(10);
}
