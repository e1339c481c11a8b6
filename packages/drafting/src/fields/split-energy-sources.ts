import type { EnergyType } from '@sop/domain';

import { findRangeEnd } from '../facts/ranges';
import { isMidPhrase } from '../steps/clause-state';
import { removeDiscourseWords, startsCondition } from '../steps/lead-ins';
import { startsAction, startsStatement } from '../steps/verbs';
import { createPhraseSet, createWordSet, getKey, hasPhraseAt, skipPhrases } from '../text/phrases';
import { trimPunctuation } from '../text/render';
import { isPause, splitSentences, type Token } from '../text/tokens';
import { DETERMINERS, isContentWord, isNegation } from '../text/vocabulary';
import {
  DEVICE_NOUNS,
  findImpliedType,
  getEnergyType,
  isDevice,
  isMagnitude,
  startsMethod,
} from './energy-words';

/** The words of one source, and what they have named so far. */
interface SourcePhrase {
  tokens: Token[];
  type?: EnergyType;
  hasDevice?: boolean;
  hasMagnitude?: boolean;
  /** True for "no air", whose negation may cover the rest of the sentence. */
  isDenied?: boolean;
  /** True after a condition or a negation, which may cover every later command. */
  isQualified?: boolean;
}

const LIST_WORDS = createPhraseSet(`
  and, also, plus, then, there's, there is, there are, you've got, we've got, you have, we have, you got, we got, it's got, it has, it's,
  you have to, you need to, you got to, you've got to, we have to, we need to`);
const ISOLATING_VERBS = createWordSet(`
  lock open close shut turn switch kill cut pull rack trip unplug disconnect isolate de-energize deenergize
  bleed dump vent relieve release discharge depressurize block pin lower blank`);
const COMMAND_SEPARATORS = createWordSet('and then ,');
/** A valve with such a name empties the source before it. */
const RELEASE_WORDS = createWordSet('bleed bleeder vent drain dump relief');
const MAX_STATEMENT_LENGTH = 10;

/** "Four eighty at the disconnect" names no energy, and is still not the source of the air that follows it. */
function isOtherEnergy(type: EnergyType | null, current: SourcePhrase): boolean {
  if (type === null || type === 'other') return false;
  return current.type !== undefined && type !== current.type;
}

/** Returns the energy that the phrase at `index` starts with: "other" for a bare magnitude, null for none. */
function findOpeningType(tokens: Token[], index: number, current: SourcePhrase): EnergyType | null {
  let type: EnergyType | null = null;
  const phraseStart = getKey(tokens, index) === 'for' ? index + 1 : index;
  const start = DETERMINERS.has(getKey(tokens, phraseStart)) ? phraseStart + 1 : phraseStart;
  for (let next = start; next < start + 4; next += 1) {
    const token = tokens[next];
    if (token?.key !== 'of' && token?.key !== 'no' && !isContentWord(token) && token?.kind !== 'quantity')
      break;
    // "The air valve" is a device of the current source, unless that source is not air.
    if (DEVICE_NOUNS.has(token?.key ?? '') || startsAction(tokens, next)) {
      return isOtherEnergy(type, current) || isMagnitude(tokens[index]) ? type : null;
    }
    type = (type === 'other' ? null : type) ?? getEnergyType(token) ?? (isMagnitude(token) ? 'other' : type);
  }
  return type;
}

/** Returns the energy of a statement such as "the ram can fall by gravity" at `index`. */
function findStatementType(tokens: Token[], index: number): EnergyType | null {
  if (!startsStatement(tokens, index) || !DETERMINERS.has(getKey(tokens, index))) return null;
  const words = tokens.slice(index, index + MAX_STATEMENT_LENGTH);
  const typeIndex = words.findIndex(
    (token) => getEnergyType(token) !== undefined || isDevice(token) || token.key === 'and',
  );
  return getEnergyType(words[typeIndex]) ?? null;
}

function startsIsolation(tokens: Token[], index: number): boolean {
  return ISOLATING_VERBS.has(getKey(tokens, index)) && startsMethod(tokens, index);
}

/** Returns the words of the command at `index`, up to the next command. */
function readCommand(tokens: Token[], index: number): Token[] {
  const words = tokens.slice(index, index + MAX_STATEMENT_LENGTH);
  const endIndex = words.findIndex(
    (token, offset) => offset > 1 && (COMMAND_SEPARATORS.has(token.key) || startsIsolation(words, offset)),
  );
  return endIndex < 0 ? words : words.slice(0, endIndex);
}

/** True for "close the air valve" after "lock out the breaker". */
function isolatesOtherSource(sentence: Token[], index: number, current: SourcePhrase): boolean {
  if (current.isQualified || !startsIsolation(sentence, index)) return false;
  const words = readCommand(sentence, index);
  const type = words.map((_, offset) => findImpliedType(words, offset)).find(Boolean);
  if (type === undefined) return false;
  if (current.type !== undefined) return type !== current.type;
  const hasOwnDevice = words.some(isDevice) && !words.some((token) => RELEASE_WORDS.has(token.key));
  return current.hasDevice === true && hasOwnDevice;
}

function startsNewSource(sentence: Token[], index: number, current: SourcePhrase): boolean {
  const key = getKey(sentence, index);
  const previous = sentence[index - 1];
  const isListed = key === ',' || (hasPhraseAt(sentence, index, LIST_WORDS) && key !== "it's");
  const start = index + skipPhrases(sentence.slice(index, index + MAX_STATEMENT_LENGTH), 0, LIST_WORDS);
  const canStartCommand = isListed || !previous || !isMidPhrase(sentence, index);
  if (canStartCommand && isolatesOtherSource(sentence, start, current)) return true;

  const followsDevice = previous && isDevice(previous) && !startsIsolation(sentence, index - 1);
  if (previous && (current.isDenied || !(isListed || followsDevice))) return false;
  // In "DS-4 for the 480 V", the energy belongs to the device before it.
  if (previous && key === 'for') return false;
  if (findRangeEnd(sentence, index - 1) >= 0) return false;

  const type = findOpeningType(sentence, start, current) ?? findStatementType(sentence, start);
  if (type === null) return false;
  return (
    isOtherEnergy(type, current) ||
    (current.hasDevice === true && (current.hasMagnitude === true || key === 'and'))
  );
}

function appendToken(source: SourcePhrase, token: Token, sentence: Token[], index: number): void {
  source.tokens.push(token);
  source.type ??= findImpliedType(sentence, index);
  source.isQualified ||= isNegation(token.key) || startsCondition(sentence, index);
  source.hasDevice ||= isDevice(token);
  source.hasMagnitude ||= isMagnitude(token);
  source.isDenied ||= isNegation(token.key) && !source.hasDevice;
}

function removeListWords(tokens: Token[]): Token[] {
  const words = removeDiscourseWords(tokens);
  return trimPunctuation(words.slice(skipPhrases(words, 0, LIST_WORDS)));
}

/** Returns the words of each source that the answer lists. */
export function splitEnergySources(tokens: Token[]): Token[][] {
  const sources: SourcePhrase[] = [];
  const lineStarts = new Set(tokens.filter((_, index) => tokens[index - 1]?.kind === 'line_break'));
  for (const sentence of splitSentences(tokens)) {
    sentence.forEach((token, index) => {
      let source = sources.at(-1);
      if (!source || lineStarts.has(token) || startsNewSource(sentence, index, source)) {
        source = { tokens: [] };
        sources.push(source);
      }
      appendToken(source, token, sentence, index);
    });
  }
  return sources.map((source) => removeListWords(source.tokens)).filter((words) => !words.every(isPause));
}
