export const review = `
  create index requests_by_queue on requests (queue, submitted_at, id) where queue is not null;
  create index requests_by_claim on requests (claim_expires_at) where claim_staff_id is not null;
  create index requests_by_deadline on requests (awaited_until) where awaited_until is not null;

  -- These two serve a search without text.
  create index requests_by_status on requests (status, submitted_at, id);
  create index requests_by_country on requests (country, status, submitted_at, id);

  create table case_notes (
    id uuid primary key default gen_random_uuid(),
    request_id uuid not null references requests,
    staff_id uuid not null,
    created_at timestamptz not null,
    sealed_text bytea not null
  );
  create index case_notes_by_request on case_notes (request_id);
`;
