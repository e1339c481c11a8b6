import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import {
  DatabaseUnreachableError,
  selectDevAi,
  startDevServer,
  type DevAi,
  type DevServer,
} from '@sop/dev-server';
import { startFakeMicrosoftServer } from '@sop/fakes';
import { findChromiumExecutable } from '@sop/fakes/chromium';
import { createExpoEnvironment, PREVIEW_DIRECTORY, startPreviewServer } from '@sop/preview/server';
import concurrently from 'concurrently';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const MAX_PORT = 65_535;
const POLL_INTERVAL_MS = 200;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function isPortTaken(port: number, host: string | undefined): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') return true;
    throw error;
  }
  await once(server.close(), 'close');
  return false;
}

async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithMessage(`${variableName} "${process.env[variableName]}" is not a port from 1 to ${MAX_PORT}.`);
  }
  // macOS and Windows let a wildcard listener share its port with a loopback listener, so check both.
  if ((await isPortTaken(port, undefined)) || (await isPortTaken(port, 'localhost'))) {
    exitWithMessage(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

async function waitForMetro(metroUrl: string): Promise<void> {
  // The request is refused until Metro listens.
  const isRunning = (): Promise<boolean> =>
    fetch(`${metroUrl}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isRunning())) await delay(POLL_INTERVAL_MS);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function requireChromium(): void {
  try {
    findChromiumExecutable();
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    exitWithMessage(`${error.message} The preview renders PDFs with it.`);
  }
}

/** Returns the error when PostgreSQL cannot be used, since the app runs without the server. */
async function startTeamServer(
  port: number,
  inboxPort: number,
  ai: DevAi,
): Promise<DevServer | DatabaseUnreachableError> {
  try {
    // A phone reaches the server over the network, as it does Metro.
    return await startDevServer({ port, inboxPort, host: '0.0.0.0', ...ai.serverOptions });
  } catch (error) {
    if (error instanceof DatabaseUnreachableError) return error;
    throw error;
  }
}

requireChromium();
const previewPort = await resolvePort('PREVIEW_PORT', 8090);
const previewMetroPort = await resolvePort('PREVIEW_METRO_PORT', previewPort + 1);
const serverPort = await resolvePort('SERVER_PORT', previewPort + 2);
const inboxPort = await resolvePort('INBOX_PORT', previewPort + 3);
const microsoftPort = await resolvePort('MICROSOFT_PORT', previewPort + 4);
const metroPort = await resolvePort('METRO_PORT', 8081);

const ai = await selectDevAi(process.env).catch((error: unknown) => exitWithMessage(String(error)));
const teamServer = await startTeamServer(serverPort, inboxPort, ai);
const startFailure =
  teamServer instanceof Error ? `${teamServer.message}\nThen run npm run dev again.` : null;
const serverUrl = `http://localhost:${serverPort}`;
const lanServerUrl = `http://${findLanAddress()}:${serverPort}`;
const inboxUrl = `http://127.0.0.1:${inboxPort}`;

const microsoftServer = await startFakeMicrosoftServer(microsoftPort);

const previewMetroUrl = `http://localhost:${previewMetroPort}`;
await startPreviewServer(
  previewPort,
  { metroUrl: previewMetroUrl },
  { serverUrl, inboxUrl, microsoft: microsoftServer.createConfig(), startFailure },
);

const env = createExpoEnvironment();
const { result } = concurrently(
  [
    {
      name: 'phone',
      cwd: MOBILE_DIRECTORY,
      env: { ...env, EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL || lanServerUrl },
      command: `expo start --dev-client --port ${metroPort}`,
    },
    {
      name: 'preview',
      cwd: PREVIEW_DIRECTORY,
      env,
      command: `expo start --localhost --port ${previewMetroPort}`,
    },
  ],
  { prefix: 'name', prefixColors: ['cyan', 'magenta'], killOthersOn: ['success', 'failure'] },
);

async function stopAndExit(exitCode: number): Promise<never> {
  if (!(teamServer instanceof Error)) await teamServer.close();
  process.exit(exitCode);
}

// concurrently ends both commands on Ctrl-C, and has already printed which command failed.
void result.then(
  () => stopAndExit(0),
  () => stopAndExit(1),
);

const serverLines =
  startFailure === null
    ? [
        `Team server               ${serverUrl}, or ${lanServerUrl} from a phone`,
        `Mail inbox                ${inboxUrl}`,
        `Transcriber               ${ai.transcriberDescription}`,
        `Drafter                   ${ai.drafterDescription}`,
      ]
    : [
        '',
        'The team server is not running, so the app works on the device only.',
        ...startFailure.split('\n'),
      ];

await waitForMetro(previewMetroUrl);
console.log(`
  Browser preview           http://localhost:${previewPort}/preview/
  Metro for a phone build   http://${findLanAddress()}:${metroPort}
  Fake OneDrive             ${microsoftServer.url}, for the preview only
  ${serverLines.join('\n  ')}

  The first load builds the bundle. Ctrl-C stops everything.
`);
