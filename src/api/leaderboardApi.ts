import type {LocalDate} from '../domain/localDate';
import type {Leaderboard} from './generated';
import {zLeaderboard} from './generated/zod.gen';
import {serverApi} from './serverApi';

export const leaderboardApi = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Takes the week's Monday. All weeks share one cache entry. */
    getLeaderboard: build.query<Leaderboard, LocalDate>({
      query: date => ({url: '/leaderboard', params: {date}}),
      responseSchema: zLeaderboard,
      serializeQueryArgs: ({endpointName}) => endpointName,
      forceRefetch: ({currentArg, previousArg}) => currentArg !== previousArg,
      providesTags: ['Leaderboard'],
    }),
  }),
});

export const {useGetLeaderboardQuery} = leaderboardApi;
