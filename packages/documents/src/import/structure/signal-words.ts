import { SAFETY_LEVELS, type SafetyLevel } from '@sop/domain';

import { BULLET, type Paragraph } from '../blocks';
import { isBullet } from './markers';

const ALERT_SYMBOLS = '(?:[\\s!*_[(⚠⛔❗‼▲△]|\\uFE0F|🚨|🛑)*';
const PUNCTUATED_PATTERN = new RegExp(
  `^${ALERT_SYMBOLS}(?:safety )?(danger|warning|caution|notice)(?:${ALERT_SYMBOLS}$|[ *]*(?:[:!.\\])\\t–—]|-\\s)[\\s:!*]*)`,
  'i',
);
const UPPERCASE_PATTERN = new RegExp(
  `^${ALERT_SYMBOLS}(DANGER|WARNING|CAUTION|NOTICE)\\s+(?=[A-Z][a-z ]|DO NOT|HIGH|HOT)`,
);
/** These are no ANSI signal words, so they stay in the note's text. */
const OTHER_LABELS: [RegExp, SafetyLevel][] = [
  [/^(?:important|attention)\s*[:!]/i, 'notice'],
  [/^(?:hazard|safety (?:note|alert))\s*:|^⚠.*\p{L}/iu, 'warning'],
];
const MID_LINE_SIGNAL_PATTERN =
  /(?<=[.!)]) +(?=(?:DANGER|WARNING|CAUTION|NOTICE|Danger|Warning|Caution|Notice)[:!] +\S)/;

export function parseSignalWord(text: string): { safetyLevel: SafetyLevel; text: string } | null {
  const match = PUNCTUATED_PATTERN.exec(text) ?? UPPERCASE_PATTERN.exec(text);
  const safetyLevel = SAFETY_LEVELS.find((level) => level === match?.[1]?.toLowerCase());
  if (match && safetyLevel) return { safetyLevel, text: text.slice(match[0].length) };
  const otherLevel = OTHER_LABELS.find(([pattern]) => pattern.test(text))?.[1];
  return otherLevel ? { safetyLevel: otherLevel, text } : null;
}

/** Returns true for a remark such as "Note: the pump is loud", which is not a safety note. */
export function isRemark(text: string): boolean {
  return /^(?:notes?|tip|hint|info|n\.?b\.?)\s*(?:\d\s*)?(?::|[-–—] |$)/i.test(text);
}

function splitAtSignalWords(paragraph: Paragraph): Paragraph[] {
  if (paragraph.role || paragraph.headingLevel !== null) return [paragraph];
  const [text = '', ...noteTexts] = paragraph.text.split(MID_LINE_SIGNAL_PATTERN);
  const noteValues = { marker: '', images: [], isStep: false, indent: paragraph.indent + 1 };
  return [
    { ...paragraph, text },
    ...noteTexts.map((noteText) => ({ ...paragraph, ...noteValues, text: noteText })),
  ];
}

function convertToNote(paragraph: Paragraph): Paragraph[] {
  const { role, safetyLevel, text, marker, indent } = paragraph;
  const signal = role ? null : (parseSignalWord(text) ?? (safetyLevel && { safetyLevel, text }));
  if (!signal) return [paragraph];
  const note: Paragraph = {
    ...paragraph,
    ...signal,
    role: 'note',
    marker: '',
    headingLevel: null,
    isStep: false,
  };
  if (marker === '' || isBullet(marker) || signal.text === '') return [note];
  // A numbered item keeps its position in the list.
  return [paragraph, { ...note, images: [], indent: indent + 1 }];
}

function isPartOfNote(note: Paragraph, next: Paragraph): boolean {
  if (next.headingLevel !== null || next.isStep) return false;
  // A signal word in a paragraph of its own may share its style with the text.
  if (next.role === 'note') return note.text === '' && next.safetyLevel === note.safetyLevel;
  if (next.role) return false;
  const isOpen = note.text === '' || note.text.endsWith(':');
  if (next.marker === BULLET) {
    return (
      next.indent > note.indent ||
      (next.indent === note.indent && (isOpen || note.text.includes(`\n${BULLET}`)))
    );
  }
  return next.marker === '' && (isOpen || next.indent === note.indent + 1);
}

/** Gives each safety note the role "note" and its whole text, without the signal word. */
export function markSafetyNotes(paragraphs: Paragraph[]): Paragraph[] {
  const result: Paragraph[] = [];
  for (const paragraph of paragraphs.flatMap(splitAtSignalWords).flatMap(convertToNote)) {
    const note = result.at(-1);
    if (note?.role !== 'note' || !isPartOfNote(note, paragraph)) {
      result.push(paragraph);
      continue;
    }
    const line = paragraph.marker ? `${paragraph.marker} ${paragraph.text}` : paragraph.text;
    note.text = [note.text, line].filter(Boolean).join('\n');
    note.images = [...note.images, ...paragraph.images];
  }
  return result.map((paragraph) =>
    paragraph.role === 'note' && paragraph.text === ''
      ? { ...paragraph, role: 'aside', text: paragraph.safetyLevel?.toUpperCase() ?? '' }
      : paragraph,
  );
}
