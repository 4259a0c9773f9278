import { defineMessages } from './define-messages';

export const documents = defineMessages({
  es: {
    guidance: {
      card_front: 'El lado con su foto y su nombre.',
      card_back: 'El lado con los códigos y las letras IDMEX.',
      address_proof:
        'Recibo de luz, agua o teléfono, estado de cuenta o contrato de renta, de los últimos 3 meses.',
      stay_proof: 'Visa, permiso de residencia, o constancia de trabajo o de estudios.',
      justification:
        'Constancia de que no puede acudir a la casilla, o de que cuida a quien no puede.',
      signature: 'Igual que en su credencial, o su huella. Debe ser suya, nunca de quien le ayuda.',
    },
    sources: {
      camera: 'Tomar foto',
      retake: 'Tomar otra foto',
      library: 'Elegir foto',
      files: 'Elegir archivo',
      pad: 'Firmar en la pantalla',
      inkPhoto: 'Fotografiar firma o huella',
    },
    replace: 'Reemplazar',
    remove: 'Eliminar',
    view: 'Ampliar',
    states: {
      preparing: 'Preparando…',
      waiting: 'En espera para subir',
      offline: 'Guardado aquí. Se subirá al conectarse',
      uploading: 'Subiendo… {{percent}} %',
      uploaded: 'Subido',
      failed: 'No se subió',
      missing: 'Falta adjuntarlo',
      omitted: 'No adjuntado',
    },
    advice: {
      blurred: {
        title: 'La foto salió borrosa',
        message: 'Apoye los codos y espere a que la cámara enfoque.',
      },
      dark: {
        title: 'La foto salió oscura',
        message: 'Acérquese a una ventana o encienda la luz.',
      },
      glare: {
        title: 'Un reflejo tapa los datos',
        message: 'Apague el flash e incline un poco la credencial.',
      },
      too_small: {
        title: 'La credencial se ve muy pequeña',
        message: 'Acérquese hasta que casi llene la foto.',
      },
      cut_off: {
        title: 'La credencial salió cortada',
        message: 'Deben verse las cuatro esquinas.',
      },
      same_side: {
        title: 'Las dos fotos son del mismo lado',
        message: 'Voltee la credencial y fotografíe el otro.',
      },
      not_a_card: {
        title: 'No parece una credencial para votar',
        message: 'Revise que sea la foto correcta.',
      },
      blank: {
        title: 'No se ve ninguna firma',
        message: 'Use tinta oscura sobre papel blanco, o firme en la pantalla.',
      },
    },
    pad: {
      title: 'Su firma',
      introduction: 'Igual que en su credencial. Firme usted, nunca quien le ayuda.',
      area: 'Recuadro para firmar',
      prompt: 'Firme aquí con el dedo o el ratón',
      clear: 'Borrar y repetir',
      confirm: 'Usar esta firma',
      missing: 'Falta su firma completa.',
      alternative: 'Si prefiere, cierre y fotografíe su firma o su huella en papel blanco.',
      show: { front: 'Ver el frente', back: 'Mi firma está en el reverso' },
    },
  },
  en: {
    guidance: {
      card_front: 'The side with your photo and your name.',
      card_back: 'The side with the codes and the letters IDMEX.',
      address_proof: 'A utility bill, account statement or lease from the last 3 months.',
      stay_proof: 'A visa, a residence permit, or a letter from your work or school.',
      justification:
        'A certificate that you cannot go to the polling station, or care for someone who cannot.',
      signature:
        'The same as on your card, or your fingerprint. It must be yours, never a helper’s.',
    },
    sources: {
      camera: 'Take photo',
      retake: 'Retake photo',
      library: 'Choose photo',
      files: 'Choose file',
      pad: 'Sign on the screen',
      inkPhoto: 'Photograph ink or fingerprint',
    },
    replace: 'Replace',
    remove: 'Delete',
    view: 'Enlarge',
    states: {
      preparing: 'Preparing…',
      waiting: 'Waiting to upload',
      offline: 'Saved here. It will upload when you connect',
      uploading: 'Uploading… {{percent}}%',
      uploaded: 'Uploaded',
      failed: 'Upload failed',
      missing: 'Still to attach',
      omitted: 'Not attached',
    },
    advice: {
      blurred: {
        title: 'The photo is blurred',
        message: 'Rest your elbows and wait for the camera to focus.',
      },
      dark: { title: 'The photo is dark', message: 'Move to a window or turn on the light.' },
      glare: {
        title: 'Glare hides the details',
        message: 'Turn off the flash and tilt the card a little.',
      },
      too_small: {
        title: 'The card is too small',
        message: 'Move closer until it almost fills the photo.',
      },
      cut_off: { title: 'The card is cut off', message: 'All four corners must show.' },
      same_side: {
        title: 'Both photos show the same side',
        message: 'Turn the card over and photograph the other one.',
      },
      not_a_card: {
        title: 'This does not look like a voter card',
        message: 'Check that it is the right photo.',
      },
      blank: {
        title: 'We see no signature',
        message: 'Use dark ink on white paper, or sign on the screen.',
      },
    },
    pad: {
      title: 'Your signature',
      introduction: 'The same as on your card. It must be yours, never a helper’s.',
      area: 'Signature box',
      prompt: 'Sign here with a finger or the mouse',
      clear: 'Clear and start again',
      confirm: 'Use this signature',
      missing: 'Your whole signature is still needed.',
      alternative:
        'You can also close this and photograph your signature or fingerprint on white paper.',
      show: { front: 'Show the front', back: 'My signature is on the back' },
    },
  },
});
