import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import type {PickedImage} from '../services/ImagePicker';
import {fetchJson} from './fetchJson';
import {zMedia} from './generated/zod.gen';
import {RequestError} from './RequestError';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const IMAGE_TOO_LARGE_MESSAGE =
  'That photo is larger than 10 MB. Please choose a smaller one.';

/** Enough for `MAX_IMAGE_BYTES` at 0.7 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AxiosRequestConfig['signal'];
}

/**
 * Uploads a photo and resolves to its URL, which one post or the avatar can
 * use. An image above `MAX_IMAGE_BYTES` is refused without a request.
 */
export async function uploadMedia(
  http: AxiosInstance,
  image: PickedImage,
  {onProgress, signal}: UploadOptions = {},
): Promise<string> {
  if (image.sizeBytes > MAX_IMAGE_BYTES) {
    throw new RequestError({
      kind: 'refused',
      code: 'image_too_large',
      message: IMAGE_TOO_LARGE_MESSAGE,
    });
  }
  const data = new FormData();
  // React Native's FormData also takes a file description, which the standard type omits.
  data.append('file', image.file as Blob);
  const {url} = await fetchJson(http, zMedia, {
    method: 'POST',
    url: '/media',
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({progress = 0}) => onProgress?.(progress),
  });
  return url;
}
