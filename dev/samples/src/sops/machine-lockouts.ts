import type { SampleSop } from '../sample-sop';

export const COMPRESSOR_LOCKOUT: SampleSop = {
  content: {
    code: 'LOTO-001',
    title: 'Air compressor AC-1 lockout',
    documentType: 'lockout_tagout',
    categoryName: 'Utilities',
    tags: ['compressed air'],
    equipment: 'Screw compressor AC-1',
    purpose: 'Keep AC-1 from starting or releasing air and hot oil during service.',
    scope: 'Oil, filter and belt changes by authorized employees. The receiver stays in service on AC-2.',
    ppe: ['Safety glasses', 'Work gloves', 'Safety boots', 'Hearing protection'],
    notes: [{ level: 'warning', text: 'The compressor restarts by itself when the line pressure drops.' }],
    energySources: [
      {
        type: 'electrical',
        labelNumber: 1,
        magnitude: '480 V',
        isolationPoint: 'Disconnect DS-4, left of the door',
        method: 'Open, then apply a lock and tag',
        verification: 'The compressor does not start from its panel',
        illustration: 'compressorDisconnect',
      },
      {
        type: 'pneumatic',
        labelNumber: 1,
        magnitude: '125 psi',
        isolationPoint: 'Outlet valve AV-1',
        method: 'Close, apply a lock and tag, then vent at AV-2',
        verification: 'The sump gauge reads 0 psi',
        illustration: 'airValve',
      },
    ],
    references: [{ title: 'AC-1 service manual, section 6' }],
    steps: [
      {
        id: 'notify',
        sectionTitle: 'Shut down',
        text: 'Tell the line operators that AC-1 is going out of service, and check that AC-2 is running.',
      },
      { id: 'stop', text: 'Press STOP and wait for the compressor to unload and stop.' },
      {
        id: 'disconnect',
        sectionTitle: 'Isolate',
        text: 'Open disconnect DS-4 and apply your lock.',
        illustration: 'compressorDisconnect',
        isCritical: true,
        checks: ['Handle is in the OFF position'],
      },
      {
        id: 'close-outlet',
        text: 'Close outlet valve AV-1 and apply your lock.',
        illustration: 'airValve',
        checks: ['Handle is across the pipe'],
      },
      {
        id: 'vent',
        text: 'Open vent AV-2 until the sump gauge reads 0 psi. Leave it open.',
        illustration: 'gaugeAtZero',
        isCritical: true,
        checks: ['No air is heard at the vent', 'Gauge holds at 0 psi for 1 min'],
        note: { level: 'caution', text: 'The oil and the pipework stay hot for 30 minutes after a stop.' },
      },
      {
        id: 'try-start',
        sectionTitle: 'Verify',
        text: 'Check that nobody is at the machine. Press START to confirm that it does not run, then press STOP.',
        isCritical: true,
        checks: ['The compressor does not start'],
      },
      {
        id: 'clear-area',
        sectionTitle: 'Return to service',
        text: 'Refit the panels, remove all tools, close AV-2 and check that everyone is clear.',
      },
      {
        id: 'restore',
        text: 'Remove your own locks and tell the line operators. Open AV-1, then close DS-4.',
      },
    ],
  },
  created: { daysAgo: 340, time: '13:15', by: 'Maintenance Tech' },
  history: [
    { daysAgo: 340, time: '15:02', by: 'Maintenance Tech', type: 'submit' },
    { daysAgo: 338, time: '08:47', by: 'Safety Lead', type: 'approve' },
    { daysAgo: 3, time: '13:05', by: 'Maintenance Tech', type: 'completeRun' },
  ],
};

export const BALER_LOCKOUT: SampleSop = {
  content: {
    code: 'LOTO-002',
    title: 'Cardboard baler B-1 lockout',
    documentType: 'lockout_tagout',
    categoryName: 'Warehouse',
    tags: ['hydraulics'],
    equipment: 'Vertical baler B-1',
    purpose: 'Keep the platen from moving while someone clears a jam.',
    scope: 'Any work with a hand or a tool inside the bale chamber, by authorized employees.',
    ppe: ['Safety glasses', 'Work gloves', 'Safety boots'],
    notes: [
      {
        level: 'danger',
        text: 'The platen closes with 30 tons of force, and can fall under its own weight.',
      },
    ],
    energySources: [
      {
        type: 'electrical',
        labelNumber: 1,
        magnitude: '480 V',
        isolationPoint: 'Disconnect DS-21, behind the baler',
        method: 'Open, then apply a lock and tag',
        verification: 'The motor does not start from the local station',
      },
      {
        type: 'hydraulic',
        labelNumber: 1,
        magnitude: '2,000 psi',
        isolationPoint: 'Bleed valve HV-3',
        method: 'Open, then apply a lock and tag',
        verification: 'The cylinder gauge reads 0 psi',
      },
      {
        type: 'gravity',
        labelNumber: 1,
        magnitude: '600 lb platen',
        isolationPoint: 'Bale chamber',
        method: 'Stand both safety props under the platen',
        verification: 'The platen rests on both props',
      },
    ],
    steps: [
      { id: 'notify', text: 'Tell the warehouse staff that B-1 is going out of service.' },
      { id: 'stop', text: 'Raise the platen fully, then press STOP.', illustration: 'controlStation' },
      { id: 'disconnect', text: 'Open disconnect DS-21 and apply your lock.', isCritical: true },
      {
        id: 'block',
        text: 'From outside the chamber, stand both safety props under the platen.',
        isCritical: true,
        checks: ['Both props are seated in their sockets'],
      },
      {
        id: 'bleed',
        text: 'Open bleed valve HV-3 until the gauge reads 0 psi, and lock it open.',
        isCritical: true,
      },
      {
        id: 'try-start',
        text: 'Check that nobody is at the chamber. Press START to confirm that nothing moves, then press STOP.',
        checks: ['The motor does not start'],
      },
    ],
  },
  created: { daysAgo: 328, time: '09:40', by: 'Maintenance Tech' },
  history: [
    { daysAgo: 328, time: '10:55', by: 'Maintenance Tech', type: 'submit' },
    { daysAgo: 327, time: '16:10', by: 'Safety Lead', type: 'approve' },
    {
      daysAgo: 8,
      time: '11:26',
      by: 'Safety Lead',
      type: 'suspend',
      reason: 'The baler was rewired to panel PP-7. DS-21 no longer isolates it.',
    },
  ],
};
