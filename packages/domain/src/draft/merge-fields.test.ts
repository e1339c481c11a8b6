import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyFieldChanges, createChangedFields } from './field-map';
import { listFieldConflicts, mergeDraftFields } from './merge-fields';

const base = applyFieldChanges(
  {},
  { title: 'Base', 'steps.a.removed': false, 'steps.a.text': 'Wait 2 minutes.' },
  { deviceId: 'phone', timeMs: 100 },
);
const write = (fields, deviceId, timeMs, changes) =>
  createChangedFields(fields, changes, { deviceId, timeMs });
const listLosingValues = (first, second) =>
  listFieldConflicts(mergeDraftFields(base, first), second).map(({ losingField, cause }) => [
    losingField.value,
    cause,
  ]);

it('keeps the later of two concurrent values, in either order', () => {
  const early = write(base, 'phone', 200, { title: 'Early' });
  const late = write(base, 'tablet', 300, { title: 'Late' });

  expect([mergeDraftFields(early, late).title.value, mergeDraftFields(late, early).title.value]).toEqual([
    'Late',
    'Late',
  ]);
});

it('reports the losing value of concurrent edits', () => {
  expect(
    listLosingValues(
      write(base, 'tablet', 300, { title: 'Late' }),
      write(base, 'phone', 200, { title: 'Early' }),
    ),
  ).toEqual([['Early', 'concurrent_edit']]);
});

it('reports no conflict for an edit of a value that the writer had seen, even with an earlier clock', () => {
  const first = write(base, 'phone', 200, { title: 'First' });

  expect(listLosingValues(first, write({ ...base, ...first }, 'tablet', 5, { title: 'Second' }))).toEqual([]);
});

it('reports a conflict for an edit of a stored value that the writer had not seen', () => {
  const synced = write(base, 'tablet', 200, { title: 'Synced' });
  const typed = createChangedFields(
    { ...base, ...synced },
    { title: 'Typed' },
    { deviceId: 'phone', timeMs: 300, unseenPaths: new Set(['title']) },
  );

  expect(listLosingValues(synced, typed)).toEqual([['Synced', 'concurrent_edit']]);
});

it.each(['edit', 'removal'])('reports an edit to a removed step when the %s arrives first', (firstKind) => {
  const edit = write(base, 'phone', 200, { 'steps.a.text': 'Wait 5 minutes.' });
  const removal = write(base, 'tablet', 300, { 'steps.a.removed': true });

  expect(firstKind === 'edit' ? listLosingValues(edit, removal) : listLosingValues(removal, edit)).toEqual([
    ['Wait 5 minutes.', 'item_removed'],
  ]);
});

it('reports no conflict for the removal of a step that the writer had seen whole', () => {
  expect(listLosingValues({}, write(base, 'tablet', 300, { 'steps.a.removed': true }))).toEqual([]);
});

it('gives the same fields for any order and repetition of merges', () => {
  const field = fc.record({
    value: fc.constantFrom('A', 'B'),
    timestampMs: fc.nat(3),
    deviceId: fc.constantFrom('phone', 'tablet'),
  });
  fc.assert(
    fc.property(fc.array(fc.dictionary(fc.constantFrom('title', 'scope'), field)), (fieldMaps) => {
      expect([...fieldMaps.toReversed(), ...fieldMaps].reduce(mergeDraftFields, {})).toEqual(
        fieldMaps.reduce(mergeDraftFields, {}),
      );
    }),
    { seed: 1 },
  );
});
