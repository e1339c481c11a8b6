import type { DocumentPicker } from '@sop/mobile/services';

import { readBytes } from './blob-bytes';
import { chooseFiles } from './file-input';

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes = [], isMultiple }) {
    const files = await chooseFiles(mimeTypes.join(','), isMultiple);
    return files.map((file) => ({
      fileName: file.name,
      sizeBytes: file.size,
      readAll: () => readBytes(file),
      readRange: (offset, byteCount) => readBytes(file.slice(offset, offset + byteCount)),
    }));
  },
};
