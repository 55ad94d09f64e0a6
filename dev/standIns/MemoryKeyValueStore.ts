import type {KeyValueStore} from '../../src/services/KeyValueStore';

/** In-memory storage whose reads and writes can be made to fail. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.checkReadable();
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.checkWritable();
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.checkWritable();
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    this.checkReadable();
    return [...this.values.keys()];
  }

  private checkReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('storage read failed: shouldFailReads is true');
    }
  }

  private checkWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error('storage write failed: shouldFailWrites is true');
    }
  }
}
