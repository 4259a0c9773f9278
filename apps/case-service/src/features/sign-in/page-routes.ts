import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Provider } from 'oidc-provider';
import type { Collaborators } from '../../collaborators';
import { loadPageContext, sendFailurePage, type PageContext } from './page-context';
import {
  renderCodePage,
  renderEmailPage,
  renderNewPasswordPage,
  renderPasswordPage,
  renderPasswordResetPage,
} from './pages/form-pages';
import { sendCode } from './send-code';
import { setPassword } from './set-password';
import { signInWithPassword } from './sign-in-with-password';
import { verifyCode } from './verify-code';

const ATTEMPT_PATH = '/sign-in/:clientId/:locale/:attemptId';

type AddPage = (
  method: 'GET' | 'POST',
  path: string,
  handler: (context: PageContext) => FastifyReply | Promise<FastifyReply>,
) => void;

/** Serves the pages of one sign-in attempt. A page that is reached too early leads to the first. */
export function registerPageRoutes(
  scope: FastifyInstance,
  collaborators: Collaborators,
  provider: Provider,
): void {
  const addPage: AddPage = (method, path, handler) =>
    scope.route({
      method,
      url: ATTEMPT_PATH + path,
      errorHandler: (error, _request, reply) => void sendFailurePage(collaborators, reply, error),
      handler: async (request, reply) =>
        handler(await loadPageContext(collaborators, provider, request, reply)),
    });

  addEmailPages(addPage, collaborators);
  addCodePages(addPage, collaborators);
  addPasswordPages(addPage, collaborators);
  addPage('GET', '/cancel', ({ cancelSignIn }) => cancelSignIn());
  addPage('GET', '/finish', ({ attempt: { authUserId }, completeSignIn, redirectTo }) =>
    authUserId ? completeSignIn(authUserId) : redirectTo(''),
  );
}

function addEmailPages(addPage: AddPage, collaborators: Collaborators): void {
  const pages = [
    { path: '', purpose: 'sign-in', render: renderEmailPage },
    { path: '/reset', purpose: 'set-password', render: renderPasswordResetPage },
  ] as const;

  for (const { path, purpose, render } of pages) {
    addPage('GET', path, ({ attempt, showPage }) =>
      showPage(render, { email: attempt.challenge?.email }),
    );
    addPage('POST', path, async ({ call, form: { email }, redirectTo, showPage }) => {
      const refusal = await sendCode(collaborators, call, { email, purpose });
      return refusal ? showPage(render, { email, refusal }) : redirectTo('/code');
    });
  }
}

function addCodePages(addPage: AddPage, collaborators: Collaborators): void {
  for (const path of ['/code', '/resend']) {
    addPage('GET', path, ({ attempt: { challenge }, redirectTo, showPage }) =>
      challenge
        ? showPage(renderCodePage, { email: challenge.email, wasResent: path === '/resend' })
        : redirectTo(''),
    );
  }

  addPage('POST', '/resend', async ({ attempt: { challenge }, call, redirectTo, showPage }) => {
    if (!challenge) return redirectTo('');
    const refusal = await sendCode(collaborators, call, challenge);
    return refusal
      ? showPage(renderCodePage, { email: challenge.email, refusal })
      : redirectTo('/resend');
  });

  addPage(
    'POST',
    '/code',
    async ({ attempt, call, completeSignIn, form, redirectTo, showPage }) => {
      const { authUserId, challenge } = attempt;
      if (!challenge) return redirectTo('');
      // A reload after a lost reply finds the challenge already met.
      const result = authUserId
        ? { authUserId }
        : await verifyCode(collaborators, call, challenge, form.code);
      if (typeof result === 'string') {
        return showPage(renderCodePage, { email: challenge.email, refusal: result });
      }
      return challenge.purpose === 'set-password'
        ? redirectTo('/new-password')
        : completeSignIn(result.authUserId);
    },
  );
}

function addPasswordPages(addPage: AddPage, collaborators: Collaborators): void {
  addPage('GET', '/password', ({ attempt, showPage }) =>
    showPage(renderPasswordPage, { email: attempt.challenge?.email }),
  );

  addPage('POST', '/password', async ({ call, completeSignIn, form, showPage }) => {
    const result = await signInWithPassword(collaborators, call, form);
    return typeof result === 'string'
      ? showPage(renderPasswordPage, { email: form.email, refusal: result })
      : completeSignIn(result.authUserId);
  });

  addPage('GET', '/new-password', ({ attempt: { authUserId, challenge }, redirectTo, showPage }) =>
    authUserId ? showPage(renderNewPasswordPage, { email: challenge?.email }) : redirectTo(''),
  );

  addPage('POST', '/new-password', async (context) => {
    const {
      attempt: { authUserId, challenge },
      completeSignIn,
      form,
      redirectTo,
      showPage,
    } = context;
    if (!authUserId) return redirectTo('');
    const refusal = await setPassword(collaborators, authUserId, form.password);
    return refusal
      ? showPage(renderNewPasswordPage, { email: challenge?.email, refusal })
      : completeSignIn(authUserId);
  });
}
