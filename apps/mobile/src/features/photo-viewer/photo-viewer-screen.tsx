import { photoSchema, type Photo } from '@sop/domain';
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

/** A link can carry any text, and the photo's mediaId becomes part of a file path. */
function parsePhoto(photoJson = ''): Photo | null {
  try {
    return photoSchema.parse(JSON.parse(photoJson));
  } catch {
    return null;
  }
}

export function PhotoViewerScreen(): ReactNode {
  const { photoJson, label = 'Photo' } = useLocalSearchParams<{ photoJson?: string; label?: string }>();
  const insets = useSafeAreaInsets();
  const photo = parsePhoto(photoJson);
  if (!photo) return <NotFoundScreen />;
  return (
    <ForcedDarkTheme>
      <Screen>
        <StatusBar style="light" />
        <ScreenHeader backKind="close" title={label} />
        <ZoomableView>
          <MediaImage photo={photo} fit="contain" isFullResolution style={styles.photo} />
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
