import { createChecklistItem, createEnergySource, createStep, updateItem } from '@sop/domain';
import { buildSopContent, buildSteps } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { listWritingHints } from './list-writing-hints';

function listSubjects(kind, overrides) {
  return listWritingHints(buildSopContent({ documentType: 'lockout_tagout', ...overrides }))
    .filter((hint) => hint.kind === kind)
    .map((hint) => hint.subject);
}

const buildPpeItems = (...names) => names.map((name, index) => ({ id: `ppe-${index}`, name }));

describe('vague terms', () => {
  it.each([
    ['Close V-31 as needed.', ['as needed']],
    ['Use the APPROPRIATE wrench.', ['appropriate']],
    ['Adjust as appropriate.', ['as appropriate']],
    ['Slowly open V-2, then wait a few minutes.', ['slowly', 'a few']],
    ['Open V-2 slowly until the gauge reads 0 psi.', ['slowly']],
    ['Check the belts, hoses, etc.', ['etc']],
    ['Stop it at its controls (button, switch, etc.).', []],
    ['Block parts such as rams, arms, etc.', []],
    ['Open V-2 slowly, over 30 seconds.', []],
    ['Test the air as required by the permit.', []],
    ['Insert a bit in the chuck.', []],
    ['Fit ⟦a suitable tool⟧.', []],
  ])('reads "%s" as %j', (text, expectedTerms) => {
    expect(listSubjects('vague_term', { steps: buildSteps(text) })).toEqual(expectedTerms);
  });

  it('finds a term in a check', () => {
    const checklist = [createChecklistItem({ id: 'check', text: 'Oil level is adequate' })];
    const steps = [createStep({ id: 'step', text: 'Read the sight glass.', checklist })];

    expect(listSubjects('vague_term', { steps })).toEqual(['adequate']);
  });
});

describe('step length', () => {
  it.each([
    [50, []],
    [51, ['51']],
  ])('reads %i words as %j', (wordCount, expectedSubjects) => {
    expect(listSubjects('step_too_long', { steps: buildSteps('turn '.repeat(wordCount)) })).toEqual(
      expectedSubjects,
    );
  });

  it.each([
    [10, []],
    [11, ['110']],
  ])('reads %i sub-steps of 10 words as %j', (lineCount, expectedSubjects) => {
    const text = `${'turn '.repeat(10)}\n`.repeat(lineCount);

    expect(listSubjects('step_too_long', { steps: buildSteps(text) })).toEqual(expectedSubjects);
  });
});

describe('units', () => {
  it.each([
    ['Torque the bolts to 45.', ['45']],
    ['Tighten the 4 bolts to 45 in a star pattern.', ['45']],
    ['Torque to 45 using the long wrench.', ['45']],
    ['Set the regulator to 90 and lock it.', ['90']],
    ['Wait 5 before you open the lid.', ['5']],
    ['Run the pump for 10.', ['10']],
    ['Keep the pressure between 40 and 60.', ['60']],
    ['Set the gap to 0.005.', ['0.005']],
    ['Heat the oil to one hundred forty.', ['one hundred forty']],
    ['Add 5 of oil.', ['5']],
    ['Torque the bolts to 45 Nm.', []],
    ['Keep the pressure between 40 and 60 psi.', []],
    ['Set the pressure to 10, 20 or 30 psi.', []],
    ['Fill to 250 µl.', []],
    ['Tighten 2 of the bolts.', []],
    ['Tighten the 4 bolts on pump 2.', []],
    ['Wait until the gauge reads 0.', []],
    ['Keep the pH above 7.', []],
    ['If the pressure drops, go to step 4.', []],
    ['Turn the speed dial to 3.', []],
    ['Call 911.', []],
    ['Close V-31 at 10:30.', []],
    ['1. Loosen the nut.\n2. Set the tension to 40 lb.', []],
  ])('reads "%s" as %j', (text, expectedNumbers) => {
    expect(listSubjects('unit_missing', { steps: buildSteps(text) })).toEqual(expectedNumbers);
  });
});

