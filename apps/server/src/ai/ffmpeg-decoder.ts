import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { ApiError } from '../http/api-error';
import { BYTES_PER_MS, SAMPLE_RATE_HZ } from './pcm';
import type { AudioDecoder } from './services';
import { withTemporaryDirectory } from './temporary-directory';

const MAX_ALLOCATION_BYTE_COUNT = 64 * 1024 * 1024;

/** An upload is untrusted. Other demuxers, such as those of playlists, open the files and URLs that it names. */
const INPUT_OPTIONS = [
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'wav,mov,aac'],
  ['-codec_whitelist', 'pcm_s16le,pcm_s24le,pcm_s32le,pcm_f32le,aac'],
  ['-threads', '1'],
].flat();

function createDecodeArguments(inputPath: string, maxDurationMs: number): string[] {
  return [
    ['-max_alloc', String(MAX_ALLOCATION_BYTE_COUNT)],
    [...INPUT_OPTIONS, '-i', `file:${inputPath}`],
    ['-map', '0:a:0', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)],
    // -t would trust the file's timestamps; -fs counts the bytes that are written.
    ['-fs', String(maxDurationMs * BYTES_PER_MS)],
    ['-f', 's16le', 'pipe:1'],
  ].flat();
}

/** Standard error is discarded, because it can quote the file's metadata. */
async function runFfmpeg(
  ffmpegArguments: string[],
  signal?: AbortSignal,
): Promise<{ exitCode: number; output: Buffer }> {
  const child = spawn('ffmpeg', ffmpegArguments, {
    stdio: ['ignore', 'pipe', 'ignore'],
    signal,
    killSignal: 'SIGKILL',
  });
  const [output] = await Promise.all([buffer(child.stdout), once(child, 'close')]);
  if (child.exitCode === null) throw new Error(`ffmpeg was ended by ${child.signalCode}`);
  return { exitCode: child.exitCode, output };
}

/** Decodes WAV, M4A and ADTS with the `ffmpeg` on PATH. */
export function createFfmpegDecoder(): AudioDecoder {
  return {
    async verifyInstallation() {
      const { exitCode } = await runFfmpeg(['-version']).catch((error: unknown) => {
        throw new Error(`transcription needs ffmpeg on PATH (${String(error)})`);
      });
      if (exitCode !== 0) throw new Error(`ffmpeg -version exited with code ${exitCode}`);
    },

    // An M4A has its index at the end, so ffmpeg cannot read it from a pipe.
    decodeAudio: (file, { maxDurationMs, signal }) =>
      withTemporaryDirectory(async (directory) => {
        const inputPath = join(directory, 'upload');
        await writeFile(inputPath, file);
        const { exitCode, output } = await runFfmpeg(createDecodeArguments(inputPath, maxDurationMs), signal);
        if (exitCode === 0) return output;
        throw new ApiError(
          'audio_invalid',
          `the body is not WAV, M4A or ADTS (ffmpeg exit code ${exitCode})`,
        );
      }),
  };
}
