import { resolveProblem } from '@sop/client';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { usePermission } from '../../data/use-permission';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { showToast } from '../../ui/toast';
import { useRequireName } from '../identity/use-require-name';

interface ProblemTarget {
  runId: string;
  problemId: string;
}

/** Returns a function that lists a problem's "Resolve" action, or none for a member who is only a reader. */
export function useResolveActions(): (target: ProblemTarget) => { label: string; onPress(): void }[] {
  const client = useClient();
  const dialogs = useDialogs();
  const requireName = useRequireName();
  const { runAction } = useAction();
  const canResolve = usePermission('comment');

  async function promptToResolve(target: ProblemTarget): Promise<void> {
    if (!(await requireName())) return;
    const isResolved = await dialogs.promptText({
      title: 'Resolve this problem',
      message: 'It leaves the list, and stays in its run record with your name and note.',
      label: 'What was done?',
      submitLabel: 'Mark resolved',
      requiredMessage: 'Say what was done. It goes on the record.',
      inputProps: { multiline: true },
      onSubmit: (note) => resolveProblem(client, target, note),
    });
    if (isResolved) showToast('Problem resolved');
  }

  return (target) =>
    canResolve ? [{ label: 'Resolve', onPress: () => runAction(() => promptToResolve(target)) }] : [];
}
