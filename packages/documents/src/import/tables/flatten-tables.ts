import { createParagraph, listParagraphs, type Block, type Cell, type Paragraph } from '../blocks';
import { getControlField, isControlLabel } from '../structure/control-labels';
import { getStandardKind } from '../structure/section-names';
import { parseSignalWord } from '../structure/signal-words';
import { createDataRow, getCellLine, getCellText, listAsides, listFilledCells, listImages } from './cells';
import { parseEnergyHeader, readEnergyRow } from './energy-table';
import { detectStepColumns, isOtherTableHeader, isStepNumber, parseStepHeader } from './step-columns';
import { readStepRows } from './step-rows';

/** How many rows below a header show what kind of table it is. */
const SAMPLE_ROW_COUNT = 8;
/** A longer table is data, with no header in its middle. */
const MAX_FORM_ROW_COUNT = 500;
const CONTROL_HEADING_PATTERN = /^(?:\w+ )?(?:controls?|precautions?|mitigations?|risk)(?: \w+)?$/i;
const STANDARD_HEADING_PATTERN =
  /^(?:\W|\b(?:no|id|item|job|steps?|tasks?|actions?|instructions?|description|hazards?|energy|source|type|and|magnitude|isolation|point|location|method|verification)\b)*$/i;

/** The paragraphs that some rows at the start of a list stand for. */
interface RowsResult {
  paragraphs: Paragraph[];
  rowCount: number;
}

function isSectionLabel(cell: Cell | undefined): boolean {
  return (
    getStandardKind(getCellLine(cell).replace(/^[\d.]+\s*/, '')) !== null &&
    !isControlLabel(getCellLine(cell))
  );
}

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

function readStepTable([firstRow = [], ...rowsBelow]: Cell[][], isOtherTable: boolean): RowsResult | null {
  const sampleRows = rowsBelow.slice(0, SAMPLE_ROW_COUNT).filter((row) => listFilledCells(row).length > 0);
  const headerColumns = parseStepHeader(firstRow, sampleRows);
  const columns = headerColumns ?? (isOtherTable ? null : detectStepColumns(firstRow, sampleRows));
  if (!columns) return null;
  const rows = takeSectionRows(rowsBelow);
  const paragraphs = readStepRows(headerColumns ? rows : [firstRow, ...rows], columns, flattenTables);
  const headerAsides = headerColumns ? listHeaderAsides(firstRow, paragraphs) : [];
  return { paragraphs: [...headerAsides, ...paragraphs], rowCount: rows.length + 1 };
}

function readEnergyTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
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
function readHazardTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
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

function readLabelledCell(labelCell: Cell, valueCell: Cell = []): Paragraph[] {
  const label = getCellLine(labelCell).replace(/:$/, '');
  const labelImages = listImages([labelCell]);
  if (isSectionLabel(labelCell)) {
    return [
      createParagraph(label, { images: labelImages }),
      ...listAsides([labelCell]),
      ...flattenTables(valueCell),
    ];
  }
  const text = label ? `${label}: ${getCellLine(valueCell)}` : getCellLine(valueCell);
  return [
    createParagraph(text, { role: 'data', images: listImages([labelCell, valueCell]) }),
    ...listAsides([labelCell, valueCell]),
  ];
}

function isLabel(cell: Cell): boolean {
  return isControlLabel(getCellLine(cell)) || isSectionLabel(cell);
}

/** Reads a row of labels above a single row of values. */
function readLabelsAboveValues([labels = [], values, nextRow]: Cell[][]): RowsResult | null {
  const filledLabels = listFilledCells(labels);
  const isRevisionHistory = labels.some((cell) =>
    /description|change|summary|reason/i.test(getCellLine(cell)),
  );
  const hasFurtherValues =
    nextRow !== undefined && listFilledCells(nextRow).length > 1 && !nextRow.some(isLabel);
  const areLabels = filledLabels.length > 1 && filledLabels.slice(0, 2).every(isLabel);
  if (
    !values ||
    !areLabels ||
    isRevisionHistory ||
    hasFurtherValues ||
    values.length > labels.length ||
    values.some(isLabel)
  )
    return null;
  return { paragraphs: labels.flatMap((cell, index) => readLabelledCell(cell, values[index])), rowCount: 2 };
}

