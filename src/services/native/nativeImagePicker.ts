import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../ImagePicker';

const MAX_EDGE_PIXELS = 2048;

export const nativeImagePicker: ImagePicker = {
  async pick() {
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_EDGE_PIXELS,
        maxHeight: MAX_EDGE_PIXELS,
        // Below 1, the library re-encodes HEIC as JPEG on both platforms.
        quality: 0.9,
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) {
      return null;
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `image picker failed: errorCode ${errorCode}, errorMessage ${errorMessage}`,
      );
    }
    // After re-encoding, Android still reports the original type, and iOS
    // reports the non-standard `image/jpg`.
    const format = asset.type === 'image/png' ? 'png' : 'jpeg';
    return {
      uri: asset.uri,
      sizeBytes: asset.fileSize ?? 0,
      file: {uri: asset.uri, name: `photo.${format}`, type: `image/${format}`},
    };
  },
};
