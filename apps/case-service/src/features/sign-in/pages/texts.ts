import { MAX_TEXT_LENGTH, MIN_PASSWORD_LENGTH, type Locale } from '@voter/rules';
import { CODE_LIFETIME_MINUTES } from '../lifetimes';
import type { SignInRefusal } from '../sign-in-refusal';

const es = {
  back: 'Atrás',
  errorPrefix: 'Error',
  signIn: 'Entrar',
  emailLabel: 'Correo electrónico',
  showPassword: 'Mostrar lo que escribo',
  email: {
    title: 'Entre con su correo',
    passwordTitle: 'Cree o cambie su contraseña',
    lead: 'Le enviaremos un código de seis números. Si es su primera vez, con él se crea su cuenta.',
    passwordLead: 'Primero le enviaremos un código para comprobar que el correo es suyo.',
    submit: 'Enviar código',
    usePassword: 'Entrar con contraseña',
  },
  code: {
    title: 'Revise su correo',
    lead: 'Enviamos un código a',
    label: 'Código de seis números',
    hint: `Sirve durante ${CODE_LIFETIME_MINUTES} minutos.`,
    resent: 'Le enviamos un código nuevo. El anterior ya no sirve.',
    helpTitle: '¿No le llegó?',
    help: 'Puede tardar un minuto. Búsquelo también en el correo no deseado.',
    resend: 'Enviar otro código',
    changeEmail: 'Usar otro correo',
  },
  password: {
    title: 'Entre con su contraseña',
    label: 'Contraseña',
    reset: 'Olvidé mi contraseña o quiero crear una',
    useCode: 'Entrar con un código',
  },
  newPassword: {
    title: 'Elija una contraseña',
    label: 'Contraseña nueva',
    hint: `Use ${MIN_PASSWORD_LENGTH} caracteres o más. Una frase de varias palabras es fácil de recordar.`,
    submit: 'Guardar y entrar',
    skip: 'Entrar sin guardarla',
  },
  exhausted: { title: 'Demasiados intentos', restart: 'Empezar de nuevo' },
  failure: {
    expired: {
      title: 'Esta página ya venció',
      lead: 'Vuelva a la aplicación y entre de nuevo. Si se repite, permita las cookies en su navegador.',
    },
    invalid: {
      title: 'Este enlace no sirve',
      lead: 'Vuelva a la aplicación y entre desde ahí.',
    },
    unavailable: {
      title: 'No se puede entrar por ahora',
      lead: 'Sus datos siguen guardados. Inténtelo de nuevo en unos minutos.',
    },
  },
  returnToApp: 'Volver a la aplicación',
  refusals: {
    invalid_email: 'Escriba su correo completo, como nombre@ejemplo.com.',
    mail_refused: 'Ese correo no recibe mensajes. Revise cómo lo escribió o use otro.',
    mail_unavailable:
      'No pudimos enviar el código porque nuestro correo está fallando. Inténtelo de nuevo en unos minutos.',
    code_incomplete: 'Escriba los seis números del código.',
    code_expired: 'Este código ya venció. Pida otro aquí abajo.',
    wrong_code: 'El código no es correcto. Use el del mensaje más reciente.',
    password_required: 'Escriba su contraseña.',
    password_too_short: `La contraseña es muy corta. Use al menos ${MIN_PASSWORD_LENGTH} caracteres.`,
    password_too_long: `La contraseña es muy larga. Use ${MAX_TEXT_LENGTH} caracteres o menos.`,
    wrong_password: 'El correo o la contraseña no son correctos. Revíselos o entre con un código.',
    tries_exhausted: 'Por su seguridad, ese código ya no sirve. Empiece de nuevo y reciba otro.',
    rate_limited: 'Hubo demasiados intentos. Espere unos minutos e inténtelo de nuevo.',
  } satisfies Record<SignInRefusal, string>,
};

const en: typeof es = {
  back: 'Back',
  errorPrefix: 'Error',
  signIn: 'Sign in',
  emailLabel: 'E-mail address',
  showPassword: 'Show what I type',
  email: {
    title: 'Sign in with your e-mail',
    passwordTitle: 'Set or reset your password',
    lead: 'We will send you a six-digit code. If this is your first time, it creates your account.',
    passwordLead: 'First we will send you a code to check that the address is yours.',
    submit: 'Send code',
    usePassword: 'Sign in with a password',
  },
  code: {
    title: 'Check your e-mail',
    lead: 'We sent a code to',
    label: 'Six-digit code',
    hint: `It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    resent: 'We sent you a new code. The earlier one no longer works.',
    helpTitle: 'Nothing arrived?',
    help: 'It can take a minute. Look in your junk mail too.',
    resend: 'Send another code',
    changeEmail: 'Use another address',
  },
  password: {
    title: 'Sign in with your password',
    label: 'Password',
    reset: 'I forgot my password or want to set one',
    useCode: 'Sign in with a code',
  },
  newPassword: {
    title: 'Choose a password',
    label: 'New password',
    hint: `Use ${MIN_PASSWORD_LENGTH} characters or more. A phrase of several words is easy to remember.`,
    submit: 'Save and sign in',
    skip: 'Sign in without saving it',
  },
  exhausted: { title: 'Too many tries', restart: 'Start again' },
  failure: {
    expired: {
      title: 'This page has expired',
      lead: 'Go back to the app and sign in again. If this keeps happening, allow cookies in your browser.',
    },
    invalid: {
      title: 'This link does not work',
      lead: 'Go back to the app and sign in from there.',
    },
    unavailable: {
      title: 'Sign-in is unavailable',
      lead: 'Your data is still saved. Try again in a few minutes.',
    },
  },
  returnToApp: 'Go back to the app',
  refusals: {
    invalid_email: 'Enter your whole e-mail address, like name@example.com.',
    mail_refused: 'That address does not take messages. Check its spelling or use another.',
    mail_unavailable:
      'We could not send the code because our e-mail is not working. Try again in a few minutes.',
    code_incomplete: 'Enter the six digits of the code.',
    code_expired: 'This code has expired. Ask for another below.',
    wrong_code: 'The code is not correct. Use the one in the latest message.',
    password_required: 'Enter your password.',
    password_too_short: `The password is too short. Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    password_too_long: `The password is too long. Use ${MAX_TEXT_LENGTH} characters or fewer.`,
    wrong_password:
      'The address or the password is not correct. Check both, or sign in with a code.',
    tries_exhausted: 'To keep you safe, that code no longer works. Start again to get another.',
    rate_limited: 'There have been too many tries. Wait a few minutes and try again.',
  },
};

export const pageTexts: Record<Locale, typeof es> = { es, en };
