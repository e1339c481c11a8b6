import {
  addEnergySource,
  fillPlaceholder,
  listUnfilledNames,
  normalizeContent,
  validateSubmission,
} from '@sop/domain';
import { describe, expect, it } from 'vitest';

import { listWritingHints } from '../checks/list-writing-hints';
import { LOCKOUT_TEMPLATE } from './lockout';
import { createTemplateContent } from './template';
import { TEMPLATES } from './templates';

function buildContent(template) {
  let idCount = 0;
  return { ...createTemplateContent(template, () => `id-${(idCount += 1)}`), code: 'SOP-001' };
}

function fillEveryPlaceholder(content) {
  return listUnfilledNames(content).reduce(
    (filled, name) => fillPlaceholder(filled, name, 'the unit'),
    content,
  );
}

describe.each(TEMPLATES)('the $documentType template', (template) => {
  it('is blocked only by its placeholders', () => {
    expect(validateSubmission(normalizeContent(buildContent(template)))).toEqual(['placeholder_unfilled']);
  });

  it('can be submitted once it is filled in', () => {
    expect(validateSubmission(normalizeContent(fillEveryPlaceholder(buildContent(template))))).toEqual([]);
  });

  it('gets no writing hint', () => {
    expect(listWritingHints(buildContent(template))).toEqual([]);
  });

  it('gets no writing hint once it is filled in', () => {
    expect(listWritingHints(fillEveryPlaceholder(buildContent(template)))).toEqual([]);
  });
});

it('points out a source that the author adds to the lockout without a step', () => {
  const content = addEnergySource(buildContent(LOCKOUT_TEMPLATE), 'ram', 'hydraulic');

  expect(listWritingHints(content)).toEqual([{ kind: 'source_not_isolated', stepId: null, subject: 'H-1' }]);
});

it('orders the lockout as 29 CFR 1910.147 does', () => {
  expect(LOCKOUT_TEMPLATE.steps.flatMap((step) => step.sectionTitle ?? [])).toEqual([
    'Prepare',
    'Shut down',
    'Isolate',
    'Lock and tag',
    'Relieve stored energy',
    'Verify isolation',
    'Restore to service',
  ]);
});
