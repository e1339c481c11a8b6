import { findMediaState, type MediaState } from '@sop/client';
import { useQuery } from '@tanstack/react-query';

import { getClientQueryKey, useClient } from './client-provider';
import { useIsTeam } from './use-team-query';

/**
 * Observes a team's photo until both the device and the server hold it. Returns "loading" during the first
 * read, and null in the device-only workspace and for a photo without a readable state.
 */
export function useMediaState(mediaId: string): MediaState | 'loading' | null {
  const client = useClient();
  const isTeam = useIsTeam();
  const { data = null, isPending } = useQuery({
    queryKey: [...getClientQueryKey(client), 'mediaState', mediaId],
    queryFn: () => findMediaState(client, mediaId),
    enabled: (query) => isTeam && query.state.data !== 'uploaded',
  });
  return isTeam && isPending ? 'loading' : data;
}
