import { expect, test } from 'vitest';
import { canRejectFor, listUnanswered, wasNotifiedInTime } from './observations';

const now = new Date('2027-01-15T00:00:00Z');
const open = {
  id: 'first',
  target: 'signature',
  reasonCode: 'signature_differs',
  state: 'open',
  dueAt: '2027-01-20T00:00:00Z',
  answeredAt: null,
};
const overdue = { ...open, dueAt: '2027-01-10T00:00:00Z' };
const answered = { ...open, state: 'answered', answeredAt: '2027-01-12T00:00:00Z' };
const withdrawn = { ...open, state: 'resolved' };

test.each([
  ['signature_differs', 'no observation', false, []],
  ['signature_differs', 'an open observation', false, [open]],
  ['signature_differs', 'a withdrawn observation', false, [withdrawn]],
  ['signature_differs', 'an answered observation', true, [answered]],
  ['too_old', 'an answered observation of another reason', false, [answered]],
  ['unanswered', 'an answered observation', false, [answered]],
  ['unanswered', 'an overdue observation', true, [overdue]],
  ['not_eligible', 'no observation', true, []],
])(
  'rejecting for %s after %s is allowed: %s',
  (reasonCode, _description, expected, observations) => {
    expect(canRejectFor(reasonCode, observations, now)).toBe(expected);
  },
);

test.each([
  ['a correction', { changedTargets: ['signature'], replies: [] }],
  ['a reply', { changedTargets: [], replies: [{ observationId: 'first', reply: 'It is mine.' }] }],
])('%s answers an observation', (_description, answers) => {
  expect(listUnanswered([open], answers)).toEqual([]);
});

test('an empty reply does not answer an observation', () => {
  const answers = { changedTargets: [], replies: [{ observationId: 'first', reply: null }] };
  expect(listUnanswered([open], answers)).toEqual([open]);
});

test.each([
  [new Date('2027-01-16T00:00:00.000Z'), true],
  [new Date('2027-01-16T00:00:00.001Z'), false],
  [null, false],
])('a notice mailed at %j gave four days: %s', (mailedAt, expected) => {
  expect(wasNotifiedInTime(open.dueAt, mailedAt)).toBe(expected);
});
