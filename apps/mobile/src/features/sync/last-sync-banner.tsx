import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { useLastSync } from './use-last-sync';

/** Shows nothing in a workspace that syncs with nothing. */
export function LastSyncBanner(): ReactNode {
  const lastSync = useLastSync();
  if (!lastSync) return null;
  if (!lastSync.isStale) return <Banner tone="neutral" icon={RefreshCw} title={lastSync.text} />;
  return (
    <Banner
      tone="attention"
      icon={CloudAlert}
      title={lastSync.text}
      message="This procedure may have been replaced or suspended since. Sync first if you can."
    />
  );
}
