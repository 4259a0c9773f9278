import { expect, test } from 'vitest';
import { content, election } from '../../test/fixtures';
import {
  applyChanges,
  findIntroducedErrors,
  listChangedTargets,
  listLockedTargets,
} from './changes';

const stricterContext = {
  modality: 'abroad_postal',
  election: { ...election, minValidityYear: 2035 },
};
const findErrors = (changes, before = content) =>
  findIntroducedErrors(before, applyChanges(before, changes), stricterContext);

test('retyping a value differently is not a change', () => {
  const after = applyChanges(content, { 'card.cic': '012 345 678', signature: 'new-signature' });
  expect(listChangedTargets(content, after)).toEqual(['signature']);
});

test('a target outside the editable fields is locked', () => {
  const changes = { 'address.postalCode': '60609', 'address.unit': null };
  expect(listLockedTargets(changes, ['address.postalCode'])).toEqual(['address.unit']);
});

test('an edit is not refused for an error that was already there', () => {
  expect(findErrors({ 'address.postalCode': '60609' })).toEqual([]);
});

test('an edit is refused for an error that it causes in another field', () => {
  const danish = applyChanges(content, { 'address.country': 'DK', 'address.region': null });
  expect(findErrors({ 'address.country': 'US' }, danish)).toEqual([
    { path: 'address.region', code: 'required' },
  ]);
});

test('an edit cannot remove a required document', () => {
  expect(findErrors({ signature: null })).toEqual([{ path: 'signature', code: 'required' }]);
});
