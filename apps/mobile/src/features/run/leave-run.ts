import { stopRun, type Client } from '@sop/client';
import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import type { Dialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack } from '../../ui/screen';
import { routes } from '../navigation/routes';

export async function promptToStopRun(dialogs: Dialogs, client: Client, sopId: string): Promise<void> {
  await dialogs.promptText({
    title: 'Stop this run?',
    message: 'It goes on record as stopped, with your answers so far, and cannot be resumed.',
    label: 'Why are you stopping?',
    submitLabel: 'Stop and record',
    requiredMessage: 'Give a reason. It goes on the record.',
    isDestructive: true,
    inputProps: { multiline: true },
    onSubmit: async (reason) => router.replace(routes.record(await stopRun(client, sopId, reason))),
  });
}

export async function askToLeaveRun(dialogs: Dialogs, client: Client, sopId: string): Promise<void> {
  const choice = await dialogs.choose<'continue' | 'pause' | 'stop'>({
    title: 'Leave this run?',
    choices: [
      { value: 'continue', icon: Play, label: 'Keep going' },
      {
        value: 'pause',
        icon: Pause,
        label: 'Resume later',
        description: 'It waits in Records, as you left it',
      },
      {
        value: 'stop',
        icon: CircleStop,
        label: 'Stop with a reason',
        description: 'It ends here, and goes on record as stopped',
        isDestructive: true,
      },
    ],
  });
  if (choice === 'pause') navigateBack();
  if (choice === 'stop') await promptToStopRun(dialogs, client, sopId);
}
