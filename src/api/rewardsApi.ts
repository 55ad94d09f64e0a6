import type {
  NewRedemption,
  PointsPage,
  RedemptionPage,
  RedemptionResult,
  RewardList,
} from './generated';
import {
  zPointsPage,
  zRedemptionPage,
  zRedemptionResult,
  zRewardList,
} from './generated/zod.gen';
import {CURSOR_PAGING, serverApi} from './serverApi';

export const rewardsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    /** The first page holds the current balance. */
    listPoints: build.infiniteQuery<PointsPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({pageParam}) => ({url: '/points', params: {cursor: pageParam}}),
      responseSchema: zPointsPage,
      providesTags: ['Points'],
    }),
    listRewards: build.query<RewardList, void>({
      query: () => ({url: '/rewards'}),
      responseSchema: zRewardList,
      providesTags: ['Rewards'],
    }),
    listRedemptions: build.infiniteQuery<RedemptionPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({pageParam}) => ({
        url: '/redemptions',
        params: {cursor: pageParam},
      }),
      responseSchema: zRedemptionPage,
      providesTags: ['Redemptions'],
    }),
    /** Invalidates after a failure too: a refusal means that the cache is stale. */
    createRedemption: build.mutation<RedemptionResult, NewRedemption>({
      query: data => ({method: 'POST', url: '/redemptions', data}),
      responseSchema: zRedemptionResult,
      invalidatesTags: ['Points', 'Redemptions', 'Rewards'],
    }),
  }),
});

export const {
  useListPointsInfiniteQuery,
  useListRewardsQuery,
  useListRedemptionsInfiniteQuery,
} = rewardsApi;
