export const uploadCounters = `
  -- Each upload increments its account's row, so one statement can tell how many followed a read.
  create table upload_counters (
    account_id uuid primary key references accounts on delete cascade,
    lifetime_count integer not null
  ) with (fillfactor = 70);
`;
