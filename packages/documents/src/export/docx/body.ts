import {
  ExternalHyperlink,
  HeadingLevel,
  Paragraph,
  Tab,
  TableCell,
  TableRow,
  TextRun,
  VerticalAlignTable,
  type FileChild,
  type Table,
} from 'docx';

import type { Block, PhotoRowBlock, PrintModel, ReferenceBlock } from '../model';
import { splitIntoRows } from '../split-into-rows';
import { COLORS, PHOTO_GAP, PICTOGRAM_SIZE } from '../theme';
import { createParagraph, createRuns } from './paragraphs';
import { createNote, createStep, type BodyContext } from './steps';
import { createPictogramRun } from './symbol-images';
import { canKeepOnOnePage, createDataTable, createTable } from './tables';
import { toTwips } from './units';

const PPE_ITEMS_PER_ROW = 4;
const PICTOGRAM_COLUMN_WIDTH = PICTOGRAM_SIZE + 6;

function createHeading(text: string): Paragraph {
  return new Paragraph({ heading: HeadingLevel.HEADING_1, text });
}

/** Pads `items` with nulls to `columnCount`, so that every row of a table has the same cells. */
function padRow<Item>(items: Item[], columnCount: number): (Item | null)[] {
  return Array.from({ length: columnCount }, (_, index) => items[index] ?? null);
}

function createPpeTable(names: string[], contentWidth: number): Table {
  const nameWidth = contentWidth / PPE_ITEMS_PER_ROW - PICTOGRAM_COLUMN_WIDTH;
  const rows = splitIntoRows(names, PPE_ITEMS_PER_ROW).map((rowNames) => {
    const cellContents = padRow(rowNames, PPE_ITEMS_PER_ROW).flatMap((name) =>
      name === null
        ? [[], []]
        : [
            [createParagraph('SOP Pictogram', [createPictogramRun(name)])],
            [createParagraph('SOP PPE Item', name)],
          ],
    );
    const cells = cellContents.map(
      (children) => new TableCell({ verticalAlign: VerticalAlignTable.CENTER, children }),
    );
    return new TableRow({ cantSplit: canKeepOnOnePage(rowNames, nameWidth), children: cells });
  });
  const columnWidths = Array.from({ length: PPE_ITEMS_PER_ROW }, () => [PICTOGRAM_COLUMN_WIDTH, nameWidth]);
  return createTable(columnWidths.flat(), rows, {
    margins: { top: toTwips(2), bottom: toTwips(2), left: 0, right: toTwips(3) },
  });
}

function createColumns(columns: Paragraph[][], contentWidth: number, isUnsplit: boolean): FileChild[] {
  const row = new TableRow({
    cantSplit: isUnsplit,
    children: columns.map((children) => new TableCell({ children })),
  });
  const columnWidths = columns.map(() => contentWidth / columns.length);
  return [
    // Word merges adjacent tables, so an empty paragraph separates this one from a table above it.
    createParagraph('SOP Anchor', []),
    createTable(columnWidths, [row], { margins: { left: 0, right: toTwips(PHOTO_GAP / 2) } }),
  ];
}

function createPhotoRow({ photos, columnCount }: PhotoRowBlock, context: BodyContext): FileChild[] {
  const figures = photos.map((photo) => [
    context.createPhotoParagraph(photo, {
      keepNext: columnCount === 1 && photo.caption !== '',
      spacing: { before: toTwips(8) },
    }),
    ...(photo.caption ? [createParagraph('SOP Caption', photo.caption)] : []),
  ]);
  if (columnCount === 1) return figures.flat();
  const isUnsplit = photos.every((photo) =>
    canKeepOnOnePage([photo.caption], context.contentWidth / columnCount),
  );
  const columns = padRow(figures, columnCount).map((figure) => figure ?? []);
  return createColumns(columns, context.contentWidth, isUnsplit);
}

function createReference({ title, address, href }: ReferenceBlock): Paragraph {
  const addressRuns = href
    ? [new ExternalHyperlink({ link: href, children: createRuns(address, { style: 'Hyperlink' }) })]
    : createRuns(address);
  return createParagraph('SOP Reference', [
    ...createRuns(title && address ? `${title}\n` : title),
    ...addressRuns,
  ]);
}

function createBlock(block: Block, context: BodyContext): FileChild[] {
  switch (block.kind) {
    case 'paragraph':
      return [createParagraph('SOP Text', block.text)];
    case 'detail': {
      const label = new TextRun({ color: COLORS.textMuted, children: [block.label, new Tab()] });
      return [createParagraph('SOP Detail', [label, ...createRuns(block.text)])];
    }
    case 'columns': {
      const columns = block.columns.map(({ heading, text }) => [
        createHeading(heading),
        createParagraph('SOP Text', text),
      ]);
      return createColumns(columns, context.contentWidth, true);
    }
    case 'ppe':
      return [createPpeTable(block.names, context.contentWidth)];
    case 'note':
      return createNote(block, false);
    case 'table':
      return [createDataTable(block, context.contentWidth)];
    case 'step':
      return createStep(block, context);
    case 'reference':
      return [createReference(block)];
    case 'photoRow':
      return createPhotoRow(block, context);
  }
}

export function createBody(model: PrintModel, context: BodyContext): FileChild[] {
  const { banner, approvalRecord } = model;
  return [
    createParagraph('SOP Overline', model.overline),
    new Paragraph({ heading: HeadingLevel.TITLE, children: createRuns(model.title) }),
    ...(banner
      ? [
          createParagraph('SOP Banner Heading', banner.heading),
          createParagraph('SOP Banner Text', banner.text),
        ]
      : []),
    ...model.sections.flatMap(({ heading, blocks }) => [
      ...(heading ? [createHeading(heading)] : []),
      ...blocks.flatMap((block) => createBlock(block, context)),
    ]),
    // A document must end with a paragraph, not with a table.
    approvalRecord
      ? createParagraph('SOP Approval Record', approvalRecord)
      : createParagraph('SOP Anchor', []),
  ];
}
