import { failCriticalStep, handOverRun, stopRun, type Client, type UnfinishedRun } from '@sop/client';
import { findFailedCriticalStep, findStepNumber, type Step } from '@sop/domain';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import type { Dialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack } from '../../ui/screen';
import { routes } from '../navigation/routes';

export interface EndRunContext {
  dialogs: Dialogs;
  client: Client;
  unfinishedRun: UnfinishedRun;
  isTeam: boolean;
}

const STOP_PROMPT = {
  label: 'Why are you stopping?',
  submitLabel: 'Stop and record',
  requiredMessage: 'Give a reason. It goes on the record.',
  isDestructive: true,
  inputProps: { multiline: true },
};

function showRecord(runId: string): void {
  router.replace(routes.record(runId));
}

export async function promptToFailStep(context: EndRunContext, step: Step): Promise<void> {
  const { dialogs, client, unfinishedRun, isTeam } = context;
  const { sopId, content } = unfinishedRun;
  await dialogs.promptText({
    ...STOP_PROMPT,
    title: `Critical step ${findStepNumber(content, step.id)} failed`,
    message: `The run stops here and cannot be resumed.${isTeam ? ' The approvers are told by email.' : ''}`,
    onSubmit: async (reason) => showRecord(await failCriticalStep(client, sopId, step.id, reason)),
  });
}

export async function promptToStopRun({ dialogs, client, unfinishedRun }: EndRunContext): Promise<void> {
  await dialogs.promptText({
    ...STOP_PROMPT,
    title: 'Stop this run?',
    message: 'It goes on record as stopped, with your answers so far, and cannot be resumed.',
    onSubmit: async (reason) => showRecord(await stopRun(client, unfinishedRun.sopId, reason)),
  });
}

async function promptToHandOver({ dialogs, client, unfinishedRun, isTeam }: EndRunContext): Promise<void> {
  const destination = isTeam ? 'once both phones have synced' : 'on this phone';
  await dialogs.promptText({
    title: 'Hand over this run',
    message: `Signing as ${unfinishedRun.signerName}. The next person continues it from Records, ${destination}.`,
    label: 'Note for the next shift',
    submitLabel: 'Hand over',
    requiredMessage: 'Say how you are leaving the equipment.',
    inputProps: { multiline: true, placeholder: 'Which locks are on, and what is left to do' },
    onSubmit: async (note) => showRecord(await handOverRun(client, unfinishedRun.sopId, note)),
  });
}

/** A run with a failed critical check cannot be paused or handed over, so that the failure goes on record. */
export async function askToLeaveRun(context: EndRunContext): Promise<void> {
  const { run, content } = context.unfinishedRun;
  const failedStep = findFailedCriticalStep(run, content);
  if (failedStep) return promptToFailStep(context, failedStep);

  const choice = await context.dialogs.choose<'continue' | 'pause' | 'handOver' | 'stop'>({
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
        value: 'handOver',
        icon: ArrowRightLeft,
        label: 'Hand over to the next shift',
        description: 'You sign for your steps, and they do the rest',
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
  if (choice === 'handOver') await promptToHandOver(context);
  if (choice === 'stop') await promptToStopRun(context);
}
