import { ENERGY_TYPE_LABELS, ENERGY_TYPES, type EnergyType, type ImportedEnergySource } from '@sop/domain';

import { createParagraph, type Cell, type Paragraph } from '../blocks';
import { getCellLine, getCellText, listAsides, listImages } from './cells';

type Column = 'label' | 'type' | 'magnitude' | 'isolationPoint' | 'method' | 'verification';

const COLUMN_PATTERNS: [Column, RegExp][] = [
  ['label', /^(?:id|tag|label|(?:source|tag) (?:id|no\.?|#))$/i],
  ['verification', /verif|check|test/i],
  ['method', /method|action|procedure|how\b/i],
  ['isolationPoint', /isolat|location|point|disconnect/i],
  ['type', /energy|^type|^source/i],
  ['magnitude', /magnitude|rating/i],
];
const TYPE_PATTERNS: [EnergyType, RegExp][] = [
  ['electrical', /electric|\d ?v(?:ac|dc)?\b/i],
  ['pneumatic', /\bair\b/i],
];
const EMPTY_CELL_PATTERN = /^[-–—]$/;

export type EnergyColumns = { heading: string; column: Column | undefined }[];

/** Returns the columns of an energy source table, or null if `row` is not the header of one. */
export function parseEnergyHeader(row: Cell[]): EnergyColumns | null {
  const columns = row.map(getCellLine).map((heading) => ({
    heading,
    column: COLUMN_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0],
  }));
  const hasColumn = (name: Column): boolean => columns.some(({ column }) => column === name);
  const isAboutEnergy = columns.some(({ heading }) => /energy|magnitude/i.test(heading));
  const areAllShort = columns.every(({ heading }) => heading.length < 60 && !/\d|\.$/.test(heading));
  return isAboutEnergy && areAllShort && hasColumn('type') && hasColumn('isolationPoint') ? columns : null;
}

/** Splits text such as "Electrical, 480 V". */
function parseType(text: string): Pick<ImportedEnergySource, 'type' | 'magnitude'> {
  const [, firstWord = '', rest = ''] = /^(\w+)(?:[,:]\s*|\s+|$)([^]*)$/.exec(text) ?? [];
  const namedType = ENERGY_TYPES.find(
    (type) => ENERGY_TYPE_LABELS[type].toLowerCase() === firstWord.toLowerCase(),
  );
  if (namedType) return { type: namedType, magnitude: rest };
  const words = text.toLowerCase().split(/\W+/);
  const type =
    ENERGY_TYPES.find((name) => words.includes(name)) ??
    TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return { type: type ?? 'other', magnitude: text };
}

/** The paragraph's text is the source's label in the document, if it has one. */
export function readEnergyRow(row: Cell[], columns: EnergyColumns): Paragraph[] {
  const cells = row
    .map((cell, index) => ({ text: getCellText(cell), heading: '', column: undefined, ...columns[index] }))
    .filter(({ text }) => text !== '' && !EMPTY_CELL_PATTERN.test(text));
  const getText = (name: Column): string =>
    cells.flatMap(({ column, text }) => (column === name ? text : [])).join(', ');
  const otherLines = cells.flatMap(({ column, heading, text }) => (column ? [] : `${heading}: ${text}`));
  const { type, magnitude } = parseType(getText('type'));
  const energySource = {
    type,
    magnitude: [magnitude, getText('magnitude')].filter(Boolean).join(', '),
    isolationPoint: getText('isolationPoint'),
    method: [getText('method'), ...otherLines].filter(Boolean).join('\n'),
    verification: getText('verification'),
  };

  return [
    createParagraph(getText('label'), { role: 'energySource', energySource, images: listImages(row) }),
    ...listAsides(row),
  ];
}
