import { defineMessages } from './define-messages';

export const signIn = defineMessages({
  es: {
    title: 'Inicie sesión',
    introduction: 'Solo necesita su correo. Si es su primera vez, así se crea su cuenta.',
    steps: {
      email: { title: 'Escriba su correo', description: 'Le enviaremos un código de 6 números.' },
      code: { title: 'Escriba el código', description: 'O su contraseña, si ya tiene una.' },
    },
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
    introduction: 'All you need is your e-mail. The first time, this creates your account.',
    steps: {
      email: { title: 'Enter your e-mail', description: 'We will send you a 6-digit code.' },
      code: { title: 'Enter the code', description: 'Or your password, if you have one.' },
    },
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
