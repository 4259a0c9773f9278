import { randomUUID } from 'node:crypto';
import { Expo } from 'expo-server-sdk';
import { afterAll, expect, test } from 'vitest';
import { startPushService } from './push-service';

const pushService = await startPushService();
const expo = new Expo({ httpAgent: pushService.dispatcher });

afterAll(() => pushService.stop());

const createPushToken = () => `ExponentPushToken[${randomUUID()}]`;

async function sendPush(message) {
  const [ticket] = await expo.sendPushNotificationsAsync([message]);
  return ticket;
}

async function getReceipt(ticket) {
  return (await expo.getPushNotificationReceiptsAsync([ticket.id]))[ticket.id];
}

test('a message is kept as it was sent', async () => {
  const message = { to: createPushToken(), title: 'Aviso', channelId: 'x', data: { screen: 'y' } };

  await sendPush(message);

  expect(pushService.messages.at(-1)).toEqual(message);
});

test('a body over 1 KB, which the SDK compresses, is decoded', async () => {
  const message = { to: createPushToken(), body: 'ñ'.repeat(1500) };

  await sendPush(message);

  expect(pushService.messages.at(-1)).toEqual(message);
});

test('a delivered message has an ok receipt', async () => {
  const ticket = await sendPush({ to: createPushToken() });

  expect(await getReceipt(ticket)).toEqual({ status: 'ok' });
});

test('an unknown ticket id has no receipt', async () => {
  expect(await expo.getPushNotificationReceiptsAsync([randomUUID()])).toEqual({});
});

test('a malformed token fails its own ticket and not the call', async () => {
  const tickets = await expo.sendPushNotificationsAsync([{ to: ['malformed', createPushToken()] }]);

  expect(tickets.map(({ status }) => status)).toEqual(['error', 'ok']);
});

test('a message over 4 KB gets a MessageTooBig ticket', async () => {
  const ticket = await sendPush({ to: createPushToken(), body: 'x'.repeat(4096) });

  expect(ticket.details.error).toBe('MessageTooBig');
});

test('a call with more than 100 messages is refused', async () => {
  const to = Array.from({ length: 101 }, createPushToken);

  await expect(sendPush({ to })).rejects.toMatchObject({ code: 'PUSH_TOO_MANY_NOTIFICATIONS' });
});

test('the first message to an unregistered device fails in its receipt', async () => {
  const to = createPushToken();
  pushService.unregisterDevice(to);

  const receipt = await getReceipt(await sendPush({ to }));

  expect(receipt.details).toEqual({ error: 'DeviceNotRegistered', expoPushToken: to });
});

test('a later message to an unregistered device fails in its ticket', async () => {
  const to = createPushToken();
  pushService.unregisterDevice(to);
  await sendPush({ to });

  const ticket = await sendPush({ to });

  expect(ticket.details.error).toBe('DeviceNotRegistered');
});

test('receipts are unreachable during an outage and intact after it', async () => {
  const ticket = await sendPush({ to: createPushToken() });

  await pushService.stop();
  await expect(getReceipt(ticket)).rejects.toThrow('fetch failed');
  await pushService.restart();

  expect(await getReceipt(ticket)).toEqual({ status: 'ok' });
});
