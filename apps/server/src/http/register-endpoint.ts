import { apiErrorSchema, type Endpoint } from '@sop/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';

/** Binds the schemas of an Endpoint to type parameters, so that a handler's types are inferred from it. */
interface EndpointSchemas<Params, Query, Body, Response> {
  params?: z.ZodType<Params>;
  querystring?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response: z.ZodType<Response>;
}

type EndpointOptions = Pick<
  RouteShorthandOptions,
  'bodyLimit' | 'preParsing' | 'config' | 'compress' | 'logLevel'
>;

/**
 * Registers `endpoint`. `handler` receives parsed `params`, `query` and `body`, and `userId` unless the
 * endpoint is public. To skip response validation, it can send serialized JSON and return `reply`.
 */
export function registerEndpoint<Params, Query, Body, Response>(
  app: FastifyInstance,
  endpoint: Endpoint & EndpointSchemas<Params, Query, Body, Response>,
  handler: (
    request: FastifyRequest<{ Params: Params; Querystring: Query; Body: Body }>,
    reply: FastifyReply,
  ) => Promise<NoInfer<Response> | FastifyReply>,
  options: EndpointOptions = {},
): void {
  const { method, url, summary, isPublic, params, querystring, body, response } = endpoint;
  app.route<{ Params: Params; Querystring: Query; Body: Body }>({
    ...options,
    method,
    url,
    config: { ...options.config, isPublic },
    schema: {
      summary,
      ...(isPublic && { security: [] }),
      ...(params && { params }),
      ...(querystring && { querystring }),
      ...(body && { body }),
      response: { 200: response, default: apiErrorSchema },
    },
    handler,
  });
}
