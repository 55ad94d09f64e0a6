import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import {createKeyValueStore} from '../../src/services/native/createKeyValueStore';
import {encryptedTokenStore} from '../../src/services/native/encryptedTokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// As on iOS: a missing key reads as undefined, and removing it rejects.
jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    async removeItem(key) {
      if (!items.delete(key)) {
        throw new Error('errSecItemNotFound');
      }
    },
  };
});

describe('the key-value store', () => {
  const keys = Array.from({length: 2000}, (_, index) => `key/${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, key]));
  const library = createAsyncStorage('treadle');
  const store = createKeyValueStore();
  const getMaxKeyCount = spy =>
    Math.max(...spy.mock.calls.map(([chunk]) => chunk.length));

  beforeEach(() => store.setMany(entries));
  afterEach(() => jest.restoreAllMocks());

  test("reads many keys within SQLite's limit of 999 variables", async () => {
    const getMany = jest.spyOn(library, 'getMany');

    expect(await store.getMany(keys)).toEqual(entries);
    expect(getMaxKeyCount(getMany)).toBeLessThanOrEqual(999);
  });

  test("removes many keys within SQLite's limit of 999 variables", async () => {
    const removeMany = jest.spyOn(library, 'removeMany');

    await store.removeMany(keys);

    expect(await store.getAllKeys()).toEqual([]);
    expect(getMaxKeyCount(removeMany)).toBeLessThanOrEqual(999);
  });

  test('writes many entries in one transaction', async () => {
    const setMany = jest.spyOn(library, 'setMany');

    await store.setMany(entries);

    expect(setMany).toHaveBeenCalledTimes(1);
  });
});

describe('the token store', () => {
  beforeEach(() => encryptedTokenStore.clear());

  test('returns the written token', async () => {
    await encryptedTokenStore.write('token');

    expect(await encryptedTokenStore.read()).toBe('token');
  });

  test("clears the token and no other library's item", async () => {
    await EncryptedStorage.setItem('other', 'value');
    await encryptedTokenStore.write('token');

    await encryptedTokenStore.clear();

    expect(await encryptedTokenStore.read()).toBeNull();
    expect(await EncryptedStorage.getItem('other')).toBe('value');
  });

  test('clears an empty store without an error', async () => {
    await expect(encryptedTokenStore.clear()).resolves.toBeUndefined();
  });
});
