import {Mutex} from 'async-mutex';
import type {z} from 'zod';
import type {KeyValueStore} from '../services/KeyValueStore';

/** One JSON value under one key, validated by a schema on every read. */
export class StoredValue<Value> {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
    private readonly defaultValue: Value,
  ) {}

  /** Rejects when the stored text is unreadable or invalid. */
  read(): Promise<Value> {
    return this.mutex.runExclusive(() => this.load());
  }

  /** Reads, transforms and writes. After a failed read nothing is written. */
  update(transform: (current: Value) => Value): Promise<Value> {
    return this.mutex.runExclusive(async () => {
      const value = transform(await this.load());
      await this.storage.setMany({[this.key]: JSON.stringify(value)});
      return value;
    });
  }

  remove(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.removeMany([this.key]));
  }

  private async load(): Promise<Value> {
    const text = (await this.storage.getMany([this.key]))[this.key];
    return text ? this.schema.parse(JSON.parse(text)) : this.defaultValue;
  }
}
