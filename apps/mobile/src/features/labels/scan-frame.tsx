import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { LastSyncBanner } from '../sync/last-sync-banner';
import type { ScanNotice } from './scan-texts';
import { ScanSyncControls } from './scan-sync-controls';
import { ScanVerdictPanel } from './scan-verdict';

export const SCAN_TITLE = 'Scanned code';

export interface ScanAction {
  label: string;
  onPress(): void;
}

interface ScanFrameProps {
  notice: ScanNotice;
  /** Without one, the button closes the screen. */
  action?: ScanAction | null;
  isLastSyncHidden?: boolean;
  children?: ReactNode;
}

export function ScanFrame({ notice, action, isLastSyncHidden = false, children }: ScanFrameProps): ReactNode {
  const { device } = useServices();
  const isWarning = notice.tone === 'danger';
  useEffect(() => {
    if (isWarning) device.playHaptic('warning');
  }, [device, isWarning]);
  return (
    <Screen
      footer={<Button {...(action ?? { label: 'Done', onPress: navigateBack })} style={styles.button} />}
    >
      <ScreenHeader backKind="close" title={SCAN_TITLE} />
      <ScreenScroll>
        <ScanVerdictPanel {...notice} />
        {!isLastSyncHidden && <LastSyncBanner />}
        {children}
        {!isLastSyncHidden && <ScanSyncControls />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
