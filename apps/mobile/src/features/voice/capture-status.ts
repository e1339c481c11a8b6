import type { VoiceCapture } from '@sop/client';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { BadgeProps } from '../../ui/badge';

export const AWAITING_BADGE: BadgeProps = { label: 'Awaiting transcription', icon: Clock, tone: 'info' };

/** Returns null for a capture that has its text. */
export function getCaptureBadge({ state, transcript }: VoiceCapture): BadgeProps | null {
  if (state === 'recorded') return AWAITING_BADGE;
  if (state === 'transcribing') return { label: 'Transcribing', icon: AudioLines, tone: 'info' };
  if (state === 'failed') return { label: 'Not transcribed', icon: CircleAlert, tone: 'danger' };
  return state === 'done' && transcript.trim() === ''
    ? { label: 'No speech heard', icon: AudioLines, tone: 'neutral' }
    : null;
}

const NO_SERVER_TRANSCRIBER = 'The team server has no speech recognition';

/** Returns why the capture waits or how it was transcribed, where the author needs to know. */
export function describeCapture({ state, failureReason, isServerFallback }: VoiceCapture): string | null {
  if (state === 'failed') return 'The team server could not read this recording.';
  if (state === 'done')
    return isServerFallback ? `${NO_SERVER_TRANSCRIBER}, so this phone transcribed it.` : null;
  if (state !== 'recorded' || failureReason === null) return null;
  if (failureReason === 'unreachable') return 'It is transcribed when you reconnect.';
  if (failureReason !== 'transcriber_missing') return 'The last try did not work. It is tried again soon.';
  return isServerFallback
    ? `${NO_SERVER_TRANSCRIBER}, and none is on for this phone. See Voice in Settings.`
    : 'No speech recognition is on for this phone. See Voice in Settings.';
}
