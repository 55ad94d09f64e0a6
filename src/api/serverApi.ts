import type {SerializedError} from '@reduxjs/toolkit';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {
  RequestError,
  SERVER_FAULT,
  toRequestFailure,
  type RequestFailure,
} from './RequestError';

const axiosBaseQuery: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  RequestFailure
> = async (config, {extra, signal}) => {
  const {http} = extra as {http: AxiosInstance};
  try {
    return {data: (await http.request({...config, signal})).data};
  } catch (error) {
    return {error: toRequestFailure(error)};
  }
};

const TAG_TYPES = [
  'Blocks',
  'Feed',
  'LatestPosts',
  'Leaderboard',
  'Points',
  'Redemptions',
  'Rewards',
] as const;

export type ServerTag = (typeof TAG_TYPES)[number];

/** Older data is refetched when the app returns to the foreground. */
const MAX_AGE_SEC = 300;

/**
 * The cache of server data that screens read. A feature adds its endpoints with
 * `injectEndpoints`, each with a generated `responseSchema`. The cache is reset
 * when the user changes, and a sync that uploads invalidates `Points` and
 * `Leaderboard`.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: axiosBaseQuery,
  catchSchemaFailure: () => SERVER_FAULT,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: MAX_AGE_SEC,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of an endpoint that pages by cursor. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: {nextCursor?: string}) => page.nextCursor,
};

export type QueryError = RequestFailure | SerializedError;

export function toQueryFailure(error: QueryError): RequestFailure {
  return 'kind' in error ? error : SERVER_FAULT;
}

/** Resolves to a mutation's data, or rejects with a `RequestError` like any other call. */
export function unwrapMutation<Data>(mutation: {
  unwrap(): Promise<Data>;
}): Promise<Data> {
  return mutation.unwrap().catch((error: QueryError) => {
    throw new RequestError(toQueryFailure(error));
  });
}

/** For `onQueryStarted`. A failure is ignored here, because the caller receives it. */
export function runOnSuccess<Data>(
  queryFulfilled: Promise<{data: Data}>,
  callback: (data: Data) => void,
): Promise<void> {
  return queryFulfilled.then(
    ({data}) => callback(data),
    () => {},
  );
}
