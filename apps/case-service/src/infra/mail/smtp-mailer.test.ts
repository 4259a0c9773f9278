import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

const RECIPIENT = 'belen@example.org';

async function sendToRefusingServer(responseCode, text) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(text), { responseCode })),
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const logger = { warn: vi.fn() };
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  const mailer = createSmtpMailer({ url, from: 'avisos@example.org', logger });
  onTestFinished(() => {
    mailer.close();
    server.close();
  });
  return {
    logger,
    result: await mailer.sendMail(RECIPIENT, { subject: 'a', text: 'b', html: 'c' }),
  };
}

test.each([
  [550, '5.1.1 No such user', 'refused'],
  [451, '4.7.1 Greylisted', 'unavailable'],
  [554, '5.7.1 Relay access denied', 'unavailable'],
])('the reply "%i %s" gives %s', async (responseCode, text, expected) => {
  expect((await sendToRefusingServer(responseCode, text)).result).toBe(expected);
});

test('a refusal is logged without the recipient', async () => {
  const { logger } = await sendToRefusingServer(550, `<${RECIPIENT}> is unknown`);

  expect(logger.warn.mock.calls[0][0]).toEqual({
    smtp: { code: 'EENVELOPE', command: 'RCPT TO', responseCode: 550 },
  });
});
