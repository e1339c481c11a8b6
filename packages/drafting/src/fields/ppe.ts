import { MAX_NAME_LENGTH } from '@sop/domain';

import { isEmptyAnswer } from '../speech/clean-speech';
import { removeDiscourseWords, startsCondition } from '../steps/lead-ins';
import { isActionVerb } from '../steps/verbs';
import {
  containsPhrase,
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
import { isAuxiliary, isContentWord, isNegation, REMINDERS, SUBJECT_PRONOUNS } from '../text/vocabulary';
import { createSafetyNote, type SafetyNote } from './safety-notes';

export interface PpeResult {
  items: string[];
  notes: SafetyNote[];
}

/** The words that end the name of an item. */
const ITEM_NOUNS = createWordSet(`
  glasses goggles gloves glove gauntlets hat hats hardhat helmet cap shield faceshield visor hood balaclava boots shoes
  toes toecaps plugs earplugs muffs earmuffs defenders protection respirator mask scba papr harness lanyard vest apron
  coveralls overalls suit coat smock gown jacket shirt pants sleeves clothing clothes hairnet net nets pads covers
  protectors leathers monitor detector cartridges cartridge gear ppe hi-vis`);
const REQUIREMENT_WORDS = createPhraseSet(`
  you, we, i, you'll, we'll, you're, will, are, gonna, going to, need, needs, want, to, have to, gotta, must, should, wear,
  wearing, use, put on, get, grab, bring, be, make sure, always, also, and, plus, just, then, but, oh, of course, definitely,
  obviously, a, an, the, your, some, a pair of, pair of, don't forget, dont forget, do not forget, never forget, remember,
  as well as, the usual, got, you've, have`);
const REQUIREMENT_OPENINGS = createPhraseSet(`
  wear, always wear, use, put on, you need, you'll need, you also need, you want, you'll want, you're gonna, you have to,
  you must wear, we wear, make sure you wear, don't forget, dont forget, do not forget`);
const REQUIREMENT_ENDINGS = createPhraseSet(`
  are required, is required, required, are needed, is needed, needed, are mandatory, is mandatory, are a must, is a must,
  too, as well, of course, obviously, on, for sure`);
const REMOVALS = createPhraseSet(`
  avoid, remove, off, prohibited, forbidden, banned, skip, ditch, lose, instead, rather than, except, optional, unnecessary,
  tie back, tuck, leave, forget`);
const NOT_REQUIRED_PATTERN =
  /^(?:(?:there is|there's) )?(?:(?:no (?:ppe|protective equipment)|none|nothing)(?: (?:is )?(?:required|needed|necessary))?|ppe (?:is not|isn't|not) (?:required|needed|necessary)|(?:you|we) (?:don't|do not) need any(?:thing| ppe)?)(?: (?:for this(?: one| job| task)?|here|at all))?$/;
const MAX_UNKNOWN_ITEM_LENGTH = 4;

/** True when the whole answer says that no PPE is needed. "No special PPE" does not. */
export function isNoPpeAnswer(tokens: Token[]): boolean {
  const words = removeDiscourseWords(tokens).filter((token) => !isPause(token));
  return NOT_REQUIRED_PATTERN.test(joinKeys(words)) || /^(no|nope|no none)$/.test(joinKeys(words));
}

function hasNegativeWord(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const isReminder = [0, 1, 2].some((offset) => matchPhrase(tokens, index - offset, REMINDERS) > offset);
    return !isReminder && (isNegation(token.key) || hasPhraseAt(tokens, index, REMOVALS));
  });
}

function isPhraseStart(sentence: Token[], index: number): boolean {
  const token = sentence[index];
  const previous = getKey(sentence, index - 1);
  if (token?.isUnresolvedCorrection || previous === 'and' || previous === ',') return false;
  if (/^(,|and|plus|but)$/.test(token?.key ?? '')) return true;
  if (!ITEM_NOUNS.has(previous))
    return (
      token?.key === 'no' &&
      isContentWord(sentence[index - 1]) &&
      !sentence[index - 1]?.isUnresolvedCorrection
    );
  // "Gloves not required" and "hard hat liner" continue the item.
  const startsItem =
    (isContentWord(token) || isFact(token)) &&
    [0, 1, 2, 3].some((offset) => ITEM_NOUNS.has(getKey(sentence, index + offset)));
  const isCompound =
    /^(rated|required|needed|cartridges?|covers|protectors|ppe|gear|made|only|sleeves)$/.test(
      token?.key ?? '',
    );
  return (
    (startsItem && !isCompound) ||
    /^(no|never|a|an|your|also)$/.test(token?.key ?? '') ||
    hasPhraseAt(sentence, index, REQUIREMENT_OPENINGS) ||
    (/^(don't|do)$/.test(token?.key ?? '') && /^(wear|use|not)$/.test(getKey(sentence, index + 1)))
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

/** Returns the name of the item that `phrase` requires, or null when the phrase says anything else. */
function readItem(phrase: Token[]): string | null {
  if (hasNegativeWord(phrase) || phrase.some((token) => token.isUnresolvedCorrection)) return null;
  const words = trimPunctuation(phrase.slice(skipPhrases(phrase, 0, REQUIREMENT_WORDS)));
  const endingIndex = words.findIndex(
    (_, index) => index + matchPhrase(words, index, REQUIREMENT_ENDINGS) === words.length,
  );
  const name = endingIndex < 0 ? words : words.slice(0, endingIndex);
  const conditionIndex = name.findIndex((_, index) => startsCondition(name, index));
  const head = conditionIndex < 0 ? name : name.slice(0, conditionIndex);
  const isStatement = head.some(
    (token) =>
      isAuxiliary(token.key) || SUBJECT_PRONOUNS.has(token.key) || /^(it|that|there)'s$/.test(token.key),
  );
  const isKnownItem = head.some((token) => ITEM_NOUNS.has(token.key));
  const isShortName =
    head.length <= MAX_UNKNOWN_ITEM_LENGTH &&
    head.every((token) => isContentWord(token) || isFact(token)) &&
    !isActionVerb(getKey(head, 0));
  const label = renderLabel(name);
  if (name.length === 0) return '';
  return head.length > 0 && !isStatement && (isKnownItem || isShortName) && label.length <= MAX_NAME_LENGTH
    ? label
    : null;
}

/** True when the note that ends with `previous` may also cover `phrase`: "no rings, watches and gloves". */
function continuesNote(note: Token[][], phrase: Token[]): boolean {
  const [opening = []] = note;
  const previous = trimPunctuation(note.at(-1) ?? []);
  const start = skipPhrases(phrase, 0, CONNECTORS);
  if (startsCondition(opening, skipPhrases(opening, 0, CONNECTORS))) return true;
  if (hasPhraseAt(phrase, start, REQUIREMENT_OPENINGS) && getKey(phrase, 0) !== 'or')
    return (
      getKey(phrase, 0) === 'and' &&
      /^(wear|use|put)$/.test(getKey(phrase, 1)) &&
      isActionVerb(getKey(opening, 1))
    );
  if (getKey(phrase, start - 1) === 'just') return containsPhrase(opening, PPE_WORD);
  if (readItem(phrase) === null) return !/^(no|never|don't|do)$/.test(getKey(phrase, start));
  // The scope of "no gloves near the spindle" has ended.
  const hasPlace = previous.some((token) => /^(near|around|at|on|when|while|because)$/.test(token.key));
  return !hasPlace || previous.some((token) => token.isUnresolvedCorrection);
}

const CONNECTORS = createPhraseSet('and, but, plus, also, just, so, oh');
const PPE_WORD = createPhraseSet('ppe');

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
    result.notes.push(createSafetyNote(renderSentence(words.slice(skipPhrases(words, 0, CONNECTORS)))));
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
