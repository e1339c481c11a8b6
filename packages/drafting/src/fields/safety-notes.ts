import type { GeneratedContent, SafetyLevel } from '@sop/domain';

import { startsProhibition } from '../steps/clause-state';
import { removeDiscourseWords, startsCondition } from '../steps/lead-ins';
import { startsStatement } from '../steps/verbs';
import { createPhraseSet, hasPhraseAt } from '../text/phrases';
import { renderSentence } from '../text/render';
import { splitSentences, type Token } from '../text/tokens';
import { isAuxiliary, isNegation } from '../text/vocabulary';

export type SafetyNote = NonNullable<GeneratedContent['safetyNotes']>[number];

const DANGER_PATTERN =
  /^danger\b|\b(?:kill (?:you|someone|somebody)|fatal|deadly|death|lethal|electrocut|arc flash)/i;
const DEPENDENT_OPENINGS = createPhraseSet(
  `it, it's, it'll, they, they're, they'll, that, that's, otherwise, because, or, but`,
);
const NEW_HAZARD_OPENINGS = createPhraseSet(
  `there's, there is, there are, watch out, watch for, look out, be careful`,
);

/** A level below "warning" needs the speaker's own signal word, because rules cannot judge severity. */
function chooseLevel(text: string): SafetyLevel {
  if (DANGER_PATTERN.test(text)) return 'danger';
  if (/^caution\b/i.test(text)) return 'caution';
  return /^notice[:,]/i.test(text) ? 'notice' : 'warning';
}

export function createSafetyNote(text: string): SafetyNote {
  return { level: chooseLevel(text), text };
}

/** Splits "the casing is hot and the pump can start" at "and", unless a condition or negation may span it. */
function splitStatements(sentence: Token[]): Token[][] {
  const statements: Token[][] = [[]];
  let hasVerb = false;
  let hasOpenScope = false;
  sentence.forEach((token, index) => {
    const next = index + 1;
    const startsHazard =
      hasPhraseAt(sentence, next, NEW_HAZARD_OPENINGS) ||
      startsProhibition(sentence, next) ||
      (hasVerb && startsStatement(sentence, next) && !hasPhraseAt(sentence, next, DEPENDENT_OPENINGS));
    if ((token.key === 'and' || token.key === 'also') && startsHazard && !hasOpenScope) {
      statements.push([]);
      hasVerb = false;
      return;
    }
    statements.at(-1)?.push(token);
    hasVerb ||= isAuxiliary(token.key) || /^(gets|stays|holds|runs|starts)$|'s$/.test(token.key);
    hasOpenScope ||= startsCondition(sentence, index) || isNegation(token.key);
  });
  return statements;
}

export function listHazardNotes(tokens: Token[]): SafetyNote[] {
  const notes: string[][] = [];
  const lineStarts = new Set(tokens.filter((_, index) => tokens[index - 1]?.kind === 'line_break'));
  for (const statement of splitSentences(tokens).flatMap(splitStatements)) {
    const [first] = statement;
    const words = removeDiscourseWords(statement);
    const text = renderSentence(words);
    if (!first || text === '') continue;
    const isDependent = hasPhraseAt(words, 0, DEPENDENT_OPENINGS) || first.isUnresolvedCorrection;
    if (notes.length === 0 || lineStarts.has(first) || !isDependent) notes.push([]);
    notes.at(-1)?.push(text);
  }
  return notes.map((sentences) => createSafetyNote(sentences.join(' ')));
}
