import { systemClock } from '@sop/client';
import type { Services } from '@sop/mobile/services';

import { camera } from './camera';
import { device } from './device';
import { openFileStore } from './file-store';
import { gallery } from './gallery';
import { imageEncoder } from './image-encoder';
import { network } from './network';
import { printer } from './printer';
import { sharing } from './sharing';
import { openSqlConnection } from './sql-connection';

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function openServices(shouldErase: boolean): Promise<Services> {
  // The database opens first: its lock keeps a second tab from erasing files that are in use.
  const sqlConnection = await openSqlConnection(shouldErase);
  return {
    sqlConnection,
    fileStore: await openFileStore(shouldErase),
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    computeSha256,
    camera,
    gallery,
    imageEncoder,
    printer,
    sharing,
    network,
    device,
  };
}
