import type { Photo } from '@sop/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoView } from '../../../ui/sop/photo';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { PhotoUploadBadge } from './photo-upload-badge';

/** Leaves room for the text and the tools around the photo. */
const MAX_PHOTO_HEIGHT = 220;

interface PhotoSlotProps {
  photo: Photo | null;
  label: string;
  isStoring: boolean;
}

/** An item's whole photo, or the progress of the one that is being stored. */
export function PhotoSlot({ photo, label, isStoring }: PhotoSlotProps): ReactNode {
  const { colors } = useTheme();
  if (!isStoring)
    return (
      photo && (
        <>
          <PhotoView photo={photo} label={label} maxHeight={MAX_PHOTO_HEIGHT} />
          <PhotoUploadBadge mediaId={photo.mediaId} />
        </>
      )
    );
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="textMuted">Adding photo…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 96, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
});
