import { storePhoto } from '@sop/client';
import { MAX_PHOTO_EDGE_PX, type Photo } from '@sop/domain';

import { useClient } from '../../data/client-provider';
import { isDiskFullError, UserFacingError } from '../../data/format-error';
import { useServices } from '../../services/services-context';

/** Returns a function that resizes the image at a temporary URI to the size of a stored photo. */
export function useEncodePhoto(): (uri: string) => Promise<Parameters<typeof storePhoto>[2]> {
  const { imageEncoder } = useServices();
  return (uri) =>
    imageEncoder.encodeJpeg(uri, MAX_PHOTO_EDGE_PX).catch((cause: unknown) => {
      if (isDiskFullError(cause)) throw cause;
      throw new UserFacingError('That picture could not be read. Try another one.', { cause });
    });
}

/** Returns a function that resizes the image at a temporary URI and stores it for `sopId`. */
export function useStorePhoto(sopId: string): (uri: string) => Promise<Photo> {
  const client = useClient();
  const encodePhoto = useEncodePhoto();
  return async (uri) => storePhoto(client, sopId, await encodePhoto(uri));
}
