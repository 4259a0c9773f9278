import { createECDH, hkdfSync, type KeyObject } from 'node:crypto';
import type { JWK } from 'oidc-provider';

export const ID_TOKEN_ALGORITHM = 'ES256';
const COORDINATE_BYTES = 32;

/** Derives the key pair for ID tokens from `tokenKey`, so that every process has the same one. */
export function deriveIdTokenKey(tokenKey: KeyObject): JWK {
  const privateKey = Buffer.from(hkdfSync('sha256', tokenKey, '', 'id-token', COORDINATE_BYTES));
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  // An uncompressed point is one format byte, then x, then y.
  const point = curve.getPublicKey().subarray(1);
  return {
    kty: 'EC',
    crv: 'P-256',
    alg: ID_TOKEN_ALGORITHM,
    use: 'sig',
    d: privateKey.toString('base64url'),
    x: point.subarray(0, COORDINATE_BYTES).toString('base64url'),
    y: point.subarray(COORDINATE_BYTES).toString('base64url'),
  };
}
