import { constants as zlibConstants } from 'node:zlib';

import compress from '@fastify/compress';
import { MS_PER_MINUTE } from '@sop/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './account/routes';
import { registerAiRoutes } from './ai/routes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import type { ServerConfig } from './config';
import type { ServerContext } from './context';
import { registerExpiredRowCleanup } from './database/expired-rows';
import { ApiError } from './http/api-error';
import { registerConnectionDraining } from './http/connection-draining';
import { sendError } from './http/error-handler';
import { createLoggerOptions, registerRequestLog, type LogStream } from './http/logging';
import { registerResponseHeaders } from './http/response-headers';
import { registerHealthRoute, registerOpenApi } from './http/service-routes';
import { registerMailSender } from './mail/outbox';
import { registerMediaRoutes } from './media/routes';
import { registerShareRoutes } from './share/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTeamRoutes } from './teams/routes';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** The time in which a request, with its body, must arrive. */
const REQUEST_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const COMPRESSION_THRESHOLD_BYTES = 512;
/** Up to this size, compressing costs the event loop less than passing the work to the thread pool does. */
const MAX_SYNCHRONOUS_COMPRESSION_BYTES = 64 * 1024;

export function createApp(config: ServerConfig, logStream?: LogStream): FastifyInstance {
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify's own 503 has another body than the API's errors. A request that arrives during shutdown is served.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches the URL`);
  });
  return app;
}

export async function registerFeatures(app: FastifyInstance, context: ServerContext): Promise<void> {
  registerConnectionDraining(app);
  registerRequestLog(app);
  registerResponseHeaders(app);
  registerAuthentication(app, context);
  await app.register(compress, {
    // The app compresses no request, and a corrupt one would hang a route that has an async preParsing hook.
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    syncThreshold: MAX_SYNCHRONOUS_COMPRESSION_BYTES,
    brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });
  await registerOpenApi(app);

  registerHealthRoute(app, context);
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerTeamRoutes(app, context);
  registerSyncRoutes(app, context);
  await registerMediaRoutes(app, context);
  await registerShareRoutes(app, context);
  await registerAiRoutes(app, context);

  registerMailSender(app, context);
  registerExpiredRowCleanup(app, context);
}
