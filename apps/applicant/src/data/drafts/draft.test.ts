import { describe, expect, test } from 'vitest';
import {
  applyCardReading,
  applyContact,
  applyLocation,
  applyTypedValue,
  createDraft,
  listUnsureFields,
} from './draft';

const draft = createDraft('r1', 'abroad_postal', new Date(0));
const reading = {
  fields: { cic: '171312647', validityYear: 2030, populationCode: 'XEXX900101XDFXXX09' },
  unsure: ['cic', 'populationCode'],
  advice: [],
};
const readDraft = applyCardReading(draft, 'photos', reading);

describe('a card reading', () => {
  test('fills the card fields and the CURP', () => {
    expect(readDraft.fields).toMatchObject({
      card: { cic: '171312647', validityYear: '2030', ocr: '' },
      person: { populationCode: 'XEXX900101XDFXXX09' },
    });
  });

  test.each(['999', ''])('keeps a touched field at %j', (cic) => {
    const typedDraft = applyTypedValue(draft, 'card.cic', cic);
    const { card } = applyCardReading(typedDraft, 'photos', reading).fields;
    expect(card).toMatchObject({ cic, validityYear: '2030' });
  });

  test('gives only its advice after the step was confirmed', () => {
    const advice = [{ side: 'back', code: 'same_side' }];
    const result = applyCardReading({ ...draft, isCardConfirmed: true }, 'photos', {
      ...reading,
      advice,
    });
    expect(result.fields).toBe(draft.fields);
    expect(result.reading).toMatchObject({ advice, unsure: [] });
  });

  test('of retaken photos clears what only the previous photos gave', () => {
    const retake = { fields: { validityYear: 2033 }, unsure: [], advice: [] };
    const { card } = applyCardReading(readDraft, 'retaken', retake).fields;
    expect(card).toMatchObject({ cic: '', validityYear: '2033' });
  });

  test('stops marking a field as unsure once it is edited', () => {
    expect(listUnsureFields(applyTypedValue(readDraft, 'card.cic', '1'))).toEqual([
      'populationCode',
    ]);
  });

  test('keeps the CURP unsure after the card is confirmed', () => {
    expect(listUnsureFields({ ...readDraft, isCardConfirmed: true })).toEqual(['populationCode']);
  });
});

test("the account's contact data fills only untouched fields", () => {
  const typedDraft = applyTypedValue(draft, 'person.phone', '');
  const { person } = applyContact(typedDraft, {
    email: 'ana@example.org',
    phone: '+12135550123',
  }).fields;
  expect(person).toMatchObject({ email: 'ana@example.org', phone: '' });
});

describe('a location', () => {
  const location = { country: 'US', city: 'Los Angeles' };
  const locatedDraft = applyLocation(draft, { lat: 34.05, lng: -118.24 }, location);

  test('fills only the country, the city and the coordinates', () => {
    expect(locatedDraft.fields.address).toEqual({
      ...draft.fields.address,
      ...location,
      lat: 34.05,
      lng: -118.24,
    });
  });

  test('is forgotten when the person types another city', () => {
    const { address } = applyTypedValue(locatedDraft, 'address.city', 'Austin').fields;
    expect(address).toMatchObject({ city: 'Austin', lat: null, lng: null });
  });
});

describe('a copied address proof', () => {
  const elmDraft = applyTypedValue(draft, 'address.street', 'Elm Street');
  const copiedDraft = { ...elmDraft, provenAddress: elmDraft.fields.address };
  const movedDraft = applyTypedValue(copiedDraft, 'address.street', 'Oak Street');

  test('is outdated by a change of address', () => {
    expect(movedDraft.isAddressProofOutdated).toBe(true);
  });

  test('counts again when the address is typed back, in any case and spacing', () => {
    const restoredDraft = applyTypedValue(movedDraft, 'address.street', 'elm  street ');
    expect(restoredDraft.isAddressProofOutdated).toBe(false);
  });
});
