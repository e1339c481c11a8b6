import {
  ShadingType,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  WidthType,
  type ITableOptions,
} from 'docx';

import type { TableBlock } from '../model';
import { COLORS, FONT_SIZES } from '../theme';
import { createParagraph, createRuns } from './paragraphs';
import { RULE_BORDER } from './styles';
import { toTwips } from './units';

const CELL_PADDING = { horizontal: 6, vertical: 4 };
/** With a photo above them, this many lines still fit on the shorter paper size. */
const MAX_UNSPLIT_LINE_COUNT = 26;

/**
 * Word cuts off an unsplittable row that is taller than the page. This overestimates the height of
 * `texts` in a column of `width`, by counting each character as one em wide.
 */
export function canKeepOnOnePage(texts: string[], width: number): boolean {
  const charactersPerLine = Math.floor(width / FONT_SIZES.body);
  const lines = texts.flatMap((text) => text.split('\n'));
  const lineCount = lines.reduce(
    (count, line) => count + Math.max(1, Math.ceil(line.length / charactersPerLine)),
    0,
  );
  return lineCount <= MAX_UNSPLIT_LINE_COUNT;
}

/** Returns a table with fixed `columnWidths` and, unless `format` sets them, no borders and no padding. */
export function createTable(
  columnWidths: number[],
  rows: TableRow[],
  format: Partial<ITableOptions> = {},
): Table {
  const columnTwips = columnWidths.map(toTwips);
  return new Table({
    layout: TableLayoutType.FIXED,
    width: { type: WidthType.DXA, size: columnTwips.reduce((sum, width) => sum + width, 0) },
    columnWidths: columnTwips,
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0 },
    ...format,
    rows,
  });
}

export function createDataTable({ columns, rows, hasRowHeadings }: TableBlock, contentWidth: number): Table {
  const columnWidths = columns.map((column) => column.widthFraction * contentWidth);
  const headingRow = new TableRow({
    tableHeader: true,
    cantSplit: true,
    children: columns.map(
      ({ heading }) =>
        new TableCell({
          shading: { type: ShadingType.CLEAR, fill: COLORS.surfaceMuted },
          children: [createParagraph('SOP Table Heading', heading)],
        }),
    ),
  });
  const bodyRows = rows.map(
    (row) =>
      new TableRow({
        cantSplit: columnWidths.every((width, index) =>
          canKeepOnOnePage([row[index] ?? ''], width - 2 * CELL_PADDING.horizontal),
        ),
        children: row.map((text, index) => {
          const runs = createRuns(text, hasRowHeadings && index === 0 ? { bold: true } : {});
          return new TableCell({ children: [createParagraph('SOP Table Text', runs)] });
        }),
      }),
  );
  const horizontal = toTwips(CELL_PADDING.horizontal);
  const vertical = toTwips(CELL_PADDING.vertical);
  return createTable(columnWidths, [headingRow, ...bodyRows], {
    margins: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
    borders: {
      top: RULE_BORDER,
      bottom: RULE_BORDER,
      left: RULE_BORDER,
      right: RULE_BORDER,
      insideHorizontal: RULE_BORDER,
      insideVertical: RULE_BORDER,
    },
  });
}
