import type {ImagePicker, PickedImage} from '../../src/services/ImagePicker';

export const FAKE_THUMBNAIL = 'data:image/jpeg;base64,AAAA';

export class FakeImagePicker implements ImagePicker {
  /** Null simulates a cancelled picker. */
  image: PickedImage | null = null;
  shouldFail = false;

  async pick(): Promise<PickedImage | null> {
    if (this.shouldFail) {
      throw new Error('image picker failed: shouldFail is true');
    }
    return this.image;
  }

  async pickThumbnail(): Promise<string | null> {
    return (await this.pick()) && FAKE_THUMBNAIL;
  }
}
