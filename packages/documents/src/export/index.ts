export { exportDocx } from './docx/export-docx';
export { createExportFileName } from './file-name';
export { exportPdf } from './pdf/export-pdf';
export { ExportCancelledError } from './progress';
export type * from './types';
