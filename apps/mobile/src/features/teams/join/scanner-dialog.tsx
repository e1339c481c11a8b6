import { StatusBar } from 'expo-status-bar';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../../data/use-action';
import { useDevicePermission } from '../../../data/use-device-permission';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useShowDialog, type DialogControls } from '../../../ui/dialogs/dialog-provider';
import { LoadingState } from '../../../ui/empty-state';
import { Screen, ScreenHeader } from '../../../ui/screen';
import { createStyles, ForcedDarkTheme, SCREEN_MARGIN } from '../../../ui/theme';
import { useAndroidBack } from '../../../ui/use-android-back';
import { CameraNotice } from '../../capture/camera-notice';

import { parseInviteLink, type InviteLink } from './invite-link';

function Viewfinder({ onInvite }: { onInvite(invite: InviteLink): void }): ReactNode {
  const styles = useStyles();
  const { camera, device } = useServices();
  const { runAction } = useAction();
  const { status, requestPermission } = useDevicePermission(camera, { shouldAsk: true });
  const [scanState, setScanState] = useState<'searching' | 'not_invite' | 'failed'>('searching');

  function handleScan(text: string): void {
    const invite = parseInviteLink(text);
    if (!invite) return setScanState('not_invite');
    device.playHaptic('success');
    onInvite(invite);
  }

  function handleError(error: Error): void {
    console.warn(error);
    setScanState('failed');
  }

  if (status === null) return <LoadingState />;
  if (status !== 'granted')
    return (
      <CameraNotice
        title="Camera access is off"
        message="Allow the camera in Settings to scan an invite, or go back and type its details."
      >
        <Button label="Open settings" onPress={() => runAction(() => device.openSettings())} />
        {status === 'denied' && <Button variant="text" label="Ask again" onPress={requestPermission} />}
      </CameraNotice>
    );
  if (scanState === 'failed')
    return (
      <CameraNotice title="The camera did not start" message="Another app may be using it.">
        <Button label="Try again" onPress={() => setScanState('searching')} />
      </CameraNotice>
    );
  return (
    <>
      <camera.QrScanner style={StyleSheet.absoluteFill} onScan={handleScan} onError={handleError} />
      <View style={styles.target} />
      <View style={styles.hint}>
        {scanState === 'not_invite' ? (
          <Banner tone="danger" icon={ScanQrCode} title="That QR code is not a SOP Builder invite." />
        ) : (
          <Banner tone="primary" icon={ScanQrCode} title="Point the camera at the invite’s QR code." />
        )}
      </View>
    </>
  );
}

function ScannerScreen({ controls }: { controls: DialogControls<InviteLink> }): ReactNode {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const { isOpen, close, remove } = controls;
  useAndroidBack(isOpen, close);
  useEffect(() => (isOpen ? undefined : remove()), [isOpen, remove]);
  return (
    <Screen>
      <StatusBar style="light" />
      <ScreenHeader backKind="close" title="Scan an invite" onBack={close} />
      <View style={[styles.viewfinder, { marginBottom }]}>{isOpen && <Viewfinder onInvite={close} />}</View>
    </Screen>
  );
}

/** Returns a function that opens a full-screen scanner. It resolves with undefined when the user closes that. */
export function useInviteScanner(): () => Promise<InviteLink | undefined> {
  const showDialog = useShowDialog();
  return () =>
    showDialog<InviteLink>((controls) => (
      <ForcedDarkTheme>
        <ScannerScreen controls={controls} />
      </ForcedDarkTheme>
    ));
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  target: {
    alignSelf: 'center',
    width: 232,
    height: 232,
    borderRadius: 28,
    borderWidth: 3,
    borderColor: colors.text,
  },
  hint: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
}));
