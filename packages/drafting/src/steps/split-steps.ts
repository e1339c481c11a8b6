import { createPhraseSet, getKey, hasPhraseAt } from '../text/phrases';
import { renderSentence } from '../text/render';
import { createInsertedToken, endsSentenceAt, isPause, type Token } from '../text/tokens';
import { findMainCommand, isBoundary, keepConsequence, startsExpectation } from './boundaries';
import {
  advanceClauseState,
  createClauseState,
  recordCommand,
  startsProhibition,
  startsUnmarkedCommand,
  type ClauseState,
} from './clause-state';
import { readLeadIn, startsCondition, startsWithVerb, type LeadIn } from './lead-ins';
import { startsAction, startsStatement } from './verbs';

interface Sentence {
  tokens: Token[];
  end: number;
  isSequenced: boolean;
}

/** A sentence that starts with one of these depends on the previous sentence. */
const REMARK_OPENINGS = createPhraseSet(`
  it, this, that, they, these, those, there, otherwise, or, but, because, unless, until, except, not, no, nothing,
  only, if not, if so, should, must, you should, you'll, you will, you can't, you don't, you may, you might,
  be careful, careful, make sure not, make sure you don't, about, actually, instead, usually, first, before that`);

function createOpeningState(tokens: Token[], { end, replacement }: LeadIn): ClauseState {
  const state = createClauseState(tokens, end);
  state.isProhibition = replacement.length > 0;
  state.isExpectation = startsExpectation(tokens, end);
  const isCommand = startsWithVerb(tokens, end) || startsProhibition(tokens, end);
  if (isCommand && !state.isAwaitingCommand) recordCommand(state, tokens, end);
  return state;
}

/** Returns the command that completes the sentence's opening condition, when one starts at `index`. */
function findAwaitedCommand(
  tokens: Token[],
  index: number,
  words: Token[],
  state: ClauseState,
): LeadIn | null {
  if (!state.isAwaitingCommand || words.length === 0) return null;
  if (!endsSentenceAt(tokens, index)) return findMainCommand(tokens, index, state);
  // A recognizer writes a full stop at any pause, also after "if it leaks".
  const leadIn = readLeadIn(tokens, index + 1, false);
  const isCommand = startsAction(tokens, leadIn.end) || startsProhibition(tokens, leadIn.end);
  return startsCondition(words, 0) && isCommand ? keepConsequence(leadIn, state) : null;
}

/** True for a further command that stays in the sentence: "stop the pump and check the seal". */
function startsJoinedCommand(tokens: Token[], index: number, state: ClauseState): boolean {
  if (getKey(tokens, index - 1) !== 'and') return startsUnmarkedCommand(tokens, index, state);
  return startsAction(tokens, index) && !state.trailingCondition && !state.isAwaitingVerb;
}

function readSentence(tokens: Token[], start: number, isFirstStep: boolean): Sentence {
  const leadIn = readLeadIn(tokens, start, isFirstStep);
  const words = [...leadIn.replacement];
  const state = createOpeningState(tokens, leadIn);
  let index = leadIn.end;
  for (let token = tokens[index]; token && token.kind !== 'line_break'; token = tokens[index]) {
    const command = findAwaitedCommand(tokens, index, words, state);
    if (command) {
      words.push(createInsertedToken('punctuation', ','), ...command.replacement);
      state.isProhibition = command.replacement.length > 0;
      index = command.end;
      recordCommand(state, tokens, index);
      continue;
    }
    // "If it leaks, stop the pump; call the supervisor" has one condition.
    const isScopedSemicolon = token.key === ';' && (state.isConditional || state.isProhibition);
    if (endsSentenceAt(tokens, index) && !isScopedSemicolon)
      return { tokens: [...words, token], end: index + 1, isSequenced: leadIn.isSequenced };

    if (index > Math.max(leadIn.end, state.verbIndex) && !state.isAwaitingCommand) {
      if (isBoundary(tokens, index, state)) break;
      if (startsJoinedCommand(tokens, index, state)) recordCommand(state, tokens, index);
    }
    const isAfterComma = words.at(-1)?.key === ',' && index === state.verbIndex;
    words.push(
      isAfterComma
        ? { ...token, text: token.text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase()) }
        : token,
    );
    advanceClauseState(state, tokens, index);
    index += 1;
  }
  return { tokens: words, end: index, isSequenced: leadIn.isSequenced };
}

function isRemark({ tokens, isSequenced }: Sentence): boolean {
  const [first] = tokens;
  if (first?.isUnresolvedCorrection) return true;
  const opensAsRemark =
    startsProhibition(tokens, 0) ||
    hasPhraseAt(tokens, 0, REMARK_OPENINGS) ||
    startsStatement(tokens, 0) ||
    first?.kind === 'quantity';
  return opensAsRemark && !isSequenced;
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
