import { defineMessages } from './define-messages';

export const cancel = defineMessages({
  es: {
    title: '¿Cancelar su solicitud?',
    open: {
      title: 'Después podrá hacer una solicitud nueva',
      deadline: 'Tiene hasta el {{deadline}}.',
      modalityDeadline: '{{modality}}: hasta el {{deadline}}.',
    },
    closed: {
      title: 'No podrá hacer otra solicitud',
      message:
        'El registro ya cerró. Si cancela, se queda sin esta forma de votar en esta elección.',
    },
    consequences:
      'Al cancelar, su folio deja de valer y no podrá votar con esta solicitud. No se puede deshacer.',
    reason: '¿Por qué cancela?',
    reasonName: 'Motivo',
    helpline: {
      title: 'Llámenos antes de cancelar',
      message:
        'Si se mudó o un dato está mal, quizá podamos corregirlo sin que pierda su solicitud.',
    },
    details: 'Más detalles (opcional)',
    folio: {
      label: 'Escriba su folio para confirmar',
      hint: 'Su folio es {{folio}}',
      error: 'No coincide con su folio. Revise cada letra y número.',
    },
    confirm: 'Sí, cancelar mi solicitud',
    keep: 'No, conservarla',
  },
  en: {
    title: 'Cancel your request?',
    open: {
      title: 'You can make a new request afterwards',
      deadline: 'You have until {{deadline}}.',
      modalityDeadline: '{{modality}}: until {{deadline}}.',
    },
    closed: {
      title: 'You will not be able to make another request',
      message:
        'Registration has closed. If you cancel, you lose this way of voting in this election.',
    },
    consequences:
      'Once you cancel, your folio is void and you cannot vote with this request. This cannot be undone.',
    reason: 'Why are you cancelling?',
    reasonName: 'Reason',
    helpline: {
      title: 'Call us before you cancel',
      message: 'If you moved or a detail is wrong, we may be able to fix it and keep your request.',
    },
    details: 'More details (optional)',
    folio: {
      label: 'Type your folio to confirm',
      hint: 'Your folio is {{folio}}',
      error: 'This is not your folio. Check each letter and number.',
    },
    confirm: 'Yes, cancel my request',
    keep: 'No, keep it',
  },
});
