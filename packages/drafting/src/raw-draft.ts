import { MAX_TITLE_LENGTH, type Answers, type GeneratedContent } from '@sop/domain';

import type { SafetyNote } from './fields/safety-notes';
import { addSectionTitle, SECTION_TITLES } from './steps/sections';

function listLines(answer = ''): string[] {
  return answer
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function listSteps(answer: string | undefined): GeneratedContent['steps'] {
  return listLines(answer).map((text) => ({ text, critical: false }));
}

function listNotes(label: string, answer = ''): SafetyNote[] {
  return answer.trim() === '' ? [] : [{ level: 'warning', text: label + answer.trim() }];
}

/**
 * Returns every answer verbatim, with one step per line. The PPE answer is a safety note, because
 * "no gloves" in the PPE list would get the pictogram of gloves.
 */
export function createRawDraft(answers: Answers): GeneratedContent {
  const [firstLine = ''] = listLines(answers.purpose);
  return {
    title: firstLine.length <= MAX_TITLE_LENGTH ? firstLine : '',
    purpose: answers.purpose?.trim() ?? '',
    scope: answers.scope?.trim() ?? '',
    equipment: answers.equipment?.trim() ?? '',
    ppe: [],
    safetyNotes: [
      ...listNotes('', answers.hazards),
      ...listNotes('PPE: ', answers.ppe),
      ...listNotes('Energy sources: ', answers.energySources),
    ],
    steps: [
      ...listSteps(answers.steps),
      ...addSectionTitle(listSteps(answers.verification), SECTION_TITLES.verification),
      ...addSectionTitle(listSteps(answers.restoration), SECTION_TITLES.restoration),
    ],
  };
}
