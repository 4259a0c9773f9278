import { MINUTE_MS } from '@voter/rules';
import { expect, onTestFinished, test } from 'vitest';
import { createUserAgent } from '../../../../../dev/user-agent';
import { useTestService } from '../../../../../test/support/service';
import {
  advanceRealTime,
  createEmail,
  readAccount,
  signInWithCode,
  startSignIn,
} from '../../../../../test/support/sign-in';

const service = useTestService();

const alterCode = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
const isSignedIn = (page) => page.url.searchParams.has('code');

async function startWithCode(email = createEmail()) {
  const attempt = await startSignIn(service);
  return { ...attempt, code: await attempt.requestCode(email) };
}

async function submitWrongCodes({ visit, code }, count) {
  for (let index = 0; index < count; index += 1) await visit('/code', { code: alterCode(code) });
}

test('the first code creates the account, in the language of the pages', async () => {
  const email = createEmail();
  const { tokens } = await signInWithCode(service, email);

  const { body } = await readAccount(service, tokens.access_token);

  expect(body).toMatchObject({ email, locale: 'en', authUserId: tokens.claims().sub });
});

test('an address typed with capitals and spaces opens the same account', async () => {
  const email = createEmail();
  const first = await signInWithCode(service, email);
  const second = await signInWithCode(service, ` ${email.toUpperCase()} `);

  expect(second.tokens.claims().sub).toBe(first.tokens.claims().sub);
});

test('an address with a +tag is a separate account', async () => {
  const email = createEmail();
  const first = await signInWithCode(service, email);
  const relative = await signInWithCode(service, email.replace('@', '+mama@'));

  expect(relative.tokens.claims().sub).not.toBe(first.tokens.claims().sub);
});

test('simultaneous first sign-ins of one address create one account', async () => {
  const email = createEmail();
  const attempts = [
    await startWithCode(email),
    await startWithCode(email),
    await startWithCode(email),
  ];

  const tokenSets = await Promise.all(
    attempts.map(async ({ code, redeemCode, visit }) => redeemCode(await visit('/code', { code }))),
  );

  expect(new Set(tokenSets.map((tokens) => tokens.claims().sub)).size).toBe(1);
});

test.each([' $1 $2 ', '$1-$2', '$1\u200b$2.'])('a code typed as %j is accepted', async (format) => {
  const { code, visit } = await startWithCode();

  expect(isSignedIn(await visit('/code', { code: code.replace(/(...)(...)/, format) }))).toBe(true);
});

test.each([
  ['fr-CA en-US', 'is your sign-in code'],
  ['fr', 'es su código para entrar'],
])('with ui_locales "%s" the subject says "%s"', async (uiLocales, expected) => {
  const { requestCode } = await startSignIn(service, { params: { ui_locales: uiLocales } });
  await requestCode(createEmail());

  expect(service.mail.messages.at(-1).subject).toMatch(new RegExp(`^\\d{6} ${expected}$`));
});

test.each([
  [9, true],
  [10, false],
])('after %i minutes, a code signs in: %s', async (minutes, expected) => {
  const { code, visit } = await startWithCode();
  advanceRealTime(minutes * MINUTE_MS);

  expect(isSignedIn(await visit('/code', { code }))).toBe(expected);
});

test('a code works once', async () => {
  const { code, visit } = await startWithCode();
  await visit('/code', { code });

  expect((await visit('/code', { code })).html).toContain('This page has expired');
});

test.each([
  [4, true],
  [5, false],
])('after %i wrong tries, the right code signs in: %s', async (count, expected) => {
  const attempt = await startWithCode();
  await submitWrongCodes(attempt, count);

  expect(isSignedIn(await attempt.visit('/code', { code: attempt.code }))).toBe(expected);
});

test('simultaneous guesses share the five tries', async () => {
  const { code, visit } = await startWithCode();

  const pages = await Promise.all(
    Array.from({ length: 12 }, () => visit('/code', { code: alterCode(code) })),
  );

  expect(pages.filter(({ html }) => html.includes('The code is not correct'))).toHaveLength(4);
});

test('an incomplete code does not cost a try', async () => {
  const attempt = await startWithCode();
  await submitWrongCodes({ ...attempt, code: '123' }, 6);

  expect(isSignedIn(await attempt.visit('/code', { code: attempt.code }))).toBe(true);
});

