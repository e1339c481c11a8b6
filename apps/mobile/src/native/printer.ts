import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import type { PageLayout } from '@sop/documents/export';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { Printer } from '../services';
import { writeExportedFile } from './exported-file';
import { consumeTemporaryFile } from './temporary-files';

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** iOS rejects with this code when the user closes the print dialog. Android resolves when the dialog opens. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function createPrintOptions(html: string, layout: PageLayout): FilePrintOptions {
  // Android takes whole points.
  const pageSize = { width: Math.round(layout.width), height: Math.round(layout.height) };
  if (Platform.OS === 'ios') {
    // iOS takes the margins as an option. The added rule stops WebKit from applying those of @page as well.
    return { ...pageSize, margins: layout.margins, html: `${html}<style>@page { margin: 0 }</style>` };
  }
  // Android takes the margins from @page. Without textZoom, the phone's font size setting would scale the text.
  return { ...pageSize, textZoom: 100, html };
}

function isPrintCancellation(error: unknown): boolean {
  return (
    typeof error === 'object' && error !== null && 'code' in error && error.code === PRINT_CANCELLED_CODE
  );
}

async function readFontAsset(moduleId: number): Promise<Uint8Array> {
  // In a release build this resolves to the bundled file, without a network.
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  if (asset.localUri === null) throw new Error(`Font asset ${asset.name} has no localUri`);
  return new File(asset.localUri).bytes();
}

export const printer: Printer = {
  async renderPdf(html, layout) {
    const { uri } = await printToFileAsync(createPrintOptions(html, layout));
    return consumeTemporaryFile(uri);
  },

  async printPdf(file) {
    try {
      await printAsync({ uri: writeExportedFile(file) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async loadFonts() {
    const [regular, bold, mono] = await Promise.all([
      readFontAsset(IBMPlexSans_400Regular),
      readFontAsset(IBMPlexSans_700Bold),
      readFontAsset(IBMPlexMono_400Regular),
    ]);
    return { regular, bold, mono };
  },

  getDefaultPaperSize() {
    const [{ regionCode }] = getLocales();
    return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
  },
};
