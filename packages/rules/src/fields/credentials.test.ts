import { expect, test } from 'vitest';
import { checkPassword, isOneTimeCode, tidyPassword } from './credentials';

test('a password of 15 lower-case letters is enough', () => {
  expect(checkPassword('a'.repeat(15))).toBeNull();
});

test('a short password reports how many characters are missing', () => {
  expect(checkPassword('a'.repeat(14))).toEqual({ code: 'characters_missing', count: 1 });
});

test('a surrogate pair counts as one character', () => {
  expect(checkPassword('🗳'.repeat(8))).toEqual({ code: 'characters_missing', count: 7 });
});

test('a password is the same in either Unicode form, with or without a trailing space', () => {
  expect(tidyPassword('Mañana será otro día '.normalize('NFD'))).toBe('Mañana será otro día');
});

test.each([
  ['012345', true],
  ['12345', false],
  ['1234567', false],
  ['12345O', false],
])('isOneTimeCode(%s) is %s', (code, expected) => {
  expect(isOneTimeCode(code)).toBe(expected);
});
