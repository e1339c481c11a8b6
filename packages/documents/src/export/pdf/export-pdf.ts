import { createPrintModel } from '../create-model';
import { listSectionPhotos } from '../load-photos';
import type { PrintModel } from '../model';
import type { ExportDocument, PdfExportOptions } from '../types';
import { printPdf } from './print-pdf';
import { renderBody } from './render-body';

/** Prints a document that consists of the standard blocks. */
export function printModelPdf(model: PrintModel, options: PdfExportOptions): Promise<Uint8Array> {
  const photos = listSectionPhotos(model.sections);
  return printPdf({ ...model, photos, renderBody: (getPhotoUrl) => renderBody(model, getPhotoUrl) }, options);
}

export function exportPdf(document: ExportDocument, options: PdfExportOptions): Promise<Uint8Array> {
  return printModelPdf(createPrintModel(document), options);
}
