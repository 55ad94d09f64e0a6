import {MemoryKeyValueStore} from '../../dev/standIns/MemoryKeyValueStore';
import {migrateStorage, NewerStorageError} from './migrateStorage';

function createStorage(schemaVersion: string) {
  const storage = new MemoryKeyValueStore();
  storage.values.set('schemaVersion', schemaVersion);
  return storage;
}

test('marks empty storage with the current version', async () => {
  const storage = new MemoryKeyValueStore();
  await migrateStorage(storage);
  expect(Object.fromEntries(storage.values)).toEqual({schemaVersion: '1'});
});

test('runs only the migrations after the stored version', async () => {
  const storage = createStorage('1');
  await migrateStorage(storage, [
    async () => ({first: 'x'}),
    async () => ({second: 'x'}),
  ]);
  expect(Object.fromEntries(storage.values)).toEqual({
    schemaVersion: '2',
    second: 'x',
  });
});

test('stays at the last completed version when a migration fails', async () => {
  const storage = createStorage('0');
  const migrations = [
    async () => ({}),
    () => Promise.reject(new Error('invalid value')),
  ];
  await expect(migrateStorage(storage, migrations)).rejects.toThrow(
    'invalid value',
  );
  expect(storage.values.get('schemaVersion')).toBe('1');
});

test('refuses data from a newer version without writing', async () => {
  const storage = createStorage('99');
  await expect(migrateStorage(storage)).rejects.toThrow(NewerStorageError);
  expect(Object.fromEntries(storage.values)).toEqual({schemaVersion: '99'});
});
