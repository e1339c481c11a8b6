import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { importDocument } from '../import-document';

const STEPS = '\nProcedure\n1. Stop the pump.\n2. Drain the casing.';

function importText(text, fileName = '') {
  return importDocument({ fileName, bytes: strToU8(text) });
}

describe('title and document control', () => {
  it.each([
    'Pump P-3 seal change',
    '# Pump P-3 seal change',
    'Acme Pumps Inc\nStandard Operating Procedure\nPump P-3 seal change',
    'North Plant\nTitle: Pump P-3 seal change',
    'From: Ann\nSubject: RE: FW: Pump P-3 seal change\n\nHi Bob,',
    'Fwd: [EXTERNAL] Re: Pump P-3 seal change',
    'Pump P-3 seal change\nSOP No. 4.12',
    'Title: Pump P-3 seal change     Date: 2024-01-05',
    '| Title | Pump P-3 seal change |\n|-|-|\n| Owner | Ann |\n',
    '---\ntitle: "Pump P-3 seal change"\n---\n## Purpose\nTo stop leaks.',
  ])('finds the title in %j', async (start) => {
    expect((await importText(start + STEPS, 'a.md')).title).toBe('Pump P-3 seal change');
  });

  it('uses the file name when the text has no title', async () => {
    expect((await importText(STEPS, 'seal_change.txt')).title).toBe('seal change');
  });

  it.each([
    'Document No: MNT-014\nRevision: C',
    'Doc. No. MNT-014    Rev. C    Page 1 of 2',
    'SOP #: MNT-014 | Rev C',
    'STANDARD OPERATING PROCEDURE\nSOP No.: MNT-014     Revision: C',
    'DOCUMENT NUMBER: MNT-014\nRevision date: 2024-01-05\nVERSION: C',
    'Supersedes: Doc No. MNT-009 Rev B\nMNT-014\nRev C',
    '| Doc No. | MNT-014 | Rev | C |',
    '| Doc No. | Rev | Date |\n| MNT-014 | C | 2024-01-05 |',
  ])('finds the number and the revision in %j', async (lines) => {
    expect(await importText(`Seal change\n${lines}${STEPS}`)).toMatchObject({
      documentNumber: 'MNT-014',
      revisionLabel: 'C',
    });
  });

  it.each([
    'SOP 4.12\nSeal change',
    'Seal change\nSOP 4.12',
    'Seal change\nSOP 4.12   Rev C',
    'Seal change\n| SOP 4.12 | Rev C |',
  ])('reads "SOP 4.12" as the number and not the title in %j', async (lines) => {
    expect(await importText(lines + STEPS)).toMatchObject({
      title: 'Seal change',
      documentNumber: 'SOP 4.12',
    });
  });

  it.each(['SOP 4.12 - Seal change', 'Seal change (SOP 4.12)'])(
    'finds the number in the title %j',
    async (title) => {
      expect((await importText(title + STEPS)).documentNumber).toBe('SOP 4.12');
    },
  );

  it.each(['See SOP 4.12', 'This follows SOP 4.12.', 'SOP 4.12 covers the lockout.', 'Related: SOP 4.12'])(
    'takes neither the number nor the title from %j',
    async (line) => {
      expect(await importText(`Seal change\n${line}${STEPS}`)).toMatchObject({
        title: 'Seal change',
        documentNumber: '',
      });
    },
  );

  it('takes no number or revision from a reference', async () => {
    expect(await importText(`Seal change\nReferences\n- Doc No. MNT-009 Rev B${STEPS}`)).toMatchObject({
      documentNumber: '',
      revisionLabel: '',
    });
  });

  it.each([
    'Purpose\nTo stop leaks.\nScope\nAll pumps.',
    'Objective: To stop leaks.\nScope: All pumps.',
    '1. Purpose: To stop leaks.\n2. Scope: All pumps.',
    '1.0 PURPOSE\n1.1 To stop leaks.\n2.0 SCOPE\n2.1 All pumps.',
  ])('finds the purpose and the scope in %j', async (lines) => {
    expect(await importText(lines + STEPS)).toMatchObject({
      purpose: 'To stop leaks.',
      scope: 'All pumps.',
      unassignedText: '',
    });
  });

  it('keeps an unknown section under its heading', async () => {
    expect(
      (await importText(`# Pump\n## Waste\nOil goes in drum 4.\n##${STEPS.replace('\n', ' ')}`))
        .unassignedText,
    ).toBe('Waste\nOil goes in drum 4.');
  });
});

