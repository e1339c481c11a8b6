import type { SampleSop } from '../sample-sop';

export const AIR_RECEIVER_CHECK: SampleSop = {
  content: {
    code: 'INSP-002',
    title: 'Air receiver weekly check',
    documentType: 'inspection',
    categoryName: 'Utilities',
    tags: ['compressed air', 'weekly'],
    equipment: 'Air receiver AR-1',
    purpose: 'Find corrosion, leaks and trapped water before they weaken the receiver.',
    scope:
      'An outside check with the receiver in service. It does not replace the pressure vessel inspection.',
    ppe: ['Safety glasses', 'Hearing protection'],
    notes: [
      { level: 'warning', text: 'The receiver is under pressure. Do not tighten or loosen any fitting.' },
    ],
    steps: [
      {
        id: 'read-gauge',
        text: 'Read the pressure gauge on top of the receiver.',
        illustration: 'gaugeAtPressure',
        isCritical: true,
        checks: [{ text: 'Receiver pressure', reading: { unit: 'psi', minimum: 100, maximum: 125 } }],
      },
      {
        id: 'inspect-shell',
        text: 'Walk around the receiver and look at the shell, the welds and the feet.',
        checks: ['No dents, bulges or flaking rust', 'No air leak is heard'],
      },
      {
        id: 'inspect-safety-valve',
        text: 'Look at the safety valve without touching it.',
        checks: ['The seal wire is intact', 'The outlet is clear'],
      },
      {
        id: 'drain',
        text: 'Open the bottom drain a quarter turn until only air comes out, then close it.',
        note: { level: 'caution', text: 'Water and grit leave the drain at high speed. Stand to the side.' },
      },
      { id: 'report', text: 'Report any failed check to the shift supervisor before the end of the shift.' },
    ],
  },
  created: { daysAgo: 2, time: '10:02', by: 'Line Operator' },
  history: [{ daysAgo: 1, time: '11:18', by: 'Line Operator', type: 'submit' }],
};

export const EXTINGUISHER_INSPECTION: SampleSop = {
  content: {
    code: 'INSP-001',
    title: 'Fire extinguisher monthly inspection',
    documentType: 'inspection',
    categoryName: 'Site-wide',
    tags: ['fire', 'monthly'],
    equipment: 'ABC dry chemical extinguishers',
    purpose: 'Confirm that each extinguisher is in place, charged and undamaged.',
    scope: 'Portable stored-pressure extinguishers. The contractor does the yearly maintenance.',
    ppe: ['Safety glasses', 'Safety boots'],
    references: [{ title: 'Extinguisher location map, FP-01' }],
    steps: [
      {
        id: 'locate',
        text: 'Find the extinguisher at its marked place.',
        illustration: 'extinguisher',
        checks: ['It hangs on its bracket, with the label facing out', 'Nothing blocks the way to it'],
      },
      {
        id: 'inspect',
        text: 'Lift it off the bracket and look at every side.',
        checks: ['It feels full', 'No dents, rust or powder', 'The hose is whole and the nozzle is clear'],
        note: { level: 'notice', text: 'Do not squeeze the lever. Even a short discharge needs a recharge.' },
      },
      {
        id: 'read-gauge',
        text: 'Look at the pin and read the gauge.',
        isCritical: true,
        checks: ['The pin and its seal are in place', 'The needle is in the green band'],
      },
      { id: 'sign', text: 'Hang it back up, then write the date and your initials on its tag.' },
    ],
  },
  created: { daysAgo: 200, time: '14:00', by: 'Safety Lead' },
  history: [
    { daysAgo: 200, time: '14:45', by: 'Safety Lead', type: 'submit' },
    { daysAgo: 199, time: '07:35', by: 'Shift Supervisor', type: 'approve' },
    { daysAgo: 44, time: '08:15', by: 'Line Operator', type: 'completeRun' },
    {
      daysAgo: 14,
      time: '08:22',
      by: 'Line Operator',
      type: 'stopRun',
      failedStepId: 'read-gauge',
      reason: 'The needle is in the red at dock door 2. Swapped it for a spare.',
    },
  ],
};
