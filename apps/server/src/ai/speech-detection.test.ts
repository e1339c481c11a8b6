import { createHash } from 'node:crypto';

import { createPcm, getSpeechLikeSample } from '@sop/dev-server/testing';
import { MAX_VOICE_NOTE_MS } from '@sop/domain';
import { expect, it } from 'vitest';

import { mayContainSpeech } from './speech-detection';

/** Returns the same samples, from -1 to 1, in every run. */
function createWhiteNoise() {
  const bytes = createHash('shake128', { outputLength: MAX_VOICE_NOTE_MS * 16 }).digest();
  let index = 0;
  return () => bytes.readInt8(index++) / 128;
}

function createRumble() {
  const getNoise = createWhiteNoise();
  let sample = 0;
  return () => (sample = 0.99 * sample + 0.02 * getNoise());
}

it.each([
  ['silence', () => () => 0],
  ['white noise', createWhiteNoise],
  ['rumble', createRumble],
  ['mains hum', () => (time) => Math.sin(2 * Math.PI * 60 * time) / 2],
  ['a single click', () => (time) => (time === 5 ? 1 : 0)],
])('finds no speech in 3 minutes of %s', (_description, createSignal) => {
  expect(mayContainSpeech(createPcm(MAX_VOICE_NOTE_MS, createSignal()))).toBe(false);
});

it('finds no speech in an empty recording', () => {
  expect(mayContainSpeech(Buffer.alloc(0))).toBe(false);
});

it('finds quiet speech', () => {
  expect(mayContainSpeech(createPcm(2000, (time) => getSpeechLikeSample(time) / 200))).toBe(true);
});

it('finds speech under louder noise', () => {
  const getNoise = createWhiteNoise();

  const pcm = createPcm(2000, (time) => getSpeechLikeSample(time) / 2 + getNoise() / 4);

  expect(mayContainSpeech(pcm)).toBe(true);
});

it('finds one syllable in 3 minutes of noise', () => {
  const getNoise = createWhiteNoise();
  const getSyllable = (time) => (time >= 60 && time < 60.25 ? getSpeechLikeSample(time) : 0);

  const pcm = createPcm(MAX_VOICE_NOTE_MS, (time) => getSyllable(time) + getNoise() / 20);

  expect(mayContainSpeech(pcm)).toBe(true);
});
