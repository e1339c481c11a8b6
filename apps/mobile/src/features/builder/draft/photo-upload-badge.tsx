import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaState } from '../../../data/use-media-state';
import { useIsOnline } from '../../../services/use-is-online';
import { Badge } from '../../../ui/badge';
import { useDelayedFlag } from '../../sync/use-delayed-flag';

/** An upload that ends sooner than this does not move the layout. */
const BADGE_DELAY_MS = 1500;

/** Every upload fails while the device is offline, which the user need not act on. */
function UploadBadge({ hasFailed }: { hasFailed: boolean }): ReactNode {
  return useIsOnline() && hasFailed ? (
    <Badge tone="danger" icon={CloudAlert} label="Upload failed, will retry" />
  ) : (
    <Badge tone="attention" icon={CloudUpload} label="Photo waiting to upload" />
  );
}

/** Renders nothing once the team server has the photo, or in the device-only workspace. */
export function PhotoUploadBadge({
  mediaId,
  style,
}: {
  mediaId: string;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const mediaState = useMediaState(mediaId);
  const isUnsent = mediaState === 'local' || mediaState === 'uploading' || mediaState === 'failed';
  if (!useDelayedFlag(isUnsent, BADGE_DELAY_MS) && mediaState !== 'failed') return null;
  return (
    <View style={style}>
      <UploadBadge hasFailed={mediaState === 'failed'} />
    </View>
  );
}
