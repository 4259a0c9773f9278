import { expect, test } from 'vitest';
import { buildDailySeries, buildHistogramSeries } from './series';

test('a day without requests appears with a count of zero', () => {
  const byDay = [
    { date: '2030-03-02', count: 5 },
    { date: '2030-02-28', count: 2 },
  ];
  expect(buildDailySeries(byDay, 'en')).toEqual([
    { label: 'Feb 28', count: 2 },
    { label: 'Mar 1', count: 0 },
    { label: 'Mar 2', count: 5 },
  ]);
});

test('no days give no points', () => {
  expect(buildDailySeries([], 'en')).toEqual([]);
});

test('a bucket ends where the next begins, and the last is open', () => {
  const buckets = [0, 1, 3].map((minDays) => ({ minDays, count: 0 }));
  expect(buildHistogramSeries(buckets).map(({ label }) => label)).toEqual(['0–1', '1–3', '3+']);
});
