import { listDraftableAnswers, type Client, type DraftEditor } from '@sop/client';
import type { SopContent } from '@sop/domain';

import type { Dialogs } from '../../ui/dialogs/use-dialogs';
import { formatCount } from '../../ui/text';
import { getAwaitingBadge, isReplacedByTyping } from './capture-status';
import { loadVoiceNotes, type VoiceNotes } from './use-voice-notes';

export interface PendingSpeech {
  message: string;
  actionLabel: string;
  /** The key in `routes` of the screen that resolves it. */
  route: 'interview' | 'recordings';
}

/** Returns what was said and is not in the draft yet, or null. */
export function describePendingSpeech(
  { captures, offers, interview }: VoiceNotes,
  content: SopContent,
  canTranscribe: boolean,
): PendingSpeech | null {
  const hasAnswers = interview?.answers.some((answer) => answer.text !== '' || answer.captures.length > 0);
  if (hasAnswers && !interview?.isFinished)
    return { message: 'Finish the interview to add its answers', actionLabel: 'Resume', route: 'interview' };

  const createRecordingsNotice = (message: string): PendingSpeech => ({
    message,
    actionLabel: 'View',
    route: 'recordings',
  });
  const untranscribed = captures
    .filter(({ state, transcript }) => state !== 'done' && transcript === '')
    .filter((capture) => !isReplacedByTyping(capture, content, canTranscribe));
  if (untranscribed.length > 0) {
    const status = untranscribed.every(({ state }) => state === 'failed')
      ? 'Not transcribed'
      : getAwaitingBadge(canTranscribe).label;
    return createRecordingsNotice(`${status}: ${formatCount(untranscribed.length, 'recording')}`);
  }
  if (listDraftableAnswers(interview).length > 0)
    return createRecordingsNotice('Adding your answers to the draft');
  return offers.length > 0 ? createRecordingsNotice(`${formatCount(offers.length, 'new transcript')}`) : null;
}

/** Resolves true when a submission leaves no speech out, or the author accepts that it does. */
export async function confirmPendingSpeech(
  client: Client,
  dialogs: Dialogs,
  editor: DraftEditor,
  canTranscribe: boolean,
): Promise<boolean> {
  const voiceNotes = await loadVoiceNotes(client, editor.sopId);
  const pending = describePendingSpeech(voiceNotes, editor.getContent(), canTranscribe);
  if (!pending) return true;
  return dialogs.confirm({
    title: 'Some of what you said is not in the draft',
    message: `${pending.message}. The reviewer sees only what is in the draft now.`,
    confirmLabel: 'Submit without it',
    cancelLabel: 'Not yet',
    isDestructive: true,
  });
}
