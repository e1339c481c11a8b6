import type { SampleContent, SampleSop } from '../sample-sop';

export const BELT_TENSIONING: SampleSop = {
  content: {
    code: 'MNT-001',
    title: 'Conveyor belt tensioning',
    documentType: 'maintenance',
    categoryName: 'Production',
    tags: ['conveyor'],
    equipment: 'Case conveyor C-2',
    purpose: 'Stop the belt from slipping on the drive pulley without overloading the bearings.',
    scope: 'The screw take-up at the tail of C-2.',
    ppe: ['Safety glasses', 'Work gloves'],
    notes: [{ level: 'warning', text: 'The tail pulley can pull in a hand. Never adjust a moving belt.' }],
    steps: [
      {
        id: 'lock-out',
        text: 'Run the belt empty, stop it, and lock out disconnect DS-31.',
        isCritical: true,
        checks: ['The conveyor does not start'],
      },
      { id: 'loosen', text: 'Remove the tail guard and loosen the lock nut on each take-up screw.' },
      { id: 'tighten', text: 'Tighten both take-up screws as needed.', illustration: 'conveyor' },
      { id: 'refit', text: 'Tighten the lock nuts, refit the guard and remove your lock.' },
      {
        id: 'test',
        text: 'Check that everyone is clear, then run the belt for 5 minutes.',
        checks: ['The belt stays centered'],
      },
    ],
  },
  created: { daysAgo: 7, time: '13:30', by: 'Maintenance Tech' },
  history: [
    { daysAgo: 7, time: '14:12', by: 'Maintenance Tech', type: 'submit' },
    {
      daysAgo: 5,
      time: '09:05',
      by: 'Shift Supervisor',
      type: 'return',
      reason: 'Step 3 says “as needed”. Give the turns per side and the sag that we are aiming for.',
    },
  ],
};

const FILTER_CHANGE_FIRST_SUBMISSION: SampleContent = {
  code: 'MNT-002',
  title:
    'Replacing the return-line filter on the hydraulic power unit of the 200-ton stamping press PR-4 after a high-delta alarm',
  documentType: 'maintenance',
  categoryName: 'Press shop',
  tags: ['hydraulics', 'filter'],
  equipment: 'Hydraulic power unit HPU-4',
  purpose: 'Replace a clogged filter before it bypasses and sends dirty oil back to the tank.',
  scope: 'The spin-on return filter only. The pressure filter has its own procedure.',
  ppe: ['Safety glasses', 'Chemical gloves', 'Safety boots'],
  notes: [
    { level: 'warning', text: 'Oil from a pinhole leak can pierce skin. Never feel for a leak by hand.' },
  ],
  references: [{ title: 'HPU-4 parts list, sheet 2' }],
  steps: [
    {
      id: 'lock-out',
      text: 'Lower the ram onto its safety blocks and lock out disconnect DS-40.',
      isCritical: true,
      checks: ['The pump does not start'],
    },
    {
      id: 'remove',
      text: 'Put a drip tray under the filter and unscrew it.',
      illustration: 'hydraulicFilter',
      checks: ['The old gasket came off with the filter'],
      note: { level: 'caution', text: 'The oil can be as hot as 140 °F.' },
    },
    { id: 'fit', text: 'Oil the gasket of a new 10 µm filter and screw it on tight.' },
    { id: 'restore', text: 'Check that everyone is clear, remove your lock and run the pump for 2 minutes.' },
    {
      id: 'inspect',
      text: 'Look at the filter and the tank.',
      checks: ['No oil at the gasket', 'The level is between the marks'],
    },
  ],
};

const FILTER_CHANGE_SECOND_SUBMISSION: SampleContent = {
  ...FILTER_CHANGE_FIRST_SUBMISSION,
  steps: FILTER_CHANGE_FIRST_SUBMISSION.steps.flatMap((step) => {
    if (step.id === 'fit') {
      return { ...step, text: 'Oil the gasket of a new 10 µm filter and screw it on 3/4 turn past contact.' };
    }
    if (step.id !== 'lock-out') return step;
    return [
      step,
      {
        id: 'bleed',
        text: 'Open accumulator dump valve HV-8 until the gauge reads 0 psi. Close it when the new filter is on.',
        illustration: 'gaugeAtZero',
        isCritical: true,
        checks: ['Gauge holds at 0 psi for 1 min'],
      },
    ];
  }),
};

export const FILTER_CHANGE: SampleSop = {
  content: FILTER_CHANGE_FIRST_SUBMISSION,
  created: { daysAgo: 12, time: '07:50', by: 'Maintenance Tech' },
  history: [
    { daysAgo: 12, time: '09:10', by: 'Maintenance Tech', type: 'submit' },
    {
      daysAgo: 11,
      time: '13:44',
      by: 'Safety Lead',
      type: 'return',
      reason:
        'The accumulator stays charged after lockout. Add a step to dump it, and say how tight the filter goes.',
    },
    {
      daysAgo: 4,
      time: '10:20',
      by: 'Maintenance Tech',
      type: 'edit',
      content: FILTER_CHANGE_SECOND_SUBMISSION,
    },
    { daysAgo: 4, time: '10:52', by: 'Maintenance Tech', type: 'submit' },
    {
      daysAgo: 4,
      time: '10:55',
      by: 'Maintenance Tech',
      type: 'comment',
      text: 'Tried it on the press. The gauge takes about 20 seconds to reach 0.',
    },
  ],
};

export const FILM_CHANGE: SampleSop = {
  content: {
    code: 'MNT-003',
    title: 'Pallet wrapper film change',
    documentType: 'maintenance',
    categoryName: 'Warehouse',
    tags: [],
    equipment: 'Pallet wrapper W-1',
    purpose: 'Load a new roll of stretch film.',
    scope: '',
    ppe: ['Work gloves'],
    steps: [
      { id: 'lower', text: 'Lower the film carriage fully and turn off the main switch.' },
      { id: 'load', text: 'Lift off the empty core and fit the new roll.' },
    ],
  },
  created: { daysAgo: 22, time: '15:25', by: 'Maintenance Tech' },
  history: [{ daysAgo: 10, time: '08:05', by: 'Maintenance Tech', type: 'delete' }],
};
