import { afterEach, expect, test, vi } from 'vitest';
import { namespaces } from './namespaces';
import { createTranslator } from './translator';

afterEach(() => vi.unstubAllGlobals());

function mapToPlaceholders(messages) {
  if (typeof messages === 'string') return new Set(messages.match(/{{\w+}}/g));
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, mapToPlaceholders(value)]),
  );
}

test.each(Object.entries(namespaces))(
  '%s has the same placeholders in both languages',
  (_name, { es, en }) => {
    expect(mapToPlaceholders(en)).toEqual(mapToPlaceholders(es));
  },
);

test.each([
  [1, 'Falta 1 número'],
  [4, 'Faltan 4 números'],
])('without Intl.PluralRules, as on Hermes, a count of %i reads "%s"', (count, expected) => {
  vi.stubGlobal('Intl', {});

  expect(createTranslator('es').t('fields:errors.digits_missing', { count })).toBe(expected);
});
