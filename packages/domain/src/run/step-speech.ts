import { SAFETY_LEVEL_STYLES } from '../content/labels';
import { listStepSafetyNotes } from '../content/queries';
import type { SopContent } from '../content/schema';
import { formatReadingLimits } from './readings';

/** Returns what is read aloud for the step at `stepIndex`, one utterance each, with its warnings first. */
export function listStepUtterances(content: SopContent, stepIndex: number): string[] {
  const step = content.steps[stepIndex];
  if (!step) return [];
  return [
    ...listStepSafetyNotes(content, step.id).map(
      ({ level, text }) => `${SAFETY_LEVEL_STYLES[level].label}. ${text}`,
    ),
    `${step.isCritical ? 'Critical step' : 'Step'} ${stepIndex + 1} of ${content.steps.length}. ${step.text}`,
    ...step.checklist.map(({ text, reading }) =>
      reading ? `Reading: ${text}. ${formatReadingLimits(reading)}` : `Check: ${text}`,
    ),
  ];
}
