import { buildSopContent, buildStep, buildSteps } from '@sop/fakes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createChecklistItem, sopContentSchema, type SopContent } from '../content/schema';
import { applyFieldChanges, type FieldMap } from './field-map';
import { assembleFields, computeFieldChanges } from './field-paths';

const WRITER = { deviceId: 'phone', timeMs: 1000 };

const writeContent = (fields: FieldMap, before: Partial<SopContent>, after: SopContent) =>
  applyFieldChanges(fields, computeFieldChanges(before, after), WRITER);
const readContent = (fields: FieldMap) => sopContentSchema.parse(assembleFields(fields));

describe('computeFieldChanges', () => {
  it('writes only the text field of an edited step', () => {
    const step = buildStep({ id: 'a' });
    const before = buildSopContent({ steps: [step, buildStep()] });

    const changes = computeFieldChanges(before, {
      ...before,
      steps: before.steps.with(0, { ...step, text: 'New' }),
    });

    expect(changes).toEqual({ 'steps.a.text': 'New' });
  });

  it('writes only the order field for a reorder', () => {
    const before = buildSopContent({ steps: [buildStep({ id: 'a' }), buildStep({ id: 'b' })] });

    expect(computeFieldChanges(before, { ...before, steps: before.steps.toReversed() })).toEqual({
      stepOrder: ['b', 'a'],
    });
  });

  it('marks a deleted step as removed and leaves its text', () => {
    const before = buildSopContent({ steps: [buildStep({ id: 'a' })] });

    expect(computeFieldChanges(before, { ...before, steps: [] })).toEqual({
      'steps.a.removed': true,
      stepOrder: [],
    });
  });
});

describe('assembleFields', () => {
  it('appends the steps that stepOrder omits, sorted by id', () => {
    const content = buildSopContent({ steps: ['c', 'b', 'a'].map((id) => buildStep({ id })) });
    const fields = applyFieldChanges(writeContent({}, {}, content), { stepOrder: ['b'] }, WRITER);

    expect(readContent(fields).steps.map((step) => step.id)).toEqual(['b', 'a', 'c']);
  });

  it('keeps a step whose fields are all empty', () => {
    const content = buildSopContent({ steps: buildSteps('') });

    expect(readContent(writeContent({}, {}, content))).toEqual(content);
  });

  it('returns the last content after any sequence of contents', () => {
    const text = fc.constantFrom('', 'Open V-31.', 'Close V-31.');
    const checklist = fc.uniqueArray(fc.record({ id: fc.constantFrom('x', 'y', 'z'), text }), {
      selector: (item) => item.id,
    });
    const steps = fc.uniqueArray(
      fc.record({ id: fc.constantFrom('a', 'b', 'c'), text, isCritical: fc.boolean(), checklist }),
      { selector: (step) => step.id },
    );

    fc.assert(
      fc.property(fc.array(fc.record({ title: text, steps }), { minLength: 1 }), (versions) => {
        let fields = {};
        let previous = {};
        for (const version of versions) {
          const content = buildSopContent({
            title: version.title,
            steps: version.steps.map((step) =>
              buildStep({ ...step, checklist: step.checklist.map(createChecklistItem) }),
            ),
          });
          fields = writeContent(fields, previous, content);
          previous = content;
        }
        expect(readContent(fields)).toEqual(previous);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
