export { importDocument, type ImportFile } from './import-document';
export { ImportError, MAX_FILE_SIZE_BYTES, type ImportErrorReason } from './import-error';
export type { ImportOptions } from './progress';
