import { getServerApi } from '@sop/client';
import { hasPermission, TEAM_ENDPOINTS, type Invite } from '@sop/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';

import { useSession } from '../../data/client-provider';
import { useWorkspace } from '../../data/use-client-query';
import { useServerQuery } from '../account/use-server-query';
import { useMembersQuery } from './use-members-query';

export type Roster = z.infer<typeof TEAM_ENDPOINTS.listMembers.response>;

/** Reads what only an owner may, again whenever sync reports a change of members. */
function useOwnerQuery<Result>(
  name: string,
  read: (params: { workspaceId: string }) => Promise<Result>,
): UseQueryResult<Result> {
  const { id: workspaceId, member } = useWorkspace();
  const isOwner = hasPermission(member, 'manageWorkspace');
  const { data: members } = useMembersQuery();
  const query = useServerQuery([name, workspaceId], () => read({ workspaceId }), { isEnabled: isOwner });
  const { refetch } = query;
  useEffect(() => {
    if (isOwner && members) void refetch({ cancelRefetch: false });
  }, [isOwner, members, refetch]);
  return query;
}

export function useRosterQuery(): UseQueryResult<Roster> {
  const session = useSession();
  return useOwnerQuery('roster', (params) =>
    getServerApi(session).call(TEAM_ENDPOINTS.listMembers, { params }),
  );
}

export function useInvitesQuery(): UseQueryResult<Invite[]> {
  const session = useSession();
  return useOwnerQuery(
    'invites',
    async (params) => (await getServerApi(session).call(TEAM_ENDPOINTS.listInvites, { params })).invites,
  );
}
