import { expect, test } from 'vitest';
import { detectFileFormat } from './documents';

test.each([
  ['\xFF\xD8\xFF\xE1', 'jpeg'],
  ['\x89PNG\r\n\x1A\n', 'png'],
  ['%PDF-1.7', 'pdf'],
  ['\xEF\xBB\xBF\r\n%PDF-1.4', 'pdf'],
  ['PK\x03\x04bill.pdf%PDF-1.4', null],
  ['GIF89a', null],
  ['', null],
])('a file that starts with %j has the format %s', (header, expected) => {
  expect(detectFileFormat(Buffer.from(header, 'latin1'))).toBe(expected);
});
