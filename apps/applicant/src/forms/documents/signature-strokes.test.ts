import { expect, test } from 'vitest';
import { isSignature } from './signature-strokes';

const createStroke = (length) => [
  { x: 100, y: 100 },
  { x: 100 + length, y: 100 },
];

test('an empty pad holds no signature', () => {
  expect(isSignature([])).toBe(false);
});

test('a slip of the finger is not a signature', () => {
  expect(isSignature([createStroke(20)])).toBe(false);
});

test('a single long stroke is a signature', () => {
  expect(isSignature([createStroke(300)])).toBe(true);
});
