import {
  CELL_SEPARATOR,
  createParagraph,
  formatParagraph,
  listParagraphs,
  type Block,
  type Cell,
  type Paragraph,
  type SourceImage,
} from '../blocks';
import { isControlLabel } from '../structure/control-labels';
import { getStandardKind } from '../structure/section-names';

/** The paragraphs that some rows at the start of a list stand for. */
export interface RowsResult {
  paragraphs: Paragraph[];
  rowCount: number;
}

/** Returns the paragraphs of a cell's content, which may include tables. */
export type FlattenBlocks = (blocks: Block[]) => Paragraph[];

export function getCellText(cell: Cell | undefined): string {
  return listParagraphs(cell ?? [])
    .filter((paragraph) => paragraph.role !== 'aside')
    .map((paragraph) => formatParagraph(paragraph).trim())
    .filter(Boolean)
    .join('\n');
}

/** Returns the text of `cell` on one line, as for a column heading. */
export function getCellLine(cell: Cell | undefined): string {
  return getCellText(cell).replace(/\s+/g, ' ');
}

export function listImages(cells: Cell[]): SourceImage[] {
  return listParagraphs(cells.flat()).flatMap((paragraph) => paragraph.images);
}

export function listAsides(cells: Cell[]): Paragraph[] {
  return listParagraphs(cells.flat()).filter((paragraph) => paragraph.role === 'aside');
}

export function listFilledCells(row: Cell[]): Cell[] {
  return row.filter((cell) => getCellText(cell) !== '');
}

/** Returns `row` as one line. An empty cell keeps its position, so that no value moves to another column. */
export function createDataRow(row: Cell[]): Paragraph[] {
  const texts = row.map(getCellLine);
  const text = texts.slice(0, texts.findLastIndex(Boolean) + 1).join(CELL_SEPARATOR);
  return [createParagraph(text, { role: 'data', images: listImages(row) }), ...listAsides(row)];
}

export function isSectionLabel(cell: Cell | undefined): boolean {
  return (
    getStandardKind(getCellLine(cell).replace(/^[\d.]+\s*/, '')) !== null &&
    !isControlLabel(getCellLine(cell))
  );
}
