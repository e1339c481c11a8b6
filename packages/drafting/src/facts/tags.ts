import { createWordSet, getKey } from '../text/phrases';
import { joinTokens } from '../text/render';
import type { Token } from '../text/tokens';
import { EQUIPMENT_NOUNS, isContentWord, PARTICLES } from '../text/vocabulary';
import { isCardinalWord, parseCardinal, parseDigitSequence, parseImpliedHundreds } from './number-words';
import { findNumberEnd, isDigits } from './numbers';
import type { FactMatch } from './quantities';
import { isUnitName, matchUnitName, matchUnitSymbol } from './units';

const MAX_PREFIX_LENGTH = 4;
const MAX_TAG_LENGTH = 30;
const LETTER_NAMES = new Map(Object.entries({ vee: 'v', dee: 'd', cee: 'c', pee: 'p', ess: 's' }));
/** A prefix without a vowel is recognized without being listed. */
const PREFIXES_WITH_VOWEL = createWordSet('ahu rtu ats pdu vav fcu mau ef acb ac mov sov pic tic fic lic');
/** A number after these names a standard, a grade or a reading. */
const NON_TAG_PREFIXES = createWordSet('iso sae nfpa osha ansi vg nlgi cat nema ip cfr ph ppe awg ok hrc');
/** These are words even in capitals. */
const SHORT_WORDS = createWordSet('set add use run cut put fan bay max top row get mix hit key pin lot');
const ACRONYMS = createWordSet(
  'vfd plc hmi mcc ppe ahu rtu sds msds loto hvac cip scba gfci lel dcs ups ac dc fr',
);
/** Phases, gases and respirator classes are written without a hyphen. */
const UNHYPHENATED_NAMES = createWordSet('L1 L2 L3 N95 KN95 CO2 O2 N2 H2 H2S NH3 SO2 SF6 FFP2 FFP3');
const WORDS_BEFORE_CODE = createWordSet(
  'terminal terminals parameter code fault error alarm pin size grade model part',
);
const WORDS_AFTER_CODE = createWordSet(
  'bolt bolts nut nuts screw screws stud studs cartridge cartridges filters respirator',
);
/** These take one particular device, so the "a" of "close a v two" is a letter of its tag. */
const WORDS_BEFORE_DEVICE = createWordSet('at close open shut isolate lock bleed vent');
const WRITTEN_TAG_PATTERN = /^([a-z]{1,4})(-?)(\d{1,5}[a-z]?)$/i;

function getLetter(token: Token | undefined): string {
  if (token?.kind !== 'word') return '';
  return /^[a-z]$/.test(token.key) ? token.key : (LETTER_NAMES.get(token.key) ?? '');
}

function readLetters(tokens: Token[], index: number): string {
  let letters = '';
  while (letters.length <= MAX_PREFIX_LENGTH) {
    const letter = getLetter(tokens[index + letters.length]);
    if (letter === '') break;
    letters += letter;
  }
  return letters;
}

function isPrefixWord(token: Token): boolean {
  if (!/^[a-z]{2,4}$/.test(token.key) || NON_TAG_PREFIXES.has(token.key) || isUnitName(token.key))
    return false;
  if (!/[aeiouy]/.test(token.key) || PREFIXES_WITH_VOWEL.has(token.key)) return true;
  return /^[A-Z.]{2,3}$/.test(token.text) && isContentWord(token) && !SHORT_WORDS.has(token.key);
}

function expectsDevice(tokens: Token[], index: number): boolean {
  const isAfterLockOut = getKey(tokens, index - 2) === 'lock' && getKey(tokens, index - 1) === 'out';
  return isAfterLockOut || WORDS_BEFORE_DEVICE.has(getKey(tokens, index - 1));
}

function readPrefix(tokens: Token[], index: number): { prefix: string; end: number } | null {
  const first = tokens[index];
  if (first && isPrefixWord(first)) return { prefix: first.key, end: index + 1 };
  const prefix = readLetters(tokens, index);
  if (prefix === '' || prefix.length > MAX_PREFIX_LENGTH || NON_TAG_PREFIXES.has(prefix)) return null;
  const previous = getKey(tokens, index - 1);
  const isTagPosition = EQUIPMENT_NOUNS.has(previous) || (prefix.length > 1 && expectsDevice(tokens, index));
  const isEnglishWord = /^[ai]/.test(prefix) && !PREFIXES_WITH_VOWEL.has(prefix) && !isTagPosition;
  // "2 x 4" is a size, and "5 w 30" an oil.
  const isInfix = (prefix === 'x' || prefix === 'w') && (isDigits(previous) || isCardinalWord(previous));
  return isEnglishWord || isInfix ? null : { prefix, end: index + prefix.length };
}

/** "Four one" is not read as 41, because of "open v four one turn at a time". */
function parseTagNumber(words: string[]): string | null {
  if (/^\d+$/.test(words.join(' '))) return words.join('');
  const value = parseCardinal(words) ?? parseImpliedHundreds(words);
  if (value !== null) return String(value);
  return words.length > 2 || /^(oh|zero)$/.test(words[0] ?? '') ? parseDigitSequence(words) : null;
}

function readSuffix(tokens: Token[], index: number): string {
  const letter = getLetter(tokens[index]);
  const next = tokens[index + 1];
  const startsNextTag = getLetter(next) !== '' || findNumberEnd(tokens, index + 1) > index + 1;
  if (startsNextTag || letter === 'i') return '';
  // "Give p three a rinse" has an article.
  return tokens[index]?.text === 'a' && isContentWord(next) ? '' : letter;
}

