import type { Answers, GeneratedContent } from '@sop/domain';

import { createRawDraft } from './raw-draft';

export function normalizeDictation(text: string): string {
  const words = text.split(/\s+/).filter((word) => word !== '' && !/^(um|uh),?$/i.test(word));
  const sentence = words.join(' ');
  if (sentence === '') return '';
  return sentence.charAt(0).toUpperCase() + sentence.slice(1) + (/[.!?]$/.test(sentence) ? '' : '.');
}

export function createDraftFromAnswers(answers: Answers): GeneratedContent {
  const draft = createRawDraft(answers);
  const steps = draft.steps.flatMap(({ text, sectionTitle }) =>
    text.split(/(?<=[.!?]) | (?:and )?then /).map((part, index) => ({
      text: normalizeDictation(part),
      critical: /\b(lock|isolate|disconnect|verify)\b/i.test(part),
      ...(index === 0 && sectionTitle && { sectionTitle }),
    })),
  );
  return { ...draft, steps };
}
