import type { RevisionView } from '@sop/client';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/use-client-query';
import { Banner } from '../../ui/banner';
import { LastSyncBanner } from '../sync/last-sync-banner';
import { useLastSync } from '../sync/use-last-sync';

/** Warns when `view` shows as approved, but the device would not know of a later revision or a suspension. */
export function StaleApprovalBanner({ view }: { view: RevisionView }): ReactNode {
  const { isReadOnly } = useWorkspace().member;
  const lastSync = useLastSync();
  if (view.status !== 'approved') return null;
  if (!isReadOnly) return lastSync?.isStale && <LastSyncBanner />;
  return (
    <Banner
      tone="attention"
      icon={Lock}
      title="From a read-only backup"
      message="This procedure may have been replaced or suspended since."
    />
  );
}
