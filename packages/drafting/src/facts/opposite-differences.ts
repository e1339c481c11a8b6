import type { Token } from '../text/tokens';
import { listPolarWords, type Polarity, type PolarWord } from './opposites';

/** Stands for every object in a key of `countUses`. */
const ANY_OBJECT = '';

function createUseKey(name: string, objectStem: string): string {
  return `${name} ${objectStem}`;
}

function countUses(words: PolarWord[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { name, objectStems } of words) {
    for (const stem of new Set([ANY_OBJECT, ...objectStems])) {
      const key = createUseKey(name, stem);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return counts;
}

function describeSwap({ name, oppositeName }: Polarity): string {
  return `swapped "${name}" for "${oppositeName}"`;
}

/**
 * Describes each word that the content has less often than the answers while it has the opposite more often, in
 * all or for one object. A word that is only added or dropped may be a rewording: "remove it" for "take it off".
 */
export function findSwappedOpposites(answerTexts: Token[][], contentTexts: Token[][]): string[] {
  const spokenWords = answerTexts.flatMap(listPolarWords);
  const spokenCounts = countUses(spokenWords);
  const writtenCounts = countUses(contentTexts.flatMap(listPolarWords));
  const getCountChange = (name: string, objectStem: string): number => {
    const key = createUseKey(name, objectStem);
    return (writtenCounts.get(key) ?? 0) - (spokenCounts.get(key) ?? 0);
  };
  return spokenWords
    .filter(({ name, oppositeName, objectStems }) =>
      [ANY_OBJECT, ...objectStems].some(
        (stem) => getCountChange(name, stem) < 0 && getCountChange(oppositeName, stem) > 0,
      ),
    )
    .map(describeSwap);
}

function isSubsequence(names: string[], otherNames: string[]): boolean {
  let matchedCount = 0;
  for (const name of otherNames) if (name === names[matchedCount]) matchedCount += 1;
  return matchedCount === names.length;
}

function listNamesOfPair(words: PolarWord[], { name, oppositeName }: Polarity): string[] {
  return words.map((word) => word.name).filter((other) => other === name || other === oppositeName);
}

/** Finds "open it, then close it" for "close it, then open it", where no word and no object has changed. */
export function findReorderedOpposites(answer: Token[], stepTexts: Token[][]): string[] {
  const spokenWords = listPolarWords(answer);
  const writtenWords = stepTexts.flatMap(listPolarWords);
  const polarities = [...new Map(spokenWords.map((word) => [word.name, word])).values()];
  return polarities
    .filter((polarity) => {
      const spokenNames = listNamesOfPair(spokenWords, polarity);
      const writtenNames = listNamesOfPair(writtenWords, polarity);
      const hasEveryWord = isSubsequence([...spokenNames].sort(), [...writtenNames].sort());
      return hasEveryWord && !isSubsequence(spokenNames, writtenNames);
    })
    .map(describeSwap);
}
