import { formatEnergySourceLabel, type SopContent, type Step } from '@sop/domain';

import { callsForLockout, createIsolationTest, isRestoringSection } from './isolation';
import { isPpeListed } from './ppe-mentions';
import { getStepAnalysis, type StepAnalysis } from './step-analysis';
import type { WritingHint } from './writing-hint';

function listStepHints(content: SopContent): WritingHint[] {
  return content.steps
    .map(getStepAnalysis)
    .flatMap(({ hints, ppeHints }) => [
      ...hints,
      ...ppeHints.filter((hint) => !isPpeListed(hint.subject, content.ppeItems)),
    ]);
}

/** Omits the sections that restore to service, which name every device again and start the machine. */
function listStepsOutsideRestoration(steps: Step[]): Step[] {
  let isRestoring = false;
  return steps.filter(({ sectionTitle }) => {
    if (sectionTitle !== '') isRestoring = isRestoringSection(sectionTitle);
    return !isRestoring;
  });
}

function listIsolationHints(
  { documentType, energySources }: SopContent,
  analyses: StepAnalysis[],
): WritingHint[] {
  const tokenLists = analyses.map((analysis) => analysis.isolatingTokens);
  if (documentType !== 'lockout_tagout' && tokenLists.some(callsForLockout)) return [];
  return energySources
    .filter((source) => !tokenLists.some(createIsolationTest(source, energySources)))
    .map((source) => ({
      kind: 'source_not_isolated',
      stepId: null,
      subject: formatEnergySourceLabel(source),
    }));
}

function listVerificationHints({ documentType }: SopContent, analyses: StepAnalysis[]): WritingHint[] {
  const isMissing =
    documentType === 'lockout_tagout' && !analyses.some((analysis) => analysis.isVerification);
  return isMissing ? [{ kind: 'verification_missing', stepId: null, subject: '' }] : [];
}

/**
 * Returns the hints about the whole SOP, then those of each step. A step's hints keep their identity for
 * as long as the step keeps its own.
 */
export function listWritingHints(content: SopContent): WritingHint[] {
  if (content.steps.every((step) => step.text.trim() === '')) return [];
  const analyses = listStepsOutsideRestoration(content.steps).map(getStepAnalysis);
  return [
    ...listIsolationHints(content, analyses),
    ...listVerificationHints(content, analyses),
    ...listStepHints(content),
  ];
}
