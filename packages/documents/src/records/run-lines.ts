import {
  countCheckResults,
  findStepHandover,
  findStepNumber,
  formatCheckAnswer,
  formatReadingLimits,
  formatZonedDateTime,
  isStepCompleted,
  RUN_OUTCOME_LABELS,
  type CheckAnswer,
  type ChecklistItem,
  type RunEvent,
  type RunResult,
  type SopContent,
} from '@sop/domain';

function formatFailure(stepIndex: number, item: ChecklistItem, answer: CheckAnswer): string {
  const limits = item.reading ? `. Limits: ${formatReadingLimits(item.reading)}` : '';
  return `Step ${stepIndex + 1}, ${item.text}: ${formatCheckAnswer(item, answer)}${limits}`;
}

function listFailureLines(run: RunResult, { steps }: SopContent): string[] {
  return steps.flatMap((step, stepIndex) =>
    step.checklist.flatMap((item) => {
      const answer = run.answers[item.id];
      const handover = findStepHandover(run, stepIndex);
      const replacedLines = run.replacedFailures
        .filter(({ itemId }) => itemId === item.id)
        .map((failure) => `${formatFailure(stepIndex, item, failure)} (changed later)`);
      if (answer?.result !== 'failed') return replacedLines;
      const origin = handover ? ` (by ${handover.memberName}, before the handover)` : '';
      return [...replacedLines, formatFailure(stepIndex, item, answer) + origin];
    }),
  );
}

function formatProgress(run: RunResult, { steps }: SopContent): string {
  const completedCount = steps.filter((step) => isStepCompleted(run, step.id)).length;
  const counts = countCheckResults(run, steps);
  const checkTexts = [
    counts.passed > 0 && `${counts.passed} passed`,
    counts.failed > 0 && `${counts.failed} failed`,
    counts.not_applicable > 0 && `${counts.not_applicable} not applicable`,
    counts.unanswered > 0 && `${counts.unanswered} not answered`,
  ].filter(Boolean);
  const checksText = checkTexts.length > 0 ? ` Checks: ${checkTexts.join(', ')}.` : '';
  return `${completedCount} of ${steps.length} steps done.${checksText}`;
}

/** Returns a run's outcome and everything that went wrong in it. `content` is that of its revision, if known. */
export function listRunLines({ run, time }: RunEvent, content: SopContent | undefined): string[] {
  const formatTimeInRunZone = (timeMs: number): string => formatZonedDateTime({ ...time, timeMs });
  const formatStep = (stepId: string | null): string => {
    const stepNumber = content && findStepNumber(content, stepId);
    return stepNumber ? ` at step ${stepNumber}` : '';
  };
  return [
    `${RUN_OUTCOME_LABELS[run.outcome]}${formatStep(run.failedStepId)}`,
    content ? formatProgress(run, content) : '',
    `Started ${formatTimeInRunZone(run.startedAtMs)}`,
    ...run.handovers.map(
      ({ memberName, handedOverAtMs }) =>
        `Continues from ${memberName}, who handed over ${formatTimeInRunZone(handedOverAtMs)}`,
    ),
    ...(content ? listFailureLines(run, content) : []),
    run.stopReason && `Reason: ${run.stopReason}`,
    run.handoverNote && `Handover note: ${run.handoverNote}`,
    ...run.problems.map(
      ({ stepId, note, photo }) => `Problem${formatStep(stepId)}${photo ? ', with a photo' : ''}: ${note}`,
    ),
  ];
}
