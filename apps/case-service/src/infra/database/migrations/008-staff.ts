export const staff = `
  create table staff (
    id uuid primary key,
    role text not null,
    locale text not null,
    is_disabled boolean not null default false,
    sealed_profile bytea not null,
    created_at timestamptz not null default now()
  );

  create table staff_credentials (
    staff_id uuid primary key references staff,
    email_hash bytea not null unique,
    sealed_secrets bytea not null,
    -- The time step of the last authenticator code that was accepted.
    used_code_step integer not null default 0,
    -- Null once the invitation is accepted.
    invitation_hash bytea unique,
    -- When to e-mail the invitation. Null once that is settled.
    invitation_due_at timestamptz
  );
  create index staff_invitation_outbox on staff_credentials (invitation_due_at)
    where invitation_due_at is not null;

  create table staff_sessions (
    id uuid primary key,
    staff_id uuid not null references staff,
    idle_expires_at timestamptz not null
  );
  create index staff_sessions_by_staff on staff_sessions (staff_id);
`;
