import fc from 'fast-check';
import { expect, it } from 'vitest';

import { diffWords } from './diff-words';

const formatDiff = (before: string, after: string) =>
  diffWords(before, after)
    .map(({ kind, text }) => ({ added: `{+${text}}`, removed: `{-${text}}`, unchanged: text })[kind])
    .join('');

it.each([
  ['Wait 2 minutes.', 'Wait 5 minutes.', 'Wait {-2}{+5} minutes.'],
  ['Set 2.5 bar.', 'Set 2.8 bar.', 'Set {-2.5}{+2.8} bar.'],
  ['Cool to 5 °C.', 'Cool to -5 °C.', 'Cool to {-5}{+-5} °C.'],
  ['Open DS-12.', 'Open DS-21.', 'Open {-DS-12}{+DS-21}.'],
  ['Open the north valve.', 'Open a south valve.', 'Open {-the north}{+a south} valve.'],
])('shows whole values when "%s" becomes "%s"', (before, after, expectedDiff) => {
  expect(formatDiff(before, after)).toBe(expectedDiff);
});

it('loses no character of either text', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', '5', '.', ',', ' ', '\n', '阀', '。'),
    maxLength: 30,
  });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const joinWithout = (omittedKind) =>
        diffWords(before, after)
          .filter(({ kind }) => kind !== omittedKind)
          .map((segment) => segment.text)
          .join('');
      expect([joinWithout('added'), joinWithout('removed')]).toEqual([before, after]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
