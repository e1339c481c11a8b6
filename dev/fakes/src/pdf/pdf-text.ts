import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of each page of the PDF in `bytes`, with each run of whitespace reduced to one space. */
export async function extractPdfPageTexts(bytes: Uint8Array): Promise<string[]> {
  // pdf.js detaches the array that it is given and rejects a Buffer, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const { items } = await page.getTextContent();
      const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('');
      pageTexts.push(text.replace(/\s+/g, ' ').trim());
    }
    return pageTexts;
  } finally {
    await pdf.destroy();
  }
}
