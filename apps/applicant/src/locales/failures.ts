import { defineMessages } from './define-messages';

/** One entry for each failure code that has its own explanation; the rest use `unexpected`. */
export const failures = defineMessages({
  es: {
    unexpected: {
      title: 'No se pudo completar',
      message: 'No se perdió nada. Intente de nuevo en un momento.',
    },
    network: {
      title: 'No pudimos conectar',
      message: 'No se perdió nada. Revise su conexión e intente de nuevo.',
    },
    timeout: {
      title: 'La conexión está muy lenta',
      message: 'No se perdió nada. Busque mejor señal e intente de nuevo.',
    },
    busy: {
      title: 'Hay mucha gente en este momento',
      message: 'No se perdió nada. Intente de nuevo en un minuto.',
    },
    rate_limited: {
      title: 'Demasiados intentos',
      message: 'Espere unos minutos e intente de nuevo.',
    },
    unauthenticated: {
      title: 'Su sesión terminó',
      message: 'No se perdió nada. Inicie sesión de nuevo para continuar.',
    },
    consent_required: {
      title: 'Falta aceptar el aviso de privacidad',
      message: 'El aviso cambió. Cierre y abra la aplicación para leerlo.',
    },
    not_found: {
      title: 'No encontramos esa solicitud',
      message: 'Puede que pertenezca a otra cuenta. Revise con qué correo inició sesión.',
    },
    no_election: {
      title: 'Aún no hay un registro abierto',
      message: 'La autoridad no ha publicado la próxima elección. Vuelva más adelante.',
    },
    registration_closed: {
      title: 'No se envió: el registro está cerrado',
      message: 'Su borrador sigue guardado, por si la autoridad amplía el plazo.',
    },
    active_request_exists: {
      title: 'Ya tiene una solicitud activa',
      message: 'Cada cuenta puede tener una sola por elección. La encontrará en Mis solicitudes.',
    },
    invalid: { title: 'Hay datos por corregir', message: 'Revise sus datos e intente de nuevo.' },
    version_conflict: {
      title: 'Su solicitud cambió mientras tanto',
      message: 'Ya la actualizamos y conservamos lo que escribió. Revísela y envíe de nuevo.',
    },
    upload_failed: {
      title: 'Un documento no se pudo subir',
      message: 'Intente subirlo de nuevo, o reemplácelo, antes de enviar.',
    },
    location_denied: {
      title: 'No hay permiso para usar su ubicación',
      message: 'No hace falta. Escriba su domicilio aquí abajo.',
    },
    location_unavailable: {
      title: 'No encontramos su ubicación',
      message: 'No hace falta. Escriba su domicilio aquí abajo.',
    },
    camera_denied: {
      title: 'No hay permiso para usar la cámara',
      message:
        'Solo la usamos para fotografiar sus documentos. Elija una foto que ya tenga, o dé el permiso en los ajustes.',
    },
    camera_unavailable: {
      title: 'La cámara no está disponible',
      message: 'Elija una foto o un archivo que ya tenga.',
    },
    storage_full: {
      title: 'No queda espacio en este dispositivo',
      message: 'Libere un poco de espacio e intente de nuevo.',
    },
    file_missing: {
      title: 'El archivo ya no está en este dispositivo',
      message: 'Adjúntelo de nuevo.',
    },
    file_too_large: {
      title: 'El archivo es demasiado grande',
      message: 'El límite es de 10 MB. Elija uno más pequeño o tome una foto del documento.',
    },
    too_many_pages: {
      title: 'El PDF tiene demasiadas páginas',
      message: 'Adjunte solo la página con sus datos, o tómele una foto.',
    },
    empty_file: {
      title: 'El archivo está vacío',
      message: 'Descárguelo de nuevo o tome una foto del documento.',
    },
    incomplete_file: {
      title: 'El archivo está incompleto',
      message: 'Se cortó al guardarlo. Descárguelo de nuevo o tome una foto del documento.',
    },
    unreadable_file: {
      title: 'El archivo está dañado',
      message: 'No pudimos abrirlo. Elija otro o tome una foto del documento.',
    },
    unsupported_file_type: {
      title: 'No aceptamos este tipo de archivo',
      message: 'Use una foto (JPEG o PNG) o un PDF.',
    },
    password_protected: {
      title: 'El PDF tiene contraseña',
      message: 'No podemos abrirlo. Adjunte una copia sin protección, o una foto del documento.',
    },
  },
  en: {
    unexpected: { title: 'That did not work', message: 'Nothing was lost. Try again in a moment.' },
    network: {
      title: 'We could not connect',
      message: 'Nothing was lost. Check your connection and try again.',
    },
    timeout: {
      title: 'The connection is too slow',
      message: 'Nothing was lost. Find a better signal and try again.',
    },
    busy: {
      title: 'The service is very busy',
      message: 'Nothing was lost. Try again in a minute.',
    },
    rate_limited: { title: 'Too many attempts', message: 'Wait a few minutes and try again.' },
    unauthenticated: {
      title: 'Your session has ended',
      message: 'Nothing was lost. Sign in again to go on.',
    },
    consent_required: {
      title: 'The privacy notice needs your consent',
      message: 'The notice has changed. Close and reopen the app to read it.',
    },
    not_found: {
      title: 'We could not find that request',
      message: 'It may belong to another account. Check which e-mail you signed in with.',
    },
    no_election: {
      title: 'Registration has not opened yet',
      message: 'The authority has not published the next election. Come back later.',
    },
    registration_closed: {
      title: 'Not sent: registration is closed',
      message: 'Your draft is still saved, in case the authority extends the deadline.',
    },
    active_request_exists: {
      title: 'You already have an active request',
      message: 'Each account can have one for each election. You will find it in My requests.',
    },
    invalid: { title: 'Some details need fixing', message: 'Check your details and try again.' },
    version_conflict: {
      title: 'Your request changed in the meantime',
      message: 'We reloaded it and kept what you typed. Check it and send again.',
    },
    upload_failed: {
      title: 'A document could not be uploaded',
      message: 'Retry or replace it before you send.',
    },
    location_denied: {
      title: 'No permission to use your location',
      message: 'It is not needed. Type your address below.',
    },
    location_unavailable: {
      title: 'We could not find your location',
      message: 'It is not needed. Type your address below.',
    },
    camera_denied: {
      title: 'No permission to use the camera',
      message:
        'We use it only to photograph your documents. Choose a photo that you already have, or allow it in the settings.',
    },
    camera_unavailable: {
      title: 'The camera is not available',
      message: 'Choose a photo or a file that you already have.',
    },
    storage_full: {
      title: 'This device has no space left',
      message: 'Free up some space and try again.',
    },
    file_missing: { title: 'The file is no longer on this device', message: 'Attach it again.' },
    file_too_large: {
      title: 'The file is too large',
      message: 'The size limit is 10 MB. Choose a smaller one or take a photo of the document.',
    },
    too_many_pages: {
      title: 'The PDF has too many pages',
      message: 'Attach only the page with your details, or take a photo of it.',
    },
    empty_file: {
      title: 'The file is empty',
      message: 'Download it again or take a photo of the document.',
    },
    incomplete_file: {
      title: 'The file is incomplete',
      message:
        'It was cut off when it was saved. Download it again or take a photo of the document.',
    },
    unreadable_file: {
      title: 'The file is damaged',
      message: 'We could not open it. Choose another or take a photo of the document.',
    },
    unsupported_file_type: {
      title: 'We do not accept this type of file',
      message: 'Use a photo (JPEG or PNG) or a PDF.',
    },
    password_protected: {
      title: 'The PDF needs a password',
      message: 'We cannot open it. Attach an unprotected copy, or a photo of the document.',
    },
  },
});
