import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Camera, CameraViewProps, PermissionStatus } from '../services';

function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? response.status : 'blocked';
}

function NativeCameraView({ ref, style, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync();
      if (picture === undefined) throw new Error('takePicture was called on an unmounted camera view');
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
      onMountError={({ message }) => onError(new Error(`Camera failed to start: ${message}`))}
    />
  );
}

export const camera: Camera = {
  View: NativeCameraView,

  async getPermission() {
    return getPermissionStatus(await ExpoCamera.getCameraPermissionsAsync());
  },

  async requestPermission() {
    return getPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync());
  },
};
