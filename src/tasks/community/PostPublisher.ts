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
  /** Resolves when the latest POST /posts has ended, with or without success. */
  private lastRequest?: Promise<unknown>;
  private abortController?: AbortController;

  constructor(private readonly context: TaskContext) {}

  /** `onProgress` receives the uploaded fraction of the photo. */
  async publish(
    draft: PostDraft,
    onProgress: (progress: number) => void,
  ): Promise<void> {
    this.abortController = new AbortController();
    const {signal} = this.abortController;
    await this.deleteOutdatedPost(draft);
    const imageUrl =
      draft.image && (await this.uploadOnce(draft.image, onProgress, signal));
    if (!signal.aborted) {
      await this.createPost(draft, imageUrl);
    }
  }

  /** Ends a running `publish`, and tries to delete a post whose publication is unconfirmed. */
  async discard(): Promise<void> {
    this.abortController?.abort();
    if (this.unconfirmedDraft) {
      await this.lastRequest;
      // After a failure, the post shows in the feed, where the user can delete it.
      await this.deletePost().catch(() => {});
    }
  }

  private async createPost(draft: PostDraft, imageUrl?: string): Promise<void> {
    const post = {id: this.id, text: draft.text, imageUrl};
    const request = this.context.store.dispatch(
      feedApi.endpoints.createPost.initiate(post),
    );
    const earlierDraft = this.unconfirmedDraft;
    this.unconfirmedDraft = draft;
    this.lastRequest = request;
    try {
      await unwrapMutation(request);
      this.unconfirmedDraft = undefined;
    } catch (error) {
      const failure = toRequestFailure(error);
      if (failure.kind === 'refused') {
        this.unconfirmedDraft = earlierDraft;
      }
      if (failure.field === 'imageUrl') {
        this.upload = undefined;
        throw new RequestError({
          ...failure,
          message: 'Your photo needs to be sent again. Tap Post to retry.',
        });
      }
      throw error;
    }
  }

  /** The server answers a known id with the stored post, which would drop later edits. */
  private async deleteOutdatedPost({text, image}: PostDraft): Promise<void> {
    const sent = this.unconfirmedDraft;
    if (sent && (sent.text !== text || sent.image !== image)) {
      await this.deletePost();
      this.id = createUuid();
      this.upload = undefined;
      this.unconfirmedDraft = undefined;
    }
  }

  private deletePost(): Promise<unknown> {
    const request = feedApi.endpoints.deletePost.initiate(this.id);
    return unwrapMutation(this.context.store.dispatch(request));
  }

  private async uploadOnce(
    image: PickedImage,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ): Promise<string> {
    if (this.upload?.image !== image) {
      onProgress(0);
      this.upload = {
        image,
        url: await uploadMedia(this.context.http, image, {onProgress, signal}),
      };
    }
    return this.upload.url;
  }
}
