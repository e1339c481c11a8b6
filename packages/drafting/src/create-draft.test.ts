import { generatedContentSchema } from '@sop/domain';
import { describe, expect, it } from 'vitest';

import { createDraftFromAnswers } from './create-draft';

describe('createDraftFromAnswers', () => {
  it('fills every field from a spoken interview', () => {
    const content = createDraftFromAnswers({
      purpose: 'uh this is for clearing a jam on baler b two so nobody gets crushed',
      scope: 'okay all shifts but not contractors',
      equipment: "it's the baler b two",
      hazards: 'the ram can kill you and the wire is sharp',
      ppe: 'leather gloves and glasses no rings',
      energySources: 'two oh eight volts at disconnect d s seven',
      steps: 'hit stop then lock out d s seven then pull out the jam',
      verification: 'try the start button',
      restoration: 'take your lock off',
    });

    expect(generatedContentSchema.parse(content)).toEqual({
      title: 'Clearing a jam on baler B-2',
      purpose: 'This is for clearing a jam on baler B-2 so nobody gets crushed.',
      scope: 'All shifts but not contractors.',
      equipment: 'Baler B-2',
      ppe: ['Leather gloves', 'Glasses'],
      isPpeNotRequired: false,
      safetyNotes: [
        { level: 'danger', text: 'The ram can kill you.' },
        { level: 'warning', text: 'The wire is sharp.' },
        { level: 'warning', text: 'No rings.' },
      ],
      energySources: [
        {
          type: 'electrical',
          magnitude: '208 V',
          isolationPoint: 'Disconnect DS-7',
          method: '',
          verification: '',
        },
      ],
      steps: [
        { text: 'Hit stop.', critical: false },
        { text: 'Lock out DS-7.', critical: true },
        { text: 'Try the start button.', critical: true, sectionTitle: 'Verification' },
        { text: 'Pull out the jam.', critical: false, sectionTitle: 'Doing the work' },
        { text: 'Take your lock off.', critical: true, sectionTitle: 'Restoring to service' },
      ],
    });
  });

  it('invents nothing when there are no answers', () => {
    expect(createDraftFromAnswers({})).toMatchObject({
      title: '',
      ppe: [],
      steps: [],
      safetyNotes: [],
      isPpeNotRequired: false,
    });
  });

  it('uses the equipment as the title when there is no purpose', () => {
    expect(createDraftFromAnswers({ equipment: 'chiller c h one' }).title).toBe('Chiller CH-1');
  });

  it('keeps a language that it does not know verbatim', () => {
    expect(createDraftFromAnswers({ steps: 'Cierre la válvula V-2.' }).steps[0].text).toBe(
      'Cierre la válvula V-2.',
    );
  });
});
