export const reservations = `
  -- The case that each reviewer will claim next.
  create table case_reservations (
    staff_id uuid primary key,
    request_id uuid not null,
    expires_at timestamptz not null
  );
  create index case_reservations_by_request on case_reservations (request_id);
`;
