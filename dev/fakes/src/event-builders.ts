import { computeContentHash, type EventPayload, type EventStamp, type SopContent } from '@sop/domain';

import { buildSopContent } from './content-builders';

let lastTimestampMs = 0;

/** Returns an event of the SOP "sop" that sorts after all events built before it. */
export function buildEvent<Payload extends EventPayload>(
  payload: Payload,
  memberId = 'author',
): Payload & EventStamp {
  lastTimestampMs += 1;
  return {
    ...payload,
    id: `event-${lastTimestampMs}`,
    sopId: 'sop',
    actor: { memberId, name: memberId },
    time: { timeMs: lastTimestampMs, utcOffsetMinutes: 0 },
    timestampMs: lastTimestampMs,
  };
}

type SubmissionEvent = Extract<EventPayload, { kind: 'reviewSubmitted' }> & EventStamp;

export function buildSubmissionEvent(
  revisionId: string,
  content: SopContent = buildSopContent(),
  memberId = 'author',
): SubmissionEvent {
  const contentJson = JSON.stringify(content);
  return buildEvent(
    {
      kind: 'reviewSubmitted',
      revisionId,
      contentJson,
      contentHash: computeContentHash(contentJson),
      changeSummary: 'Updated.',
      approverId: null,
    },
    memberId,
  );
}

export function buildApprovalEvent(
  submission: SubmissionEvent,
  memberId = 'approver',
): Extract<EventPayload, { kind: 'reviewApproved' }> & EventStamp {
  const isSelfApproval = submission.actor.memberId === memberId;
  return buildEvent(
    {
      kind: 'reviewApproved',
      submissionId: submission.id,
      contentHash: submission.contentHash,
      isSelfApproval,
    },
    memberId,
  );
}
