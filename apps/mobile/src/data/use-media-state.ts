import { findMediaState, type MediaState } from '@sop/client';
import { useQuery } from '@tanstack/react-query';

import { getClientQueryKey, useClient } from './client-provider';
import { useIsTeam } from './use-team-query';

/**
 * Observes a photo until the device holds it, and in a team the server too. Returns "loading" during the first
 * read, and null for a photo that a device-only workspace holds or that has no readable state.
 */
export function useMediaState(mediaId: string): MediaState | 'loading' | null {
  const client = useClient();
  const isTeam = useIsTeam();
  const { data = null, isPending } = useQuery({
    queryKey: [...getClientQueryKey(client), 'mediaState', mediaId],
    queryFn: () => findMediaState(client, mediaId),
    enabled: ({ state }) =>
      state.data === undefined || state.data === 'remote' || (isTeam && state.data !== 'uploaded'),
  });
  if (isPending) return 'loading';
  return isTeam || data === 'remote' ? data : null;
}
