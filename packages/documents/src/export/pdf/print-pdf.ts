import { PDFDocument } from '@cantoo/pdf-lib';

import { loadPhotos } from '../load-photos';
import type { GetPhotoUrl, PrintedPhoto } from '../model';
import type { PageMarks } from '../page-marks';
import { reportCompletion, startStage } from '../progress';
import { getPageLayout } from '../theme';
import type { PageLayout, PdfExportOptions } from '../types';
import { createDataUrl } from './data-url';
import { renderHtmlPage } from './html';
import { stampPages } from './stamp-pages';
import { renderStyleSheet } from './style-sheet';

/** Prints `bodyHtml` as a trial, and returns the number of its pages. */
export type CountPages = (bodyHtml: string) => Promise<number>;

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
  renderBody(getPhotoUrl: GetPhotoUrl, countPages: CountPages): string | Promise<string>;
}

/** Users' text cannot match, because `escapeHtml` replaces its quotes. */
const PHOTO_PLACEHOLDER_PATTERN = / src="photo:(\d+)"/g;

/** Each level of the body's nesting copies its text, so the photos go in once, when the page is complete. */
function insertPhotoUrls(html: string, photoUrls: string[]): string {
  return html.replace(PHOTO_PLACEHOLDER_PATTERN, (_match, index: string) => {
    const url = photoUrls[Number(index)];
    if (url === undefined)
      throw new Error(`photo index ${index} exceeds photoUrls.length ${photoUrls.length}.`);
    return ` src="${url}"`;
  });
}

/** The photos and the HTML are local to this function, so they can be freed before the stamp. */
async function printBody(job: PrintJob, layout: PageLayout, options: PdfExportOptions): Promise<Uint8Array> {
  const photoUrls: string[] = [];
  const getPhotoUrl = await loadPhotos(job.photos, options, (jpeg) => {
    photoUrls.push(createDataUrl('image/jpeg', jpeg));
    return `photo:${photoUrls.length - 1}`;
  });
  const styleSheet = renderStyleSheet(layout, options.fonts) + (job.extraRules ?? '');
  const printHtml = async (bodyHtml: string): Promise<Uint8Array> => {
    await startStage(options, 'layout');
    return options.renderPdf(insertPhotoUrls(renderHtmlPage(styleSheet, bodyHtml), photoUrls), layout);
  };
  const countPages: CountPages = async (bodyHtml) =>
    (await PDFDocument.load(await printHtml(bodyHtml))).getPageCount();
  return printHtml(await job.renderBody(getPhotoUrl, countPages));
}

/** Prints `job`, then stamps each page with its header, its footer and "Page x of y". */
export async function printPdf(job: PrintJob, options: PdfExportOptions): Promise<Uint8Array> {
  const layout = getPageLayout(options.paperSize, job.marks);
  const printedPdf = await printBody(job, layout, options);
  await startStage(options, 'stamp');
  const pdf = await stampPages(printedPdf, job, layout, options);
  await reportCompletion(options);
  return pdf;
}
