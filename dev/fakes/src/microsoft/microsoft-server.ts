import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createFakeMicrosoft, type FakeMicrosoft } from './fake-microsoft';
import { createJsonResponse, type FakeOutcome, type FakeRequest } from './messages';

/** The browser preview has another origin than this server. A phone sends no origin. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1)(:\d+)?$/;
const CORS_HEADERS = {
  'access-control-allow-methods': 'GET, PUT, POST, DELETE',
  'access-control-allow-headers': 'authorization, *',
  'access-control-expose-headers': 'retry-after',
  'access-control-max-age': '600',
};

export interface FakeMicrosoftServer extends FakeMicrosoft {
  url: string;
  close(): Promise<void>;
}

async function listenOnLoopback(server: Server, port: number): Promise<string> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server has no TCP address');
  return `http://127.0.0.1:${address.port}`;
}

async function closeServer(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

/** Lets another process set an account's conditions, or end its sign-ins. */
function answerControlRequest(microsoft: FakeMicrosoft, { url, body }: FakeRequest): FakeOutcome {
  const email = url.searchParams.get('email') ?? '';
  if (url.pathname === '/control/revoke') microsoft.authority.revokeTokens(email);
  else Object.assign(microsoft.getDrive(email), JSON.parse(Buffer.from(body).toString()));
  return createJsonResponse(200, {});
}

async function serveRequest(
  microsoft: FakeMicrosoft,
  origin: string,
  message: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const headers = Object.fromEntries(
    Object.entries(message.headers).map(([name, value]) => [name, String(value)]),
  );
  const url = new URL(origin + message.url);
  const request = { method: message.method ?? 'GET', url, headers, body: await buffer(message) };
  if (headers.origin && !LOOPBACK_ORIGIN_PATTERN.test(headers.origin))
    return void response.writeHead(403).end();
  const corsHeaders = { ...CORS_HEADERS, 'access-control-allow-origin': headers.origin ?? origin };
  if (request.method === 'OPTIONS') return void response.writeHead(204, corsHeaders).end();

  const outcome = url.pathname.startsWith('/control/')
    ? answerControlRequest(microsoft, request)
    : microsoft.answerRequest(request);
  if (outcome === 'lost') response.destroy();
  else response.writeHead(outcome.status, { ...corsHeaders, ...outcome.headers }).end(outcome.body);
}

/** Serves the API on `port` and the downloads on a free port, both on loopback. Its data is in memory. */
export async function startFakeMicrosoftServer(port = 0): Promise<FakeMicrosoftServer> {
  const apiServer = createServer();
  const downloadServer = createServer();
  const apiOrigin = await listenOnLoopback(apiServer, port);
  const downloadOrigin = await listenOnLoopback(downloadServer, 0);
  const microsoft = createFakeMicrosoft(apiOrigin, downloadOrigin);

  function handleRequests(server: Server, origin: string): void {
    server.on('request', (message, response) => {
      serveRequest(microsoft, origin, message, response).catch((error: unknown) =>
        response.writeHead(500).end(String(error)),
      );
    });
  }
  handleRequests(apiServer, apiOrigin);
  handleRequests(downloadServer, downloadOrigin);

  return {
    ...microsoft,
    url: apiOrigin,
    fetch,
    close: async () => void (await Promise.all([closeServer(apiServer), closeServer(downloadServer)])),
  };
}
