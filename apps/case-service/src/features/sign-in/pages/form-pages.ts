import { html, type Html } from '../../../infra/html/html';
import {
  renderField,
  renderForm,
  renderPage,
  renderPasswordToggle,
  renderStatusBand,
  type PageState,
} from './components';
import { pageTexts } from './texts';

export interface AttemptPageState extends PageState {
  /** The path under which all pages of this sign-in attempt are served. */
  basePath: string;
  email?: string;
  wasResent?: boolean;
}

function renderEmailField(state: AttemptPageState, autocomplete: 'email' | 'username'): Html {
  const label = pageTexts[state.locale].emailLabel;
  return renderField(state, { name: 'email', label, autocomplete, value: state.email });
}

export function renderEmailPage(state: AttemptPageState): Html {
  const { basePath } = state;
  const texts = pageTexts[state.locale].email;
  return renderPage(state, {
    title: texts.title,
    backUrl: `${basePath}/cancel`,
    content: html`<p>${texts.lead}</p>
      ${renderForm(basePath, [renderEmailField(state, 'email')], texts.submit)}
      <div class="alternatives"><a href="${basePath}/password">${texts.usePassword}</a></div>`,
  });
}

export function renderPasswordResetPage(state: AttemptPageState): Html {
  const { basePath } = state;
  const texts = pageTexts[state.locale].email;
  return renderPage(state, {
    title: texts.passwordTitle,
    backUrl: `${basePath}/password`,
    content: html`<p>${texts.passwordLead}</p>
      ${renderForm(`${basePath}/reset`, [renderEmailField(state, 'email')], texts.submit)}`,
  });
}

export function renderCodePage(state: AttemptPageState): Html {
  const { basePath } = state;
  const { code: texts, signIn } = pageTexts[state.locale];
  const codeField = renderField(state, {
    name: 'code',
    label: texts.label,
    hint: texts.hint,
    autocomplete: 'one-time-code',
  });
  return renderPage(state, {
    title: texts.title,
    backUrl: basePath,
    content: html`${state.wasResent && renderStatusBand(texts.resent)}
      <p>${texts.lead} <strong>${state.email}</strong></p>
      ${renderForm(`${basePath}/code`, [codeField], signIn)}
      <div class="alternatives">
        <h2>${texts.helpTitle}</h2>
        <p>${texts.help}</p>
        ${renderForm(`${basePath}/resend`, [], texts.resend)}
        <a href="${basePath}">${texts.changeEmail}</a>
      </div>`,
  });
}

export function renderPasswordPage(state: AttemptPageState): Html {
  const { basePath } = state;
  const { password: texts, signIn } = pageTexts[state.locale];
  const fields = [
    renderEmailField(state, 'username'),
    renderField(state, { name: 'password', label: texts.label, autocomplete: 'current-password' }),
    renderPasswordToggle(state),
  ];
  return renderPage(state, {
    title: texts.title,
    backUrl: basePath,
    content: html`${renderForm(`${basePath}/password`, fields, signIn)}
      <div class="alternatives">
        <a href="${basePath}/reset">${texts.reset}</a>
        <a href="${basePath}">${texts.useCode}</a>
      </div>`,
  });
}

export function renderNewPasswordPage(state: AttemptPageState): Html {
  const { basePath } = state;
  const { title, label, hint, submit, skip } = pageTexts[state.locale].newPassword;
  const fields = [
    // Tells a password manager which account the new password belongs to.
    html`<input type="email" autocomplete="username" value="${state.email}" hidden />`,
    renderField(state, { name: 'password', label, hint, autocomplete: 'new-password' }),
    renderPasswordToggle(state),
  ];
  return renderPage(state, {
    title,
    content: html`${renderForm(`${basePath}/new-password`, fields, submit)}
      <div class="alternatives"><a href="${basePath}/finish">${skip}</a></div>`,
  });
}
