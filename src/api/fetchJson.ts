import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import type {z} from 'zod';
import {RequestError, SERVER_FAULT} from './RequestError';

/** Sends a request and returns the response body, validated by `schema`. */
export async function fetchJson<Body>(
  http: AxiosInstance,
  schema: z.ZodType<Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  const {data, status} = await http.request(config);
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new RequestError({...SERVER_FAULT, status, code: 'invalid_response'});
  }
  return result.data;
}
