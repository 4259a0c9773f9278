import { shareAsync } from 'expo-sharing';
import { Paths, files, resetFileSystem } from '../../test/fake-file-system';
import { sharing } from './file-sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const bytes = Uint8Array.of(1, 2, 3);
const receipt = { name: 'receipt.pdf', mimeType: 'application/pdf', bytes };

beforeEach(resetFileSystem);

test('a shared file outlives the share sheet by a minute', async () => {
  await sharing.shareFile(receipt);
  expect(files.get(shareAsync.mock.calls[0][0])).toEqual(bytes);
  jest.advanceTimersByTime(60_000);
  expect(files.size).toBe(0);
});

test('a file that is shared again gets a full minute again', async () => {
  await sharing.shareFile(receipt);
  jest.advanceTimersByTime(50_000);

  await sharing.shareFile(receipt);
  jest.advanceTimersByTime(50_000);

  expect(files.size).toBe(1);
});

test('a file that does not fit on the disk is neither shared nor left behind', async () => {
  Paths.availableDiskSpace = 2;

  await expect(sharing.shareFile(receipt)).rejects.toThrow('Incomplete write');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(files.size).toBe(0);
});

test('removing temporary files clears what a crash left, and nothing else', () => {
  for (const name of ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Unsealed', 'fonts']) {
    files.set(`file:///cache/${name}/file`, bytes);
  }
  sharing.removeTemporaryFiles();
  expect([...files.keys()]).toEqual(['file:///cache/fonts/file']);
});
