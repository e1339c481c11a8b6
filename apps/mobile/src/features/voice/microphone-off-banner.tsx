import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';

import { useAction } from '../../data/use-action';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';

export const MICROPHONE_OFF_TITLE = 'Microphone access is off';

export function MicrophoneOffBanner(): ReactNode {
  const { device } = useServices();
  const { runAction } = useAction();
  return (
    <Banner
      tone="attention"
      icon={MicOff}
      title={MICROPHONE_OFF_TITLE}
      action={{ label: 'Open settings', onPress: () => runAction(() => device.openSettings()) }}
    />
  );
}
