/** React Native's FormData reads a local file from this description. */
export interface FormDataFile {
  uri: string;
  name: string;
  type: string;
}

export interface PickedImage {
  /** For `<Image source={{uri}}>`. */
  uri: string;
  sizeBytes: number;
  /** The value for `FormData.append`. */
  file: FormDataFile | Blob;
}

export const THUMBNAIL_EDGE_PIXELS = 320;

export interface ImagePicker {
  /**
   * Opens the photo library. Resolves to null when the user cancels. A HEIC
   * photo arrives as JPEG.
   */
  pick(): Promise<PickedImage | null>;
  /**
   * Like `pick`, but resolves to a data URI of at most THUMBNAIL_EDGE_PIXELS a
   * side, which can be stored. The file that `pick` returns is temporary.
   */
  pickThumbnail(): Promise<string | null>;
}
