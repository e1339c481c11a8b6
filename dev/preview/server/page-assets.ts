import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
};

interface PageAsset {
  fileName: string;
  contentType: string;
  contents: Uint8Array;
}

/** Bundles, in memory, what Metro does not: the page around the phone, the screen's CSS and the SQLite worker. */
export async function buildPageAssets(): Promise<PageAsset[]> {
  const { outputFiles } = await build({
    absWorkingDir: PREVIEW_DIRECTORY,
    entryPoints: [
      './src/page/index.html',
      './src/page/icon.svg',
      './src/page/page.css',
      './src/page/page.ts',
      './src/device/screen.css',
      './src/device/sqlite-worker.ts',
      '@sqlite.org/sqlite-wasm/sqlite3.wasm',
    ],
    loader: { '.html': 'copy', '.svg': 'copy', '.wasm': 'copy', '.ttf': 'copy' },
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    format: 'esm',
    write: false,
  });
  return outputFiles.map((file) => ({
    fileName: path.basename(file.path),
    contentType: CONTENT_TYPES[path.extname(file.path)] ?? 'application/octet-stream',
    contents: file.contents,
  }));
}
