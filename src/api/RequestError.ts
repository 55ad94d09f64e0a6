import {isAxiosError} from 'axios';
import {zApiError} from './generated/zod.gen';

/** A failed call as plain data. It holds no token and no body. */
export interface RequestFailure {
  /**
   * - `unreachable`: no response within the timeout. The server may have acted.
   * - `refused`: a 4xx response of the API. The same request fails again.
   * - `fault`: a 5xx response, or a body that does not match the API.
   */
  kind: 'unreachable' | 'refused' | 'fault';
  /** Text for the user. */
  message: string;
  status?: number;
  /** The server's stable code, such as `email_taken`. */
  code?: string;
  /** The request field at fault, such as `email`. */
  field?: string;
}

const UNREACHABLE: RequestFailure = {
  kind: 'unreachable',
  message: 'Treadle can’t be reached. Check your connection and try again.',
};

export const SERVER_FAULT: RequestFailure = {
  kind: 'fault',
  message: 'Something went wrong on our side. Please try again in a moment.',
};

/** The rejection of every call through the HTTP client. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(readonly failure: RequestFailure) {
    const {kind, status = 'none', code = 'none'} = failure;
    super(`request failed: kind ${kind}, status ${status}, code ${code}`);
  }
}

export function toRequestFailure(error: unknown): RequestFailure {
  if (error instanceof RequestError) {
    return error.failure;
  }
  if (!isAxiosError(error) || !error.response) {
    return UNREACHABLE;
  }
  const {status} = error.response;
  const {data: body} = zApiError.safeParse(error.response.data);
  return body && status < 500
    ? {kind: 'refused', status, ...body}
    : {...SERVER_FAULT, status, code: body?.code};
}

/** Text for the user about an action that calls the server and writes to storage. */
export function describeError(error: unknown): string {
  return error instanceof RequestError
    ? error.failure.message
    : 'That couldn’t be saved on your phone. Please try again.';
}
