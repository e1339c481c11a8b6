import { MAX_NAME_LENGTH } from '@sop/domain';

import type { Paragraph } from '../blocks';
import { getStandardKind } from '../structure/section-names';
import { isInstruction, isMajority } from '../structure/wording';
import { isTickCell, isTicked } from '../tables/ticks';
import { capitalizeFirstLetter, extractPpeNames, isNegated, namesPpe } from '../structure/ppe-names';

/** The text of each cell. */
type Row = string[];

export interface PpeTable {
  paragraphs: Paragraph[];
  /** The items that the table asks for. */
  names: string[];
}

function isName(cellText = ''): boolean {
  return /\p{L}{2}/u.test(cellText) && !isTickCell(cellText);
}

function isTickRow(row: Row = []): boolean {
  return row.some(isTickCell) && !row.some(isName);
}

function isNameRow(row: Row = []): boolean {
  return row.filter(namesPpe).length > 1;
}

/** Reads rows of names with a row of ticks above or below each. */
function listNamesByTickRows(rows: Row[]): string[] {
  const nameOffset = isTickRow(rows[0]) ? 1 : -1;
  return rows.flatMap((row, index) =>
    isTickRow(row) ? (rows[index + nameOffset] ?? []).filter((_, column) => isTicked(row[column])) : [],
  );
}

/** Reads rows such as "Gloves | X | Apron | ", or with each tick before its name. */
function listNamesByAdjacentTicks(rows: Row[]): string[] {
  return rows.flatMap((row) => {
    const tickOffset = isName(row[0]) ? 1 : -1;
    return row.filter((cell, column) => isName(cell) && isTicked(row[column + tickOffset]));
  });
}

/** Reads a row for each item. A tick under a heading such as "No" or "Optional" rules its item out. */
function listNamesByRow(header: Row, rows: Row[]): string[] {
  const isRefused = (row: Row): boolean =>
    row.some((cell, column) => (isTicked(cell) ? isNegated(header[column] ?? '') : isNegated(cell)));
  const needsTick = rows.some((row) => row.some((cell) => isTicked(cell) || /[☐□]/.test(cell)));
  return rows
    .filter((row) => !isRefused(row) && (row.some(isTicked) || !needsTick))
    .flatMap((row) => row.find(isName) ?? []);
}

/** Reads lists of names under headings such as "Required" and "Not permitted". */
function listNamesByColumn(header: Row, rows: Row[]): string[] {
  return rows.flatMap((row) =>
    row.filter((cell, column) => namesPpe(cell) && !isNegated(header[column] ?? '')),
  );
}

function isHeader(row: Row): boolean {
  return (
    !row.some(namesPpe) &&
    (row.every((cell) => !isTickCell(cell)) || row.some((cell) => /^(?:yes|no|y|n)$/i.test(cell)))
  );
}

/** Returns null for a table in which the position of a name says nothing. */
function listRequiredNames(rows: Row[]): string[] | null {
  const [firstRow = [], ...otherRows] = rows;
  const hasBoxedNames = rows.some((row) => row.some((cell) => /[☐□☒☑]/.test(cell) && !isTickCell(cell)));
  if (hasBoxedNames || rows.every((row) => row.length === 1)) return null;
  const hasTicks = rows.some((row) => row.some(isTickCell));
  if (rows.some(isNameRow) && rows.some(isTickRow)) return listNamesByTickRows(rows);
  const hasHeader = isHeader(firstRow);
  if (hasHeader && !hasTicks && firstRow.some(isNegated)) return listNamesByColumn(firstRow, otherRows);
  if (isMajority(rows, isNameRow)) return hasTicks ? listNamesByAdjacentTicks(rows) : null;

  const itemRows = hasHeader ? otherRows : rows;
  const startsWithNames = isMajority(itemRows, (row) => namesPpe(row.find(isName) ?? ''));
  return startsWithNames ? listNamesByRow(hasHeader ? firstRow : [], itemRows) : null;
}

function listNamesInCell(cellText: string): string[] {
  const isOneName =
    cellText.length <= MAX_NAME_LENGTH && !isInstruction(cellText) && extractPpeNames(cellText).length <= 1;
  if (!isOneName) return extractPpeNames(cellText);
  return isName(cellText) && !isNegated(cellText) ? [capitalizeFirstLetter(cellText)] : [];
}

function groupDataRows(paragraphs: Paragraph[]): Paragraph[][] {
  const groups: Paragraph[][] = [[]];
  for (const paragraph of paragraphs) {
    if (paragraph.role === 'data') groups.at(-1)?.push(paragraph);
    else if (paragraph.text !== '' && paragraph.role !== 'aside') groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

/** Returns the tables of PPE among `paragraphs`. Outside a PPE section, a table's first cell must say "PPE". */
export function listPpeTables(paragraphs: Paragraph[], isPpeSection: boolean): PpeTable[] {
  return groupDataRows(paragraphs).flatMap((group) => {
    const rows = group.map(({ text }) => text.split('|').map((cell) => cell.trim()));
    const startIndex = isPpeSection ? 0 : rows.findIndex(([cell = '']) => getStandardKind(cell) === 'ppe');
    const names = startIndex < 0 ? null : listRequiredNames(rows.slice(startIndex));
    return names ? { paragraphs: group.slice(startIndex), names: names.flatMap(listNamesInCell) } : [];
  });
}
