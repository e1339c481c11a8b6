import {
  addComment,
  approveReview,
  returnReview,
  withdrawReview,
  type Client,
  type ReviewView,
} from '@sop/client';
import { findStepIndex } from '@sop/domain';
import { router } from 'expo-router';

import type { Device } from '../../services/services';
import type { Dialogs } from '../../ui/dialogs/use-dialogs';
import { showToast } from '../../ui/toast';
import { routes } from '../navigation/routes';

export interface ReviewActionContext {
  client: Client;
  device: Device;
  dialogs: Dialogs;
  view: ReviewView;
  isTeam: boolean;
  requireName(): Promise<boolean>;
}

/** Goes back to the SOP's detail screen, or replaces the review with it when the stack has none. */
export function leaveToProcedure({ sopId, revision }: ReviewView): void {
  const isShownByDefault = revision.state === 'discarded';
  router.dismissTo(routes.detail(sopId, isShownByDefault ? undefined : revision.id));
}

function formatApprovalMessage({
  view: { sinceApproved, isOwnSubmission },
  isTeam,
}: ReviewActionContext): string {
  const timeText = isTeam ? 'as soon as this phone has synced' : 'at once';
  const effect = sinceApproved
    ? `It replaces rev ${sinceApproved.revisionNumber} ${timeText}, and its text can no longer be changed.`
    : `It goes into use ${timeText}, and its text can no longer be changed.`;
  return isOwnSubmission
    ? `You are approving your own work. The record and every export will say that this is a self-approval.\n\n${effect}`
    : effect;
}

export async function confirmApproval(context: ReviewActionContext): Promise<void> {
  const { client, device, dialogs, view, isTeam, requireName } = context;
  if (!(await requireName())) return;
  const isConfirmed = await dialogs.confirm({
    title: `Approve rev ${view.revision.number}?`,
    message: formatApprovalMessage(context),
    confirmLabel: view.isOwnSubmission ? 'Approve my own work' : `Approve rev ${view.revision.number}`,
  });
  if (!isConfirmed) return;
  await approveReview(client, view);
  device.playHaptic('success');
  leaveToProcedure(view);
  showToast(
    isTeam ? 'Decision saved. It counts once it has synced.' : `Rev ${view.revision.number} is approved`,
  );
}

export async function promptForReturn({
  client,
  dialogs,
  view,
  requireName,
}: ReviewActionContext): Promise<void> {
  if (!(await requireName())) return;
  const isReturned = await dialogs.promptText({
    title: `Return rev ${view.revision.number}?`,
    message: 'It goes back to be edited and submitted again.',
    label: 'What needs to change?',
    submitLabel: 'Return it',
    requiredMessage: 'Give a reason, so that it can be put right.',
    inputProps: { multiline: true },
    onSubmit: (reason) => returnReview(client, view, reason),
  });
  if (isReturned) leaveToProcedure(view);
}

export async function confirmWithdrawal({
  client,
  dialogs,
  view,
  isTeam,
}: ReviewActionContext): Promise<void> {
  const isConfirmed = await dialogs.confirm({
    title: `Withdraw rev ${view.revision.number}?`,
    message: 'It becomes a draft again, with nothing lost. Submit it again when it is ready.',
    confirmLabel: 'Withdraw from review',
  });
  if (!isConfirmed) return;
  await withdrawReview(client, view);
  leaveToProcedure(view);
  showToast(isTeam ? 'Withdrawal saved. It counts once it has synced.' : 'Withdrawn. It is a draft again.');
}

export async function promptForComment(
  { client, dialogs, view, requireName }: ReviewActionContext,
  stepId: string | null,
): Promise<void> {
  if (!(await requireName())) return;
  await dialogs.promptText({
    title: stepId === null ? 'New comment' : `Comment on step ${findStepIndex(view.content, stepId) + 1}`,
    message: 'It stays with this review, under your name.',
    label: 'Comment',
    submitLabel: 'Add comment',
    requiredMessage: 'Write your comment first.',
    inputProps: { multiline: true },
    onSubmit: (text) => addComment(client, view, text, stepId),
  });
}
