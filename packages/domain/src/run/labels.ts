import type { ChecklistItem } from '../content/schema';
import { formatDate, formatDateTime, formatTime, type ZonedTime } from '../time';
import { formatRecordedReading } from './readings';
import type { CheckAnswer, CheckResult, Handover, RunOutcome } from './schema';

export const RUN_OUTCOME_LABELS: Record<RunOutcome, string> = {
  completed: 'Completed',
  stopped: 'Stopped',
  failed: 'Critical step failed',
  handed_over: 'Handed over',
};

export const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  passed: 'Passed',
  failed: 'Failed',
  not_applicable: 'Not applicable',
  unanswered: 'Not answered',
};

/** Returns text such as "Passed" or "Failed · 7.2 bar". */
export function formatCheckAnswer(item: ChecklistItem, answer: CheckAnswer | undefined): string {
  const label = CHECK_RESULT_LABELS[answer?.result ?? 'unanswered'];
  if (!answer?.reading) return label;
  return `${label} · ${formatRecordedReading(answer.reading, item.reading?.unit ?? '')}`;
}

/** Formats `timeMs` in the zone of `referenceTime`, with its date only when that is another day. */
export function formatRunTime(timeMs: number, referenceTime: ZonedTime): string {
  const time = { ...referenceTime, timeMs };
  return formatDate(time) === formatDate(referenceTime) ? formatTime(time) : formatDateTime(time);
}

/** Returns "steps 1 to 3", "step 4" or "no step": what the shift of `handovers[index]` completed. */
export function formatHandoverSteps(handovers: Handover[], index: number): string {
  const firstNumber = (handovers[index - 1]?.completedStepCount ?? 0) + 1;
  const lastNumber = handovers[index]?.completedStepCount ?? 0;
  if (lastNumber < firstNumber) return 'no step';
  return firstNumber === lastNumber ? `step ${lastNumber}` : `steps ${firstNumber} to ${lastNumber}`;
}
