import { apiErrorSchema, isApiErrorReason } from '@sop/domain';

import type { HttpRequest, HttpResponse, SessionDependencies } from '../dependencies';
import { runWithTimeout } from './run-with-timeout';
import { ServerError } from './server-error';

export interface RequestOptions<Result> extends Omit<HttpRequest, 'signal'> {
  url: string;
  timeoutMs: number;
  signal?: AbortSignal | undefined;
  readBody(response: HttpResponse): Promise<Result>;
}

/** Returns undefined when `text` is not JSON, such as the page of a proxy or a captive portal. */
export function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createResponseError(status: number, bodyText: string): ServerError {
  const { data } = apiErrorSchema.safeParse(parseJsonBody(bodyText));
  if (data && isApiErrorReason(data.reason)) return new ServerError(data.reason, data.message);
  if (status === 413) return new ServerError('too_large', 'a proxy refused the request with status 413');
  return new ServerError(
    status >= 500 ? 'unavailable' : 'response_invalid',
    `response has status ${status} and no known reason`,
  );
}

/** Every failure, a timeout or an abort included, rejects with a ServerError. */
export async function sendRequest<Result>(
  fetch: SessionDependencies['fetch'],
  options: RequestOptions<Result>,
): Promise<Result> {
  const { url, timeoutMs, signal, readBody, ...request } = options;
  try {
    return await runWithTimeout(timeoutMs, signal, async (requestSignal) => {
      const response = await fetch(url, { ...request, signal: requestSignal });
      if (response.status >= 300) throw createResponseError(response.status, await response.text());
      return readBody(response);
    });
  } catch (error) {
    throw error instanceof ServerError
      ? error
      : new ServerError('unreachable', `${request.method} request failed: ${String(error)}`);
  }
}
