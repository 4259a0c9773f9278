import type { Locale, NoticeKind } from '@voter/rules';

const es = {
  /** A push message is exactly a `title` and a `summary`, so neither may hold personal data. */
  kinds: {
    submitted: {
      title: 'Recibimos su solicitud',
      summary: 'Guarde su folio. Le avisaremos cada vez que su solicitud avance.',
    },
    in_review: {
      title: 'Su solicitud está en revisión',
      summary: 'Estamos revisando sus datos y documentos. Por ahora no tiene que hacer nada.',
    },
    observed: {
      title: 'Su solicitud tiene observaciones',
      summary: 'Hay algo que corregir. Responda antes de la fecha límite para que siga adelante.',
    },
    answered: {
      title: 'Recibimos sus respuestas',
      summary: 'Su solicitud está de nuevo en revisión. Le avisaremos del resultado.',
    },
    unlocked: {
      title: 'Ya puede corregir su solicitud',
      summary: 'Abra su solicitud, haga el cambio y guárdelo.',
    },
    reminder: {
      title: 'Recordatorio: su plazo está por vencer',
      summary: 'Aún no recibimos su respuesta a las observaciones. Todavía está a tiempo.',
    },
    extended: {
      title: 'Tiene más tiempo para responder',
      summary: 'Ampliamos el plazo para responder las observaciones de su solicitud.',
    },
    withdrawn: {
      title: 'Retiramos una observación',
      summary: 'Ya no tiene que responder lo que retiramos.',
    },
    accepted: {
      title: 'Su solicitud fue aceptada',
      summary: 'Podrá votar en la modalidad que eligió. Guarde su folio.',
    },
    rejected: {
      title: 'Su solicitud fue rechazada',
      summary: 'Le explicamos el motivo y lo que puede hacer ahora.',
    },
    cancelled: {
      title: 'Su solicitud fue cancelada',
      summary: 'Si usted no la canceló, llame cuanto antes a la línea de ayuda.',
    },
  } satisfies Record<NoticeKind, { title: string; summary: string }>,
  links: {
    RequestDetail: 'Ver mi solicitud',
    Observations: 'Responder las observaciones',
    EditRequest: 'Corregir mi solicitud',
  },
  folio: 'Folio',
  currentStatus: 'Estado actual',
  deadline: 'Fecha límite para responder',
  deadlineConsequence: 'Si no responde a tiempo, su solicitud puede ser rechazada.',
  observationsClosed: 'Estas observaciones ya no esperan su respuesta.',
  remedy: 'Qué hacer',
  reviewerNote: 'Nota de quien revisó',
  reason: 'Motivo',
  editable: 'Lo que puede cambiar',
  helpline: 'Línea de ayuda',
  otherCountries: 'Otros países',
  scamWarning: 'Nunca le pediremos dinero, su contraseña ni su código para entrar.',
};

const en: typeof es = {
  kinds: {
    submitted: {
      title: 'We received your request',
      summary: 'Keep your folio. We will tell you each time your request moves forward.',
    },
    in_review: {
      title: 'Your request is in review',
      summary: 'We are checking your data and documents. You do not need to do anything now.',
    },
    observed: {
      title: 'Your request has observations',
      summary: 'Something needs fixing. Respond before the deadline so that it can go ahead.',
    },
    answered: {
      title: 'We received your responses',
      summary: 'Your request is in review again. We will tell you the result.',
    },
    unlocked: {
      title: 'You can now correct your request',
      summary: 'Open your request, make the change and save it.',
    },
    reminder: {
      title: 'Reminder: your deadline is near',
      summary: 'We have not received your response to the observations. There is still time.',
    },
    extended: {
      title: 'You have more time to respond',
      summary: 'We extended the deadline for the observations on your request.',
    },
    withdrawn: {
      title: 'We withdrew an observation',
      summary: 'You no longer need to respond to what we withdrew.',
    },
    accepted: {
      title: 'Your request was accepted',
      summary: 'You will be able to vote in the way that you chose. Keep your folio.',
    },
    rejected: {
      title: 'Your request was rejected',
      summary: 'We explain the reason and what you can do now.',
    },
    cancelled: {
      title: 'Your request was cancelled',
      summary: 'If you did not cancel it, call the helpline as soon as you can.',
    },
  },
  links: {
    RequestDetail: 'See my request',
    Observations: 'Respond to the observations',
    EditRequest: 'Correct my request',
  },
  folio: 'Folio',
  currentStatus: 'Current status',
  deadline: 'Deadline to respond',
  deadlineConsequence: 'If you do not respond in time, your request may be rejected.',
  observationsClosed: 'These observations no longer need your response.',
  remedy: 'What to do',
  reviewerNote: "Reviewer's note",
  reason: 'Reason',
  editable: 'What you can change',
  helpline: 'Helpline',
  otherCountries: 'Other countries',
  scamWarning: 'We will never ask you for money, your password or your sign-in code.',
};

export const noticeTexts: Record<Locale, typeof es> = { es, en };
