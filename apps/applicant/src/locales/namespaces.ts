import { common } from './common';
import { documents } from './documents';
import { failures } from './failures';
import { fields } from './fields';
import { home } from './home';
import { newRequest } from './new-request';
import { signIn } from './sign-in';
import { welcome } from './welcome';

export const namespaces = {
  common,
  documents,
  failures,
  fields,
  home,
  newRequest,
  signIn,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['es'] };
  }
}
