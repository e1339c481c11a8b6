import { makeJobsDue } from '@sop/client';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { LastSyncBanner } from '../sync/last-sync-banner';
import { formatJobFailure } from '../sync/sync-texts';
import { useSyncStatus } from '../sync/use-sync-status';

/** Says how old the scan's answer may be. In a team, a sync from here updates the answer. */
export function ScanSyncBanner(): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const status = useSyncStatus().data;
  return (
    <>
      <LastSyncBanner />
      {status && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label="Sync now"
          isBusy={status.isSyncRequested}
          onPress={() => runAction(() => makeJobsDue(client))}
        />
      )}
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {status?.failure
          ? formatJobFailure(status.failure.reason)
          : 'Checked against the procedures on this phone.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
