import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import type {Files} from '../Files';

/** The cache directory is inside react-native-share's FileProvider paths. */
const SHARE_DIRECTORY = `${Dirs.CacheDir}/shared`;

/**
 * A shared file holds health data, but must outlast the share sheet, because
 * the receiving app can read it later. Called at launch and before each share.
 */
export async function removeSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARE_DIRECTORY)) {
    await FileSystem.unlink(SHARE_DIRECTORY);
  }
}

async function readPickedFile(uri: string): Promise<string> {
  try {
    return await FileSystem.readFile(uri);
  } finally {
    // In import mode iOS returns a temporary copy, and Android the original.
    if (Platform.OS === 'ios') {
      await FileSystem.unlink(uri);
    }
  }
}

export const nativeFiles: Files = {
  async shareFile({name, mimeType, text}) {
    const path = `${SHARE_DIRECTORY}/${name}`;
    await removeSharedFiles();
    await FileSystem.mkdir(SHARE_DIRECTORY);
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
      const [{uri, name, size}] = await pick({mode: 'import'});
      return {
        name: name ?? '',
        sizeBytes: size ?? (await FileSystem.stat(uri)).size,
        readText: () => readPickedFile(uri),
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
