import { defineMessages } from './define-messages';

export const newRequest = defineMessages({
  es: {
    step: 'Paso {{number}} de {{total}}',
    exit: 'Salir',
    saved: 'Borrador guardado',
    unsaved: {
      title: 'No podemos guardar en este dispositivo',
      message:
        'No queda espacio. Puede seguir, pero no cierre la aplicación hasta enviar su solicitud o liberar espacio.',
    },
    closed: {
      title: 'El registro para esta forma de votar está cerrado',
      message: 'Conservamos su borrador, por si se amplía el plazo.',
      action: 'Elegir otra forma de votar',
    },
    modality: {
      title: '¿Cómo quiere votar?',
      descriptions: {
        abroad_postal: 'Recibe la boleta en casa y la devuelve por correo.',
        abroad_electronic: 'Vota desde su teléfono o su computadora.',
        abroad_inperson: 'Vota en un consulado el día de la elección.',
        early_domestic: 'Para quien no puede acudir a la casilla, y para quien le cuida.',
      },
      window: {
        open: 'Registro: del {{opensOn}} al {{closesOn}}',
        upcoming: 'El registro abre el {{opensOn}}',
        closed: 'El registro cerró el {{closesOn}}',
        not_offered: 'No se ofrece en esta elección',
      },
      deadline: 'Envíe su solicitud antes del {{deadline}}.',
      missing: 'Elija una forma de votar para continuar.',
      noneOpen: 'Por ahora no hay ningún registro abierto',
    },
    cardPhotos: {
      title: 'Fotografíe su credencial',
      introduction:
        'Póngala sobre una mesa, con buena luz y sin flash. Leeremos los datos por usted.',
      skip: 'Escribir los datos y tomar las fotos después',
      samePdf: 'Usar el mismo PDF del frente',
    },
    cardDetails: {
      title: 'Revise los datos de su credencial',
      reading: {
        title: 'Estamos leyendo su credencial…',
        message: 'Los datos aparecerán solos. Si prefiere, escríbalos ya.',
      },
      read: {
        title: 'Leímos su credencial',
        message: 'Compare cada dato y corrija lo que haga falta.',
      },
      partial: {
        title: 'Algunos datos necesitan su ayuda',
        message: 'Revise los que están marcados y escriba los que falten.',
      },
      delayed: {
        title: 'Aún no podemos leer su credencial',
        message:
          'Puede escribir los datos ya. Si la leemos después, no cambiaremos lo que usted escribió.',
      },
      unavailable: {
        title: 'Escriba los datos de su credencial',
        message: 'No pudimos leerlos de estos archivos.',
      },
      expired: {
        title: 'Necesita una credencial vigente',
        message:
          'Para esta elección, la vigencia debe ser {{year}} o posterior. Si el año está bien escrito, renuévela. Su borrador queda guardado.',
      },
    },
    person: {
      title: 'Sus datos personales',
      introduction: 'Solo le contactaremos sobre esta solicitud y su voto.',
    },
    address: {
      title: { abroad: 'Su domicilio en el extranjero', domestic: 'Su domicilio en México' },
      introduction: 'Escríbalo como aparece en su comprobante.',
      useLocation: 'Usar mi ubicación',
      locationReason: 'Es opcional. Solo llena el país y la ciudad.',
      locationFilled: 'Listo. Revise el país y la ciudad.',
    },
    documents: {
      title: 'Sus documentos',
      introduction: 'Sirve una foto o un PDF de hasta 10 MB.',
      healthConsent:
        'Autorizo expresamente el uso de los datos de salud de mi justificante, solo para decidir esta solicitud.',
      outdatedProof: 'Su domicilio cambió. Adjunte un comprobante del nuevo',
    },
    review: {
      title: 'Revise y envíe',
      introduction: 'La autoridad aún no recibe su solicitud.',
      awaitingAnswer: 'Esperamos la respuesta de la autoridad.',
      problems: 'Antes de enviar, corrija esto',
      sections: {
        modality: 'Forma de votar',
        card: 'Credencial',
        person: 'Datos personales',
        address: 'Domicilio',
        cardPhotos: 'Fotos de la credencial',
        documents: 'Documentos',
      },
      change: 'Cambiar',
      declaration: {
        title: 'Declaración',
        abroad:
          'Al enviar, declaro bajo protesta de decir verdad que resido en el extranjero, que elijo votar desde allí en esta elección y que mis datos, mis documentos y mi firma son auténticos.',
        domestic:
          'Al enviar, declaro bajo protesta de decir verdad que no puedo acudir a la casilla, o que cuido a quien no puede, que elijo votar por anticipado y que mis datos, mis documentos y mi firma son auténticos.',
      },
      submit: 'Enviar solicitud',
      submitting: 'Enviando. No cierre la aplicación…',
      connect: 'Conéctese para enviar',
      offline: 'No hay conexión. Su solicitud sigue guardada en este dispositivo.',
      signIn: 'Iniciar sesión para enviar',
      pending: {
        title: 'Estamos confirmando si llegó',
        message:
          'La conexión se cortó al enviar. Le mostraremos su folio en cuanto haya respuesta. No se enviará dos veces.',
      },
    },
    confirmation: {
      title: 'Recibimos su solicitud',
      introduction: 'Guarde su folio. También se lo enviamos por correo.',
      receivedAt: 'Recibida el {{time}}.',
      nextSteps: {
        title: 'Qué sigue',
        review: {
          title: 'Una persona la revisa',
          description: 'Por ahora no tiene que hacer nada.',
        },
        fix: {
          title: 'Si algo falta, le decimos qué',
          description: 'Tendrá al menos {{dayCount}} días para corregirlo aquí mismo.',
        },
        result: {
          title: 'Le avisamos el resultado',
          description: 'Por correo y en esta aplicación.',
        },
      },
      push: {
        reason: 'Podemos avisarle en este teléfono cuando haya novedades.',
        enable: 'Activar avisos',
        enabled: 'Le avisaremos en este teléfono.',
        refused:
          'No se activaron los avisos. Le escribiremos por correo, y puede consultar aquí cuando quiera.',
      },
      viewRequest: 'Ver mi solicitud',
    },
  },
  en: {
    step: 'Step {{number}} of {{total}}',
    exit: 'Exit',
    saved: 'Draft saved',
    unsaved: {
      title: 'We cannot save on this device',
      message:
        'It has no space left. You can go on, but keep the app open until you submit or free up some space.',
    },
    closed: {
      title: 'Registration for this way of voting is closed',
      message: 'We keep your draft, in case the deadline is extended.',
      action: 'Choose another way to vote',
    },
    modality: {
      title: 'How do you want to vote?',
      descriptions: {
        abroad_postal: 'You get the ballot at home and mail it back.',
        abroad_electronic: 'You vote from your phone or computer.',
        abroad_inperson: 'You vote at a consulate on election day.',
        early_domestic: 'For people who cannot go to the polling station, and their carers.',
      },
      window: {
        open: 'Registration: {{opensOn}} to {{closesOn}}',
        upcoming: 'Registration opens on {{opensOn}}',
        closed: 'Registration closed on {{closesOn}}',
        not_offered: 'Not offered in this election',
      },
      deadline: 'Send your request before {{deadline}}.',
      missing: 'Choose a way to vote to go on.',
      noneOpen: 'No registration is open at the moment',
    },
    cardPhotos: {
      title: 'Photograph your voter card',
      introduction:
        'Lay it on a table, in good light and without flash. We will read the details for you.',
      skip: 'Type the details and add the photos later',
      samePdf: 'Use the same PDF as the front',
    },
    cardDetails: {
      title: 'Check your card details',
      reading: {
        title: 'We are reading your card…',
        message: 'The details will appear by themselves. You can also type them now.',
      },
      read: {
        title: 'We read your card',
        message: 'Compare each detail and correct what is wrong.',
      },
      partial: {
        title: 'Some details need your help',
        message: 'Check the marked ones and type any that are empty.',
      },
      delayed: {
        title: 'We cannot read your card yet',
        message:
          'You can type the details now. If we read it later, we will not change what you typed.',
      },
      unavailable: {
        title: 'Type the details from your card',
        message: 'We could not read them from these files.',
      },
      expired: {
        title: 'You need a current card',
        message:
          'For this election it must be valid until {{year}} or later. If the year is typed right, renew your card. Your draft stays saved.',
      },
    },
    person: {
      title: 'Your personal data',
      introduction: 'We will contact you only about this request and your vote.',
    },
    address: {
      title: { abroad: 'Your address abroad', domestic: 'Your address in Mexico' },
      introduction: 'Write it as your proof of address shows it.',
      useLocation: 'Use my location',
      locationReason: 'This is optional. It fills in only the country and the city.',
      locationFilled: 'Done. Check the country and the city.',
    },
    documents: {
      title: 'Your documents',
      introduction: 'A photo or a PDF will do, up to 10 MB.',
      healthConsent:
        'I expressly consent to the use of the health data in my justification, only to decide this request.',
      outdatedProof: 'Your address changed. Attach a proof of the new one',
    },
    review: {
      title: 'Review and submit',
      introduction: 'The authority has not received your request yet.',
      awaitingAnswer: 'We are waiting for the authority’s answer.',
      problems: 'Fix these before you send it',
      sections: {
        modality: 'Way of voting',
        card: 'Voter card',
        person: 'Personal data',
        address: 'Address',
        cardPhotos: 'Card photos',
        documents: 'Documents',
      },
      change: 'Change',
      declaration: {
        title: 'Declaration',
        abroad:
          'By submitting, I declare under oath that I live abroad, that I choose to vote from there in this election, and that my details, documents and signature are genuine.',
        domestic:
          'By submitting, I declare under oath that I cannot go to the polling station, or care for someone who cannot, that I choose to vote early, and that my details, documents and signature are genuine.',
      },
      submit: 'Submit',
      submitting: 'Sending. Keep the app open…',
      connect: 'Connect to submit',
      offline: 'There is no connection. Your request is still saved on this device.',
      signIn: 'Sign in to submit',
      pending: {
        title: 'We are checking whether it arrived',
        message:
          'The connection dropped while sending. We will show your folio as soon as there is an answer. It will not be sent twice.',
      },
    },
    confirmation: {
      title: 'We received your request',
      introduction: 'Keep your folio. We are also sending it to you by e-mail.',
      receivedAt: 'Received on {{time}}.',
      nextSteps: {
        title: 'What happens next',
        review: { title: 'A person reviews it', description: 'You have nothing to do for now.' },
        fix: {
          title: 'If something is wrong, we say what',
          description: 'You will have at least {{dayCount}} days to fix it right here.',
        },
        result: { title: 'We tell you the result', description: 'By e-mail and in this app.' },
      },
      push: {
        reason: 'We can notify you on this phone when there is news.',
        enable: 'Turn on notifications',
        enabled: 'We will notify you on this phone.',
        refused:
          'Notifications are not on. We will e-mail you, and you can check here at any time.',
      },
      viewRequest: 'View my request',
    },
  },
});
