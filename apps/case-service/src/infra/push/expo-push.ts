import { Expo, type ExpoClientOptions, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import type { BaseLogger } from 'pino';
import { z } from 'zod';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from './push-sender';

const timeout = { milliseconds: 20_000 };
/** The app creates the Android channel with this id. */
const deliveryOptions = { channelId: 'default', priority: 'high', sound: 'default' } as const;

// Error messages quote push tokens, so only the codes are read and logged.
const expoErrorSchema = z.object({ statusCode: z.number(), code: z.string() }).partial().catch({});

interface ExpoPushOptions extends Partial<Pick<ExpoClientOptions, 'accessToken' | 'httpAgent'>> {
  logger: Pick<BaseLogger, 'warn'>;
}

export function createExpoPush({ logger, ...clientOptions }: ExpoPushOptions): PushSender {
  const expo = new Expo(clientOptions);

  function classifyFailure({ details }: ExpoPushErrorReceipt): PushFailure {
    if (details?.error === 'DeviceNotRegistered') return { kind: 'unregistered' };
    logger.warn({ expo: { code: details?.error } }, 'Expo did not deliver a push message');
    return { kind: details?.error === 'MessageRateExceeded' ? 'unavailable' : 'refused' };
  }

  async function sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    if (messages.length === 0) return [];
    try {
      const payload = messages.map((message) => ({ ...message, ...deliveryOptions }));
      const tickets = await pTimeout(expo.sendPushNotificationsAsync(payload), timeout);
      return tickets.map((ticket) =>
        ticket.status === 'ok'
          ? { kind: 'accepted', ticketId: ticket.id }
          : classifyFailure(ticket),
      );
    } catch (error) {
      const codes = expoErrorSchema.parse(error);
      logger.warn({ expo: codes }, 'Expo did not accept a batch of push messages');
      if (codes.statusCode !== 400) return messages.map(() => ({ kind: 'unavailable' }));
      if (messages.length === 1) return [{ kind: 'refused' }];
      // One malformed token, or one from another Expo project, fails its whole batch.
      return (await Promise.all(messages.map((message) => sendMessages([message])))).flat();
    }
  }

  async function fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>> {
    try {
      const receipts = await pTimeout(expo.getPushNotificationReceiptsAsync(ticketIds), timeout);
      return new Map(
        Object.entries(receipts).map(([ticketId, receipt]) => [
          ticketId,
          receipt.status === 'ok' ? { kind: 'delivered' } : classifyFailure(receipt),
        ]),
      );
    } catch (error) {
      logger.warn({ expo: expoErrorSchema.parse(error) }, 'Expo did not return push receipts');
      return new Map();
    }
  }

  return { sendMessages, fetchReceipts };
}
