import { BULLET, CHECKED_BOX, EMPTY_BOX, type Paragraph } from '../blocks';
import { endsMidPhrase, endsMidSentence, isCommand, MIN_WRAPPED_LINE_LENGTH } from './wording';

const BOX_PATTERN = /^(?:[-*•] +)?(?:([☐□❏❑▢]|\[ ?\])|[☒☑]|\[[xX]\])\s*/;
/** U+F020 to U+F0FF are the bullets of Word's symbol fonts. */
const BULLET_PATTERN =
  /^(?:[•◦▪▫■●○‣⁃∙·►▸➢➤✓✔❖◆\uF020-\uF0FF]\s*|[-*+–—]\s+|o(?:\t| {2,}| (?=[A-Z]))\s*|[-*](?=[A-Z][a-z]))/;
/** The sign of "- 5 °C" is a bullet only where other lines use the same one. */
const SIGNED_NUMBER_PATTERN = /^[-+–—]\s+[.,]?\d/;
const STEP_LABEL_PATTERN =
  /^(step\s*#?\s*\d{1,3}(?:\.\d{1,3})*)(?:\s*[:.)]+(?!\d)|\s*[-–—](?!\d)|$|\s(?=\s*[^\sa-z]))\s*/i;
const DOTTED_PATTERN = /^(\d{1,3}(?:\.\d{1,3})+[.)]?)(?:\s+|$)/;
const ORDINAL_PATTERN =
  /^((?:[([#]?(?:\d{1,3}[a-z]?|[A-Za-z]|[ivx]{2,5}|[IVX]{2,5})(?:\.\)|[.)\]])|\d{1,3}(?::| [-–—]|[-–])|#\d{1,3})(?=\s|$)|\(?\d{1,3}[.)](?=\p{L})|[①-⑳➀-➉❶-❿]|\d{1,3}(?=\s+\p{Lu}|\t))\s*/u;
const HYPHENATED_PATTERN = /^(\d{1,3})-(\p{L}.*)$/u;
const UNIT_PATTERN =
  /^(?:[%°]|(?:[mµμukn]?[lLgmMVAWN]|[kM]Pa|mm|cm|psi|PSI|bar|Nm|VAC|VDC|Hz|rpm|RPM|in|ft|lbs?|[xX]|min|Liters?|Volts?|Amps?)(?![\w'’-])(?! [a-z]{3,} (?:is|must|shall)))/;
const CIRCLED_DIGITS = ['①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳', '➀➁➂➃➄➅➆➇➈➉', '❶❷❸❹❺❻❼❽❾❿'];
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

export interface Ordinal {
  /** Equal for the markers of one list level: "1" for "3.", "1.1" for "5.2", "(a)" for "(c)". */
  shape: string;
  /** [5, 2] for "5.2", and [3] for "(c)". */
  path: number[];
  /** The last number of `path`. */
  value: number;
}

type MarkerSplit = Pick<Paragraph, 'marker' | 'text'>;

export function isBullet(marker: string): boolean {
  return marker === BULLET || marker === EMPTY_BOX || marker === CHECKED_BOX;
}

export function isStepLabel(marker: string): boolean {
  return /^step/i.test(marker);
}

function createOrdinal(shape: string, path: number[]): Ordinal {
  return { shape, path, value: path.at(-1) ?? 0 };
}

/** `lastLetterValue` tells the letter "i" after "h" from the Roman numeral. */
export function parseOrdinal(marker: string, lastLetterValue = 0): Ordinal | null {
  if (marker === '' || isBullet(marker)) return null;
  const circledIndex = Math.max(...CIRCLED_DIGITS.map((digits) => digits.indexOf(marker)));
  if (circledIndex >= 0) return createOrdinal('①', [circledIndex + 1]);

  const brackets = marker.replace(/[^()[\]]/g, '');
  const [, numbers, suffix] = /(\d+(?:\.\d+)*)\.?([a-z]?)/.exec(marker) ?? [];
  if (numbers) {
    const path = numbers
      .replace(/(?:\.0)+$/, '')
      .split('.')
      .map(Number);
    if (suffix) path.push(ALPHABET.indexOf(suffix) + 1);
    const shape = path.map(() => '1').join('.');
    return createOrdinal(isStepLabel(marker) ? `step ${shape}` : shape + brackets, path);
  }

  const letters = marker.replace(/\W/g, '');
  const letterValue = letters.length === 1 ? ALPHABET.indexOf(letters.toLowerCase()) + 1 : 0;
  const romanValue = ROMAN_NUMERALS.indexOf(letters.toLowerCase()) + 1;
  const isRoman = romanValue > 0 && letterValue !== lastLetterValue + 1;
  const shape = (isRoman ? 'i' : 'a') + brackets;
  return createOrdinal(/[A-Z]/.test(letters) ? shape.toUpperCase() : shape, [
    isRoman ? romanValue : letterValue,
  ]);
}

function splitTypedMarker(text: string): MarkerSplit | null {
  const box = BOX_PATTERN.exec(text);
  if (box) return { marker: box[1] ? EMPTY_BOX : CHECKED_BOX, text: text.slice(box[0].length) };
  const bullet = BULLET_PATTERN.exec(text);
  if (bullet) return { marker: BULLET, text: text.slice(bullet[0].length) };
  const match = STEP_LABEL_PATTERN.exec(text) ?? DOTTED_PATTERN.exec(text) ?? ORDINAL_PATTERN.exec(text);
  return match?.[1] ? { marker: match[1], text: text.slice(match[0].length) } : null;
}

/** Splits "2-Open the valve" only beside "1-" or "3-" and among commands, because "3-way valve" has no marker. */
function splitHyphenatedMarker(paragraphs: Paragraph[], index: number): MarkerSplit | null {
  const parseLine = (offset: number): string[] =>
    HYPHENATED_PATTERN.exec(paragraphs[index + offset]?.text ?? '') ?? [];
  const [, digits, text] = parseLine(0);
  if (text === undefined) return null;
  const isInList = [-1, 1].some((offset) => {
    const [, otherDigits, otherText = ''] = parseLine(offset);
    return Number(otherDigits) === Number(digits) + offset && [text, otherText].some(isCommand);
  });
  return isInList ? { marker: `${digits}-`, text } : null;
}

function listKeys(marker: string): string[] {
  // A letter such as "i" or "v" counts both as a letter and as a Roman numeral.
  const ordinals = [
    parseOrdinal(marker),
    parseOrdinal(marker, ALPHABET.indexOf(marker.replace(/\W/g, '').toLowerCase())),
  ];
  return ordinals.flatMap((ordinal) => (ordinal ? formatKey(ordinal.shape, ordinal.path) : []));
}

function formatKey(shape: string, path: number[]): string {
  return `${/\d/.test(shape) ? '1' : shape} ${path.join('.')}`;
}

/** A number that is in no sequence may be a value, as in "2.5 Litres" or a wrapped "60. Then close it". */
function isInSequence(marker: string, text: string, keys: Set<string>): boolean {
  if (isStepLabel(marker)) return true;
  const isPunctuated = /\D$/.test(marker);
  if (!isPunctuated && (UNIT_PATTERN.test(text) || (/^\p{Ll}+\b(?! the\b)/u.test(text) && keys.size < 3)))
    return false;
  return listKeys(marker).some((key) => {
    const [, prefix = '', digits] = /^(.*?)(\d+)$/.exec(key) ?? [];
    const value = Number(digits);
    const hasParent = prefix.endsWith('.') && keys.has(prefix.slice(0, -1));
    const hasNeighbour = [`${prefix}${value - 1}`, `${prefix}${value + 1}`, `${key}.1`].some((other) =>
      keys.has(other),
    );
    return hasNeighbour || (value === 1 && (hasParent || /^\W?1\W+$/.test(marker) || /\)$/.test(marker)));
  });
}

/** Moves a list marker that was typed at the start of a paragraph's text to its `marker`. */
export function parseTypedMarkers(paragraphs: Paragraph[]): Paragraph[] {
  const splits = paragraphs.map(({ role, marker, text }, index) => {
    const split = role ? null : (splitTypedMarker(text) ?? splitHyphenatedMarker(paragraphs, index));
    // A bullet may precede a check box or a step label. After any other marker, a number is a value.
    const isAllowed =
      marker === '' || (marker === BULLET && split && (BOX_PATTERN.test(text) || isStepLabel(split.marker)));
    return isAllowed ? split : null;
  });
  const keys = new Set(paragraphs.flatMap(({ marker }, index) => listKeys(splits[index]?.marker ?? marker)));
  const bulletSigns = new Set(
    paragraphs.flatMap(({ text }, index) =>
      splits[index]?.marker === BULLET && !SIGNED_NUMBER_PATTERN.test(text) ? text.charAt(0) : [],
    ),
  );

  return paragraphs.map((paragraph, index) => {
    const split = splits[index];
    if (!split || isWrappedValue(paragraphs[index - 1], paragraph, split)) return paragraph;
    const isMarker = isBullet(split.marker)
      ? !SIGNED_NUMBER_PATTERN.test(paragraph.text) || bulletSigns.has(paragraph.text.charAt(0))
      : isInSequence(split.marker, split.text, keys) || isAfterSentence(paragraphs[index - 1], split);
    return isMarker ? { ...paragraph, ...split } : paragraph;
  });
}

/** Returns true for "5.0 litres" below a line that ends in "the dose is", even where 5.0 is in sequence. */
function isWrappedValue(previous: Paragraph | undefined, line: Paragraph, split: MarkerSplit): boolean {
  const isValue = isBullet(split.marker)
    ? SIGNED_NUMBER_PATTERN.test(line.text)
    : /^[\d.]*\d$/.test(split.marker) && (UNIT_PATTERN.test(split.text) || !isCommand(split.text));
  return isValue && line.mayContinueLine && previous !== undefined && endsMidPhrase(previous.text);
}

/** A list may skip numbers, as after a deleted step. A wrapped value cannot follow a finished sentence. */
function isAfterSentence(previous: Paragraph | undefined, split: MarkerSplit): boolean {
  const isFinished =
    !previous ||
    /[.:!?]$/.test(previous.text) ||
    (previous.text.length < MIN_WRAPPED_LINE_LENGTH && !endsMidSentence(previous.text));
  return isFinished && /^\(?\d+[.)]$/.test(split.marker) && split.text !== '';
}
