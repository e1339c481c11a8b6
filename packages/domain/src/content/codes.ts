import type { DocumentType } from './schema';

const CODE_PREFIXES: Record<DocumentType, string> = {
  lockout_tagout: 'LOTO-',
  maintenance: 'MNT-',
  inspection: 'INSP-',
  startup_shutdown: 'OPS-',
  safety: 'SAF-',
  other: 'SOP-',
};
const MIN_DIGIT_COUNT = 3;
/** A longer number is a date or a part number rather than a position in the sequence. */
const SEQUENCE_NUMBER_PATTERN = /^\d{1,6}$/;

export function getCodePrefix(documentType: DocumentType): string {
  return CODE_PREFIXES[documentType];
}

function parseSequenceNumber(code: string, documentType: DocumentType): number | null {
  const prefix = getCodePrefix(documentType);
  const suffix = code.slice(prefix.length);
  return code.toUpperCase().startsWith(prefix) && SEQUENCE_NUMBER_PATTERN.test(suffix)
    ? Number(suffix)
    : null;
}

/** Returns true when `code` has the form that `computeNextCode` gives to `documentType`. */
export function isSequenceCode(code: string, documentType: DocumentType): boolean {
  return parseSequenceNumber(code, documentType) !== null;
}

/** Returns the code after the highest of `usedCodes` in the sequence of `documentType`, such as "LOTO-004". */
export function computeNextCode(documentType: DocumentType, usedCodes: string[]): string {
  const formatCode = (sequenceNumber: number): string =>
    getCodePrefix(documentType) + String(sequenceNumber).padStart(MIN_DIGIT_COUNT, '0');
  const uppercaseCodes = new Set(usedCodes.map((code) => code.toUpperCase()));
  let nextNumber =
    1 +
    usedCodes.reduce((highest, code) => Math.max(highest, parseSequenceNumber(code, documentType) ?? 0), 0);
  while (uppercaseCodes.has(formatCode(nextNumber))) nextNumber += 1;
  return formatCode(nextNumber);
}
