export const foundation = `
  create table working_keys (
    purpose text not null,
    generation integer not null,
    secret_key_id text not null,
    wrapped_key bytea not null,
    primary key (purpose, generation)
  );

  create table idempotency_keys (
    hash bytea primary key,
    result jsonb,
    created_at timestamptz not null default now()
  );
  create index idempotency_keys_by_age on idempotency_keys (created_at);
`;
