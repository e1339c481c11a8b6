import { isNumberWord } from '../facts/number-words';
import type { Quantity } from '../facts/quantities';
import { isUnitName } from '../facts/units';

export interface Token {
  kind: 'word' | 'punctuation' | 'line_break' | 'quantity' | 'tag';
  /** What the draft shows. */
  text: string;
  /** The lower-case form that rules compare. */
  key: string;
  /** What joins the token to the previous one: a space, a dash or nothing. */
  separator: string;
  /** The offsets of the token in the source text. */
  start: number;
  end: number;
  quantity?: Quantity;
  /** True on the first word of a self-correction that could not be applied. */
  isUnresolvedCorrection?: boolean;
}

const LINE_BREAK = String.raw`[\n\r\v\f\u2028\u2029]+`;
const DOTTED_LETTERS = String.raw`(?:[A-Za-z]\.){2,6}`;
const ABBREVIATION = String.raw`(?:[Aa]pprox|[Ff]ig|max|vs|etc|(?<=\d )(?:in|ft|lbs?|min|sec|hrs?|oz|gal))\.(?= [a-z\d])`;
const NUMBER_SIGN = String.raw`(?<![.!?,] )No\.(?= \d)`;
const PUNCTUATION = String.raw`,;:!?()[\]"“”…—.`;
const WORD = String.raw`(?:[^\s${PUNCTUATION}]+|\.(?=\d)|(?<=\d)[,:](?=\d))+`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(${LINE_BREAK})|(\.{2,})|${DOTTED_LETTERS}|${ABBREVIATION}|${NUMBER_SIGN}|${WORD}|([${PUNCTUATION}])`,
  'g',
);
const LEADING_DIGITS_PATTERN = /^[-−+±]?[\d.,/]+/;
const MAX_COMPOUND_LENGTH = 40;

function createKey(text: string): string {
  if (text === 'No.') return 'number';
  const key = text.toLowerCase().replace(/’/g, "'");
  return key.endsWith('.') ? key.replace(/\./g, '') : key;
}

function createWord(text: string, start: number, separator: string): Token {
  return { kind: 'word', text, key: createKey(text), separator, start, end: start + text.length };
}

/** Splits "480V" into its number and its unit. */
function splitAttachedUnit(word: Token): Token[] {
  const digits = LEADING_DIGITS_PATTERN.exec(word.text)?.[0] ?? '';
  const suffix = word.text.slice(digits.length);
  if (digits === '' || !isUnitName(suffix)) return [word];
  return [createWord(digits, word.start, word.separator), createWord(suffix, word.start + digits.length, '')];
}

/** Splits "forty-five", "90-110" and "5-minute" at the dash. "10-PV-101" and "lock-out" stay whole. */
function splitCompound(word: Token): Token[] {
  if (word.text.length > MAX_COMPOUND_LENGTH) return [word];
  const unitParts = splitAttachedUnit(word);
  if (unitParts.length > 1) return unitParts;

  const parts = word.text.split(/(?!^)[-–]/);
  const [firstPart = '', ...otherParts] = parts;
  const startsWithNumber = /^[-−]?[\d.,/]+$/.test(firstPart) || isNumberWord(firstPart.toLowerCase());
  if (!startsWithNumber || !otherParts.every((part) => /^[\da-z.]/.test(part))) return [word];

  let offset = 0;
  return parts.flatMap((part) => {
    const separator = offset === 0 ? word.separator : word.text.charAt(offset - 1);
    const token = createWord(part, word.start + offset, separator);
    offset += part.length + 1;
    return splitAttachedUnit(token);
  });
}

/** Every character of `source` except whitespace ends up in the text or separator of a token. */
export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = -1;
  for (const match of source.matchAll(TOKEN_PATTERN)) {
    const [text, lineBreak, ellipsis, punctuation] = match;
    const word = createWord(text, match.index, match.index === previousEnd ? '' : ' ');
    previousEnd = word.end;
    if (lineBreak) tokens.push({ ...word, kind: 'line_break', key: '\n' });
    // A recognizer writes an ellipsis for a pause, which ends no sentence.
    else if (ellipsis || text === '…' || text === '—')
      tokens.push({ ...word, kind: 'punctuation', key: ',' });
    else if (punctuation) tokens.push({ ...word, kind: 'punctuation', key: text });
    else tokens.push(...splitCompound(word));
  }
  return tokens;
}

/** Returns a token that has no source text. */
export function createInsertedToken(kind: 'word' | 'punctuation', text: string): Token {
  return { ...createWord(text, 0, kind === 'word' ? ' ' : ''), kind, key: text.toLowerCase() };
}

export function isFact(token: Token | undefined): boolean {
  return token?.kind === 'quantity' || token?.kind === 'tag';
}

export function isSentenceEnd(token: Token | undefined): boolean {
  return token?.kind === 'punctuation' && '.!?;'.includes(token.key);
}

/** True for punctuation, a line break and a position outside the text. */
export function isPause(token: Token | undefined): boolean {
  return token === undefined || token.kind === 'punctuation' || token.kind === 'line_break';
}

/** Splits after each sentence end and at each line break. No part is empty. */
export function splitSentences(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  tokens.forEach((token, index) => {
    if (token.kind !== 'line_break') sentences.at(-1)?.push(token);
    if (token.kind === 'line_break' || endsSentenceAt(tokens, index)) sentences.push([]);
  });
  return sentences.filter((sentence) => !sentence.every(isPause));
}

/** False for a full stop that the next token touches, as in "setup.exe" or before a closing quote. */
export function endsSentenceAt(tokens: Token[], index: number): boolean {
  const next = tokens[index + 1];
  return isSentenceEnd(tokens[index]) && (next?.separator !== '' || /^[A-Z][a-z]/.test(next.text));
}
