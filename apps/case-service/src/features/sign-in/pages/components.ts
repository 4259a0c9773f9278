import { BALLOT_MARK_PATH } from '@voter/palette';
import { wording, type Locale } from '@voter/rules';
import { html, type Html } from '../../../infra/html/html';
import { signInRefusals, type SignInField, type SignInRefusal } from '../sign-in-refusal';
import { pageScript, styleSheet } from './assets';
import { pageTexts } from './texts';

export interface PageState {
  locale: Locale;
  refusal?: SignInRefusal;
}

const iconPaths = {
  back: 'M15 5l-7 7l7 7',
  ballot: BALLOT_MARK_PATH,
  check: 'M4.5 12.5l5 5l10-11',
  error: 'M8 2.5h8l5.5 5.5v8L16 21.5H8L2.5 16V8zM12 7.5v5.5M12 16.5v.1',
};

// Built outside a template, because the content security policy lists their exact hashes.
const styleElement: Html = { markup: `<style>${styleSheet}</style>` };
const scriptElement: Html = { markup: `<script>${pageScript}</script>` };

function renderIcon(name: keyof typeof iconPaths): Html {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPaths[name]}" /></svg>`;
}

export function renderPage(
  { locale, refusal }: PageState,
  { title, backUrl, content }: { title: string; backUrl?: string; content: Html },
): Html {
  const texts = pageTexts[locale];
  const { productName } = wording[locale];
  const backLink =
    backUrl && html`<a class="back" href="${backUrl}">${renderIcon('back')}${texts.back}</a>`;
  const errorBand =
    refusal &&
    signInRefusals[refusal].field === null &&
    html`<p class="message band" role="alert">${renderIcon('error')}${texts.refusals[refusal]}</p>`;

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${refusal && `${texts.errorPrefix}: `}${title} · ${productName}</title>
        ${styleElement}
      </head>
      <body>
        <header>${backLink}<span class="brand">${renderIcon('ballot')}${productName}</span></header>
        <main>
          <h1>${title}</h1>
          ${errorBand}${content}
        </main>
        ${scriptElement}
      </body>
    </html>`;
}

export function renderStatusBand(text: string): Html {
  return html`<p class="message band" role="status">${renderIcon('check')}${text}</p>`;
}

interface FieldOptions {
  name: SignInField;
  label: string;
  autocomplete: string;
  hint?: string;
  value?: string;
}

const inputTypes: Record<SignInField, Html> = {
  email: html`type="email"`,
  // No maxlength, which would cut a code that is pasted with spaces.
  code: html`type="text" inputmode="numeric"`,
  password: html`type="password"`,
};

export function renderField(
  { locale, refusal }: PageState,
  { name, label, autocomplete, hint, value }: FieldOptions,
): Html {
  const error =
    refusal && signInRefusals[refusal].field === name && pageTexts[locale].refusals[refusal];
  return html`<div class="field ${error && 'invalid'}">
    <label for="${name}">${label}</label>
    <div id="${name}-description">
      ${hint && html`<p class="hint">${hint}</p>`}
      ${error && html`<p class="message" role="alert">${renderIcon('error')}${error}</p>`}
    </div>
    <input
      id="${name}"
      name="${name}"
      ${inputTypes[name]}
      value="${value}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      spellcheck="false"
      required
      aria-describedby="${name}-description"
      ${error && html`aria-invalid="true" autofocus`}
    />
  </div>`;
}

export function renderPasswordToggle({ locale }: PageState): Html {
  return html`<label class="toggle" hidden>
    <input type="checkbox" autocomplete="off" />${pageTexts[locale].showPassword}
  </label>`;
}

/** The service validates, because a browser's own messages ignore the page's language. */
export function renderForm(action: string, fields: Html[], submitLabel: string): Html {
  return html`<form method="post" action="${action}" novalidate>
    ${fields}
    <button type="submit">${submitLabel}</button>
  </form>`;
}
