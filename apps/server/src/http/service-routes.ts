import swagger from '@fastify/swagger';
import type { Endpoint } from '@sop/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { registerEndpoint } from './register-endpoint';

const HEALTH_ENDPOINT = {
  method: 'GET',
  url: '/health',
  isPublic: true,
  summary: 'Answers 200 when the database can be reached, and 503 otherwise.',
  response: z.object({ status: z.literal('ok') }),
} as const satisfies Endpoint;

/** Serves the description of every route that is registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'SOP Builder', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, async () => app.swagger());
}

export function registerHealthRoute(app: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(
    app,
    HEALTH_ENDPOINT,
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' as const };
    },
    { logLevel: 'warn' },
  );
}
