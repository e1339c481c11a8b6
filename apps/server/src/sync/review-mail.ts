import { findReview, listAskedApprovers, parseContentJson, type SopEvent, type SopState } from '@sop/domain';

import { findEventRow } from './load-sops';
import { enqueueMemberMail, formatRevisionName, listMemberAddresses } from './member-mail';
import type { WorkspaceWrite } from './workspace-write';

/** Tells the asked approvers of a submission, and the submitter of a decision. `state` includes `event`. */
export async function enqueueReviewMail(
  write: WorkspaceWrite,
  state: SopState,
  event: SopEvent,
): Promise<void> {
  if (event.kind !== 'reviewSubmitted' && event.kind !== 'reviewApproved' && event.kind !== 'reviewReturned')
    return;
  const submissionId = event.kind === 'reviewSubmitted' ? event.id : event.submissionId;
  const target = findReview(state, submissionId);
  const contentJson = (await findEventRow(write, submissionId))?.contentJson;
  if (!target || !contentJson) throw new Error(`submissionId ${submissionId} is not stored`);

  const { submission } = target.review;
  const name = formatRevisionName(parseContentJson(contentJson), target.revision.number);
  const members = await listMemberAddresses(write);

  if (event.kind === 'reviewSubmitted') {
    const approvers = listAskedApprovers(
      members,
      [submission.actor.memberId, target.revision.start.actor.memberId],
      submission.approverId,
    );
    return enqueueMemberMail(write, approvers, `Review needed: ${name}`, [
      `${event.actor.name} submitted ${name} for review.`,
      submission.changeSummary && `What changed: ${submission.changeSummary}`,
      'Open Reviews in SOP Builder to approve or return it.',
    ]);
  }
  const submitters = members.filter(({ id }) => id === submission.actor.memberId);
  if (event.kind === 'reviewApproved')
    return enqueueMemberMail(write, submitters, `Approved: ${name}`, [
      `${event.actor.name} approved ${name}. It is now the revision in use.`,
    ]);
  return enqueueMemberMail(write, submitters, `Returned: ${name}`, [
    `${event.actor.name} returned ${name}.`,
    `Reason: ${event.reason}`,
    'Open it in SOP Builder to edit it and submit it again.',
  ]);
}
