import { createJpegDataUri } from '@sop/client';
import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';

import type { JpegImage } from '../../services';
import { createStyles, RADII } from '../../ui/theme';

/** A photo of a document that is not stored yet. */
export function PendingPhoto({ jpeg, label }: { jpeg: JpegImage; label: string }): ReactNode {
  const uri = useMemo(() => createJpegDataUri(jpeg), [jpeg]);
  return (
    <Image
      accessible
      alt={label}
      accessibilityLabel={label}
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      style={useStyles().photo}
    />
  );
}

const useStyles = createStyles((colors) => ({
  photo: { width: '100%', height: 160, borderRadius: RADII.photo, backgroundColor: colors.surfaceMuted },
}));
