import { makeJobsDue } from '@sop/client';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { formatJobFailure } from '../sync/sync-texts';
import { useSyncStatus } from '../sync/use-sync-status';

/** In a team, a sync from here updates the scan's answer. */
export function ScanSyncControls(): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  const status = useSyncStatus().data;
  return (
    <>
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
