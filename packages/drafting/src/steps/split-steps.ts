import { createPhraseSet, getKey, hasPhraseAt } from '../text/phrases';
import { renderSentence } from '../text/render';
import { createInsertedToken, endsSentenceAt, isPause, type Token } from '../text/tokens';
import { findMainCommand, isBoundary } from './boundaries';
import {
  advanceClauseState,
  createClauseState,
  recordCommand,
  startsProhibition,
  startsUnmarkedCommand,
} from './clause-state';
import { readLeadIn, startsCondition, startsWithVerb } from './lead-ins';
import { startsAction, startsStatement } from './verbs';

interface Sentence {
  tokens: Token[];
  end: number;
  isSequenced: boolean;
}

/** A sentence that starts with one of these depends on the previous sentence. */
const REMARK_OPENINGS = createPhraseSet(`
  it, this, that, they, these, those, there, otherwise, or, but, because, unless, until, except, not, no, nothing, only,
  if not, if so, should, must, you should, you'll, you will, you can't, you don't, you may, you might, be careful,
  careful, make sure not, make sure you don't, about, actually, instead, usually, first, before that`);

function isLoneNegation(tokens: Token[]): boolean {
  return (
    tokens.length <= 2 && startsProhibition(tokens, 0) && /^(not|don't|never)$/.test(tokens.at(-1)?.key ?? '')
  );
}

function readSentence(tokens: Token[], start: number, isFirstStep: boolean): Sentence {
  const leadIn = readLeadIn(tokens, start, isFirstStep);
  const words = [...leadIn.replacement];
  const state = createClauseState(tokens, leadIn.end);
  state.isProhibition = leadIn.replacement.length > 0;
  if (
    !state.isAwaitingCommand &&
    (startsWithVerb(tokens, leadIn.end) || startsProhibition(tokens, leadIn.end))
  )
    recordCommand(state, tokens, leadIn.end);

  let index = leadIn.end;
  for (let token = tokens[index]; token && token.kind !== 'line_break'; token = tokens[index]) {
    if (endsSentenceAt(tokens, index)) {
      index += 1;
      // A recognizer writes a full stop at any pause, also after "if it leaks" and "do not".
      if (isLoneNegation(words)) continue;
      const isUnfinished =
        state.isAwaitingCommand && startsCondition(words, 0) && startsAction(tokens, index);
      if (isUnfinished) words.push(createInsertedToken('punctuation', ','));
      else if (token.key === '?' || token.key === '!') words.push(token);
      // "If it leaks, stop the pump; call the supervisor" has one condition.
      else if (token.key === ';' && (state.isConditional || state.isProhibition)) {
        words.push(token);
        continue;
      }
      if (!isUnfinished) break;
      recordCommand(state, tokens, index);
      continue;
    }
    const command =
      state.isAwaitingCommand && index > leadIn.end ? findMainCommand(tokens, index, state) : null;
    if (command) {
      words.push(createInsertedToken('punctuation', ','), ...command.replacement);
      state.isProhibition = command.replacement.length > 0;
      index = command.end;
      recordCommand(state, tokens, index);
      continue;
    }
    if (index > Math.max(leadIn.end, state.verbIndex) && !state.isAwaitingCommand) {
      if (isBoundary(tokens, index, state)) break;
      const isJoinedCommand = getKey(tokens, index - 1) === 'and' && startsAction(tokens, index);
      if (
        isJoinedCommand
          ? !state.trailingCondition && !state.isAwaitingVerb
          : startsUnmarkedCommand(tokens, index, state)
      )
        recordCommand(state, tokens, index);
    }
    words.push(token);
    advanceClauseState(state, tokens, index);
    index += 1;
  }
  return { tokens: words, end: index, isSequenced: leadIn.isSequenced };
}

function isRemark({ tokens, isSequenced }: Sentence): boolean {
  if (tokens[0]?.isUnresolvedCorrection) return true;
  if (isSequenced) return false;
  return (
    startsProhibition(tokens, 0) ||
    hasPhraseAt(tokens, 0, REMARK_OPENINGS) ||
    startsStatement(tokens, 0) ||
    tokens[0]?.kind === 'quantity'
  );
}

/** True when the speaker refers to a step by its number, which splitting or moving a step would change. */
export function hasStepReference(tokens: Token[]): boolean {
  return tokens.some((token, index) => /^steps?$/.test(token.key) && tokens[index + 1]?.kind === 'quantity');
}

/** Returns the text of each step. A remark or a prohibition stays with the step that it follows. */
export function splitSteps(tokens: Token[]): string[] {
  const isOneStepPerLine = hasStepReference(tokens) && tokens.some((token) => token.kind === 'line_break');
  const steps: string[][] = [];
  let isLineStart = true;
  let index = 0;
  while (index < tokens.length) {
    if (tokens[index]?.kind === 'line_break') {
      isLineStart = true;
      index += 1;
      continue;
    }
    const sentence = readSentence(tokens, index, steps.length === 0);
    index = sentence.end;
    if (sentence.tokens.every(isPause)) continue;
    if (isLineStart || !(isOneStepPerLine || isRemark(sentence))) steps.push([]);
    steps.at(-1)?.push(renderSentence(sentence.tokens));
    isLineStart = false;
  }
  return steps.map((sentences) => sentences.join(' '));
}
