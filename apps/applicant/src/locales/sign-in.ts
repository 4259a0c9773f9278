import { defineMessages } from './define-messages';

export const signIn = defineMessages({
  es: {
    title: 'Inicie sesión',
    explanation:
      'Le enviaremos un código de 6 números a su correo. Si es su primera vez, con él se crea su cuenta. También puede usar su contraseña.',
    scamWarning: 'No comparta su código. Nunca se lo pediremos por llamada ni por mensaje.',
    action: 'Iniciar sesión con mi correo',
    continueWithDraft: 'Seguir con mi borrador',
    expired: {
      title: 'Su sesión terminó',
      message: 'Entre de nuevo para continuar. Lo que escribió sigue guardado.',
    },
    unavailable: {
      title: 'Inicio de sesión no disponible, intente de nuevo',
      message: 'Revise su conexión, o espere unos minutos.',
    },
    failed: {
      title: 'No se pudo iniciar sesión',
      message: 'Puede que el intento haya caducado. Empiece otra vez.',
    },
  },
  en: {
    title: 'Sign in',
    explanation:
      'We will send a 6-digit code to your e-mail. If this is your first time, it creates your account. You can also use your password.',
    scamWarning: 'Keep your code to yourself. We will never ask for it by phone or message.',
    action: 'Sign in with e-mail',
    continueWithDraft: 'Continue with my draft',
    expired: {
      title: 'Your session has ended',
      message: 'Sign in again to go on. What you entered is still saved.',
    },
    unavailable: {
      title: 'Sign-in unavailable, try again',
      message: 'Check your connection, or wait a few minutes.',
    },
    failed: {
      title: 'We could not sign you in',
      message: 'The attempt may have expired. Start it again.',
    },
  },
});
