import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT, PREVIEW_DIRECTORY, startPreviewServer } from '@sop/preview/server';

function exportPreview(exportDirectory: string): void {
  const expoCliPath = createRequire(PREVIEW_DIRECTORY).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (status !== 0) throw new Error(`expo export exited with status ${status}`);
}

/** Builds and serves the preview on a free port, unless PREVIEW_URL names a running one. Returns the teardown. */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'sop-preview-'));
  process.once('exit', () => rmSync(exportDirectory, { recursive: true, force: true }));
  console.log('Building the preview…');
  exportPreview(exportDirectory);

  const server = await startPreviewServer(0, { exportDirectory });
  // Worker processes inherit this environment.
  process.env.PREVIEW_URL = `http://localhost:${new URL(server.listeningOrigin).port}`;
  return () => server.close();
}
