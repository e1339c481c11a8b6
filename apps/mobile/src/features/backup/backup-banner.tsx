import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../data/use-client-query';
import { Banner } from '../../ui/banner';
import { SCREEN_MARGIN } from '../../ui/theme';
import { findLastingFailure, useBackupStatus } from './backup-state';

const VIEW_BACKUP_ACTION = { label: 'View', onPress: () => router.navigate('/backup') };
const VIEW_SETTINGS_ACTION = { label: 'Options', onPress: () => router.navigate('/settings') };

/** Says that the backup needs the user, or that the workspace is a team's backup. It brings the screen margin. */
export function BackupBanner(): ReactNode {
  const { isReadOnly } = useWorkspace().member;
  const { data: status } = useBackupStatus();
  const failure = status?.isAvailable ? findLastingFailure(status) : null;
  if (!isReadOnly && !failure) return null;
  return (
    <View style={styles.banner}>
      {failure ? (
        <Banner
          tone="attention"
          icon={failure.icon}
          title="Backup needs attention"
          message={`${failure.title}.`}
          action={VIEW_BACKUP_ACTION}
        />
      ) : (
        <Banner
          tone="attention"
          icon={Lock}
          title="Read-only backup. It may be out of date."
          action={VIEW_SETTINGS_ACTION}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
