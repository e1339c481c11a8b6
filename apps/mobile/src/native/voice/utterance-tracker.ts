import { alignWords, countCommonLeadingWords, splitWords } from './word-alignment';

/** Below this similarity, a transcript is new speech and not a revision of the reported words. */
const MIN_REVISION_SIMILARITY = 0.6;
/** A transcript of at least this length that shrinks to less than half has been reset. */
const MIN_RESET_WORD_COUNT = 4;
/** One shared word is no evidence of a continued transcript: "next" may be followed by "next question". */
const MIN_CONTINUATION_WORD_COUNT = 2;

/** The latest transcript, whose first `reportedCount` words have been reported as final. */
export interface TranscriptState {
  words: string[];
  reportedCount: number;
  /** True when the recognizer marked the latest transcript as final. */
  isClosed: boolean;
}

export interface RecognitionResult {
  transcript: string;
  isFinal: boolean;
}

export interface Utterance {
  text: string;
  isFinal: boolean;
}

export interface TranscriptUpdate {
  state: TranscriptState;
  utterances: Utterance[];
}

export const INITIAL_TRANSCRIPT_STATE: TranscriptState = { words: [], reportedCount: 0, isClosed: false };

function getPendingText({ words, reportedCount }: TranscriptState): string {
  return words.slice(reportedCount).join(' ');
}

/** Makes the pending words final, after a pause or at the end of recognition. */
export function finalizeUtterance(state: TranscriptState): TranscriptUpdate {
  const text = getPendingText(state);
  return {
    state: { ...state, reportedCount: state.words.length },
    utterances: text === '' ? [] : [{ text, isFinal: true }],
  };
}

/** On iOS 18 the library infers final results, so the next transcript can still contain their text. */
function continuesClosedTranscript(closedWords: string[], words: string[], isFinal: boolean): boolean {
  if (countCommonLeadingWords(closedWords, words) < closedWords.length) return false;
  if (words.length === closedWords.length) return isFinal;
  return closedWords.length >= MIN_CONTINUATION_WORD_COUNT;
}

/** Returns how many of `words` have been reported, or null if they start a new transcript. */
function countReportedWords(state: TranscriptState, words: string[]): number | null {
  const previousCount = state.words.length;
  if (previousCount >= MIN_RESET_WORD_COUNT && words.length < previousCount / 2) return null;
  const { wordCount, similarity } = alignWords(state.words.slice(0, state.reportedCount), words);
  const isAfterPause = state.reportedCount === previousCount;
  return isAfterPause && similarity < MIN_REVISION_SIMILARITY ? null : wordCount;
}

/**
 * Turns one result into utterances. A result holds either the whole session (iOS before 18) or the text
 * since the last final result (iOS 18, Android). `canRepeatFinalText` is true on iOS.
 */
export function applyResult(
  state: TranscriptState,
  { transcript, isFinal }: RecognitionResult,
  canRepeatFinalText: boolean,
): TranscriptUpdate {
  const words = splitWords(transcript);
  if (words.length === 0) {
    return isFinal ? finalizeUtterance({ ...state, isClosed: true }) : { state, utterances: [] };
  }

  const isNewSegment =
    state.isClosed && !(canRepeatFinalText && continuesClosedTranscript(state.words, words, isFinal));
  const reportedCount = isNewSegment ? null : countReportedWords(state, words);
  const utterances = reportedCount === null ? finalizeUtterance(state).utterances : [];
  const previousText = reportedCount === null ? '' : getPendingText(state);
  const nextState = { words, reportedCount: reportedCount ?? 0, isClosed: isFinal };
  const text = getPendingText(nextState);

  if (isFinal && text !== '') {
    return { state: finalizeUtterance(nextState).state, utterances: [...utterances, { text, isFinal }] };
  }
  if (text !== previousText) utterances.push({ text, isFinal: false });
  return { state: nextState, utterances };
}
