import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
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

/** Starts an SMTP server on a free loopback port that keeps each message and relays none. */
export async function startMailCatcher(onMail?: MailListener): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const recordMail: MailListener = (mail) => {
    messages.push(mail);
    onMail?.(mail);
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

async function listenForMail(port: number, onMail: MailListener): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const receivedAt = new Date().toISOString();
        for (const to of recipients) onMail({ to, subject, text, html: html || '', receivedAt });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its socket, which the server emits as an error.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
