import { expect, it } from 'vitest';

import { selectDevAi } from './select-dev-ai';

it('uses canned text and the rules by default, and says so', async () => {
  expect(await selectDevAi({})).toMatchObject({
    transcriberDescription: expect.stringContaining('Canned text'),
    drafterDescription: 'Rule-based',
  });
});

it('has no transcriber with TRANSCRIBER=none', async () => {
  expect((await selectDevAi({ TRANSCRIBER: 'none' })).serverOptions.transcriber).toBeNull();
});

it.each([
  ['whisper', 'needs WHISPER_URL'],
  ['other', 'is not fake, pocketsphinx, whisper or none'],
])('explains why TRANSCRIBER=%s cannot be used', async (TRANSCRIBER, expectedMessage) => {
  await expect(selectDevAi({ TRANSCRIBER })).rejects.toThrow(expectedMessage);
});
