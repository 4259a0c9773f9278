export const uploadTotals = `
  -- Incremented by each upload, so that one statement can count those recorded since an earlier read.
  alter table accounts add column upload_total integer not null default 0;
`;
