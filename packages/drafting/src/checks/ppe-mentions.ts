import { findStandardPpeName, type PpeItem } from '@sop/domain';

import { hasNegativeWord, ITEM_NOUNS } from '../fields/ppe';
import { isActionVerb } from '../steps/verbs';
import { containsPhrase, createPhraseSet, createWordSet, getKey, matchPhrase } from '../text/phrases';
import { renderLabel } from '../text/render';
import type { Token } from '../text/tokens';
import { isContentWord } from '../text/vocabulary';
import { hasAnyWord, type Sentence } from './sentences';

const MAX_MODIFIER_COUNT = 2;
/** In words before the verb, as in "no need to wear". */
const MAX_NEGATION_DISTANCE = 3;
const WEARING_PHRASES = createPhraseSet('wear, wears, wearing, put on, putting on, don, donning');
/** "Inspect the belt for wear" asks for no clothing. */
const WORDS_BEFORE_WEAR_AS_NOUN = createWordSet('for of no any excessive');
const USING_WORDS = createWordSet('use using with');
const PUTTING_WORDS = createWordSet('put keep have');
const STOCKING_WORDS = createWordSet('stock restock stocked refill replenish');
const REQUIRING_PHRASES = createPhraseSet('required, mandatory, be worn, are worn, is worn');
/** Machines have parts of these names too: a wiring harness, a brake shoe, a conveyor apron. */
const MACHINE_PART_NOUNS = createWordSet(
  'harness lanyard apron boots shoes toes glasses mask coat visor suit',
);
const PROTECTIVE_MODIFIERS = createWordSet('safety fall dust lab');
/** After an item noun, these make it part of another name. */
const COMPOUND_HEADS = createWordSet('box boxes bag dispenser station cabinet port ports');
const CLAUSE_WORDS = createWordSet('before after while when until then but');
const VERB_LIKE_MODIFIERS = createWordSet('face work dust cut heat weld');
const GENERIC_GLOVES = 'Work gloves';

function isModifier(token: Token | undefined): boolean {
  const key = token?.key ?? '';
  if (!isContentWord(token) || ITEM_NOUNS.has(key) || /^(wear|wears|wearing|don|donning|using)$/.test(key))
    return false;
  return VERB_LIKE_MODIFIERS.has(key) || !isActionVerb(key);
}

function readName(clause: Token[], nounIndex: number): Token[] {
  let start = nounIndex;
  while (nounIndex - start < MAX_MODIFIER_COUNT && isModifier(clause[start - 1])) start -= 1;
  return clause.slice(start, nounIndex + 1);
}

function hasWearingVerb(tokens: Token[]): boolean {
  return tokens.some(
    (_, index) =>
      matchPhrase(tokens, index, WEARING_PHRASES) > 0 &&
      !WORDS_BEFORE_WEAR_AS_NOUN.has(getKey(tokens, index - 1)),
  );
}

/** False for an item that is prohibited, taken off, stocked or inspected. */
function isRequired(clause: Token[], nounIndex: number, name: Token[]): boolean {
  const wordsBefore = clause.slice(0, nounIndex);
  const wordsAfter = clause.slice(nounIndex + 1);
  const cueIndex = wordsBefore.findLastIndex((token) =>
    /^(wear|wearing|put|don|use|using|with)$/.test(token.key),
  );
  // In "remove it with gloves", what is removed is not the item.
  const cueWords = wordsBefore
    .slice(Math.max(0, cueIndex - MAX_NEGATION_DISTANCE))
    .filter((token) => token.key !== 'remove');
  if (hasNegativeWord(cueWords)) return false;
  if (hasWearingVerb(wordsBefore)) return true;
  if (MACHINE_PART_NOUNS.has(getKey(clause, nounIndex)) && !hasAnyWord(name, PROTECTIVE_MODIFIERS))
    return false;
  if (containsPhrase(wordsAfter, REQUIRING_PHRASES)) return !hasNegativeWord(wordsAfter);
  const isPutOn =
    hasAnyWord(wordsBefore, PUTTING_WORDS) && getKey(wordsAfter, 0) === 'on' && wordsAfter.length <= 2;
  return isPutOn || (hasAnyWord(wordsBefore, USING_WORDS) && !hasAnyWord(wordsBefore, STOCKING_WORDS));
}

function splitClauses(sentence: Sentence): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of sentence) {
    if (CLAUSE_WORDS.has(token.key)) clauses.push([]);
    else clauses.at(-1)?.push(token);
  }
  return clauses;
}

function listClauseItems(clause: Token[]): string[] {
  return clause.flatMap((token, index) => {
    const nextKey = getKey(clause, index + 1);
    if (!ITEM_NOUNS.has(token.key) || ITEM_NOUNS.has(nextKey) || COMPOUND_HEADS.has(nextKey)) return [];
    const name = readName(clause, index);
    const label = renderLabel(name);
    return findStandardPpeName(label) && isRequired(clause, index, name) ? label : [];
  });
}

/** Returns the PPE that `sentence` tells the reader to wear, as it names each item. */
export function listRequiredPpe(sentence: Sentence): string[] {
  return splitClauses(sentence).flatMap(listClauseItems);
}

/** Any listed gloves cover "gloves", but work gloves do not cover insulated or chemical ones. */
export function isPpeListed(name: string, ppeItems: PpeItem[]): boolean {
  const kind = findStandardPpeName(name);
  // One item may name several: "Goggles or face shield".
  const listedKinds = ppeItems
    .flatMap((item) => [item.name, ...item.name.split(/,|\/| and | or | with /)])
    .map(findStandardPpeName);
  if (kind === GENERIC_GLOVES) return listedKinds.some((listedKind) => listedKind?.endsWith('gloves'));
  return listedKinds.includes(kind);
}
