import { createParagraph, listParagraphs, type Block, type Cell, type Paragraph } from '../blocks';
import { getControlField, isControlLabel } from '../structure/control-labels';
import { getStandardKind } from '../structure/section-names';
import { parseSignalWord } from '../structure/signal-words';
import { createDataRow, getCellLine, getCellText, listAsides, listFilledCells, listImages } from './cells';
import { parseEnergyHeader, readEnergyRow } from './energy-table';
import {
  detectStepColumns,
  isStepNumber,
  parseStepHeader,
  readStepRow,
  type StepColumns,
} from './step-table';

/** How many rows below a header show what kind of table it is. */
const SAMPLE_ROW_COUNT = 8;
/** A longer table is data, with no header in its middle. */
const MAX_FORM_ROW_COUNT = 500;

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

function createHeaderAside(row: Cell[]): Paragraph[] {
  return createDataRow(row).map((paragraph) => ({ ...paragraph, role: 'aside' }));
}

function readStepRows(rows: Cell[][], columns: StepColumns): Paragraph[] {
  const { numberIndex, actionIndex, headings } = columns;
  const hasNumbers = rows.some((row) => isStepNumber(row[numberIndex]));
  let stepCount = 0;
  return rows.flatMap((row, index) => {
    const filledCells = listFilledCells(row);
    const actionCell = row[actionIndex] === rows[index - 1]?.[actionIndex] ? [] : (row[actionIndex] ?? []);
    if (row.map(getCellLine).join() === headings.join()) return [];
    const isNumbered = isStepNumber(row[numberIndex]) && row[numberIndex] !== rows[index - 1]?.[numberIndex];
    if (isNumbered && filledCells.length === 1 && listImages(row).length === 0) return listAsides(row);

    const paragraphs = flattenTables(actionCell);
    const isLoneCell = filledCells.length === 1 && !isNumbered;
    const isBanner =
      isLoneCell &&
      (getCellText(actionCell) === ''
        ? filledCells[0] === row[0]
        : paragraphs.every((paragraph) => paragraph.isEmphasized) ||
          parseSignalWord(getCellText(actionCell)) !== null);
    if (isBanner || parseSignalWord(getCellLine(row[0]))?.text === '') return flattenTables(row.flat());

    const isNewStep = hasNumbers ? isNumbered : getCellText(actionCell) !== '';
    if (!isNewStep) return readStepRow(row, columns, '', paragraphs);
    stepCount += 1;
    if (isNumbered) return readStepRow(row, columns, getCellLine(row[numberIndex]), paragraphs);
    return readStepRow(
      row,
      columns,
      `${stepCount}.`,
      paragraphs.map((paragraph, paragraphIndex) =>
        paragraphIndex === 0
          ? { ...paragraph, text: paragraph.text.replace(new RegExp(`^\\s*${stepCount}[.)]\\s+`), '') }
          : paragraph,
      ),
    );
  });
}

function readStepTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
  const sampleRows = rowsBelow.slice(0, SAMPLE_ROW_COUNT).filter((row) => listFilledCells(row).length > 0);
  const headerColumns = parseStepHeader(firstRow, sampleRows);
  const columns = headerColumns ?? detectStepColumns(firstRow, sampleRows);
  if (!columns) return null;
  const rows = takeSectionRows(rowsBelow);
  if (!headerColumns)
    return { paragraphs: readStepRows([firstRow, ...rows], columns), rowCount: rows.length + 1 };
  // The heading of a column that is empty, or that holds notes, appears in no step.
  const hasUnusedHeading = firstRow.some(
    (cell, index) =>
      index !== columns.numberIndex &&
      getCellLine(cell) !== '' &&
      rows.every((row) => !/[\p{L}\d]/u.test(getCellText(row[index]))),
  );
  const header = hasUnusedHeading ? createHeaderAside(firstRow) : listAsides(firstRow);
  return { paragraphs: [...header, ...readStepRows(rows, columns)], rowCount: rows.length + 1 };
}

function readEnergyTable([firstRow = [], ...rowsBelow]: Cell[][]): RowsResult | null {
  const columns = parseEnergyHeader(firstRow);
  const endIndex = rowsBelow.findIndex((row) => listFilledCells(row).length < 2);
  const rows = endIndex < 0 ? rowsBelow : rowsBelow.slice(0, endIndex);
  if (!columns || rows.length === 0) return null;
  return { paragraphs: rows.flatMap((row) => readEnergyRow(row, columns)), rowCount: rows.length + 1 };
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

function flattenRows(rows: Cell[][]): Paragraph[] {
  const paragraphLists: Paragraph[][] = [];
  for (let index = 0; index < rows.length;) {
    const row = rows[index] ?? [];
    const mayBeHeader = row.length > 1 && (index < SAMPLE_ROW_COUNT || rows.length < MAX_FORM_ROW_COUNT);
    const remainingRows = mayBeHeader ? rows.slice(index) : [];
    const result =
      readEnergyTable(remainingRows) ?? readStepTable(remainingRows) ?? readLabelsAboveValues(remainingRows);
    paragraphLists.push(result?.paragraphs ?? readRow(row, rows[index - 1]));
    index += result?.rowCount ?? 1;
  }
  return paragraphLists.flat();
}

/** Replaces each table with the paragraphs that it stands for: steps, labelled values, layout or data. */
export function flattenTables(blocks: Block[]): Paragraph[] {
  return blocks.flatMap((block) => (block.kind === 'paragraph' ? block : flattenRows(block.rows)));
}
