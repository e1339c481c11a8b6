import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { importDocument } from '../import-document';

function importText(text) {
  return importDocument({ fileName: '', bytes: strToU8(text) });
}

async function listStepTexts(text) {
  return (await importText(text)).steps.map((step) => step.text);
}

async function listSectionTitles(text) {
  return (await importText(text)).steps.map((step) => step.sectionTitle ?? '');
}

const EXPECTED_TEXTS = ['Stop the pump.', 'Lock the switch.'];

describe('list markers', () => {
  it.each([
    ['1. ', '2. '],
    ['1) ', '2) '],
    ['(1) ', '(2) '],
    ['1.', '2.'],
    ['1 ', '2 '],
    ['1\t', '2\t'],
    ['1.\t', '2.\t'],
    ['1 - ', '2 - '],
    ['1-', '2-'],
    ['1: ', '2: '],
    ['01. ', '02. '],
    ['#1 ', '#2 '],
    ['1. ', '1. '],
    ['7. ', '9. '],
    ['10. ', '20. '],
    ['a) ', 'b) '],
    ['A. ', 'B. '],
    ['i. ', 'ii. '],
    ['I. ', 'II. '],
    ['5.1 ', '5.2 '],
    ['1.0 ', '2.0 '],
    ['① ', '② '],
    ['Step 1: ', 'Step 2: '],
    ['STEP 1 – ', 'STEP 2 – '],
    ['Step 1\n', 'Step 2\n'],
    ['1.\n', '2.\n'],
    ['## Step 1: ', '## Step 2: '],
    ['- ', '- '],
    ['• ', '• '],
    ['•\t', '•\t'],
    ['* ', '* '],
    ['☐ ', '☐ '],
    ['- [ ] ', '- [ ] '],
    ['', ''],
  ])('reads steps that start with %j and %j', async (first, second) => {
    expect(await listStepTexts(`Pump\nProcedure\n${first}Stop the pump.\n${second}Lock the switch.`)).toEqual(
      EXPECTED_TEXTS,
    );
  });

  it.each(['2.5 L is enough.', '1.1 bar is the limit.', '- 5 °C is the limit.', '4 Bolts hold it.'])(
    'keeps the value that starts the line %j',
    async (line) => {
      expect(await listStepTexts(`1. Fill the tank.\n${line}\n2. Close it.`)).toEqual([
        `Fill the tank.\n${line}`,
        'Close it.',
      ]);
    },
  );

  it.each(['', '# Pump\n'])('keeps a wrapped value that looks like a marker after %j', async (start) => {
    expect(await listStepTexts(`${start}1. Turn the dial to\n60. Then wait.\n2. Close it.`)).toEqual([
      'Turn the dial to 60. Then wait.',
      'Close it.',
    ]);
  });
});

