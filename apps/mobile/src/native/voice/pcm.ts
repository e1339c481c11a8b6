/** Every recording is mono, 16-bit, little-endian PCM at this rate, which both recognizers read as it is. */
export const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = (SAMPLE_RATE_HZ * BYTES_PER_SAMPLE) / 1000;

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const FORMAT_CHUNK_SIZE = 16;
const WAV_HEADER_SIZE = 44;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const FULL_SCALE_AMPLITUDE = 32_768;
/** The same floor as expo-speech-recognition uses on iOS. */
const LEVEL_RANGE_DB = 60;
const SPLIT_SEARCH_MS = 10_000;
const SPLIT_WINDOW_MS = 200;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** A kill can cut a file in the middle of a sample. */
export function trimPartialSample(pcm: Uint8Array): Uint8Array {
  return pcm.subarray(0, pcm.length - (pcm.length % BYTES_PER_SAMPLE));
}

/** Returns everything after the header of the data chunk, whose size is wrong in a file that was never closed. */
export function extractPcm(wav: Uint8Array): Uint8Array {
  const view = createView(wav);
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= wav.length) {
    const chunkId = String.fromCharCode(...wav.subarray(offset, offset + 4));
    const chunkSize = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_SIZE;
    if (chunkId === 'data') return trimPartialSample(wav.subarray(offset));
    offset += chunkSize + (chunkSize % 2);
  }
  return new Uint8Array(0);
}

export function encodeWav(pcmParts: Uint8Array[]): Uint8Array {
  const pcmSize = pcmParts.reduce((sum, part) => sum + part.length, 0);
  const wav = new Uint8Array(WAV_HEADER_SIZE + pcmSize);
  const view = createView(wav);
  const encoder = new TextEncoder();
  wav.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, wav.length - CHUNK_HEADER_SIZE, true);
  wav.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_SIZE, true);
  view.setUint16(20, PCM_FORMAT_CODE, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  wav.set(encoder.encode('data'), 36);
  view.setUint32(40, pcmSize, true);
  let offset = WAV_HEADER_SIZE;
  for (const part of pcmParts) {
    wav.set(part, offset);
    offset += part.length;
  }
  return wav;
}

/** Maps the peak from -60..0 dBFS to 0..1. */
export function computeLevel(pcm: Uint8Array): number {
  const view = createView(pcm);
  let peak = 0;
  for (let offset = 0; offset + BYTES_PER_SAMPLE <= pcm.length; offset += BYTES_PER_SAMPLE) {
    peak = Math.max(peak, Math.abs(view.getInt16(offset, true)));
  }
  return Math.max(0, 1 + (20 * Math.log10(peak / FULL_SCALE_AMPLITUDE)) / LEVEL_RANGE_DB);
}

/** Splits `pcm` into parts of at most `maxDurationMs`, each cut where its last 10 s have the lowest level. */
export function splitPcm(pcm: Uint8Array, maxDurationMs: number): Uint8Array[] {
  const maxSize = maxDurationMs * BYTES_PER_MS;
  if (pcm.length <= maxSize) return [pcm];
  const windowSize = SPLIT_WINDOW_MS * BYTES_PER_MS;
  let best = { offset: maxSize, level: Infinity };
  for (let offset = maxSize - SPLIT_SEARCH_MS * BYTES_PER_MS; offset < maxSize; offset += windowSize) {
    const level = computeLevel(pcm.subarray(offset, offset + windowSize));
    if (level <= best.level) best = { offset: offset + windowSize / 2, level };
  }
  return [pcm.subarray(0, best.offset), ...splitPcm(pcm.subarray(best.offset), maxDurationMs)];
}
