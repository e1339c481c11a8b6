import { replaceDeviceId } from '../workspace/workspace';
import type { Registry } from './registry';
import { getStorageClient, type Session } from './session';

const INSTALLATION_ID_KEY = 'installationId';

/**
 * A phone that is restored from another's backup has that phone's device ids, so their concurrent edits
 * would count as one writer's and raise no conflict. The keychain is not part of a backup: when its id
 * differs from the registry's, every team workspace gets a new device id. A solo one keeps its id, by
 * which its import into a team tells its own fields. Call this before a sign-in.
 */
export async function claimInstallation(session: Session, registry: Registry): Promise<Registry> {
  const { secretStore, generateId } = session.dependencies;
  if (
    registry.installationId !== null &&
    registry.installationId === (await secretStore.getSecret(INSTALLATION_ID_KEY))
  )
    return registry;
  for (const { storageId } of registry.entries)
    await replaceDeviceId(await getStorageClient(session, storageId), 'team');
  const installationId = generateId();
  await secretStore.setSecret(INSTALLATION_ID_KEY, installationId);
  return { ...registry, installationId };
}
