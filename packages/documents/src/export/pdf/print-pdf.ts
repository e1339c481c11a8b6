import { loadPhotos } from '../load-photos';
import type { GetPhotoUrl, PrintedPhoto } from '../model';
import type { PageMarks } from '../page-marks';
import { reportCompletion, startStage } from '../progress';
import { PAGE_LAYOUTS } from '../theme';
import type { PageLayout, PdfExportOptions } from '../types';
import { createDataUrl } from './data-url';
import { renderHtmlPage } from './html';
import { stampPages } from './stamp-pages';
import { renderStyleSheet } from './style-sheet';

/** An HTML body to print with `CONTENT_RULES`, and the marks to stamp on each of its pages. */
export interface PrintJob {
  /** The PDF's metadata. */
  title: string;
  authorName: string;
  marks: PageMarks;
  /** Every object that `renderBody` passes to `getPhotoUrl`. */
  photos: PrintedPhoto[];
  /** CSS that follows `CONTENT_RULES`. */
  extraRules?: string;
  renderBody(getPhotoUrl: GetPhotoUrl): string;
}

/** The photos and the HTML are local to this function, so they can be freed before the stamp. */
async function printBody(job: PrintJob, layout: PageLayout, options: PdfExportOptions): Promise<Uint8Array> {
  const getPhotoUrl = await loadPhotos(job.photos, options, (jpeg) => createDataUrl('image/jpeg', jpeg));
  await startStage(options, 'layout');
  const styleSheet = renderStyleSheet(layout, options.fonts) + (job.extraRules ?? '');
  return options.renderPdf(renderHtmlPage(styleSheet, job.renderBody(getPhotoUrl)), layout);
}

/** Prints `job`, then stamps each page with its header, its footer and "Page x of y". */
export async function printPdf(job: PrintJob, options: PdfExportOptions): Promise<Uint8Array> {
  const layout = PAGE_LAYOUTS[options.paperSize];
  const printedPdf = await printBody(job, layout, options);
  await startStage(options, 'stamp');
  const pdf = await stampPages(printedPdf, job, layout, options);
  await reportCompletion(options);
  return pdf;
}
