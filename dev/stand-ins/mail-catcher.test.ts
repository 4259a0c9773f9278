import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startMailCatcher } from './mail-catcher';

let catcher;

beforeEach(async () => {
  catcher = await startMailCatcher();
});
afterEach(() => catcher.stop());

function sendMail(overrides) {
  const mail = { from: 'sender@example.org', to: 'ana@example.org', text: 'Hola', ...overrides };
  return createTransport(catcher.url).sendMail(mail);
}

test('a message is caught with its subject, text and HTML decoded', async () => {
  await sendMail({ subject: 'Su código', text: 'Señora Muñoz', html: '<p>Señora Muñoz</p>' });

  expect(catcher.messages).toMatchObject([
    {
      to: 'ana@example.org',
      subject: 'Su código',
      text: 'Señora Muñoz',
      html: '<p>Señora Muñoz</p>',
    },
  ]);
});

test('a message is caught once for each envelope recipient', async () => {
  await sendMail({ bcc: 'luis@example.org' });

  expect(catcher.messages.map(({ to }) => to)).toEqual(['ana@example.org', 'luis@example.org']);
});

test('a stopped catcher refuses connections', async () => {
  await catcher.stop();

  await expect(sendMail()).rejects.toThrow('ECONNREFUSED');
});

test('a restarted catcher keeps its address and its earlier messages', async () => {
  await sendMail({ subject: 'before' });
  await catcher.stop();

  await catcher.restart();
  await sendMail({ subject: 'after' });

  expect(catcher.messages.map(({ subject }) => subject)).toEqual(['before', 'after']);
});
