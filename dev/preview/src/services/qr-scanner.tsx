import type { QrScannerProps } from '@sop/mobile/services';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { readSettings, updateSettings } from '../device/device-settings';

/** expo-camera reports an unchanged code at this interval. */
const SCAN_INTERVAL_MS = 500;
const VIEWFINDER_STYLE = { backgroundColor: '#26343A' };

/** Sees the text of the `qrCodeText` setting, until the scanner closes. */
export function QrScanner({ style, onScan }: QrScannerProps): ReactElement {
  const scanCode = useEffectEvent(() => {
    const { qrCodeText } = readSettings();
    if (qrCodeText !== '') onScan(qrCodeText);
  });

  useEffect(() => {
    updateSettings({ isQrScannerOpen: true });
    const timer = setInterval(scanCode, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      updateSettings({ isQrScannerOpen: false, qrCodeText: '' });
    };
  }, []);

  return <View style={[style, VIEWFINDER_STYLE]} />;
}
