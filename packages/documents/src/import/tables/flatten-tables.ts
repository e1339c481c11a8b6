import type { Block, Cell, Paragraph } from '../blocks';
import { createDataRow, type RowsResult } from './cells';
import {
  readEnergyTable,
  readHazardTable,
  readProhibitionTable,
  readStepTable,
  SAMPLE_ROW_COUNT,
} from './column-tables';
import { isDataHeader, readLabelsAboveValues, readRow } from './form-tables';
import { isOtherTableHeader } from './step-columns';

/** A longer table is data, with no header in its middle. */
const MAX_FORM_ROW_COUNT = 500;

/** A form may be one table, so any of its rows may be the header of the rows below. */
function readRowsAt(rows: Cell[][], index: number): RowsResult {
  const row = rows[index] ?? [];
  const mayBeHeader = row.length > 1 && (index < SAMPLE_ROW_COUNT || rows.length < MAX_FORM_ROW_COUNT);
  const remainingRows = mayBeHeader ? rows.slice(index) : [];
  const result =
    readEnergyTable(remainingRows) ??
    readStepTable(remainingRows, mayBeHeader && isOtherTableHeader(rows[0] ?? []), flattenTables) ??
    readHazardTable(remainingRows) ??
    readProhibitionTable(remainingRows) ??
    readLabelsAboveValues(remainingRows, flattenTables);
  if (result) return result;
  const paragraphs =
    index === 0 && isDataHeader(rows) ? createDataRow(row) : readRow(row, rows[index - 1], flattenTables);
  return { paragraphs, rowCount: 1 };
}

function flattenRows(rows: Cell[][]): Paragraph[] {
  const paragraphLists: Paragraph[][] = [];
  let index = 0;
  while (index < rows.length) {
    const { paragraphs, rowCount } = readRowsAt(rows, index);
    paragraphLists.push(paragraphs);
    index += rowCount;
  }
  return paragraphLists.flat();
}

/** Replaces each table with the paragraphs that it stands for: steps, labelled values, layout or data. */
export function flattenTables(blocks: Block[]): Paragraph[] {
  return blocks.flatMap((block) => (block.kind === 'paragraph' ? block : flattenRows(block.rows)));
}
