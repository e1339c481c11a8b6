import { systemClock } from '@sop/client';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { device } from './device';
import { documentPicker } from './document-picker';
import { fileStore } from './file-store';
import { gallery } from './gallery';
import { isHttpsRequired, sendRequest } from './http';
import { imageEncoder } from './image-encoder';
import { network } from './network';
import { createOneDriveConfig } from './onedrive-config';
import { printer } from './printer';
import { secretStore } from './secret-store';
import { computeSha256 } from './sha256';
import { sharing } from './sharing';
import { openSqlConnection } from './sql-connection';
import { deleteExpiredTemporaryFiles } from './temporary-files';
import { microphone } from './voice/microphone';
import { speaker } from './voice/speaker';
import { speechRecognizer } from './voice/speech-recognizer';

export { keepSplashScreenVisible } from './device';

/** Never rejects: a storage error surfaces in the first call that needs the storage, where a screen can show it. */
export async function createNativeServices(): Promise<Services> {
  deleteExpiredTemporaryFiles(Date.now());
  return {
    openSqlConnection,
    secretStore,
    fetch: sendRequest,
    oneDrive: createOneDriveConfig(),
    fileStore,
    clock: systemClock,
    generateId: randomUUID,
    computeSha256,
    camera,
    gallery,
    documentPicker,
    clipboard,
    imageEncoder,
    printer,
    sharing,
    network,
    device,
    microphone,
    speechRecognizer,
    speaker,
    // Expo inlines the value when it bundles the app.
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    isHttpsRequired: isHttpsRequired(),
  };
}
