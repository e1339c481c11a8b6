import { listMembers } from '@sop/client';
import type { Member } from '@sop/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useClientQuery } from '../../data/use-client-query';

/** Observes the members as of this device's last sync. */
export function useMembersQuery(): UseQueryResult<Member[]> {
  return useClientQuery(['members'], listMembers);
}
