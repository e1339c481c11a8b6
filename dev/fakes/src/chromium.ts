import { statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const WINDOWS_ROOT_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];
const WINDOWS_RELATIVE_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];

/** Playwright's default arguments already turn off background networking, component updates and sync. */
export const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic'];

function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

function joinPaths(directories: string[], relativePaths: string[]): string[] {
  return directories.flatMap((directory) => relativePaths.map((name) => path.join(directory, name)));
}

/** Returns `CHROMIUM_PATH`, or else the first browser on `PATH` or in a default macOS or Windows location. */
export function findChromiumExecutable(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!isFile(configuredPath)) throw new Error(`CHROMIUM_PATH "${configuredPath}" is not a file.`);
    return configuredPath;
  }

  const searchDirectories = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
  const windowsRoots = WINDOWS_ROOT_VARIABLES.flatMap((name) => process.env[name] ?? []);
  const executablePath = [
    ...joinPaths(searchDirectories, EXECUTABLE_NAMES),
    ...MACOS_PATHS,
    ...joinPaths(windowsRoots, WINDOWS_RELATIVE_PATHS),
  ].find(isFile);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Prints self-contained `html` at the size of its `@page` rule. Scripts and network requests are blocked. */
export async function renderPdfWithChromium(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch({
    executablePath: findChromiumExecutable(),
    args: CHROMIUM_ARGUMENTS,
    // The caller owns the process's signals. Playwright's exit handler still ends the browser.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', (route) => route.abort());
    await page.emulateMedia({ media: 'print' });
    // The load event fires after every image has loaded.
    await page.setContent(html, { waitUntil: 'load' });
    await page.evaluate('document.fonts.ready');
    return new Uint8Array(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
  } finally {
    await browser.close();
  }
}
