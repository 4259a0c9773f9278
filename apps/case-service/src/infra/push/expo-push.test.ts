import { expect, onTestFinished, test, vi } from 'vitest';
import { startPushService } from '../../../../../dev/stand-ins/push-service';
import { createExpoPush } from './expo-push';
import { MAX_PUSH_BATCH_SIZE } from './push-sender';

async function sendMessages(count, body) {
  const pushService = await startPushService();
  onTestFinished(pushService.stop);
  const push = createExpoPush({ httpAgent: pushService.dispatcher, logger: { warn: vi.fn() } });
  const message = { to: 'ExponentPushToken[a]', title: 'Title', body, data: {} };
  const tickets = await push.sendMessages(Array(count).fill(message));
  return tickets.map(({ kind }) => kind);
}

test('an error ticket inside a successful response is a refusal', async () => {
  expect(await sendMessages(1, 'a'.repeat(5000))).toEqual(['refused']);
});

test('a batch that Expo refuses as a whole is sent message by message', async () => {
  const count = MAX_PUSH_BATCH_SIZE + 1;

  expect(await sendMessages(count, 'Body')).toEqual(Array(count).fill('accepted'));
});
