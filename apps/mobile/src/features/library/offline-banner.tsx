import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsTeam } from '../../data/use-team-query';
import { useIsOnline } from '../../services/use-is-online';
import { Banner } from '../../ui/banner';

/** For the device-only workspace. A team has SyncBanner. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const isOnline = useIsOnline();
  if (useIsTeam() || isOnline) return null;
  return (
    <View style={style}>
      <Banner tone="attention" icon={CloudOff} title="Offline. Your work is saved on this phone." />
    </View>
  );
}
