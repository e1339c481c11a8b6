import { isPause, type Token } from './tokens';

const LOOSE_PUNCTUATION = ',;:.';

function isLoosePunctuation(token: Token): boolean {
  return (
    token.kind === 'line_break' || (token.kind === 'punctuation' && LOOSE_PUNCTUATION.includes(token.key))
  );
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token, index) => (index === 0 ? '' : token.separator) + token.text).join('');
}

export function trimPunctuation(tokens: Token[]): Token[] {
  const start = tokens.findIndex((token) => !isLoosePunctuation(token));
  const end = tokens.findLastIndex((token) => !isLoosePunctuation(token)) + 1;
  return start < 0 ? [] : tokens.slice(start, end);
}

/** Leaves "pH" and "mA" unchanged. */
function capitalizeFirstLetter(text: string): string {
  return /^[a-z][A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the text with a capital and without a final full stop, or '' when `tokens` has no word. */
export function renderLabel(tokens: Token[]): string {
  return tokens.every(isPause) ? '' : capitalizeFirstLetter(joinTokens(trimPunctuation(tokens)));
}

export function renderSentence(tokens: Token[]): string {
  const label = renderLabel(tokens);
  return label === '' || /[.!?]["”)]?$/.test(label) ? label : `${label}.`;
}
