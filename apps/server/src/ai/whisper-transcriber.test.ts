import { startHttpStub } from '@sop/dev-server/testing';
import { expect, it, onTestFinished } from 'vitest';

import { createWhisperTranscriber } from './whisper-transcriber';

const PCM = Buffer.from([1, 2, 3, 4]);

async function startWhisper(body = '{"text":""}', statusCode = 200) {
  const whisper = await startHttpStub(body, statusCode);
  onTestFinished(() => whisper.close());
  return whisper;
}

function transcribeAudio(url, equipmentTags = []) {
  const { signal } = new AbortController();
  return createWhisperTranscriber(url).transcribeAudio({ pcm: PCM, equipmentTags, signal });
}

it('posts the audio as a 16 kHz WAV', async () => {
  const whisper = await startWhisper();

  await transcribeAudio(whisper.url);

  const form = await whisper.requests[0].message.formData();
  const wav = Buffer.from(await form.get('file').arrayBuffer());
  expect([wav.toString('ascii', 8, 12), wav.readUInt32LE(24), wav.subarray(44)]).toEqual([
    'WAVE',
    16_000,
    PCM,
  ]);
});

it.each([
  [['CB-12', 'P-3'], 'CB-12, P-3'],
  [[], ''],
])('sends the tags %j as the prompt %j', async (equipmentTags, expectedPrompt) => {
  const whisper = await startWhisper();

  await transcribeAudio(whisper.url, equipmentTags);

  expect((await whisper.requests[0].message.formData()).get('prompt')).toBe(expectedPrompt);
});

it.each([
  ['', '/inference'],
  ['/speech/transcribe', '/speech/transcribe'],
])('posts for the configured path %j to %s', async (configuredPath, expectedPath) => {
  const whisper = await startWhisper();

  await transcribeAudio(whisper.url + configuredPath);

  expect(whisper.requests[0].path).toBe(expectedPath);
});

it.each([
  [' Open the valve.\n Then wait.\n', 'Open the valve. Then wait.'],
  [' [BLANK_AUDIO]\n', ''],
  [' [ Silence ].\n ♪♪\n', ''],
  [
    ' Open the valve. [BLANK_AUDIO]\n (engine running)\n *clang*\n >> Then wait.\n',
    'Open the valve. Then wait.',
  ],
  [' Open the breaker (not the red one) first.\n', 'Open the breaker (not the red one) first.'],
])('converts the text %j to %j', async (text, expectedText) => {
  const whisper = await startWhisper(JSON.stringify({ text }));

  expect(await transcribeAudio(whisper.url)).toBe(expectedText);
});

it.each([
  ['{"error":"failed to process audio"}', 200, 'whisper.cpp failed: failed to process audio'],
  ['File Not Found (/inference)', 404, 'whisper.cpp answered HTTP 404'],
  ['Open the valve.', 200, 'the response of whisper.cpp is not JSON'],
  ['{}', 200, 'the response of whisper.cpp does not match its schema'],
])('rejects the response %s with status %i', async (body, statusCode, expectedMessage) => {
  const whisper = await startWhisper(body, statusCode);

  await expect(transcribeAudio(whisper.url)).rejects.toThrow(new Error(expectedMessage));
});

it('names the cause when whisper.cpp is not running', async () => {
  const whisper = await startHttpStub('');
  await whisper.close();

  await expect(transcribeAudio(whisper.url)).rejects.toThrow('ECONNREFUSED');
});
