import type {AccessToken} from '../../api/AccessToken';
import {getUser} from '../../api/accountRequests';
import type {LiveEvent} from '../../api/generated';
import {zLiveEvent} from '../../api/generated/zod.gen';
import {calculateBackoffMs} from '../../domain/backoff';
import {parseJson} from '../../domain/parseJson';
import type {CancelTimer} from '../../services/Clock';
import type {Socket} from '../../services/SocketConnector';
import type {TaskContext} from '../TaskContext';

const RETRY_DELAY_RANGE_MS = {min: 1000, max: 60_000};
const INVALID_TOKEN_CLOSE_CODE = 4401;

/** The server's live events. It reconnects with backoff until `close` is called. */
export class EventStream {
  private socket?: Socket;
  private cancelRetry?: CancelTimer;
  private failureCount = 0;
  private isClosed = false;

  constructor(
    private readonly context: TaskContext,
    private readonly accessToken: AccessToken,
    private readonly onEvent: (event: LiveEvent) => void,
  ) {
    void this.connect();
  }

  close(): void {
    this.isClosed = true;
    this.cancelRetry?.();
    this.socket?.close();
  }

  private async connect(): Promise<void> {
    // A locked iPhone refuses keychain reads.
    const token = await this.accessToken.get().catch(() => null);
    if (this.isClosed || !token) {
      return this.scheduleRetry();
    }
    const {sockets, serverUrl} = this.context.services;
    this.socket = sockets.open(`${serverUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => this.socket?.send(JSON.stringify({token})),
      onMessage: text => this.handleMessage(text),
      onClose: code => {
        this.socket = undefined;
        if (code === INVALID_TOKEN_CLOSE_CODE) {
          // The 401 signs the user out. Unlike the close code, it names the cause.
          getUser(this.context.http).catch(() => {});
        }
        this.scheduleRetry();
      },
    });
  }

  private handleMessage(text: string): void {
    // The event types of a newer server are ignored.
    const event = parseJson(zLiveEvent, text);
    if (event && !this.isClosed) {
      this.failureCount = 0;
      this.onEvent(event);
    }
  }

  /** The jitter spreads the reconnections that follow a server restart. */
  private scheduleRetry(): void {
    if (this.isClosed) {
      return;
    }
    const maxDelayMs = calculateBackoffMs(
      this.failureCount,
      RETRY_DELAY_RANGE_MS,
    );
    this.failureCount += 1;
    this.cancelRetry = this.context.services.clock.setTimeout(
      () => this.connect(),
      Math.round(maxDelayMs * (1 - Math.random() / 4)),
    );
  }
}
