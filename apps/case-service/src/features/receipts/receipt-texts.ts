import type { Locale } from '@voter/rules';

const es = {
  fileName: 'acuse',
  title: 'Acuse de recibo',
  summary: 'Recibimos su solicitud. Guarde este acuse: comprueba cuándo la presentó.',
  folio: 'Folio',
  name: 'Nombre',
  election: 'Elección',
  modality: 'Forma de votar',
  receivedAt: 'Recibida el',
  status: 'Estado actual',
  documents: 'Documentos recibidos',
  disclaimerTitle: 'Este acuse comprueba la recepción, no la decisión.',
  disclaimer: 'Le avisamos de cada decisión por correo. Si llama, tenga su folio a la mano.',
  phones: 'Teléfonos de ayuda',
  issuedAt: 'Emitido el',
};

const en: typeof es = {
  fileName: 'receipt',
  title: 'Receipt',
  summary: 'We received your request. Keep this receipt: it shows when you sent it.',
  folio: 'Folio',
  name: 'Name',
  election: 'Election',
  modality: 'Way of voting',
  receivedAt: 'Received on',
  status: 'Current status',
  documents: 'Documents received',
  disclaimerTitle: 'This is proof of receipt, not a decision.',
  disclaimer: 'We tell you of each decision by e-mail. If you call, have your folio at hand.',
  phones: 'Helplines',
  issuedAt: 'Issued on',
};

export const receiptTexts: Record<Locale, typeof es> = { es, en };
