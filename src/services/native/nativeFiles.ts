import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import type {Files} from '../Files';

export const nativeFiles: Files = {
  async shareFile({name, mimeType, text}) {
    // The cache directory is inside react-native-share's FileProvider paths.
    // The file stays there, because the receiving app can read it later.
    const path = `${Dirs.CacheDir}/${name}`;
    await FileSystem.writeFile(path, text);
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async pick() {
    try {
      // No type filter: Android providers report JSON under several MIME types.
      const [{uri, name, size}] = await pick();
      return {
        name: name ?? '',
        sizeBytes: size ?? (await FileSystem.stat(uri)).size,
        readText: () => FileSystem.readFile(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