describe('PPE', () => {
  it.each([
    ['Put on a face shield.', ['Face shield']],
    ['Wear hearing protection and a hard hat.', ['Hearing protection', 'Hard hat']],
    ['Test the terminals with insulated gloves.', ['Insulated gloves']],
    ['A respirator is required inside the booth.', ['Respirator']],
    ['Put your earplugs on.', ['Earplugs']],
    ['Don’t forget to wear a respirator.', ['Respirator']],
    ['Wear a face shield and do not lean over the tank.', ['Face shield']],
    ['Wear gloves and goggles.', []],
    ['Do not wear a respirator here.', []],
    ['Never use nitrile gloves near the spindle.', []],
    ['A hard hat is not required.', []],
    ['Take off the respirator.', []],
    ['Restock the kit with nitrile gloves.', []],
    ['Secure the cable with the wiring harness.', []],
    ['Check for wear on the brake shoes.', []],
    ['Wear the listed PPE.', []],
  ])('reads "%s" as %j', (text, expectedItems) => {
    const ppeItems = buildPpeItems('Safety glasses', 'Leather gloves');

    expect(listSubjects('ppe_unlisted', { ppeItems, steps: buildSteps(text) })).toEqual(expectedItems);
  });

  it('accepts an item that is listed together with another', () => {
    const ppeItems = buildPpeItems('Face shield or goggles');

    expect(listSubjects('ppe_unlisted', { ppeItems, steps: buildSteps('Wear goggles.') })).toEqual([]);
  });
});

describe('isolation', () => {
  const energySources = [
    createEnergySource({ id: 'e', type: 'electrical', labelNumber: 1, isolationPoint: 'Disconnect DS-12' }),
    createEnergySource({ id: 'w', type: 'water', labelNumber: 1, isolationPoint: 'Suction valve V-31' }),
  ];

  it.each([
    [['Open DS12.', 'Close V-31.'], []],
    [['Lock out E-1 and W-1.'], []],
    [['Open the disconnect.', 'Shut off the water.'], []],
    [['Isolate and lock each energy source.'], []],
    [['Open DS-12.'], ['W-1']],
    [['Open disconnect DS-14.', 'Close V-31.'], ['E-1']],
    [['Open DS-12.', 'Inspect V-31.'], ['W-1']],
    [['Open DS-12.', 'Do not close V-31.'], ['W-1']],
    [['Open DS-12.', 'Open V-31.'], ['W-1']],
    [['Open DS-12.', 'Remove your lock from V-31.'], ['W-1']],
  ])('reads %j as %j', (texts, expectedLabels) => {
    expect(listSubjects('source_not_isolated', { energySources, steps: buildSteps(...texts) })).toEqual(
      expectedLabels,
    );
  });

  it('ignores the section that restores to service', () => {
    const steps = [
      createStep({ id: 'isolate', text: 'Open DS-12.' }),
      createStep({ id: 'restore', sectionTitle: 'Restore to service', text: 'Take the chain off V-31.' }),
    ];

    expect(listSubjects('source_not_isolated', { energySources, steps })).toEqual(['W-1']);
  });

  it('lets a maintenance procedure leave isolation to a lockout procedure', () => {
    const steps = buildSteps('Lock out the pump by LOTO-003.');

    expect(
      listSubjects('source_not_isolated', { documentType: 'maintenance', energySources, steps }),
    ).toEqual([]);
  });
});

describe('verification', () => {
  it.each([
    'Press START to confirm that it does not run.',
    'Try to start the pump.',
    'Verify the isolation.',
    'Test for absence of voltage.',
    'Check that the gauge reads 0 psi.',
    'Push the start button and make sure nothing moves.',
  ])('accepts "%s"', (text) => {
    expect(listSubjects('verification_missing', { steps: buildSteps('Lock DS-12.', text) })).toEqual([]);
  });

  it.each([
    'Verify that your tag shows your name.',
    'Open the drain until the gauge reads 0 psi.',
    'Check that the gauge reads 60 psi.',
    'Check each isolation point for a lock.',
  ])('does not accept "%s"', (text) => {
    expect(listSubjects('verification_missing', { steps: buildSteps('Lock DS-12.', text) })).toEqual(['']);
  });

  it('asks only a lockout for it', () => {
    expect(listSubjects('verification_missing', { documentType: 'inspection' })).toEqual([]);
  });
});

it('has no hints before a step is written', () => {
  expect(
    listWritingHints(buildSopContent({ documentType: 'lockout_tagout', steps: buildSteps('') })),
  ).toEqual([]);
});

it('keeps the identity of a step’s hint when another step changes', () => {
  const content = buildSopContent({ documentType: 'other', steps: buildSteps('Oil it as needed.', 'Stop.') });
  const editedContent = updateItem(content, 'steps', content.steps[1].id, { text: 'Stop the pump.' });

  expect(listWritingHints(editedContent)[0]).toBe(listWritingHints(content)[0]);
});
