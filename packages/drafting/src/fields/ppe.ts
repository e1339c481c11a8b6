import { MAX_NAME_LENGTH } from '@sop/domain';

import { isEmptyAnswer } from '../speech/clean-speech';
import { startsProhibition } from '../steps/clause-state';
import { removeDiscourseWords, startsCondition } from '../steps/lead-ins';
import { isActionVerb } from '../steps/verbs';
import {
  createPhraseSet,
  createWordSet,
  getKey,
  hasPhraseAt,
  joinKeys,
  matchPhrase,
  skipPhrases,
} from '../text/phrases';
import { renderLabel, renderSentence, trimPunctuation } from '../text/render';
import { isFact, isPause, splitSentences, type Token } from '../text/tokens';
import { isAuxiliary, isContentWord, isNegation, REMINDERS } from '../text/vocabulary';
import { createSafetyNote, type SafetyNote } from './safety-notes';

export interface PpeResult {
  items: string[];
  notes: SafetyNote[];
}

/** The words that end the name of an item. */
export const ITEM_NOUNS = createWordSet(`
  glasses goggles gloves glove gauntlets hat hats hardhat helmet cap shield faceshield visor hood balaclava boots shoes
  toes toecaps plugs earplugs muffs earmuffs defenders protection respirator mask scba papr harness lanyard vest apron
  coveralls overalls suit coat smock gown jacket shirt pants sleeves clothing clothes hairnet net nets pads covers
  protectors leathers monitor detector cartridges cartridge gear ppe hi-vis`);
const REQUIREMENT_WORDS = createPhraseSet(`
  you, we, i, do, you'll, we'll, you're, will, are, gonna, going to, need, needs, want, to, have to, gotta, must, should, wear,
  wearing, use, put on, get, grab, bring, be, make sure, always, also, and, plus, just, then, but, oh, of course, definitely,
  obviously, a, an, the, your, some, a pair of, pair of, don't forget, dont forget, do not forget, never forget, remember,
  as well as, usual, normal stuff, usual stuff, standard stuff, got, you've, have`);
const REQUIREMENT_OPENINGS = createPhraseSet(`
  wear, always wear, use, put on, you need, you do need, you'll need, you also need, you want, you'll want, you're gonna, you have to,
  you must wear, we wear, make sure you wear, don't forget, dont forget, do not forget`);
const REQUIREMENT_ENDINGS = createPhraseSet(`
  are required, is required, required, are needed, is needed, needed, are mandatory, is mandatory, are a must, is a must,
  too, as well, of course, obviously, on, for sure`);
const REMOVALS = createPhraseSet(`
  avoid, remove, off, prohibited, forbidden, banned, skip, ditch, lose, instead, rather than, except, optional, unnecessary,
  tie back, tuck, leave, forget`);
const NOT_REQUIRED_PATTERN =
  /^(?:(?:there is|there's) )?(?:(?:no (?:ppe|protective equipment)|none|nothing)(?: (?:is )?(?:required|needed|necessary))?|ppe (?:is not|isn't|not) (?:required|needed|necessary)|(?:you|we) (?:don't|do not) need any(?:thing| ppe)?)(?: (?:for this(?: one| job| task)?|here|at all))?$/;
const CONNECTORS = createPhraseSet('and, but, plus, also, just, so, oh');
const OTHER_PHRASE_OPENINGS = createPhraseSet(`a, an, your, also, never, don't wear, don't use, do not`);
/** After an item noun, these continue its name: "shoe covers", "gloves rated for". */
const COMPOUND_ENDINGS = createWordSet(
  'rated required needed cartridge cartridges covers protectors ppe gear made only',
);
const QUALIFIER_OPENINGS = createWordSet(
  'with rated for on in at near around over under above during made or (',
);
const PLACE_AND_TIME_WORDS = createWordSet('near around at on when while because');
const RARELY_PROHIBITED_ITEMS = createWordSet(
  'glasses goggles hat boots toes plugs earplugs muffs protection shield',
);
const MAX_MODIFIER_COUNT = 3;

/** True when the whole answer says that no PPE is needed. "No special PPE" does not. */
export function isNoPpeAnswer(tokens: Token[]): boolean {
  const words = removeDiscourseWords(tokens).filter((token) => !isPause(token));
  return NOT_REQUIRED_PATTERN.test(joinKeys(words)) || /^(no|nope|no none)$/.test(joinKeys(words));
}

export function hasNegativeWord(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const isReminder = [0, 1, 2].some((offset) => matchPhrase(tokens, index - offset, REMINDERS) > offset);
    return !isReminder && (isNegation(token.key) || hasPhraseAt(tokens, index, REMOVALS));
  });
}

