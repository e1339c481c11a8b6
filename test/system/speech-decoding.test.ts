import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { createTeam, encodeRecording, postRecording, startTestServer } from '@sop/dev-server/testing';
import { BYTES_PER_MS, createFfmpegDecoder } from '@sop/server';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { SPEECH_INPUT } from './speech-sample';

const SPEECH_DURATION_MS = 2786;
const RIFF_LENGTH_OFFSET = 4;
const DATA_LENGTH_OFFSET = 40;

const audioDecoder = createFfmpegDecoder();
const transcriber = { transcribeAudio: vi.fn(async () => 'text') };
const server = await startTestServer({ audioDecoder, transcriber });
afterAll(() => server.close());
afterEach(() => {
  vi.resetAllMocks();
  vi.unstubAllEnvs();
});
const owner = await createTeam(await server.signIn());

const wav = await encodeRecording(SPEECH_INPUT, 'wav');

async function getDecodedDurationMs(file, maxDurationMs = 60_000) {
  const pcm = await audioDecoder.decodeAudio(file, { maxDurationMs, signal: new AbortController().signal });
  return pcm.length / BYTES_PER_MS;
}

const generateRecording = (source, format) => encodeRecording(['-f', 'lavfi', '-i', source], format);
const truncateToHalf = (file) => file.subarray(0, Math.floor(file.length / 2));

async function createDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'sop-decoding-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

describe('formats', () => {
  it.each(['wav', 'm4a', 'aac'])('decodes all of a recording in the format %s', async (format) => {
    const durationMs = await getDecodedDurationMs(await encodeRecording(SPEECH_INPUT, format));

    expect(Math.abs(durationMs - SPEECH_DURATION_MS)).toBeLessThan(100);
  });

  it('decodes all of a WAV whose lengths were never written', async () => {
    const file = Buffer.from(wav);
    for (const offset of [RIFF_LENGTH_OFFSET, DATA_LENGTH_OFFSET]) file.writeUInt32LE(0, offset);

    expect(await getDecodedDurationMs(file)).toBeCloseTo(SPEECH_DURATION_MS, 0);
  });

  it('decodes a truncated ADTS file up to its end', async () => {
    const file = truncateToHalf(await encodeRecording(SPEECH_INPUT, 'aac'));

    expect(await getDecodedDurationMs(file)).toBeGreaterThan(SPEECH_DURATION_MS * 0.4);
  });

  it.each([
    ['text', async () => Buffer.from('This is not audio.')],
    ['an M4A without its index', async () => truncateToHalf(await encodeRecording(SPEECH_INPUT, 'm4a'))],
    ['audio in another container', () => encodeRecording([...SPEECH_INPUT, '-f', 'caf'], 'wav')],
  ])('answers audio_invalid for %s', async (_description, createFile) => {
    expect((await postRecording(server, owner, await createFile())).reason).toBe('audio_invalid');
  });
});

describe('duration', async () => {
  const longRecording = await generateRecording('anullsrc=duration=600', 'm4a');

  it('answers audio_too_long for a small file of 10 minutes', async () => {
    expect((await postRecording(server, owner, longRecording, { format: 'm4a' })).reason).toBe(
      'audio_too_long',
    );
  });

  it('stops decoding at maxDurationMs', async () => {
    expect(await getDecodedDurationMs(longRecording, 5000)).toBeLessThan(6000);
  });
});

describe('recordings without speech', () => {
  it.each([
    ['anullsrc=duration=5', 'wav'],
    ['anoisesrc=color=pink:duration=20:seed=1', 'm4a'],
    ['anoisesrc=color=brown:duration=20:seed=1', 'aac'],
    ['sine=frequency=120:duration=5', 'aac'],
  ])('returns empty text for %s as %s without calling the transcriber', async (source, format) => {
    const file = await generateRecording(source, format);

    expect(await postRecording(server, owner, file, { format })).toEqual({ text: '' });
    expect(transcriber.transcribeAudio).not.toHaveBeenCalled();
  });

  it('returns empty text for a WAV that has only its header', async () => {
    expect(await postRecording(server, owner, wav.subarray(0, DATA_LENGTH_OFFSET + 4))).toEqual({ text: '' });
  });
});

describe('clean-up', () => {
  it.each([
    ['a recording', wav],
    ['an invalid file', Buffer.from('This is not audio.')],
  ])('leaves no temporary file of %s', async (_description, file) => {
    const directory = await createDirectory();
    vi.stubEnv('TMPDIR', directory);

    await postRecording(server, owner, file);

    expect(await readdir(directory)).toEqual([]);
  });

  it('kills an ffmpeg that hangs, and removes its file, when the client disconnects', async () => {
    const [programDirectory, temporaryDirectory] = [await createDirectory(), await createDirectory()];
    const pidPath = join(programDirectory, 'pid');
    const script = `#!/bin/sh\ntrap '' TERM\necho $$ > '${pidPath}'\nexec sleep 100\n`;
    await writeFile(join(programDirectory, 'ffmpeg'), script, { mode: 0o755 });
    await writeFile(pidPath, '');
    vi.stubEnv('PATH', programDirectory + delimiter + process.env.PATH);
    vi.stubEnv('TMPDIR', temporaryDirectory);
    const connection = new AbortController();
    const response = postRecording(server, owner, wav, { signal: connection.signal });
    const pid = await vi.waitUntil(async () => Number(await readFile(pidPath, 'utf8')), 20_000);

    connection.abort();

    await expect(response).rejects.toThrow('aborted');
    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 20_000);
    await expect.poll(() => readdir(temporaryDirectory), { timeout: 20_000 }).toEqual([]);
  });
});
