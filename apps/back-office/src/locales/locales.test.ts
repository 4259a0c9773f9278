import { expect, test } from 'vitest';
import * as en from './en';
import * as es from './es';

function extractPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

test('each text has the same placeholders in both languages', () => {
  expect(extractPlaceholders(en)).toEqual(extractPlaceholders(es));
});
