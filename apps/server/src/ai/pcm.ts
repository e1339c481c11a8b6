/** Decoded audio is mono, signed 16-bit little-endian PCM at this rate, which is what Whisper expects. */
export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = (SAMPLE_RATE_HZ * BYTES_PER_SAMPLE) / 1000;

const WAV_HEADER_BYTE_COUNT = 44;
const RIFF_PREFIX_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

export function encodeWav(pcm: Buffer): Buffer<ArrayBuffer> {
  const header = Buffer.alloc(WAV_HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTE_COUNT - RIFF_PREFIX_BYTE_COUNT + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  header.writeUInt16LE(PCM_FORMAT_TAG, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}
