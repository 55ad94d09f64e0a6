import type {KeyValueStore} from '../../src/services/KeyValueStore';
import type {TokenStore} from '../../src/services/TokenStore';

const KEY_PREFIX = 'app/';
const TOKEN_KEY = 'keychain/token';

export const browserStorage: KeyValueStore = {
  getMany: async keys =>
    Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(KEY_PREFIX + key)]),
    ),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(KEY_PREFIX + key, value),
    ),
  removeMany: async keys =>
    keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async token => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
