import type { GeneratedContent } from '@sop/domain';

import { findRangeEnd } from '../facts/ranges';
import { startsCondition } from '../steps/lead-ins';
import { startsAction } from '../steps/verbs';
import { createWordSet, getKey } from '../text/phrases';
import { joinTokens, renderLabel, renderSentence } from '../text/render';
import { isFact, isPause, type Token } from '../text/tokens';
import { DETERMINERS, isContentWord, isNegation } from '../text/vocabulary';
import { findImpliedType, isDevice, isMagnitude, startsMethod } from './energy-words';
import { createSafetyNote, type SafetyNote } from './safety-notes';
import { splitEnergySources } from './split-energy-sources';

type EnergySource = NonNullable<GeneratedContent['energySources']>[number];

const MAX_MODIFIER_COUNT = 3;
const MACHINE_NOUNS = createWordSet('pump motor tank fan boiler compressor');
const PLACE_WORDS = createWordSet('on in at by behind next to near under of the');
const LOCATION_WORDS = createWordSet('at from on by through via with');
/** Words that the source's type already expresses. */
const REDUNDANT_WORDS = createWordSet(`
  just main one electrical electric electricity power pneumatic air compressed hydraulic hydraulics steam water gas gravity energy pressure
  supply is it's that's which at from on by through via with of the a an comes coming in fed feed isolated isolate it you ,`);

function isDeviceModifier(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  const isCompound = ['out', 'off'].includes(key) && DETERMINERS.has(getKey(tokens, index - 2));
  const isPlural = /[a-z]{2}[^su]s$/.test(key);
  return isCompound || (isContentWord(tokens[index]) && !isPlural && !startsMethod(tokens, index));
}

/** False for "disconnect the hose", and for the P-3 of "pump P-3", which is the machine. */
function isIsolatingDevice(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const isVerb = token?.key === 'disconnect' && DETERMINERS.has(getKey(tokens, index + 1));
  const namesMachine = token?.kind === 'tag' && MACHINE_NOUNS.has(getKey(tokens, index - 1));
  return token !== undefined && isDevice(token) && !isVerb && !namesMachine;
}

function continuesDeviceName(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || isMagnitude(token) || startsAction(tokens, index)) return false;
  if (token.key === 'and') return tokens[index + 1]?.kind === 'tag';
  return PLACE_WORDS.has(token.key) || isContentWord(token) || isFact(token);
}

/** Returns the bounds of the phrase that names the device: "disconnect DS-12 on the north wall". */
function findIsolationPoint(tokens: Token[]): { start: number; end: number } | null {
  const deviceIndex = tokens.findIndex((_, index) => isIsolatingDevice(tokens, index));
  if (deviceIndex < 0) return null;
  let start = deviceIndex;
  while (deviceIndex - start < MAX_MODIFIER_COUNT && isDeviceModifier(tokens, start - 1)) start -= 1;
  let end = deviceIndex + 1;
  while (continuesDeviceName(tokens, end)) end += 1;
  while (PLACE_WORDS.has(getKey(tokens, end - 1))) end -= 1;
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
  const type = tokens.map((_, index) => findImpliedType(tokens, index)).find(Boolean) ?? 'other';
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
    (token, index) => token.key !== 'isolate' && startsMethod(tokens, index),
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
  for (const words of splitEnergySources(tokens)) {
    const cueIndex = words.findIndex(
      (token, index) => findImpliedType(words, index) !== undefined || isMagnitude(token) || isDevice(token),
    );
    const isDenied = words.slice(0, cueIndex).some((token) => isNegation(token.key));
    if (cueIndex < 0 || isDenied) notes.push(createSafetyNote(renderSentence(words)));
    else sources.push(createSource(words));
  }
  return { sources, notes };
}
