import { expect, it } from 'vitest';

import { applyFieldChanges, createChangedFields } from './field-map';
import { listFieldConflicts, mergeDraftFields } from './merge-fields';

const base = applyFieldChanges(
  {},
  { 'steps.a.removed': false, 'steps.a.text': 'Wait 2 minutes.' },
  { deviceId: 'phone', timeMs: 100 },
);
const edited = applyFieldChanges(
  base,
  { 'steps.a.text': 'Wait 5 minutes.' },
  { deviceId: 'tablet', timeMs: 200 },
);
const listLosingValues = (fields, incoming) =>
  listFieldConflicts(fields, incoming).map(({ losingField }) => losingField.value);

it('reports an unseen edit to a removed step when a later edit from the same device was seen', () => {
  const stored = applyFieldChanges(
    edited,
    { 'steps.a.sectionTitle': 'Isolate' },
    { deviceId: 'tablet', timeMs: 300 },
  );

  const removal = createChangedFields(
    stored,
    { 'steps.a.removed': true },
    { deviceId: 'phone', timeMs: 400, unseenPaths: new Set(['steps.a.text']) },
  );

  expect(listLosingValues(stored, removal)).toContain('Wait 5 minutes.');
});

it('reports an edit that arrived under a removed step when an undo writes over it', () => {
  const removed = applyFieldChanges(base, { 'steps.a.removed': true }, { deviceId: 'phone', timeMs: 150 });

  const undo = createChangedFields(
    mergeDraftFields(removed, edited),
    { 'steps.a.removed': false, 'steps.a.text': 'Wait 2 minutes.' },
    { deviceId: 'phone', timeMs: 300 },
  );

  expect(listLosingValues(edited, undo)).toEqual(['Wait 5 minutes.']);
});

it("reports an edit to a removed step that the remover knew only from a third device's history", () => {
  const sectionTitle = {
    value: 'Isolate',
    deviceId: 'laptop',
    timestampMs: 400,
    versionVector: { tablet: 300 },
  };

  const removed = applyFieldChanges(
    { ...base, 'steps.a.sectionTitle': sectionTitle },
    { 'steps.a.removed': true },
    { deviceId: 'phone', timeMs: 500 },
  );

  expect(listLosingValues(removed, edited)).toEqual(['Wait 5 minutes.']);
});
