import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../KeyValueStore';

/** Up to Android 11, SQLite binds at most 999 variables in a query. */
const MAX_KEYS_PER_QUERY = 900;

function splitKeys(keys: string[]): string[][] {
  return Array.from(
    {length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY)},
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('treadle');
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const chunk of splitKeys(keys)) {
        Object.assign(values, await storage.getMany(chunk));
      }
      return values;
    },
    setMany: entries => storage.setMany(entries),
    async removeMany(keys) {
      for (const chunk of splitKeys(keys)) {
        await storage.removeMany(chunk);
      }
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
