import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Expo keeps Metro's cache in the temporary directory, where all checkouts would share it. */
function createCheckoutTemporaryDirectory(): string {
  const checkoutHash = createHash('sha256')
    .update(import.meta.url)
    .digest('hex')
    .slice(0, 12);
  const directory = path.join(tmpdir(), `sop-builder-${checkoutHash}`);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/**
 * Returns the variables that keep Expo CLI from contacting Expo's servers, downloading its debugger,
 * opening a browser, writing a tsconfig.json and using another checkout's cache.
 */
export function createExpoEnvironment(): Record<string, string> {
  const temporaryDirectory = createCheckoutTemporaryDirectory();
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    BROWSER: 'none',
    // Node reads TEMP on Windows and TMPDIR elsewhere.
    TMPDIR: temporaryDirectory,
    TEMP: temporaryDirectory,
  };
}
