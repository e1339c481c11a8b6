import type { SopContent } from '../content/schema';
import type { RunEvent } from '../workflow/events';
import { findNextStepIndex } from './progress';
import type { ChecklistRun, Handover } from './schema';

export type InheritedProgress = Pick<ChecklistRun, 'answers' | 'stepCompletionTimesMs' | 'handovers'>;

function pickEntries<Value>(record: Record<string, Value>, items: { id: string }[]): Record<string, Value> {
  const entries: Record<string, Value> = {};
  for (const { id } of items) {
    const value = record[id];
    if (value !== undefined) entries[id] = value;
  }
  return entries;
}

/** Returns the answers and completion times of the first `stepCount` steps. */
export function pickStepProgress(
  run: ChecklistRun,
  content: SopContent,
  stepCount: number,
): Omit<InheritedProgress, 'handovers'> {
  const steps = content.steps.slice(0, stepCount);
  return {
    answers: pickEntries(
      run.answers,
      steps.flatMap((step) => step.checklist),
    ),
    stepCompletionTimesMs: pickEntries(run.stepCompletionTimesMs, steps),
  };
}

/** Returns what a run that continues `event` starts with. A step that was only begun is done again in full. */
export function createInheritedProgress(
  { run, actor, time }: RunEvent,
  content: SopContent,
): InheritedProgress {
  const handover: Handover = {
    runId: run.id,
    memberName: actor.name,
    handedOverAtMs: time.timeMs,
    note: run.handoverNote,
    completedStepCount: findNextStepIndex(run, content),
  };
  return {
    ...pickStepProgress(run, content, handover.completedStepCount),
    handovers: [...run.handovers, handover],
  };
}

export function getPreviousRunId(run: ChecklistRun): string | null {
  return run.handovers.at(-1)?.runId ?? null;
}

/** Returns the handover of the member who completed the step at `stepIndex`, or null when it is this run's step. */
export function findStepHandover(run: ChecklistRun, stepIndex: number): Handover | null {
  return run.handovers.find((handover) => stepIndex < handover.completedStepCount) ?? null;
}
