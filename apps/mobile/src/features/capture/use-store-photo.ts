import { storePhoto } from '@sop/client';
import { MAX_PHOTO_EDGE_PX, type Photo } from '@sop/domain';

import { useClient } from '../../data/client-provider';
import { isDiskFullError, UserFacingError } from '../../data/format-error';
import { useServices } from '../../services/services-context';

/** Returns a function that resizes the image at a temporary URI and stores it for `sopId`. */
export function useStorePhoto(sopId: string): (uri: string) => Promise<Photo> {
  const client = useClient();
  const { imageEncoder } = useServices();
  return async (uri) => {
    const jpeg = await imageEncoder.encodeJpeg(uri, MAX_PHOTO_EDGE_PX).catch((cause: unknown) => {
      if (isDiskFullError(cause)) throw cause;
      throw new UserFacingError('That picture could not be read. Try another one.', { cause });
    });
    return storePhoto(client, sopId, jpeg);
  };
}
