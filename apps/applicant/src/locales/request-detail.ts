import { defineMessages } from './define-messages';

export const requestDetail = defineMessages({
  es: {
    title: 'Su solicitud',
    viewRequest: 'Ver mi solicitud',
    downloadReceipt: 'Descargar el acuse (PDF)',
    reviewerNote: 'Nota de quien revisó: “{{note}}”',
    ownReply: 'Su respuesta: “{{reply}}”',
    actions: {
      respond: 'Responder las observaciones',
      edit: 'Editar',
      cancel: 'Cancelar solicitud',
    },
    unavailable: {
      wrong_status: 'Su solicitud cambió de estado y ya no hay nada que hacer aquí.',
      field_locked:
        'Por ahora no puede cambiar ningún dato. Si lo necesita, llame a la línea de ayuda.',
      cancel_closed: 'El plazo para cancelar terminó. Su solicitud sigue vigente.',
    },
    status: {
      pending: {
        title: 'No tiene que hacer nada por ahora',
        message:
          'La autoridad tiene su solicitud. Le escribiremos con el resultado, o si hay algo que corregir.',
      },
      observed: {
        title: 'Responda antes del {{deadline}}',
        message:
          'Hay que corregir o aclarar: {{items}}. Sin su respuesta, la solicitud puede ser rechazada.',
      },
      editable: { title: 'Puede cambiar estos datos' },
      accepted: {
        title: 'Su registro está listo',
        abroad_postal: 'La autoridad le enviará la boleta a su domicilio.',
        abroad_electronic:
          'La autoridad le enviará a su correo las instrucciones para votar por internet.',
        abroad_inperson: 'El día de la elección, lleve su credencial a la sede de votación.',
        early_domestic: 'La autoridad le avisará cuándo y cómo votar.',
      },
      cancelled: {
        title: 'Usted canceló esta solicitud',
        message: 'Motivo: {{reason}}. {{details}}',
      },
    },
    newRequest: {
      offer:
        'El registro sigue abierto. Puede hacer otra solicitud sin volver a escribir sus datos.',
      start: 'Hacer una solicitud nueva',
      hasDraft: 'Ya empezó otra solicitud. Falta enviarla.',
      continue: 'Continuar mi solicitud',
      closed: 'El registro está cerrado. Si tiene dudas, llame a la línea de ayuda.',
    },
    sections: {
      timeline: 'Historial',
      observations: 'Observaciones',
      card: 'Credencial',
      person: 'Datos personales',
      address: 'Domicilio',
      documents: 'Documentos',
      help: '¿Necesita ayuda?',
    },
    events: {
      draft: 'Borrador iniciado',
      submitted: 'Solicitud recibida',
      in_review: 'Empezó la revisión',
      observed: 'Le pedimos una corrección',
      returned: 'De nuevo en revisión',
      accepted: 'Solicitud aceptada',
      rejected: 'Solicitud rechazada',
      cancelled: 'Solicitud cancelada',
    },
    observationStates: { open: 'Sin responder', answered: 'Respondida', resolved: 'Cerrada' },
    document: { observed: 'Tiene una observación', download: 'Descargar' },
  },
  en: {
    title: 'Your request',
    viewRequest: 'View my request',
    downloadReceipt: 'Download the receipt (PDF)',
    reviewerNote: 'Note from the reviewer: “{{note}}”',
    ownReply: 'Your reply: “{{reply}}”',
    actions: { respond: 'Respond to observations', edit: 'Edit', cancel: 'Cancel request' },
    unavailable: {
      wrong_status: 'The status of your request has changed, and there is nothing left to do here.',
      field_locked:
        'No detail can be changed for now. If you need to change one, call the helpline.',
      cancel_closed: 'The time to cancel has ended. Your request still stands.',
    },
    status: {
      pending: {
        title: 'You do not need to do anything for now',
        message:
          'The authority has your request. We will write to you with the result, or if something needs fixing.',
      },
      observed: {
        title: 'Respond before {{deadline}}',
        message:
          'To fix or explain: {{items}}. Without your response, the request may be rejected.',
      },
      editable: { title: 'You can change these details' },
      accepted: {
        title: 'You are registered',
        abroad_postal: 'The authority will send the ballot to your address.',
        abroad_electronic: 'The authority will e-mail you the instructions for voting online.',
        abroad_inperson: 'On election day, take your voter card to the polling place.',
        early_domestic: 'The authority will tell you when and how to vote.',
      },
      cancelled: {
        title: 'You cancelled this request',
        message: 'Reason: {{reason}}. {{details}}',
      },
    },
    newRequest: {
      offer:
        'Registration is still open. You can make another request without typing your details again.',
      start: 'Make a new request',
      hasDraft: 'You have started another request. It has not been sent yet.',
      continue: 'Continue my request',
      closed: 'Registration is closed. If you have questions, call the helpline.',
    },
    sections: {
      timeline: 'Timeline',
      observations: 'Observations',
      card: 'Voter card',
      person: 'Personal data',
      address: 'Address',
      documents: 'Documents',
      help: 'Need help?',
    },
    events: {
      draft: 'Draft started',
      submitted: 'Request received',
      in_review: 'Review started',
      observed: 'We asked you for a correction',
      returned: 'Back in review',
      accepted: 'Request accepted',
      rejected: 'Request rejected',
      cancelled: 'Request cancelled',
    },
    observationStates: { open: 'No response yet', answered: 'Answered', resolved: 'Closed' },
    document: { observed: 'Has an observation', download: 'Download' },
  },
});
