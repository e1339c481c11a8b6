import type { Paragraph } from '../blocks';
import { parseOrdinal } from '../structure/markers';
import { getStandardKind } from '../structure/section-names';
import { isRemark } from '../structure/signal-words';
import { isUppercase } from '../structure/wording';

/** Headings without a heading style rank below those with one, whose levels are 1 to 9. */
export const INFERRED_LEVELS = { numbered: 10, major: 20, minor: 21, runIn: 22 };
const RUN_IN_PATTERN = /^([^:\t]{3,60}?)(?::\s+|\t+| [-–—] |\. +)(\S[^]*)$/;
const RUN_IN_KINDS = ['purpose', 'scope', 'ppe', 'safety', 'references', 'procedure'];

export function isBodyText({ role, headingLevel, isStep }: Paragraph): boolean {
  return !role && headingLevel === null && !isStep;
}

export function isStandardName(text: string): boolean {
  return getStandardKind(text) !== null && !isRemark(text);
}

export function isProminent({ isEmphasized, text }: Paragraph): boolean {
  return isEmphasized || isUppercase(text);
}

/** Splits "Purpose: to drain the tank" into a heading and its text. */
export function splitRunIn(paragraph: Paragraph): [heading: Paragraph, text: Paragraph] | null {
  const [, label = '', text = ''] = RUN_IN_PATTERN.exec(paragraph.text) ?? [];
  const kind = getStandardKind(label);
  if (!kind || paragraph.role || isRemark(label)) return null;
  if (!RUN_IN_KINDS.includes(kind) && !parseOrdinal(paragraph.marker)) return null;
  return [
    { ...paragraph, text: label },
    { ...paragraph, text, marker: '', images: [], headingLevel: null, isEmphasized: false, role: 'data' },
  ];
}

/** Returns the paragraphs before the first heading, then each heading with the paragraphs under it. */
export function splitAtHeadings(paragraphs: Paragraph[]): Paragraph[][] {
  const groups: Paragraph[][] = [[]];
  for (const paragraph of paragraphs) {
    if (paragraph.headingLevel !== null) groups.push([]);
    groups.at(-1)?.push(paragraph);
  }
  return groups;
}
