import type { Template } from './template';

export const INSPECTION_TEMPLATE: Template = {
  documentType: 'inspection',
  summary: 'Check condition and safety devices, and report defects',
  title: '⟦equipment name⟧ inspection',
  equipment: '⟦equipment name⟧, ⟦location⟧',
  purpose: 'Find wear, damage and failed safety devices on ⟦equipment name⟧ before they cause harm.',
  scope:
    'Done by ⟦who inspects⟧ every ⟦inspection interval⟧, and after any repair. It covers what can be checked with the guards in place.',
  ppe: ['Safety glasses', 'Safety boots'],
  notes: [
    {
      level: 'warning',
      text: 'Moving parts can cause death or serious injury. Do not remove a guard or reach into the equipment unless it is locked out.',
    },
  ],
  referenceTitles: ['⟦manufacturer’s manual⟧'],
  steps: [
    {
      sectionTitle: 'Prepare',
      text: 'Check that the nameplate or tag identifies ⟦equipment name⟧.',
    },
    {
      text: 'Read the last inspection record.',
      checks: ['Each earlier defect is repaired or has a work order'],
    },
    { text: 'Tell the operator that you are starting, and have them stop the equipment.' },
    {
      sectionTitle: 'With the equipment stopped',
      text: 'Walk around the equipment.',
      checks: ['Access and exits are clear', 'No leaks or spills', 'Warning labels can be read'],
    },
    {
      text: 'Inspect the frame, mounts, cables and hoses.',
      checks: ['No cracks or corrosion', 'No loose or missing fasteners', 'No cuts, bulges or bare wires'],
      note: {
        level: 'warning',
        text: 'Fluid under pressure can pierce skin. Never feel for a leak with your hand.',
      },
    },
    {
      text: 'Inspect the guards. If one is missing or damaged, do not start the equipment.',
      isCritical: true,
      checks: ['Every guard is in place and secured', 'No interlock is bypassed'],
    },
    { text: 'Inspect ⟦wear part⟧.', checks: ['It meets this limit: ⟦wear limit, with unit⟧'] },
    {
      sectionTitle: 'With the equipment running',
      text: 'Check that everyone is clear, then have the operator start the equipment.',
      checks: ['No unusual noise, vibration or smell'],
    },
    { text: 'Read ⟦gauge or display⟧.', checks: ['The reading is within ⟦normal range, with unit⟧'] },
    {
      text: 'Test each emergency stop and interlock, one at a time.',
      isCritical: true,
      checks: ['Each one stops the equipment', 'The equipment does not restart by itself on reset'],
    },
    {
      sectionTitle: 'Report',
      text: 'If a guard or a safety device failed, stop the equipment and tag it out of service.',
      isCritical: true,
    },
    { text: 'Report each defect to ⟦responsible supervisor⟧, with its location and a photo.' },
  ],
};
