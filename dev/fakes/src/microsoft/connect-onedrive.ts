import { createOneDrive, type OneDrive, type SessionDependencies } from '@sop/client';

import { createFakeSessionDependencies } from '../fake-dependencies';
import type { FakeMicrosoft } from './fake-microsoft';

/** Signs a device in to the default account of `microsoft`. The default device has an empty keychain. */
export async function connectFakeOneDrive(
  microsoft: FakeMicrosoft,
  dependencies: SessionDependencies = createFakeSessionDependencies(microsoft.fetch),
): Promise<OneDrive> {
  const oneDrive = createOneDrive({ ...dependencies, fetch: microsoft.fetch }, microsoft.createConfig());
  await oneDrive.connect('app_folder');
  return oneDrive;
}
