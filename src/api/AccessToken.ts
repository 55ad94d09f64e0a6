import {Mutex} from 'async-mutex';
import {createEmitter} from '../domain/subscription';
import type {TokenStore} from '../services/TokenStore';

/** The signed-in user's token, cached in front of encrypted storage. */
export class AccessToken {
  private readonly mutex = new Mutex();
  private readonly unauthorized = createEmitter<string | undefined>();
  /** Undefined until a read succeeds: a locked iPhone refuses keychain reads. */
  private value: string | null | undefined;

  /** Calls the listener with the error code when the server refuses the current token. */
  readonly onUnauthorized = this.unauthorized.subscribe;

  constructor(private readonly tokenStore: TokenStore) {}

  get(): Promise<string | null> {
    return this.mutex.runExclusive(async () => {
      if (this.value === undefined) {
        this.value = await this.tokenStore.read();
      }
      return this.value;
    });
  }

  set(token: string): Promise<void> {
    return this.mutex.runExclusive(() => this.write(token));
  }

  /** The token is no longer sent, even when its removal from storage fails. */
  clear(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.value = null;
      return this.tokenStore.clear();
    });
  }

  /** Has no effect unless `sentToken` is current: it may be a previous user's. */
  renew(sentToken: string | null, renewedToken: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (sentToken === this.value) {
        await this.write(renewedToken);
      }
    });
  }

  /** Has no effect unless `sentToken`, or its absence, is current. */
  reportUnauthorized(sentToken: string | null, code: string | undefined): void {
    if (sentToken === this.value) {
      this.unauthorized.emit(code);
    }
  }

  private async write(token: string): Promise<void> {
    await this.tokenStore.write(token);
    this.value = token;
  }
}
