import type { Dashboard } from '@voter/contract';
import { DAY_MS, languageTags, type Locale } from '@voter/rules';

export interface Point {
  label: string;
  count: number;
}

/** Includes the days without requests, so that the time axis is even. */
export function buildDailySeries(byDay: Dashboard['byDay'], locale: Locale): Point[] {
  const counts = new Map(byDay.map(({ date, count }) => [Date.parse(date), count]));
  const formatter = new Intl.DateTimeFormat(languageTags[locale], {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const lastDay = Math.max(...counts.keys());
  const points: Point[] = [];
  for (let day = Math.min(...counts.keys()); day <= lastDay; day += DAY_MS) {
    points.push({ label: formatter.format(day), count: counts.get(day) ?? 0 });
  }
  return points;
}

export function buildHistogramSeries(buckets: Dashboard['backlog']['byAge']): Point[] {
  return buckets.map(({ minDays, count }, index) => {
    const nextBucket = buckets[index + 1];
    return { label: nextBucket ? `${minDays}–${nextBucket.minDays}` : `${minDays}+`, count };
  });
}
