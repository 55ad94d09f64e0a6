import type {z} from 'zod';
import {feedApi} from '../../api/feedApi';
import {
  zLeaderboard,
  zPointsPage,
  zPostPage,
  zRedemptionPage,
  zRewardList,
} from '../../api/generated/zod.gen';
import {leaderboardApi} from '../../api/leaderboardApi';
import {rewardsApi} from '../../api/rewardsApi';
import type {AppStore, RootState} from '../../store/store';

type Dispatch = AppStore['dispatch'];

/** A query whose data survives a relaunch. A paged query stores its first page. */
export interface CachedQuery<Data = unknown> {
  /** The last segment of the storage key. */
  name: string;
  schema: z.ZodType<Data>;
  select(state: RootState): Data | undefined;
  restore(dispatch: Dispatch, data: Data): void;
  /** Subscribes without a request, so that an invalidation refetches the data and never drops it. */
  retain(dispatch: Dispatch, data: Data): void;
}

function defineQuery<Data>(query: CachedQuery<Data>): CachedQuery {
  return query;
}

function toPages<Page>(page: Page): {pages: Page[]; pageParams: null[]} {
  return {pages: [page], pageParams: [null]};
}

const WITHOUT_REQUEST = {forceRefetch: false};

const {listPosts} = feedApi.endpoints;
const {getLeaderboard} = leaderboardApi.endpoints;
const {listPoints, listRedemptions, listRewards} = rewardsApi.endpoints;

const selectFeed = listPosts.select(undefined);
const selectLeaderboard = getLeaderboard.select('');
const selectPoints = listPoints.select(undefined);
const selectRedemptions = listRedemptions.select(undefined);
const selectRewards = listRewards.select();

export const CACHED_QUERIES = [
  defineQuery({
    name: 'feed',
    schema: zPostPage,
    select: state => selectFeed(state).data?.pages[0],
    restore: (dispatch, page) =>
      dispatch(
        feedApi.util.upsertQueryEntries([
          {endpointName: 'listPosts', arg: undefined, value: toPages(page)},
        ]),
      ),
    retain: dispatch =>
      dispatch(listPosts.initiate(undefined, WITHOUT_REQUEST)),
  }),
  defineQuery({
    name: 'leaderboard',
    schema: zLeaderboard,
    select: state => selectLeaderboard(state).data,
    restore: (dispatch, value) =>
      dispatch(
        leaderboardApi.util.upsertQueryEntries([
          {endpointName: 'getLeaderboard', arg: value.weekStart, value},
        ]),
      ),
    retain: (dispatch, {weekStart}) =>
      dispatch(getLeaderboard.initiate(weekStart, WITHOUT_REQUEST)),
  }),
  defineQuery({
    name: 'points',
    schema: zPointsPage,
    select: state => selectPoints(state).data?.pages[0],
    restore: (dispatch, page) =>
      dispatch(
        rewardsApi.util.upsertQueryEntries([
          {endpointName: 'listPoints', arg: undefined, value: toPages(page)},
        ]),
      ),
    retain: dispatch =>
      dispatch(listPoints.initiate(undefined, WITHOUT_REQUEST)),
  }),
  defineQuery({
    name: 'redemptions',
    schema: zRedemptionPage,
    select: state => selectRedemptions(state).data?.pages[0],
    restore: (dispatch, page) =>
      dispatch(
        rewardsApi.util.upsertQueryEntries([
          {
            endpointName: 'listRedemptions',
            arg: undefined,
            value: toPages(page),
          },
        ]),
      ),
    retain: dispatch =>
      dispatch(listRedemptions.initiate(undefined, WITHOUT_REQUEST)),
  }),
  defineQuery({
    name: 'rewards',
    schema: zRewardList,
    select: state => selectRewards(state).data,
    restore: (dispatch, value) =>
      dispatch(
        rewardsApi.util.upsertQueryEntries([
          {endpointName: 'listRewards', arg: undefined, value},
        ]),
      ),
    retain: dispatch =>
      dispatch(listRewards.initiate(undefined, WITHOUT_REQUEST)),
  }),
];
