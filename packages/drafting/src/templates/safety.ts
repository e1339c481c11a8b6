import type { Template } from './template';

export const SAFETY_TEMPLATE: Template = {
  documentType: 'safety',
  summary: 'Control a hazard, do the task and respond to an emergency',
  title: 'Safe work: ⟦task⟧',
  equipment: '⟦equipment or materials⟧, ⟦location⟧',
  purpose: 'Protect people from ⟦main hazard⟧ during ⟦task⟧.',
  scope:
    'For employees and contractors who have completed ⟦required training⟧. Anyone may stop the work if it seems unsafe.',
  ppe: ['Safety glasses', 'Work gloves', 'Safety boots'],
  notes: [
    { level: 'warning', text: 'Hazard: ⟦main hazard⟧. It can cause ⟦possible injury⟧.' },
    {
      level: 'warning',
      text: 'In an emergency, stop, move to ⟦assembly point⟧ and call ⟦emergency number⟧. Do not attempt a rescue that you are not trained for.',
    },
  ],
  referenceTitles: ['⟦risk assessment or safety data sheet⟧'],
  steps: [
    {
      sectionTitle: 'Before the task',
      text: 'Read ⟦risk assessment or safety data sheet⟧ with everyone who takes part.',
      checks: ['Everyone has completed ⟦required training⟧', 'Any permit that the task needs is signed'],
    },
    {
      text: 'Inspect the work area. If you find a hazard that this procedure omits, stop and call ⟦responsible supervisor⟧.',
      checks: ['The exit route is clear'],
    },
    { text: 'Find ⟦emergency equipment⟧.', checks: ['It can be reached and is ready for use'] },
    { text: 'Tell the people nearby, and mark off the area with barriers or signs.' },
    {
      text: 'Put this control in place: ⟦guard, ventilation or other control⟧.',
      isCritical: true,
      checks: ['You have tested that it works'],
    },
    {
      text: 'Inspect the listed PPE, and put it on.',
      isCritical: true,
      checks: ['Each item fits and is undamaged'],
    },
    { sectionTitle: 'During the task', text: '⟦First action of the task⟧.' },
    { text: 'Stop at once if a control fails, or if you notice ⟦warning signs⟧.', isCritical: true },
    {
      text: 'If anyone is hurt or exposed, call ⟦emergency number⟧ and give this first aid: ⟦first aid⟧.',
      isCritical: true,
    },
    { sectionTitle: 'After the task', text: 'Clean the area, and take the waste to ⟦disposal point⟧.' },
    { text: 'Remove the barriers, and tell the people nearby that the area is safe.' },
    { text: 'Take off your PPE, clean or discard it, and wash your hands.' },
    { text: 'Report any injury, exposure or near miss to ⟦responsible supervisor⟧ before the shift ends.' },
  ],
};
