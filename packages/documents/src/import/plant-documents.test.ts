import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { importDocument } from './import-document';

const STEPS = '\nProcedure\n1. Stop the pump.\n2. Drain the casing.';
const STEP_TEXTS = ['Stop the pump.', 'Drain the casing.'];

function importText(text) {
  return importDocument({ fileName: '', bytes: strToU8(text) });
}

async function listStepTexts(text) {
  return (await importText(text)).steps.map((step) => step.text);
}

describe('PPE forms', () => {
  it.each([
    ['boxes below the names', '| Goggles | Gloves | Hard hat |\n| ☒ | ☐ | ☒ |'],
    ['crosses above the names', '| X | | X |\n| Goggles | Gloves | Hard hat |'],
    ['crosses beside the names', '| Goggles | X | Gloves | |\n| Apron | | Hard hat | X |'],
    ['Yes and No columns', '| Item | Yes | No |\n| Goggles | X | |\n| Gloves | | X |\n| Hard hat | X | |'],
    ['an empty cell', '| Item | Required |\n| Goggles | ✓ |\n| Gloves | |\n| Hard hat | ✓ |'],
    ['Yes and No boxes', '| Goggles | ☒ Yes ☐ No |\n| Gloves | ☐ Yes ☒ No |\n| Hard hat | ☒ Yes ☐ No |'],
    ['a forbidden column', '| Required | Not permitted |\n| Goggles | Gloves |\n| Hard hat | Open shoes |'],
    ['a remark', '| Goggles | Always |\n| Gloves | Rotating parts, do not wear |\n| Hard hat | Always |'],
    ['ticks among boxes', '✓ Goggles\n☐ Gloves\n✓ Hard hat'],
    ['a crossed item', '✓ Goggles\n✗ Gloves\n✓ Hard hat'],
    ['labelled lines', 'Required: goggles, hard hat\nProhibited: gloves'],
  ])('takes only the required items from a form with %s', async (_layout, lines) => {
    expect((await importText(`Pump\nPPE\n${lines}${STEPS}`)).ppe).toEqual(['Goggles', 'Hard hat']);
  });

  it('takes an unfamiliar item from a table of PPE', async () => {
    const table = '| Item | When |\n| Goggles | Always |\n| Life jacket | Always |\n| Hard hat | Always |';

    expect((await importText(`PPE\n${table}${STEPS}`)).ppe).toEqual(['Goggles', 'Life jacket', 'Hard hat']);
  });

  it('reads the line between a PPE heading and the first step as PPE', async () => {
    expect((await importText('Pump\nPPE\nGoggles\n1. Stop the pump.\n2. Drain the casing.')).ppe).toEqual([
      'Goggles',
    ]);
  });

  it('ends a numbered PPE subsection at the next item of its level', async () => {
    const outline =
      '1.0 PURPOSE\nTo drain.\n2.0 SAFETY\n2.1 Required PPE\n2.1.1 Goggles\n2.2 Acid burns skin.';

    expect(await importText(outline + STEPS)).toMatchObject({
      ppe: ['Goggles'],
      safetyNotes: [{ text: 'Acid burns skin.' }],
    });
  });
});

describe('prohibitions', () => {
  it.each([
    'Forbidden\n1. Smoke in the bay.\n2. Use a phone.',
    'Under no circumstances:\n1. Smoke in the bay.\n2. Use a phone.',
    'Operators should not:\n- Smoke in the bay.\n- Use a phone.',
    'things you should never do\n- Smoke in the bay.\n- Use a phone.',
    "| Do | Don't |\n| Open the door. | 1. Smoke in the bay. |",
  ])('makes a safety note and no step of %j', async (lines) => {
    const { steps, safetyNotes } = await importText(`Pump${STEPS}\n${lines}`);

    expect(steps.map((step) => step.text)).toEqual(STEP_TEXTS);
    expect(safetyNotes.at(-1).text).toMatch(/^.+\n.*Smoke in the bay/);
  });
});

