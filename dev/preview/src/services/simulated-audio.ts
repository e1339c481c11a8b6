const SAMPLE_RATE = 16_000;
const WORD_SAMPLE_COUNT = 0.3 * SAMPLE_RATE;
const HEADER_BYTE_COUNT = 44;
const CHUNK_HEADER_BYTE_COUNT = 8;
/** RIFF readers skip a chunk that they do not know. */
const TEXT_CHUNK_ID = 'text';

function createSamples(words: string[]): Int16Array {
  return Int16Array.from({ length: Math.max(1, words.length) * WORD_SAMPLE_COUNT }, (_, index) => {
    const letterCount = words[Math.floor(index / WORD_SAMPLE_COUNT)]?.length ?? 0;
    const envelope = Math.sin((Math.PI * (index % WORD_SAMPLE_COUNT)) / WORD_SAMPLE_COUNT) ** 2;
    const frequency = 180 + 20 * letterCount;
    return letterCount === 0
      ? 0
      : 6000 * envelope * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE);
  });
}

/** Returns a playable 16-bit mono WAV with one tone per word. A further chunk holds `speech` for `decodeSpeech`. */
export function encodeSpeech(speech: string): Uint8Array {
  const samples = createSamples(speech.match(/\S+/g) ?? []);
  const encoder = new TextEncoder();
  const text = encoder.encode(speech);
  const textOffset = HEADER_BYTE_COUNT + samples.byteLength;
  const bytes = new Uint8Array(textOffset + CHUNK_HEADER_BYTE_COUNT + text.length + (text.length % 2));
  const view = new DataView(bytes.buffer);

  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - CHUNK_HEADER_BYTE_COUNT, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  // The format chunk: its size, PCM with one channel, samples and bytes per second, 2 bytes and 16 bits per sample.
  [16, 0x0001_0001, SAMPLE_RATE, 2 * SAMPLE_RATE, 0x0010_0002].forEach((value, index) =>
    view.setUint32(16 + 4 * index, value, true),
  );
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer), HEADER_BYTE_COUNT);
  bytes.set(encoder.encode(TEXT_CHUNK_ID), textOffset);
  view.setUint32(textOffset + 4, text.length, true);
  bytes.set(text, textOffset + CHUNK_HEADER_BYTE_COUNT);
  return bytes;
}

export function decodeSpeech(buffer: ArrayBuffer): string {
  const view = new DataView(buffer);
  const textOffset = HEADER_BYTE_COUNT + view.getUint32(40, true);
  const byteCount = view.getUint32(textOffset + 4, true);
  return new TextDecoder().decode(new Uint8Array(buffer, textOffset + CHUNK_HEADER_BYTE_COUNT, byteCount));
}
