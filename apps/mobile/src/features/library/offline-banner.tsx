import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';

export function OfflineBanner(): ReactNode {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline ? null : (
    <Banner tone="attention" icon={CloudOff} title="Offline. Your work is saved on this phone." />
  );
}
