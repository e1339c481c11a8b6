import { photoSchema, type Photo } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '../../ui/screen';
import { MediaImage } from '../../ui/sop/photo';
import { Text } from '../../ui/text';
import { createStyles, ForcedDarkTheme } from '../../ui/theme';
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

/** It has no Screen, whose column would clip a zoomed photo on a tablet. */
function PhotoViewer({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScreenHeader backKind="close" title={label} />
      <ZoomableView>
        <MediaImage photo={photo} fit="contain" isFullResolution style={styles.photo} />
      </ZoomableView>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        Pinch or double-tap to zoom
      </Text>
    </View>
  );
}

export function PhotoViewerScreen(): ReactNode {
  const { photoJson, label = 'Photo' } = useLocalSearchParams<{ photoJson?: string; label?: string }>();
  const photo = parsePhoto(photoJson);
  if (!photo) return <NotFoundScreen />;
  return (
    <ForcedDarkTheme>
      <PhotoViewer photo={photo} label={label} />
    </ForcedDarkTheme>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  hint: { padding: 12, textAlign: 'center' },
}));
