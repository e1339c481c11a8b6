import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { Gallery } from '../services';

/** Android's photo picker throws on a limit above MediaStore.getPickImagesMaxLimit(). */
const MAX_SELECTION_LIMIT = 100;

export const gallery: Gallery = {
  async pickImages(maxCount) {
    // The picker reads a selectionLimit of 0 as unlimited.
    if (maxCount < 1) return [];
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: Math.min(maxCount, MAX_SELECTION_LIMIT),
      orderedSelection: true,
      // With these two the picker copies the original, HEIC included, so that only encodeJpeg compresses it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return result.canceled ? [] : result.assets.map((asset) => asset.uri);
  },
};
