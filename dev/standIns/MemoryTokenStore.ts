import type {TokenStore} from '../../src/services/TokenStore';

export class MemoryTokenStore implements TokenStore {
  token: string | null = null;
  shouldFail = false;

  async read(): Promise<string | null> {
    this.checkAvailable();
    return this.token;
  }

  async write(token: string): Promise<void> {
    this.checkAvailable();
    this.token = token;
  }

  async clear(): Promise<void> {
    this.checkAvailable();
    this.token = null;
  }

  private checkAvailable(): void {
    if (this.shouldFail) {
      throw new Error('token store failed: shouldFail is true');
    }
  }
}
