import { BYTES_PER_MS, BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from '@sop/server';

const MAX_SAMPLE_VALUE = 32_767;
const VOWEL_FREQUENCY_HZ = 500;
const SYLLABLE_RATE_HZ = 2;

/** `getSample` returns a value from -1 to 1. */
export function createPcm(durationMs: number, getSample: (timeSeconds: number) => number): Buffer {
  const pcm = Buffer.alloc(durationMs * BYTES_PER_MS);
  for (let index = 0; index < pcm.length / BYTES_PER_SAMPLE; index += 1) {
    pcm.writeInt16LE(
      Math.round(getSample(index / SAMPLE_RATE_HZ) * MAX_SAMPLE_VALUE),
      index * BYTES_PER_SAMPLE,
    );
  }
  return pcm;
}

/** A tone that pulses as syllables do, so that the server does not take it for silence or steady noise. */
export function getSpeechLikeSample(timeSeconds: number): number {
  const envelope = Math.max(0, Math.sin(2 * Math.PI * SYLLABLE_RATE_HZ * timeSeconds));
  return (envelope * Math.sin(2 * Math.PI * VOWEL_FREQUENCY_HZ * timeSeconds)) / 2;
}
