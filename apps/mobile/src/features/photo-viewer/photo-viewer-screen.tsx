import { idSchema } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '../../ui/screen';
import { MediaImage } from '../../ui/sop/photo';
import { Text } from '../../ui/text';
import { ForcedDarkTheme } from '../../ui/theme';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { ZoomableView } from './zoomable-view';

export function PhotoViewerScreen(): ReactNode {
  const { mediaId, label = 'Photo' } = useLocalSearchParams<{ mediaId: string; label?: string }>();
  const insets = useSafeAreaInsets();
  // A link can carry any text, and mediaId becomes part of a file path.
  if (!idSchema.safeParse(mediaId).success) return <NotFoundScreen />;
  return (
    <ForcedDarkTheme>
      <Screen>
        <StatusBar style="light" />
        <ScreenHeader backKind="close" title={label} />
        <ZoomableView>
          <MediaImage mediaId={mediaId} fit="contain" isFullResolution style={styles.photo} />
        </ZoomableView>
        <Text variant="caption" color="textMuted" style={[styles.hint, { marginBottom: insets.bottom }]}>
          Pinch or double-tap to zoom
        </Text>
      </Screen>
    </ForcedDarkTheme>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  hint: { padding: 12, textAlign: 'center' },
});
