import { expect, it } from 'vitest';

import { applyFieldChanges } from './field-map';

const fields = applyFieldChanges({}, { title: 'First' }, { deviceId: 'phone', timeMs: 5000 });

it('gives a write a later timestamp when the clock has gone back', () => {
  const updated = applyFieldChanges(fields, { title: 'Second' }, { deviceId: 'phone', timeMs: 10 });

  expect(updated.title).toMatchObject({ value: 'Second', timestampMs: 5001 });
});

it('keeps the history of a value that is written again unchanged', () => {
  expect(applyFieldChanges(fields, { title: 'First' }, { deviceId: 'tablet', timeMs: 9000 })).toEqual(fields);
});

it('records the earlier writers in the version vector', () => {
  const updated = applyFieldChanges(fields, { title: 'Second' }, { deviceId: 'tablet', timeMs: 9000 });

  expect(updated.title.versionVector).toEqual({ phone: 5000 });
});

it.each([
  ['only the text of a new item that has one', 'Close V-2.', ['steps.a.text']],
  ['only the removal field of a new blank item', '', ['steps.a.removed']],
])('stores %s', (_title, text, expectedPaths) => {
  const changes = { 'steps.a.removed': false, 'steps.a.text': text };

  expect(Object.keys(applyFieldChanges({}, changes, { deviceId: 'phone', timeMs: 1 }))).toEqual(
    expectedPaths,
  );
});
