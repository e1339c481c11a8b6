import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isDiskFullError, UserFacingError } from '../../data/format-error';
import { useAction } from '../../data/use-action';
import { useDevicePermission } from '../../data/use-device-permission';
import type { CameraHandle } from '../../services';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { BUTTON_HEIGHT, createStyles, RADII, useTheme } from '../../ui/theme';
import { CameraControls, Shutter, Viewfinder } from './camera-frame';
import { CameraNotice } from './camera-notice';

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
  const { camera, gallery, device } = useServices();
  const { runAction, isBusy } = useAction();
  const { status, requestPermission } = useDevicePermission(camera, { shouldAsk: true });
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
      <Viewfinder>{renderViewfinder()}</Viewfinder>
      {children}
      <CameraControls>
        <IconButton
          variant="large"
          icon={Images}
          label="Choose from gallery"
          onPress={() => runAction(pickImages)}
        />
        <Shutter
          aria-label="Take photo"
          aria-busy={isBusy}
          disabled={!canShoot}
          onPress={() => runAction(takePhoto)}
          style={!canShoot && !isBusy && styles.disabledShutter}
        >
          <View style={styles.shutterDisc}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
          </View>
        </Shutter>
        {trailingControl ?? <View style={styles.controlSpacer} />}
      </CameraControls>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  torch: { position: 'absolute', top: 12, right: 12 },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  disabledShutter: { opacity: 0.25 },
  controlSpacer: { width: BUTTON_HEIGHT },
}));
