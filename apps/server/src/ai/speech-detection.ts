import { BYTES_PER_MS, BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from './pcm';

/** Long enough that the level of steady noise varies by less than MIN_RISE_DB, and shorter than a syllable. */
const FRAME_MS = 100;
const FRAME_BYTE_COUNT = FRAME_MS * BYTES_PER_MS;
const FULL_SCALE = 32_768;

/** The band that holds most of the energy of speech. Rumble lies below it, and hiss above. */
const BAND_CENTER_HZ = 700;
const BAND_QUALITY = 0.6;

const NOISE_FLOOR_QUANTILE = 0.1;
const MIN_RISE_DB = 4;
const MIN_LEVEL_DBFS = -65;
const MIN_SPEECH_FRAME_COUNT = 2;

/** Returns a second-order band-pass filter with a peak gain of 0 dB, in transposed direct form II. */
function createBandPassFilter(): (sample: number) => number {
  const angle = (2 * Math.PI * BAND_CENTER_HZ) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) / (2 * BAND_QUALITY);
  const b0 = alpha / (1 + alpha);
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  const state = { first: 0, second: 0 };
  return (sample) => {
    const output = b0 * sample + state.first;
    state.first = state.second - a1 * output;
    state.second = -b0 * sample - a2 * output;
    return output;
  };
}

function measureFrameLevelsDbfs(pcm: Buffer): number[] {
  const filterSample = createBandPassFilter();
  const levels: number[] = [];
  for (let start = 0; start + FRAME_BYTE_COUNT <= pcm.length; start += FRAME_BYTE_COUNT) {
    let energy = 0;
    for (let offset = start; offset < start + FRAME_BYTE_COUNT; offset += BYTES_PER_SAMPLE) {
      energy += filterSample(pcm.readInt16LE(offset) / FULL_SCALE) ** 2;
    }
    levels.push(10 * Math.log10(energy / (FRAME_BYTE_COUNT / BYTES_PER_SAMPLE)));
  }
  return levels;
}

/**
 * Returns false for silence and steady noise, in which recognizers invent words. Any sound that rises above
 * the recording's noise floor counts, because losing speech is worse than transcribing noise.
 */
export function mayContainSpeech(pcm: Buffer): boolean {
  const levels = measureFrameLevelsDbfs(pcm).toSorted((first, second) => first - second);
  const noiseFloor = levels[Math.floor(levels.length * NOISE_FLOOR_QUANTILE)];
  if (noiseFloor === undefined) return false;
  const threshold = Math.max(noiseFloor + MIN_RISE_DB, MIN_LEVEL_DBFS);
  return levels.filter((level) => level >= threshold).length >= MIN_SPEECH_FRAME_COUNT;
}
