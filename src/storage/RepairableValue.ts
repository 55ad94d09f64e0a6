import {Mutex} from 'async-mutex';
import type {z} from 'zod';
import {parseJson} from '../domain/parseJson';
import type {Services} from '../services/Services';
import {StoredValue} from './StoredValue';

interface Options<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Keeps the valid parts of JSON that `schema` rejects. */
  recoverySchema: z.ZodType<Value>;
  defaultValue: Value;
}

/**
 * A `StoredValue` that the app cannot work without. Invalid text is copied to a
 * quarantine key and replaced by its valid parts. An I/O error still rejects.
 */
export class RepairableValue<Value> extends StoredValue<Value> {
  private readonly repairMutex = new Mutex();
  private readonly quarantineKey: string;

  constructor(
    private readonly services: Pick<Services, 'storage' | 'crashReporter'>,
    private readonly options: Options<Value>,
  ) {
    super(services.storage, options.key, options.schema, options.defaultValue);
    this.quarantineKey = `quarantine/${options.key}`;
  }

  read(): Promise<Value> {
    return this.runWithRepair(() => super.read());
  }

  update(transform: (current: Value) => Value): Promise<Value> {
    return this.runWithRepair(() => super.update(transform));
  }

  removeQuarantinedText(): Promise<void> {
    return this.services.storage.removeMany([this.quarantineKey]);
  }

  private async runWithRepair(run: () => Promise<Value>): Promise<Value> {
    try {
      return await run();
    } catch (error) {
      if (await this.repairMutex.runExclusive(() => this.repair())) {
        return run();
      }
      throw error;
    }
  }

  /** Returns false, and writes nothing, when the stored text is valid. */
  private async repair(): Promise<boolean> {
    const {storage, crashReporter} = this.services;
    const {key, schema, recoverySchema, defaultValue} = this.options;
    const text = (await storage.getMany([key]))[key];
    if (!text || parseJson(schema, text) !== undefined) {
      return false;
    }
    await storage.setMany({
      [this.quarantineKey]: text,
      [key]: JSON.stringify(parseJson(recoverySchema, text) ?? defaultValue),
    });
    crashReporter.recordError(
      'storage',
      new Error(`the invalid value of key ${key} was quarantined`),
    );
    return true;
  }
}

/** A list schema that drops the items that `itemSchema` rejects. */
export function keepValidItems<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return itemSchema
    .nullable()
    .catch(null)
    .array()
    .catch([])
    .transform(items => items.filter(item => item !== null));
}
