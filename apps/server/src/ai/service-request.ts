import type { z } from 'zod';

/** JSON.parse quotes its input in its error, and the input is what a user said. */
export function parseServiceJson<Value>(json: string, schema: z.ZodType<Value>, description: string): Value {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new Error(`${description} is not JSON`);
  }
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${description} does not match its schema`);
  return result.data;
}

interface ServiceRequest extends Pick<RequestInit, 'headers' | 'body' | 'signal'> {
  serviceName: string;
  url: URL;
}

/** Posts to a service that the operator hosts, and returns its parsed response. No error quotes a body. */
export async function postToService<Value>(
  { serviceName, url, ...request }: ServiceRequest,
  responseSchema: z.ZodType<Value>,
): Promise<Value> {
  const response = await fetch(url, { ...request, method: 'POST', redirect: 'error' }).catch(
    (error: unknown) => {
      // The message of fetch's own error is always "fetch failed".
      const cause = error instanceof Error && error.cause ? error.cause : error;
      throw new Error(`${serviceName} could not be reached (${String(cause)})`);
    },
  );
  const body = await response.text();
  if (!response.ok) throw new Error(`${serviceName} answered HTTP ${response.status}`);
  return parseServiceJson(body, responseSchema, `the response of ${serviceName}`);
}
