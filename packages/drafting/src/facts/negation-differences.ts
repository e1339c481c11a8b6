import { isActionVerb, startsAction } from '../steps/verbs';
import { createPhraseSet, createWordSet, getKey, hasPhraseAt, matchPhrase } from '../text/phrases';
import { joinTokens } from '../text/render';
import { getStem } from '../text/stems';
import { isFact, isPause, type Token } from '../text/tokens';
import { DETERMINERS, isContentWord, isNegation, REMINDERS } from '../text/vocabulary';

interface Negation {
  text: string;
  /** The stems of the first words that the negation applies to. */
  scope: string[];
}

interface NegationIndex {
  negations: Negation[];
  /** How often each stem, and each pair of consecutive stems, occurs without a negation before it. */
  affirmedCounts: Map<string, number>;
  /** The number of phrases such as "at most", by the direction of the limit. */
  limitCounts: Map<string, number>;
}

const NEGATIVE_PHRASES = createPhraseSet('avoid, prohibited, forbidden, absence of, free of, refrain from');
const INTERJECTIONS = createPhraseSet('no sorry, no wait, no actually, no i mean');
/** A rewording adds or removes these freely: "no gloves" and "do not wear gloves". */
const LIGHT_WORDS = createWordSet(`
  wear wearing worn use using used allowed permitted want ever even make sure ensure one still yet really try attempt`);
const SCOPE_ENDS = createWordSet('then and but so because if when until unless before after while next');
const LIMIT_PHRASES = new Map([
  ['upper', createPhraseSet('at most, maximum, max, up to, or less, or below, or lower')],
  ['lower', createPhraseSet('at least, minimum, or more, or above, or higher')],
]);
const LIMIT_STEMS = new Map([
  ['upper', createWordSet('mor exce exceed higher greater longer abov')],
  ['lower', createWordSet('les lower fewer shorter')],
]);
const MAX_SCOPE_WORD_COUNT = 3;
const MAX_SCOPE_DISTANCE = 8;

function isScopeWord(token: Token | undefined): token is Token {
  return (isContentWord(token) || isFact(token)) && !LIGHT_WORDS.has(token?.key ?? '');
}

function isNegationAt(tokens: Token[], index: number): boolean {
  if (hasPhraseAt(tokens, index, INTERJECTIONS)) return false;
  const isReminder = [0, 1].some((offset) => matchPhrase(tokens, index - offset, REMINDERS) > offset);
  return !isReminder && (isNegation(getKey(tokens, index)) || hasPhraseAt(tokens, index, NEGATIVE_PHRASES));
}

function listScopeIndexes(tokens: Token[], index: number): number[] {
  const indexes: number[] = [];
  // "If not, call" negates nothing that follows.
  if (getKey(tokens, index) === 'not' && /^(if|or)$/.test(getKey(tokens, index - 1))) return indexes;
  for (
    let next = index + 1;
    next <= index + MAX_SCOPE_DISTANCE && indexes.length < MAX_SCOPE_WORD_COUNT;
    next += 1
  ) {
    const key = getKey(tokens, next);
    const previous = getKey(tokens, next - 1);
    const isNewCommand =
      indexes.length > 0 && startsAction(tokens, next) && !DETERMINERS.has(previous) && previous !== 'or';
    if (isPause(tokens[next]) || SCOPE_ENDS.has(key) || isNewCommand || isNegation(key)) break;
    if (isScopeWord(tokens[next])) indexes.push(next);
  }
  if (indexes.length > 0) return indexes;
  // "Gloves are not allowed" negates its subject.
  const subjectIndex = [index - 1, index - 2].find(
    (previous) => isScopeWord(tokens[previous]) && !isActionVerb(getKey(tokens, previous)),
  );
  return subjectIndex === undefined ? [] : [subjectIndex];
}