/** Returns true for a cell that holds a part of the document rather than a value. */
function isLayoutCell(cell: Cell): boolean {
  const [firstLine = '', ...otherLines] = getCellText(cell).split('\n');
  return (
    parseSignalWord(firstLine) !== null ||
    (getControlField(firstLine.split(':', 1).join('')) !== undefined && firstLine.includes(': ')) ||
    (otherLines.length > 0 && getStandardKind(firstLine) !== null) ||
    listParagraphs(cell).some(
      ({ role, headingLevel, marker, text }) =>
        (role && role !== 'aside') || headingLevel !== null || (/\d/.test(marker) && text !== ''),
    )
  );
}

function readRow(row: Cell[], rowAbove: Cell[] | undefined): Paragraph[] {
  const ownCells = row.filter((cell) => !rowAbove?.includes(cell));
  const filledCells = listFilledCells(ownCells);
  const labelCells = filledCells.filter((_, index) => index % 2 === 0);
  const isPairs =
    filledCells.length % 2 === 0 &&
    labelCells.some(isLabel) &&
    !filledCells.some((cell, index) => index % 2 === 1 && isLabel(cell));
  if (isPairs && (filledCells.length === 2 || labelCells.filter(isLabel).length > 1)) {
    const otherParagraphs = flattenTables(ownCells.filter((cell) => !filledCells.includes(cell)).flat());
    return [
      ...labelCells.flatMap((cell, index) => readLabelledCell(cell, filledCells[2 * index + 1])),
      ...otherParagraphs,
    ];
  }
  const isLoneCell = filledCells.length <= 1 && listFilledCells(row).length <= 1;
  return isLoneCell || filledCells.some(isLayoutCell) ? flattenTables(ownCells.flat()) : createDataRow(row);
}

/** Returns true for a first row such as "PPE | When", whose section name heads a column. */
function isDataHeader([firstRow = [], ...rowsBelow]: Cell[][]): boolean {
  const cells = listFilledCells(firstRow);
  const areShort = cells.every((cell) => /^[^\d.:\n]{1,25}$/.test(getCellText(cell)));
  return (
    cells.length > 1 &&
    areShort &&
    isSectionLabel(cells[0]) &&
    rowsBelow.length > 0 &&
    !rowsBelow.some((row) => row.some(isLabel))
  );
}

function flattenRows(rows: Cell[][]): Paragraph[] {
  const isOtherTable = isOtherTableHeader(rows[0] ?? []);
  const paragraphLists: Paragraph[][] = [];
  for (let index = 0; index < rows.length;) {
    const row = rows[index] ?? [];
    const mayBeHeader = row.length > 1 && (index < SAMPLE_ROW_COUNT || rows.length < MAX_FORM_ROW_COUNT);
    const remainingRows = mayBeHeader ? rows.slice(index) : [];
    const result =
      readEnergyTable(remainingRows) ??
      readStepTable(remainingRows, isOtherTable) ??
      readHazardTable(remainingRows) ??
      readLabelsAboveValues(remainingRows);
    paragraphLists.push(
      result?.paragraphs ??
        (index === 0 && isDataHeader(rows) ? createDataRow(row) : readRow(row, rows[index - 1])),
    );
    index += result?.rowCount ?? 1;
  }
  return paragraphLists.flat();
}

/** Replaces each table with the paragraphs that it stands for: steps, labelled values, layout or data. */
export function flattenTables(blocks: Block[]): Paragraph[] {
  return blocks.flatMap((block) => (block.kind === 'paragraph' ? block : flattenRows(block.rows)));
}
