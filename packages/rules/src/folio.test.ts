import fc from 'fast-check';
import { expect, test } from 'vitest';
import { propertyOptions } from '../test/fixtures';
import { createFolio, tidyFolio } from './folio';

test('a folio is three groups of three, without look-alike characters', () => {
  const property = fc.property(fc.infiniteStream(fc.nat()), (numbers) => {
    const folio = createFolio((length) => numbers.next().value % length);
    expect(folio).toMatch(/^\w{3}-\w{3}-\w{3}$/);
    expect(folio).not.toMatch(/[0O1IL2Z5S8B]/);
  });
  fc.assert(property, propertyOptions);
});

test('a folio is recognised in any case and grouping', () => {
  expect(tidyFolio(' k7m4 xa–9cd')).toBe('K7M-4XA-9CD');
});
