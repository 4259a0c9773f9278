import type { Locale } from '@voter/rules';
import { errors } from 'oidc-provider';
import { html, type Html } from '../../../infra/html/html';
import { renderPage } from './components';
import { pageTexts } from './texts';

type FailureKind = 'expired' | 'invalid' | 'unavailable';

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof errors.SessionNotFound) return 'expired';
  const isClientError =
    error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500;
  return isClientError ? 'invalid' : 'unavailable';
}

export function renderFailurePage(locale: Locale, kind: FailureKind, appUrl: string): Html {
  const { failure, returnToApp } = pageTexts[locale];
  const content = html`<p>${failure[kind].lead}</p>
    <a class="button" href="${appUrl}">${returnToApp}</a>`;
  return renderPage({ locale }, { title: failure[kind].title, content });
}

export function renderExhaustedPage(locale: Locale, restartUrl: string): Html {
  const { exhausted, refusals } = pageTexts[locale];
  const content = html`<p>${refusals.tries_exhausted}</p>
    <a class="button" href="${restartUrl}">${exhausted.restart}</a>`;
  return renderPage({ locale }, { title: exhausted.title, content });
}
