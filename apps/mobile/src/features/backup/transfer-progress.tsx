import type { BackupProgress } from '@sop/client';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useKeepAwake } from '../../services/use-keep-awake';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

export const INITIAL_PROGRESS: BackupProgress = { phase: 'checking', completedCount: 0, totalCount: 0 };

const PHASE_LABELS: Record<BackupProgress['phase'], string> = {
  checking: 'Checking the backup',
  downloading: 'Downloading procedures',
  merging: 'Reading procedures',
  packing: 'Packing procedures',
  uploading_media: 'Saving photos and recordings',
  uploading: 'Uploading procedures',
  downloading_media: 'Getting photos and recordings',
};

/** Keeps the screen on, since a locked phone suspends the transfer. */
export function TransferProgress({ progress }: { progress: BackupProgress }): ReactNode {
  useKeepAwake();
  const { colors } = useTheme();
  const { phase, completedCount, totalCount } = progress;
  const label = PHASE_LABELS[phase];
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <Text variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {totalCount > 0 ? (
          <Text variant="labelStrong">
            {completedCount} of {totalCount}
          </Text>
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
      <ProgressBar label={label} value={completedCount} total={Math.max(totalCount, 1)} />
    </View>
  );
}

/** For a transfer that the user waits for. */
export function TransferCard({ progress }: { progress: BackupProgress }): ReactNode {
  return (
    <Card>
      <Text variant="heading">Keep the app open</Text>
      <TransferProgress progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
  texts: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
