import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from './printer';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const HTML = '<p>Step 1</p>';
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const A4_LAYOUT = { width: 595.28, height: 841.89, margins: { top: 72, right: 40, bottom: 56, left: 40 } };
const EXPORTED_FILE = { fileName: 'LOTO-001.pdf', format: 'pdf', bytes: PDF_BYTES };

const outputFile = new File(Paths.cache, 'output.pdf');

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  printAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async () => {
    outputFile.write(PDF_BYTES);
    return { uri: outputFile.uri };
  });
});

describe('renderPdf', () => {
  it('returns the bytes of the PDF', async () => {
    expect(await printer.renderPdf(HTML, A4_LAYOUT)).toEqual(PDF_BYTES);
  });

  it('deletes the output file', async () => {
    await printer.renderPdf(HTML, A4_LAYOUT);

    expect(outputFile.exists).toBe(false);
  });

  it('passes the page size in whole points', async () => {
    await printer.renderPdf(HTML, A4_LAYOUT);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });

  it('applies the margins in exactly one way', async () => {
    const expectedOptions = Platform.select({
      ios: { margins: A4_LAYOUT.margins, html: `${HTML}<style>@page { margin: 0 }</style>` },
      android: { margins: undefined, html: HTML },
    });

    await printer.renderPdf(HTML, A4_LAYOUT);

    const { margins, html } = printToFileAsync.mock.lastCall[0];
    expect({ margins, html }).toEqual(expectedOptions);
  });
});

describe('printPdf', () => {
  it('keeps the file for the print service to read', async () => {
    await printer.printPdf(EXPORTED_FILE);

    expect(await new File(printAsync.mock.lastCall[0].uri).bytes()).toEqual(PDF_BYTES);
  });

  it('resolves when the user cancels', async () => {
    printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.printPdf(EXPORTED_FILE)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

    await expect(printer.printPdf(EXPORTED_FILE)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['PL', 'a4'],
  [null, 'a4'],
])('defaults region %s to %s paper', (regionCode, expectedPaperSize) => {
  getLocales.mockReturnValue([{ regionCode }]);

  expect(printer.getDefaultPaperSize()).toBe(expectedPaperSize);
});
