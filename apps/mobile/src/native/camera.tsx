import { Camera as ExpoCamera, CameraView, type CameraMountError } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Camera, CameraViewProps, QrScannerProps } from '../services';
import { getPermissionStatus } from './permission-status';

function createMountError({ message }: CameraMountError): Error {
  return new Error(`Camera failed to start: ${message}`);
}

function NativeCameraView({ ref, style, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync();
      if (picture === undefined) throw new Error('takePicture was called on an unmounted camera view');
      // iOS resolves without a URI when it cannot write the file to the cache directory.
      if (!picture.uri) throw new Error('takePictureAsync returned no uri: no space left for the picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait. Without this, iOS saves a landscape photo sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={(event) => onError(createMountError(event))}
    />
  );
}

function NativeQrScanner({ style, onScan, onError }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display value, which may omit part of the text. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={(event) => onError(createMountError(event))}
    />
  );
}

export const camera: Camera = {
  View: NativeCameraView,
  QrScanner: NativeQrScanner,

  async getPermission() {
    return getPermissionStatus(await ExpoCamera.getCameraPermissionsAsync());
  },

  async requestPermission() {
    return getPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync());
  },
};
