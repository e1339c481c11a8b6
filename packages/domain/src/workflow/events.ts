import { z } from 'zod';

import { idSchema } from '../content/schema';
import { runResultSchema } from '../run/schema';

const eventStampSchema = z.object({
  id: idSchema,
  sopId: idSchema,
  actor: z.object({ memberId: idSchema, name: z.string() }),
  /** The device's clock, which records print. */
  time: z.object({ timeMs: z.number(), utcOffsetMinutes: z.number() }),
  /** The sort key. It exceeds that of every event that the device held for this SOP, whatever its clock said. */
  timestampMs: z.number(),
});
export type EventStamp = z.infer<typeof eventStampSchema>;

/** A submission's content is large, so it is stored apart and is not needed to derive the state. */
const submissionHeaderSchema = eventStampSchema.extend({
  kind: z.literal('reviewSubmitted'),
  revisionId: idSchema,
  contentHash: z.string(),
  changeSummary: z.string(),
  /** Null when any approver may decide. */
  approverId: idSchema.nullable(),
});

export const workflowEventSchema = z.discriminatedUnion('kind', [
  // The id of these two events is the id of the revision that they start.
  eventStampSchema.extend({ kind: z.literal('sopCreated') }),
  eventStampSchema.extend({ kind: z.literal('revisionStarted'), previousRevisionId: idSchema }),
  eventStampSchema.extend({ kind: z.literal('revisionDiscarded'), revisionId: idSchema }),
  submissionHeaderSchema,
  eventStampSchema.extend({ kind: z.literal('reviewWithdrawn'), submissionId: idSchema }),
  eventStampSchema.extend({
    kind: z.literal('reviewApproved'),
    submissionId: idSchema,
    contentHash: z.string(),
    isSelfApproval: z.boolean(),
  }),
  eventStampSchema.extend({ kind: z.literal('reviewReturned'), submissionId: idSchema, reason: z.string() }),
  eventStampSchema.extend({ kind: z.literal('draftReopened'), submissionId: idSchema }),
  eventStampSchema.extend({ kind: z.literal('revisionSuspended'), revisionId: idSchema, reason: z.string() }),
  eventStampSchema.extend({
    kind: z.literal('revisionReinstated'),
    suspensionId: idSchema,
    reason: z.string(),
  }),
  eventStampSchema.extend({ kind: z.literal('sopArchived') }),
  eventStampSchema.extend({ kind: z.literal('sopUnarchived') }),
  eventStampSchema.extend({ kind: z.literal('sopDeleted') }),
  eventStampSchema.extend({ kind: z.literal('sopRestored') }),
  eventStampSchema.extend({ kind: z.literal('sopPurged'), code: z.string(), title: z.string() }),
]);
export type WorkflowEvent = z.infer<typeof workflowEventSchema>;

export const commentEventSchema = eventStampSchema.extend({
  kind: z.literal('commentAdded'),
  submissionId: idSchema,
  /** Null for a comment on the whole submission. */
  stepId: idSchema.nullable(),
  text: z.string(),
});
export type CommentEvent = z.infer<typeof commentEventSchema>;

export const runEventSchema = eventStampSchema.extend({
  kind: z.literal('checklistRunEnded'),
  run: runResultSchema,
});
export type RunEvent = z.infer<typeof runEventSchema>;

export type WorkflowEventOf<Kind extends WorkflowEvent['kind']> = Extract<WorkflowEvent, { kind: Kind }>;

/** A complete event, as it is validated and stored. */
export type SopEvent =
  | Exclude<WorkflowEvent, { kind: 'reviewSubmitted' }>
  | (WorkflowEventOf<'reviewSubmitted'> & { contentJson: string })
  | CommentEvent
  | RunEvent;

type WithoutStamp<Event> = Event extends unknown ? Omit<Event, keyof EventStamp> : never;
export type EventPayload = WithoutStamp<SopEvent>;

export function isWorkflowEvent(event: SopEvent): event is Exclude<SopEvent, CommentEvent | RunEvent> {
  return event.kind !== 'commentAdded' && event.kind !== 'checklistRunEnded';
}

export function compareEvents(left: EventStamp, right: EventStamp): number {
  return left.timestampMs - right.timestampMs || Number(left.id > right.id) - Number(left.id < right.id);
}
