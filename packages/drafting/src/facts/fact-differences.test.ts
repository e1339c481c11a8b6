import { describe, expect, it } from 'vitest';

import { createRawDraft } from '../raw-draft';
import { findFactDifferences } from './fact-differences';

function buildContent(stepTexts, values = {}) {
  return { title: '', ppe: [], steps: stepTexts.map((text) => ({ text, critical: false })), ...values };
}

function compareSteps(answer, draft) {
  return findFactDifferences({ steps: answer }, buildContent(draft.split(' | ')));
}

describe('findFactDifferences', () => {
  it.each([
    ['check for four eighty volts at d s twelve', 'At DS12, test for 480V.'],
    ['wait two minutes no sorry five minutes', 'Allow five minutes to pass.'],
    ['set it to five thousandths of an inch', 'Adjust the gap to .005".'],
    ['use the half inch wrench', 'Use a 0.5-inch wrench.'],
    ['keep it between ninety and one hundred ten p s i', 'Maintain 90 psi to 110 psi.'],
    ['keep it between ninety and one hundred ten p s i', 'Maintain 90–110 PSI.'],
    ['if it is above one twenty five call me', 'If the reading exceeds 125, call the author.'],
    ['take the old one out', 'Remove the old filter.'],
    ['step one stop it step two lock it', 'Stop the machine. | Apply a lock.'],
    ['stop it then lock it', '1. Stop the machine. | 2. Apply a lock.'],
    ['close v one then lock v one', 'Close and lock V-1.'],
    ["don't forget to log it", 'Record the result.'],
    ["make sure it's not running", "Verify that the motor isn't running."],
    ['press start and make sure nothing moves', 'Press START. | Confirm that the machine does not move.'],
    ["don't overtighten them", 'Avoid over-torquing the bolts.'],
    ['never leave the key in the chuck', 'Do not leave the key in the chuck.'],
    ['it deflects no more than ten millimeters', 'Deflection must be at most 10 mm.'],
    ['close v one after you open v two', 'Open V-2. | Close V-1.'],
    ['wait an hour then give it a half turn', 'Wait 1 hour. | Tighten it 1/2 turn.'],
    ['shut the inlet valve then open the drain', 'Close the inlet valve. | Open the drain.'],
    ['take the cover off and set it on the bench', 'Remove the cover. | Place it on the bench.'],
    ['turn the pump off', 'Switch off the pump on the panel.'],
    ['turn it counter clockwise', 'Turn it counterclockwise.'],
    ['open the valve no sorry close the valve', 'Close the valve.'],
    [
      'make sure the vent is open and the drain is closed',
      'Verify that the vent is open. | Verify that the drain is closed.',
    ],
  ])('accepts %j reworded as %j', (answer, draft) => {
    expect(compareSteps(answer, draft)).toEqual([]);
  });

  it.each([
    ['torque to forty five foot pounds', 'Torque to 54 ft-lb.'],
    ['torque to forty five foot pounds', 'Torque to 45 in-lb.'],
    ['torque to forty five foot pounds', 'Torque to 45.'],
    ['heat it to ninety degrees', 'Heat it to 90 °C.'],
    ['chill it to minus ten celsius', 'Chill it to 10 °C.'],
    ['expect 5 mV', 'Expect 5 MV.'],
    ['expect 2 mΩ', 'Expect 2 MΩ.'],
    ['set it to point five bar', 'Set it to 5 bar.'],
    ['wait two minutes no sorry five minutes', 'Wait 2 min.'],
    ['wait for it to cool', 'Wait 10 min for it to cool.'],
    ['wait an hour', 'Wait a minute.'],
    ['wait an hour and a half', 'Wait 1 hour.'],
    ['fill it half full', 'Fill it.'],
    ['turn it twice', 'Turn it.'],
    ['install two twenty amp fuses', 'Install 220 A fuses.'],
    ['open c b twelve', 'Open CB-21.'],
    ['start p one oh one b', 'Start P-101A.'],
    ['close v one then open v two', 'Close V-2. | Open V-1.'],
    [
      'wait five minutes stir for ten minutes wait five minutes',
      'Wait 5 min. | Stir for 10 min. | Wait 10 min.',
    ],
    ["don't open the valve", 'Open the valve.'],
    ['open the valve', 'Do not open the valve.'],
    ["don't open the vent then close the drain", 'Open the vent. | Do not close the drain.'],
    ["open the inlet and don't open the outlet", 'Do not open the inlet. | Open the outlet.'],
    ["don't open v one then open v two", 'Open V-1. | Do not open V-2.'],
    ["make sure it's not running", 'Make sure that the motor is running.'],
    ['lift it without touching the coil', 'Lift it.'],
    ['it deflects no more than ten millimeters', 'Deflection must be at least 10 mm.'],
    ["don't touch the bus then wipe the door", 'Touch the busbar. | Wipe the door, never with solvent.'],
  ])('rejects %j rewritten as %j', (answer, draft) => {
    expect(compareSteps(answer, draft)).not.toEqual([]);
  });

  it.each([
    ['open the valve', 'Close the valve.'],
    ['shut v one', 'Open V-1.'],
    ['turn the pump off', 'Turn on the pump.'],
    ['put the switch in the off position', 'Put the switch in the ON position.'],
    ['disconnect the battery', 'Reconnect the battery.'],
    ['de energize the panel', 'Energize the panel.'],
    ['turn it counter clockwise', 'Turn it clockwise.'],
    ['keep it below sixty p s i', 'Keep it above 60 psi.'],
    ['vent it before you loosen the cap', 'Vent it after you loosen the cap.'],
    ['close the inlet valve', 'Close the outlet valve.'],
    ['close v one then open v two', 'Open V-1. | Close V-2.'],
    ['close the vent after you open the bypass', 'Close the bypass. | Open the vent.'],
    [
      'make sure the vent is open and the bypass is closed',
      'Verify that the bypass is open and the vent is closed.',
    ],
    [
      'close the valve change the seal then open the valve',
      'Open the valve. | Change the seal. | Close the valve.',
    ],
    ["don't open the valve", 'Do not close the valve.'],
  ])('rejects %j with an opposite in %j', (answer, draft) => {
    expect(compareSteps(answer, draft)).toContainEqual(expect.stringMatching(/^swapped /));
  });

  it('rejects an opposite in a step although a note has the right word', () => {
    const content = buildContent(['Open V-1.'], { safetyNotes: [{ level: 'warning', text: 'Close V-1.' }] });

    expect(findFactDifferences({ steps: 'close v one' }, content)).toEqual(['swapped "close" for "open"']);
  });

  it('rejects an opposite in the method of an energy source', () => {
    const content = buildContent([], { energySources: [{ type: 'electrical', method: 'Close CB-12.' }] });

    expect(findFactDifferences({ energySources: 'open c b twelve' }, content)).toEqual([
      'swapped "open" for "close"',
    ]);
  });

  it('names what was dropped and what was added', () => {
    expect(compareSteps("don't exceed sixty p s i at v two", 'Exceed 80 psi at V-2.')).toEqual([
      'dropped quantity "60 psi"',
      'added quantity "80 psi"',
      'dropped negation "don\'t exceed 60 psi at V-2"',
    ]);
  });

  it('rejects a tag that left its step and remains in another field', () => {
    const answers = { equipment: 'pump p three', steps: 'stop p three' };

    expect(findFactDifferences(answers, buildContent(['Stop it.'], { equipment: 'P-3' }))).toEqual([
      'dropped tag "P-3"',
    ]);
  });

  it('accepts a prohibition that moved from the PPE answer to a safety note', () => {
    const content = buildContent([], {
      safetyNotes: [{ level: 'warning', text: 'Do not wear gloves near the spindle.' }],
    });

    expect(findFactDifferences({ ppe: 'no gloves near the spindle' }, content)).toEqual([]);
  });

  it('rejects a prohibited item that is also listed as PPE', () => {
    const safetyNotes = [{ level: 'warning', text: 'No gloves near the spindle.' }];

    expect(
      findFactDifferences(
        { ppe: 'no gloves near the spindle' },
        buildContent([], { ppe: ['Gloves'], safetyNotes }),
      ),
    ).not.toEqual([]);
  });

  it('rejects a claim that no PPE is required when the speaker did not say so', () => {
    expect(findFactDifferences({}, buildContent([], { isPpeNotRequired: true }))).toEqual([
      'added negation "no PPE required"',
    ]);
  });

  it('rejects a tag that only the title has', () => {
    expect(
      findFactDifferences({ purpose: 'pump lockout' }, buildContent([], { title: 'P-3 lockout' })),
    ).toEqual(['added tag "P-3"']);
  });

  it('accepts the raw draft', () => {
    const answers = {
      ppe: 'no ppe required',
      hazards: 'none',
      steps: "wait two minutes no sorry five minutes\ndon't open v two",
    };

    expect(findFactDifferences(answers, createRawDraft(answers))).toEqual([]);
  });
});
