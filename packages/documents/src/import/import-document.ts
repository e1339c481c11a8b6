import type { ImportedContent } from '@sop/domain';

import { ImportError, MAX_FILE_SIZE_BYTES } from './import-error';
import { reportProgress, type ImportOptions } from './progress';

export interface ImportFile {
  fileName: string;
  bytes: Uint8Array;
}

export async function importDocument(
  { bytes }: ImportFile,
  options: ImportOptions = {},
): Promise<ImportedContent> {
  if (bytes.length > MAX_FILE_SIZE_BYTES) throw new ImportError('file_too_large');
  await reportProgress(options, 0);
  throw new ImportError('unsupported_format');
}
