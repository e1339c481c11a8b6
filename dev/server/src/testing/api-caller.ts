import { apiErrorSchema, type Endpoint } from '@sop/domain';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import type { z } from 'zod';

export interface EndpointInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

export interface ApiCaller {
  /** Returns the HTTP response, whatever its status. */
  send(endpoint: Endpoint, input?: EndpointInput): Promise<LightMyRequestResponse>;
  /** Returns the parsed response, or rejects with an error that has the API's `reason`. */
  call<Response>(
    endpoint: Omit<Endpoint, 'response'> & { response: z.ZodType<Response> },
    input?: EndpointInput,
  ): Promise<Response>;
}

interface CallerOptions {
  /** The client address that the server sees. Requests are injected, so no socket is opened. */
  ip?: string;
  getHeaders?(): Record<string, string>;
}

export function createApiCaller(app: FastifyInstance, { ip, getHeaders }: CallerOptions = {}): ApiCaller {
  const send: ApiCaller['send'] = ({ method, url }, { params = {}, query, body } = {}) =>
    app.inject({
      method,
      url: url.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(params[name] ?? '')),
      query,
      body,
      headers: getHeaders?.(),
      remoteAddress: ip,
    });

  return {
    send,
    async call(endpoint, input) {
      const response = await send(endpoint, input);
      if (response.statusCode === 200) return endpoint.response.parse(response.json());
      const { reason, message } = apiErrorSchema.parse(response.json());
      throw Object.assign(new Error(`${endpoint.method} ${endpoint.url}: ${reason}: ${message}`), { reason });
    },
  };
}
