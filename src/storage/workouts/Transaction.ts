import type {z} from 'zod';
import {parseJson} from '../../domain/parseJson';
import type {KeyValueStore} from '../../services/KeyValueStore';

/** Values of one schema, stored under the keys `<prefix><name>/<id>`. */
export interface Table<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** True for values of the phone, whose keys have no prefix. */
  isShared?: boolean;
}

/** A stored text was read, but is not JSON or does not match its schema. */
export class InvalidValueError extends Error {
  override readonly name = 'InvalidValueError';

  constructor(key: string) {
    super(`the value of key ${key} does not match its schema`);
  }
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
  async getTexts(
    table: Table<unknown>,
    ids: string[],
  ): Promise<Map<string, string>> {
    const keys = ids
      .map(id => this.getKey(table, id))
      .filter(key => !this.writes.has(key));
    const stored = keys.length > 0 ? await this.storage.getMany(keys) : {};
    const texts = new Map<string, string>();
    for (const id of ids) {
      const key = this.getKey(table, id);
      const text = this.writes.get(key) ?? stored[key];
      if (text) {
        texts.set(id, text);
      }
    }
    return texts;
  }

  /** The parsed values of `getTexts`. Rejects with `InvalidValueError`. */
  async getMany<Value>(
    table: Table<Value>,
    ids: string[],
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const [id, text] of await this.getTexts(table, ids)) {
      const value = parseJson(table.schema, text);
      if (value === undefined) {
        throw new InvalidValueError(this.getKey(table, id));
      }
      values.set(id, value);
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

  /** Removes every committed value under the prefix, except those of `keptTable`. */
  async removeAllExcept(keptTable: Table<unknown>): Promise<void> {
    const keptPrefix = this.getKey(keptTable, '');
    (await this.storage.getAllKeys())
      .filter(key => key.startsWith(this.prefix) && !key.startsWith(keptPrefix))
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
    return `${table.isShared ? '' : this.prefix}${table.name}/${id}`;
  }
}