function startsItemName(sentence: Token[], index: number): boolean {
  const token = sentence[index];
  const hasItemNoun = sentence
    .slice(index, index + MAX_MODIFIER_COUNT + 1)
    .some(({ key }) => ITEM_NOUNS.has(key));
  return (isContentWord(token) || isFact(token)) && hasItemNoun && !COMPOUND_ENDINGS.has(token?.key ?? '');
}

function isPhraseStart(sentence: Token[], index: number): boolean {
  const key = getKey(sentence, index);
  const previous = sentence[index - 1];
  if (sentence[index]?.isUnresolvedCorrection || previous?.key === 'and' || previous?.key === ',')
    return false;
  if ([',', 'and', 'plus', 'but'].includes(key)) return true;
  // In "gloves no", the negation belongs to the item.
  if (isPause(sentence[index + 1]) && isNegation(key)) return false;
  if (key === 'no' || key === 'just') return isContentWord(previous) && !previous?.isUnresolvedCorrection;
  if (!ITEM_NOUNS.has(previous?.key ?? '')) return false;
  return (
    startsItemName(sentence, index) ||
    hasPhraseAt(sentence, index, REQUIREMENT_OPENINGS) ||
    hasPhraseAt(sentence, index, OTHER_PHRASE_OPENINGS)
  );
}

function splitPhrases(sentence: Token[]): Token[][] {
  const phrases: Token[][] = [];
  sentence.forEach((token, index) => {
    if (index === 0 || isPhraseStart(sentence, index)) phrases.push([]);
    phrases.at(-1)?.push(token);
  });
  return phrases;
}

function isNameWord(token: Token): boolean {
  return isContentWord(token) || isFact(token);
}

/** True for a noun phrase, and false for "gloves get caught" and "stay away from gloves". */
function isItemName(words: Token[]): boolean {
  const qualifierIndex = words.findIndex(
    (token, index) => (index > 0 && QUALIFIER_OPENINGS.has(token.key)) || startsCondition(words, index),
  );
  const head = qualifierIndex < 0 ? words : words.slice(0, qualifierIndex);
  const qualifier = words.slice(head.length);
  const isStatement = !startsCondition(qualifier, 0) && qualifier.some((token) => isAuxiliary(token.key));
  if (head.length === 0 || isStatement || !head.every(isNameWord)) return false;

  const nounIndex = head.findLastIndex((token) => ITEM_NOUNS.has(token.key));
  if (nounIndex >= 0)
    return head.slice(nounIndex + 1).every((token) => isFact(token) || token.key === 'class');
  return head.length <= MAX_MODIFIER_COUNT + 1 && !head.some((token) => isActionVerb(token.key));
}

/** Returns the item that `phrase` requires, '' for a phrase without content, and null for any other phrase. */
function readItem(phrase: Token[]): string | null {
  if (hasNegativeWord(phrase) || phrase.some((token) => token.isUnresolvedCorrection)) return null;
  const words = trimPunctuation(phrase.slice(skipPhrases(phrase, 0, REQUIREMENT_WORDS)));
  const endingIndex = words.findIndex(
    (_, index) => index + matchPhrase(words, index, REQUIREMENT_ENDINGS) === words.length,
  );
  const name = endingIndex < 0 ? words : words.slice(0, endingIndex);
  const label = renderLabel(name);
  return label === '' || (isItemName(name) && label.length <= MAX_NAME_LENGTH) ? label : null;
}

