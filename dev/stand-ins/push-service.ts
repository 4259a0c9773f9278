import { randomUUID } from 'node:crypto';
import { createGunzip } from 'node:zlib';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { fastify, type FastifyInstance } from 'fastify';
import { Agent, type Dispatcher } from 'undici';
import { z } from 'zod';

const MAX_MESSAGES_PER_CALL = 100;
const MAX_RECEIPT_IDS_PER_CALL = 1000;
const MAX_MESSAGE_BYTES = 4096;

const messageSchema = z.looseObject({
  to: z.union([z.string(), z.array(z.string())]),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});
const sendBodySchema = z.union([messageSchema, z.array(messageSchema)]);
const receiptsBodySchema = z.object({ ids: z.array(z.string()) });

export interface CaughtPush {
  to: string;
  title?: string;
  body?: string;
  data?: Record<string, unknown>;
}

export interface PushService {
  /** The `EXPO_BASE_URL` for a service in another process. */
  url: string;
  /** The SDK's `httpAgent` for a service in this process. It sends every call to `url`. */
  dispatcher: Dispatcher;
  /** The messages that got an `ok` ticket, one for each recipient, oldest first. */
  messages: CaughtPush[];
  /**
   * Simulates an uninstalled app. The next message to `pushToken` gets an `ok` ticket and a
   * `DeviceNotRegistered` receipt; later ones get that error in the ticket.
   */
  unregisterDevice: (pushToken: string) => void;
  /** Closes the port and every open connection. Safe to repeat. */
  stop: () => Promise<void>;
  /** Listens again on the same port, with the same messages and receipts. */
  restart: () => Promise<void>;
}

interface PushState {
  messages: CaughtPush[];
  receipts: Map<string, ExpoPushReceipt>;
  unregisteredDevices: Map<string, 'undetected' | 'detected'>;
}

/** Starts a stand-in for Expo's push HTTP API on a free loopback port. */
export async function startPushService(): Promise<PushService> {
  const state: PushState = { messages: [], receipts: new Map(), unregisteredDevices: new Map() };
  let server = buildPushServer(state);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    dispatcher: new Agent({ pipelining: 0 }).compose(
      (dispatch) => (options, handler) => dispatch({ ...options, origin: url }, handler),
    ),
    messages: state.messages,
    unregisterDevice(pushToken) {
      state.unregisteredDevices.set(pushToken, 'undetected');
    },
    stop: () => server.close(),
    async restart() {
      await server.close();
      server = buildPushServer(state);
      await server.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },
  };
}

function buildPushServer(state: PushState): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });

  server.addHook('preParsing', (request, _reply, payload, done) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    // Fastify compares Content-Length with `receivedEncodedLength` when a hook decodes the body.
    const receivedEncodedLength = Number(request.headers['content-length']);
    done(
      null,
      isCompressed
        ? Object.assign(payload.pipe(createGunzip()), { receivedEncodedLength })
        : payload,
    );
  });

  server.post('/--/api/v2/push/send', (request, reply) => {
    const body = sendBodySchema.safeParse(request.body);
    if (!body.success) {
      return reply.code(400).send(buildError('VALIDATION_ERROR', z.prettifyError(body.error)));
    }
    const messages = [body.data]
      .flat()
      .flatMap((message) => [message.to].flat().map((to) => ({ ...message, to })));
    if (messages.length > MAX_MESSAGES_PER_CALL) {
      const message = `Got ${messages.length} messages; the limit is ${MAX_MESSAGES_PER_CALL}.`;
      return reply.code(400).send(buildError('PUSH_TOO_MANY_NOTIFICATIONS', message));
    }
    return { data: messages.map((message) => issueTicket(state, message)) };
  });

  server.post('/--/api/v2/push/getReceipts', (request, reply) => {
    const body = receiptsBodySchema.safeParse(request.body);
    if (!body.success) {
      return reply.code(400).send(buildError('VALIDATION_ERROR', z.prettifyError(body.error)));
    }
    const { ids } = body.data;
    if (ids.length > MAX_RECEIPT_IDS_PER_CALL) {
      const message = `Got ${ids.length} ids; the limit is ${MAX_RECEIPT_IDS_PER_CALL}.`;
      return reply.code(400).send(buildError('PUSH_TOO_MANY_RECEIPTS', message));
    }
    return { data: Object.fromEntries(ids.map((id) => [id, state.receipts.get(id)])) };
  });

  return server;
}

function issueTicket(state: PushState, message: CaughtPush): ExpoPushTicket {
  const deviceState = state.unregisteredDevices.get(message.to);
  const notRegistered = {
    status: 'error',
    message: `"${message.to}" is not a registered push token.`,
    details: { error: 'DeviceNotRegistered', expoPushToken: message.to },
  } as const;

  if (deviceState === 'detected' || !Expo.isExpoPushToken(message.to)) return notRegistered;
  if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES) {
    return {
      status: 'error',
      message: `The message exceeds ${MAX_MESSAGE_BYTES} bytes.`,
      details: { error: 'MessageTooBig' },
    };
  }

  const id = randomUUID();
  state.messages.push(message);
  state.receipts.set(id, deviceState ? notRegistered : { status: 'ok' });
  if (deviceState) state.unregisteredDevices.set(message.to, 'detected');
  return { status: 'ok', id };
}

function buildError(code: string, message: string): object {
  return { errors: [{ code, message }] };
}
