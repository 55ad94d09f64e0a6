import {z} from 'zod';
import type {KeyValueStore} from '../services/KeyValueStore';
import {StoredValue} from './StoredValue';

const VERSION_KEY = 'schemaVersion';

/** Reads the previous version's values and returns the entries to write. */
export type Migration = (
  storage: Pick<KeyValueStore, 'getMany' | 'getAllKeys'>,
) => Promise<Record<string, string>>;

/** Append-only. The entry at index N upgrades version N to N + 1; 0 is empty storage. */
const MIGRATIONS: Migration[] = [async () => ({})];

/** The stored data was written by a newer release of the app. */
export class NewerStorageError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `stored schemaVersion ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
    this.name = 'NewerStorageError';
  }
}

/** Call before any other storage access. Each migration commits with its version. */
export async function migrateStorage(
  storage: KeyValueStore,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const schema = z.int().nonnegative();
  let version = await new StoredValue(storage, VERSION_KEY, schema, 0).read();
  if (version > migrations.length) {
    throw new NewerStorageError(version, migrations.length);
  }
  for (const migrate of migrations.slice(version)) {
    const entries = await migrate(storage);
    version += 1;
    await storage.setMany({...entries, [VERSION_KEY]: String(version)});
  }
}
