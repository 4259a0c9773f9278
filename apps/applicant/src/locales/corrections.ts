import { defineMessages } from './define-messages';

export const corrections = defineMessages({
  es: {
    savedOnDevice:
      'Sus cambios quedan en este dispositivo. La autoridad los verá cuando usted los envíe.',
    notSaved: 'Este dispositivo no tiene espacio. Envíe sus cambios antes de cerrar la aplicación.',
    observations: {
      title: 'Observaciones',
      introduction: 'Corrija cada punto. Si cree que ya está bien, explíquelo con una nota.',
      deadline: 'Plazo: {{deadline}}',
      reply: 'Nota de respuesta',
      replyHint: 'Sobre “{{title}}”. Es opcional si ya lo corrigió.',
      send: 'Enviar respuestas',
    },
    edit: {
      title: 'Editar su solicitud',
      introduction: 'Solo puede cambiar lo que la autoridad habilitó.',
      locked: 'Datos que no cambian',
      anyDetail: 'al menos un dato',
      save: 'Guardar cambios',
    },
  },
  en: {
    savedOnDevice: 'Your changes stay on this device. The authority sees them once you send them.',
    notSaved: 'This device has no space left. Send your changes before you close the app.',
    observations: {
      title: 'Observations',
      introduction: 'Fix each item. If you think it is already right, explain in a note.',
      deadline: 'Deadline: {{deadline}}',
      reply: 'Reply note',
      replyHint: 'About “{{title}}”. It is optional if you have fixed it.',
      send: 'Send responses',
    },
    edit: {
      title: 'Edit your request',
      introduction: 'You can change only what the authority has unlocked.',
      locked: 'Details that stay the same',
      anyDetail: 'at least one detail',
      save: 'Save changes',
    },
  },
});
