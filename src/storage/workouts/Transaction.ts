import type {z} from 'zod';
import type {KeyValueStore} from '../../services/KeyValueStore';

/** Values of one schema, stored under the keys `<prefix><name>/<id>`. */
export interface Table<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** `setMany` cannot remove a key, so a removal commits as this text first. */
const REMOVED = '';

/** Buffers writes and commits them in one `setMany`. Reads see buffered writes. */
export class Transaction {
  private readonly writes = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Missing ids are left out. The map keeps the order of `ids`. */
  async getMany<Value>(
    table: Table<Value>,
    ids: string[],
  ): Promise<Map<string, Value>> {
    const keys = ids
      .map(id => this.getKey(table, id))
      .filter(key => !this.writes.has(key));
    const stored = keys.length > 0 ? await this.storage.getMany(keys) : {};
    const values = new Map<string, Value>();
    for (const id of ids) {
      const key = this.getKey(table, id);
      const text = this.writes.get(key) ?? stored[key];
      if (text) {
        values.set(id, table.schema.parse(JSON.parse(text)));
      }
    }
    return values;
  }

  async get<Value>(
    table: Table<Value>,
    id: string,
  ): Promise<Value | undefined> {
    return (await this.getMany(table, [id])).get(id);
  }

  /** The committed ids, sorted. The cost grows with the size of the storage. */
  async listIds(table: Table<unknown>): Promise<string[]> {
    const tablePrefix = this.getKey(table, '');
    return (await this.storage.getAllKeys())
      .filter(key => key.startsWith(tablePrefix))
      .map(key => key.slice(tablePrefix.length))
      .sort();
  }

  set<Value>(table: Table<Value>, id: string, value: Value): void {
    this.writes.set(this.getKey(table, id), JSON.stringify(value));
  }

  remove(table: Table<unknown>, id: string): void {
    this.writes.set(this.getKey(table, id), REMOVED);
  }

  /** Removes every committed value of every table. */
  async removeAll(): Promise<void> {
    (await this.storage.getAllKeys())
      .filter(key => key.startsWith(this.prefix))
      .forEach(key => this.writes.set(key, REMOVED));
  }

  async commit(): Promise<void> {
    if (this.writes.size === 0) {
      return;
    }
    await this.storage.setMany(Object.fromEntries(this.writes));
    const removedKeys = [...this.writes.keys()].filter(
      key => this.writes.get(key) === REMOVED,
    );
    if (removedKeys.length > 0) {
      // The change is committed, and a key that stays behind reads as missing.
      await this.storage.removeMany(removedKeys).catch(() => {});
    }
  }

  private getKey(table: Table<unknown>, id: string): string {
    return `${this.prefix}${table.name}/${id}`;
  }
}
