import { ImageManipulator } from 'expo-image-manipulator';
import { files, resetFileSystem } from '../../test/fake-file-system';
import { convertImage } from './convert-image';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-crypto', () => jest.requireActual('../../test/fake-crypto'));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const heic = Buffer.from('\0\0\0\x18ftypheic');
const convertedBytes = Uint8Array.of(1, 2, 3);

beforeEach(resetFileSystem);

function arrangeImage(width, height) {
  const uri = 'file:///cache/ImageManipulator/result';
  async function saveAsync() {
    files.set(uri, convertedBytes);
    return { uri };
  }
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('a HEIC becomes a JPEG and leaves no file behind', async () => {
  arrangeImage(4000, 3000);
  expect(await convertImage(heic)).toEqual({ bytes: convertedBytes, format: 'jpeg' });
  expect(files.size).toBe(0);
});

test.each([
  [3000, 4000, { width: 1500, height: 2000 }],
  [800, 600, { width: 800, height: 600 }],
])('an image of %i by %i is resized to %j', async (width, height, expectedSize) => {
  const context = arrangeImage(width, height);
  await convertImage(heic);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('an image that may be transparent never becomes a JPEG', async () => {
  arrangeImage(800, 300);
  expect(await convertImage(Buffer.from('GIF89a'))).toMatchObject({ format: 'png' });
});

test('an undecodable image gives null and leaves no file behind', async () => {
  arrangeImage(0, 0).renderAsync.mockRejectedValue({});
  expect(await convertImage(heic)).toBeNull();
  expect(files.size).toBe(0);
});
