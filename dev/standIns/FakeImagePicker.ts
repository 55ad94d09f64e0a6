import type {ImagePicker, PickedImage} from '../../src/services/ImagePicker';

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
}
