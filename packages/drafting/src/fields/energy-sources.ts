import type { EnergyType, GeneratedContent } from '@sop/domain';

import { findRangeEnd } from '../facts/ranges';
import { removeDiscourseWords, startsCondition } from '../steps/lead-ins';
import { startsAction, startsStatement } from '../steps/verbs';
import { createPhraseSet, createWordSet, getKey, hasPhraseAt, skipPhrases } from '../text/phrases';
import { joinTokens, renderLabel, renderSentence, trimPunctuation } from '../text/render';
import { isFact, isPause, splitSentences, type Token } from '../text/tokens';
import { DETERMINERS, isContentWord, isNegation } from '../text/vocabulary';
import { createSafetyNote, type SafetyNote } from './safety-notes';

type EnergySource = NonNullable<GeneratedContent['energySources']>[number];

const TYPE_WORDS: [EnergyType, string][] = [
  ['electrical', 'electrical electric electricity power voltage battery batteries capacitor capacitors'],
  ['pneumatic', 'pneumatic pneumatics air'],
  ['hydraulic', 'hydraulic hydraulics accumulator'],
  ['steam', 'steam condensate'],
  ['water', 'water'],
  ['gas', 'gas propane nitrogen hydrogen oxygen argon co2'],
  ['chemical', 'chemical chemicals caustic acid ammonia chlorine solvent refrigerant bleach'],
  ['thermal', 'thermal heat'],
  ['gravity', 'gravity raised suspended counterweight'],
  ['mechanical', 'mechanical spring springs flywheel tension kinetic'],
];
const TYPES_BY_WORD = new Map(
  TYPE_WORDS.flatMap(([type, words]) => words.split(' ').map((word) => [word, type] as const)),
);
const MAGNITUDE_DIMENSIONS = createWordSet('voltage current pressure temperature mass');
const DEVICE_NOUNS = createWordSet(
  'valve valves disconnect breaker switch panel isolator plug cord mcc cock shutoff bucket fuse fuses',
);
const MAX_STATEMENT_LENGTH = 10;
const LOCATION_WORDS = createWordSet('at from on by through via with');
const LIST_WORDS = createPhraseSet(`
  and, also, plus, then, there's, there is, there are, you've got, we've got, you have, we have, you got, we got, it's got, it has, it's`);
/** Words that the source's type already expresses. */
const REDUNDANT_WORDS = createWordSet(`
  just main one electrical electric electricity power pneumatic air compressed hydraulic hydraulics steam water gas gravity energy pressure
  supply is it's that's which at from on by through via with of the a an comes coming in fed feed isolated isolate it you ,`);

function getType(token: Token | undefined): EnergyType | undefined {
  return token?.quantity?.unit?.dimension === 'voltage' ? 'electrical' : TYPES_BY_WORD.get(token?.key ?? '');
}

function isMagnitude(token: Token | undefined): boolean {
  return MAGNITUDE_DIMENSIONS.has(token?.quantity?.unit?.dimension ?? '');
}

function isDevice(token: Token): boolean {
  return token.kind === 'tag' || DEVICE_NOUNS.has(token.key);
}

/** Returns the energy that the phrase at `index` starts with: "other" for a bare magnitude, null for none. */
function findOpeningType(tokens: Token[], index: number): EnergyType | null {
  let type: EnergyType | null = null;
  const start = getKey(tokens, index) === 'the' ? index + 1 : index;
  for (let next = start; next < start + 4; next += 1) {
    const token = tokens[next];
    if (token?.key !== 'of' && token?.key !== 'no' && !isContentWord(token) && token?.kind !== 'quantity')
      break;
    // "The air valve" is a device of the current source.
    if (DEVICE_NOUNS.has(token?.key ?? '') || startsAction(tokens, next))
      return isMagnitude(tokens[index]) ? type : null;
    type = (type === 'other' ? null : type) ?? getType(token) ?? (isMagnitude(token) ? 'other' : type);
  }
  return type;
}

/** Returns the energy of a statement such as "the ram can fall by gravity" at `index`. */
function findStatementType(tokens: Token[], index: number): EnergyType | null {
  if (!startsStatement(tokens, index) || !DETERMINERS.has(getKey(tokens, index))) return null;
  const words = tokens.slice(index, index + MAX_STATEMENT_LENGTH);
  const typeIndex = words.findIndex(
    (token) => getType(token) !== undefined || isDevice(token) || token.key === 'and',
  );
  return getType(words[typeIndex]) ?? null;
}

function splitSources(tokens: Token[]): Token[][] {
  const sources: Token[][] = [];
  const lineStarts = new Set(tokens.filter((_, index) => tokens[index - 1]?.kind === 'line_break'));
  let type: EnergyType | undefined;
  let hasDevice = false;
  let hasMagnitude = false;
  let hasNegation = false;
  for (const sentence of splitSentences(tokens)) {
    sentence.forEach((token, index) => {
      const isListed =
        index === 0 ||
        token.key === ',' ||
        (hasPhraseAt(sentence, index, LIST_WORDS) && token.key !== "it's");
      const followsDevice =
        index > 0 && (sentence[index - 1]?.kind === 'tag' || DEVICE_NOUNS.has(getKey(sentence, index - 1)));
      const openingIndex =
        index + skipPhrases(sentence.slice(index, index + MAX_STATEMENT_LENGTH), 0, LIST_WORDS);
      const nextType =
        isListed || followsDevice
          ? (findOpeningType(sentence, openingIndex) ?? findStatementType(sentence, openingIndex))
          : null;
      const isOtherEnergy = type !== undefined && nextType !== type && nextType !== 'other';
      const isInRange = findRangeEnd(sentence, index - 1) >= 0;
      const isNew =
        nextType !== null &&
        !isInRange &&
        (isOtherEnergy || (hasDevice && hasMagnitude) || (token.key === 'and' && hasDevice)) &&
        (index === 0 || !hasNegation);
      if (sources.length === 0 || lineStarts.has(token) || isNew) {
        sources.push([]);
        type = undefined;
        hasDevice = hasMagnitude = hasNegation = false;
      }
      sources.at(-1)?.push(token);
      type ??= getType(token);
      hasDevice ||= isDevice(token);
      hasMagnitude ||= isMagnitude(token);
      hasNegation ||= isNegation(token.key) && !hasDevice;
    });
  }
  return sources.map((source) => {
    const words = removeDiscourseWords(source);
    return trimPunctuation(words.slice(skipPhrases(words, 0, LIST_WORDS)));
  });
}