test('a resent code signs in', async () => {
  const { readCode, visit } = await startWithCode();
  advanceRealTime(11 * MINUTE_MS);
  await visit('/resend', {});

  expect(isSignedIn(await visit('/code', { code: readCode() }))).toBe(true);
});

test('a resend does not reset the count of tries', async () => {
  const attempt = await startWithCode();
  await submitWrongCodes(attempt, 4);
  await attempt.visit('/resend', {});

  const page = await attempt.visit('/code', { code: alterCode(attempt.readCode()) });

  expect(page.html).toContain('Too many tries');
});

test('an exhausted attempt links to a new one that the app can still redeem', async () => {
  const attempt = await startWithCode();
  await submitWrongCodes(attempt, 5);
  const { html } = await attempt.visit('/resend', {});
  const { visit } = attempt.userAgent;

  const { url } = await visit(
    /href="(\/auth\/authorize[^"]+)"/.exec(html)[1].replaceAll('&amp;', '&'),
  );
  await visit(url, { email: createEmail() });
  const callback = await visit(`${url}/code`, { code: attempt.readCode() });

  expect(await attempt.redeemCode(callback)).toHaveProperty('access_token');
});

test("a stranger's guesses lock an address for minutes only", async () => {
  const email = createEmail();
  advanceRealTime(0);
  for (let index = 0; index < 4; index += 1) await submitWrongCodes(await startWithCode(email), 5);
  const { code, visit } = await startWithCode(email);
  expect((await visit('/code', { code })).status).toBe(429);

  advanceRealTime(3 * MINUTE_MS);

  expect(isSignedIn(await visit('/code', { code }))).toBe(true);
});

test('the limit on e-mails to one address holds across instances', async () => {
  const email = createEmail();
  const instances = [
    service,
    await service.startInstance({ settings: { publicUrl: service.url } }),
  ];

  for (const { url } of instances) {
    const { visit } = await startSignIn(service, { userAgent: createUserAgent(url) });
    await Promise.all(Array.from({ length: 7 }, () => visit('', { email })));
  }

  expect(service.mail.messages.filter(({ to }) => to === email)).toHaveLength(10);
});

test('successful sign-ins do not count towards the limit of an address', async () => {
  const email = createEmail();
  for (let index = 0; index < 10; index += 1) await signInWithCode(service, email);

  expect((await signInWithCode(service, email)).tokens).toHaveProperty('access_token');
});

test('the code page is the same whether or not the account exists', async () => {
  const [knownEmail, unknownEmail] = [createEmail(), createEmail()];
  await signInWithCode(service, knownEmail);
  const { visit } = await startSignIn(service);

  const known = await visit('', { email: knownEmail });
  const unknown = await visit('', { email: unknownEmail });

  expect(unknown.html).toBe(known.html.replace(knownEmail, unknownEmail));
});

test('a mail outage is explained on the page, which keeps the address', async () => {
  const email = createEmail();
  const { visit } = await startSignIn(service);
  await service.mail.stop();
  onTestFinished(() => service.mail.restart());

  const { html } = await visit('', { email });

  expect(html).toContain('We could not send the code');
  expect(html).toContain(`value="${email}"`);
});

test('an invalid address is shown back as text', async () => {
  const { visit } = await startSignIn(service);

  const { html } = await visit('', { email: '"><b>a@example.org' });

  expect(html).toContain('value="&quot;&gt;&lt;b&gt;a@example.org"');
});

test('an attempt cannot be finished without its code', async () => {
  const { visit } = await startWithCode();

  expect(isSignedIn(await visit('/finish'))).toBe(false);
});

test("a form posted without the attempt's cookie is refused", async () => {
  const { code, firstPage } = await startWithCode();
  const { userAgent: otherBrowser } = await startSignIn(service);

  expect((await otherBrowser.visit(`${firstPage.url}/code`, { code })).status).toBe(400);
});

test('the next person at the same browser is asked to sign in, even without prompt=login', async () => {
  const userAgent = createUserAgent(service.url);
  const email = createEmail();
  await signInWithCode(service, createEmail(), { userAgent });

  const { tokens } = await signInWithCode(service, email, { userAgent });

  expect(tokens.claims().email).toBe(email);
});

test('Back on the first page returns to the app with access_denied', async () => {
  const { visit } = await startSignIn(service);

  expect((await visit('/cancel')).url.searchParams.get('error')).toBe('access_denied');
});
