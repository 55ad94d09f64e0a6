import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {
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
  tagTypes: ['Points', 'Leaderboard'],
  endpoints: () => ({}),
});
