import { expect, test } from 'vitest';
import { createUserAgent } from '../../dev/user-agent';
import { useTestService } from '../support/service';
import { createEmail, signInWithCode, startSignIn } from '../support/sign-in';
import { applyMutation, sampleMutations, toFormEntries, toFormValue } from './hostile-values';

const PASSWORD = 'a long enough password';

const service = useTestService();

async function prepareCodePage(path = '') {
  const attempt = await startSignIn(service);
  return { ...attempt, code: await attempt.requestCode(createEmail(), path) };
}

async function preparePage(path, fields) {
  const { visit } = await startSignIn(service);
  return { fields, sendFields: (form) => visit(path, toFormEntries(form)) };
}

const createFormSender = (path) => (form) =>
  createUserAgent(service.url).visit(path, toFormEntries(form));

/** Each gives the fields of a call that would succeed, and the function that sends them. */
const steps = {
  'an authorization request': () => ({
    fields: {
      client_id: 'voter-web',
      redirect_uri: `${service.url}/app/sign-in`,
      response_type: 'code',
      response_mode: 'query',
      scope: 'openid',
      code_challenge: 'a'.repeat(43),
      code_challenge_method: 'S256',
      state: 'state',
      nonce: 'nonce',
      prompt: 'login',
      max_age: 60,
      resource: service.url,
      ui_locales: 'en',
    },
    sendFields: (query) =>
      createUserAgent(service.url).visit(
        `/auth/authorize?${new URLSearchParams(toFormEntries(query))}`,
      ),
  }),
  "a page's path": async () => {
    const { firstPage, userAgent } = await startSignIn(service);
    const encodeSegment = (segment) => encodeURIComponent(toFormValue(segment));
    return {
      fields: firstPage.url.pathname.split('/').slice(-3),
      sendFields: (segments) =>
        userAgent.visit(`/auth/sign-in/${segments.map(encodeSegment).join('/')}`),
    };
  },
  'the e-mail page': () => preparePage('', { email: createEmail() }),
  'the reset page': () => preparePage('/reset', { email: createEmail() }),
  'the password page': () => preparePage('/password', { email: createEmail(), password: PASSWORD }),
  'the code page': async () => {
    const { code, visit } = await prepareCodePage();
    return { fields: { code }, sendFields: (form) => visit('/code', toFormEntries(form)) };
  },
  'the new password page': async () => {
    const { code, visit } = await prepareCodePage('/reset');
    await visit('/code', { code });
    return {
      fields: { password: PASSWORD },
      sendFields: (form) => visit('/new-password', toFormEntries(form)),
    };
  },
  'a code exchange': async () => {
    const { code, verifier, visit } = await prepareCodePage();
    const { url } = await visit('/code', { code });
    const fields = {
      grant_type: 'authorization_code',
      client_id: 'voter-web',
      redirect_uri: url.origin + url.pathname,
      code: url.searchParams.get('code'),
      code_verifier: verifier,
    };
    return { fields, sendFields: createFormSender('/auth/token') };
  },
  'a refresh as JSON': async () => ({
    fields: {
      refresh_token: (await signInWithCode(service)).tokens.refresh_token,
      scope: 'openid',
    },
    sendFields: (body) =>
      fetch(`${service.url}/auth/token`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
  }),
  'a revocation': async () => ({
    fields: { client_id: 'voter-web', token: (await signInWithCode(service)).tokens.refresh_token },
    sendFields: createFormSender('/auth/revoke'),
  }),
};

test.each(Object.entries(steps))(
  'a hostile value in %s is no server error',
  async (_name, prepareStep) => {
    let step = await prepareStep();
    for (const mutation of sampleMutations(step.fields)) {
      // The status is null after a redirect to the app.
      const status = (await step.sendFields(applyMutation(step.fields, mutation))).status ?? 303;
      expect(status, JSON.stringify(mutation)).toBeLessThan(500);
      if (status < 400) step = await prepareStep();
    }
  },
);
