export const requests = `
  -- A request outlives its account, so account_id is not a foreign key. Nor is election_id:
  -- every submission would lock the same election row.
  create table requests (
    id uuid primary key,
    folio text collate "C" not null constraint requests_unique_folio unique,
    account_id uuid constraint requests_have_account check (account_id is not null),
    election_id uuid not null,
    -- Null once the request is rejected or cancelled.
    active_election_id uuid,
    modality text not null,
    status text not null,
    country text not null,
    version integer not null,
    submitted_at timestamptz not null,
    updated_at timestamptz not null,
    decided_at timestamptz,
    queue text,
    awaited_until timestamptz,
    reason_codes text[] not null,
    claim_staff_id uuid,
    claim_expires_at timestamptz,
    -- These five are null after the election's retention date.
    voter_key_hash bytea,
    population_code_hash bytea,
    email_hash bytea,
    name_hash bytea,
    sealed bytea,
    constraint requests_one_active unique (account_id, active_election_id)
  ) with (toast_tuple_target = 8160);

  -- Ciphertext does not compress. With the target above, it stays in the row up to a full page.
  alter table requests alter column sealed set storage external;

  create unique index requests_one_accepted on requests (election_id, voter_key_hash)
    where status = 'accepted';
  create index requests_by_voter_key on requests (voter_key_hash);
  create index requests_by_population_code on requests (population_code_hash);
  create index requests_by_email on requests (email_hash);
  create index requests_by_name on requests (name_hash);
`;