describe('PPE', () => {
  it.each([
    'PPE\n- Safety glasses\n- Hard hat',
    'PPE: safety glasses, hard hat',
    'Personal Protective Equipment (PPE)\nSafety glasses and hard hat',
    'PPE\nAlways wear safety glasses and a hard hat.',
    'PPE\n1. Wear safety glasses.\n2. Wear a hard hat.',
    'PPE\n☒ Safety glasses ☐ Gloves ☒ Hard hat',
    'PPE\nSafety glasses [X] Gloves [ ] Hard hat [X]',
    'PPE\n| Safety glasses | ☒ |\n| Gloves | ☐ |\n| Hard hat | ☒ |',
    'PPE\n| Item | Required |\n| Safety glasses | Yes |\n| Gloves | No |\n| Hard hat | Yes |',
    'PPE\nEyes:\n- Safety glasses\nHead:\n- Hard hat',
    'Safety\nSafety glasses and a hard hat must be worn.',
    'Tools\n1. Wrench\n2. Safety glasses\n3. Hard hat',
  ])('finds it in %j', async (lines) => {
    expect((await importText(`Pump\n${lines}${STEPS}`)).ppe).toEqual(['Safety glasses', 'Hard hat']);
  });

  describe.each(['PPE', 'Safety'])('under %s', (heading) => {
    it.each([
      '- Do not wear gloves',
      'Don’t wear gloves.',
      'NEVER WEAR GLOVES',
      '- No gloves',
      'Gloves must not be worn.',
      '- Gloves (not required)',
      'Do not wear:\n- Gloves',
      'Do not wear any of these near the spindle:\n- Gloves',
      'Remove gloves before you start.',
      'WARNING: Gloves can catch in the spindle.',
      'Wearing gloves is dangerous.',
    ])('takes none from %j', async (lines) => {
      expect((await importText(`Lathe\n${heading}\nWear safety glasses.\n${lines}${STEPS}`)).ppe).toEqual([
        'Safety glasses',
      ]);
    });
  });

  it.each([
    'Do not wear gloves',
    'No gloves',
    'NO loose clothing or jewelry',
    'Gloves must not be worn.',
    'Gloves are prohibited near the spindle.',
    'Remove rings and watches.',
    'Safety glasses, no contact lenses',
    'Wear safety glasses, but do not wear gloves.',
  ])('makes a warning of the prohibition %j', async (text) => {
    expect(await importText(`Lathe\nPPE\n- Hard hat\n- ${text}${STEPS}`)).toMatchObject({
      safetyNotes: [{ level: 'warning', text }],
      unassignedText: '',
    });
  });

  it.each([
    'Gloves (not required)',
    'No respirator needed',
    'No special PPE',
    'You do not need gloves.',
    'Nitrile gloves (not latex)',
  ])('makes no warning of %j', async (text) => {
    expect((await importText(`Lathe\nPPE\n- Hard hat\n- ${text}${STEPS}`)).safetyNotes).toEqual([]);
  });

  it('makes a warning of a prohibition on the line of the label', async () => {
    expect(await importText(`Lathe\nPPE: safety glasses, no gloves${STEPS}`)).toMatchObject({
      ppe: ['Safety glasses'],
      safetyNotes: [{ text: 'safety glasses, no gloves' }],
    });
  });

  it('takes only the affirmative part of a sentence', async () => {
    expect((await importText(`PPE: Wear safety glasses, but do not wear gloves.${STEPS}`)).ppe).toEqual([
      'Safety glasses',
    ]);
  });

  it('reads "None" as no PPE required', async () => {
    expect(await importText(`PPE: None${STEPS}`)).toMatchObject({ ppe: [], isPpeNotRequired: true });
  });
});

