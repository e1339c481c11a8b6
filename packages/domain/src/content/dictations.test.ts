import { buildSopContent, buildStep } from '@sop/fakes';
import { expect, it } from 'vitest';

import { confirmDictation } from '../editing/dictated-text';
import { normalizeContent } from './normalize';
import { validateSubmission } from './validate-submission';

function buildMarkedContent(fieldPath: string) {
  return buildSopContent({
    steps: [buildStep({ id: 'kept' })],
    unconfirmedDictations: [{ id: 'mark', fieldPath, voiceCaptureId: 'capture' }],
  });
}

it('blocks submission while an item is unconfirmed', () => {
  expect(validateSubmission(normalizeContent(buildMarkedContent('steps.kept')))).toEqual([
    'dictation_unconfirmed',
  ]);
});

it('allows submission once the item is confirmed', () => {
  const content = confirmDictation(buildMarkedContent('steps.kept'), 'steps.kept');

  expect(validateSubmission(normalizeContent(content))).toEqual([]);
});

it.each(['steps.removed', 'purpose'])(
  'leaves the mark on %s, which has no text, out of a submission',
  (fieldPath) => {
    expect(normalizeContent(buildMarkedContent(fieldPath)).unconfirmedDictations).toEqual([]);
  },
);
