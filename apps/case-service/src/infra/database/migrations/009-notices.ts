export const notices = `
  -- Both the outbox and the delivery record. A channel's due time is null once it is settled.
  create table notices (
    request_id uuid not null,
    sequence bigint generated always as identity,
    id uuid not null default gen_random_uuid(),
    kind text not null,
    created_at timestamptz not null,
    -- For a scheduled reminder: the time that it stands for.
    remind_at timestamptz,
    email_outcome text not null default 'pending',
    email_at timestamptz,
    email_due_at timestamptz default now(),
    email_failure_count integer not null default 0,
    push_outcome text not null default 'pending',
    push_at timestamptz,
    push_due_at timestamptz default now(),
    push_failure_count integer not null default 0,
    primary key (request_id, sequence)
  );
  create index notices_email_outbox on notices (email_due_at) where email_due_at is not null;
  create index notices_push_outbox on notices (push_due_at) where push_due_at is not null;
  create index notices_failed on notices (request_id)
    where email_outcome = 'failed' or push_outcome = 'failed';
  create unique index notices_one_reminder on notices (request_id, remind_at)
    where remind_at is not null;

  create table push_tickets (
    id text primary key,
    request_id uuid not null,
    notice_sequence bigint not null,
    account_id uuid not null references accounts on delete cascade,
    sealed_push_token bytea not null,
    sent_at timestamptz not null,
    check_due_at timestamptz not null
  );
  create index push_tickets_by_due_time on push_tickets (check_due_at);
  create index push_tickets_by_account on push_tickets (account_id);
`;
