import { createPrintModel } from '../create-model';
import { loadPhotos } from '../load-photos';
import type { PrintModel } from '../model';
import { reportCompletion, startStage } from '../progress';
import { PAGE_LAYOUTS } from '../theme';
import type { ExportDocument, PageLayout, PdfExportOptions } from '../types';
import { createDataUrl } from './data-url';
import { renderHtmlPage } from './html';
import { renderBody } from './render-body';
import { stampPages } from './stamp-pages';
import { renderStyleSheet } from './style-sheet';

/** The photos and the HTML are local to this function, so they can be freed before the stamp. */
async function printBody(
  model: PrintModel,
  layout: PageLayout,
  options: PdfExportOptions,
): Promise<Uint8Array> {
  const getPhotoUrl = await loadPhotos(model, options, (jpeg) => createDataUrl('image/jpeg', jpeg));
  await startStage(options, 'layout');
  const html = renderHtmlPage(renderStyleSheet(layout, options.fonts), renderBody(model, getPhotoUrl));
  return options.renderPdf(html, layout);
}

export async function exportPdf(document: ExportDocument, options: PdfExportOptions): Promise<Uint8Array> {
  const model = createPrintModel(document);
  const layout = PAGE_LAYOUTS[options.paperSize];
  const printedPdf = await printBody(model, layout, options);
  await startStage(options, 'stamp');
  const pdf = await stampPages(printedPdf, model, layout, options);
  await reportCompletion(options);
  return pdf;
}