/** Returns the bounds of the phrase that names the device: "disconnect DS-12 on the north wall". */
function findIsolationPoint(tokens: Token[]): { start: number; end: number } | null {
  const deviceIndex = tokens.findIndex(
    (token, index) =>
      isDevice(token) &&
      !(token.key === 'disconnect' && DETERMINERS.has(getKey(tokens, index + 1))) &&
      !/^(pump|motor|tank|fan|boiler)$/.test(getKey(tokens, index - 1)),
  );
  if (deviceIndex < 0) return null;
  let start = deviceIndex;
  while (isContentWord(tokens[start - 1]) && !startsAction(tokens, start - 1) && deviceIndex - start < 3)
    start -= 1;
  let end = deviceIndex + 1;
  while (
    end < tokens.length &&
    !isPause(tokens[end]) &&
    !isMagnitude(tokens[end]) &&
    !startsAction(tokens, end)
  ) {
    const key = getKey(tokens, end);
    const isLink =
      /^(on|in|at|by|behind|next|to|near|under|of|the)$/.test(key) ||
      (key === 'and' && tokens[end + 1]?.kind === 'tag');
    if (!isLink && !isContentWord(tokens[end]) && !isFact(tokens[end])) break;
    end += 1;
  }
  while (!isContentWord(tokens[end - 1]) && !isFact(tokens[end - 1])) end -= 1;
  return { start, end };
}

function readMagnitude(tokens: Token[]): string {
  const start = tokens.findIndex(isMagnitude);
  if (start < 0) return '';
  const end = Math.max(start, findRangeEnd(tokens, start)) + 1;
  return joinTokens(tokens.slice(start, end));
}

function isRedundant(token: Token): boolean {
  return REDUNDANT_WORDS.has(token.key);
}

/** Returns "90 psi" for "compressed air at 90 psi from the", and null when `head` says more than a magnitude. */
function describeMagnitude(head: Token[]): string | null {
  const start = head.findIndex((token) => !isRedundant(token));
  const words = start < 0 ? [] : head.slice(start, head.findLastIndex((token) => !isRedundant(token)) + 1);
  const hasLocation = words.some(
    (token, index) => token.key === 'the' && LOCATION_WORDS.has(getKey(words, index - 1)),
  );
  if (words.length > 0 && (hasLocation || !words.some(isFact))) return null;
  return renderLabel(words);
}

/** Whatever the table's columns cannot express puts the whole sentence into `method`. */
function createSource(tokens: Token[]): EnergySource {
  const type = tokens.map(getType).find(Boolean) ?? 'other';
  const verbatimSource = {
    type,
    magnitude: '',
    isolationPoint: '',
    method: renderSentence(tokens),
    verification: '',
  };
  const point = findIsolationPoint(tokens) ?? { start: tokens.length, end: tokens.length };
  // In "not at DS-12" and "DS-12 if it runs on line 2", the device alone would mislead.
  const isQualified = tokens.some(
    (token, index) =>
      token.isUnresolvedCorrection ||
      startsCondition(tokens, index) ||
      (index < point.start && isNegation(token.key)),
  );
  if (isQualified) return verbatimSource;

  const isolationPoint = renderLabel(tokens.slice(point.start, point.end));
  const actionIndex = tokens.findIndex(
    (token, index) => token.key !== 'isolate' && startsAction(tokens, index),
  );
  const methodStart = actionIndex < 0 ? tokens.length : actionIndex;
  const magnitude = describeMagnitude(tokens.slice(0, Math.min(point.start, methodStart)));
  const hasOtherWords = tokens
    .slice(point.end, methodStart)
    .some((token) => !isPause(token) && token.key !== 'and');
  if (magnitude === null || hasOtherWords || isolationPoint + magnitude === '')
    return { ...verbatimSource, magnitude: readMagnitude(tokens), isolationPoint };
  const method = renderSentence(tokens.slice(methodStart));
  return { ...verbatimSource, magnitude: magnitude || readMagnitude(tokens), isolationPoint, method };
}

/** Returns a row for each source. "No hydraulics", and whatever names no source, becomes a safety note. */
export function parseEnergySources(tokens: Token[]): { sources: EnergySource[]; notes: SafetyNote[] } {
  const sources: EnergySource[] = [];
  const notes: SafetyNote[] = [];
  for (const words of splitSources(tokens).filter((source) => !source.every(isPause))) {
    const cueIndex = words.findIndex(
      (token) => getType(token) !== undefined || isMagnitude(token) || isDevice(token),
    );
    const isDenied = words.slice(0, cueIndex).some((token) => isNegation(token.key));
    if (cueIndex < 0 || isDenied) notes.push(createSafetyNote(renderSentence(words)));
    else sources.push(createSource(words));
  }
  return { sources, notes };
}
