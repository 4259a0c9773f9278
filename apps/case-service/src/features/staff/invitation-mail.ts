import type { Locale } from '@voter/rules';
import type { MailContent } from '../../infra/mail/mailer';
import { renderMail } from '../../infra/mail/render-mail';
import { INVITATION_LIFETIME_DAYS } from './issue-invitation';

const es = {
  title: 'Active su acceso para revisar solicitudes',
  greeting: 'Hola',
  instruction:
    'Abra el enlace, elija una contraseña y registre la aplicación de autenticación de su teléfono.',
  link: 'Activar mi acceso',
  validity: `El enlace sirve una sola vez, durante ${INVITATION_LIFETIME_DAYS} días. No lo reenvíe.`,
  footer: 'Si no esperaba esta invitación, avise a quien administra el sistema.',
};

const en: typeof es = {
  title: 'Set up your access to review requests',
  greeting: 'Hello',
  instruction: 'Open the link, choose a password and add the authenticator app on your phone.',
  link: 'Set up my access',
  validity: `The link works once, for ${INVITATION_LIFETIME_DAYS} days. Do not forward it.`,
  footer: 'If you did not expect this invitation, tell your administrator.',
};

export function composeInvitationMail(name: string, url: string, locale: Locale): MailContent {
  const texts = { es, en }[locale];
  return renderMail({
    locale,
    subject: texts.title,
    title: texts.title,
    blocks: [
      { type: 'paragraph', text: `${texts.greeting}, ${name}.` },
      { type: 'paragraph', text: texts.instruction },
      { type: 'link', label: texts.link, url },
      { type: 'paragraph', text: texts.validity },
    ],
    footerLines: [texts.footer],
  });
}
