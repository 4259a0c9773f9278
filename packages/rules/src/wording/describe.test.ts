import { afterEach, expect, test, vi } from 'vitest';
import { describeTarget, formatCalendarDate, formatInstant } from './describe';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a birth date is the same day in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatCalendarDate('1955-03-17', 'es')).toBe('17 de marzo de 1955');
  },
);

test('a deadline names its month and time zone', () => {
  expect(formatInstant('2027-02-21T05:59:00Z', 'en', 'America/Los_Angeles')).toMatch(
    /^February 20, 2027.*9:59\sPM Pacific Standard Time$/,
  );
});

test('the early vote names its own justification', () => {
  expect(describeTarget('stay_proof', 'early_domestic', 'en')).toBe(
    'Justification for voting early',
  );
});
