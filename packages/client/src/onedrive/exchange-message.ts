import type { z } from 'zod';

import { BackupError } from '../backup/backup-error';
import type { HttpRequest, SessionDependencies } from '../dependencies';
import { runWithTimeout } from '../server/run-with-timeout';
import { parseJsonBody } from '../server/send-request';

const BASE_TIMEOUT_MS = 30_000;
/** 160 kbit/s. A slower transfer times out. */
const MIN_BYTES_PER_MS = 20;

export interface MicrosoftRequest extends Omit<HttpRequest, 'signal'> {
  url: string;
  signal?: AbortSignal | undefined;
  /** The size of the uploaded or downloaded file, which extends the timeout. */
  transferBytes?: number;
}

export interface MicrosoftResponse {
  status: number;
  retryAfter: string | null;
  body: Uint8Array;
}

/** Resolves with the whole response, whatever its status. */
export async function exchangeMessage(
  fetch: SessionDependencies['fetch'],
  { url, signal, transferBytes = 0, ...request }: MicrosoftRequest,
): Promise<MicrosoftResponse> {
  const timeoutMs = BASE_TIMEOUT_MS + transferBytes / MIN_BYTES_PER_MS;
  try {
    return await runWithTimeout(timeoutMs, signal, async (requestSignal) => {
      const response = await fetch(url, { ...request, signal: requestSignal });
      const body = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, retryAfter: response.headers.get('retry-after'), body };
    });
  } catch {
    // The platform's message can quote the URL, and a download URL is a credential.
    throw new BackupError('unreachable', `${request.method} request got no complete response`);
  }
}

export function readJson(body: Uint8Array): unknown {
  return parseJsonBody(new TextDecoder().decode(body));
}

export function parseResponse<Body>(schema: z.ZodType<Body>, response: MicrosoftResponse): Body {
  const result = schema.safeParse(readJson(response.body));
  if (result.success) return result.data;
  throw new BackupError('storage_failed', `response with status ${response.status} has an invalid body`);
}