describe('what is a step', () => {
  it.each([
    [
      'a numbered list of tools',
      'Tools\n1. Torque wrench\n2. Drain pan\nProcedure\n1. Stop the pump.\n2. Lock the switch.',
    ],
    [
      'tools before steps that have no heading',
      'Tools needed:\n1. Wrench\n2. Rag\n1. Stop the pump.\n2. Lock the switch.',
    ],
    [
      'tools inside the procedure',
      'Procedure\nYou will need these parts:\n1. Seal kit\n2. Rag\n1. Stop the pump.\n2. Lock the switch.',
    ],
    [
      'tools that start with a verb',
      'Procedure\n1. Stop the pump.\n2. Lock the switch.\nTools\n1. Torque wrench set\n2. Drain pan, large',
    ],
    [
      'duties',
      'Responsibilities\n1. Check the log.\n2. Train the crew.\nSteps\n1. Stop the pump.\n2. Lock the switch.',
    ],
    [
      'a table of contents',
      'Contents\n1. Purpose ..... 1\n2. Procedure ..... 2\n1. Purpose\nTo isolate.\n2. Procedure\n2.1 Stop the pump.\n2.2 Lock the switch.',
    ],
    [
      'a revision history',
      'Steps\n1. Stop the pump.\n2. Lock the switch.\nRevision history\n1. Add the lock.\n2. Change the tag.',
    ],
    ['forbidden actions', 'Steps\n- Stop the pump.\n- Lock the switch.\nNever:\n- Open the cover.'],
    [
      'a forbidding heading',
      '# Pump\n## Steps\n- Stop the pump.\n- Lock the switch.\n## Don’ts\n- Open the cover.',
    ],
    [
      'headings numbered like the steps',
      '1. Purpose\nTo isolate.\n2. Procedure\n1. Stop the pump.\n2. Lock the switch.\n3. References\nPump manual',
    ],
    ['labelled lines', 'Purpose: To isolate.\nPPE: Gloves\n1. Stop the pump.\n2. Lock the switch.'],
    ['the caption of a blank', '(1) Stop the pump.\nType(s) of controls.\n(2) Lock the switch.'],
  ])('leaves out %s', async (_, text) => {
    expect(await listStepTexts(text)).toEqual(EXPECTED_TEXTS);
  });

  it('reads lines without markers or headings', async () => {
    expect(await listStepTexts('Stop the pump\nLock the switch\nTry the start button')).toEqual([
      'Stop the pump',
      'Lock the switch',
      'Try the start button',
    ]);
  });

  it('reads a numbered list in another language', async () => {
    expect(await listStepTexts('Bloqueo\n1. Pare la bomba.\n2. Cierre la válvula.')).toHaveLength(2);
  });

  it('keeps a step whose text is the name of a section', async () => {
    expect(
      await listStepTexts(
        'Steps\n1. Stop the pump.\n2. Safety\n3. Equipment: check the guard.\n4. Tools: put them away.',
      ),
    ).toHaveLength(4);
  });

  it('marks a step that says that it is critical', async () => {
    const { steps } = await importText('1. CRITICAL: Test for voltage.\n2. Open the cover.');

    expect(steps.map((step) => step.critical)).toEqual([true, false]);
  });
});

describe('what stays with a step', () => {
  it.each([
    'a) Undo the bolts.\nb) Lift it.',
    '1.1 Undo the bolts.\n1.2 Lift it.',
    '1a. Undo the bolts.\n1b. Lift it.',
    '• Undo the bolts.\n• Lift it.',
    'a. Undo the bolts.\n  i. Start at the top.\n  ii. Keep them.\nb. Lift it.',
    'It weighs 20 kg.',
    'Note: It is heavy.',
  ])('keeps %j', async (lines) => {
    expect(await listStepTexts(`Steps\n1. Remove guard\n${lines}\n2. Clean it.`)).toEqual([
      `Remove guard\n${lines}`,
      'Clean it.',
    ]);
  });

  it('keeps an indented list that is numbered like the steps', async () => {
    expect(await listStepTexts('1. Remove it.\n   1. Undo it.\n   2. Lift it.\n2. Clean it.')).toEqual([
      'Remove it.\n1. Undo it.\n2. Lift it.',
      'Clean it.',
    ]);
  });

  it('keeps everything under a heading that is a step', async () => {
    const { steps } = await importText(
      '# Pump\n## About it\nIt is old.\n## Step 1: Drain\nChecks:\n- No drips\n## Step 2: Fill',
    );

    expect(steps).toEqual([
      { text: 'Drain\nChecks:\n• No drips', critical: false },
      { text: 'Fill', critical: false },
    ]);
  });

  it('makes a checklist of check boxes', async () => {
    expect((await importText('1. Inspect the belt.\n☐ Tension\n☐ Wear')).steps[0].checklist).toEqual([
      'Tension',
      'Wear',
    ]);
  });

  it('joins hard-wrapped lines', async () => {
    const text =
      '1. Close the suction valve and the discharge valve of the\nstandby pump, then hang a red tag on each of them.\nDocument both tag numbers.';

    expect(await listStepTexts(text)).toEqual([text.slice(3).replaceAll('\n', ' ')]);
  });
});

