import { formatEnergySourceLabel, type SopContent } from '@sop/domain';

/** A run of digits, or one character of a script that is written without spaces: kana and Han. */
const SEPARATE_TOKEN_PATTERN = /\d+|[\u3040-\u30ff\u3400-\u9fff]/g;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
/** Further terms narrow a search no more in practice, and a pasted page of text must not stall it. */
const MAX_TERM_COUNT = 24;

/** Gives "P-3", "p3" and "p 3" the same tokens. The FTS5 tokenizer folds case and accents, and splits at punctuation. */
function separateTokens(text: string): string {
  return text.normalize('NFKC').replace(SEPARATE_TOKEN_PATTERN, ' $& ');
}

/** Returns the two columns of the search index for `contents`. A text that several of them share is indexed once. */
export function createSearchColumns(contents: SopContent[]): { header: string; body: string } {
  const joinTexts = (listTexts: (content: SopContent) => string[]): string =>
    separateTokens([...new Set(contents.flatMap(listTexts))].join('\n'));
  return {
    header: joinTexts((content) => [content.title, content.code, content.equipment, ...content.tags]),
    body: joinTexts((content) => [
      content.purpose,
      content.scope,
      ...content.safetyNotes.map((note) => note.text),
      ...content.energySources.map(
        (source) => `${formatEnergySourceLabel(source)} ${source.magnitude} ${source.isolationPoint}`,
      ),
      ...content.steps.flatMap((step) => [
        step.sectionTitle,
        step.text,
        ...step.checklist.map((item) => item.text),
      ]),
    ]),
  };
}

/**
 * Returns an FTS5 query that needs every word of `searchText`, the last one as a prefix, or null when it
 * has no word. Each word is a quoted phrase, so quotes and operators in it are plain text.
 */
export function createMatchExpression(searchText: string): string | null {
  const phrases = searchText
    // A single letter before a number is one equipment tag, not two words that can stand anywhere.
    .replace(/(^|\s)([a-z])\s+(?=\d)/gi, '$1$2')
    // eslint-disable-next-line no-control-regex -- SQLite ends a query at a NUL character.
    .split(/[\s\u0000]+/)
    .filter((word) => LETTER_OR_DIGIT_PATTERN.test(word))
    .slice(0, MAX_TERM_COUNT)
    .map((word) => `"${separateTokens(word).replaceAll('"', ' ')}"`);
  return phrases.length === 0 ? null : `${phrases.join(' ')}*`;
}
