import { expect, test } from 'vitest';
import { election } from '../../test/fixtures';
import { blocksErasure, listApplicantActions, listCancelReasons } from './applicant-actions';

const buildContext = (status, now = '2027-01-15', editableFields = ['address.city']) => ({
  request: { status, editableFields },
  election,
  now: new Date(now),
});

test.each([
  ['in_review', ['edit', 'cancel']],
  ['observed', ['respond', 'cancel']],
  ['accepted', ['edit', 'cancel']],
  ['rejected', []],
  ['cancelled', []],
])('a request that is %s with an unlocked field offers %j', (status, expected) => {
  expect(listApplicantActions(buildContext(status))).toEqual(expected);
});

test('Edit is not offered while every field is locked', () => {
  expect(listApplicantActions(buildContext('in_review', '2027-01-15', []))).toEqual(['cancel']);
});

test('Cancel is not offered from the closing instant on', () => {
  expect(listApplicantActions(buildContext('observed', election.cancelClosesAt))).toEqual([
    'respond',
  ]);
});

test.each([
  ['accepted', '2027-01-15', true],
  ['accepted', election.cancelClosesAt, false],
  ['in_review', election.cancelClosesAt, true],
  ['cancelled', '2027-01-15', false],
])('a request that is %s at %s blocks erasure: %s', (status, now, expected) => {
  expect(blocksErasure(buildContext(status, now))).toBe(expected);
});

test('the early vote offers no reason about living abroad', () => {
  expect(listCancelReasons('early_domestic')).not.toContain('returning_to_mexico');
});
