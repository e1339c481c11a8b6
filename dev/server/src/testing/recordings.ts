import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { AI_ENDPOINTS, AUDIO_CONTENT_TYPES, type AudioFormat } from '@sop/domain';
import { withTemporaryDirectory } from '@sop/server';

import type { TestMember } from './test-users';

const AAC_OPTIONS = ['-ac', '1', '-ar', '44100', '-c:a', 'aac', '-b:a', '64k'];
const ENCODER_OPTIONS: Record<AudioFormat, string[]> = {
  // Without its encoder tag, the WAV has the plain 44-byte header.
  wav: ['-ac', '1', '-ar', '16000', '-c:a', 'pcm_s16le', '-bitexact'],
  m4a: AAC_OPTIONS,
  aac: AAC_OPTIONS,
};

/** Encodes the input that `inputOptions` name with ffmpeg, as a phone would record it. */
export function encodeRecording(inputOptions: string[], format: AudioFormat): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) => {
    const outputPath = join(directory, `recording.${format}`);
    await promisify(execFile)('ffmpeg', [
      '-v',
      'error',
      ...inputOptions,
      ...ENCODER_OPTIONS[format],
      outputPath,
    ]);
    return readFile(outputPath);
  });
}

interface UploadOptions {
  format?: AudioFormat;
  signal?: AbortSignal;
}

/** Posts `file` to /ai/transcribe over a real connection, and returns the JSON body, whatever the status. */
export async function postRecording(
  server: { url: string },
  { workspaceId, headers }: Pick<TestMember, 'workspaceId' | 'headers'>,
  file: Buffer,
  { format = 'wav', signal }: UploadOptions = {},
): Promise<unknown> {
  const response = await fetch(`${server.url}${AI_ENDPOINTS.transcribe.url}?workspaceId=${workspaceId}`, {
    method: 'POST',
    headers: { ...headers, 'content-type': AUDIO_CONTENT_TYPES[format] },
    body: new Uint8Array(file),
    signal,
  });
  return response.json();
}
