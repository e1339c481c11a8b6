import { getServerApi, type RevisionView } from '@sop/client';
import { formatDate, TEAM_ENDPOINTS, type ShareLink } from '@sop/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSession, useSessionState } from '../../data/client-provider';
import { useWorkspace } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { useReloadServerQueries, useServerQuery } from '../account/use-server-query';

interface ShareLinks {
  /** The SOP's links that still open, of any revision. */
  query: UseQueryResult<ShareLink[]>;
  createLink(lifetimeDays: number): Promise<ShareLink>;
  sendLink(link: ShareLink): Promise<void>;
  revokeLink(link: ShareLink): Promise<void>;
}

export function useShareLinks({ sopId, revision, content }: RevisionView): ShareLinks {
  const session = useSession();
  const { account } = useSessionState();
  const { sharing, clock } = useServices();
  const workspaceId = useWorkspace().id;
  const params = { workspaceId, sopId };
  const query = useServerQuery(
    ['shareLinks', params],
    async () => (await getServerApi(session).call(TEAM_ENDPOINTS.listShareLinks, { params })).shareLinks,
  );
  const reloadServerQueries = useReloadServerQueries();

  /** Runs after a failure too: the server may have acted although its answer was lost. */
  const reloadLinks = (): void => void reloadServerQueries();

  return {
    query,
    createLink: (lifetimeDays) =>
      getServerApi(session)
        .call(TEAM_ENDPOINTS.createShareLink, { params, body: { revisionId: revision.id, lifetimeDays } })
        .finally(reloadLinks),
    sendLink({ path, revisionNumber, expiresAtMs }) {
      const expiryText = formatDate(clock.getLocalTime(expiresAtMs));
      return sharing.shareText(
        `${content.code} rev ${revisionNumber}, ${content.title}. This link works until ${expiryText}:\n${account?.serverUrl}${path}`,
      );
    },
    async revokeLink({ id: shareLinkId }) {
      await getServerApi(session)
        .call(TEAM_ENDPOINTS.revokeShareLink, { params: { workspaceId, shareLinkId } })
        .finally(reloadLinks);
    },
  };
}
