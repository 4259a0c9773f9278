import { expect, test } from 'vitest';
import { election } from '../test/fixtures';
import { findElectionErrors, getWindowState } from './election';

test.each([
  ['2027-01-01T05:59:59.999Z', 'upcoming'],
  ['2027-01-01T06:00:00.000Z', 'open'],
  ['2027-02-01T05:59:59.999Z', 'open'],
  ['2027-02-01T06:00:00.000Z', 'closed'],
])('at %s the window is %s', (now, expected) => {
  expect(getWindowState(election, 'early_domestic', new Date(now))).toBe(expected);
});

test('a modality outside the election is not offered', () => {
  expect(getWindowState(election, 'abroad_inperson', new Date('2027-01-15'))).toBe('not_offered');
});

test.each([
  [
    { registrationClosesAt: '2027-02-10T06:00:00Z' },
    'windows.abroad_postal.closesAt',
    'outside_registration',
  ],
  [{ modalities: ['abroad_inperson'] }, 'windows.abroad_inperson', 'required'],
  [{ cancelClosesAt: '2026-01-01T06:00:00Z' }, 'cancelClosesAt', 'closes_before_opening'],
  [{ retentionDate: '2027-06-05' }, 'retentionDate', 'before_election'],
])('an election with %j is refused', (changes, path, code) => {
  expect(findElectionErrors({ ...election, ...changes })).toEqual([{ path, code }]);
});
