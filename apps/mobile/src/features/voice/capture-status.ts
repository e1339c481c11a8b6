import type { VoiceCapture } from '@sop/client';
import { findStep, type SopContent } from '@sop/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';

import type { BadgeProps } from '../../ui/badge';

/** True when the author has typed into the capture's step or answer since it was recorded. */
export function isTypedOver(capture: VoiceCapture, content: SopContent): boolean {
  if (capture.isSuperseded) return true;
  const stepText = findStep(content, capture.stepId)?.text.trim() ?? '';
  return stepText !== '' && stepText !== capture.stepTextAtStart.trim();
}

/** True when no transcript is coming for `capture`, and the author has typed its text instead. */
export function isReplacedByTyping(
  capture: VoiceCapture,
  content: SopContent,
  canTranscribe: boolean,
): boolean {
  const hasNoTranscriber = capture.state === 'failed' || (capture.state === 'recorded' && !canTranscribe);
  return hasNoTranscriber && isTypedOver(capture, content);
}

export function getAwaitingBadge(canTranscribe: boolean): BadgeProps {
  return canTranscribe
    ? { label: 'Awaiting transcription', icon: Clock, tone: 'info' }
    : { label: 'Needs typing', icon: KeyboardIcon, tone: 'info' };
}

/** Returns the sentence that stands in for the text of a recording without a live transcript. */
export function describeMissingText(canTranscribe: boolean): string {
  return canTranscribe
    ? 'The text comes later.'
    : 'This phone cannot transcribe, so type the text afterwards.';
}

/** Returns null for a capture that has its text. */
export function getCaptureBadge(
  { state, transcript }: VoiceCapture,
  canTranscribe: boolean,
): BadgeProps | null {
  if (state === 'recorded') return getAwaitingBadge(canTranscribe);
  if (state === 'transcribing') return { label: 'Transcribing', icon: AudioLines, tone: 'info' };
  if (state === 'failed') return { label: 'Not transcribed', icon: CircleAlert, tone: 'danger' };
  return state === 'done' && transcript.trim() === ''
    ? { label: 'No speech heard', icon: AudioLines, tone: 'neutral' }
    : null;
}

const NO_SERVER_TRANSCRIBER = 'The team server has no speech recognition';

/** Returns why the capture waits or how it was transcribed, where the author needs to know. */
export function describeCapture(
  { state, failureReason, isServerFallback }: VoiceCapture,
  canTranscribe: boolean,
): string | null {
  if (state === 'failed') return 'The team server could not read this recording.';
  if (state === 'done')
    return isServerFallback ? `${NO_SERVER_TRANSCRIBER}, so this phone transcribed it.` : null;
  if (state === 'recorded' && !canTranscribe)
    return 'This phone has no speech recognition. Play the recording and type what you said.';
  if (state !== 'recorded' || failureReason === null) return null;
  if (failureReason === 'unreachable') return 'It is transcribed when you reconnect.';
  if (failureReason !== 'transcriber_missing') return 'The last try did not work. It is tried again soon.';
  return isServerFallback
    ? `${NO_SERVER_TRANSCRIBER}, and none is on for this phone. See Voice in Settings.`
    : 'No speech recognition is on for this phone. See Voice in Settings.';
}
