import EncryptedStorage from 'react-native-encrypted-storage';
import type {TokenStore} from '../TokenStore';

const TOKEN_KEY = 'accessToken';

/** The iOS keychain rejects a read while the phone is locked. */
async function read(): Promise<string | null> {
  return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
}

export const encryptedTokenStore: TokenStore = {
  read,
  write: token => EncryptedStorage.setItem(TOKEN_KEY, token),
  async clear() {
    // On iOS `removeItem` rejects for a missing key, and `clear` deletes every
    // keychain item of the app, including those of other libraries.
    if ((await read()) !== null) {
      await EncryptedStorage.removeItem(TOKEN_KEY);
    }
  },
};
