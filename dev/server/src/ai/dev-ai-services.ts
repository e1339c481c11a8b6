import { createAiServices, type AiConfig, type AiServices } from '@sop/server';

import { createFakeAudioDecoder } from './fakes';

export type AiOverrides = Partial<AiServices>;

/** The transcriber and the drafter default to the configured ones, and the decoder to a fake that needs no ffmpeg. */
export function createDevAiServices(config: AiConfig, overrides: AiOverrides): AiServices {
  const configuredServices = createAiServices(config);
  const {
    audioDecoder = createFakeAudioDecoder(),
    transcriber = configuredServices.transcriber,
    drafter = configuredServices.drafter,
  } = overrides;
  return { audioDecoder, transcriber, drafter };
}
