import { formatEnergySourceLabel, type EnergySource } from '@sop/domain';

import { ELECTRICAL_DEVICES, getEnergyType } from '../fields/energy-words';
import { containsPhrase, createPhraseSet, createWordSet, hasPhraseAt } from '../text/phrases';
import type { Token } from '../text/tokens';
import { isContentWord, PROHIBITIONS } from '../text/vocabulary';
import { hasAnyWord, parseSentences, type Sentence } from './sentences';

const LOCKING_WORDS = createWordSet(
  'lock locks locked lockout lock-out loto padlock isolate isolated de-energize deenergize',
);
const ISOLATING_WORDS = createWordSet(`
  off shut unplug disconnect rack block blocks blank blind chain chock pin prop props secure restrain bleed vent
  drain relieve release discharge depressurize lower cool`);
const ALL_SOURCES_PHRASES = createPhraseSet(`
  each energy source, every energy source, all energy sources, all sources, each source, every source, all energy,
  each isolation point, every isolation point, all isolation points`);
/** Too many isolation points share these words for them to name one. */
const GENERAL_WORDS = createWordSet(
  'valve valves switch supply main line wall side left right north south east west _',
);
const METHOD_WORDS = createWordSet('apply tag open close turn chain handle');
const LOCKOUT_PHRASES = createPhraseSet('lock out, locked out, lock it out, lockout, lock-out, loto');
const RESTORING_SECTION_PATTERN = /restor|return.* to service|re-?energi[sz]|back in(to)? service/i;
const UNLOCKING_PATTERN = /\b(remove|removes|take off)( \S+){0,2} (locks?|padlocks?|lockout)\b|\bunlock\b/i;

export function isRestoringSection(sectionTitle: string): boolean {
  return RESTORING_SECTION_PATTERN.test(sectionTitle);
}

/** Returns the tokens of a step that can isolate: none for a step that unlocks, and none of a prohibition. */
export function listIsolatingTokens(text: string, sentences: Sentence[]): Token[] {
  if (UNLOCKING_PATTERN.test(text)) return [];
  return sentences.filter((sentence) => !hasPhraseAt(sentence, 0, PROHIBITIONS)).flat();
}

/** "DS-12" and "DS12" are one tag. */
function listTags(tokens: Token[]): string[] {
  return tokens.filter((token) => token.kind === 'tag').map((token) => token.key.replace(/[- ]/g, ''));
}

function hasIsolatingVerb(tokens: Token[], source: EnergySource, method: Token[]): boolean {
  // Opening isolates a circuit, and closing a pipe.
  const verbs = new Set([source.type === 'electrical' ? 'open' : 'close', method[0]?.key ?? '']);
  return (
    hasAnyWord(tokens, LOCKING_WORDS) || hasAnyWord(tokens, ISOLATING_WORDS) || hasAnyWord(tokens, verbs)
  );
}

/** Returns a test of whether the tokens of a step isolate `source`, one of `sources`. */
export function createIsolationTest(
  source: EnergySource,
  sources: EnergySource[],
): (tokens: Token[]) => boolean {
  const point = parseSentences(source.isolationPoint).flat();
  const method = parseSentences(source.method).flat();
  const label = formatEnergySourceLabel(source);
  const pointTags = listTags(point);
  const ownTags = new Set([...pointTags, ...listTags(parseSentences(label).flat())]);
  const nameWords = new Set(
    [...point, ...method.slice(1).filter((token) => !ISOLATING_WORDS.has(token.key))]
      .filter(
        (token) => isContentWord(token) && !GENERAL_WORDS.has(token.key) && !LOCKING_WORDS.has(token.key),
      )
      .map((token) => token.key)
      .filter((key) => !METHOD_WORDS.has(key)),
  );
  const isOnlyOfType = sources.filter(({ type }) => type === source.type).length === 1;

  function namesSource(tokens: Token[]): boolean {
    const tags = listTags(tokens);
    if (tags.some((tag) => ownTags.has(tag)) || containsPhrase(tokens, ALL_SOURCES_PHRASES)) return true;
    // A step that names DS-14 does not isolate at DS-12, however alike their words are.
    const namesSibling = tags.some((tag) => pointTags.some((own) => getTagPrefix(own) === getTagPrefix(tag)));
    if (namesSibling) return false;
    const namesType = tokens.some(
      (token) =>
        getEnergyType(token) === source.type ||
        (source.type === 'electrical' && ELECTRICAL_DEVICES.has(token.key)),
    );
    return (isOnlyOfType && namesType) || hasAnyWord(tokens, nameWords);
  }

  return (tokens) => hasIsolatingVerb(tokens, source, method) && namesSource(tokens);
}

function getTagPrefix(tag: string): string {
  return tag.replace(/\d.*/, '');
}

/** True for a step such as "Lock out the conveyor", which leaves the details to a lockout procedure. */
export function callsForLockout(tokens: Token[]): boolean {
  return containsPhrase(tokens, LOCKOUT_PHRASES);
}
