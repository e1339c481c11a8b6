import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { ExportDocument, ExportFonts, PdfExportOptions } from '@sop/documents/export';
import { createSopContent, createStep, type SopContent } from '@sop/domain';

import { renderPdfWithChromium } from '../chromium';

/** A grey JPEG of 8 by 6 pixels. */
export const SAMPLE_JPEG = new Uint8Array(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAGAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AV//Z',
    'base64',
  ),
);

const UTC_OFFSET_MINUTES = -300;

const require = createRequire(import.meta.url);

function readExportFonts(): ExportFonts {
  return {
    regular: readFileSync(
      require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
    ),
    bold: readFileSync(require.resolve('@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf')),
    mono: readFileSync(
      require.resolve('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'),
    ),
  };
}

/** Returns approved revision 3 of LOTO-003, approved on Jan 8, 2027 at 14:32 and exported on Jan 10. */
export function buildExportDocument(
  content: Partial<SopContent> = {},
  overrides: Partial<ExportDocument> = {},
): ExportDocument {
  return {
    sopId: '5f0c2a9e-7b31-4d68-9c44-e1a8b6d30f72',
    content: createSopContent({
      title: 'Pump P-3 lockout',
      code: 'LOTO-003',
      documentType: 'lockout_tagout',
      steps: [createStep({ id: 'step-1', text: 'Open disconnect DS-12.' })],
      ...content,
    }),
    workspaceName: 'North Plant',
    revisionNumber: 3,
    status: 'approved',
    authorName: 'Maintenance Tech',
    changeSummary: '',
    approval: {
      approverName: 'Shift Supervisor',
      time: { timeMs: Date.UTC(2027, 0, 8, 19, 32), utcOffsetMinutes: UTC_OFFSET_MINUTES },
      isSelfApproval: false,
      contentHash: '0123456789abcdef'.repeat(4),
    },
    suspensionReason: null,
    nextReviewDate: '2028-01-08',
    exportTime: { timeMs: Date.UTC(2027, 0, 10, 17), utcOffsetMinutes: UTC_OFFSET_MINUTES },
    ...overrides,
  };
}

/** Returns options for either format, which print with Chromium and load every photo as SAMPLE_JPEG. */
export function buildExportOptions(overrides: Partial<PdfExportOptions> = {}): PdfExportOptions {
  return {
    paperSize: 'letter',
    fonts: readExportFonts(),
    loadPhoto: async () => SAMPLE_JPEG,
    renderPdf: renderPdfWithChromium,
    ...overrides,
  };
}
