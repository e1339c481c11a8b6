import { buildSopContent, buildStep } from '@sop/fakes';
import { expect, it } from 'vitest';

import { confirmDictation } from '../editing/dictated-text';
import { applyStepText } from '../editing/step-text';
import { listDictatedItems } from './dictations';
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

it('marks both parts of a marked step that is split', () => {
  const text = 'Open disconnect DS-12.\nApply your lock.';

  const { content } = applyStepText(buildMarkedContent('steps.kept'), 'kept', text, () => 'added');

  expect(listDictatedItems(content).map((item) => item.label)).toEqual(['Step 1', 'Step 2']);
});
