export const accounts = `
  -- The spare room lets consent and the phone be added without touching an index.
  create table accounts (
    id uuid primary key,
    auth_user_id text not null unique,
    sealed_email bytea not null,
    sealed_phone bytea,
    locale text not null,
    consent_at timestamptz,
    consent_version text,
    push_token_hash bytea,
    sealed_push_token bytea
  ) with (fillfactor = 70);
  create unique index accounts_by_push_token on accounts (push_token_hash)
    where push_token_hash is not null;
`;
