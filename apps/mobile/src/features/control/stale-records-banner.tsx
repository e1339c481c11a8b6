import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { useLastSync } from '../sync/use-last-sync';

/** Warns that a team's records on this device may be incomplete. */
export function StaleRecordsBanner(): ReactNode {
  const lastSync = useLastSync();
  if (!lastSync?.isStale) return null;
  return (
    <Banner tone="attention" icon={CloudOff} title={lastSync.text} message="Newer records may be missing." />
  );
}
