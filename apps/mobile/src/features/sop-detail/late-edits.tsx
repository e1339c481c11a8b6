import { getWorkspace, listDraftChanges, loadSopState, type Client } from '@sop/client';
import { hasPermission, type ContentChange, type Revision, type SopState } from '@sop/domain';
import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';

import { useClientQuery } from '../../data/use-client-query';
import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/text';
import { routes } from '../navigation/routes';

/** Edits that reached the draft after `revision` was submitted, and so are not part of it. */
export interface LateEdits {
  revision: Revision;
  changes: ContentChange[];
}

/** Returns the latest revision if it is in review or approved. Otherwise the draft is open or was discarded. */
export function findFrozenRevision({ revisions }: SopState): Revision | null {
  const revision = revisions.at(-1);
  return revision?.state === 'in_review' || revision?.state === 'approved' ? revision : null;
}

/** Returns null when there are none, or when the member could not take them up. */
export async function findLateEdits(client: Client, sopId: string): Promise<LateEdits | null> {
  const revision = findFrozenRevision(await loadSopState(client, sopId));
  if (!revision || !hasPermission((await getWorkspace(client)).member, 'editDrafts')) return null;
  const changes = await listDraftChanges(client, sopId);
  return changes.length > 0 ? { revision, changes } : null;
}

export function describeLateEdits({ revision, changes }: LateEdits): { title: string; message: string } {
  return {
    title: `${formatCount(changes.length, 'later edit')} not in rev ${revision.number}`,
    message: revision.approval
      ? 'To take up what arrived after it was submitted, start a new revision and keep the edits.'
      : 'To take up what arrived after it was submitted, withdraw it and submit it again.',
  };
}

export function LateEditsBanner({ sopId }: { sopId: string }): ReactNode {
  const { data: lateEdits } = useClientQuery(['lateEdits', sopId], (client) => findLateEdits(client, sopId));
  return (
    lateEdits && (
      <Banner
        tone="attention"
        icon={FileClock}
        {...describeLateEdits(lateEdits)}
        action={{ label: 'View', onPress: () => router.navigate(routes.lateEdits(sopId)) }}
      />
    )
  );
}
