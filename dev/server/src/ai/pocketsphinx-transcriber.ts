import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { withTemporaryDirectory, type Transcriber } from '@sop/server';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const UTTERANCE_ID = 'audio';
/** A hypothesis ends with "(<utterance id> <score>)". */
const HYPOTHESIS_SUFFIX_PATTERN = /\([^()]*\)\s*$/;

async function recognizePcm(pcm: Buffer, signal?: AbortSignal): Promise<string> {
  return withTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, `${UTTERANCE_ID}.raw`), pcm);
    await writeFile(join(directory, 'control'), `${UTTERANCE_ID}\n`);
    const options = [
      ['-hmm', join(MODEL_DIRECTORY, 'en-us')],
      ['-lm', join(MODEL_DIRECTORY, 'en-us.lm.bin')],
      ['-dict', join(MODEL_DIRECTORY, 'cmudict-en-us.dict')],
      ['-adcin', 'yes', '-cepdir', '.', '-cepext', '.raw', '-ctl', 'control'],
      // PocketSphinx's own silence removal cuts off quiet words.
      ['-remove_silence', 'no'],
      ['-hyp', 'hypothesis', '-logfn', 'log'],
    ].flat();
    await promisify(execFile)('pocketsphinx_batch', options, { cwd: directory, signal });
    const hypothesis = await readFile(join(directory, 'hypothesis'), 'utf8');
    return hypothesis.replace(HYPOTHESIS_SUFFIX_PATTERN, '').trim();
  });
}

/** Rejects unless the program runs and loads its model. */
export async function verifyPocketSphinxInstallation(): Promise<void> {
  await recognizePcm(Buffer.alloc(0)).catch((cause: unknown) => {
    throw new Error("PocketSphinx needs Debian's packages pocketsphinx and pocketsphinx-en-us.", { cause });
  });
}

/** Real recognition for development and tests. It is too inaccurate for users, and ignores the equipment tags. */
export function createPocketSphinxTranscriber(): Transcriber {
  return { transcribeAudio: ({ pcm, signal }) => recognizePcm(pcm, signal) };
}
