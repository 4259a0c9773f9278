import type { Locale } from '@voter/rules';
import type { MailContent } from '../../infra/mail/mailer';
import { renderMail } from '../../infra/mail/render-mail';
import { CODE_LIFETIME_MINUTES } from './lifetimes';

const es = {
  subject: 'es su código para entrar',
  title: 'Su código para entrar',
  label: 'Código',
  instruction: `Escríbalo en la página donde lo pidió. Sirve una sola vez, durante ${CODE_LIFETIME_MINUTES} minutos.`,
  warningTitle: 'No se lo dé a nadie',
  warning: 'Nunca se lo pediremos por teléfono, mensaje ni correo.',
  footer: 'Si usted no pidió este código, no tiene que hacer nada.',
};

const en: typeof es = {
  subject: 'is your sign-in code',
  title: 'Your sign-in code',
  label: 'Code',
  instruction: `Enter it on the page where you asked for it. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
  warningTitle: 'Do not give it to anyone',
  warning: 'We will never ask for it by phone, text or e-mail.',
  footer: 'If you did not ask for this code, you do not need to do anything.',
};

export function composeCodeMail(code: string, locale: Locale): MailContent {
  const texts = { es, en }[locale];
  return renderMail({
    locale,
    // The code comes first so that a phone's notification shows it over the sign-in page.
    subject: `${code} ${texts.subject}`,
    title: texts.title,
    blocks: [
      { type: 'value', label: texts.label, value: code },
      { type: 'paragraph', text: texts.instruction },
      { type: 'callout', title: texts.warningTitle, lines: [texts.warning] },
    ],
    footerLines: [texts.footer],
  });
}
