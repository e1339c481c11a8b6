import { MAX_TITLE_LENGTH, type Answers, type GeneratedContent } from '@sop/domain';

function listSteps(answer = '', sectionTitle?: string): GeneratedContent['steps'] {
  return answer
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((text, index) => ({ text, critical: false, ...(index === 0 && sectionTitle && { sectionTitle }) }));
}

export function createRawDraft(answers: Answers): GeneratedContent {
  const purpose = answers.purpose?.trim() ?? '';
  const notes: [prefix: string, answer: string | undefined][] = [
    ['', answers.hazards],
    ['PPE: ', answers.ppe],
    ['Energy sources: ', answers.energySources],
  ];
  return {
    title: purpose.length <= MAX_TITLE_LENGTH ? purpose : '',
    purpose,
    scope: answers.scope?.trim() ?? '',
    equipment: answers.equipment?.trim() ?? '',
    ppe: [],
    safetyNotes: notes.flatMap(([prefix, answer]) =>
      answer?.trim() ? [{ level: 'warning' as const, text: prefix + answer.trim() }] : [],
    ),
    steps: [
      ...listSteps(answers.steps),
      ...listSteps(answers.verification, 'Verification'),
      ...listSteps(answers.restoration, 'Restoring to service'),
    ],
  };
}
