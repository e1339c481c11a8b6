import type { HttpRequest, HttpResponse } from '@sop/client';
import { fetch } from 'expo/fetch';

/** On Android, expo/fetch resolves with the bytes received so far when the connection breaks during the body. */
async function readCompleteBody(response: Response): Promise<ArrayBuffer> {
  const body = await response.arrayBuffer();
  // With a content encoding, the header counts the compressed bytes.
  const contentLength = response.headers.has('content-encoding')
    ? null
    : response.headers.get('content-length');
  if (contentLength !== null && body.byteLength < Number(contentLength)) {
    throw new Error(`The response ended after ${body.byteLength} of ${contentLength} bytes`);
  }
  return body;
}

/** Android blocks plain HTTP in a release build, but iOS allows it to IP addresses and .local names. */
export function isHttpsRequired(): boolean {
  return !__DEV__;
}

/** expo/fetch passes bytes to native code directly. React Native's own fetch converts them to base64 in JavaScript. */
export async function sendRequest(url: string, request: HttpRequest): Promise<HttpResponse> {
  if (isHttpsRequired() && !/^https:/i.test(url)) throw new Error('url must use HTTPS in a release build');

  const response = await fetch(url, {
    ...request,
    // expo/fetch has no `cache` option, and both platforms give it a disk cache.
    headers: { ...request.headers, 'cache-control': 'no-cache, no-store' },
    credentials: 'omit',
  });
  return {
    status: response.status,
    headers: response.headers,
    text: () => response.text(),
    arrayBuffer: () => readCompleteBody(response),
  };
}
