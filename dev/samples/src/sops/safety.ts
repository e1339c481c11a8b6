import type { SampleSop } from '../sample-sop';

export const BATTERY_SPILL_RESPONSE: SampleSop = {
  content: {
    code: 'SAF-001',
    title: 'Battery spill response',
    documentType: 'safety',
    categoryName: 'Warehouse',
    tags: ['spill', 'forklift'],
    equipment: 'Forklift charging station',
    purpose: 'Contain and neutralize spilled battery acid without injury.',
    scope:
      'Spills of up to 1 quart from lead-acid batteries. For more, clear the area and call the site emergency number.',
    ppe: ['Chemical goggles', 'Face shield', 'Chemical gloves', 'Acid-resistant apron', 'Rubber boots'],
    notes: [
      {
        level: 'warning',
        text: 'Sulfuric acid burns skin and eyes. After any contact, rinse for at least 15 minutes and get medical help.',
      },
      { level: 'warning', text: 'Charging batteries give off hydrogen. Keep sparks and flames away.' },
    ],
    references: [{ title: 'Safety data sheet, battery electrolyte' }],
    steps: [
      {
        id: 'secure',
        sectionTitle: 'Make safe',
        text: 'Send everyone out of the charging area and put out the cones.',
      },
      {
        id: 'switch-off',
        text: 'Turn off the chargers at the wall switch by the door. Leave the exhaust fan on.',
      },
      {
        id: 'contain',
        sectionTitle: 'Clean up',
        text: 'Put on the PPE from the spill kit, then ring the spill with absorbent socks.',
        isCritical: true,
        checks: ['No acid can reach the floor drain'],
      },
      {
        id: 'neutralize',
        text: 'Cover the spill with neutralizer, from the edge inward, until it stops fizzing.',
      },
      {
        id: 'test',
        text: 'Test the residue with pH paper.',
        isCritical: true,
        checks: [{ text: 'Acidity of the residue', reading: { unit: 'pH', minimum: 6, maximum: 8 } }],
      },
      { id: 'collect', text: 'Scoop the residue into the hazardous waste pail, close it and label it.' },
      { id: 'report', text: 'Tag the battery out of service, wash your hands and tell the safety lead.' },
    ],
  },
  created: { daysAgo: 19, time: '10:00', by: 'Safety Lead' },
  history: [
    { daysAgo: 18, time: '11:30', by: 'Safety Lead', type: 'submit' },
    {
      daysAgo: 17,
      time: '08:02',
      by: 'Shift Supervisor',
      type: 'comment',
      text: 'The kit now has pH paper.',
    },
    { daysAgo: 17, time: '08:04', by: 'Shift Supervisor', type: 'approve' },
    {
      daysAgo: 12,
      time: '13:40',
      by: 'Line Operator',
      type: 'completeRun',
      problem: 'The spill kit has only one absorbent sock left.',
    },
  ],
};

/** Has no PPE yet, so it cannot be submitted. */
export const EYEWASH_TEST: SampleSop = {
  content: {
    code: 'SAF-002',
    title: 'Eyewash station weekly flush',
    documentType: 'safety',
    categoryName: 'Site-wide',
    tags: ['weekly'],
    equipment: 'Plumbed eyewash stations',
    purpose: 'Flush out stale water and confirm that each station works.',
    scope: '',
    ppe: [],
    steps: [
      { id: 'access', text: 'Check that nothing blocks the way to the station.' },
      {
        id: 'activate',
        text: 'Push the paddle and let go of it.',
        checks: ['Water flows within 1 second and stays on', 'Both streams reach the same height'],
      },
      { id: 'flush', text: 'Let the water run for 3 minutes, then shut it off and refit the dust caps.' },
    ],
  },
  created: { daysAgo: 3, time: '15:48', by: 'Maintenance Tech' },
  history: [],
};
