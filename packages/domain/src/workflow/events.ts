import { z } from 'zod';

import { idSchema } from '../content/schema';
import { periodicReviewSchema } from '../control/periodic-review';
import { runResultSchema } from '../run/schema';
import { timeMsSchema } from '../time';

const eventStampSchema = z.object({
  id: idSchema,
  sopId: idSchema,
  actor: z.object({ memberId: idSchema, name: z.string() }),
  /** The device's clock, which records print. */
  time: z.object({ timeMs: timeMsSchema, utcOffsetMinutes: z.int().min(-1440).max(1440) }),
  /**
   * The sort key. It exceeds that of every earlier event of the SOP, whatever the clock said. The server
   * raises it where needed, so that the order of a team's events is the order in which they were validated.
   */
  timestampMs: z.int().min(0),
  /** The server's clock when it accepted the event. Absent in a solo workspace, and until then. */
  receivedAtMs: z.number().optional(),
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
  /** In a team, everyone who edited the draft since the previous approval. The server adds it. */
  editorNames: z.array(z.string()).optional(),
});

const eventSchemasWithoutContent = [
  // The id of these two events is the id of the revision that they start.
  eventStampSchema.extend({ kind: z.literal('sopCreated') }),
  eventStampSchema.extend({ kind: z.literal('revisionStarted'), previousRevisionId: idSchema }),
  eventStampSchema.extend({ kind: z.literal('revisionDiscarded'), revisionId: idSchema }),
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
  eventStampSchema.extend({
    kind: z.literal('periodicReviewRecorded'),
    revisionId: idSchema,
    ...periodicReviewSchema.shape,
  }),
  eventStampSchema.extend({ kind: z.literal('sopArchived') }),
  eventStampSchema.extend({ kind: z.literal('sopUnarchived') }),
  eventStampSchema.extend({ kind: z.literal('sopDeleted') }),
  eventStampSchema.extend({ kind: z.literal('sopRestored') }),
  eventStampSchema.extend({ kind: z.literal('sopPurged'), code: z.string(), title: z.string() }),
] as const;

export const workflowEventSchema = z.discriminatedUnion('kind', [
  ...eventSchemasWithoutContent,
  submissionHeaderSchema,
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

/** Its id is that of its run. */
export const runEventSchema = eventStampSchema.extend({
  kind: z.literal('checklistRunEnded'),
  run: runResultSchema,
});
export type RunEvent = z.infer<typeof runEventSchema>;

export const problemResolutionEventSchema = eventStampSchema.extend({
  kind: z.literal('problemResolved'),
  runId: idSchema,
  problemId: idSchema,
  note: z.string(),
});
export type ProblemResolutionEvent = z.infer<typeof problemResolutionEventSchema>;

export const acknowledgementEventSchema = eventStampSchema.extend({
  kind: z.literal('revisionAcknowledged'),
  revisionId: idSchema,
  /** The hash that the revision's approval names. */
  contentHash: z.string(),
  meaning: z.literal('read_and_understood'),
});
export type AcknowledgementEvent = z.infer<typeof acknowledgementEventSchema>;

export type WorkflowEventOf<Kind extends WorkflowEvent['kind']> = Extract<WorkflowEvent, { kind: Kind }>;

export const conflictEventSchema = eventStampSchema.extend({
  kind: z.literal('conflictLogged'),
  /** The latest revision when the conflict was found. */
  revisionId: idSchema,
  fieldPath: z.string(),
  losingValue: z.unknown(),
  cause: z.enum(['concurrent_edit', 'item_removed', 'code_taken']),
});
export type ConflictEvent = z.infer<typeof conflictEventSchema>;

const recordEventSchemas = [
  commentEventSchema,
  runEventSchema,
  problemResolutionEventSchema,
  acknowledgementEventSchema,
  conflictEventSchema,
] as const;

/** Any event, as the trail shows it: a submission has no content. */
export const trailEventSchema = z.discriminatedUnion('kind', [
  ...workflowEventSchema.options,
  ...recordEventSchemas,
]);
export type TrailEvent = z.infer<typeof trailEventSchema>;

/** A complete event, as it is validated and sent. */
export const sopEventSchema = z.discriminatedUnion('kind', [
  ...eventSchemasWithoutContent,
  submissionHeaderSchema.extend({ contentJson: z.string() }),
  ...recordEventSchemas,
]);
export type SopEvent = z.infer<typeof sopEventSchema>;

type WithoutStamp<Event> = Event extends unknown ? Omit<Event, keyof EventStamp> : never;
export type EventPayload = WithoutStamp<SopEvent>;

/** Records say what people did or said. They do not change the state of an SOP. */
const RECORD_EVENT_KINDS = [
  'commentAdded',
  'conflictLogged',
  'checklistRunEnded',
  'problemResolved',
  'revisionAcknowledged',
] as const;

export function isWorkflowEvent(
  event: SopEvent,
): event is Exclude<SopEvent, { kind: (typeof RECORD_EVENT_KINDS)[number] }> {
  return !RECORD_EVENT_KINDS.some((kind) => kind === event.kind);
}

/** Returns the two columns that store `event`, on a device and on the server. */
export function serializeEvent(event: SopEvent): { eventJson: string; contentJson: string | null } {
  if (event.kind !== 'reviewSubmitted') return { eventJson: JSON.stringify(event), contentJson: null };
  const { contentJson, ...header } = event;
  return { eventJson: JSON.stringify(header), contentJson };
}

export function parseStoredEvent({
  eventJson,
  contentJson,
}: {
  eventJson: string;
  contentJson: string | null;
}): SopEvent {
  return sopEventSchema.parse({ ...JSON.parse(eventJson), contentJson });
}

export function compareEvents(left: EventStamp, right: EventStamp): number {
  return left.timestampMs - right.timestampMs || Number(left.id > right.id) - Number(left.id < right.id);
}
