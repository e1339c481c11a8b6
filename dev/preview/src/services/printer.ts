import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import type { Printer } from '@sop/mobile/services';
import { Asset } from 'expo-asset';

import { readBytes } from './blob-bytes';
import { createFileUrl, sharing } from './sharing';

const LETTER_REGIONS = ['US', 'CA', 'MX'];

async function fetchBytes(url: string, options?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  return readBytes(response);
}

function fetchFont(fontModule: number): Promise<Uint8Array> {
  return fetchBytes(Asset.fromModule(fontModule).uri);
}

export const printer: Printer = {
  // Chromium takes the page size and the margins from the document's @page rule.
  renderPdf: (html) =>
    fetchBytes('/preview/pdf', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html }),
    }),

  async printPdf(file) {
    // The pop-up blocker refuses the tab when the export outlasts the click's user activation.
    if (!window.open(createFileUrl(file))) await sharing.shareFile(file);
  },

  async loadFonts() {
    const [regular, bold, mono] = await Promise.all([
      fetchFont(IBMPlexSans_400Regular),
      fetchFont(IBMPlexSans_700Bold),
      fetchFont(IBMPlexMono_400Regular),
    ]);
    return { regular, bold, mono };
  },

  getDefaultPaperSize() {
    const { region = '' } = new Intl.Locale(navigator.language).maximize();
    return LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
  },
};