describe('hard-wrapped text', () => {
  it.each([
    ['3.1 Measure the biocide. The dose for both cells is', '5.0 litres.'],
    ['3.1 Start the pump. The glycol loop must stay above', '-5 C while it runs.'],
    ['3.1 HOLD THE LINING FOR 4 HOURS, THEN RAISE IT TO A MAX OF', '1800 F.'],
    ['3.1 INSPECT THE LINING FOR CRACKS AND REPORT', '    THEM TO THE SUPERVISOR.'],
  ])('continues %j with %j', async (line, nextLine) => {
    const text = `3. Method\n${line}\n${nextLine}\n3.2 Close the lid.\n4. Records\nSign the log.`;

    expect(await listStepTexts(text)).toEqual([`${line.slice(4)} ${nextLine.trim()}`, 'Close the lid.']);
  });

  it('reads a repeated page header as a header', async () => {
    const formatHeader = (page) => `SOP NO. MS-44     REV. C     PAGE ${page} OF 2`;

    const content = await importText(
      `${formatHeader(1)}\nPUMP\n1. Stop the pump.\n${formatHeader(2)}\n2. Drain the casing.`,
    );

    expect(content).toMatchObject({ title: 'PUMP', documentNumber: 'MS-44', revisionLabel: 'C' });
    expect(content.steps).toEqual(STEP_TEXTS.map((text) => ({ text, critical: false })));
  });

  it('removes the quote signs of an email and keeps a comparison', async () => {
    const email =
      'Sam wrote:\n> 1. Stop the pump.\n> 2. Wait until the gauge reads, in bar, a value of\n> > 5 bar.';

    expect(await listStepTexts(email)).toEqual([
      'Stop the pump.',
      'Wait until the gauge reads, in bar, a value of > 5 bar.',
    ]);
  });
});

describe('templates', () => {
  it('opens no section at an entry of a typed table of contents', async () => {
    const text = `Pump\nContents\n1.0\tPURPOSE\t2\n2.0\tSAFETY\t3\n1.0 PURPOSE\nTo drain.${STEPS}`;

    expect(await importText(text)).toMatchObject({ purpose: 'To drain.', safetyNotes: [] });
  });

  it.each([
    'Acme Paper Mill\nDraining the pump',
    'JOB SAFETY ANALYSIS\n| Job/Task: | Draining the pump | JSA No.: | JSA-31 |',
    '| Task | Draining the pump |\n| PPE | Goggles |',
  ])('finds the title in %j', async (start) => {
    expect((await importText(start + STEPS)).title).toBe('Draining the pump');
  });

  it('reads the rows of an inspection checklist as steps', async () => {
    const table = '| Item | OK | Not OK |\n| Hook latch closes | ☐ | ☐ |\n| Rope free of kinks | ☐ | ☐ |';

    expect(await listStepTexts(table)).toEqual(['Hook latch closes', 'Rope free of kinks']);
  });

  it('reads the rows of a "What | How" table as steps, without the signature', async () => {
    const table = '| What | How |\n| Chock the wheels | Both sides |\n| Approved by: Ann | |';

    expect(await listStepTexts(table)).toEqual(['Chock the wheels\nHow: Both sides']);
  });

  it('reads the rows of a "Who | Does what" table as steps', async () => {
    const table = '| Who | Does what |\n| Operator | 1. Closes the valve. |\n| Helper | 2. Holds the hose. |';

    expect(await listStepTexts(table)).toEqual([
      'Closes the valve.\nWho: Operator',
      'Holds the hose.\nWho: Helper',
    ]);
  });

  it('makes no safety note of a risk rating', async () => {
    const table = '| Step | Hazard | Residual risk |\n| Climb the ladder | Fall | Low |';

    expect((await importText(table)).safetyNotes.map((note) => note.text)).toEqual(['Fall']);
  });

  it('keeps the numbers of "2-way" and "3-way"', async () => {
    expect((await importText(`Pump\nParts\n2-way valve\n3-way valve${STEPS}`)).unassignedText).toBe(
      'Parts\n2-way valve\n3-way valve',
    );
  });
});
