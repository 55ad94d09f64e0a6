import {v4 as createUuid} from 'uuid';
import {feedApi} from '../../api/feedApi';
import {RequestError, toRequestFailure} from '../../api/RequestError';
import {unwrapMutation} from '../../api/serverApi';
import {uploadMedia} from '../../api/uploadMedia';
import type {PickedImage} from '../../services/ImagePicker';
import type {TaskContext} from '../TaskContext';

export interface PostDraft {
  text: string;
  image?: PickedImage;
}

/** Publishes one post exactly once, however often `publish` is retried. */
export class PostPublisher {
  private id = createUuid();
  private upload?: {image: PickedImage; url: string};
  /** A draft that was sent without a response, so the server may have stored it. */
  private unconfirmedDraft?: PostDraft;
  private abortController?: AbortController;

  constructor(private readonly context: TaskContext) {}

  /** `onProgress` receives the uploaded fraction of the photo. */
  async publish(
    draft: PostDraft,
    onProgress: (progress: number) => void,
  ): Promise<void> {
    await this.deleteOutdatedPost(draft);
    const imageUrl =
      draft.image && (await this.uploadOnce(draft.image, onProgress));
    const post = {id: this.id, text: draft.text, imageUrl};
    try {
      await unwrapMutation(
        this.context.store.dispatch(
          feedApi.endpoints.createPost.initiate(post),
        ),
      );
    } catch (error) {
      const failure = toRequestFailure(error);
      if (failure.kind !== 'refused') {
        this.unconfirmedDraft = draft;
      } else if (failure.field === 'imageUrl') {
        this.upload = undefined;
        throw new RequestError({
          ...failure,
          message: 'Your photo needs to be sent again. Tap Post to retry.',
        });
      }
      throw error;
    }
  }

  /** Makes a running `publish` reject, unless its photo is already uploaded. */
  abortUpload(): void {
    this.abortController?.abort();
  }

  /** The server answers a known id with the stored post, which would drop later edits. */
  private async deleteOutdatedPost({text, image}: PostDraft): Promise<void> {
    const sent = this.unconfirmedDraft;
    if (sent && (sent.text !== text || sent.image !== image)) {
      await unwrapMutation(
        this.context.store.dispatch(
          feedApi.endpoints.deletePost.initiate(this.id),
        ),
      );
      this.id = createUuid();
      this.upload = undefined;
      this.unconfirmedDraft = undefined;
    }
  }

  private async uploadOnce(
    image: PickedImage,
    onProgress: (progress: number) => void,
  ): Promise<string> {
    if (this.upload?.image !== image) {
      this.abortController = new AbortController();
      const {signal} = this.abortController;
      onProgress(0);
      this.upload = {
        image,
        url: await uploadMedia(this.context.http, image, {onProgress, signal}),
      };
    }
    return this.upload.url;
  }
}
