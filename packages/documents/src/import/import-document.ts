import type { ImportedContent } from '@sop/domain';

import { detectFormat } from './detect-format';
import { readDocx } from './docx/read-docx';
import { extractContent } from './fields/extract-content';
import { ImportError, MAX_FILE_SIZE_BYTES } from './import-error';
import { createProgressReporter, createStageReporter, type ImportOptions } from './progress';
import { createOutline } from './structure/create-outline';
import { readText } from './text/read-text';

/** The part of the whole import that is complete after each stage. */
const STAGE_END_FRACTIONS = { read: 0.8, outline: 0.9 };

export interface ImportFile {
  /** Empty for pasted text. */
  fileName: string;
  bytes: Uint8Array;
}

/** Reads a DOCX, Markdown or plain text file. Rejects with an ImportError for a file that it refuses. */
export async function importDocument(
  { fileName, bytes }: ImportFile,
  options: ImportOptions = {},
): Promise<ImportedContent> {
  if (bytes.length > MAX_FILE_SIZE_BYTES) throw new ImportError('file_too_large');
  const format = detectFormat(fileName, bytes);
  const reportProgress = createProgressReporter(options);
  await reportProgress(0);

  const source =
    format === 'docx'
      ? await readDocx(bytes, createStageReporter(reportProgress, 0, STAGE_END_FRACTIONS.read))
      : readText(fileName, bytes);
  await reportProgress(STAGE_END_FRACTIONS.read);

  const outline = createOutline(source);
  if (outline.title === '' && outline.paragraphs.length + outline.margins.length === 0)
    throw new ImportError('empty');
  await reportProgress(STAGE_END_FRACTIONS.outline);

  const content = extractContent(outline, fileName);
  await reportProgress(1);
  return content;
}