describe('safety notes', () => {
  it.each([
    ['DANGER: It is live.', 'danger'],
    ['Warning - It is live.', 'warning'],
    ['⚠️ CAUTION! It is live.', 'caution'],
    ['NOTICE\nIt is live.', 'notice'],
    ['**Warning:** It is live.', 'warning'],
    ['\n> [!CAUTION]\n> It is live.\n', 'caution'],
    ['\n!!! danger\n\n    It is live.\n', 'danger'],
    ['{% hint style="warning" %}\nIt is live.\n{% endhint %}', 'warning'],
    ['\n### Warning\nIt is live.', 'warning'],
  ])('gives %j its level and the step after it', async (lines, level) => {
    const { safetyNotes } = await importText(`1. Stop the pump.\n${lines}\n\n2. Open the box.`, 'a.md');

    expect(safetyNotes).toEqual([{ level, text: 'It is live.', stepIndex: 1 }]);
  });

  it.each(['\n   WARNING: It is hot.', ' WARNING: It is hot.', '\nWARNING: The casing is hot.'])(
    'gives %j to the step before it',
    async (note) => {
      const { safetyNotes } = await importText(`1. Drain the casing.${note}\n2. Sign the log.`);

      expect(safetyNotes).toMatchObject([{ stepIndex: 0 }]);
    },
  );

  it('makes a general note of each item in a safety section', async () => {
    const { safetyNotes } = await importText(`Cautions\n- Oil is slippery.\n- Edges are sharp.${STEPS}`);

    expect(safetyNotes).toEqual([
      { level: 'caution', text: 'Oil is slippery.' },
      { level: 'caution', text: 'Edges are sharp.' },
    ]);
  });

  it('makes a general note of each row of a hazard table', async () => {
    const { safetyNotes } = await importText(`Pump\n| Hazard | Control |\n| Hot oil | Let it cool |${STEPS}`);

    expect(safetyNotes).toEqual([{ level: 'warning', text: 'Hot oil\nControl: Let it cool' }]);
  });

  it('reads a note in a box of asterisks', async () => {
    const { safetyNotes } = await importText(
      `Pump\n*****\n* DANGER: Purge it before *\n* each start.  *\n*****${STEPS}`,
    );

    expect(safetyNotes).toEqual([{ level: 'danger', text: 'Purge it before each start.' }]);
  });

  it('keeps forbidden actions with the line that forbids them', async () => {
    expect(
      (await importText(`Safety\nNever:\n- Run it dry\n- Lift it alone${STEPS}`)).safetyNotes,
    ).toMatchObject([{ text: 'Never:\n• Run it dry\n• Lift it alone' }]);
  });

  it.each(['Danger tags are red.', 'Warning lights stay on.', 'Note: It is loud.'])(
    'makes no note of %j',
    async (line) => {
      expect((await importText(`1. Stop the pump.\n${line}\n2. Open the box.`)).safetyNotes).toEqual([]);
    },
  );
});

describe('Markdown text', () => {
  it.each([
    ['Cut 2*3*4 cm.', 'Cut 2*3*4 cm.'],
    ['Wait ~5 min or ~10 min.', 'Wait ~5 min or ~10 min.'],
    ['Reach 10<sup>-3</sup> mbar of N<sub>2</sub>.', 'Reach 10⁻³ mbar of N₂.'],
    ['Add &frac12; cup at 5&nbsp;&deg;C.', 'Add ½ cup at 5 °C.'],
    ['Write <tag number> on it.', 'Write <tag number> on it.'],
    ['Use ~~40~~ 60 Nm.', 'Use [struck out: 40] 60 Nm.'],
    ['Read the [SDS](https://example.com/sds).', 'Read the SDS (https://example.com/sds).'],
  ])('reads %j', async (markdown, expectedText) => {
    expect((await importText(`1. ${markdown}`, 'a.md')).steps[0].text).toBe(expectedText);
  });
});
