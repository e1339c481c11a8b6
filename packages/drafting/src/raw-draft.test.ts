import { describe, expect, it } from 'vitest';

import { createRawDraft } from './raw-draft';

describe('createRawDraft', () => {
  it('makes each line of the transcript a verbatim step', () => {
    const { steps } = createRawDraft({
      steps: 'um stop it then wait two minutes\n\nlock it',
      verification: 'try it',
    });

    expect(steps).toEqual([
      { text: 'um stop it then wait two minutes', critical: false },
      { text: 'lock it', critical: false },
      { text: 'try it', critical: false, sectionTitle: 'Verification' },
    ]);
  });

  it('keeps the other answers verbatim, and the PPE answer out of the PPE list', () => {
    const content = createRawDraft({
      purpose: 'uh belt change',
      scope: 'line two',
      equipment: 'fan e f one',
      hazards: 'pinch points',
      ppe: 'no gloves',
      energySources: 'four eighty',
    });

    expect(content).toMatchObject({
      purpose: 'uh belt change',
      scope: 'line two',
      equipment: 'fan e f one',
      ppe: [],
    });
    expect(content.safetyNotes.map((note) => note.text)).toEqual([
      'pinch points',
      'PPE: no gloves',
      'Energy sources: four eighty',
    ]);
  });

  it('leaves the title empty rather than cutting a long purpose', () => {
    expect(createRawDraft({ purpose: 'word '.repeat(40) }).title).toBe('');
  });
});
