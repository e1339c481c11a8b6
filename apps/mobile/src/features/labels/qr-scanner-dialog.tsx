import { StatusBar } from 'expo-status-bar';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../data/use-action';
import { useDevicePermission } from '../../data/use-device-permission';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useShowDialog, type DialogControls } from '../../ui/dialogs/dialog-provider';
import { LoadingState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { createStyles, ForcedDarkTheme, SCREEN_MARGIN } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import { CameraNotice } from '../capture/camera-notice';

interface ScannerOptions<Result> {
  title: string;
  hint: string;
  deniedMessage: string;
  /** Returns null for a code of another kind. The scanner then stays open and shows `describeMismatch(text)`. */
  parse(text: string): Result | null;
  describeMismatch(text: string): string;
}

interface ScannerProps<Result> {
  options: ScannerOptions<Result>;
  controls: DialogControls<Result>;
}

function Viewfinder<Result>({ options, controls }: ScannerProps<Result>): ReactNode {
  const styles = useStyles();
  const { camera, device } = useServices();
  const { runAction } = useAction();
  const { status, requestPermission } = useDevicePermission(camera, { shouldAsk: true });
  const [hasFailed, setHasFailed] = useState(false);
  const [mismatchMessage, setMismatchMessage] = useState<string | null>(null);

  function handleScan(text: string): void {
    const result = options.parse(text);
    if (result === null) return setMismatchMessage(options.describeMismatch(text));
    device.playHaptic('success');
    controls.close(result);
  }

  function handleError(error: Error): void {
    console.warn(error);
    setHasFailed(true);
  }

  if (status === null) return <LoadingState />;
  if (status !== 'granted')
    return (
      <CameraNotice title="Camera access is off" message={options.deniedMessage}>
        <Button label="Open settings" onPress={() => runAction(() => device.openSettings())} />
        {status === 'denied' && <Button variant="text" label="Ask again" onPress={requestPermission} />}
      </CameraNotice>
    );
  if (hasFailed)
    return (
      <CameraNotice title="The camera did not start" message="Another app may be using it.">
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </CameraNotice>
    );
  return (
    <>
      <camera.QrScanner style={StyleSheet.absoluteFill} onScan={handleScan} onError={handleError} />
      <View style={styles.targetArea}>
        <View style={styles.target} />
      </View>
      <View style={styles.hint}>
        {mismatchMessage ? (
          <Banner tone="danger" icon={ScanQrCode} title={mismatchMessage} />
        ) : (
          <Banner tone="primary" icon={ScanQrCode} title={options.hint} />
        )}
      </View>
    </>
  );
}

function ScannerScreen<Result>({ options, controls }: ScannerProps<Result>): ReactNode {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const { isOpen, close, remove } = controls;
  useAndroidBack(isOpen, close);
  useEffect(() => (isOpen ? undefined : remove()), [isOpen, remove]);
  return (
    <Screen>
      <StatusBar style="light" />
      <ScreenHeader backKind="close" title={options.title} onBack={close} />
      <View style={[styles.viewfinder, { marginBottom }]}>
        {isOpen && <Viewfinder options={options} controls={controls} />}
      </View>
    </Screen>
  );
}

/** Returns a function that opens a full-screen scanner. It resolves with undefined when the user closes that. */
export function useQrScanner<Result>(options: ScannerOptions<Result>): () => Promise<Result | undefined> {
  const showDialog = useShowDialog();
  return () =>
    showDialog<Result>((controls) => (
      <ForcedDarkTheme>
        <ScannerScreen options={options} controls={controls} />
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
  targetArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  target: {
    width: 232,
    height: 232,
    borderRadius: 28,
    borderWidth: 3,
    borderColor: colors.text,
  },
  hint: { margin: SCREEN_MARGIN, marginTop: 0 },
}));
