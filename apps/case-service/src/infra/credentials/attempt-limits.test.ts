import { HOUR_MS } from '@voter/rules';
import { beforeEach, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { advanceRealTime, createEmail } from '../../../../../test/support/sign-in';
import { chargeAttempt } from './attempt-limits';

const service = useTestService();

// Holds the time still, so that no limit refills during a slow run.
beforeEach(() => advanceRealTime(0));

async function countAdmitted(count, createAttempt) {
  let admittedCount = 0;
  for (let index = 0; index < count; index += 1) {
    const attempt = { kind: 'code-mail', email: createEmail(), ...createAttempt(index) };
    if (await chargeAttempt(service.collaborators, attempt)) admittedCount += 1;
  }
  return admittedCount;
}

test('a thousand people fit behind one network, and an IPv6 /64 is one network', async () => {
  expect(await countAdmitted(1001, (index) => ({ ip: `2001:db8::${index}` }))).toBe(1000);
  expect(await countAdmitted(1, () => ({ ip: '2001:db8:0:1::1' }))).toBe(1);
});

test('the limit of an e-mail address holds across networks', async () => {
  const email = createEmail();

  expect(await countAdmitted(12, (index) => ({ email, ip: `192.0.2.${index}` }))).toBe(10);
});

test('a limit refills in an hour, however many attempts it refused', async () => {
  const attempt = { email: createEmail(), ip: '192.0.2.1' };
  await countAdmitted(30, () => attempt);
  advanceRealTime(HOUR_MS);

  expect(await countAdmitted(12, () => attempt)).toBe(10);
});
