import { describe, expect, it } from 'vitest';

import { createDraftFromAnswers } from '../create-draft';

function listOutline(answers) {
  return createDraftFromAnswers(answers).steps.flatMap(({ sectionTitle, text }) =>
    sectionTitle ? [`# ${sectionTitle}`, text] : [text],
  );
}

function isCritical(steps, otherAnswers = {}) {
  return createDraftFromAnswers({ steps, ...otherAnswers }).steps[0].critical;
}

describe('the order of sections', () => {
  it('puts the test for zero energy between the lockout and the work', () => {
    const outline = listOutline({
      steps: 'lock out the disconnect then bleed the air then remove the guard then change the belt',
      verification: "press start and make sure it doesn't run",
      restoration: 'put the guard back then remove your lock',
    });

    expect(outline).toEqual([
      'Lock out the disconnect.',
      'Bleed the air.',
      '# Verification',
      "Press start and make sure it doesn't run.",
      '# Doing the work',
      'Remove the guard.',
      'Change the belt.',
      '# Restoring to service',
      'Put the guard back.',
      'Remove your lock.',
    ]);
  });

  it('puts the test for zero energy before work whose verb it does not know', () => {
    const outline = listOutline({
      steps: 'hang your lock then repack the gland',
      verification: 'try to start it',
    });

    expect(outline).toEqual([
      'Hang your lock.',
      '# Verification',
      'Try to start it.',
      '# Doing the work',
      'Repack the gland.',
    ]);
  });

  it('puts a test of the running machine after the restoration', () => {
    const outline = listOutline({
      steps: 'lock it out then change the seal',
      verification: 'run it and look for leaks',
      restoration: 'remove your lock',
    });

    expect(outline.slice(2)).toEqual([
      '# Restoring to service',
      'Remove your lock.',
      '# Verification',
      'Run it and look for leaks.',
    ]);
  });

  it('never puts a test of a stopped machine after the restoration', () => {
    const outline = listOutline({
      steps: 'lock it out',
      verification: "hit the run button and make sure it's not running",
      restoration: 'remove your lock',
    });

    expect(outline.filter((line) => line.startsWith('#'))).toEqual([
      '# Verification',
      '# Restoring to service',
    ]);
  });

  it('keeps the numbering when a step refers to another', () => {
    const outline = listOutline({
      steps: 'lock it out\nclean the screen then rinse it\nif it is dirty repeat step two',
      verification: 'try to start it',
    });

    expect(outline).toEqual([
      'Lock it out.',
      'Clean the screen. Rinse it.',
      'If it is dirty, repeat step 2.',
      '# Verification',
      'Try to start it.',
    ]);
  });

  it('makes no step of the answer "none"', () => {
    expect(listOutline({ verification: 'Um, none.', restoration: 'not applicable' })).toEqual([]);
  });
});

describe('critical steps', () => {
  it.each([
    'open the main disconnect',
    'turn the breaker off',
    'put your lock and tag on the handle',
    'tag it out',
    'isolate the tank',
    'unplug the slicer',
    'bleed off the pressure',
    'chock the wheels',
    'verify zero volts',
    'test for voltage',
    'make sure the gauge reads zero',
    'take your lock off',
  ])('marks %j', (steps) => {
    expect(isCritical(steps)).toBe(true);
  });

  it.each([
    'wipe the table',
    'remove the lock washer',
    'zero the scale',
    'set the regulator to sixty p s i',
    'close the sample valve',
  ])('does not mark %j', (steps) => {
    expect(isCritical(steps)).toBe(false);
  });

  it('marks a step that names an isolation point', () => {
    expect(isCritical('turn h v two clockwise', { energySources: 'hydraulics at h v two' })).toBe(true);
  });

  it('marks the closing of a valve in a lockout', () => {
    expect(isCritical('close the inlet valve', { energySources: 'water at the inlet valve' })).toBe(true);
  });
});