describe('sections', () => {
  it.each([
    [
      'restarted numbers',
      'Pump\nProcedure\nIsolation\n1. Stop it.\n2. Lock it.\nReturn to service\n1. Unlock it.',
    ],
    [
      'continued numbers',
      'Pump\nProcedure\nIsolation\n1. Stop it.\n2. Lock it.\n**Return to service**\n3. Unlock it.',
    ],
    [
      'three levels of numbers',
      '5.0 Procedure\n5.1 Isolation\n5.1.1 Stop it.\n5.1.2 Lock it.\n5.2 Return to service\n5.2.1 Unlock it.',
    ],
    [
      'lettered parts',
      'Procedure\nA. Isolation\n1. Stop it.\n2. Lock it.\nB. Return to service\n1. Unlock it.',
    ],
    [
      'headings above bullets',
      '# Pump\n## Isolation\n- Stop it.\n- Lock it.\n## Return to service\n- Unlock it.',
    ],
    ['labels above bullets', 'Pump\nIsolation:\n- Stop it.\n- Lock it.\nReturn to service:\n- Unlock it.'],
  ])('finds sections with %s', async (_, text) => {
    expect(await listSectionTitles(text)).toEqual(['Isolation', '', 'Return to service']);
  });

  it('keeps the condition of a list as its section title', async () => {
    expect(
      await listSectionTitles(
        'Steps\n1. Start it.\nIf the pump does not start after two tries:\n1. Call the supervisor.',
      ),
    ).toEqual(['', 'If the pump does not start after two tries']);
  });

  it('lists the old numbers when a renumbered step refers to one', async () => {
    const { unassignedText } = await importText(
      '1. Stop it.\n2. Lock it.\nRinsing\n1. Fill it.\n2. Repeat step 1.',
    );

    expect(unassignedText).toContain('mentioned in step 4.\nStep 3 was 1, 4 was 2.');
  });
});

describe('tables', () => {
  it.each([
    ['a number column', '| No. | Action |\n|-|-|\n| 1 | Stop the pump. |\n| 2 | Lock the switch. |'],
    ['no number column', '| Task | Done |\n|-|-|\n| Stop the pump. | |\n| Lock the switch. | |'],
    [
      'blank lines between rows',
      '# Pump\n\n| No. | Action |\n\n|-|-|\n\n| 1 | Stop the pump. |\n\n| 2 | Lock the switch. |',
    ],
    ['tabs between cells', 'Step\tDescription\tInitials\n1\tStop the pump.\t\n2\tLock the switch.\t'],
    [
      'HTML tags',
      '# Pump\n<table><tr><th>Step</th><th>Action</th></tr>\n<tr><td>1</td><td>Stop the pump.</td></tr><tr><td>2</td>\n<td>Lock the switch.</td></tr></table>',
    ],
  ])('reads a table with %s', async (_, text) => {
    expect(await listStepTexts(text)).toEqual(EXPECTED_TEXTS);
  });

  it('makes a safety note of a hazard cell, and a labelled line of another cell', async () => {
    const content = await importText(
      '| Job step | Hazards | Controls |\n|-|-|-|\n| Open the drain. | Hot oil | Stand aside. |',
    );

    expect(content).toMatchObject({
      steps: [{ text: 'Open the drain.\nControls: Stand aside.' }],
      safetyNotes: [{ level: 'warning', text: 'Hot oil', stepIndex: 0 }],
    });
  });

  it.each([
    '| No. | Description | Qty |\n|-|-|-|\n| 1 | Drain pan | 1 |',
    '| Problem | Action |\n|-|-|\n| Noise | Check the bearing. |',
    '| Rev | Description | Date |\n|-|-|-|\n| 1 | Add the lock. | 2020 |',
  ])('finds no steps in %j', async (table) => {
    expect(await listStepTexts(`${table}\n\nSteps\n1. Stop the pump.\n2. Lock the switch.`)).toEqual(
      EXPECTED_TEXTS,
    );
  });

  it('reads a table of energy sources', async () => {
    const { energySources } = await importText(
      '| Energy source | Location | Method | Check |\n|-|-|-|-|\n| Compressed air 90 psi | Valve V-2 | Close | Gauge at 0 |',
    );

    expect(energySources).toEqual([
      {
        type: 'pneumatic',
        labelNumber: 1,
        magnitude: 'Compressed air 90 psi',
        isolationPoint: 'Valve V-2',
        method: 'Close',
        verification: 'Gauge at 0',
      },
    ]);
  });
});
