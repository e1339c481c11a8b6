import type { Template } from './template';

/** The steps follow the order of 29 CFR 1910.147 (c)(9), (d)(1) to (d)(6), and (e). */
export const LOCKOUT_TEMPLATE: Template = {
  documentType: 'lockout_tagout',
  summary: 'Shut down, isolate, lock, verify and restore to service',
  title: '⟦equipment name⟧ lockout',
  equipment: '⟦equipment name⟧, ⟦location⟧',
  purpose: 'Keep ⟦equipment name⟧ from starting or releasing stored energy while anyone works on it.',
  scope:
    'Covers ⟦work covered⟧. Only employees who are trained and authorized for lockout may use this procedure, and each applies their own lock. Report any departure from it to ⟦responsible supervisor⟧.',
  ppe: ['Safety glasses', 'Work gloves', 'Safety boots'],
  notes: [
    {
      level: 'danger',
      text: 'Unexpected startup or release of stored energy will cause death or serious injury. Do not start work until isolation is verified. A stop button or an interlock does not isolate.',
    },
    {
      level: 'warning',
      text: 'Never remove or bypass another person’s lock or tag. At a shift change, the incoming person’s lock goes on before the outgoing person’s comes off.',
    },
  ],
  energySources: [
    {
      type: 'electrical',
      magnitude: '⟦supply voltage⟧',
      isolationPoint: '⟦electrical disconnect⟧',
      method: 'Switch off, then apply a lock and tag',
      verification: 'The equipment does not start from ⟦start control⟧',
    },
    {
      type: 'pneumatic',
      magnitude: '⟦air pressure⟧',
      isolationPoint: '⟦air supply valve⟧',
      method: 'Close, apply a lock and tag, then vent at ⟦air bleed point⟧',
      verification: '⟦air pressure gauge⟧ reads zero and stays there',
    },
  ],
  referenceTitles: ['29 CFR 1910.147, The control of hazardous energy'],
  steps: [
    {
      sectionTitle: 'Prepare',
      text: 'Identify the type, magnitude and hazard of each energy source listed for ⟦equipment name⟧.',
      checks: [
        'The machine has no energy source that this procedure omits',
        'You have a personal lock and tag for each isolation point',
      ],
    },
    {
      text: 'Notify ⟦affected employees⟧ that ⟦equipment name⟧ will be shut down and locked out, and why.',
    },
    {
      sectionTitle: 'Shut down',
      text: 'Stop ⟦equipment name⟧ with ⟦stop control⟧.',
      checks: ['All motion has stopped'],
    },
    {
      sectionTitle: 'Isolate',
      text: 'Switch off ⟦electrical disconnect⟧ (E-1).',
      isCritical: true,
      checks: ['The handle is in the OFF position'],
      note: {
        level: 'warning',
        text: 'Arc flash. Never open a disconnect under load. Stand to its side, face away, and wear the PPE that its label requires.',
      },
    },
    { text: 'Close ⟦air supply valve⟧ (P-1).', isCritical: true, checks: ['The valve is fully closed'] },
    {
      sectionTitle: 'Lock and tag',
      text: 'Apply your own lock and tag to each isolating device, and keep the key with you.',
      isCritical: true,
      checks: [
        'Each person on the job has a lock on every isolation point',
        'Each tag shows a name and the date',
        'No device can be moved out of its safe position',
      ],
    },
    {
      sectionTitle: 'Relieve stored energy',
      text: 'Vent the trapped air at ⟦air bleed point⟧, and leave the vent open.',
      isCritical: true,
      note: {
        level: 'warning',
        text: 'Parts that air holds up can drop when it is vented. Lower or block them first, and stand clear.',
      },
    },
    {
      text: 'Release or restrain all other stored energy: ⟦how to release springs, raised parts, heat or charge⟧.',
      isCritical: true,
    },
    { sectionTitle: 'Verify isolation', text: 'Check that nobody is in or near ⟦equipment name⟧.' },
    {
      text: 'Verify that ⟦air pressure gauge⟧ reads zero and stays there.',
      isCritical: true,
      note: {
        level: 'danger',
        text: 'If any test shows energy, stop. Keep the locks on and call ⟦responsible supervisor⟧. Where energy can build up again, repeat the tests until the work ends.',
      },
    },
    {
      text: 'Try to start the equipment from ⟦start control⟧.',
      isCritical: true,
      checks: ['Nothing starts or moves'],
    },
    {
      text: 'Return every control to off or neutral. The equipment is now locked out.',
      isCritical: true,
      note: {
        level: 'danger',
        text: 'Before anyone works on or near conductors, a qualified person must also test them for absence of voltage.',
      },
    },
    {
      sectionTitle: 'Restore to service',
      text: 'When the work is finished, inspect the equipment and the area.',
      checks: [
        'Tools and spare parts are removed',
        'Guards and safety devices are back in place',
        'Every control is off or in neutral',
      ],
    },
    { text: 'Check that everyone is clear of ⟦equipment name⟧.', isCritical: true },
    { text: 'Close ⟦air bleed point⟧, and take out the blocks that can be removed without power.' },
    { text: 'Have each person remove their own locks and tags.', isCritical: true },
    { text: 'Notify ⟦affected employees⟧ that the locks are off and that the equipment will start.' },
    {
      text: 'Open ⟦air supply valve⟧, then switch on ⟦electrical disconnect⟧.',
      note: { level: 'warning', text: 'Parts can move as soon as air or power returns. Stand clear.' },
    },
    { text: 'Start ⟦equipment name⟧ and watch one full cycle before you hand it back.' },
  ],
};
