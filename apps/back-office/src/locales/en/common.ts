export const common = {
  actions: 'Actions',
  any: 'Any',
  back: 'Go back',
  choose: 'Choose one',
  close: 'Close',
  country: 'Country',
  due: 'Due',
  election: 'Election',
  email: 'E-mail',
  folio: 'Folio',
  holder: 'Reviewer',
  languages: { es: 'Spanish', en: 'English' },
  loading: 'Loading',
  modalities: {
    abroad_postal: 'Postal',
    abroad_electronic: 'Electronic',
    abroad_inperson: 'In person',
    early_domestic: 'Early',
  },
  modality: 'Modality',
  name: 'Name',
  nextPage: 'Next page',
  page: 'Page {{number}}',
  pages: 'Pages',
  previousPage: 'Previous page',
  received: 'Received',
  retry: 'Try again',
  status: 'Status',
  time: 'Date and time',
};

export const navigation = {
  title: 'Sections',
  queues: 'Queues',
  search: 'Search',
  dashboard: 'Dashboard',
  lists: 'Lists',
  audit: 'Audit',
  staff: 'Staff',
  elections: 'Elections',
  useLightTheme: 'Use the light theme',
  useDarkTheme: 'Use the dark theme',
  enableShortcuts: 'Turn on keyboard shortcuts',
  disableShortcuts: 'Turn off keyboard shortcuts',
  signOut: 'Sign out',
};

export const messages = {
  forbidden: {
    title: 'Your role does not include this section',
    hint: 'If you need it for your work, ask an admin for access.',
  },
  notFound: { title: 'This page does not exist', hint: 'Check that the address is complete.' },
  crashed: {
    title: 'The page could not be shown',
    hint: 'The decisions that you already confirmed are saved.',
  },
  goToQueues: 'Go to the queues',
};

export const failures = {
  busy: 'The service is busy. Try again in a moment.',
  claimed_by_other: 'You do not hold this case: someone else claimed it, or it was released.',
  deadline: 'The deadline is too soon. Choose a later date.',
  forbidden: 'Your role does not allow this action.',
  invalid: 'The service refused a value. Check it and try again.',
  last_admin: 'At least one admin must stay active.',
  must_observe_first: 'The applicant can fix that. Raise an observation before rejecting.',
  network: 'The service did not answer. Check your connection and try again.',
  not_found: 'The record was not found. It may have been erased.',
  rate_limited: 'Too many attempts. Wait a few minutes.',
  staff_exists: 'An account with that e-mail already exists.',
  unauthenticated: 'The session ended before the action was completed. Try again.',
  unexpected: 'The service had an error ({{code}}). Try again.',
  version_conflict:
    'The case changed while you were reviewing it. It is up to date now, and what you typed is kept: check it before you confirm.',
  voter_already_accepted:
    'This voter already has an accepted request. Reject this one as a duplicate, or ask a supervisor to revoke the other.',
  wrong_status: 'The status of the case changed, and no longer allows this action.',
};

export const errors = {
  before_election: 'Choose a date after the election.',
  closes_before_opening: 'It must close after it opens.',
  email: 'Enter an e-mail like name@example.org.',
  invalid: 'Check this value.',
  link: 'Enter an address that starts with https://.',
  outside_registration: 'It must fall within the registration period.',
  required: 'Fill in this field.',
  too_long: 'The text is too long.',
};

export const signIn = {
  audience: 'Authorized staff only',
  title: 'Review desk',
  password: 'Password',
  reveal: 'Show or hide what you typed',
  code: 'Authenticator code',
  codeHint: 'The six digits that your app shows.',
  codeFormat: 'Enter the six digits.',
  submit: 'Sign in',
  refused: 'The e-mail, password or code is wrong.',
  refusedHint: 'Each code works once. Wait for the next one.',
  locked: 'Your session ended',
  lockedHint: 'Sign in without reloading the page to go on where you were, with what you typed.',
  help: 'Forgot your password or lost your phone? Ask an admin to reset your access.',
};

export const invitation = {
  title: 'Activate your account',
  greeting: '{{name}}, you will sign in with {{email}}, a password and a code from your phone.',
  scanTitle: '1. Link your phone',
  scanHint: 'Open an authenticator app, add an account and scan this code.',
  qrCode: 'QR code for your app',
  manualKey: 'If you cannot scan it, type this key:',
  credentialsTitle: '2. Choose your password',
  passwordHint: 'At least {{length}} characters. A phrase of several words works well.',
  passwordTooShort: 'Use at least {{length}} characters.',
  wrongCode: 'The code does not match. Enter the one that your app shows now.',
  submit: 'Activate and sign in',
  unusable: 'This invitation was used or has expired',
  unusableHint: 'If you have not activated your account, ask an admin for another.',
};

export const queues = {
  description: '“Next case” opens answered cases first, and then new ones.',
  names: {
    new: 'New',
    answered: 'Answered',
    mine: 'Mine',
    waiting: 'Waiting for the applicant',
    supervisor: 'Needs a supervisor',
  },
  descriptions: {
    new: 'New cases, in order of receipt',
    answered: 'Cases whose observations were answered',
    mine: 'Cases that you hold',
    waiting: 'Cases that wait for the applicant',
    supervisor: 'Overdue cases for a supervisor to settle',
  },
  nextCase: 'Next case',
  workQueue: 'Work on this queue only',
  empty: 'This queue is empty',
  emptyHint: 'Cases will appear here as they arrive.',
  drained: 'There are no cases left to claim.',
};

export const search = {
  description: 'Opening a result does not claim the case.',
  text: 'Folio, voter key, CURP, e-mail or whole name',
  submit: 'Search',
  results: 'Results',
  start: 'Find a request',
  empty: 'No request matches',
  hint: 'Enter the whole value. In a name, word order, case and accents do not matter, but no word may be missing.',
};
