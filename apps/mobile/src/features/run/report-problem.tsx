import { removeProblem, type UnfinishedRun } from '@sop/client';
import { findStepNumber, formatRunTime, type Problem } from '@sop/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useCurrentTime } from '../../data/use-current-time';
import { Button } from '../../ui/button';
import { useShowDialog } from '../../ui/dialogs/dialog-provider';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ProblemCard } from '../records/problem-card';
import { ProblemPrompt } from './problem-prompt';

interface ReportProblemButtonProps {
  unfinishedRun: UnfinishedRun;
  /** Null for a problem with the procedure as a whole. */
  stepId: string | null;
}

export function ReportProblemButton({
  unfinishedRun: { sopId },
  stepId,
}: ReportProblemButtonProps): ReactNode {
  const showDialog = useShowDialog();
  const { runAction } = useAction();
  const showPrompt = (): Promise<unknown> =>
    showDialog<true>((controls) => <ProblemPrompt controls={controls} sopId={sopId} stepId={stepId} />);
  return <Button variant="text" icon={Flag} label="Report a problem" onPress={() => runAction(showPrompt)} />;
}

interface ReportedProblemsProps {
  unfinishedRun: UnfinishedRun;
  problems: Problem[];
}

/** Problems of an unfinished run, which their reporter can still remove. */
export function ReportedProblems({
  unfinishedRun: { sopId, content },
  problems,
}: ReportedProblemsProps): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const now = useCurrentTime();

  async function confirmRemoval({ id, photo }: Problem): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this problem?',
      message: `${photo ? 'Its note and its photo are' : 'Its note is'} deleted, and nobody is told.`,
      confirmLabel: 'Remove problem',
      isDestructive: true,
    });
    if (isConfirmed) await removeProblem(client, sopId, id);
  }

  return problems.map((problem) => (
    <ProblemCard
      key={problem.id}
      problem={problem}
      stepNumber={findStepNumber(content, problem.stepId)}
      caption={`Reported ${formatRunTime(problem.reportedAtMs, now)}`}
      actions={[{ label: 'Remove', onPress: () => runAction(() => confirmRemoval(problem)) }]}
    />
  ));
}
