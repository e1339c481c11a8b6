import { listRecoveredItems } from '@sop/client';
import type { ReactNode } from 'react';

import { useClientQuery } from '../../data/use-client-query';
import { useIsTeam } from '../../data/use-team-query';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { RecoveredSection } from '../sync/recovered-section';
import { WorkspaceFileSection } from './workspace-file-section';

export const BACKUP_TITLE = 'Backup';

/** A team's recovered items are on its Sync screen. */
function SoloRecoveredSection(): ReactNode {
  const { data: items = [] } = useClientQuery(['recoveredItems'], listRecoveredItems);
  if (items.length === 0) return null;
  return <RecoveredSection items={items} message="These changes could not be synced." />;
}

/** What the Backup screen shows in every state of OneDrive. */
export function BackupFrame({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactNode {
  const isTeam = useIsTeam();
  return (
    <Screen footer={footer}>
      <ScreenHeader title={BACKUP_TITLE} />
      <ScreenScroll>
        {children}
        {!isTeam && <SoloRecoveredSection />}
        <WorkspaceFileSection />
      </ScreenScroll>
    </Screen>
  );
}
