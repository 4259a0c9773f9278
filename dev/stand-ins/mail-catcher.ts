import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  /** One envelope recipient. A message with several recipients is caught once for each. */
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailCatcher {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Oldest first. Kept across `stop` and `restart`. */
  messages: CaughtMail[];
  /** Closes the port and every open connection. Safe to repeat. */
  stop: () => Promise<void>;
  /** Listens again on the same port. */
  restart: () => Promise<void>;
}

type MailListener = (mail: CaughtMail) => void;
type MessageHandler = (recipients: string[], content: Readable) => Promise<void>;

/** Starts an SMTP server on a free loopback port that keeps each message and relays none. */
export async function startMailCatcher(onMail?: MailListener): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const recordMail: MessageHandler = async (recipients, content) => {
    const { subject = '', text = '', html } = await simpleParser(content);
    const receivedAt = new Date().toISOString();
    for (const to of recipients) {
      const mail = { to, subject, text, html: html || '', receivedAt };
      messages.push(mail);
      onMail?.(mail);
    }
  };
  let server = await listenForMail(0, recordMail);
  // A listening TCP server always reports an AddressInfo.
  const { port } = server.server.address() as AddressInfo;
  const stop = (): Promise<void> => new Promise((resolve) => server.close(resolve));

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    stop,
    async restart() {
      await stop();
      server = await listenForMail(port, recordMail);
    },
  };
}

/** A message is acknowledged once `handleMessage` has consumed it. */
export async function listenForMail(
  port: number,
  handleMessage: MessageHandler,
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      handleMessage(recipients, stream).then(() => callback(), callback);
    },
  });
  // A client that is killed mid-session resets its socket, which the server emits as an error.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
