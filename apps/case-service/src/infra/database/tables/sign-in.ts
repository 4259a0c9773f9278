import type { Generated } from 'kysely';

export interface SignInTables {
  identities: {
    auth_user_id: string;
    email_hash: Buffer;
    sealed_password_hash: Buffer | null;
  };
  sign_in_attempts: {
    id_hash: Buffer;
    sealed_challenge: Buffer | null;
    try_count: Generated<number>;
    auth_user_id: string | null;
    expires_at: Date;
  };
  oidc_records: {
    id_hash: Buffer;
    grant_hash: Buffer | null;
    auth_user_id: string | null;
    sealed_payload: Buffer;
    expires_at: Date;
    is_consumed: Generated<boolean>;
    rotation: number | null;
    used_token_hash: Buffer | null;
    used_rotation: Generated<number>;
  };
  attempt_limits: {
    key_hash: Buffer;
    refilled_at: Date;
  };
}
