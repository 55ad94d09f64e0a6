import {removePosts} from '../../api/feedApi';
import type {LiveEvent, LiveEventType} from '../../api/generated';
import {serverApi, type ServerTag} from '../../api/serverApi';
import type {TaskContext} from '../TaskContext';

/** Events within this time share one request for each query. */
export const EVENT_BATCH_MS = 2000;

const STALE_TAGS: Record<LiveEventType, ServerTag[]> = {
  ready: ['LatestPosts', 'Points', 'Redemptions', 'Rewards'],
  postCreated: ['LatestPosts'],
  postChanged: ['LatestPosts'],
  postRemoved: [],
  rewardsChanged: ['Rewards'],
  redemptionsChanged: ['Points', 'Redemptions'],
};

/** Returns a function that applies a live event to the cache of `serverApi`. */
export function createEventHandler({
  store,
  services,
}: TaskContext): (event: LiveEvent) => void {
  const pendingTags = new Set<ServerTag>();

  function flushTags(): void {
    const tags = [...pendingTags];
    pendingTags.clear();
    store.dispatch(serverApi.util.invalidateTags(tags));
  }

  return ({type, postId}) => {
    if (type === 'postRemoved') {
      removePosts(store.dispatch, post => post.id === postId);
    }
    for (const tag of STALE_TAGS[type]) {
      if (pendingTags.size === 0) {
        services.clock.setTimeout(flushTags, EVENT_BATCH_MS);
      }
      pendingTags.add(tag);
    }
  };
}
