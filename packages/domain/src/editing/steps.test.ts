import { buildSopContent, buildStep } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { createSafetyNote, type SopContent } from '../content/schema';
import { findRemovedSectionTitle, insertStepAbove, insertSteps, moveStep, removeStep } from './steps';

/** In `outline`, "A:a b" is steps a and b under the section title A. */
function buildContent(outline: string) {
  const steps = outline.split(' ').map((entry) => {
    const [id = '', sectionTitle = ''] = entry.split(':').reverse();
    return buildStep({ id, sectionTitle });
  });
  return buildSopContent({ steps });
}

function formatOutline({ steps }: SopContent) {
  return steps.map(({ id, sectionTitle }) => (sectionTitle ? `${sectionTitle}:${id}` : id)).join(' ');
}

describe('moveStep', () => {
  it.each([
    ['moves a step down', 'a b c', 0, 2, 'b c a'],
    ['leaves a title with its section', 'A:a b B:c', 0, 2, 'A:b B:c a'],
    ['keeps a step in its section when it moves to the top of it', 'A:a B:b c', 2, 1, 'A:a B:c b'],
    ['moves the first step of a section into the previous one', 'A:a b B:c d', 2, 1, 'A:a c b B:d'],
    ['puts no step above the first title', 'A:a b B:c d', 3, 0, 'A:d a b B:c'],
    ['moves a one-step section between two sections', 'A:a b B:c', 2, 0, 'B:c A:a b'],
    ['does not let a one-step section take over other steps', 'A:a b B:c', 2, 1, 'A:a c b'],
    ['ignores an index past the end', 'a b', 1, 2, 'a b'],
  ])('%s', (_, outline, fromIndex, toIndex, expectedOutline) => {
    expect(formatOutline(moveStep(buildContent(outline), fromIndex, toIndex))).toBe(expectedOutline);
  });
});

describe('removeStep', () => {
  const note = createSafetyNote({ id: 'note', level: 'danger', text: 'Live parts.', stepId: 'a' });

  it('passes the section title to the next step', () => {
    expect(formatOutline(removeStep(buildContent('A:a b'), 'a', { keepNotes: false }))).toBe('A:b');
  });

  it('reports the title of a section that it empties', () => {
    const content = buildContent('A:a B:b');

    expect(findRemovedSectionTitle(content, removeStep(content, 'a', { keepNotes: false }))).toBe('A');
  });

  it('turns kept notes into notes for the whole SOP', () => {
    const content = { ...buildContent('a b'), safetyNotes: [note] };

    expect(removeStep(content, 'a', { keepNotes: true }).safetyNotes).toEqual([{ ...note, stepId: null }]);
  });

  it('removes only the notes of that step', () => {
    const otherNote = { ...note, id: 'other', stepId: 'b' };
    const content = { ...buildContent('a b'), safetyNotes: [note, otherNote] };

    expect(removeStep(content, 'a', { keepNotes: false }).safetyNotes).toEqual([otherNote]);
  });
});

it('inserts above the first step of a section inside that section', () => {
  expect(formatOutline(insertStepAbove(buildContent('a B:b'), 1, buildStep({ id: 'x' })))).toBe('a B:x b');
});

it('refuses a step past MAX_STEP_COUNT', () => {
  const content = buildSopContent({ steps: Array.from({ length: 200 }, () => buildStep()) });

  expect(() => insertSteps(content, 0, [buildStep()])).toThrow('stepCount 201 exceeds');
});
