import { createParagraph, type Block, type Cell, type Table } from '../blocks';
import type { Numbering } from './numbering';
import { InlineReader, type InlineContext } from './read-inline';
import { getStyleRole, isNoteLabelStyle, isSymbolStyle } from './style-roles';
import { findProperty } from './styles';
import {
  findChild,
  findDescendants,
  getChildValue,
  getPlainText,
  selectAlternative,
  type XmlElement,
} from './xml';

const TWIPS_PER_CHARACTER = 120;
const BODY_OUTLINE_LEVEL = 9;
/** Word allows 63 columns. */
const MAX_COLUMN_SPAN = 63;

export interface BlockContext extends InlineContext {
  numbering: Numbering;
}

function computeIndent(propertySets: (XmlElement | undefined)[]): number {
  const indents = propertySets.map((properties) => findChild(properties, 'ind')?.attributes ?? {});
  const getTwips = (name: string): number =>
    parseInt(indents.find((indent) => name in indent)?.[name] ?? '', 10) || 0;
  const twips = (getTwips('left') || getTwips('start')) - getTwips('hanging') + getTwips('firstLine');
  return Math.round(twips / TWIPS_PER_CHARACTER);
}

function getHeadingLevel(styleName: string, propertySets: (XmlElement | undefined)[]): number | null {
  const levelInName = /^heading ?(\d)$/.exec(styleName)?.[1];
  if (levelInName) return Number(levelInName);
  const outlineLevel = Number(findProperty(propertySets, 'outlineLvl')?.attributes.val ?? BODY_OUTLINE_LEVEL);
  return outlineLevel < BODY_OUTLINE_LEVEL ? outlineLevel + 1 : null;
}

function readParagraph(element: XmlElement, context: BlockContext): Block[] {
  const ownProperties = findChild(element, 'pPr');
  const style = context.getStyle(getChildValue(ownProperties, 'pStyle'));
  const propertySets = [ownProperties, ...style.paragraphProperties];
  const inline = new InlineReader(context, style.runProperties);
  inline.readChildren(element);
  const text = inline.getText();
  if (isNoteLabelStyle(style.name) && /^\s*[A-Z]+$/.test(text)) return [];

  const isDeleted = findChild(findChild(ownProperties, 'rPr'), 'del') !== undefined && text === '';
  const position = isDeleted ? null : context.numbering.countParagraph(propertySets);
  const indent = computeIndent([ownProperties, position?.paragraphProperties, ...style.paragraphProperties]);
  const paragraph = createParagraph(text, {
    ...inline.getFormat(),

    marker: position?.marker ?? '',
    indent: indent + (position?.levelIndex ?? 0),
    headingLevel: getHeadingLevel(style.name, propertySets),
    images: isSymbolStyle(style.name) ? [] : inline.images,
    ...getStyleRole(style.name, context.getStyle),
  });
  return [
    paragraph,
    ...inline.textBoxes.flatMap((textBox) => readBlocks(textBox.children, context)),
    ...inline.asides.map((aside) => createParagraph(aside, { role: 'aside' })),
  ];
}

function createEmptyCells(count: number): Cell[] {
  return Array.from({ length: Math.min(count, MAX_COLUMN_SPAN) }, () => []);
}

function readRow(row: XmlElement, rowAbove: Cell[] | undefined, context: BlockContext): Cell[] {
  const cells = createEmptyCells(Number(getChildValue(findChild(row, 'trPr'), 'gridBefore') ?? 0));
  for (const element of findDescendants(row, 'tc')) {
    const properties = findChild(element, 'tcPr');
    const merge = findChild(properties, 'vMerge');
    const isContinuation = merge && merge.attributes.val !== 'restart' && getPlainText(element).trim() === '';
    const cell = (isContinuation && rowAbove?.[cells.length]) || readBlocks(element.children, context);
    cells.push(cell, ...createEmptyCells(Number(getChildValue(properties, 'gridSpan') ?? 1) - 1));
  }
  return cells;
}

function readTable(element: XmlElement, context: BlockContext): Table {
  const rows: Cell[][] = [];
  for (const row of findDescendants(element, 'tr')) rows.push(readRow(row, rows.at(-1), context));
  return { kind: 'table', rows };
}

/** Reads paragraphs and tables, also those inside content controls and other wrappers. */
export function readBlocks(elements: XmlElement[], context: BlockContext): Block[] {
  return elements.flatMap((element) => {
    switch (element.name) {
      case 'p':
        return readParagraph(element, context);
      case 'tbl':
        return readTable(element, context);
      case 'AlternateContent':
        return readBlocks(selectAlternative(element)?.children ?? [], context);
      case 'altChunk':
        return createParagraph(
          'Not imported: an embedded document. Save the file again in Word to include it.',
          {
            role: 'aside',
          },
        );
      default:
        return readBlocks(element.children, context);
    }
  });
}
