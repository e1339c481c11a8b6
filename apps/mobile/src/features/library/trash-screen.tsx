import {
  computeDaysUntilPurge,
  getWorkspace,
  listLibraryRows,
  loadSopState,
  restoreSop,
  type Client,
  type LibraryRow,
} from '@sop/client';
import { canDeleteSop, TRASH_RETENTION_DAYS } from '@sop/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallback } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { usePagedQuery } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { SopRow } from './sop-row';

const RETENTION_MESSAGE = `Deleted procedures stay here for ${TRASH_RETENTION_DAYS} days. Then they are erased, with their photos, history and records.`;

type RestorableRow = LibraryRow & { canRestore: boolean };

async function listTrashRows(client: Client, limit: number): Promise<RestorableRow[]> {
  const { member } = await getWorkspace(client);
  const rows: RestorableRow[] = [];
  for (const row of await listLibraryRows(client, { location: 'trash', sort: 'code' }, limit))
    rows.push({ ...row, canRestore: canDeleteSop(await loadSopState(client, row.sopId), member) });
  return rows;
}

function TrashRow({ row, timeMs }: { row: RestorableRow; timeMs: number }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const { runAction } = useAction();
  const dayCount = computeDaysUntilPurge(row.deletedAtMs ?? timeMs, timeMs);

  async function restore(): Promise<void> {
    await restoreSop(client, row.sopId);
    const isAwaitingServer = Boolean((await loadSopState(client, row.sopId)).deletion);
    if (isAwaitingServer) return showToast('It is restored once this phone has synced.');
    showToast(row.status === 'archived' ? 'Restored to the Archive' : 'Restored');
  }

  return (
    <>
      <SopRow row={row} timeText="" />
      <View style={styles.restoreLine}>
        <Text variant="caption" color="textMuted">
          Erased in {formatCount(dayCount, 'day')}
        </Text>
        {row.canRestore && (
          <Button
            variant="text"
            icon={RotateCcw}
            label="Restore"
            accessibilityLabel={`Restore ${row.title}`}
            onPress={() => runAction(restore)}
          />
        )}
      </View>
    </>
  );
}

export function TrashScreen(): ReactNode {
  const styles = useStyles();
  const { timeMs } = useCurrentTime();
  const { query, loadMore } = usePagedQuery(['trashRows'], listTrashRows);
  return (
    <Screen>
      <ScreenHeader title="Trash" />
      {query.isSuccess ? (
        <GroupedList
          items={query.data}
          getKey={(row) => row.sopId}
          renderItem={(row) => <TrashRow row={row} timeMs={timeMs} />}
          onEndReached={loadMore}
          header={
            query.data.length > 0 ? (
              <Text color="textMuted" style={styles.explanation}>
                {RETENTION_MESSAGE}
              </Text>
            ) : null
          }
          empty={<EmptyState icon={Trash2} title="Trash is empty" message={RETENTION_MESSAGE} />}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  explanation: { paddingBottom: 16 },
  restoreLine: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: 14,
    paddingRight: 6,
    borderTopWidth: 1,
    borderColor: colors.surfaceMuted,
  },
}));
