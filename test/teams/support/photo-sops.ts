import { getMediaPath, saveDraftChanges, storePhoto } from '@sop/client';
import { buildJpeg } from '@sop/dev-server/testing';
import type { Photo } from '@sop/domain';

import type { TeamDevice } from './team-devices';

export async function takePhoto({ client }: TeamDevice, sopId: string) {
  return storePhoto(client, sopId, { bytes: await buildJpeg(), width: 64, height: 48 });
}

/** Takes a photo for the step with the id "a". */
export async function addStepPhoto(device: TeamDevice, sopId: string) {
  const photo = await takePhoto(device, sopId);
  await saveDraftChanges(device.client, sopId, { 'steps.a.photo': photo });
  return photo;
}

export function hasPhotoFile({ dependencies }: TeamDevice, { mediaId }: Photo) {
  return [...dependencies.fileStore.files.keys()].some((path) => path.endsWith(getMediaPath(mediaId)));
}
