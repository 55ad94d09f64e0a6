import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import {THUMBNAIL_EDGE_PIXELS, type ImagePicker} from '../ImagePicker';

const MAX_EDGE_PIXELS = 2048;
/** The library does not resize a GIF on iOS. */
const MAX_THUMBNAIL_LENGTH = 600_000;

async function pickAsset(
  maxEdgePixels: number,
  options: {includeBase64?: boolean} = {},
): Promise<(Asset & {uri: string}) | null> {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(
    {
      ...options,
      mediaType: 'photo',
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
      // Below 1, the library re-encodes HEIC as JPEG on both platforms.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    },
  );
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(
      `image picker failed: errorCode ${errorCode}, errorMessage ${errorMessage}`,
    );
  }
  return {...asset, uri: asset.uri};
}

/**
 * After re-encoding, Android still reports the original type, and iOS reports
 * the non-standard `image/jpg`.
 */
function getFormat({type}: Asset): 'png' | 'jpeg' {
  return type === 'image/png' ? 'png' : 'jpeg';
}

export const nativeImagePicker: ImagePicker = {
  async pick() {
    const asset = await pickAsset(MAX_EDGE_PIXELS);
    if (!asset) {
      return null;
    }
    const format = getFormat(asset);
    return {
      uri: asset.uri,
      sizeBytes: asset.fileSize ?? 0,
      file: {uri: asset.uri, name: `photo.${format}`, type: `image/${format}`},
    };
  },

  async pickThumbnail() {
    const asset = await pickAsset(THUMBNAIL_EDGE_PIXELS, {includeBase64: true});
    if (!asset) {
      return null;
    }
    const length = asset.base64?.length ?? 0;
    if (length === 0 || length > MAX_THUMBNAIL_LENGTH) {
      throw new Error(
        `thumbnail length ${length} is not from 1 to ${MAX_THUMBNAIL_LENGTH}`,
      );
    }
    return `data:image/${getFormat(asset)};base64,${asset.base64}`;
  },
};
