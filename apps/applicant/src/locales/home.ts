import { defineMessages } from './define-messages';

export const home = defineMessages({
  es: {
    title: 'Mis solicitudes',
    settings: 'Ajustes',
    start: 'Iniciar una solicitud',
    empty: {
      title: 'Aún no tiene solicitudes',
      message: 'Son 6 pasos cortos. Puede parar cuando quiera: guardamos su avance.',
    },
    lastUpdate: 'Último cambio: {{date}}',
    nextAction: {
      draft: 'Termine su solicitud y envíela.',
      submitted: 'No tiene que hacer nada. Le avisaremos cuando la revisen.',
      in_review: 'No tiene que hacer nada. Le avisaremos el resultado.',
      observed: 'Responda las observaciones.',
      accepted: 'Su registro está completo.',
      rejected: 'Vea el motivo y qué puede hacer.',
      cancelled: 'Esta solicitud ya no tiene efecto.',
      respondBy: 'Responda las observaciones antes del {{deadline}}.',
      edit: 'Ya puede corregir los datos que le habilitaron.',
    },
    draft: {
      notSent: 'Guardado solo en este dispositivo. La autoridad aún no lo recibe.',
      checking: 'Estamos confirmando si la autoridad lo recibió. No tiene que llenarlo de nuevo.',
      submitBy: 'Envíelo antes del {{deadline}}.',
      closed: 'El registro para esta forma de votar está cerrado.',
      continue: 'Continuar mi solicitud',
      delete: 'Eliminar borrador',
      deleteTitle: '¿Eliminar el borrador?',
      deleteMessage: 'Se borrarán los datos y los documentos que agregó. No se puede deshacer.',
      keep: 'No, conservarlo',
      confirmDelete: 'Sí, eliminarlo',
    },
    relatives: {
      title: '¿Va a registrar a un familiar?',
      message:
        'No cancele su solicitud: cada persona usa su propia cuenta. Cierre sesión en Ajustes y entre con el correo de su familiar.',
      tag: 'Si no tiene correo, use el suyo con un signo + y un nombre, así:',
    },
  },
  en: {
    title: 'My requests',
    settings: 'Settings',
    start: 'Start a request',
    empty: {
      title: 'No requests yet',
      message: 'It takes 6 short steps. Stop whenever you like: we save your progress.',
    },
    lastUpdate: 'Last update: {{date}}',
    nextAction: {
      draft: 'Finish your request and submit it.',
      submitted: 'Nothing to do. We will tell you when it is reviewed.',
      in_review: 'Nothing to do. We will tell you the result.',
      observed: 'Respond to the observations.',
      accepted: 'Your registration is complete.',
      rejected: 'See why, and what you can do.',
      cancelled: 'This request no longer has any effect.',
      respondBy: 'Respond to the observations before {{deadline}}.',
      edit: 'You can now correct the details that were unlocked.',
    },
    draft: {
      notSent: 'Saved on this device only. The authority has not received it.',
      checking: 'We are checking whether the authority received it. You need not fill it in again.',
      submitBy: 'Submit it before {{deadline}}.',
      closed: 'Registration for this way of voting is closed.',
      continue: 'Continue my request',
      delete: 'Delete draft',
      deleteTitle: 'Delete the draft?',
      deleteMessage:
        'The details and documents that you added will be erased. This cannot be undone.',
      keep: 'No, keep it',
      confirmDelete: 'Yes, delete it',
    },
    relatives: {
      title: 'Registering a relative?',
      message:
        'Do not cancel your request: each person uses their own account. Sign out in Settings, then sign in with your relative’s e-mail.',
      tag: 'If they have none, use yours with a + sign and a name, like this:',
    },
  },
});
