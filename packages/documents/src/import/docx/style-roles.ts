import { SAFETY_LEVELS } from '@sop/domain';

import type { Paragraph, ParagraphRole } from '../blocks';
import type { GetStyle } from './styles';

/** The styles that start with "sop" are those of our own export. */
const ROLES_BY_STYLE_NAME = new Map<string, ParagraphRole>([
  ['title', 'title'],
  ['caption', 'caption'],
  ['sop check', 'check'],
  ['sop critical', 'critical'],
  ['sop ppe item', 'ppe'],
  ['sop reference', 'reference'],
  ['sop caption', 'caption'],
  ['sop text', 'data'],
  ['sop detail', 'data'],
  ['sop overline', 'aside'],
  ['sop banner heading', 'aside'],
  ['sop banner text', 'aside'],
  ['sop approval record', 'aside'],
]);
const TABLE_OF_CONTENTS_PATTERN = /^(?:toc|contents|table of figures)(?![a-z])/;
const NOTE_STYLE_PATTERN = /^(?:sop )?(danger|warning|caution|notice)(?: text| box)?$/;
/** The signal word of a note, whose text has a style of its own. */
const NOTE_LABEL_STYLE_PATTERN = /^sop \w+ label$/;
const SYMBOL_STYLE_PATTERN = /^sop (?:pictogram|critical|anchor)$/;

export function isNoteLabelStyle(styleName: string): boolean {
  return NOTE_LABEL_STYLE_PATTERN.test(styleName);
}

/** Returns true for a paragraph whose images are symbols that the export drew. */
export function isSymbolStyle(styleName: string): boolean {
  return SYMBOL_STYLE_PATTERN.test(styleName);
}

export function getStyleRole(styleName: string, getStyle: GetStyle): Partial<Paragraph> {
  // In our own export, this heading is a section title.
  if (styleName === 'heading 2' && getStyle('SOPStep').name === 'sop step') return { role: 'data' };
  if (styleName === 'sop step') return { role: 'data', isStep: true };
  if (TABLE_OF_CONTENTS_PATTERN.test(styleName)) return { role: 'aside' };
  const signalWord = NOTE_STYLE_PATTERN.exec(styleName)?.[1];
  const safetyLevel = SAFETY_LEVELS.find((level) => level === signalWord);
  if (!safetyLevel) return { role: ROLES_BY_STYLE_NAME.get(styleName) };
  return styleName.startsWith('sop ') ? { role: 'note', safetyLevel, indent: 0 } : { safetyLevel };
}
