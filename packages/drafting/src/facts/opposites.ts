import { startsAction } from '../steps/verbs';
import { createWordSet, getKey } from '../text/phrases';
import { getStem, getWordStem } from '../text/stems';
import { isFact, isPause, type Token } from '../text/tokens';
import { CONJUNCTIONS, DETERMINERS, EQUIPMENT_NOUNS, isContentWord } from '../text/vocabulary';

/** The words on one side of a pair are synonyms. The first one names the side. */
const OPPOSITE_PAIRS = [
  ['open reopen', 'close shut reclose'],
  ['on', 'off'],
  ['start restart', 'stop'],
  ['connect reconnect plug attach reattach couple', 'disconnect unplug detach uncouple'],
  ['lock relock latch', 'unlock unlatch'],
  ['energize energise reenergize reenergise live', 'deenergize deenergise dead'],
  ['pressurize pressurise repressurize', 'depressurize depressurise'],
  ['engage enable activate', 'disengage disable deactivate'],
  ['install reinstall insert apply applied applies', 'remove'],
  ['tighten retighten tight', 'loosen loose slacken'],
  ['raise increase', 'lower decrease reduce'],
  ['above over more greater exceed', 'below under less fewer'],
  ['maximum max most', 'minimum min least'],
  ['high', 'low'],
  ['up', 'down'],
  ['left', 'right'],
  ['clockwise', 'counterclockwise anticlockwise'],
  ['forward', 'reverse backward'],
  ['extend', 'retract'],
  ['push', 'pull'],
  ['fill refill full', 'drain empty'],
  ['hot heat warm', 'cold cool chill'],
  ['slowly slow', 'quickly fast'],
  ['inlet suction upstream', 'outlet discharge downstream'],
  ['before', 'after'],
] as const;

export interface Polarity {
  name: string;
  oppositeName: string;
}

/** One use of a word that has an opposite. */
export interface PolarWord extends Polarity {
  /** The stems of the words that it applies to, such as "inlet" and "valv" for "open the inlet valve". */
  objectStems: string[];
}

/** A recognizer may write these apart from their word: "counter clockwise". */
const DETACHED_PREFIXES = createWordSet('counter anti de un');
const SWITCHING_VERBS = createWordSet('turn turning turned switch switching switched power flip shut back');
const MAX_OBJECT_WORD_COUNT = 3;
const MAX_OBJECT_DISTANCE = 6;

function listPolarities(words: string, oppositeWords: string): [string, Polarity][] {
  const [name = ''] = words.split(' ');
  const [oppositeName = ''] = oppositeWords.split(' ');
  return words.split(' ').map((word) => [getWordStem(word), { name, oppositeName }]);
}

const POLARITIES_BY_STEM = new Map(
  OPPOSITE_PAIRS.flatMap(([left, right]) => [...listPolarities(left, right), ...listPolarities(right, left)]),
);

/** True for the "on" of "the lock on the breaker", and false in "turn on the breaker" and "the on position". */
function isPreposition(tokens: Token[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1);
  if (!/^(on|off)$/.test(getKey(tokens, index))) return false;
  if (SWITCHING_VERBS.has(previousKey) || DETERMINERS.has(previousKey)) return false;
  const nextKey = getKey(tokens, index + 1);
  return DETERMINERS.has(nextKey) || EQUIPMENT_NOUNS.has(nextKey) || isFact(tokens[index + 1]);
}

function findPolarity(tokens: Token[], index: number): Polarity | undefined {
  const key = getKey(tokens, index);
  // "One" has the stem of "on".
  if (tokens[index]?.kind !== 'word' || /^ones?$/.test(key) || isPreposition(tokens, index)) return undefined;
  const previousKey = getKey(tokens, index - 1);
  return POLARITIES_BY_STEM.get(getWordStem(DETACHED_PREFIXES.has(previousKey) ? previousKey + key : key));
}

/** Returns the stems of the content words and facts beside `index` in its clause, in one direction. */
function listAdjacentStems(tokens: Token[], index: number, direction: 1 | -1): string[] {
  const stems: string[] = [];
  for (let distance = 1; distance <= MAX_OBJECT_DISTANCE; distance += 1) {
    const otherIndex = index + direction * distance;
    const token = tokens[otherIndex];
    if (!token || isPause(token) || CONJUNCTIONS.has(token.key)) break;
    if (startsAction(tokens, otherIndex) && !DETERMINERS.has(getKey(tokens, otherIndex - 1))) break;
    if (isContentWord(token) || isFact(token)) stems.push(getStem(token));
  }
  return stems.slice(0, MAX_OBJECT_WORD_COUNT);
}

export function listPolarWords(tokens: Token[]): PolarWord[] {
  return tokens.flatMap((_, index) => {
    const polarity = findPolarity(tokens, index);
    if (!polarity) return [];
    const followingStems = listAdjacentStems(tokens, index, 1);
    // In "the valve is open", the object comes first.
    const objectStems = followingStems.length > 0 ? followingStems : listAdjacentStems(tokens, index, -1);
    return { ...polarity, objectStems };
  });
}
