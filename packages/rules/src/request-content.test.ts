import fc from 'fast-check';
import { expect, test } from 'vitest';
import { content, election, propertyOptions } from '../test/fixtures';
import { applyChanges } from './lifecycle/changes';
import { findRequestErrors, tidyRequestFields } from './request-content';
import { fieldPaths } from './vocabulary';

const context = { modality: 'abroad_postal', election };

test('a complete request has no errors', () => {
  expect(findRequestErrors(content, context)).toEqual([]);
});

test('a request from abroad requires both card sides, a proof of address and a signature', () => {
  const errors = findRequestErrors({ ...content, mediaIds: {} }, context);
  expect(errors.map((error) => error.path)).toEqual([
    'card_front',
    'card_back',
    'address_proof',
    'signature',
  ]);
});

test('the early vote also requires its justification', () => {
  const domestic = applyChanges(content, { 'person.residenceCountry': 'MX' });
  expect(findRequestErrors(domestic, { election, modality: 'early_domestic' })).toEqual([
    { path: 'stay_proof', code: 'required' },
  ]);
});

test('what the app tidies and accepts, the service tidies to the same value', () => {
  const property = fc.property(
    fc.constantFrom(...fieldPaths),
    fc.string({ unit: 'grapheme' }),
    (path, text) => {
      const changed = applyChanges(content, { [path]: text });
      fc.pre(findRequestErrors(changed, context).length === 0);
      expect(changed).toMatchObject(tidyRequestFields(changed));
    },
  );
  fc.assert(property, propertyOptions);
});

test('separators and lower case anywhere in a code give the clean request', () => {
  const codes = fc.constantFrom(
    ['card.voterKey', content.card.voterKey],
    ['card.cic', content.card.cic],
    ['card.ocr', content.card.ocr],
    ['person.populationCode', content.person.populationCode],
    ['person.phone', content.person.phone],
  );
  const separators = fc.constantFrom(' ', '-', '–', '.', '\u00A0', '\u200B', '\t');
  const property = fc.property(codes, separators, fc.nat(18), ([path, code], separator, index) => {
    const typed = code.slice(0, index).toLowerCase() + separator + code.slice(index);
    expect(applyChanges(content, { [path]: typed })).toEqual(content);
  });
  fc.assert(property, propertyOptions);
});
