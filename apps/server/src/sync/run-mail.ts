import {
  formatCheckAnswer,
  formatDateTime,
  formatReadingLimits,
  formatUtcOffset,
  hasPermission,
  isStepCompleted,
  RUN_OUTCOME_LABELS,
  type CheckAnswer,
  type ChecklistItem,
  type RunEvent,
  type RunResult,
  type SopContent,
  type SopState,
} from '@sop/domain';

import { loadRunRevision } from './accept-record';
import { enqueueMemberMail, formatRevisionName, listMemberAddresses } from './member-mail';
import type { WorkspaceWrite } from './workspace-write';

function formatCheckLine(item: ChecklistItem, answer: CheckAnswer | undefined): string {
  const limitsText = item.reading ? ` (${formatReadingLimits(item.reading)})` : '';
  return `${item.text}${limitsText}: ${formatCheckAnswer(item, answer)}`;
}

function listFailureParagraphs(run: RunResult, content: SopContent): string[] {
  const steps = content.steps.map((step, index) => ({ step, line: `${index + 1}. ${step.text}` }));
  const failedLines = steps
    .filter(({ step }) => step.id === run.failedStepId)
    .flatMap(({ step, line }) => [
      line,
      ...step.checklist.map((item) => formatCheckLine(item, run.answers[item.id])),
    ]);
  const doneLines = steps.filter(({ step }) => isStepCompleted(run, step.id)).map(({ line }) => line);
  return [
    failedLines.join('\n'),
    `Reason: ${run.stopReason}`,
    doneLines.length > 0
      ? ['Locks may still be on. These steps were already done:', ...doneLines].join('\n')
      : 'No step had been finished, but locks may still be on.',
  ];
}

/** Returns a line for each failure of a critical check that was changed afterwards. */
function listChangedFailureLines(run: RunResult, { steps }: SopContent): string[] {
  const criticalChecks = steps.flatMap((step) => (step.isCritical ? step.checklist : []));
  return criticalChecks.flatMap((item) =>
    run.replacedFailures
      .filter(({ itemId }) => itemId === item.id)
      .map(
        (answer) =>
          `${formatCheckLine(item, answer)}, changed to: ${formatCheckAnswer(item, run.answers[item.id])}`,
      ),
  );
}

/** Tells every approver when a critical step failed, or when a critical check failed and was changed. */
export async function enqueueRunMail(write: WorkspaceWrite, state: SopState, event: RunEvent): Promise<void> {
  const { run, actor, time } = event;
  const isFailed = run.outcome === 'failed';
  if (!isFailed && run.replacedFailures.length === 0) return;
  const { content, revisionNumber } = await loadRunRevision(write, state, event);
  const changedLines = listChangedFailureLines(run, content);
  if (!isFailed && changedLines.length === 0) return;

  const name = formatRevisionName(content, revisionNumber);
  const approvers = (await listMemberAddresses(write)).filter((member) => hasPermission(member, 'approve'));
  const subject = `${isFailed ? RUN_OUTCOME_LABELS.failed : 'Critical check failed, then changed'}: ${name}`;
  await enqueueMemberMail(write, approvers, subject, [
    `${actor.name} ended a run of ${name} on ${formatDateTime(time)} ${formatUtcOffset(time)}. Outcome: ${RUN_OUTCOME_LABELS[run.outcome]}.`,
    ...(isFailed ? listFailureParagraphs(run, content) : []),
    changedLines.join('\n'),
    'Open Records in SOP Builder for the full record.',
  ]);
}
