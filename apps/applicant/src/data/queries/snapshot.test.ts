import { expect, test } from 'vitest';
import { selectNewer } from './snapshot';

test.each([
  ['nothing is stored', undefined, 'fetched'],
  ['the stored one is older', 10, 'fetched'],
  ['another tab has stored a newer one', 30, 'stored'],
  ['the clock was set back', 50, 'fetched'],
])('when %s (received at %s), the %s snapshot is kept', (_, receivedAt, expected) => {
  const stored = { value: 'stored', receivedAt };
  expect(selectNewer(stored, { value: 'fetched', receivedAt: 20 }, 40).value).toBe(expected);
});
