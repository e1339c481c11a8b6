import type { SampleContent, SampleSop, SampleStep } from '../sample-sop';

const NOTIFY: SampleStep = {
  id: 'notify',
  sectionTitle: 'Shut down',
  text: 'Tell the control room and the operators in the area that P-3 is going out of service.',
};
const STOP: SampleStep = {
  id: 'stop',
  text: 'Press STOP at the local station and wait for the shaft to stop turning.',
};
const DISCONNECT: SampleStep = {
  id: 'disconnect',
  sectionTitle: 'Isolate',
  text: 'Open disconnect DS-12 and apply your lock.',
  illustration: 'pumpDisconnect',
  isCritical: true,
  checks: ['Handle is in the OFF position', 'Your lock and tag are on the handle'],
  note: { level: 'danger', text: 'Arc flash. Stand to the side of DS-12 and face away as you open it.' },
};
const DISCHARGE: SampleStep = {
  id: 'discharge',
  text: 'Wait 2 minutes for the drive capacitors to discharge.',
  isCritical: true,
};
const CLOSE_VALVES: SampleStep = {
  id: 'close-valves',
  text: 'Close discharge valve V-32, then suction valve V-31. Chain and lock both.',
  illustration: 'valve',
  checks: ['V-32 is closed and locked', 'V-31 is closed and locked'],
};
const HOSE: SampleStep = { id: 'hose', text: 'Run a hose from drain V-33 to the floor sump.' };
const DRAIN: SampleStep = {
  id: 'drain',
  text: 'Open drain V-33 until the gauge reads 0 psi.',
  illustration: 'gaugeAtZero',
  isCritical: true,
  checks: ['Drain hose secured', 'Gauge holds at 0 psi for 1 min'],
  note: { level: 'caution', text: 'The casing can hold hot water under pressure.' },
};
const TRY_START: SampleStep = {
  id: 'try-start',
  sectionTitle: 'Verify',
  text: 'Check that nobody is near the pump. Press START to confirm that it does not run, then press STOP.',
  illustration: 'controlStation',
  isCritical: true,
  checks: ['The pump does not start'],
};
const WHITEBOARD: SampleStep = {
  id: 'whiteboard',
  text: 'Write your name and the time on the pump room whiteboard.',
};
const CLEAR_AREA: SampleStep = {
  id: 'clear-area',
  sectionTitle: 'Return to service',
  text: 'Refit the coupling guard, remove all tools, close V-33 and check that everyone is clear.',
};
const RESTORE: SampleStep = {
  id: 'restore',
  text: 'Remove your own locks and tell the control room. Open V-31, vent the casing, open V-32, then close DS-12.',
  note: { level: 'notice', text: 'Running the pump dry destroys the mechanical seal within seconds.' },
};

const REVISION_1: SampleContent = {
  code: 'LOTO-003',
  title: 'Pump P-3 lockout',
  documentType: 'lockout_tagout',
  categoryName: 'Utilities',
  tags: ['pump', 'pump room'],
  equipment: 'Hot water pump P-3',
  purpose: 'Keep P-3 from starting or releasing hot water while someone works on it.',
  scope:
    'Mechanical work on the pump, seal and coupling, by authorized employees. Not for work on the wiring.',
  ppe: ['Safety glasses', 'Insulated gloves', 'Hard hat', 'Hearing protection'],
  notes: [{ level: 'warning', text: '480 V supply. The pump can start on a level signal.' }],
  energySources: [
    {
      type: 'electrical',
      labelNumber: 1,
      magnitude: '480 V',
      isolationPoint: 'Disconnect DS-12, north wall',
      method: 'Open, then apply a lock and tag',
      verification: 'The pump does not start from the local station',
      illustration: 'pumpDisconnect',
    },
    {
      type: 'water',
      labelNumber: 1,
      magnitude: '60 psi, 160 °F',
      isolationPoint: 'Suction valve V-31',
      method: 'Close, then chain and lock',
      verification: 'The casing gauge reads 0 psi',
      illustration: 'valve',
    },
    {
      type: 'water',
      labelNumber: 2,
      magnitude: '85 psi, 160 °F',
      isolationPoint: 'Discharge valve V-32',
      method: 'Close, then chain and lock',
      verification: 'The casing gauge reads 0 psi',
    },
  ],
  references: [
    { title: 'Drawing PID-104, hot water loop' },
    {
      title: 'OSHA 1910.147, control of hazardous energy',
      url: 'https://www.osha.gov/laws-regs/regulations/standardnumber/1910/1910.147',
    },
    { title: 'The local station, on the column beside P-3', illustration: 'controlStation' },
  ],
  steps: [
    NOTIFY,
    STOP,
    { ...DISCONNECT, illustration: undefined },
    DISCHARGE,
    CLOSE_VALVES,
    HOSE,
    { ...DRAIN, text: 'Open drain V-33.', illustration: undefined, checks: [], note: undefined },
    TRY_START,
    WHITEBOARD,
    CLEAR_AREA,
    RESTORE,
  ],
};

