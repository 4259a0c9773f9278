export const common = {
  actions: 'Acciones',
  any: 'Cualquiera',
  back: 'Volver',
  choose: 'Elija una opción',
  close: 'Cerrar',
  country: 'País',
  due: 'Vence',
  election: 'Elección',
  email: 'Correo electrónico',
  folio: 'Folio',
  holder: 'Lo revisa',
  languages: { es: 'Español', en: 'Inglés' },
  loading: 'Cargando',
  modalities: {
    abroad_postal: 'Postal',
    abroad_electronic: 'Por internet',
    abroad_inperson: 'Presencial',
    early_domestic: 'Anticipado',
  },
  modality: 'Modalidad',
  name: 'Nombre',
  nextPage: 'Página siguiente',
  page: 'Página {{number}}',
  pages: 'Páginas',
  previousPage: 'Página anterior',
  received: 'Recepción',
  retry: 'Intentar de nuevo',
  status: 'Estado',
  time: 'Fecha y hora',
};

export const navigation = {
  title: 'Secciones',
  queues: 'Bandejas',
  search: 'Búsqueda',
  dashboard: 'Tablero',
  lists: 'Listas',
  audit: 'Auditoría',
  staff: 'Personal',
  elections: 'Elecciones',
  useLightTheme: 'Usar el tema claro',
  useDarkTheme: 'Usar el tema oscuro',
  enableShortcuts: 'Activar los atajos de teclado',
  disableShortcuts: 'Desactivar los atajos de teclado',
  signOut: 'Cerrar sesión',
};

export const messages = {
  forbidden: {
    title: 'Su rol no incluye esta sección',
    hint: 'Si la necesita para su trabajo, pida acceso a administración.',
  },
  notFound: { title: 'Esta página no existe', hint: 'Revise que la dirección esté completa.' },
  crashed: {
    title: 'No se pudo mostrar la página',
    hint: 'Las decisiones que ya confirmó están guardadas.',
  },
  goToQueues: 'Ir a las bandejas',
};

export const failures = {
  busy: 'El servicio está saturado. Intente de nuevo en un momento.',
  claimed_by_other: 'Este caso no está a su cargo: otra persona lo tomó o se liberó.',
  deadline: 'El plazo es demasiado corto. Elija una fecha posterior.',
  forbidden: 'Su rol no permite esta acción.',
  invalid: 'El servicio no aceptó algún dato. Revíselo e intente de nuevo.',
  last_admin: 'Debe quedar al menos una cuenta de administración activa.',
  must_observe_first: 'Ese motivo tiene remedio. Envíe una observación antes de rechazar.',
  network: 'El servicio no respondió. Revise su conexión e intente de nuevo.',
  not_found: 'No se encontró el registro. Puede que ya se haya borrado.',
  rate_limited: 'Demasiados intentos. Espere unos minutos.',
  staff_exists: 'Ya hay una cuenta con ese correo.',
  unauthenticated: 'La sesión terminó antes de completar la acción. Intente de nuevo.',
  unexpected: 'El servicio tuvo un error ({{code}}). Intente de nuevo.',
  version_conflict:
    'El caso cambió mientras usted lo revisaba. Ya está actualizado y lo que escribió se conserva: revíselo antes de confirmar.',
  voter_already_accepted:
    'Esta persona ya tiene otra solicitud aceptada. Rechace esta como duplicada o pida a supervisión que revoque la otra.',
  wrong_status: 'El caso cambió de estado y ya no permite esta acción.',
};

export const errors = {
  before_election: 'Elija una fecha posterior a la elección.',
  closes_before_opening: 'El cierre debe ser posterior a la apertura.',
  email: 'Escriba un correo como nombre@ejemplo.mx.',
  invalid: 'Revise este dato.',
  link: 'Escriba una dirección que empiece con https://.',
  outside_registration: 'Debe quedar dentro del periodo de registro.',
  required: 'Falta este dato.',
  too_long: 'El texto es demasiado largo.',
};

export const signIn = {
  audience: 'Solo para personal autorizado',
  title: 'Mesa de revisión',
  password: 'Contraseña',
  reveal: 'Mostrar u ocultar lo escrito',
  code: 'Código de autenticación',
  codeHint: 'Los seis números que muestra su aplicación.',
  codeFormat: 'Escriba los seis números.',
  submit: 'Iniciar sesión',
  refused: 'El correo, la contraseña o el código no son correctos.',
  refusedHint: 'Cada código sirve una vez. Espere el siguiente.',
  locked: 'Su sesión terminó',
  lockedHint: 'Entre de nuevo sin recargar la página y seguirá donde estaba, con lo que escribió.',
  help: '¿Olvidó su contraseña o perdió su teléfono? Pida a administración que restablezca su acceso.',
};

export const invitation = {
  title: 'Active su cuenta',
  greeting: '{{name}}, usted entrará con {{email}}, una contraseña y un código de su teléfono.',
  scanTitle: '1. Vincule su teléfono',
  scanHint: 'Abra una aplicación de autenticación, agregue una cuenta y escanee este código.',
  qrCode: 'Código QR para su aplicación',
  manualKey: 'Si no puede escanearlo, escriba esta clave:',
  credentialsTitle: '2. Elija su contraseña',
  passwordHint: 'Al menos {{length}} caracteres. Una frase de varias palabras funciona bien.',
  passwordTooShort: 'Use al menos {{length}} caracteres.',
  wrongCode: 'El código no coincide. Escriba el que muestra ahora su aplicación.',
  submit: 'Activar y entrar',
  unusable: 'Esta invitación ya se usó o venció',
  unusableHint: 'Si aún no activa su cuenta, pida otra a administración.',
};

export const queues = {
  description: '«Siguiente caso» abre primero los respondidos y luego los nuevos.',
  names: {
    new: 'Nuevos',
    answered: 'Respondidos',
    mine: 'Míos',
    waiting: 'En espera de respuesta',
    supervisor: 'Requieren supervisión',
  },
  descriptions: {
    new: 'Casos nuevos, por orden de llegada',
    answered: 'Casos con observaciones respondidas',
    mine: 'Casos a su cargo',
    waiting: 'Casos que esperan a la persona solicitante',
    supervisor: 'Casos vencidos que debe resolver supervisión',
  },
  nextCase: 'Siguiente caso',
  workQueue: 'Atender solo esta bandeja',
  empty: 'Esta bandeja está vacía',
  emptyHint: 'Los casos aparecerán aquí en cuanto lleguen.',
  drained: 'No quedan casos por tomar.',
};

export const search = {
  description: 'Abrir un resultado no le asigna el caso.',
  text: 'Folio, clave de elector, CURP, correo o nombre completo',
  submit: 'Buscar',
  results: 'Resultados',
  start: 'Busque una solicitud',
  empty: 'Ninguna solicitud coincide',
  hint: 'Escriba el dato completo. En el nombre no importan el orden, las mayúsculas ni los acentos, pero no debe faltar ninguna palabra.',
};
