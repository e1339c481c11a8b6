import type { AnswerKey, GeneratedText } from '@sop/domain';

import { listWords } from './deliver-transcript';
import type { InterviewAnswer } from './interview';

export interface TextSource {
  answerKey: AnswerKey;
  words: Set<string>;
  /** Null for an answer that was only typed. */
  voiceCaptureId: string | null;
}

/** The answer that an item usually comes from, by the first segment of the item's path. */
const USUAL_ANSWER_KEYS: Record<string, AnswerKey> = {
  title: 'purpose',
  purpose: 'purpose',
  scope: 'scope',
  equipment: 'equipment',
  isPpeNotRequired: 'ppe',
  ppeItems: 'ppe',
  safetyNotes: 'hazards',
  energySources: 'energySources',
  steps: 'steps',
};

export function listTextSources(answers: InterviewAnswer[]): TextSource[] {
  return answers.flatMap(({ answerKey, typedText, captures }) => {
    const spokenCaptures = captures.filter((capture) => capture.transcript.trim() !== '');
    // A corrected answer still holds the recognizer's other words.
    const correctedCapture = spokenCaptures.find((capture) => capture.isSuperseded);
    return [
      ...spokenCaptures.map(({ id, transcript }) => ({ text: transcript, voiceCaptureId: id })),
      ...(typedText ? [{ text: typedText, voiceCaptureId: correctedCapture?.id ?? null }] : []),
    ].map(({ text, voiceCaptureId }) => ({ answerKey, voiceCaptureId, words: new Set(listWords(text)) }));
  });
}

/**
 * Returns the recording that `text` came from, or null when it was typed. A drafter does not say, so the source
 * that shares the most words is taken. A tie goes to the item's usual answer, then to a recording.
 */
export function findSourceCaptureId(sources: TextSource[], { path, text }: GeneratedText): string | null {
  const words = listWords(text);
  const usualKey = USUAL_ANSWER_KEYS[path.split('.')[0] ?? ''];
  const computeScore = (source: TextSource): number =>
    4 * words.filter((word) => source.words.has(word)).length +
    2 * Number(source.answerKey === usualKey) +
    Number(source.voiceCaptureId !== null);
  // A title joins words of several answers, so one spoken word in it is enough for a mark.
  const isSpokenPart = (source: TextSource): boolean =>
    source.voiceCaptureId !== null &&
    (source.answerKey === 'purpose' || source.answerKey === 'equipment') &&
    words.some((word) => source.words.has(word));
  const candidates = path === 'title' && sources.some(isSpokenPart) ? sources.filter(isSpokenPart) : sources;
  const scores = candidates.map(computeScore);
  return candidates[scores.indexOf(Math.max(...scores))]?.voiceCaptureId ?? null;
}
