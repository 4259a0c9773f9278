export const signIn = `
  -- Erasing an account cascades to its password, sessions and sign-in attempts.
  create table identities (
    auth_user_id text primary key references accounts (auth_user_id) on delete cascade,
    email_hash bytea not null unique,
    sealed_password_hash bytea
  );

  create table sign_in_attempts (
    id_hash bytea primary key,
    sealed_challenge bytea,
    try_count integer not null default 0,
    auth_user_id text references accounts (auth_user_id) on delete cascade,
    expires_at timestamptz not null
  );
  create index sign_in_attempts_by_user on sign_in_attempts (auth_user_id);

  create table oidc_records (
    id_hash bytea primary key,
    grant_hash bytea,
    auth_user_id text references accounts (auth_user_id) on delete cascade,
    sealed_payload bytea not null,
    expires_at timestamptz not null,
    -- For an authorization code.
    is_consumed boolean not null default false,
    -- For a refresh token: how many rotations precede it.
    rotation integer,
    -- For a grant: the newest refresh token that was used.
    used_token_hash bytea,
    used_rotation integer not null default -1
  );
  create index oidc_records_by_grant on oidc_records (grant_hash);
  create index oidc_records_by_user on oidc_records (auth_user_id);
  create index oidc_records_by_expiry on oidc_records (expires_at);

  -- Unlogged, so that people behind one IP address do not queue for a disk flush on one row.
  create unlogged table attempt_limits (
    key_hash bytea primary key,
    refilled_at timestamptz not null
  );
`;