function formatTag(tokens: Token[], index: number, end: number, prefix: string, number: string): string {
  const name = (prefix + number).toUpperCase();
  const isCode =
    UNHYPHENATED_NAMES.has(name) ||
    NON_TAG_PREFIXES.has(prefix.toLowerCase()) ||
    WORDS_BEFORE_CODE.has(getKey(tokens, index - 1)) ||
    // A key has one letter, as in "press F2". "Press HP-2" is a machine or a button with a tag.
    (getKey(tokens, index - 1) === 'press' && prefix.length === 1) ||
    (/^(M\d|P100)/.test(name) && WORDS_AFTER_CODE.has(getKey(tokens, end)));
  return isCode ? name : `${prefix}-${number}`.toUpperCase();
}

function createMatch(
  tokens: Token[],
  index: number,
  end: number,
  kind: Token['kind'],
  text: string,
): FactMatch | null {
  const [first, last] = [tokens[index], tokens[end - 1]];
  return first && last
    ? { token: { ...first, kind, text, key: text.toLowerCase(), end: last.end }, end }
    : null;
}

function hasUnitAt(tokens: Token[], index: number): boolean {
  const isSymbol = isDigits(getKey(tokens, index - 1)) && !PARTICLES.has(getKey(tokens, index));
  const symbol =
    isSymbol && !/^[ABC"”]$/.test(tokens[index]?.text ?? '') ? matchUnitSymbol(tokens[index]) : null;
  return matchUnitName(tokens, index) !== null || symbol !== null;
}

function matchSpokenTag(tokens: Token[], index: number): FactMatch | null {
  const prefixMatch = readPrefix(tokens, index);
  if (!prefixMatch) return null;
  const numberStart = prefixMatch.end + (/^(dash|hyphen)$/.test(getKey(tokens, prefixMatch.end)) ? 1 : 0);
  const leadingZeroCount = getKey(tokens, numberStart) === 'oh' ? 1 : 0;
  let numberEnd = findNumberEnd(tokens, numberStart + leadingZeroCount);
  if (numberEnd === numberStart + leadingZeroCount) return null;
  // In "v three half a turn", the fraction is not part of the tag.
  if (numberEnd > numberStart + 1 && getKey(tokens, numberEnd - 1) === 'half') numberEnd -= 1;

  const words = tokens.slice(numberStart, numberEnd).map((token) => token.key);
  const number = parseTagNumber(words);
  if (number === null || hasUnitAt(tokens, numberEnd)) {
    // "V thirty two turns" is V-30 and two turns, or V-32, so it keeps its words.
    const isOneQuantity = words.length === 1 || prefixMatch.prefix === 'a';
    const text = joinTokens(tokens.slice(index, numberEnd));
    return isOneQuantity ? null : createMatch(tokens, index, numberEnd, 'tag', text);
  }
  const suffix = readSuffix(tokens, numberEnd);
  const end = numberEnd + suffix.length;
  return createMatch(
    tokens,
    index,
    end,
    'tag',
    formatTag(tokens, index, end, prefixMatch.prefix, number + suffix),
  );
}

function matchWrittenTag(tokens: Token[], index: number): FactMatch | null {
  const text = tokens[index]?.text ?? '';
  if (text.length > MAX_TAG_LENGTH || !/\d/.test(text) || !/[a-z]/i.test(text)) return null;
  const [, prefix, hyphen, number] = WRITTEN_TAG_PATTERN.exec(text) ?? [];
  if (!prefix || !number)
    return /^(\d+-)?[A-Z]/.test(text) ? createMatch(tokens, index, index + 1, 'tag', text) : null;
  const isWord = prefix.length > 3 && prefix !== prefix.toUpperCase();
  const tag = hyphen ? text.toUpperCase() : formatTag(tokens, index, index + 1, prefix, number);
  return createMatch(
    tokens,
    index,
    index + 1,
    'tag',
    isWord || prefix === 'pH' || prefix === 'x' ? text : tag,
  );
}

/** Reads the tag that starts at `index`: "c b twelve", "cb 12" and "CB12" all give "CB-12". */
export function matchTag(tokens: Token[], index: number): FactMatch | null {
  return matchWrittenTag(tokens, index) ?? matchSpokenTag(tokens, index);
}

/** Reads "v f d" or "vfd" as the word "VFD". */
export function matchAcronym(tokens: Token[], index: number): FactMatch | null {
  const letters = readLetters(tokens, index);
  const name = letters || getKey(tokens, index);
  if (name === 'i') return createMatch(tokens, index, index + 1, 'word', 'I');
  if (name === 'ph') return createMatch(tokens, index, index + (letters.length || 1), 'word', 'pH');
  const isAcronym = ACRONYMS.has(name) && letters !== 'ac' && (letters !== '' || name !== 'ups');
  return isAcronym
    ? createMatch(tokens, index, index + (letters.length || 1), 'word', name.toUpperCase())
    : null;
}

/** False for a tag that kept its spoken words, and for a phase, gas or respirator class. */
export function isEquipmentTag(token: Token): boolean {
  return token.kind === 'tag' && !token.text.includes(' ') && !UNHYPHENATED_NAMES.has(token.text);
}
