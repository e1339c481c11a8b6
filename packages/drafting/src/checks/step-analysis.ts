import type { Step } from '@sop/domain';

import type { Token } from '../text/tokens';
import { listIsolatingTokens } from './isolation';
import { listNumbersWithoutUnit } from './missing-units';
import { listRequiredPpe } from './ppe-mentions';
import { parseSentences } from './sentences';
import { listVagueTerms } from './vague-terms';
import { verifiesIsolation } from './verification';
import type { WritingHint } from './writing-hint';

const MAX_LINE_WORD_COUNT = 50;
/** A step with sub-steps has a line for each, so it may be longer. */
const MAX_STEP_WORD_COUNT = 100;

/** What can be known of a step without the rest of its SOP. */
export interface StepAnalysis {
  hints: WritingHint[];
  /** A hint for each item that the step requires, which applies unless the SOP lists the item. */
  ppeHints: WritingHint[];
  isolatingTokens: Token[];
  isVerification: boolean;
}

/** An edit keeps the identity of every other step, so it costs the analysis of one. */
const analysesByStep = new WeakMap<Step, StepAnalysis>();

function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

function isTooLong(text: string): boolean {
  return (
    countWords(text) > MAX_STEP_WORD_COUNT ||
    text.split('\n').some((line) => countWords(line) > MAX_LINE_WORD_COUNT)
  );
}

function analyzeStep({ id, text, checklist }: Step): StepAnalysis {
  const createHints = (kind: WritingHint['kind'], subjects: string[]): WritingHint[] =>
    [...new Set(subjects)].map((subject) => ({ kind, stepId: id, subject }));
  const checkTexts = checklist.map((item) => item.text);
  const textSentences = parseSentences(text);
  const sentences = [...textSentences, ...checkTexts.flatMap(parseSentences)];
  // A reading has a field of its own for the unit.
  const sentencesWithoutReading = [
    ...textSentences,
    ...checklist.filter((item) => !item.reading?.unit).flatMap((item) => parseSentences(item.text)),
  ];
  return {
    hints: [
      ...createHints('vague_term', sentences.flatMap(listVagueTerms)),
      ...createHints('unit_missing', sentencesWithoutReading.flatMap(listNumbersWithoutUnit)),
      ...createHints('step_too_long', isTooLong(text) ? [String(countWords(text))] : []),
    ],
    ppeHints: createHints('ppe_unlisted', sentences.flatMap(listRequiredPpe)),
    isolatingTokens: listIsolatingTokens(text, textSentences),
    isVerification: verifiesIsolation([text, ...checkTexts].join('. ')),
  };
}

export function getStepAnalysis(step: Step): StepAnalysis {
  const analysis = analysesByStep.get(step) ?? analyzeStep(step);
  analysesByStep.set(step, analysis);
  return analysis;
}
