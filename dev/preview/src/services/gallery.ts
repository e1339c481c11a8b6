import type { Gallery } from '@sop/mobile/services';

import { chooseFiles } from './file-input';

export const gallery: Gallery = {
  async pickImages(maxCount) {
    const files = await chooseFiles('image/*', maxCount > 1);
    return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
  },
};