/** True when `note` may also cover `phrase`: "no rings, watches and gloves". */
function continuesNote(note: Token[][], phrase: Token[]): boolean {
  const [opening = []] = note;
  const openingStart = skipPhrases(opening, 0, CONNECTORS);
  const start = skipPhrases(phrase, 0, CONNECTORS);
  if (startsCondition(opening, openingStart)) return true;
  // "Don't reach in and wear gloves" may be one prohibition.
  if (hasPhraseAt(phrase, start, REQUIREMENT_OPENINGS))
    return (
      getKey(phrase, 0) === 'and' &&
      isActionVerb(getKey(phrase, 1)) &&
      startsProhibition(opening, openingStart)
    );
  if (getKey(phrase, start - 1) === 'just') return opening.some((token) => token.key === 'ppe');
  if (readItem(phrase) === null) return getKey(phrase, start) !== 'no' && !startsProhibition(phrase, start);
  // "No gloves near the spindle and safety glasses" does not prohibit glasses.
  const isNoteComplete = (note.at(-1) ?? []).some((token) => PLACE_AND_TIME_WORDS.has(token.key));
  return !(isNoteComplete && phrase.some((token) => RARELY_PROHIBITED_ITEMS.has(token.key)));
}

/** True for "and gloves are not allowed" and "sorry, no gloves", which may also apply to the items before them. */
function appliesBackwards(phrase: Token[]): boolean {
  const start = skipPhrases(phrase, 0, CONNECTORS);
  const startsWithItem =
    (isContentWord(phrase[start]) || /^(the|your|a)$/.test(getKey(phrase, start))) &&
    !isActionVerb(getKey(phrase, start)) &&
    !hasPhraseAt(phrase, start, REMOVALS);
  const hasPredicate =
    hasNegativeWord(phrase) || phrase.some((token) => /^(can|could|will|get)$/.test(token.key));
  return (
    (startsWithItem && hasPredicate && getKey(phrase, 0) !== 'but') ||
    phrase[start]?.isUnresolvedCorrection === true
  );
}

function parseSentence(sentence: Token[], result: PpeResult): void {
  const notes: Token[][][] = [];
  let itemPhrases: Token[][] = [];
  let isInNote = false;
  const flushItems = (): void => {
    for (const phrase of itemPhrases) result.items.push(readItem(phrase) ?? '');
    itemPhrases = [];
  };
  for (const phrase of splitPhrases(sentence)) {
    const note = notes.at(-1);
    if (isInNote && note && continuesNote(note, phrase)) note.push(phrase);
    else if (readItem(phrase) !== null) {
      itemPhrases.push(phrase);
      isInNote = false;
    } else {
      if (!appliesBackwards(phrase)) flushItems();
      notes.push([...itemPhrases, phrase]);
      itemPhrases = [];
      isInNote = true;
    }
  }
  flushItems();
  for (const note of notes) {
    const words = note.flat();
    const text = renderSentence(words.slice(skipPhrases(words, 0, CONNECTORS)));
    if (text !== '') result.notes.push(createSafetyNote(text));
  }
}

/** Joins a sentence that starts with an unresolved correction to the sentence that it corrects. */
function listSentences(tokens: Token[]): Token[][] {
  const groups: Token[][][] = [];
  for (const sentence of splitSentences(tokens)) {
    if (groups.length === 0 || !sentence[0]?.isUnresolvedCorrection) groups.push([]);
    groups.at(-1)?.push(sentence);
  }
  return groups.map((group) => removeDiscourseWords(group.flat()));
}

/** Returns the required items. A prohibition, and whatever is not plainly an item, becomes a safety note. */
export function parsePpe(tokens: Token[]): PpeResult {
  const result: PpeResult = { items: [], notes: [] };
  if (isEmptyAnswer(tokens) || isNoPpeAnswer(tokens)) return result;
  for (const sentence of listSentences(tokens)) parseSentence(sentence, result);
  return { items: [...new Set(result.items)].filter((item) => item !== ''), notes: result.notes };
}
