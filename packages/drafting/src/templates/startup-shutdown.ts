import type { Template } from './template';

export const STARTUP_SHUTDOWN_TEMPLATE: Template = {
  documentType: 'startup_shutdown',
  summary: 'Pre-start checks, startup, limits and shutdown',
  title: '⟦equipment name⟧ startup and shutdown',
  equipment: '⟦equipment name⟧, ⟦location⟧',
  purpose: 'Start, run and stop ⟦equipment name⟧ within its operating limits.',
  scope:
    'For trained operators, in normal operation. Shutting down is not a lockout: service and clearing jams need procedure ⟦lockout procedure code⟧.',
  ppe: ['Safety glasses', 'Hearing protection', 'Safety boots'],
  notes: [
    {
      level: 'warning',
      text: 'Emergency shutdown: if anyone is in danger, or there is fire or a major leak, press ⟦emergency stop⟧, leave the area and call ⟦emergency number⟧. Do not restart until ⟦responsible supervisor⟧ allows it.',
    },
    {
      level: 'warning',
      text: 'Moving parts can cause death or serious injury. Never run with a guard off or an interlock bypassed.',
    },
  ],
  referenceTitles: ['Lockout procedure ⟦lockout procedure code⟧'],
  steps: [
    {
      sectionTitle: 'Before starting',
      text: 'Read the shift log. If a lock or a tag is on ⟦equipment name⟧, do not start it.',
      isCritical: true,
      checks: ['No lock, tag or open permit'],
    },
    {
      text: 'Walk around the equipment.',
      checks: [
        'Every guard is in place',
        'No tools, leaks or obstructions',
        'Emergency stops can be reached',
      ],
    },
    { text: 'Set the valves and switches for startup: ⟦startup positions⟧.' },
    {
      text: 'Tell ⟦affected employees⟧ that you are starting, and check that everyone is clear.',
      isCritical: true,
    },
    { sectionTitle: 'Start up', text: 'Turn on ⟦supplies, such as air or cooling water⟧.' },
    {
      text: 'Start the equipment with ⟦start control⟧.',
      checks: ['No alarm is active', 'No unusual noise or vibration'],
    },
    { text: 'Wait ⟦warm-up time⟧ before you apply load.' },
    {
      sectionTitle: 'Run',
      text: 'Read ⟦gauge or display⟧ every ⟦reading interval⟧.',
      checks: ['The reading is within ⟦operating limits, with unit⟧'],
      note: {
        level: 'warning',
        text: 'Running outside the limits can cause ⟦result of exceeding the limits⟧.',
      },
    },
    {
      text: 'If the reading leaves its limits, shut down and call ⟦responsible supervisor⟧.',
      isCritical: true,
    },
    { sectionTitle: 'Shut down', text: 'Tell ⟦affected employees⟧ that you are stopping.' },
    { text: 'Take the load off, and let the equipment run empty.' },
    { text: 'Stop the equipment with ⟦stop control⟧.', checks: ['All motion has stopped'] },
    {
      text: 'Turn off ⟦supplies, such as air or cooling water⟧.',
      note: { level: 'caution', text: 'Surfaces can stay hot, and lines can hold pressure, after a stop.' },
    },
    { text: 'Write the time, the readings and any fault in the shift log.' },
  ],
};
