import { getMediaPath } from '@sop/client';
import { formatAnnotations, type Photo } from '@sop/domain';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useMediaState } from '../../data/use-media-state';
import { Icon } from '../icon';
import { Text } from '../text';
import { createStyles, RADII } from '../theme';
import { Touchable } from '../touchable';
import { MarkupOverlay } from './markup-overlay';

/** A taller photo is fitted into a frame of this shape, so that it does not push its step off the screen. */
const MIN_FRAME_ASPECT_RATIO = 1;
const WAITING_LABEL = 'Photo not on this phone yet';

interface MediaImageProps {
  photo: Photo;
  fit: 'contain' | 'cover';
  /** Decodes every pixel, for zooming, instead of only enough for the frame. */
  isFullResolution?: boolean;
  style: StyleProp<ViewStyle>;
}

function StoredImage({ photo, fit, isFullResolution = false }: Omit<MediaImageProps, 'style'>): ReactNode {
  const { fileStore } = useClient();
  const { mediaId } = photo;
  const [failedMediaId, setFailedMediaId] = useState<string | null>(null);
  if (failedMediaId === mediaId) {
    return (
      <View accessible role="img" aria-label="Photo unavailable">
        <Icon icon={ImageOff} color="textMuted" />
      </View>
    );
  }
  return (
    <>
      <Image
        accessibilityLabel=""
        source={{ uri: fileStore.getUri(getMediaPath(mediaId)) }}
        recyclingKey={mediaId}
        contentFit={fit}
        allowDownscaling={!isFullResolution}
        // The file is already on the device; a disk cache would keep a copy after a purge.
        cachePolicy="memory"
        onError={() => setFailedMediaId(mediaId)}
        style={StyleSheet.absoluteFill}
      />
      {photo.annotations.length > 0 && <MarkupOverlay photo={photo} fit={fit} />}
    </>
  );
}

function WaitingImage({ hasCaption }: { hasCaption: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={WAITING_LABEL} style={styles.waiting}>
      <Icon icon={CloudDownload} color="textMuted" />
      {hasCaption && (
        <Text variant="label" color="textMuted" style={styles.waitingText}>
          {WAITING_LABEL}
        </Text>
      )}
    </View>
  );
}

/** A photo in a frame that `style` sizes. One that is not downloaded or cannot be read shows as an icon. */
export function MediaImage({ style, ...props }: MediaImageProps): ReactNode {
  const styles = useStyles();
  const mediaState = useMediaState(props.photo.mediaId);
  return (
    <View style={[styles.frame, style]}>
      {mediaState === 'remote' ? (
        <WaitingImage hasCaption={props.fit === 'contain'} />
      ) : (
        mediaState !== 'loading' && <StoredImage {...props} />
      )}
    </View>
  );
}

function openPhotoViewer(photo: Photo, label: string): void {
  // The router percent-decodes a parameter more than once, which would alter a label such as "50%25".
  const photoJson = JSON.stringify(photo).replaceAll('%', '\\u0025');
  router.navigate({ pathname: '/photo/[mediaId]', params: { mediaId: photo.mediaId, label, photoJson } });
}

/** The whole photo, never cropped, which opens full screen. `label` is text such as "Photo of step 2". */
export function PhotoView({
  photo,
  label,
  maxHeight = 440,
}: {
  photo: Photo;
  label: string;
  maxHeight?: number;
}): ReactNode {
  const aspectRatio = Math.max(photo.width / photo.height, MIN_FRAME_ASPECT_RATIO);
  const markupText = formatAnnotations(photo.annotations);
  return (
    <Touchable
      aria-label={markupText ? `${label}, marked with: ${markupText}` : label}
      accessibilityHint="Opens it full screen"
      onPress={() => openPhotoViewer(photo, label)}
    >
      <MediaImage
        photo={photo}
        fit="contain"
        style={{ width: '100%', aspectRatio, maxHeight, alignSelf: 'center' }}
      />
    </Touchable>
  );
}

export function PhotoThumbnail({ photo, size }: { photo: Photo; size: number }): ReactNode {
  return <MediaImage photo={photo} fit="cover" style={{ width: size, height: size }} />;
}

const useStyles = createStyles((colors) => ({
  waiting: { alignItems: 'center', gap: 6, padding: 8 },
  waitingText: { textAlign: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.photo,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
