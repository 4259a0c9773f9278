import { getEarliestDueAt } from '@voter/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLocalDate, resolveDeadline } from './deadline';

const timeZone = 'America/Mexico_City';

test("a deadline is the end of its day in the election's time zone", () => {
  expect(resolveDeadline('2030-01-18', '2030-01-13', timeZone)).toBe('2030-01-19T05:59:59.999Z');
});

test.each(['', '2030-01-12', '2030-02-30'])('the date "%s" gives no deadline', (date) => {
  expect(resolveDeadline(date, '2030-01-13', timeZone)).toBeNull();
});

test('the earliest date offered never gives less than the minimum time to answer', () => {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2031-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(timeZone, 'America/Tijuana', 'Pacific/Auckland');
  fc.assert(
    fc.property(instants, zones, (now, zone) => {
      const earliest = getEarliestDueAt(now);
      const minDate = getLocalDate(earliest, zone);
      expect(Date.parse(resolveDeadline(minDate, minDate, zone))).toBeGreaterThanOrEqual(
        earliest.getTime(),
      );
    }),
    { seed: 1 },
  );
});
