import type { TranscriptOffer, VoiceCapture } from '@sop/client';

import { useDraftContent } from '../builder/draft/draft-session';
import { useVoiceNotes } from './use-voice-notes';

/** Returns the recordings behind the unconfirmed item at `itemPath`, and their late transcripts. */
export function useItemRecordings(itemPath: string): { captures: VoiceCapture[]; offers: TranscriptOffer[] } {
  const { captures, offers } = useVoiceNotes();
  const captureIds = useDraftContent((content) =>
    content.unconfirmedDictations
      .filter((mark) => mark.fieldPath === itemPath)
      .map((mark) => mark.voiceCaptureId),
  );
  return {
    captures: captures.filter(({ id }) => captureIds.includes(id)),
    offers: offers.filter(({ voiceCaptureId }) => captureIds.includes(voiceCaptureId)),
  };
}
