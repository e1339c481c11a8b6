import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isDiskFullError, UserFacingError } from '../../data/format-error';
import { useAction } from '../../data/use-action';
import type { CameraHandle } from '../../services';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { BUTTON_HEIGHT, createStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CameraNotice } from './camera-notice';
import { useCameraPermission } from './use-camera-permission';

const SHUTTER_SIZE = 80;

interface CameraPanelProps {
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  /** Runs before the camera or the gallery is used, and may throw to refuse. Returns how many images fit. */
  getMaxImageCount(): number;
  /** Receives temporary URIs. The controls are busy until it settles, and its failure is shown. */
  onImages(uris: string[]): Promise<void>;
  /** Shown between the viewfinder and the controls. */
  children?: ReactNode;
  /** The control to the right of the shutter. */
  trailingControl?: ReactNode;
}

/** The viewfinder with its torch, shutter and gallery. It fills the rest of a dark Screen. */
export function CameraPanel(props: CameraPanelProps): ReactNode {
  const { isTorchOn, onTorchChange, getMaxImageCount, onImages, children, trailingControl } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { camera, gallery, device } = useServices();
  const { runAction, isBusy } = useAction();
  const { status, requestPermission } = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const canShoot = status === 'granted' && cameraState === 'ready';
  useEffect(() => device.keepScreenAwake(), [device]);

  async function takePhoto(): Promise<void> {
    getMaxImageCount();
    device.playHaptic('selection');
    const uri = await cameraRef.current?.takePicture().catch((cause: unknown) => {
      if (isDiskFullError(cause)) throw cause;
      throw new UserFacingError('The camera could not take that photo. Try again.', { cause });
    });
    if (uri) await onImages([uri]);
  }

  async function pickImages(): Promise<void> {
    const uris = await gallery.pickImages(getMaxImageCount());
    if (uris.length > 0) await onImages(uris);
  }

  function renderViewfinder(): ReactNode {
    if (status === null) return <LoadingState />;
    if (status !== 'granted') {
      return (
        <CameraNotice
          title="Camera access is off"
          message="Allow the camera in Settings to take photos. The gallery and typing still work."
        >
          <Button label="Open settings" onPress={() => runAction(() => device.openSettings())} />
          {status !== 'blocked' && <Button variant="text" label="Ask again" onPress={requestPermission} />}
        </CameraNotice>
      );
    }
    if (cameraState === 'failed') {
      return (
        <CameraNotice
          title="The camera did not start"
          message="Another app may be using it. The gallery and typing still work."
        >
          <Button label="Try again" onPress={() => setCameraState('starting')} />
        </CameraNotice>
      );
    }
    return (
      <>
        <camera.View
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          onReady={() => setCameraState('ready')}
          onError={(error) => {
            console.warn(error);
            setCameraState('failed');
          }}
        />
        <IconButton
          variant="large"
          icon={isTorchOn ? Flashlight : FlashlightOff}
          color={isTorchOn ? 'primary' : 'text'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => onTorchChange(!isTorchOn)}
          style={styles.torch}
        />
      </>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>{renderViewfinder()}</View>
      {children}
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        <IconButton
          variant="large"
          icon={Images}
          label="Choose from gallery"
          onPress={() => runAction(pickImages)}
        />
        <Touchable
          aria-label="Take photo"
          aria-busy={isBusy}
          disabled={!canShoot}
          onPress={() => runAction(takePhoto)}
          style={[styles.shutter, !canShoot && !isBusy && styles.disabledShutter]}
        >
          <View style={styles.shutterDisc}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
          </View>
        </Touchable>
        {trailingControl ?? <View style={styles.controlSpacer} />}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: { flex: 1, borderRadius: 24, overflow: 'hidden', backgroundColor: colors.surface },
  torch: { position: 'absolute', top: 12, right: 12 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: 14,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.text,
  },
  disabledShutter: { opacity: 0.25 },
  controlSpacer: { width: BUTTON_HEIGHT },
}));
