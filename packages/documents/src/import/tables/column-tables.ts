import { createParagraph, type Cell, type Paragraph } from '../blocks';
import { forbidsList } from '../structure/wording';
import {
  createDataRow,
  getCellLine,
  getCellText,
  isSectionLabel,
  listAsides,
  listFilledCells,
  listImages,
  type FlattenBlocks,
  type RowsResult,
} from './cells';
import { parseEnergyHeader, readEnergyRow } from './energy-table';
import { detectStepColumns, isStepNumber, parseStepHeader } from './step-columns';
import { readStepRows } from './step-rows';

/** How many rows below a header show what kind of table it is. */
export const SAMPLE_ROW_COUNT = 8;
const CONTROL_HEADING_PATTERN = /^(?:\w+ )?(?:controls?|precautions?|mitigations?|risk)(?: \w+)?$/i;
const DO_HEADING_PATTERN = /^(?:do['’]?s?|always)\W*$/i;
const STANDARD_HEADING_PATTERN =
  /^(?:\W|\b(?:no|id|item|job|steps?|tasks?|actions?|instructions?|description|hazards?|energy|source|type|and|magnitude|isolation|point|location|method|verification)\b)*$/i;

/** Returns the rows before the first one that starts another section of a form. */
function takeSectionRows(rows: Cell[][]): Cell[][] {
  const endIndex = rows.findIndex(
    (row) =>
      listFilledCells(row).length <= 2 && isSectionLabel(listFilledCells(row)[0]) && !isStepNumber(row[0]),
  );
  return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

/** Keeps the header row unassigned if it has words of its own that `paragraphs` lack. */
function listHeaderAsides(headerRow: Cell[], paragraphs: Paragraph[]): Paragraph[] {
  const isRepresented = (heading: string): boolean =>
    STANDARD_HEADING_PATTERN.test(heading) ||
    paragraphs.some(({ text }) => text.includes(heading.replace(/:$/, '')));
  if (headerRow.map(getCellLine).every(isRepresented)) return listAsides(headerRow);
  return createDataRow(headerRow).map((paragraph) => ({ ...paragraph, role: 'aside' }));
}

export function readStepTable(
  [firstRow = [], ...rowsBelow]: Cell[][],
  isOtherTable: boolean,
  flattenBlocks: FlattenBlocks,
): RowsResult | null {
  const sampleRows = rowsBelow.slice(0, SAMPLE_ROW_COUNT).filter((row) => listFilledCells(row).length > 0);
  const headerColumns = parseStepHeader(firstRow, sampleRows);
  const columns = headerColumns ?? (isOtherTable ? null : detectStepColumns(firstRow, sampleRows));
  if (!columns) return null;
  const rows = takeSectionRows(rowsBelow);
  if (headerColumns && rows.length === 0) return null;
  const paragraphs = readStepRows(headerColumns ? rows : [firstRow, ...rows], columns, flattenBlocks);
  const headerAsides = headerColumns ? listHeaderAsides(firstRow, paragraphs) : [];
  return { paragraphs: [...headerAsides, ...paragraphs], rowCount: rows.length + 1 };
}

export function readEnergyTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
  const columns = parseEnergyHeader(firstRow);
  if (!columns) return null;
  const endIndex = rowsBelow.findIndex((row) => listFilledCells(row).length < 2);
  const rows = endIndex < 0 ? rowsBelow : rowsBelow.slice(0, endIndex);
  if (rows.length === 0) return null;
  const paragraphs = rows.flatMap((row) => readEnergyRow(row, columns));
  return {
    paragraphs: [...listHeaderAsides(firstRow, paragraphs), ...paragraphs],
    rowCount: rows.length + 1,
  };
}

/** Reads a table such as "Hazard | Control" as a safety note for each row. */
export function readHazardTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
  const [hazardHeading = '', ...headings] = firstRow.map(getCellLine);
  const rows = takeSectionRows(rowsBelow);
  const isHeader =
    /^(?:potential )?hazards?$/i.test(hazardHeading) &&
    headings.some((heading) => CONTROL_HEADING_PATTERN.test(heading));
  if (!isHeader || rows.length === 0) return null;
  const paragraphs = rows.flatMap((row) => {
    const lines = row
      .map(getCellText)
      .map((text, index) => (text && headings[index - 1] ? `${headings[index - 1]}: ${text}` : text));
    const text = lines.filter(Boolean).join('\n');
    return [
      createParagraph(text, {
        images: listImages(row),
        ...(text && { role: 'note', safetyLevel: 'warning' }),
      }),
      ...listAsides(row),
    ];
  });
  return {
    paragraphs: [...listHeaderAsides(firstRow, paragraphs), ...paragraphs],
    rowCount: rows.length + 1,
  };
}

/** Reads a "Do | Don't" table by column, so that each item stays under its own heading. */
export function readProhibitionTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
  const headings = firstRow.map(getCellLine);
  const rows = takeSectionRows(rowsBelow);
  const isHeader =
    headings.length === 2 &&
    headings.some(forbidsList) &&
    headings.some((heading) => DO_HEADING_PATTERN.test(heading));
  if (!isHeader || rows.length === 0 || rows.some((row) => row.length > 2)) return null;
  const notes = headings.map((heading, column) => {
    const cells = [...new Set(rows.flatMap((row) => row.slice(column, column + 1)))];
    const text = [heading, ...cells.map(getCellText)].filter(Boolean).join('\n');
    const safetyLevel = forbidsList(heading) ? 'warning' : 'notice';
    return createParagraph(text, { role: 'note', safetyLevel, images: listImages(cells) });
  });
  return { paragraphs: [...notes, ...listAsides([firstRow, ...rows].flat())], rowCount: rows.length + 1 };
}
