import { locales } from '@voter/rules';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { errors, type InteractionResults, type Provider } from 'oidc-provider';
import { z } from 'zod';
import type { Collaborators } from '../../collaborators';
import { ISSUER_PATH } from '../../infra/credentials/access-token';
import { getRetryAfterSeconds } from '../../infra/credentials/attempt-limits';
import type { Html } from '../../infra/html/html';
import { getAttempt, type Attempt } from './attempt-store';
import { classifyFailure, renderExhaustedPage, renderFailurePage } from './pages/failure-page';
import type { AttemptPageState } from './pages/form-pages';
import { getClientAppUrl } from './provider/clients';
import type { SignInCall } from './sign-in-call';
import { signInRefusals } from './sign-in-refusal';

const textSchema = z.string().catch('');
const formSchema = z
  .object({ email: textSchema, code: textSchema, password: textSchema })
  .catch({ email: '', code: '', password: '' });
const paramsSchema = z.object({
  clientId: textSchema,
  locale: z.enum(locales).catch('es'),
  attemptId: textSchema,
});

/** One request for a sign-in page, with the ways to answer it. */
export interface PageContext {
  call: SignInCall;
  attempt: Attempt;
  form: z.infer<typeof formSchema>;
  showPage: (
    render: (state: AttemptPageState) => Html,
    state?: Omit<AttemptPageState, 'locale' | 'basePath'>,
  ) => FastifyReply;
  /** `path` is relative to the attempt's first page. */
  redirectTo: (path: string) => FastifyReply;
  /** These two send the browser back to the app. */
  completeSignIn: (authUserId: string) => Promise<FastifyReply>;
  cancelSignIn: () => Promise<FastifyReply>;
}

/**
 * Throws `SessionNotFound` unless the browser holds the cookie of the attempt in the path. The
 * cookie is SameSite and the path is unguessable, which together rule out forged form posts.
 */
export async function loadPageContext(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  provider: Provider,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<PageContext> {
  const { locale, attemptId } = paramsSchema.parse(request.params);
  const { uid, exp, params } = await provider.interactionDetails(request.raw, reply.raw);
  if (uid !== attemptId) throw new errors.SessionNotFound('the cookie belongs to another attempt');
  const basePath = `${ISSUER_PATH}/sign-in/${String(params.client_id)}/${locale}/${uid}`;

  async function resumeAuthorization(result: InteractionResults): Promise<FastifyReply> {
    const resumeUrl = await provider.interactionResult(request.raw, reply.raw, result);
    return reply.redirect(new URL(resumeUrl).pathname, 303);
  }

  return {
    call: { attemptId, attemptExpiresAt: new Date(exp * 1000), locale, ip: request.ip },
    attempt: await getAttempt(database, sealer, attemptId),
    form: formSchema.parse(request.body ?? {}),
    showPage(render, state = {}) {
      const { refusal } = state;
      if (refusal === 'rate_limited')
        reply.header('retry-after', getRetryAfterSeconds('code-mail'));
      const page =
        refusal === 'tries_exhausted'
          ? renderExhaustedPage(locale, buildRestartUrl(params))
          : render({ ...state, locale, basePath });
      return sendPage(reply, refusal ? signInRefusals[refusal].status : 200, page);
    },
    redirectTo: (path) => reply.redirect(basePath + path, 303),
    // An empty `consent` result also satisfies the provider's prompt for native clients.
    completeSignIn: (accountId) =>
      resumeAuthorization({ login: { accountId, remember: false }, consent: {} }),
    cancelSignIn: () => resumeAuthorization({ error: 'access_denied' }),
  };
}

export function sendFailurePage(
  { settings }: Pick<Collaborators, 'settings'>,
  reply: FastifyReply,
  error: unknown,
): FastifyReply {
  const { clientId, locale } = paramsSchema.parse(reply.request.params);
  const kind = classifyFailure(error);
  if (kind === 'unavailable') reply.log.error({ err: error }, 'Sign-in page failed');
  const page = renderFailurePage(locale, kind, getClientAppUrl(settings, clientId));
  return sendPage(reply, kind === 'unavailable' ? 503 : 400, page);
}

function sendPage(reply: FastifyReply, status: number, page: Html): FastifyReply {
  return reply.code(status).type('text/html; charset=utf-8').send(page.markup);
}

/** Repeats the app's authorization request, whose state and verifier the app still holds. */
function buildRestartUrl(params: Record<string, unknown>): string {
  const entries = Object.entries(params).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  return `${ISSUER_PATH}/authorize?${new URLSearchParams(entries).toString()}`;
}
