import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import type {Services} from '../services/Services';
import type {AccessToken} from './AccessToken';
import {RequestError, toRequestFailure} from './RequestError';

export const REQUEST_TIMEOUT_MS = 10_000;

const BEARER_PREFIX = 'Bearer ';

/** Every call sends the current token and rejects with a `RequestError`. */
export function createHttpClient(
  services: Pick<Services, 'serverUrl' | 'httpAdapter' | 'crashReporter'>,
  accessToken: AccessToken,
): AxiosInstance {
  const http = axios.create({
    baseURL: services.serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
  });

  http.interceptors.request.use(async config => {
    const token = await accessToken.get();
    if (token) {
      config.headers.setAuthorization(BEARER_PREFIX + token);
    }
    return config;
  });

  http.interceptors.response.use(
    response => {
      const renewedToken = response.headers['x-renewed-token'];
      if (renewedToken) {
        // The previous token stays valid, so a failed write does not fail the call.
        accessToken
          .renew(getSentToken(response), renewedToken)
          .catch(error => services.crashReporter.recordError('storage', error));
      }
      return response;
    },
    (error: unknown) => {
      const failure = toRequestFailure(error);
      if (isAxiosError(error) && error.response?.status === 401) {
        accessToken.reportUnauthorized(
          getSentToken(error.response),
          failure.code,
        );
      }
      throw new RequestError(failure);
    },
  );

  return http;
}

function getSentToken({config}: AxiosResponse): string | null {
  const header = config.headers.Authorization;
  return typeof header === 'string' ? header.slice(BEARER_PREFIX.length) : null;
}
