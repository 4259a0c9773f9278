import * as SecureStore from 'expo-secure-store';
import { File, Paths, files, resetFileSystem } from '../../test/fake-file-system';
import { createSealedStorage } from './sealed-storage';

const mockKeychain = new Map();

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-crypto', () => jest.requireActual('../../test/fake-crypto'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: async (name) => mockKeychain.get(name) ?? null,
  setItemAsync: jest.fn(async (name, value) => void mockKeychain.set(name, value)),
}));

beforeEach(() => {
  resetFileSystem();
  mockKeychain.clear();
});

// Each call builds a new storage, as a restarted app would.
const writeText = (key, text) => createSealedStorage().write(key, Buffer.from(text));
async function readText(key) {
  const bytes = await createSealedStorage().read(key);
  return bytes && Buffer.from(bytes).toString();
}

test('a value survives a restart', async () => {
  await writeText('draft', 'MUÑOZ');
  expect(await readText('draft')).toBe('MUÑOZ');
});

test('the file on disk is private and unreadable', async () => {
  await writeText('draft', 'OROZCO');
  expect([...files.keys()]).toEqual(['file:///documents/sealed-v1/draft']);
  expect(Buffer.concat([...files.values()]).includes('OROZCO')).toBe(false);
});

test('simultaneous first writes make one key, which never leaves the device', async () => {
  await Promise.all([writeText('first', '1'), writeText('second', '2')]);
  expect(SecureStore.setItemAsync.mock.calls).toEqual([
    ['sealing-key', expect.any(String), { keychainAccessible: 'this-device-only' }],
  ]);
});

test('a value restored without its key counts as absent', async () => {
  await writeText('draft', 'old');
  mockKeychain.clear();
  expect(await readText('draft')).toBeNull();
});

test('a full disk fails the write and keeps the previous value', async () => {
  await writeText('draft', 'old');
  Paths.availableDiskSpace = 5;
  await expect(writeText('draft', 'new')).rejects.toThrow('Incomplete write');
  expect(await readText('draft')).toBe('old');
});

test('a crash between the delete and the rename of a move loses nothing', async () => {
  await writeText('draft', 'old');
  jest.spyOn(File.prototype, 'moveSync').mockImplementationOnce((destination) => {
    destination.delete();
  });
  await writeText('draft', 'new');
  expect(await readText('draft')).toBe('new');
});

test('a removed key is no longer listed', async () => {
  await Promise.all([writeText('kept', '1'), writeText('removed', '2')]);
  await createSealedStorage().remove('removed');
  expect(await createSealedStorage().listKeys()).toEqual(['kept']);
});
