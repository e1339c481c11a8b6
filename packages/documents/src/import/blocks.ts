import type { ImportedEnergySource, SafetyLevel } from '@sop/domain';

export interface SourceImage {
  bytes: Uint8Array;
  extension: string;
  altText: string;
}

/**
 * What the source says a paragraph is. The text of a paragraph with a role is taken as it is.
 * "data" is a table row, code or a field of our own export.
 * "aside" is text outside the flow, which is always unassigned.
 */
export type ParagraphRole =
  | 'title'
  | 'check'
  | 'critical'
  | 'note'
  | 'ppe'
  | 'reference'
  | 'caption'
  | 'energySource'
  | 'data'
  | 'aside';

export interface Paragraph {
  kind: 'paragraph';
  text: string;
  /** The list marker as displayed, such as "5.1", "a)" or "•", or an empty string. */
  marker: string;
  /** Roughly in characters. Only differences between paragraphs have a meaning. */
  indent: number;
  /** A heading has a lower level than its subheadings. Null for body text. */
  headingLevel: number | null;
  /** True when all the text is bold or underlined. */
  isEmphasized: boolean;
  /** In points, or 0 if unknown. */
  fontSize: number;
  /** True for a line that may continue the sentence of the line before it. */
  mayContinueLine: boolean;
  images: SourceImage[];
  role?: ParagraphRole;
  /** True when the source says that this is a step, whatever its section and wording. */
  isStep?: boolean;
  /** Set for a safety note. */
  safetyLevel?: SafetyLevel;
  /** Set when `role` is "energySource". */
  energySource?: ImportedEnergySource;
}

/** A cell that spans rows is the same array in each of them. */
export type Cell = Block[];

export interface Table {
  kind: 'table';
  rows: Cell[][];
}

export type Block = Paragraph | Table;

/** What the reader of each format returns. */
export interface SourceDocument {
  body: Block[];
  /** Page headers and footers, or Markdown front matter. */
  margins: Block[];
}

export const BULLET = '•';
export const EMPTY_BOX = '☐';
export const CHECKED_BOX = '☒';
export const CELL_SEPARATOR = ' | ';
/** The difference in `indent` between a list item and its content. */
export const NESTING_INDENT = 4;

export function createParagraph(text: string, values: Partial<Paragraph> = {}): Paragraph {
  return {
    kind: 'paragraph',
    marker: '',
    indent: 0,
    headingLevel: null,
    isEmphasized: false,
    fontSize: 0,
    mayContinueLine: false,
    images: [],
    ...values,
    text,
  };
}

export function formatParagraph({ marker, text }: Paragraph): string {
  return marker ? `${marker} ${text}`.trimEnd() : text;
}

export function listParagraphs(blocks: Block[]): Paragraph[] {
  return blocks.flatMap((block) =>
    block.kind === 'paragraph' ? block : [...new Set(block.rows.flat())].flatMap(listParagraphs),
  );
}

/** Removes invisible characters, and replaces typographic spaces and hyphens with the plain ones. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u00AD\u200B\u2060\uFEFF]/g, '')
    .replace(/[\u00A0\u2002-\u200A\u202F]/g, ' ')
    .replace(/[\u2010\u2011]/g, '-');
}
