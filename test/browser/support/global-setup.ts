import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabaseUrl, dropDatabase, selectDevAi, startDevServer } from '@sop/dev-server';
import { startFakeMicrosoftServer } from '@sop/fakes';
import { createExpoEnvironment, PREVIEW_DIRECTORY, startPreviewServer } from '@sop/preview/server';

function exportPreview(exportDirectory: string): void {
  const expoCliPath = createRequire(PREVIEW_DIRECTORY).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, ...createExpoEnvironment() },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (status !== 0) throw new Error(`expo export exited with status ${status}`);
}

/**
 * Builds and serves the preview, with a team server on a new database and a fake OneDrive, on free ports.
 * Does nothing when PREVIEW_URL names a running preview. Returns the teardown.
 */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sop-preview-'));
  process.once('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
  const exportDirectory = path.join(temporaryDirectory, 'export');
  console.log('Building the preview…');
  exportPreview(exportDirectory);

  const databaseUrl = createTestDatabaseUrl();
  const mediaDirectory = path.join(temporaryDirectory, 'media');
  const { serverOptions } = await selectDevAi({ TRANSCRIBER: 'fake' });
  const teamServer = await startDevServer({
    port: 0,
    inboxPort: 0,
    databaseUrl,
    mediaDirectory,
    ...serverOptions,
  });
  const microsoftServer = await startFakeMicrosoftServer();
  const serverInfo = {
    serverUrl: teamServer.url,
    inboxUrl: teamServer.inboxUrl,
    microsoft: microsoftServer.createConfig(),
    startFailure: null,
  };
  const previewServer = await startPreviewServer(0, { exportDirectory }, serverInfo);
  // Worker processes inherit this environment.
  process.env.PREVIEW_URL = `http://localhost:${new URL(previewServer.listeningOrigin).port}`;

  return async () => {
    await Promise.all([previewServer.close(), teamServer.close(), microsoftServer.close()]);
    await dropDatabase(databaseUrl);
  };
}
