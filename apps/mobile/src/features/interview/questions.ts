import { findHazardNote, getStepAnswer, type DocumentType, type SopContent } from '@sop/domain';

const QUESTIONS = [
  { topic: 'purpose', title: 'Purpose', text: 'What is this procedure for?' },
  { topic: 'scope', title: 'Scope', text: 'Who does this job, and when does it apply?' },
  { topic: 'equipment', title: 'Equipment', text: 'Which equipment is it for, and where is it?' },
  { topic: 'hazards', title: 'Hazards', text: 'What can hurt someone on this job?' },
  { topic: 'ppe', title: 'PPE', text: 'What must people wear?' },
  {
    topic: 'energySources',
    title: 'Energy sources',
    text: 'What energy sources feed this equipment, and where is each one isolated?',
  },
  { topic: 'steps', title: 'Steps', text: 'What are the steps, from first to last?' },
  { topic: 'verification', title: 'Verification', text: 'How do you check that it was done right?' },
  {
    topic: 'restoration',
    title: 'Restoring to service',
    text: 'How do you put the equipment back in service?',
  },
] as const;

export type QuestionTopic = (typeof QUESTIONS)[number]['topic'];

export interface Question {
  topic: QuestionTopic;
  title: string;
  text: string;
}

const LOCKOUT_ONLY_TOPICS: QuestionTopic[] = ['energySources', 'restoration'];
const LOCKOUT_VERIFICATION_TEXT = 'How do you prove that the equipment is isolated?';

export function listQuestions(documentType: DocumentType): Question[] {
  if (documentType !== 'lockout_tagout')
    return QUESTIONS.filter(({ topic }) => !LOCKOUT_ONLY_TOPICS.includes(topic));
  return QUESTIONS.map((question) =>
    question.topic === 'verification' ? { ...question, text: LOCKOUT_VERIFICATION_TEXT } : question,
  );
}

export function isAnswered(content: SopContent, topic: QuestionTopic): boolean {
  switch (topic) {
    case 'purpose':
    case 'scope':
    case 'equipment':
      return content[topic].trim() !== '';
    case 'hazards':
      return findHazardNote(content) !== null;
    case 'ppe':
      return content.isPpeNotRequired || content.ppeItems.length > 0;
    case 'energySources':
      return content.energySources.length > 0;
    case 'steps':
    case 'verification':
    case 'restoration':
      return getStepAnswer(content, topic) !== '';
  }
}

/** Returns the index of the last answered question, which may be unfinished, or 0. */
export function findResumeIndex(content: SopContent, questions: Question[]): number {
  return Math.max(0, questions.map(({ topic }) => isAnswered(content, topic)).lastIndexOf(true));
}
