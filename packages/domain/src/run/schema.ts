import { z } from 'zod';

import { idSchema } from '../content/schema';
import { timeMsSchema } from '../time';

const checkAnswerSchema = z.object({
  result: z.enum(['passed', 'failed', 'not_applicable']),
  answeredAtMs: timeMsSchema,
});
export type CheckResult = z.infer<typeof checkAnswerSchema>['result'] | 'unanswered';

export const checklistRunSchema = z.object({
  id: idSchema,
  revisionId: idSchema,
  startedAtMs: timeMsSchema,
  /** Keyed by checklist item id. An item without an entry is unanswered. */
  answers: z.record(idSchema, checkAnswerSchema),
  /** The time at which each step was completed, keyed by step id. */
  stepCompletionTimesMs: z.record(idSchema, timeMsSchema),
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export const runResultSchema = checklistRunSchema.extend({
  outcome: z.enum(['completed', 'stopped']),
  /** Empty for a completed run. */
  stopReason: z.string(),
});
export type RunOutcome = z.infer<typeof runResultSchema>['outcome'];
