import { expect, test } from 'vitest';
import { createLogger } from './logger';

function logError(error) {
  const lines = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines.join('');
}

test('an address in an error or its cause is redacted', () => {
  const cause = new Error('550 <belen+tia@example.org> unknown');
  const line = logError(new Error('Sending to belen+tia@example.org failed', { cause }));
  expect(line).toContain('550 [redacted] unknown');
  expect(line).not.toContain('belen');
});

test("of an error's own properties, only the code is logged", () => {
  const line = logError(Object.assign(new Error('Duplicate'), { code: '23505', detail: 'OROZCO' }));
  expect(line).toContain('23505');
  expect(line).not.toContain('OROZCO');
});
