import { listApproverChoices, type Client } from '@sop/client';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import type { Dialogs } from '../../../ui/dialogs/use-dialogs';

/** Resolves with the chosen member's id, with null for any approver, or with undefined when the author backs out. */
export async function chooseApprover(
  client: Client,
  dialogs: Dialogs,
  sopId: string,
): Promise<string | null | undefined> {
  const approvers = await listApproverChoices(client, sopId);
  if (approvers.length === 0) {
    const isConfirmed = await dialogs.confirm({
      title: 'Nobody can approve this yet',
      message:
        'It needs an approver who neither started nor submitted it, and the team has none. An owner can invite one in Settings. If you submit now, it waits for them.',
      confirmLabel: 'Submit anyway',
      cancelLabel: 'Not now',
    });
    return isConfirmed ? null : undefined;
  }
  return dialogs.choose<string | null>({
    title: 'Who should review it?',
    message: 'They are told by email.',
    choices: [
      { value: null, icon: Users, label: 'Any approver', description: 'Whoever gets to it first' },
      ...approvers.map(({ id, displayName }) => ({ value: id, icon: User, label: displayName })),
    ],
  });
}
