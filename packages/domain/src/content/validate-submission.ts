import { hasInvertedLimits } from '../run/readings';
import { MAX_CODE_LENGTH, MAX_STEP_COUNT, MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from './limits';
import { listPlaceholderFields } from './placeholders';
import type { ChecklistItem, SopContent } from './schema';

export function isReadingUnnamed({ reading, text }: ChecklistItem): boolean {
  return reading !== null && text === '';
}

export function isReadingInverted({ reading }: ChecklistItem): boolean {
  return reading !== null && hasInvertedLimits(reading);
}

const FAILURE_CONDITIONS = {
  title_missing: ({ title }) => title === '',
  title_too_short: ({ title }) => title !== '' && title.length < MIN_TITLE_LENGTH,
  title_too_long: ({ title }) => title.length > MAX_TITLE_LENGTH,
  code_missing: ({ code }) => code === '',
  code_too_long: ({ code }) => code.length > MAX_CODE_LENGTH,
  steps_missing: ({ steps }) => steps.length === 0,
  too_many_steps: ({ steps }) => steps.length > MAX_STEP_COUNT,
  step_text_missing: ({ steps }) => steps.some((step) => step.text === ''),
  reading_text_missing: ({ steps }) => steps.some((step) => step.checklist.some(isReadingUnnamed)),
  reading_limits_inverted: ({ steps }) => steps.some((step) => step.checklist.some(isReadingInverted)),
  ppe_missing: ({ ppeItems, isPpeNotRequired }) => ppeItems.length === 0 && !isPpeNotRequired,
  ppe_contradictory: ({ ppeItems, isPpeNotRequired }) => ppeItems.length > 0 && isPpeNotRequired,
  isolation_point_missing: ({ energySources }) =>
    energySources.some((source) => source.isolationPoint === ''),
  placeholder_unfilled: (content) => listPlaceholderFields(content).length > 0,
  dictation_unconfirmed: ({ unconfirmedDictations }) => unconfirmedDictations.length > 0,
} satisfies Record<string, (content: SopContent) => boolean>;

export type SubmissionProblem = keyof typeof FAILURE_CONDITIONS;

function isSubmissionProblem(name: string): name is SubmissionProblem {
  return name in FAILURE_CONDITIONS;
}

/** Returns what blocks the submission of `content`, which `normalizeContent` has returned. */
export function validateSubmission(content: SopContent): SubmissionProblem[] {
  return Object.keys(FAILURE_CONDITIONS)
    .filter(isSubmissionProblem)
    .filter((problem) => FAILURE_CONDITIONS[problem](content));
}
