import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { describePendingSpeech } from './pending-speech';
import { useVoiceNotes } from './use-voice-notes';

/** Returns a function that resolves true when a submission leaves no speech out, or the author accepts that it does. */
export function useConfirmPendingSpeech(): () => Promise<boolean> {
  const dialogs = useDialogs();
  const pending = describePendingSpeech(useVoiceNotes());
  return async () =>
    !pending ||
    dialogs.confirm({
      title: 'Some of what you said is not in the draft',
      message: `${pending.message}. The reviewer sees only what is in the draft now.`,
      confirmLabel: 'Submit without it',
      cancelLabel: 'Not yet',
      isDestructive: true,
    });
}
