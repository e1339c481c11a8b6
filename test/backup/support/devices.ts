import {
  enableBackup,
  exportWorkspace,
  importWorkspace,
  openSession,
  restoreBackup,
  setDisplayName,
  startSoloWorkspace,
  storePhoto,
  syncBackup,
  updateDraft,
  type Client,
} from '@sop/client';
import type { SopContent } from '@sop/domain';
import {
  buildStep,
  connectFakeOneDrive,
  createDraftSop,
  createFakeSessionDependencies,
  TEST_MEMBER_NAME,
  type FakeMicrosoft,
} from '@sop/fakes';

export type BackupDevice = Awaited<ReturnType<typeof createNewDevice>>;

/** A device before onboarding, signed in to `microsoft`. */
export async function createNewDevice(microsoft: FakeMicrosoft, generateId?: () => string) {
  const dependencies = createFakeSessionDependencies(microsoft.fetch);
  if (generateId) dependencies.generateId = generateId;
  const device = {
    dependencies,
    session: await openSession(dependencies),
    storage: (await connectFakeOneDrive(microsoft)).storage,
    /** The workspace on screen. */
    get client() {
      const { client } = device.session.store.getState();
      if (!client) throw new Error('the device has no workspace');
      return client;
    },
    /** Returns the reason of the failure, or null. */
    sync: async () => (await syncBackup(device.client, device.storage))?.reason ?? null,
    async restart() {
      device.session = await openSession(dependencies);
    },
  };
  return device;
}

/** A device with its own solo workspace and backup on, which has not synced yet. */
export async function createSoloDevice(microsoft: FakeMicrosoft, generateId?: () => string) {
  const device = await createNewDevice(microsoft, generateId);
  await setDisplayName(await startSoloWorkspace(device.session), TEST_MEMBER_NAME);
  await enableBackup(device.client);
  return device;
}

export async function createRestoredDevice(microsoft: FakeMicrosoft) {
  const device = await createNewDevice(microsoft);
  await restoreBackup(device.session, device.storage);
  await device.sync();
  return device;
}

/** Syncs each device twice, so that each ends with the changes of all. */
export async function syncAll(...devices: BackupDevice[]) {
  for (const device of [...devices, ...devices]) {
    const reason = await device.sync();
    if (reason) throw new Error(`a sync failed with reason ${reason}`);
  }
}

export function editDraft(client: Client, sopId: string, values: Partial<SopContent>) {
  return updateDraft(client, sopId, (content) => ({ ...content, ...values }));
}

/** Creates a draft with one step, whose photo's bytes are `photoText`. */
export async function createSopWithPhoto(client: Client, photoText = 'photo of the valve') {
  const sopId = await createDraftSop(client);
  const photo = await storePhoto(client, sopId, {
    bytes: new TextEncoder().encode(photoText),
    width: 4,
    height: 3,
  });
  await editDraft(client, sopId, { steps: [buildStep({ photo })] });
  return { sopId, photo };
}

export async function exportToBytes(client: Client) {
  const chunks: Uint8Array[] = [];
  await exportWorkspace(client, { write: async (chunk) => void chunks.push(chunk) });
  return new Uint8Array(Buffer.concat(chunks));
}

export function importBytes({ session }: Pick<BackupDevice, 'session'>, bytes: Uint8Array) {
  return importWorkspace(session, {
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  });
}
