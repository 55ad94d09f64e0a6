import {removePosts} from './feedApi';
import type {BlockedUserList} from './generated';
import {zBlockedUserList} from './generated/zod.gen';
import {runOnSuccess, serverApi} from './serverApi';

export const {
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listBlockedUsers: build.query<BlockedUserList, void>({
      query: () => ({url: '/blocks'}),
      responseSchema: zBlockedUserList,
      providesTags: ['Blocks'],
    }),
    blockUser: build.mutation<unknown, string>({
      query: userId => ({method: 'PUT', url: `/blocks/${userId}`}),
      invalidatesTags: ['Blocks', 'Leaderboard'],
      onQueryStarted: (userId, {dispatch, queryFulfilled}) =>
        runOnSuccess(queryFulfilled, () =>
          removePosts(dispatch, post => post.authorId === userId),
        ),
    }),
    unblockUser: build.mutation<unknown, string>({
      query: userId => ({method: 'DELETE', url: `/blocks/${userId}`}),
      invalidatesTags: ['Blocks', 'Feed', 'LatestPosts', 'Leaderboard'],
    }),
  }),
});
