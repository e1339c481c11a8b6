import type { CodeHolder } from '@sop/client';
import {
  formatEnergySourceLabel,
  isReadingInverted,
  isReadingUnnamed,
  listDictatedItems,
  listPlaceholderFields,
  listUnfilledNames,
  MAX_CODE_LENGTH,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  validateSubmission,
  type ChecklistItem,
  type SopContent,
  type SubmissionProblem,
} from '@sop/domain';

import { formatCount } from '../../../ui/text';
import type { BuilderLocation } from '../builder-view';

export interface SubmissionFix extends BuilderLocation {
  message: string;
  buttonLabel: string;
  /** The input to focus. */
  inputKey?: string;
  shouldAddStep?: boolean;
  shouldConfirmDictation?: boolean;
  shouldFillPlaceholders?: boolean;
}

export interface SubmissionChecks {
  passedTexts: string[];
  fixes: SubmissionFix[];
}

const TITLE_TARGET = { tab: 'details', inputKey: 'title', buttonLabel: 'Edit the title' } as const;
const CODE_TARGET = { tab: 'details', inputKey: 'code', buttonLabel: 'Edit the code' } as const;
const PPE_TARGET = { tab: 'safety', buttonLabel: 'Choose PPE' } as const;

function describeBlankSteps({ steps }: SopContent): SubmissionFix {
  const index = steps.findIndex((step) => step.text === '');
  const otherCount = steps.filter((step) => step.text === '').length - 1;
  const subject =
    otherCount === 0
      ? `Step ${index + 1} has`
      : `Step ${index + 1} and ${formatCount(otherCount, 'other')} have`;
  const stepId = steps[index]?.id;
  return {
    message: `${subject} no text.`,
    buttonLabel: `Go to step ${index + 1}`,
    tab: 'steps',
    stepId,
    inputKey: stepId,
  };
}

function describeMissingIsolationPoints({ energySources }: SopContent): SubmissionFix {
  const sources = energySources.filter((source) => source.isolationPoint === '');
  return {
    message: `Say where to isolate ${sources.map(formatEnergySourceLabel).join(', ')}.`,
    buttonLabel: 'Add the isolation point',
    tab: 'safety',
    inputKey: `${sources[0]?.id}.isolationPoint`,
  };
}

function describeReading(
  { steps }: SopContent,
  isInvalid: (item: ChecklistItem) => boolean,
  problemText: string,
): SubmissionFix {
  const index = steps.findIndex((step) => step.checklist.some(isInvalid));
  return {
    message: `Step ${index + 1} has a reading ${problemText}.`,
    buttonLabel: `Go to step ${index + 1}`,
    tab: 'steps',
    stepId: steps[index]?.id,
    inputKey: steps[index]?.checklist.find(isInvalid)?.id,
  };
}

function describePlaceholders(content: SopContent): SubmissionFix {
  const [field] = listPlaceholderFields(content);
  const location = { tab: field?.group ?? 'details', stepId: field?.stepId };
  const nameCount = listUnfilledNames(content).length;
  if (nameCount > 0) {
    return {
      ...location,
      message: `Fill in ${formatCount(nameCount, 'blank')} from the template.`,
      buttonLabel: nameCount === 1 ? 'Fill in the blank' : 'Fill in the blanks',
      shouldFillPlaceholders: true,
    };
  }
  return {
    ...location,
    message: `${field?.label} still has a bracket from a blank. Finish the text and delete the bracket.`,
    buttonLabel: 'Go to the text',
    inputKey: field?.key,
  };
}

const FIX_DESCRIPTIONS: Record<SubmissionProblem, (content: SopContent) => SubmissionFix> = {
  title_missing: () => ({
    ...TITLE_TARGET,
    message: 'Give the procedure a title.',
    buttonLabel: 'Add a title',
  }),
  title_too_short: () => ({
    ...TITLE_TARGET,
    message: `Use at least ${MIN_TITLE_LENGTH} characters for the title.`,
  }),
  title_too_long: () => ({
    ...TITLE_TARGET,
    message: `Shorten the title to ${MAX_TITLE_LENGTH} characters.`,
  }),
  code_missing: () => ({ ...CODE_TARGET, message: 'Give the procedure a code.' }),
  code_too_long: () => ({ ...CODE_TARGET, message: `Shorten the code to ${MAX_CODE_LENGTH} characters.` }),
  steps_missing: () => ({
    message: 'Write at least one step.',
    buttonLabel: 'Write a step',
    tab: 'steps',
    shouldAddStep: true,
  }),
  too_many_steps: () => ({
    message: `Cut the procedure to ${MAX_STEP_COUNT} steps.`,
    buttonLabel: 'Go to the steps',
    tab: 'steps',
  }),
  step_text_missing: describeBlankSteps,
  reading_text_missing: (content) =>
    describeReading(content, isReadingUnnamed, 'that does not say what to read'),
  reading_limits_inverted: (content) =>
    describeReading(content, isReadingInverted, 'whose minimum is above its maximum'),
  ppe_missing: () => ({ ...PPE_TARGET, message: 'Add the PPE for this job, or choose “No PPE required”.' }),
  ppe_contradictory: () => ({ ...PPE_TARGET, message: 'Choose either PPE or “No PPE required”, not both.' }),
  isolation_point_missing: describeMissingIsolationPoints,
  placeholder_unfilled: describePlaceholders,
  dictation_unconfirmed: (content) => ({
    message: `Confirm ${formatCount(listDictatedItems(content).length, 'item')} that came from speech.`,
    buttonLabel: 'Check what was heard',
    tab: 'steps',
    shouldConfirmDictation: true,
  }),
};

/** Describes what `content`, from `normalizeContent`, has and lacks for a submission. */
export function describeSubmissionChecks(
  content: SopContent,
  codeHolder: CodeHolder | null,
): SubmissionChecks {
  const problems = validateSubmission(content);
  const fixes = problems.map((problem) => FIX_DESCRIPTIONS[problem](content));
  if (codeHolder)
    fixes.push({ ...CODE_TARGET, message: `“${codeHolder.title}” already uses the code ${content.code}.` });

  const isMet = (subject: string): boolean => !problems.some((problem) => problem.includes(subject));
  const passedTexts = [
    ...(isMet('title') ? ['Has a title'] : []),
    ...(isMet('step') ? [`Has ${formatCount(content.steps.length, 'step')}`] : []),
    ...(isMet('ppe') ? [content.isPpeNotRequired ? 'Needs no PPE' : 'Lists its PPE'] : []),
  ];
  return { passedTexts, fixes };
}
