import {pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {nativeFiles} from '../../src/services/native/nativeFiles';
import {nativeImagePicker} from '../../src/services/native/nativeImagePicker';
import {setPlatform} from './setPlatform';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('the image picker', () => {
  test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('uploads the re-encoded type %s as %s', async (type, expected) => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///photo', type, fileSize: 42}],
    });

    expect(await nativeImagePicker.pick()).toMatchObject({
      uri: 'file:///photo',
      sizeBytes: 42,
      file: {uri: 'file:///photo', type: expected},
    });
  });

  test('returns a thumbnail as a data URI', async () => {
    launchImageLibrary.mockImplementation(async ({includeBase64}) => ({
      assets: [{uri: 'file:///photo', base64: includeBase64 && 'AAAA'}],
    }));

    expect(await nativeImagePicker.pickThumbnail()).toBe(
      'data:image/jpeg;base64,AAAA',
    );
  });

  test('rejects a thumbnail that the library did not resize', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///photo', base64: 'A'.repeat(600_001)}],
    });

    await expect(nativeImagePicker.pickThumbnail()).rejects.toThrow(
      'thumbnail length 600001',
    );
  });

  test('resolves to null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await nativeImagePicker.pick()).toBeNull();
  });

  test('rejects when the library resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

    await expect(nativeImagePicker.pick()).rejects.toThrow(
      'errorCode permission',
    );
  });
});

describe('sharing', () => {
  test('writes a file to the cache and shares its encoded URL', async () => {
    await nativeFiles.shareFile({
      name: 'My walks.csv',
      mimeType: 'text/csv',
      text: 'a,b',
    });

    expect(FileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/shared/My walks.csv',
      'a,b',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/My%20walks.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('removes the previous file before the next share', async () => {
    FileSystem.exists.mockResolvedValueOnce(true);

    await nativeFiles.shareFile({
      name: 'a.csv',
      mimeType: 'text/csv',
      text: '',
    });

    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
  });

  test('shares text without treating a dismissal as an error', async () => {
    await nativeFiles.shareText('log');

    expect(Share.open).toHaveBeenCalledWith({
      message: 'log',
      failOnCancel: false,
    });
  });
});

describe('the file picker', () => {
  const document = {uri: 'content://backup', name: 'backup.json', size: 7};

  test('gives the size without reading the file', async () => {
    pick.mockResolvedValue([document]);

    expect(await nativeFiles.pick()).toMatchObject({
      name: 'backup.json',
      sizeBytes: 7,
    });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  test('measures a file whose provider reports no size', async () => {
    pick.mockResolvedValue([{...document, size: null}]);
    FileSystem.stat.mockResolvedValue({size: 9});

    expect((await nativeFiles.pick()).sizeBytes).toBe(9);
  });

  test('reads the picked file on request', async () => {
    pick.mockResolvedValue([document]);

    await (await nativeFiles.pick()).readText();

    expect(FileSystem.readFile).toHaveBeenCalledWith('content://backup');
  });

  test('iOS removes its copy after reading it', async () => {
    setPlatform('ios');
    pick.mockResolvedValue([{...document, uri: 'file:///tmp/backup.json'}]);

    await (await nativeFiles.pick()).readText();

    expect(FileSystem.unlink).toHaveBeenCalledWith('file:///tmp/backup.json');
  });

  test("Android never removes the user's own file", async () => {
    setPlatform('android');
    pick.mockResolvedValue([document]);

    await (await nativeFiles.pick()).readText();

    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });

  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await nativeFiles.pick()).toBeNull();
  });

  test('rejects on any other failure', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(nativeFiles.pick()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});
