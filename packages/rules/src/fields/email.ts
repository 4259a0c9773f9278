import type { ValueError } from './field-error';
import { tidyText } from './text';

const MAX_EMAIL_LENGTH = 254;

// Excludes quotes, commas and angle brackets, so an address can never name a second recipient.
const LOCAL_PART = /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+(?:\.[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+)*$/u;
const DOMAIN = /^(?:[\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+$/u;

/** Keeps dots and a `+tag`, which relatives use to hold separate accounts on one mailbox. */
export function tidyEmail(text: string): string {
  return tidyText(text)
    .normalize('NFKC')
    .replace(/ ?([@.]) ?/g, '$1')
    .toLowerCase();
}

export function checkEmail(email: string): ValueError | null {
  if (!email) return { code: 'required' };
  if (email.length > MAX_EMAIL_LENGTH) return { code: 'too_long', count: MAX_EMAIL_LENGTH };
  const [localPart = '', domain = '', ...extraParts] = email.split('@');
  const isValid = extraParts.length === 0 && LOCAL_PART.test(localPart) && DOMAIN.test(domain);
  return isValid ? null : { code: 'invalid_email' };
}
