import type { Answers, GeneratedContent } from '@sop/domain';

import { listEquipmentTags } from '../facts/recognize-facts';
import { cleanSpeech, isEmptyAnswer } from '../speech/clean-speech';
import type { Token } from '../text/tokens';
import { hasStepReference, splitSteps } from './split-steps';
import {
  appliesLock,
  isCriticalStep,
  isFunctionalTest,
  isPreparationStep,
  isZeroEnergyTest,
} from './step-kinds';

type Steps = GeneratedContent['steps'];

export const SECTION_TITLES = {
  verification: 'Verification',
  work: 'Doing the work',
  restoration: 'Restoring to service',
};

export function addSectionTitle(steps: Steps, sectionTitle: string): Steps {
  return steps.map((step, index) => (index === 0 ? { ...step, sectionTitle } : step));
}

function listStepTexts(tokens: Token[]): string[] {
  return isEmptyAnswer(tokens) ? [] : splitSteps(tokens);
}

/** Returns the index of the first step that works on the locked machine, or the step count. */
function findWorkStart(steps: Steps): number {
  const lastLockIndex = steps.findLastIndex((step) => appliesLock(step.text));
  const workIndex = steps.findIndex((step, index) => index > lastLockIndex && !isPreparationStep(step));
  return lastLockIndex < 0 || workIndex < 0 ? steps.length : workIndex;
}

/**
 * Keeps the order within each answer. A test for zero energy goes between the lockout and the work, and a
 * test of the running machine follows the restoration.
 */
export function createSteps(answers: Answers, isolationPoints: string[]): Steps {
  const mainTokens = cleanSpeech(answers.steps);
  const mainTexts = listStepTexts(mainTokens);
  const verificationTexts = listStepTexts(cleanSpeech(answers.verification));
  const lockout = {
    isLockout: isolationPoints.length > 0 || mainTexts.some(appliesLock),
    isolationTags: new Set(isolationPoints.flatMap(listEquipmentTags)),
  };

  const main = mainTexts.map((text) => ({ text, critical: isCriticalStep(text, lockout) }));
  const verification = addSectionTitle(
    verificationTexts.map((text) => ({ text, critical: true })),
    SECTION_TITLES.verification,
  );
  const restoration = addSectionTitle(
    listStepTexts(cleanSpeech(answers.restoration)).map((text) => ({
      text,
      critical: isCriticalStep(text, { isLockout: false, isolationTags: new Set() }),
    })),
    SECTION_TITLES.restoration,
  );

  const testsZeroEnergy = verificationTexts.some(isZeroEnergyTest);
  if (!testsZeroEnergy && verificationTexts.some(isFunctionalTest))
    return [...main, ...restoration, ...verification];
  const workStart = testsZeroEnergy && !hasStepReference(mainTokens) ? findWorkStart(main) : main.length;
  return [
    ...main.slice(0, workStart),
    ...verification,
    ...addSectionTitle(main.slice(workStart), SECTION_TITLES.work),
    ...restoration,
  ];
}
