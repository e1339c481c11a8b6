import { z } from 'zod';

/** A JSON route. The server registers it and the client calls it from this one description. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a key of `params`. */
  url: string;
  summary: string;
  /** A public route needs no access token. */
  isPublic?: true;
  params?: z.ZodType<Record<string, string>>;
  querystring?: z.ZodType<Record<string, string | number | undefined>>;
  body?: z.ZodType;
  response: z.ZodType;
}

export const emptyResponseSchema = z.object({});
