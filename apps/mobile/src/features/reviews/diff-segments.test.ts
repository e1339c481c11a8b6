import { listDisplaySegments } from './diff-segments';

/** Takes the text of each segment by its kind, in the order of the keys. */
function buildSegments(textsByKind) {
  return Object.entries(textsByKind).map(([kind, text]) => ({ kind, text }));
}

function formatDisplayText(textsByKind) {
  return listDisplaySegments(buildSegments(textsByKind))
    .map(({ text }) => text)
    .join('');
}

it('separates an old number from the new one', () => {
  expect(formatDisplayText({ unchanged: 'Use bay ', removed: '2', added: '5' })).toBe('Use bay 2 5');
});

it('does not mark the space at the edge of a change', () => {
  const segments = buildSegments({ added: 'Slowly ', unchanged: 'open it.' });

  expect(listDisplaySegments(segments)).toContainEqual({ kind: 'added', text: 'Slowly' });
});

it('marks a space that is the whole change', () => {
  const segments = buildSegments({ unchanged: 'Open it.', added: ' ' });

  expect(listDisplaySegments(segments)).toContainEqual({ kind: 'added', text: ' ' });
});

it('keeps an unchanged equipment tag on one line', () => {
  expect(formatDisplayText({ unchanged: 'Stop P-3', added: ' now' })).toBe('Stop P-\u20603 now');
});

it('keeps the old and the new equipment tag on one line each', () => {
  expect(formatDisplayText({ removed: 'DS-12', added: 'DS-14' })).toBe('DS-\u206012 DS-\u206014');
});

it('keeps a changed number on the line of its unit', () => {
  expect(formatDisplayText({ removed: '40', added: '60', unchanged: ' psi.' })).toBe('40 60\u00A0psi.');
});

it('keeps a minus sign on the line of its number', () => {
  expect(formatDisplayText({ added: 'Cool it, -5 °C' })).toBe('Cool it, -\u20605\u00A0°C');
});
