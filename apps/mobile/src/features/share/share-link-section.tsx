import type { RevisionView } from '@sop/client';
import { router } from 'expo-router';
import LinkIcon from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { ListGroup, ListRow } from '../../ui/list';
import { routes } from '../navigation/routes';

export function useCanShareByLink(): boolean {
  const isTeam = useIsTeam();
  return usePermission('approve') && isTeam;
}

export function isShareable({ revision, state }: RevisionView): boolean {
  return revision.approval !== null && state.deletion === null;
}

/** The way from the export screen to the links of `view`, for those who may create one. */
export function ShareLinkSection({ view }: { view: RevisionView }): ReactNode {
  if (!useCanShareByLink() || !isShareable(view)) return null;
  return (
    <ListGroup>
      <ListRow
        icon={LinkIcon}
        title="Share by link"
        description="For someone without the app"
        onPress={() => router.navigate(routes.share(view.sopId, view.revision.id))}
      />
    </ListGroup>
  );
}
