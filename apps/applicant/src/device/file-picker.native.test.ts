import { fail, succeed } from '@voter/client';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { Paths, files, resetFileSystem } from '../../test/fake-file-system';
import { picker } from './file-picker';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const photo = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  resetFileSystem();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

function arrangeSelection(launcher) {
  const uri = 'file:///cache/ImagePicker/photo.jpeg';
  files.set(uri, photo);
  launcher.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
}

test.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['library', ImagePicker.launchImageLibraryAsync],
  ['files', getDocumentAsync],
])('a file from the %s is read and leaves no copy behind', async (source, launcher) => {
  arrangeSelection(launcher);
  expect(await picker.pickFile(source)).toEqual(succeed(photo));
  expect(files.size).toBe(0);
});

test('with the camera denied, the library still works', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  arrangeSelection(ImagePicker.launchImageLibraryAsync);
  expect(await picker.pickFile('camera')).toEqual(fail('camera_denied'));
  expect(await picker.pickFile('library')).toEqual(succeed(photo));
});

test('closing the camera is a cancellation', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await picker.pickFile('camera')).toEqual(fail('cancelled'));
});

test.each([
  ['camera_unavailable', Infinity],
  ['storage_full', 0],
])('a camera error is %s with %d bytes free', async (code, availableDiskSpace) => {
  Paths.availableDiskSpace = availableDiskSpace;
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('Native failure'));
  expect(await picker.pickFile('camera')).toEqual(fail(code));
});

test('a photo taken while the app was killed is recovered', async () => {
  arrangeSelection(ImagePicker.getPendingResultAsync);
  expect(await picker.recoverPhoto()).toEqual(succeed(photo));
});

test.each([null, { code: 'ERR', message: 'Failed' }])(
  'a pending result of %j recovers nothing',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result);
    expect(await picker.recoverPhoto()).toEqual(fail('cancelled'));
  },
);

test('a document is copied only where the system has not copied it already', async () => {
  arrangeSelection(getDocumentAsync);
  await picker.pickFile('files');
  const copyToCacheDirectory = Platform.select({ ios: false, android: true });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory });
});
