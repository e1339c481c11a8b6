import { createParagraph, listParagraphs, type Cell, type Paragraph } from '../blocks';
import { getControlField, isControlLabel } from '../structure/control-labels';
import { namesPpe } from '../structure/ppe-names';
import { getStandardKind } from '../structure/section-names';
import { parseSignalWord } from '../structure/signal-words';
import { isHeadingLike, isInstruction } from '../structure/wording';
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
import { isTickCell } from './ticks';

function readLabelledCell(labelCell: Cell, valueCell: Cell, flattenBlocks: FlattenBlocks): Paragraph[] {
  const label = getCellLine(labelCell).replace(/:$/, '');
  const labelImages = listImages([labelCell]);
  if (isSectionLabel(labelCell)) {
    return [
      createParagraph(label, { images: labelImages }),
      ...listAsides([labelCell]),
      ...flattenBlocks(valueCell),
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
export function readLabelsAboveValues(
  [labels = [], values, nextRow]: Cell[][],
  flattenBlocks: FlattenBlocks,
): RowsResult | null {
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
  return {
    paragraphs: labels.flatMap((cell, index) => readLabelledCell(cell, values[index] ?? [], flattenBlocks)),
    rowCount: 2,
  };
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

/** Returns true for a lone tick, or a lone name of PPE. The empty cells beside either have a meaning. */
function isInTickTable(row: Cell[]): boolean {
  const text = getCellText(listFilledCells(row)[0]);
  const isPpeName = namesPpe(text) && isHeadingLike(text) && !isInstruction(text) && !/[\n•]/.test(text);
  return row.length > 1 && (isTickCell(text) || isPpeName);
}

/** Reads a row as labels beside their values, as layout, or as data. */
export function readRow(
  row: Cell[],
  rowAbove: Cell[] | undefined,
  flattenBlocks: FlattenBlocks,
): Paragraph[] {
  const ownCells = row.filter((cell) => !rowAbove?.includes(cell));
  const filledCells = listFilledCells(ownCells);
  const labelCells = filledCells.filter((_, index) => index % 2 === 0);
  const isPairs =
    filledCells.length % 2 === 0 &&
    labelCells.some(isLabel) &&
    !filledCells.some((cell, index) => index % 2 === 1 && isLabel(cell));
  if (isPairs && (filledCells.length === 2 || labelCells.filter(isLabel).length > 1)) {
    const otherParagraphs = flattenBlocks(ownCells.filter((cell) => !filledCells.includes(cell)).flat());
    return [
      ...labelCells.flatMap((cell, index) =>
        readLabelledCell(cell, filledCells[2 * index + 1] ?? [], flattenBlocks),
      ),
      ...otherParagraphs,
    ];
  }
  const isLoneCell = filledCells.length <= 1 && listFilledCells(row).length <= 1 && !isInTickTable(row);
  return isLoneCell || filledCells.some(isLayoutCell) ? flattenBlocks(ownCells.flat()) : createDataRow(row);
}

/** Returns true for a first row such as "PPE | When", whose section name heads a column. */
export function isDataHeader([firstRow = [], ...rowsBelow]: Cell[][]): boolean {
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
