import { AI_ENDPOINTS, AUDIO_CONTENT_TYPES, type AudioFormat } from '@sop/domain';

import type { TestMember } from './test-users';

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