const REVISION_2: SampleContent = {
  ...REVISION_1,
  steps: [
    NOTIFY,
    STOP,
    DISCONNECT,
    DISCHARGE,
    CLOSE_VALVES,
    HOSE,
    DRAIN,
    TRY_START,
    WHITEBOARD,
    CLEAR_AREA,
    RESTORE,
  ],
};

const REVISION_3: SampleContent = {
  ...REVISION_2,
  ppe: ['Safety glasses', 'Insulated gloves', 'Hard hat', 'Face shield'],
  notes: [
    { level: 'warning', text: '480 V supply. The pump can start on a level signal or a remote command.' },
  ],
  steps: [
    NOTIFY,
    HOSE,
    STOP,
    DISCONNECT,
    { ...DISCHARGE, text: 'Wait 5 minutes for the drive capacitors to discharge.' },
    { ...CLOSE_VALVES, illustration: 'chainedValve' },
    DRAIN,
    TRY_START,
    {
      id: 'check-temperature',
      text: 'Check that the casing is below 110 °F before you open it.',
      checks: ['Casing is below 110 °F'],
    },
    CLEAR_AREA,
    RESTORE,
  ],
};

export const PUMP_LOCKOUT: SampleSop = {
  content: REVISION_1,
  isFavourite: true,
  created: { daysAgo: 315, time: '08:20', by: 'Maintenance Tech' },
  history: [
    { daysAgo: 315, time: '11:05', by: 'Maintenance Tech', type: 'submit' },
    { daysAgo: 314, time: '10:05', by: 'Safety Lead', type: 'approve' },
    { daysAgo: 120, time: '07:12', by: 'Maintenance Tech', type: 'completeRun' },
    { daysAgo: 41, time: '09:30', by: 'Maintenance Tech', type: 'revise', content: REVISION_2 },
    {
      daysAgo: 41,
      time: '10:14',
      by: 'Maintenance Tech',
      type: 'submit',
      changeSummary: 'Added the gauge check to the drain step, and a photo of DS-12.',
    },
    { daysAgo: 40, time: '14:32', by: 'Shift Supervisor', type: 'approve' },
    {
      daysAgo: 9,
      time: '06:48',
      by: 'Maintenance Tech',
      type: 'stopRun',
      failedStepId: 'drain',
      reason: 'The gauge crept back to 5 psi. V-31 is passing, so the job waits for a new valve.',
    },
    { daysAgo: 6, time: '09:31', by: 'Maintenance Tech', type: 'completeRun' },
    { daysAgo: 1, time: '15:10', by: 'Maintenance Tech', type: 'revise', content: REVISION_3 },
    {
      daysAgo: 1,
      time: '15:41',
      by: 'Maintenance Tech',
      type: 'submit',
      changeSummary: 'The new drive holds its charge for longer.',
    },
    {
      daysAgo: 1,
      time: '16:20',
      by: 'Safety Lead',
      type: 'comment',
      text: 'The label on the new drive also says 5 minutes.',
    },
  ],
};
