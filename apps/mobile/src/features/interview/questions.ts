import { ANSWER_KEYS, type AnswerKey, type DocumentType } from '@sop/domain';

export interface Question {
  answerKey: AnswerKey;
  title: string;
  text: string;
}

export const QUESTIONS: Record<AnswerKey, Omit<Question, 'answerKey'>> = {
  purpose: { title: 'Purpose', text: 'What is this procedure for?' },
  scope: { title: 'Scope', text: 'Who does this job, and when does it apply?' },
  equipment: { title: 'Equipment', text: 'Which equipment is it for, and where is it?' },
  hazards: { title: 'Hazards', text: 'What can hurt someone on this job?' },
  ppe: { title: 'PPE', text: 'What must people wear?' },
  energySources: {
    title: 'Energy sources',
    text: 'What energy sources feed this equipment, and where is each one isolated?',
  },
  steps: { title: 'Steps', text: 'What are the steps, from first to last?' },
  verification: { title: 'Verification', text: 'How do you check that it was done right?' },
  restoration: { title: 'Restoring to service', text: 'How do you put the equipment back in service?' },
};

const LOCKOUT_ONLY_KEYS: AnswerKey[] = ['energySources', 'restoration'];
const LOCKOUT_VERIFICATION_TEXT = 'How do you prove that the equipment is isolated?';

export function listAnswerKeys(documentType: DocumentType): AnswerKey[] {
  return ANSWER_KEYS.filter((key) => documentType === 'lockout_tagout' || !LOCKOUT_ONLY_KEYS.includes(key));
}

export function getQuestion(documentType: DocumentType, answerKey: AnswerKey): Question {
  const isLockoutVerification = documentType === 'lockout_tagout' && answerKey === 'verification';
  return {
    answerKey,
    ...QUESTIONS[answerKey],
    ...(isLockoutVerification && { text: LOCKOUT_VERIFICATION_TEXT }),
  };
}
