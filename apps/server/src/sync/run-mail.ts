import {
  formatCheckAnswer,
  formatDateTime,
  formatReadingLimits,
  formatUtcOffset,
  hasPermission,
  isStepCompleted,
  type RunEvent,
  type RunResult,
  type SopState,
  type Step,
} from '@sop/domain';

import { loadRunRevision } from './accept-record';
import { enqueueMemberMail, formatRevisionName, listMemberAddresses } from './member-mail';
import type { WorkspaceWrite } from './sop-store';

function listFailedCheckLines(run: RunResult, step: Step): string[] {
  return step.checklist
    .filter((item) => run.answers[item.id]?.result === 'failed')
    .map((item) => {
      const limitsText = item.reading ? ` (${formatReadingLimits(item.reading)})` : '';
      return `${item.text}${limitsText}: ${formatCheckAnswer(item, run.answers[item.id])}`;
    });
}

/** Tells every approver when a critical step has failed. Does nothing for any other run. */
export async function enqueueFailedRunMail(
  write: WorkspaceWrite,
  state: SopState,
  event: RunEvent,
): Promise<void> {
  const { run, actor, time } = event;
  if (run.outcome !== 'failed') return;
  const { content, revisionNumber } = await loadRunRevision(write, state, event);
  const name = formatRevisionName(content, revisionNumber);
  const steps = content.steps.map((step, index) => ({ step, line: `${index + 1}. ${step.text}` }));
  const failedLines = steps
    .filter(({ step }) => step.id === run.failedStepId)
    .flatMap(({ step, line }) => [line, ...listFailedCheckLines(run, step)]);
  const doneLines = steps.filter(({ step }) => isStepCompleted(run, step.id)).map(({ line }) => line);
  const approvers = (await listMemberAddresses(write)).filter((member) => hasPermission(member, 'approve'));

  await enqueueMemberMail(write, approvers, `Critical step failed: ${name}`, [
    `${actor.name} stopped a run of ${name} on ${formatDateTime(time)} ${formatUtcOffset(time)}, because a critical step failed.`,
    failedLines.join('\n'),
    `Reason: ${run.stopReason}`,
    doneLines.length > 0
      ? ['Locks may still be on. These steps were already done:', ...doneLines].join('\n')
      : 'No step had been finished, but locks may still be on.',
    'Open Records in SOP Builder for the full record.',
  ]);
}
