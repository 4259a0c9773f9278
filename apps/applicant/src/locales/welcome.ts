import { defineMessages } from './define-messages';

export const welcome = defineMessages({
  es: {
    otherLanguage: 'English',
    title: 'Vote desde el extranjero o por anticipado',
    introduction: 'Haga su solicitud en unos minutos. Es gratis: nadie debe pedirle dinero.',
    checklist: {
      title: 'Tenga a la mano',
      card: {
        title: 'Su credencial para votar',
        description: 'Vigente. Le tomará una foto por cada lado.',
      },
      addressProof: {
        title: 'Un comprobante de domicilio',
        description: 'De los últimos 3 meses, en foto o PDF.',
      },
      signature: {
        title: 'Su firma o su huella',
        description: 'Puede firmar aquí mismo, en la pantalla.',
      },
      justification: {
        title: 'Un justificante',
        description: 'Solo para el voto anticipado en México.',
      },
    },
    privacy: {
      title: 'Sus datos',
      consent: 'Leí el aviso de privacidad y acepto el uso de mis datos para este trámite.',
      missing: 'Marque la casilla para continuar.',
      changed: 'Lea y acepte el aviso de privacidad vigente para continuar',
    },
    continue: 'Continuar',
  },
  en: {
    otherLanguage: 'Español',
    title: 'Vote from abroad or vote early',
    introduction:
      'Make your request in a few minutes. It is free: nobody should ask you for money.',
    checklist: {
      title: 'Have these ready',
      card: {
        title: 'Your voter ID card',
        description: 'It must be valid. You will photograph both sides.',
      },
      addressProof: {
        title: 'A proof of address',
        description: 'From the last 3 months, as a photo or PDF.',
      },
      signature: {
        title: 'Your signature or fingerprint',
        description: 'You can sign right here, on the screen.',
      },
      justification: {
        title: 'A justification',
        description: 'Only for the early vote in Mexico.',
      },
    },
    privacy: {
      title: 'Your data',
      consent: 'I have read the privacy notice and agree to the use of my data for this procedure.',
      missing: 'Tick the box to go on.',
      changed: 'Read and accept the current privacy notice to go on',
    },
    continue: 'Continue',
  },
});
