import { systemClock } from '@sop/client';
import type { Services } from '@sop/mobile/services';

import { fetchServerInfo } from '../device/server-info';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { device } from './device';
import { documentPicker } from './document-picker';
import { openFileStore } from './file-store';
import { gallery } from './gallery';
import { createFetch } from './http';
import { imageEncoder } from './image-encoder';
import { microphone } from './microphone';
import { network } from './network';
import { createOneDriveConfig } from './onedrive-config';
import { printer } from './printer';
import { openSecretStore } from './secret-store';
import { sharing } from './sharing';
import { speaker, speechRecognizer } from './speech';
import { startSqlite } from './sql-connection';

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function openServices(shouldErase: boolean): Promise<Services> {
  // SQLite starts first: its lock keeps a second tab from erasing files that are in use.
  const openSqlConnection = await startSqlite(shouldErase);
  const { serverUrl, microsoft } = await fetchServerInfo(location.origin);
  return {
    openSqlConnection,
    secretStore: await openSecretStore(shouldErase),
    fetch: createFetch(),
    oneDrive: createOneDriveConfig(microsoft),
    fileStore: await openFileStore(shouldErase),
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    computeSha256,
    camera,
    microphone,
    speechRecognizer,
    speaker,
    gallery,
    documentPicker,
    clipboard,
    imageEncoder,
    printer,
    sharing,
    network,
    device,
    defaultServerUrl: serverUrl,
    isHttpsRequired: false,
  };
}
