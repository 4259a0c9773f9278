import { files, resetFileSystem, upload } from '../../test/fake-file-system';
import { uploadFile } from './upload-file';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-crypto', () => jest.requireActual('../../test/fake-crypto'));

const request = {
  url: 'https://service.example/uploads',
  headers: { Authorization: 'Bearer token' },
  fields: { requestId: 'r1', kind: 'signature' },
  file: { bytes: Uint8Array.of(1, 2, 3), format: 'png' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => {
  resetFileSystem();
  upload.mockImplementation(async (_, { onProgress }) => {
    onProgress({ bytesSent: 1, totalBytes: 4 });
    return { status: 503, headers: { 'Retry-After': '2' }, body: '{}' };
  });
});

test('the file is uploaded as a multipart form with its fields', async () => {
  await uploadFile(request);
  const { url, headers, fields, signal, file } = request;
  const options = { uploadType: 1, fieldName: 'file', parameters: fields, headers, signal };
  expect(upload).toHaveBeenCalledWith(url, expect.objectContaining(options), file.bytes);
});

test('progress is reported as a fraction', async () => {
  await uploadFile(request);
  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});

test("the response's headers are found in any case", async () => {
  expect((await uploadFile(request)).headers.get('retry-after')).toBe('2');
});

test('a failed upload leaves no file behind', async () => {
  upload.mockRejectedValue(new Error('Connection lost'));
  await expect(uploadFile(request)).rejects.toThrow('Connection lost');
  expect(files.size).toBe(0);
});
