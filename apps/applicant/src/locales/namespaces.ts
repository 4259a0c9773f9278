import { cancel } from './cancel';
import { common } from './common';
import { corrections } from './corrections';
import { documents } from './documents';
import { failures } from './failures';
import { fields } from './fields';
import { home } from './home';
import { newRequest } from './new-request';
import { requestDetail } from './request-detail';
import { settings } from './settings';
import { signIn } from './sign-in';
import { welcome } from './welcome';

export const namespaces = {
  cancel,
  common,
  corrections,
  documents,
  failures,
  fields,
  home,
  newRequest,
  requestDetail,
  settings,
  signIn,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['es'] };
  }
}
