import { formatTitle, STATUS_LABELS } from '@sop/domain';
import { strToU8 } from 'fflate';

import { getPrintedStatus } from './page-marks';
import { cleanLine } from './text';
import type { ExportDocument } from './types';

/** Together these leave room for the revision, the status and a " (1)" suffix within 255 bytes. */
const MAX_CODE_BYTES = 80;
const MAX_TITLE_BYTES = 110;

/** Reserved on Windows or Android, special in a file URI, or able to reorder the name on screen. */
const UNSAFE_CHARACTER = /[<>:"/\\|?*#%[\]^`{}\u200E\u200F\u202A-\u202E\u2066-\u2069\uFFFD]/g;
/** Windows reads "CON.1 pump.pdf" as the device CON. */
const WINDOWS_DEVICE_PREFIX = /^(con|prn|aux|nul|com\d|lpt\d) *\./i;

/** Measures the decomposed form, in which Apple's file APIs pass a name to the file system. */
function truncateToBytes(text: string, maxBytes: number): string {
  let result = '';
  for (const character of text) {
    if (strToU8((result + character).normalize('NFD')).length > maxBytes) break;
    result += character;
  }
  return result;
}

function createNamePart(text: string, maxBytes: number): string {
  const safeText = cleanLine(cleanLine(text).replace(UNSAFE_CHARACTER, ' '));
  return truncateToBytes(safeText, maxBytes).replace(/^[. ]+|[. ]+$/g, '');
}

/** Returns "<code> <title> - <suffix> - ….<extension>". `suffixes` are fixed text, and empty ones are left out. */
export function createFileName(
  subject: { code: string; title: string },
  suffixes: string[],
  extension: string,
): string {
  const code = createNamePart(subject.code, MAX_CODE_BYTES);
  const title = createNamePart(subject.title, MAX_TITLE_BYTES);
  const name = `${code} ${title}`.trim().replace(WINDOWS_DEVICE_PREFIX, '$1_');
  return `${[name, ...suffixes].filter(Boolean).join(' - ')}.${extension}`;
}

/** Returns a name such as "LOTO-003 Pump P-3 lockout - Rev 3 - Draft.pdf". */
export function createExportFileName(
  document: ExportDocument,
  format: 'pdf' | 'docx',
  kindLabel: '' | 'Placard' = '',
): string {
  const { content, revisionNumber } = document;
  const status = getPrintedStatus(document);
  const suffixes = [kindLabel, `Rev ${revisionNumber}`, status === 'approved' ? '' : STATUS_LABELS[status]];
  return createFileName({ code: content.code, title: formatTitle(content) }, suffixes, format);
}
