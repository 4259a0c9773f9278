import { isOneTimeCode, tidyCode, wording } from '@voter/rules';
import { Secret, TOTP } from 'otpauth';

export function generateAuthenticatorSecret(): string {
  return new Secret().base32;
}

export function buildAuthenticatorUri(secret: string, email: string): string {
  return new TOTP({ secret, issuer: wording.es.productName, label: email }).toString();
}

/** Gives the time step that `typedCode` belongs to, or null. One step of clock drift is allowed. */
export function findCodeStep(secret: string, typedCode: string): number | null {
  const token = tidyCode(typedCode);
  if (!isOneTimeCode(token)) return null;
  const authenticator = new TOTP({ secret });
  const timestamp = Date.now();
  const drift = authenticator.validate({ token, timestamp, window: 1 });
  return drift === null ? null : authenticator.counter({ timestamp }) + drift;
}
