import type { Camera, CameraViewProps, PermissionStatus } from '@sop/mobile/services';
import { getIllustrationUri, ILLUSTRATION_NAMES } from '@sop/samples';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { readSettings, updateSettings } from '../device/device-settings';
import { createBlob } from './blob-bytes';
import { imageEncoder } from './image-encoder';
import { QrScanner } from './qr-scanner';

/** Larger than MAX_PHOTO_EDGE_PX, as a phone's sensor is, so that the app must resize every photo. */
const SENSOR_EDGE_PX = 3024;
const SCENE_URIS = ILLUSTRATION_NAMES.map((name) => getIllustrationUri(name, SENSOR_EDGE_PX));

/** Outlives the view, so that each photo shows the next scene even when the camera was closed in between. */
let photoCount = 0;

function getCurrentSceneUri(): string {
  const uri = SCENE_URIS[photoCount % SCENE_URIS.length];
  if (!uri) throw new Error(`No scene for photoCount ${photoCount}`);
  return uri;
}

async function captureScene(): Promise<string> {
  const { bytes } = await imageEncoder.encodeJpeg(getCurrentSceneUri(), SENSOR_EDGE_PX);
  photoCount += 1;
  return URL.createObjectURL(createBlob(bytes, 'image/jpeg'));
}

function Viewfinder({ ref, style, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  const [sceneUri, setSceneUri] = useState(getCurrentSceneUri);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const photoUri = await captureScene();
      setSceneUri(getCurrentSceneUri());
      return photoUri;
    },
  }));

  return (
    <View style={style}>
      <img
        alt=""
        src={sceneUri}
        onLoad={() => onReady()}
        onError={() => onError(new Error('The scene failed to load'))}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isTorchOn ? 'brightness(1.25)' : 'none',
        }}
      />
    </View>
  );
}

async function getPermission(): Promise<PermissionStatus> {
  return readSettings().cameraPermission;
}

async function requestPermission(): Promise<PermissionStatus> {
  const status = await getPermission();
  if (status === 'granted' || status === 'blocked') return status;
  const isAllowed = window.confirm('Allow “SOP Builder” to use the camera?');
  updateSettings({ cameraPermission: isAllowed ? 'granted' : 'blocked' });
  return getPermission();
}

export const camera: Camera = { View: Viewfinder, QrScanner, getPermission, requestPermission };
