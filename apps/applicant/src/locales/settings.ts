import { defineMessages } from './define-messages';

export const settings = defineMessages({
  es: {
    title: 'Ajustes',
    signedInAs: 'Entró con {{email}}',
    language: 'Idioma',
    thisDevice: 'Este dispositivo',
    myData: 'Mis datos',
    dismiss: 'Volver',
    notifications: {
      title: 'Avisos',
      toggle: 'Notificaciones en este dispositivo',
      byEmail: 'Siempre le avisamos de cada cambio por correo electrónico.',
      denied: {
        title: 'Su teléfono bloquea las notificaciones',
        message: 'Para ver si hay cambios, deslice hacia abajo en Mis solicitudes.',
      },
    },
    signOut: {
      label: 'Cerrar sesión',
      title: 'Tiene un borrador sin enviar',
      message: 'Si lo conserva, queda cifrado en este dispositivo y solo se abre con su cuenta.',
      keepDraft: 'Conservarlo y salir',
      deleteDraft: 'Borrarlo y salir',
    },
    deleteLocalData: {
      label: 'Borrar los datos de este dispositivo',
      description: 'Útil si el equipo es prestado.',
      title: '¿Borrar los datos de este dispositivo?',
      message:
        'Se cierra su sesión y se borran todos los borradores guardados aquí. Las solicitudes enviadas no cambian.',
      confirm: 'Borrar y salir',
    },
    exportAccount: {
      label: 'Descargar mis datos',
      description: 'Un archivo con todo lo que guardamos sobre usted.',
    },
    deleteAccount: {
      label: 'Eliminar mi cuenta',
      title: '¿Eliminar su cuenta?',
      message:
        'Se borran de inmediato sus borradores, los archivos sin enviar, los datos de contacto de su cuenta y sus sesiones. No se puede deshacer.',
      retained:
        'La autoridad conserva las solicitudes que usted envió, con sus datos y documentos:',
      retainedUntil: '{{folio}}, hasta el {{date}}',
      confirm: 'Sí, eliminar mi cuenta',
      blocked: {
        title: 'Todavía tiene una solicitud en curso',
        message:
          'Sin su cuenta no podría responder ni cancelar. Cancélela primero, o espere a que se resuelva y termine el plazo para cancelar.',
      },
    },
  },
  en: {
    title: 'Settings',
    signedInAs: 'Signed in as {{email}}',
    language: 'Language',
    thisDevice: 'This device',
    myData: 'My data',
    dismiss: 'Go back',
    notifications: {
      title: 'Notices',
      toggle: 'Notifications on this device',
      byEmail: 'We always tell you about each change by e-mail.',
      denied: {
        title: 'Your phone blocks notifications',
        message: 'To check for changes, pull down on My requests.',
      },
    },
    signOut: {
      label: 'Sign out',
      title: 'You have an unsent draft',
      message:
        'If you keep it, it stays encrypted on this device and opens only with your account.',
      keepDraft: 'Keep it and sign out',
      deleteDraft: 'Delete it and sign out',
    },
    deleteLocalData: {
      label: 'Delete local data',
      description: 'Useful on a borrowed device.',
      title: 'Delete the data on this device?',
      message:
        'This signs you out and deletes every draft saved here. Submitted requests do not change.',
      confirm: 'Delete and sign out',
    },
    exportAccount: {
      label: 'Download my data',
      description: 'A file with everything that we hold about you.',
    },
    deleteAccount: {
      label: 'Delete my account',
      title: 'Delete your account?',
      message:
        'Your drafts, unsent files, account contact details and sessions are deleted at once. This cannot be undone.',
      retained:
        'The authority keeps the requests that you submitted, with their details and documents:',
      retainedUntil: '{{folio}}, until {{date}}',
      confirm: 'Yes, delete my account',
      blocked: {
        title: 'You still have a request in progress',
        message:
          'Without your account you could not respond or cancel. Cancel it first, or wait until it is decided and the time to cancel has ended.',
      },
    },
  },
});