function addCount(counts: Map<string, number>, key: string, amount = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

function indexNegations(texts: Token[][]): NegationIndex {
  const result: NegationIndex = { negations: [], affirmedCounts: new Map(), limitCounts: new Map() };
  for (const tokens of texts) {
    const negatedIndexes = new Set<number>();
    tokens.forEach((_, index) => {
      for (const [direction, phrases] of LIMIT_PHRASES) {
        if (hasPhraseAt(tokens, index, phrases)) addCount(result.limitCounts, direction);
      }
      if (!isNegationAt(tokens, index)) return;
      const indexes = listScopeIndexes(tokens, index);
      for (const scopeIndex of indexes) negatedIndexes.add(scopeIndex);
      result.negations.push({
        text: joinTokens(tokens.slice(Math.min(index, ...indexes), Math.max(index, ...indexes) + 1)),
        scope: indexes.flatMap((scopeIndex) => tokens[scopeIndex] ?? []).map(getStem),
      });
    });
    const stems = tokens.flatMap((token, index) =>
      isScopeWord(token) ? [{ stem: getStem(token), index }] : [],
    );
    stems.forEach(({ index }, stemIndex) => {
      if (negatedIndexes.has(index)) return;
      for (let length = 1; length <= MAX_SCOPE_WORD_COUNT && stemIndex + length <= stems.length; length += 1)
        addCount(
          result.affirmedCounts,
          stems
            .slice(stemIndex, stemIndex + length)
            .map(({ stem }) => stem)
            .join(' '),
        );
    });
  }
  return result;
}

function isAffirmedMoreOften(phrase: string, source: NegationIndex, target: NegationIndex): boolean {
  return (target.affirmedCounts.get(phrase) ?? 0) > (source.affirmedCounts.get(phrase) ?? 0);
}

/** Returns the negations of `source` that `target` turns into an affirmation, and those that it lacks. */
function listMissingNegations(
  source: NegationIndex,
  target: NegationIndex,
): { affirmed: Negation[]; unmatched: Negation[] } {
  const targetHeads = new Set(target.negations.map(({ scope }) => scope[0] ?? ''));
  const targetStems = new Set(target.negations.flatMap(({ scope }) => scope));
  const targetPairs = new Set(target.negations.map(({ scope }) => scope.slice(0, 2).join(' ')));
  const spareLimitCounts = new Map(
    [...target.limitCounts].map(([direction, count]) => [
      direction,
      count - (source.limitCounts.get(direction) ?? 0),
    ]),
  );
  const affirmed: Negation[] = [];
  const unmatched: Negation[] = [];
  for (const negation of source.negations) {
    const [head = '', second] = negation.scope;
    const phrase = negation.scope.join(' ');
    const direction = [...LIMIT_STEMS].find(([, stems]) => stems.has(head))?.[0] ?? '';
    const isMatched =
      second === undefined
        ? targetStems.has(head) || targetHeads.has(head)
        : targetPairs.has(`${head} ${second}`) || targetPairs.has(head) || targetPairs.has(second);
    if (isAffirmedMoreOften(phrase, source, target)) affirmed.push(negation);
    else if (isMatched) continue;
    else if ((spareLimitCounts.get(direction) ?? 0) > 0) addCount(spareLimitCounts, direction, -1);
    else if (isAffirmedMoreOften(head, source, target)) affirmed.push(negation);
    else unmatched.push(negation);
  }
  return { affirmed, unmatched };
}

/**
 * Compares negations by the words that they apply to. One that has no counterpart may be a rewording of one
 * on the other side that has none either, unless its own words appear there without it.
 */
export function findNegationDifferences(
  answerTexts: Token[][],
  contentTexts: Token[][],
  titleTokens: Token[],
): string[] {
  const answers = indexNegations(answerTexts);
  const content = indexNegations(contentTexts);
  const dropped = listMissingNegations(answers, content);
  const added = listMissingNegations(content, answers);
  const addedInTitle = listMissingNegations(indexNegations([titleTokens]), {
    ...answers,
    affirmedCounts: new Map(),
  }).unmatched;
  const rewordedCount = Math.min(dropped.unmatched.length, added.unmatched.length);
  return [
    ...[...dropped.affirmed, ...dropped.unmatched.slice(rewordedCount)].map(
      ({ text }) => `dropped negation "${text}"`,
    ),
    ...[...added.affirmed, ...added.unmatched.slice(rewordedCount), ...addedInTitle].map(
      ({ text }) => `added negation "${text}"`,
    ),
  ];
}

/** Describes each negation of the PPE answer whose item the PPE list requires. */
export function findProhibitedPpe(ppeAnswer: Token[], items: Token[][]): string[] {
  const answer = indexNegations([ppeAnswer]);
  const requiredStems = indexNegations(items).affirmedCounts;
  return answer.negations
    .filter(({ scope: [head = ''] }) => requiredStems.has(head) && !answer.affirmedCounts.has(head))
    .map(({ text }) => `dropped negation "${text}"`);
}
