export { exportDocx } from './docx/export-docx';
export { createExportFileName } from './file-name';
export { createLabelsFileName, exportLabels, type LabelSheet } from './labels/export-labels';
export { exportPdf } from './pdf/export-pdf';
export { exportPlacard } from './placard/export-placard';
export { ExportCancelledError } from './progress';
export type * from './types';
