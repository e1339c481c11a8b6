import { strToU8 } from 'fflate';

import { cleanLine } from '../export/text';

/** A string is always shown as text. `date` is an ISO date, which a spreadsheet may read as one. */
export type CsvCell = string | number | { date: string } | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet reads a cell that starts with an apostrophe as text. */
const TEXT_PREFIX = "'";

/** Words that can be part of a date, a time, a number or a boolean, in English and the larger Latin-script locales. */
const VALUE_WORD_PATTERN =
  /^(jan(uary|uar|v)?|feb(ruary|ruar)?|mar(ch|s)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?|ene|gen|fev|févr|mär|mrz|mrt|abr|avr|mai|mag|mei|giu|juin|lug|juil|ago|août|set|okt|ott|out|dez|dic|déc|am?|pm?|e|t|z|true|false)$/i;

/** Returns true unless `text` starts with a letter or a digit and has a word that no value can contain. */
function isConvertible(text: string): boolean {
  if (!/^[\p{L}\p{N}]/u.test(text)) return true;
  // "P-3" and "E-1" are text: a number or a time has its digits first.
  if (/^([aeptz]|am|pm)\P{L}*$/iu.test(text)) return false;
  return (text.match(/\p{L}+/gu) ?? []).every((word) => VALUE_WORD_PATTERN.test(word));
}

function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell !== 'string') return cell.date;
  // Where the list separator is a semicolon, Excel starts a new cell after each one.
  const text = cleanLine(cell).replace(/;(?=["=+\-@])/g, `;${TEXT_PREFIX}`);
  if (text === '') return '';
  return `"${isConvertible(text) ? TEXT_PREFIX : ''}${text.replace(/"/g, '""')}"`;
}

/** Returns RFC 4180 CSV in UTF-8. */
export function createCsv(rows: CsvCell[][]): Uint8Array {
  return strToU8(BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join(''));
}
