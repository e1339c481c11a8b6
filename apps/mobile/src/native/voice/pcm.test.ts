import { BYTES_PER_MS, computeLevel, encodeWav, extractPcm, splitPcm } from './pcm';

const PCM = Uint8Array.of(1, 2, 3, 4);

it('writes the header of a 16 kHz mono 16-bit WAV', () => {
  expect(Buffer.from(encodeWav([PCM])).toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100803e0000007d000002001000646174610400000001020304',
  );
});

it('extracts the samples of an unclosed WAV with a filler chunk', () => {
  const header = encodeWav([]);
  const filler = [...Buffer.from('FLLR'), 4, 0, 0, 0, ...Buffer.from('data')];
  const wav = Uint8Array.of(...header.subarray(0, 36), ...filler, ...header.subarray(36), ...PCM);

  expect(extractPcm(wav)).toEqual(PCM);
});

it('drops a partial last sample', () => {
  expect(extractPcm(Uint8Array.of(...encodeWav([PCM]), 5))).toEqual(PCM);
});

it('extracts nothing from a truncated header', () => {
  expect(extractPcm(encodeWav([PCM]).subarray(0, 30))).toHaveLength(0);
});

it.each([
  [0, 0],
  [1036, 0.5],
  [-32768, 1],
])('maps a peak of %d to the level %d', (sample, expectedLevel) => {
  expect(computeLevel(new Uint8Array(Int16Array.of(0, sample).buffer))).toBeCloseTo(expectedLevel);
});

it('splits in the silence before maxDurationMs', () => {
  const pcm = new Uint8Array(30_000 * BYTES_PER_MS).fill(64);
  pcm.fill(0, 15_000 * BYTES_PER_MS, 15_200 * BYTES_PER_MS);

  expect(splitPcm(pcm, 20_000).map((part) => part.length / BYTES_PER_MS)).toEqual([15_100, 14_900]);
});
