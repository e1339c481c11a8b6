import type { Answers, GeneratedContent } from '@sop/domain';

import { parseEnergySources } from './fields/energy-sources';
import { createTitle, renderEquipment, renderParagraph } from './fields/header';
import { isNoPpeAnswer, parsePpe } from './fields/ppe';
import { listHazardNotes } from './fields/safety-notes';
import { cleanSpeech, isEmptyAnswer } from './speech/clean-speech';
import { createSteps } from './steps/sections';
import type { Token } from './text/tokens';

function readAnswer(answer: string | undefined): Token[] {
  const tokens = cleanSpeech(answer);
  return isEmptyAnswer(tokens) ? [] : tokens;
}

/** Drafts by rules. Words that the rules cannot interpret reach the draft verbatim. */
export function createDraftFromAnswers(answers: Answers): GeneratedContent {
  const purposeTokens = readAnswer(answers.purpose);
  const equipment = renderEquipment(readAnswer(answers.equipment));
  const ppeTokens = cleanSpeech(answers.ppe);
  const ppe = parsePpe(ppeTokens);
  const energy = parseEnergySources(readAnswer(answers.energySources));
  const isolationPoints = energy.sources.map((source) => source.isolationPoint);
  return {
    title: createTitle(purposeTokens, equipment),
    purpose: renderParagraph(purposeTokens),
    scope: renderParagraph(readAnswer(answers.scope)),
    equipment,
    ppe: ppe.items,
    isPpeNotRequired: isNoPpeAnswer(ppeTokens),
    safetyNotes: [...listHazardNotes(readAnswer(answers.hazards)), ...ppe.notes, ...energy.notes],
    energySources: energy.sources,
    steps: createSteps(answers, isolationPoints),
  };
}

/** Cleans one dictated step or note without splitting it. Line breaks stay. */
export function normalizeDictation(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map((line) => renderParagraph(cleanSpeech(line)))
    .filter((line) => line !== '')
    .join('\n');
}
