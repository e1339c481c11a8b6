import { MAX_TITLE_LENGTH } from '@sop/domain';

import { removeDiscourseWords } from '../steps/lead-ins';
import { createPhraseSet, createWordSet, skipPhrases } from '../text/phrases';
import { renderLabel, renderSentence } from '../text/render';
import { splitSentences, type Token } from '../text/tokens';
import { isNegation } from '../text/vocabulary';

const PURPOSE_OPENINGS = createPhraseSet(`
  this is, this one is, this one's, it's, it is, this procedure is, this sop is, this procedure covers, this covers,
  this procedure describes, this shows, the purpose is, the purpose of this is, the purpose of this procedure is, the job is,
  we need to, you need to, we're, we are, i'm, today, gonna, going to, be, show you, for, about, how to, how we, how you, to, the procedure, a procedure,
  the, a, our, just`);
const EQUIPMENT_OPENINGS = createPhraseSet(
  `it's, it is, this is, that's, that would be, we're working on, the`,
);
const TITLE_ENDINGS = createWordSet('before so because which when after');
const MIN_TITLE_WORD_COUNT = 3;

export function renderParagraph(tokens: Token[]): string {
  return splitSentences(tokens)
    .map((sentence) => renderSentence(removeDiscourseWords(sentence)))
    .filter((text) => text !== '')
    .join(' ');
}

export function renderEquipment(tokens: Token[]): string {
  return splitSentences(tokens)
    .map(removeDiscourseWords)
    .map((words) => {
      const start = skipPhrases(words, 0, EQUIPMENT_OPENINGS);
      return renderLabel(isNegation(words[start]?.key ?? '') ? words : words.slice(start));
    })
    .filter((text) => text !== '')
    .join('; ');
}

/** Returns the main clause of the purpose, else the equipment, else ''. It never cuts inside a clause. */
export function createTitle(purposeTokens: Token[], equipment: string): string {
  const sentence =
    splitSentences(purposeTokens)
      .map(removeDiscourseWords)
      .find((words) => renderLabel(words) !== '') ?? [];
  const words = sentence.slice(skipPhrases(sentence, 0, PURPOSE_OPENINGS));
  const hasNegation = words.some((token) => isNegation(token.key));
  const endIndex = words.findIndex(
    (token, index) =>
      index >= MIN_TITLE_WORD_COUNT && TITLE_ENDINGS.has(token.key) && (!hasNegation || token.key === 'so'),
  );
  const candidates = [renderLabel(endIndex < 0 ? words : words.slice(0, endIndex)), equipment];
  return candidates.find((title) => title !== '' && title.length <= MAX_TITLE_LENGTH) ?? '';
}
