import type { Template } from './template';

export const MAINTENANCE_TEMPLATE: Template = {
  documentType: 'maintenance',
  summary: 'Make safe, replace a part, test and hand back',
  title: '⟦equipment name⟧: replacing ⟦part⟧',
  equipment: '⟦equipment name⟧, ⟦location⟧',
  purpose: 'Replace ⟦part⟧ before wear causes a breakdown or an injury.',
  scope:
    'For maintenance staff who are authorized to lock out ⟦equipment name⟧. Due every ⟦service interval⟧.',
  ppe: ['Safety glasses', 'Work gloves', 'Safety boots'],
  notes: [
    {
      level: 'warning',
      text: 'Moving parts and stored energy can cause death or serious injury. Do not remove a guard until the equipment is locked out and the isolation is verified.',
    },
  ],
  referenceTitles: ['Lockout procedure ⟦lockout procedure code⟧', '⟦manufacturer’s manual⟧'],
  steps: [
    {
      sectionTitle: 'Prepare',
      text: 'Read the work order, and check that it names ⟦equipment name⟧.',
      checks: ['Any permit that the job needs is signed'],
    },
    {
      text: 'Collect the new part and these tools: ⟦tools and materials⟧.',
      checks: ['The new part’s number matches the work order'],
    },
    { text: 'Tell ⟦affected employees⟧ that ⟦equipment name⟧ is going out of service.' },
    {
      sectionTitle: 'Make safe',
      text: 'Lock out ⟦equipment name⟧ by procedure ⟦lockout procedure code⟧.',
      isCritical: true,
      checks: ['Your own lock is on every isolation point', 'Isolation is verified'],
    },
    {
      sectionTitle: 'Do the work',
      text: 'Remove ⟦guard or cover⟧.',
      note: { level: 'caution', text: 'Parts and fluids can stay hot after a stop. Let them cool first.' },
    },
    { text: 'Note the position of ⟦part⟧, then remove it.' },
    {
      text: 'Clean and inspect the parts around it. Report damage to ⟦responsible supervisor⟧ before you go on.',
      checks: ['No cracks, scoring, corrosion or leaks'],
    },
    { text: 'Fit the new part in the same position.' },
    { text: 'Tighten its fasteners to ⟦torque, with unit⟧.', isCritical: true },
    {
      sectionTitle: 'Return to service',
      text: 'Refit ⟦guard or cover⟧.',
      isCritical: true,
      checks: ['Every guard is secured', 'Tools and old parts are out of the machine'],
    },
    {
      text: 'Restore the equipment to service by procedure ⟦lockout procedure code⟧.',
      isCritical: true,
      checks: ['Everyone is clear and has been told'],
    },
    {
      text: 'Run the equipment for ⟦test run time⟧. If a check fails, stop it and lock it out again.',
      checks: ['No leak, unusual noise or vibration', 'Interlocks and emergency stops work'],
    },
    { text: 'Record the work and the parts used on the work order, and hand the equipment back.' },
  ],
};
