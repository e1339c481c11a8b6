import type { AnswerKey } from '@sop/domain';

export type VoiceCommand = 'next_question' | 'skip' | 'repeat' | 'go_back' | 'finish' | 'next_step';

// "Done" and "back" are absent because they also end a sentence after a pause: "when you are... done".
const COMMANDS = new Map<string, VoiceCommand>([
  ['next question', 'next_question'],
  ['skip', 'skip'],
  ['skip question', 'skip'],
  ['skip this question', 'skip'],
  ['repeat', 'repeat'],
  ['repeat question', 'repeat'],
  ['repeat the question', 'repeat'],
  ['go back', 'go_back'],
  ['previous question', 'go_back'],
  ['finish', 'finish'],
  // Recognizers often write the word, when it is said alone, as the language.
  ['finnish', 'finish'],
  ['finish interview', 'finish'],
  ['finish the interview', 'finish'],
]);

const HESITATION_PATTERN = /^(u+h*m+|u+h+|er+m?|ok|okay)$/;

/** Returns the command that `utterance` consists of, or null when it holds any other word. */
export function parseVoiceCommand(utterance: string, answerKey: AnswerKey): VoiceCommand | null {
  const phrase = utterance
    .toLowerCase()
    .split(/[\s.,;:!?…"“”'‘’()[\]\-–—]+/)
    .filter((word) => word !== '' && !HESITATION_PATTERN.test(word))
    .join(' ');
  if (phrase === 'next') return answerKey === 'steps' ? 'next_step' : 'next_question';
  if (phrase === 'next step') return answerKey === 'steps' ? 'next_step' : null;
  return COMMANDS.get(phrase) ?? null;
}
