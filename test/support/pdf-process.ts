import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const COMMAND_PATH = join(__dirname, 'pdf-command.ts');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The call is synchronous, so the fake timers of a waiting test cannot run out meanwhile. */
function runPdfCommand(commandName: 'render' | 'extract', input: string | Uint8Array) {
  return execFileSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, commandName], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export async function renderPdfInChildProcess(html: string) {
  return new Uint8Array(runPdfCommand('render', html));
}

export function extractPageTextsInChildProcess(pdf: Uint8Array): string[] {
  return JSON.parse(runPdfCommand('extract', pdf).toString());
}
