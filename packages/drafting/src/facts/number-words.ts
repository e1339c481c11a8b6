const BELOW_TWENTY = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WORD_VALUES = new Map([
  ...BELOW_TWENTY.map((word, index): [string, number] => [word, index]),
  ...TENS.map((word, index): [string, number] => [word, (index + 2) * 10]),
]);

/** From the largest down. */
export const SCALES = new Map([
  ['million', 1_000_000],
  ['thousand', 1000],
  ['hundred', 100],
]);

export const DENOMINATORS = new Map(
  Object.entries({
    half: 2,
    third: 3,
    quarter: 4,
    fourth: 4,
    eighth: 8,
    tenth: 10,
    sixteenth: 16,
    'thirty second': 32,
    'sixty fourth': 64,
    thousandth: 1000,
  }).flatMap(([word, value]): [string, number][] => [
    [word, value],
    [`${word}s`, value],
  ]),
);

export function isCardinalWord(word: string): boolean {
  return WORD_VALUES.has(word) || SCALES.has(word);
}

export function isNumberWord(word: string): boolean {
  return isCardinalWord(word) || word === 'half' || word === 'quarter';
}

export function isZeroLetter(word: string): boolean {
  return word === 'oh' || word === 'o';
}

function parseBelowHundred(words: string[]): number | null {
  const [firstWord = '', secondWord] = words;
  const first = /^\d{1,3}$/.test(firstWord) ? Number(firstWord) : WORD_VALUES.get(firstWord);
  if (first === undefined || words.length > 2) return null;
  if (secondWord === undefined) return first;
  const second = WORD_VALUES.get(secondWord) ?? 0;
  return TENS.includes(firstWord) && second >= 1 && second <= 9 ? first + second : null;
}

/** Parses "twelve hundred" or "a hundred and five". Returns null unless all of `words` is one number. */
export function parseCardinal(words: string[], scales = [...SCALES]): number | null {
  const [scale, ...smallerScales] = scales;
  if (!scale) return parseBelowHundred(words);
  const [scaleWord, scaleValue] = scale;
  const scaleIndex = words.indexOf(scaleWord);
  if (scaleIndex < 0) return parseCardinal(words, smallerScales);

  const head = words.slice(0, scaleIndex);
  const tail = words.slice(scaleIndex + (words[scaleIndex + 1] === 'and' ? 2 : 1));
  const multiplier = ['', 'a'].includes(head.join(' ')) ? 1 : parseCardinal(head, smallerScales);
  const remainder = tail.length === 0 ? 0 : parseCardinal(tail, smallerScales);
  if (multiplier === null || remainder === null || remainder >= scaleValue) return null;
  return multiplier * scaleValue + remainder;
}

/** Returns "005" for "oh oh five", and null unless every word is one digit. */
export function parseDigitSequence(words: string[]): string | null {
  const digits = words.map((word) => (isZeroLetter(word) ? 0 : (WORD_VALUES.get(word) ?? 10)));
  return digits.length > 0 && digits.every((digit) => digit < 10) ? digits.join('') : null;
}

/** Parses a number whose "hundred" is unspoken: "four eighty", "two oh eight", "seventeen fifty". */
export function parseImpliedHundreds(words: string[]): number | null {
  for (const headLength of [1, 2]) {
    const head = parseBelowHundred(words.slice(0, headLength));
    const tailWords = words.slice(headLength);
    const hasLeadingZero = tailWords.length === 2 && isZeroLetter(tailWords[0] ?? '');
    const tail = parseBelowHundred(hasLeadingZero ? tailWords.slice(1) : tailWords);
    if (head && tail !== null && tail < 10 === hasLeadingZero) return head * 100 + tail;
  }
  return null;
}
