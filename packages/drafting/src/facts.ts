import type { Answers, GeneratedContent } from '@sop/domain';

const TAG_PATTERN = /\b[A-Z]{1,4}-\d+[A-Z]?\b/g;
const FACT_PATTERN = /\b[A-Z]{1,4}-\d+[A-Z]?\b|\d+(?:[./]\d+)?/g;

export function listEquipmentTags(text: string): string[] {
  return [...new Set(text.match(TAG_PATTERN))];
}

export function listFactRanges(text: string): { start: number; end: number }[] {
  return [...text.matchAll(FACT_PATTERN)].map(({ index, 0: fact }) => ({
    start: index,
    end: index + fact.length,
  }));
}

function listFacts(text: string): string[] {
  return [...(text.match(FACT_PATTERN) ?? []), ...(text.toLowerCase().match(/\b(no|not|never)\b/g) ?? [])];
}

export function findFactDifferences(answers: Answers, content: GeneratedContent): string[] {
  const answerFacts = listFacts(Object.values(answers).join('\n'));
  const contentFacts = listFacts(JSON.stringify(content));
  return [
    ...answerFacts.filter((fact) => !contentFacts.includes(fact)).map((fact) => `dropped ${fact}`),
    ...contentFacts.filter((fact) => !answerFacts.includes(fact)).map((fact) => `added ${fact}`),
  ];
}
