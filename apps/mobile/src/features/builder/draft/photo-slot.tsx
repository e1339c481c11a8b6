import type { Photo } from '@sop/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Chip } from '../../../ui/chip';
import { PhotoView } from '../../../ui/sop/photo';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { useIsLargeText } from '../../../ui/use-is-large-text';
import { useIsWideScreen } from '../../../ui/use-is-wide-screen';
import { PhotoUploadBadge } from './photo-upload-badge';

/** Leaves room for the text and the tools around the photo. */
const MAX_PHOTO_HEIGHT = 220;
const MAX_TABLET_PHOTO_HEIGHT = 360;

export function PhotoProgress(): ReactNode {
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={useTheme().colors.primary} />
      <Text color="textMuted">Adding photo…</Text>
    </View>
  );
}

interface PhotoSlotProps {
  photo: Photo | null;
  label: string;
  isStoring: boolean;
  onMarkUp(): void;
}

/** An item's whole photo, or the progress of the one that is being stored. */
export function PhotoSlot({ photo, label, isStoring, onMarkUp }: PhotoSlotProps): ReactNode {
  const isLargeText = useIsLargeText();
  const maxHeight = useIsWideScreen() ? MAX_TABLET_PHOTO_HEIGHT : MAX_PHOTO_HEIGHT;
  if (isStoring) return <PhotoProgress />;
  if (!photo) return null;
  return (
    <>
      <View>
        <PhotoView photo={photo} label={label} maxHeight={maxHeight} />
        <View style={styles.markupButton}>
          <Chip
            icon={PenLine}
            label={isLargeText ? undefined : 'Mark up'}
            accessibilityLabel={`Mark up: ${label}`}
            onPress={onMarkUp}
          />
        </View>
      </View>
      <PhotoUploadBadge mediaId={photo.mediaId} />
    </>
  );
}

const styles = StyleSheet.create({
  markupButton: { position: 'absolute', right: 8, bottom: 4 },
  progress: { minHeight: 96, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
});
