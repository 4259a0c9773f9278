import { expect, test } from 'vitest';
import {
  createNewElectionValues,
  findFormErrors,
  moveRegistrationBound,
  toDefinition,
  toFormValues,
} from './election-values';

const opensAt = '2029-09-01T06:00:00.000Z';
const closesAt = '2030-02-21T05:59:59.000Z';
const election = {
  ...createNewElectionValues(),
  name: 'Sample election',
  electionDate: '2030-06-02',
  retentionDate: '2031-06-02',
  minValidityYear: 2029,
  registrationOpensAt: opensAt,
  registrationClosesAt: closesAt,
  cancelClosesAt: closesAt,
  modalities: ['abroad_postal', 'abroad_electronic'],
  windows: {
    abroad_postal: { opensAt, closesAt: '2030-01-31T18:00:00.000Z' },
    abroad_electronic: { opensAt, closesAt },
  },
  authority: { ...createNewElectionValues().authority, name: 'Sample authority' },
  privacyNotice: {
    version: '1',
    url: 'https://example.org',
    summary: { es: 'Aviso', en: 'Notice' },
  },
};
const values = toFormValues(election);

test("the form shows instants in the election's time zone", () => {
  expect(values.registrationOpensAt).toBe('2029-09-01T00:00');
});

test('saving an untouched form moves no deadline', () => {
  expect(toDefinition(values)).toEqual(election);
});

test('extending registration moves only the windows that closed with it', () => {
  const { windows } = moveRegistrationBound(values, 'closesAt', '2030-02-25T23:59');
  expect(windows.abroad_electronic.closesAt).toBe('2030-02-25T23:59');
  expect(windows.abroad_postal.closesAt).toBe('2030-01-31T12:00');
});

test.each([
  [{ name: '  ' }, 'name', 'required'],
  [{ name: 'a'.repeat(201) }, 'name', 'too_long'],
  [{ cancelClosesAt: '' }, 'cancelClosesAt', 'required'],
  [{ modalities: [] }, 'modalities', 'required'],
  [{ minValidityYear: '20x9' }, 'minValidityYear', 'invalid'],
  [{ retentionDate: '2030-06-01' }, 'retentionDate', 'before_election'],
  [
    { privacyNotice: { ...election.privacyNotice, url: 'example.org' } },
    'privacyNotice.url',
    'link',
  ],
])('%j is an error at %s', (changes, path, code) => {
  expect(findFormErrors({ ...values, ...changes })).toEqual([{ path, code }]);
});
