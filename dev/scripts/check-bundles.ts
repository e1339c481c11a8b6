/** Compiles the iOS and Android bundles with Hermes, and fails if either contains development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findDevelopmentSources } from './bundle-sources';
import { MOBILE_DIRECTORY, runMobileCommand } from './mobile-cli';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const BYTES_PER_MEGABYTE = 1_000_000;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const exportArguments = ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])];
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn('The Hermes compiler for Linux runs only on x64, so the bundles stay JavaScript.');
  exportArguments.push('--no-bytecode');
}
runMobileCommand('expo', exportArguments);

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB`);
  for (const source of findDevelopmentSources(sources)) {
    console.error(`The ${platform} bundle contains development code: ${source}`);
    process.exitCode = 1;
  }
}
