import type { SampleContent, SampleSop } from '../sample-sop';

const COOLING_LOOP_REVISION_1: SampleContent = {
  code: 'OPS-002',
  title: 'Cooling loop startup',
  documentType: 'startup_shutdown',
  categoryName: 'Utilities',
  tags: ['pump', 'cooling water'],
  equipment: 'Cooling water pump P-7',
  purpose: 'Start the press cooling loop without water hammer or a dry pump.',
  scope: 'Startup after a weekend or a planned stop, with the loop already filled.',
  ppe: ['Safety glasses', 'Hearing protection'],
  references: [{ title: 'Drawing PID-107, cooling loop' }],
  steps: [
    {
      id: 'inspect',
      sectionTitle: 'Prepare',
      text: 'Walk around P-7 and check that it is ready to run.',
      illustration: 'coolingPump',
      checks: [
        'No locks or tags are on the pump',
        'The coupling guard is on',
        'The tank is at least half full',
      ],
    },
    {
      id: 'line-up',
      text: 'Open suction valve V-71 fully and close discharge valve V-72.',
      illustration: 'valve',
    },
    {
      id: 'vent',
      text: 'Open the casing vent until water runs without bubbles, then close it.',
      isCritical: true,
    },
    {
      id: 'start',
      sectionTitle: 'Start',
      text: 'Press START at the local station.',
      illustration: 'controlStation',
    },
    {
      id: 'open-discharge',
      text: 'Open V-72 evenly over 30 seconds.',
      note: { level: 'notice', text: 'The pump overheats if V-72 stays closed for more than 1 minute.' },
    },
    {
      id: 'read-gauge',
      text: 'Read the discharge gauge.',
      illustration: 'gaugeAtPressure',
      checks: ['Pressure is between 45 and 60 psi', 'No leak at the seal'],
    },
  ],
};

const COOLING_LOOP_REVISION_2: SampleContent = {
  ...COOLING_LOOP_REVISION_1,
  steps: [
    ...COOLING_LOOP_REVISION_1.steps,
    {
      id: 'start-fan',
      text: 'When the return water reaches 85 °F, set the switch of tower fan CT-1 to AUTO.',
    },
  ],
};

export const COOLING_LOOP_STARTUP: SampleSop = {
  content: COOLING_LOOP_REVISION_1,
  created: { daysAgo: 150, time: '06:30', by: 'Line Operator' },
  history: [
    { daysAgo: 150, time: '08:10', by: 'Line Operator', type: 'submit' },
    { daysAgo: 149, time: '12:40', by: 'Shift Supervisor', type: 'approve' },
    { daysAgo: 2, time: '05:55', by: 'Line Operator', type: 'completeRun' },
    { daysAgo: 1, time: '09:15', by: 'Maintenance Tech', type: 'revise', content: COOLING_LOOP_REVISION_2 },
  ],
};

export const PARTS_WASHER_SHUTDOWN: SampleSop = {
  content: {
    code: 'OPS-001',
    title: 'Parts washer PW-1 shutdown',
    documentType: 'startup_shutdown',
    categoryName: 'Press shop',
    tags: ['daily'],
    equipment: 'Heated parts washer PW-1',
    purpose: 'Leave the washer safe at the end of the last shift.',
    scope: 'Daily shutdown. It does not make the washer safe for maintenance.',
    ppe: ['Face shield', 'Chemical gloves'],
    steps: [
      { id: 'stop', text: 'Let the cycle finish, then set the heater switch to OFF.' },
      {
        id: 'unload',
        text: 'Wait 2 minutes, open the door and take out the basket.',
        note: { level: 'caution', text: 'Steam escapes when the door opens. Stand behind the door.' },
      },
      { id: 'close-water', text: 'Close make-up water valve V-55.', checks: ['No water runs into the tank'] },
      { id: 'switch-off', text: 'Close the door and turn off the main switch.' },
    ],
  },
  created: { daysAgo: 400, time: '16:05', by: 'Line Operator' },
  history: [
    { daysAgo: 400, time: '16:40', by: 'Line Operator', type: 'submit' },
    { daysAgo: 398, time: '09:12', by: 'Shift Supervisor', type: 'approve' },
    { daysAgo: 60, time: '10:30', by: 'Shift Supervisor', type: 'archive' },
  ],
};

export const SHIFT_HANDOVER: SampleSop = {
  content: {
    code: 'SOP-001',
    title: 'Maintenance shift handover',
    documentType: 'other',
    categoryName: 'Site-wide',
    tags: ['daily'],
    equipment: '',
    purpose: 'Pass open jobs to the next shift with nothing forgotten.',
    scope: 'Every shift change, in the maintenance office.',
    ppe: 'not_required',
    steps: [
      { id: 'log', text: 'Write each unfinished job in the shift log, with what is left to do.' },
      {
        id: 'locks',
        text: 'List every machine that is still locked out, and whose locks are on it.',
        isCritical: true,
        checks: ['The list matches the lockout board'],
      },
      { id: 'brief', text: 'Go through the log face to face with the incoming technician.' },
      { id: 'sign', text: 'Sign the log together, with the time.' },
    ],
  },
  created: { daysAgo: 90, time: '14:10', by: 'Maintenance Tech' },
  history: [
    { daysAgo: 90, time: '14:35', by: 'Maintenance Tech', type: 'submit' },
    { daysAgo: 90, time: '14:38', by: 'Maintenance Tech', type: 'approve' },
  ],
};
