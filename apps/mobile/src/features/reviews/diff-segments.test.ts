import { listDisplaySegments } from './diff-segments';

const unchanged = (text) => ({ kind: 'unchanged', text });
const removed = (text) => ({ kind: 'removed', text });
const added = (text) => ({ kind: 'added', text });

function formatSegments(...segments) {
  return listDisplaySegments(segments)
    .map(({ text }) => text)
    .join('');
}

it('separates an old number from the new one', () => {
  expect(formatSegments(unchanged('Use bay '), removed('2'), added('5'))).toBe('Use bay 2 5');
});

it('does not mark the space at the edge of a change', () => {
  expect(listDisplaySegments([added('Slowly '), unchanged('open it.')])).toContainEqual(added('Slowly'));
});

it('marks a space that is the whole change', () => {
  expect(listDisplaySegments([unchanged('lock'), added(' '), unchanged('out')])).toContainEqual(added(' '));
});

it('keeps an unchanged equipment tag on one line', () => {
  expect(formatSegments(unchanged('Stop P-3'), added(' first'))).toBe('Stop P-\u20603 first');
});

it('keeps the old and the new equipment tag on one line each', () => {
  expect(formatSegments(removed('DS-12'), added('DS-14'))).toBe('DS-\u206012 DS-\u206014');
});

it('keeps a changed number on the line of its unit', () => {
  expect(formatSegments(removed('40'), added('60'), unchanged(' psi or less'))).toBe(
    '40 60\u00A0psi or less',
  );
});

it('keeps a minus sign on the line of its number', () => {
  expect(formatSegments(added('Cool to -5 °C'))).toBe('Cool to -\u20605\u00A0°C');
});
