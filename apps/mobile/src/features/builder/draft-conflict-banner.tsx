import type { Conflict } from '@sop/client';
import type { Revision } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useClient } from '../../data/client-provider';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { SCREEN_MARGIN } from '../../ui/theme';
import { ConflictBanner, ConflictList } from '../sync/conflict-list';
import { isOpenConflict, restoreConflict, useConflicts } from '../sync/use-conflicts';
import { useDraftSession } from './draft/draft-session';

/** Stays above the Builder's scroll, so that a conflict is seen from any step. It gives up its space to the keyboard. */
export function DraftConflictBanner({ revision }: { revision: Revision }): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useDraftSession();
  const conflicts = useConflicts(revision);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible || !conflicts.some(isOpenConflict)) return null;

  async function showConflicts(): Promise<void> {
    const conflict = await dialogs.showSheet<Conflict>(
      { title: 'Conflicts', message: 'Nothing is lost. The reviewer sees these too.' },
      (close) => <ConflictList conflicts={conflicts} onRestore={close} />,
    );
    if (conflict) await restoreConflict(client, conflict);
  }

  return (
    <View style={styles.banner}>
      <ConflictBanner conflicts={conflicts} onView={() => runAction(showConflicts)} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
