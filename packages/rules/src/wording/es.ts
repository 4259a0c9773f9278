import type { Wording } from './wording';

export const es: Wording = {
  productName: 'Registro para votar',
  modalities: {
    abroad_postal: 'Voto postal desde el extranjero',
    abroad_electronic: 'Voto por internet desde el extranjero',
    abroad_inperson: 'Voto presencial en el extranjero',
    early_domestic: 'Voto anticipado en México',
  },
  statuses: {
    draft: 'Borrador',
    submitted: 'Recibida',
    in_review: 'En revisión',
    observed: 'Con observaciones',
    accepted: 'Aceptada',
    rejected: 'Rechazada',
    cancelled: 'Cancelada',
  },
  sexes: { H: 'Hombre', M: 'Mujer', X: 'No binario' },
  targets: {
    'card.fullName': 'Nombre completo',
    'card.voterKey': 'Clave de elector',
    'card.cic': 'Código de identificación (CIC)',
    'card.ocr': 'Número OCR',
    'card.birthDate': 'Fecha de nacimiento',
    'card.sex': 'Sexo',
    'card.validityYear': 'Año de vigencia',
    'person.populationCode': 'CURP',
    'person.email': 'Correo electrónico',
    'person.phone': 'Teléfono',
    'person.residenceCountry': 'País de residencia',
    'address.street': 'Calle',
    'address.number': 'Número',
    'address.unit': 'Interior o departamento',
    'address.neighborhood': 'Colonia',
    'address.city': 'Ciudad',
    'address.region': 'Estado o región',
    'address.postalCode': 'Código postal',
    'address.country': 'País',
    card_front: 'Frente de la credencial',
    card_back: 'Reverso de la credencial',
    address_proof: 'Comprobante de domicilio',
    stay_proof: 'Comprobante de estancia en el extranjero',
    signature: 'Firma',
  },
  earlyVoteJustification: 'Justificante para votar por anticipado',
  cancelReasons: {
    returning_to_mexico: 'Regreso a vivir a México',
    changing_modality: 'Quiero votar de otra forma',
    wrong_data: 'Mis datos están mal o cambié de domicilio',
    duplicate: 'Hice la solicitud dos veces',
    not_mine: 'Yo no hice esta solicitud',
    other: 'Otro motivo',
  },
  reasons: {
    unreadable: {
      title: 'No se puede leer',
      problem: 'La imagen está borrosa, oscura o tiene reflejos.',
      remedy: 'Tome otra foto de cerca, con buena luz y sin flash.',
    },
    incomplete: {
      title: 'Documento incompleto',
      problem: 'Una parte del documento quedó fuera o está tapada.',
      remedy: 'Envíelo completo, con las cuatro esquinas a la vista.',
    },
    wrong_document: {
      title: 'Documento equivocado',
      problem: 'El archivo no es el documento que se pide.',
      remedy: 'Revise qué documento se pide y envíe ese.',
    },
    too_old: {
      title: 'Documento muy antiguo',
      problem: 'El documento tiene más de tres meses o no muestra su fecha.',
      remedy: 'Envíe uno de los últimos tres meses, con la fecha a la vista.',
    },
    address_differs: {
      title: 'El domicilio no coincide',
      problem: 'El comprobante muestra un domicilio distinto del que usted escribió.',
      remedy: 'Envíe un comprobante de ese domicilio o explique la diferencia.',
    },
    signature_differs: {
      title: 'La firma no coincide',
      problem: 'La firma no se parece a la de su credencial.',
      remedy:
        'Firme de nuevo como en su credencial. Si su firma cambió o no puede firmar, díganoslo y envíe su huella.',
    },
    signature_copied: {
      title: 'La firma es una copia',
      problem: 'La firma parece fotocopiada o recortada de otro documento.',
      remedy: 'Firme en la pantalla, o firme en una hoja blanca y tómele una foto.',
    },
    data_differs: {
      title: 'El dato no coincide',
      problem: 'Lo que usted escribió es distinto de lo que muestra su documento.',
      remedy: 'Escríbalo tal como aparece en el documento o explique la diferencia.',
    },
    needs_confirmation: {
      title: 'Falta confirmarlo',
      problem: 'No pudimos comprobar esto con lo que nos envió.',
      remedy: 'Corríjalo si está mal. Si está bien, confírmelo con una nota.',
    },
    not_eligible: {
      title: 'No cumple los requisitos',
      problem:
        'Según los registros electorales, usted no cumple los requisitos de esta forma de votar.',
      remedy: 'Llame a la línea de ayuda para revisar su caso o conocer otra forma de votar.',
    },
    duplicate: {
      title: 'Solicitud duplicada',
      problem: 'Cada persona puede tener una sola solicitud, y esta repite otra.',
      remedy: 'Si usted hizo solo una, llame cuanto antes a la línea de ayuda.',
    },
    unanswered: {
      title: 'Sin respuesta a tiempo',
      problem:
        'El plazo para responder las observaciones terminó sin que recibiéramos su respuesta.',
      remedy: 'Haga una solicitud nueva si el registro sigue abierto, o llame a la línea de ayuda.',
    },
  },
};
