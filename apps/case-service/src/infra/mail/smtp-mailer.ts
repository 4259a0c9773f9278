import { createTransport } from 'nodemailer';
import type { BaseLogger } from 'pino';
import { z } from 'zod';
import { MAIL_TIMEOUT_MS, type Mailer } from './mailer';

const MAX_CONNECTIONS = 8;
const CONNECTION_TIMEOUT_MS = 8000;

const smtpErrorSchema = z
  .object({
    code: z.string(),
    command: z.string(),
    responseCode: z.number(),
    response: z.string(),
  })
  .partial()
  .catch({});

interface SmtpOptions {
  url: string;
  from: string;
  logger: Pick<BaseLogger, 'warn'>;
}

export function createSmtpMailer({ url, from, logger }: SmtpOptions): Mailer {
  const transport = createTransport(
    {
      url,
      pool: true,
      maxConnections: MAX_CONNECTIONS,
      // The caller retries. A second retry loop in the pool would duplicate messages.
      maxRequeues: 0,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: MAIL_TIMEOUT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  return {
    async sendMail(to, content) {
      try {
        // The signal also takes a waiting message out of the pool's queue, so it is not sent late.
        const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
        await transport.sendMail({ ...content, to: { name: '', address: to }, signal });
        return 'sent';
      } catch (error) {
        const smtpError = smtpErrorSchema.parse(error);
        // The response text quotes the recipient, so it stays out of the log.
        const { response, ...codes } = smtpError;
        logger.warn({ smtp: codes }, 'The mail server did not accept a message');
        return isPermanentRefusal(smtpError) ? 'refused' : 'unavailable';
      }
    },
    close: () => transport.close(),
  };
}

/**
 * A 5xx reply to the login or the sender, or with a policy status (5.7.x, such as "relay denied"),
 * is a configuration fault that an operator can repair, so it is not held against the message.
 */
function isPermanentRefusal({
  command,
  responseCode = 0,
  response = '',
}: z.infer<typeof smtpErrorSchema>): boolean {
  const concernsMessage = command === 'RCPT TO' || command === 'DATA';
  return concernsMessage && responseCode >= 500 && !/\b5\.7\.\d/.test(response);
}
