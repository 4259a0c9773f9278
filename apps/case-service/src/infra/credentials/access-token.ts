import { createSigner, createVerifier } from 'fast-jwt';
import { z } from 'zod';
import type { Sealer } from '../sealing/sealer';
import type { ServiceSettings } from '../settings';

/** Only this service reads its access tokens, so they need no public key. */
export const ACCESS_TOKEN_ALGORITHM = 'HS256';
/** From RFC 9068. It keeps an ID token from passing as an access token. */
const ACCESS_TOKEN_TYPE = 'at+jwt';
/**
 * A signature's last character has two spare bits, which are zero in these. Base64 decoders ignore
 * them, so a token with another last character could still verify.
 */
const CANONICAL_LAST_CHARACTERS = 'AEIMQUYcgkosw048';

export const ISSUER_PATH = '/auth';

/**
 * The issuer resolves `sub` to `account_id`. Reading a token therefore needs no query, and the token
 * of an erased account can never come to name another.
 */
const holderSchema = z.compile(
  z.union([z.object({ account_id: z.guid() }), z.object({ staff_session_id: z.guid() })]),
);
type TokenHolder = z.infer<typeof holderSchema>;

type AccessTokenClaims =
  { sub: string; account_id: string; email: string } | { sub: string; staff_session_id: string };

interface TokenContext {
  sealer: Sealer;
  settings: Pick<ServiceSettings, 'publicUrl'>;
}

export function signAccessToken(
  { sealer, settings }: TokenContext,
  claims: AccessTokenClaims,
  lifetimeMs: number,
): string {
  const signClaims = createSigner({
    key: sealer.getKey('tokens').export(),
    algorithm: ACCESS_TOKEN_ALGORITHM,
    header: { alg: ACCESS_TOKEN_ALGORITHM, typ: ACCESS_TOKEN_TYPE },
    iss: settings.publicUrl + ISSUER_PATH,
    aud: settings.publicUrl,
    expiresIn: lifetimeMs,
  });
  return signClaims(claims);
}

/** The verifier costs one HMAC on the calling thread, and gives null for an invalid token. */
export function createTokenVerifier({
  sealer,
  settings,
}: TokenContext): (token: string) => TokenHolder | null {
  const verifyToken = createVerifier({
    key: sealer.getKey('tokens').export(),
    algorithms: [ACCESS_TOKEN_ALGORITHM],
    checkTyp: ACCESS_TOKEN_TYPE,
    allowedIss: settings.publicUrl + ISSUER_PATH,
    allowedAud: settings.publicUrl,
    requiredClaims: ['iss', 'aud', 'exp'],
  });
  return (token) => {
    if (!CANONICAL_LAST_CHARACTERS.includes(token.slice(-1))) return null;
    try {
      return holderSchema.safeParse(verifyToken(token)).data ?? null;
    } catch {
      // Verification does no I/O, so the token is the only possible cause.
      return null;
    }
  };
}
