import { z } from 'zod';

import { idSchema, photoSchema } from '../content/schema';
import { timeMsSchema } from '../time';

/** Applies to a stop reason, a handover note and a problem's note. */
export const MAX_RUN_NOTE_LENGTH = 2000;
export const MAX_PROBLEM_COUNT = 50;

const noteSchema = z.string().max(MAX_RUN_NOTE_LENGTH);

const recordedReadingSchema = z.object({
  /** What the user typed. */
  text: z.string(),
  value: z.number(),
});
export type RecordedReading = z.infer<typeof recordedReadingSchema>;

const checkAnswerSchema = z.object({
  result: z.enum(['passed', 'failed', 'not_applicable']),
  answeredAtMs: timeMsSchema,
  /** Absent for a plain check, and for a reading that could not be taken. */
  reading: recordedReadingSchema.optional(),
});
export type CheckAnswer = z.infer<typeof checkAnswerSchema>;
export type CheckResult = CheckAnswer['result'] | 'unanswered';

const problemSchema = z.object({
  id: idSchema,
  /** Null for a problem with the procedure as a whole. */
  stepId: idSchema.nullable(),
  note: noteSchema,
  photo: photoSchema.nullable(),
  reportedAtMs: timeMsSchema,
});
export type Problem = z.infer<typeof problemSchema>;

/** An earlier run that this one continues. */
const handoverSchema = z.object({
  runId: idSchema,
  memberName: z.string(),
  handedOverAtMs: timeMsSchema,
  note: noteSchema,
  /** The number of leading steps that were completed at the handover, by that run or an earlier one. */
  completedStepCount: z.int().min(0),
});
export type Handover = z.infer<typeof handoverSchema>;

export const checklistRunSchema = z.object({
  id: idSchema,
  revisionId: idSchema,
  /** The approved submission, because two solo devices can approve different ones under one `revisionId`. */
  submissionId: idSchema.optional(),
  startedAtMs: timeMsSchema,
  /** Keyed by checklist item id. An item without an entry is unanswered. */
  answers: z.record(idSchema, checkAnswerSchema),
  /** The time at which each step was completed, keyed by step id. */
  stepCompletionTimesMs: z.record(idSchema, timeMsSchema),
  /** Failed answers that were changed afterwards, oldest first. */
  replacedFailures: z.array(checkAnswerSchema.extend({ itemId: idSchema })).default([]),
  problems: z.array(problemSchema).max(MAX_PROBLEM_COUNT).default([]),
  /** Oldest first. The steps that they completed are copied into this run, and cannot be changed. */
  handovers: z.array(handoverSchema).default([]),
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export const runResultSchema = checklistRunSchema.extend({
  /** "failed" means that a critical step failed. A run with other failed checks can be completed. */
  outcome: z.enum(['completed', 'stopped', 'failed', 'handed_over']),
  /** Empty unless the outcome is "stopped" or "failed". */
  stopReason: noteSchema,
  /** Null unless the outcome is "failed". */
  failedStepId: idSchema.nullable().default(null),
  /** Empty unless the outcome is "handed_over". */
  handoverNote: noteSchema.default(''),
});
export type RunResult = z.infer<typeof runResultSchema>;
export type RunOutcome = RunResult['outcome'];

export function createChecklistRun(
  values: Pick<ChecklistRun, 'id' | 'revisionId' | 'startedAtMs'> & Partial<ChecklistRun>,
): ChecklistRun {
  return checklistRunSchema.parse({ answers: {}, stepCompletionTimesMs: {}, ...values });
}
