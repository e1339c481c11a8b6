import { createFfmpegDecoder, type Environment } from '@sop/server';

import type { AiOverrides } from './dev-ai-services';
import { createFakeTranscriber } from './fakes';
import { createPocketSphinxTranscriber, verifyPocketSphinxInstallation } from './pocketsphinx-transcriber';

export interface DevAi {
  serverOptions: AiOverrides & { environment: Environment };
  transcriberDescription: string;
  drafterDescription: string;
}

async function selectTranscriber({
  TRANSCRIBER,
  WHISPER_URL,
}: Environment): Promise<AiOverrides & { description: string }> {
  switch (TRANSCRIBER || (WHISPER_URL ? 'whisper' : 'fake')) {
    case 'whisper':
      if (!WHISPER_URL) throw new Error('TRANSCRIBER "whisper" needs WHISPER_URL.');
      return { audioDecoder: createFfmpegDecoder(), description: `whisper.cpp at ${WHISPER_URL}` };
    case 'pocketsphinx':
      await verifyPocketSphinxInstallation();
      return {
        audioDecoder: createFfmpegDecoder(),
        transcriber: createPocketSphinxTranscriber(),
        description: 'PocketSphinx',
      };
    case 'fake':
      return {
        transcriber: createFakeTranscriber(),
        description: 'Canned text. Set WHISPER_URL or TRANSCRIBER=pocketsphinx for a real one.',
      };
    case 'none':
      return { transcriber: null, description: 'None' };
    default:
      throw new Error(`TRANSCRIBER "${TRANSCRIBER}" is not fake, pocketsphinx, whisper or none.`);
  }
}

/** Chooses by TRANSCRIBER and the server's own variables. Rejects when a program that the choice needs is missing. */
export async function selectDevAi(variables: Environment): Promise<DevAi> {
  const { WHISPER_URL, LANGUAGE_MODEL_URL, LANGUAGE_MODEL_NAME, LANGUAGE_MODEL_API_KEY } = variables;
  const { description, ...overrides } = await selectTranscriber(variables);
  await overrides.audioDecoder?.verifyInstallation();
  return {
    serverOptions: {
      ...overrides,
      environment: { WHISPER_URL, LANGUAGE_MODEL_URL, LANGUAGE_MODEL_NAME, LANGUAGE_MODEL_API_KEY },
    },
    transcriberDescription: description,
    drafterDescription: LANGUAGE_MODEL_URL ? `${LANGUAGE_MODEL_NAME} at ${LANGUAGE_MODEL_URL}` : 'Rule-based',
  };
}
