export const lists = `
  create table list_exports (
    election_id uuid not null,
    modality text not null,
    number integer not null,
    since integer,
    staff_id uuid not null,
    created_at timestamptz not null,
    row_count integer,
    primary key (election_id, modality, number)
  );

  -- One row for each request that was ever accepted. Each number is that of the first export
  -- made after the event.
  create table list_entries (
    election_id uuid not null,
    modality text not null,
    request_id uuid not null,
    added_in integer not null,
    changed_in integer not null,
    primary key (election_id, modality, request_id)
  );
`;
