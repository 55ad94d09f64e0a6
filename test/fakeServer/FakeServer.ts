import {
  AxiosError,
  AxiosHeaders,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';
import type {Clock} from '../../src/services/Clock';
import {accountRoutes} from './accountRoutes';
import {communityRoutes} from './communityRoutes';
import {pointsRoutes} from './pointsRoutes';
import {postRoutes} from './postRoutes';
import {rewardRoutes} from './rewardRoutes';
import {Refusal, type Route} from './route';
import {Tables} from './Tables';
import {workoutRoutes} from './workoutRoutes';

const routes: Route[] = [
  ...accountRoutes,
  ...workoutRoutes,
  ...pointsRoutes,
  ...postRoutes,
  ...communityRoutes,
  ...rewardRoutes,
];

export interface ReceivedRequest {
  /** The method and the path, as in `POST /workouts/batch`. */
  line: string;
  token: string;
  body: unknown;
}

interface Reply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** The server's API on in-memory tables. Pass `adapter` as `httpAdapter`. */
export class FakeServer {
  readonly tables: Tables;
  readonly requests: ReceivedRequest[] = [];
  /** A request is handled at once, and its response takes this long. */
  delayMs = 0;
  /** Requests fail without reaching the server. */
  isOffline = false;
  /** Requests are handled, and then the connection fails. */
  shouldLoseResponses = false;
  /** Authenticated responses carry a new token. */
  shouldRenewTokens = false;
  /** Answers every request, or with `line` only the matching ones. */
  refusal: (Reply & {line?: string}) | null = null;

  constructor(private readonly clock: Clock) {
    this.tables = new Tables(clock);
  }

  readonly adapter: AxiosAdapter = async config => {
    if (this.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = toResponse(config, this.receive(config));
    config.onUploadProgress?.({
      loaded: 1,
      total: 1,
      bytes: 1,
      progress: 1,
      lengthComputable: true,
    });
    if (this.shouldLoseResponses) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (this.delayMs > 0) {
      await this.waitForDelay(config);
    }
    if (response.status >= 400) {
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
    return response;
  };

  listRequests(line: string): ReceivedRequest[] {
    return this.requests.filter(request => request.line === line);
  }

  private receive(config: RequestConfig): Reply {
    const {method = '', url, data, headers, params = {}} = config;
    const request = {
      line: `${method.toUpperCase()} ${url}`,
      token: String(headers.Authorization ?? '').replace('Bearer ', ''),
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    this.requests.push(request);
    if (this.refusal && (this.refusal.line ?? request.line) === request.line) {
      return this.refusal;
    }
    try {
      return this.runRoute(request, params);
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      throw error;
    }
  }

  private runRoute(
    {line, token, body}: ReceivedRequest,
    query: Record<string, unknown>,
  ): Reply {
    const {route, id} = matchRoute(line);
    const request = {tables: this.tables, id, query, body};
    if ('handlePublic' in route) {
      return toReply(route, route.handlePublic(request));
    }
    const account = this.tables.findAccountByToken(token);
    if (!account) {
      const code = this.tables.deletedAccountTokens.has(token)
        ? 'account_deleted'
        : 'unauthorized';
      throw new Refusal(401, {code, message: 'Sign in again.'});
    }
    const reply = toReply(route, route.handle(request, account));
    if (this.shouldRenewTokens) {
      const renewedToken = this.tables.createSession(account).token;
      reply.headers = {'x-renewed-token': renewedToken};
    }
    return reply;
  }

  private waitForDelay(config: RequestConfig): Promise<void> {
    const {timeout, signal} = config;
    return new Promise((resolve, reject) => {
      signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      if (timeout && timeout <= this.delayMs) {
        const error = new AxiosError('timeout', AxiosError.ECONNABORTED);
        this.clock.setTimeout(() => reject(error), timeout);
      } else {
        this.clock.setTimeout(resolve, this.delayMs);
      }
    });
  }
}

function matchRoute(line: string): {route: Route; id: string} {
  for (const route of routes) {
    const pattern = `^${route.method} ${route.path.replace(':id', '([^/]+)')}$`;
    const match = new RegExp(pattern).exec(line);
    if (match) {
      return {route, id: match[1] ?? ''};
    }
  }
  throw new Refusal(404, {code: 'not_found', message: `no route for ${line}`});
}

function toReply(route: Route, body: unknown): Reply {
  return {status: route.status ?? (body === undefined ? 204 : 200), body};
}

/** The body is serialised, so the app shares no object with the tables. */
function toResponse(config: RequestConfig, reply: Reply): AxiosResponse {
  return {
    config,
    status: reply.status,
    statusText: '',
    headers: new AxiosHeaders(reply.headers),
    data: JSON.stringify(reply.body) ?? '',
  };
}
