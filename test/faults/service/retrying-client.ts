import { randomUUID } from 'node:crypto';
import { createClient, isTransient, unwrapResult } from '@voter/client';

/** Each round is one call of the product's client, which makes four attempts itself. */
const MAX_ROUND_COUNT = 30;

/**
 * Calls `instanceUrls` in turn, as a proxy would, and repeats a write under its first idempotency
 * key until it is acknowledged. Throws on any refusal that is not transient.
 */
export function createRetryingClient(instanceUrls: string[], token: string, onAcknowledged) {
  const clients = instanceUrls.map((baseUrl) =>
    createClient({ baseUrl, createId: randomUUID, getAccessToken: () => token }),
  );
  let callCount = 0;

  async function repeatUntilAcknowledged(sendWrite) {
    const idempotencyKey = randomUUID();
    let result;
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      callCount += 1;
      result = await sendWrite(clients[callCount % clients.length], idempotencyKey);
      if (result.ok || !isTransient(result.failure.code)) break;
    }
    const value = unwrapResult(result);
    onAcknowledged();
    return value;
  }

  return {
    call: (name, input) =>
      repeatUntilAcknowledged((client, idempotencyKey) =>
        client.call(name, { ...input, idempotencyKey }),
      ),
    upload: (body: FormData) =>
      repeatUntilAcknowledged((client, idempotencyKey) =>
        client.upload(
          (url, headers, { signal }) => fetch(url, { method: 'POST', headers, body, signal }),
          { idempotencyKey },
        ),
      ),
  };
}
