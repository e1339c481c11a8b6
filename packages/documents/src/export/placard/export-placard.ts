import { listSectionPhotos } from '../load-photos';
import type { GetPhotoUrl } from '../model';
import { createPageMarks } from '../page-marks';
import { printPdf, type CountPages } from '../pdf/print-pdf';
import { cleanLine } from '../text';
import type { ExportDocument, PdfExportOptions } from '../types';
import { createPlacardModel, type PlacardModel } from './placard-model';
import { renderFrontPage, renderLaterPages } from './render-placard';
import { FRONT_PAGE_FORMATS, OVERFLOW_FORMAT, PLACARD_RULES, type FrontPageFormat } from './style-sheet';

const MAX_FRONT_PAGE_SOURCE_COUNT = 6;
/** In square points. No page holds a table whose character count times its squared font size exceeds this. */
const MAX_TEXT_AREA = 330_000;

function countCharacters({ sources }: PlacardModel): number {
  return sources
    .flatMap(({ isolationPoint, method, verification }) => [isolationPoint, method, verification])
    .join('').length;
}

/** Prints the front page in ever denser formats, because only the web view knows how tall the text is. */
async function chooseFormat(
  placard: PlacardModel,
  getPhotoUrl: GetPhotoUrl,
  countPages: CountPages,
): Promise<FrontPageFormat> {
  if (placard.sources.length > MAX_FRONT_PAGE_SOURCE_COUNT) return OVERFLOW_FORMAT;
  const characterCount = countCharacters(placard);
  const formats = FRONT_PAGE_FORMATS.filter(
    ({ fontSize }) => characterCount * fontSize ** 2 <= MAX_TEXT_AREA,
  );
  for (const format of formats) {
    if ((await countPages(renderFrontPage(placard, format, getPhotoUrl))) === 1) return format;
  }
  return OVERFLOW_FORMAT;
}

/** Prints the energy sources with their photos, then the steps. No text is ever cut to fit. */
export function exportPlacard(document: ExportDocument, options: PdfExportOptions): Promise<Uint8Array> {
  const placard = createPlacardModel(document);
  const sourcePhotos = placard.sources.flatMap(({ photo }) => photo ?? []);
  return printPdf(
    {
      title: `${placard.title} placard`,
      authorName: cleanLine(document.authorName),
      marks: createPageMarks(document),
      photos: [...sourcePhotos, ...listSectionPhotos(placard.stepSections)],
      extraRules: PLACARD_RULES,
      async renderBody(getPhotoUrl, countPages) {
        const format = await chooseFormat(placard, getPhotoUrl, countPages);
        return renderFrontPage(placard, format, getPhotoUrl) + renderLaterPages(placard, format, getPhotoUrl);
      },
    },
    options,
  );
}
