import {
  findInterview,
  listTranscriptOffers,
  listVoiceCaptures,
  type Client,
  type Interview,
  type TranscriptOffer,
  type VoiceCapture,
} from '@sop/client';

import { useClientQuery } from '../../data/use-client-query';
import { useDraftSession } from '../builder/draft/draft-session';

export interface VoiceNotes {
  captures: VoiceCapture[];
  offers: TranscriptOffer[];
  interview: Interview | null;
}

const NO_VOICE_NOTES: VoiceNotes = { captures: [], offers: [], interview: null };

export async function loadVoiceNotes(client: Client, sopId: string): Promise<VoiceNotes> {
  return {
    captures: (await listVoiceCaptures(client, sopId)).filter(({ state }) => state !== 'recording'),
    offers: await listTranscriptOffers(client, sopId),
    interview: await findInterview(client, sopId),
  };
}

/** The open draft's recordings. The result keeps its identity across commits that change none of it. */
export function useVoiceNotes(): VoiceNotes {
  const { sopId } = useDraftSession().editor;
  const { data } = useClientQuery(['voiceNotes', sopId], (client) => loadVoiceNotes(client, sopId));
  return data ?? NO_VOICE_NOTES;
}
