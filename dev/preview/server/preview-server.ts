import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import { renderPdfWithChromium } from '@sop/fakes/chromium';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';

import { ONEDRIVE_REDIRECT_PATH, SERVER_INFO_PATH, type ServerInfo } from '../src/device/server-info';
import { buildPageAssets } from './page-assets';

/** The HTML of an export carries its photos as base64. */
const MAX_PDF_REQUEST_BYTES = 256 * 1024 * 1024;
/** Metro answers only when the bundle is built, which takes minutes with a cold cache on a slow machine. */
const METRO_TIMEOUT_MS = 10 * 60_000;
const LOCAL_HOSTNAME_PATTERN = /^(127\.0\.0\.1|([\w-]+\.)?localhost)$/;

const pdfRequestSchema = z.object({ html: z.string() });

/** Where the app's web build comes from: a running Metro, or the output of `expo export`. */
type AppSource = { metroUrl: string } | { exportDirectory: string };

async function addPageRoutes(server: FastifyInstance): Promise<void> {
  for (const { fileName, contentType, contents } of await buildPageAssets()) {
    const url = fileName === 'index.html' ? '/preview/' : `/preview/${fileName}`;
    server.get(url, (_request, reply) => reply.type(contentType).send(contents));
  }
  server.get('/preview', (_request, reply) => reply.redirect('/preview/'));
}

function addPdfRoute(server: FastifyInstance): void {
  server.post('/preview/pdf', { bodyLimit: MAX_PDF_REQUEST_BYTES }, async (request, reply) => {
    const body = pdfRequestSchema.safeParse(request.body);
    if (!body.success) return reply.code(400).send('The body must be JSON with a string "html".');
    return reply.type('application/pdf').send(await renderPdfWithChromium(body.data.html));
  });
}

async function addAppRoutes(server: FastifyInstance, source: AppSource): Promise<void> {
  if ('exportDirectory' in source) {
    await server.register(fastifyStatic, { root: source.exportDirectory });
    server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
    return;
  }
  await server.register(fastifyHttpProxy, {
    upstream: source.metroUrl,
    websocket: true,
    undici: { headersTimeout: METRO_TIMEOUT_MS },
    // Expo rejects a request whose Origin differs from its Host, unless it is exactly "localhost".
    replyOptions: {
      rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
    },
  });
}

/**
 * Serves the preview page, the PDF renderer and the app from one origin, on the loopback interface only.
 * Port 0 selects a free port.
 */
export async function startPreviewServer(
  port: number,
  source: AppSource,
  serverInfo: ServerInfo,
): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  // Another site could otherwise reach this server through DNS rebinding.
  server.addHook('onRequest', async (request, reply) => {
    if (!LOCAL_HOSTNAME_PATTERN.test(request.hostname)) {
      return reply.code(403).send(`Host "${request.hostname}" is not local.`);
    }
  });
  await addPageRoutes(server);
  server.get(SERVER_INFO_PATH, () => serverInfo);
  // The app reads only this page's address. Without the route, a second app would start in the sign-in frame.
  server.get(ONEDRIVE_REDIRECT_PATH, (_request, reply) => reply.type('text/html').send('<!doctype html>'));
  addPdfRoute(server);
  await addAppRoutes(server, source);
  await server.listen({ host: 'localhost', port });
  return server;
}
