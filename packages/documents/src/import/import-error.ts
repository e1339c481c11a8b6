import { MAX_STEP_COUNT } from '@sop/domain';

const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 25 * BYTES_PER_MB;
export const MAX_UNPACKED_SIZE_BYTES = 100 * BYTES_PER_MB;
/** About 400 pages. A phone would run out of memory long before 25 MB of short lines. */
export const MAX_PARAGRAPH_COUNT = 20_000;

/** Each message is for the user, and names the cause and the way out. */
export const IMPORT_ERROR_MESSAGES = {
  pdf: 'This is a PDF, which cannot be imported. Import the Word file that it was made from, or copy its text and paste it.',
  legacy_doc: 'This is an old Word file (.doc). Open it in Word, save it as .docx and import that.',
  encrypted:
    'This file is encrypted with a password. Remove the password in Word, save it and import it again.',
  damaged: 'This file is damaged. Open it in Word, save a new copy as .docx and import that.',
  unsupported_format:
    'This kind of file cannot be imported. Save it as Word (.docx), Markdown or plain text, or copy its text and paste it.',
  not_utf8:
    'This text is not saved as UTF-8. Save it again with the UTF-8 encoding, or copy the text and paste it.',
  empty: 'This document is empty. Choose another file, or paste the text.',
  too_many_steps: `This document has more than ${MAX_STEP_COUNT} steps. Split it into shorter procedures and import each one.`,
  too_long: `This document is too long for one procedure, which has at most ${MAX_STEP_COUNT} steps. Split it into shorter procedures and import each one.`,
  file_too_large: `This file is larger than ${MAX_FILE_SIZE_BYTES / BYTES_PER_MB} MB. Compress its pictures in Word, or split it, and import it again.`,
  unpacked_too_large: `This file is larger than ${MAX_UNPACKED_SIZE_BYTES / BYTES_PER_MB} MB when unpacked. Compress its pictures in Word, or split it, and import it again.`,
  cancelled: 'The import was cancelled.',
};

export type ImportErrorReason = keyof typeof IMPORT_ERROR_MESSAGES;

export class ImportError extends Error {
  override name = 'ImportError';

  constructor(
    readonly reason: ImportErrorReason,
    options?: ErrorOptions,
  ) {
    super(IMPORT_ERROR_MESSAGES[reason], options);
  }
}
