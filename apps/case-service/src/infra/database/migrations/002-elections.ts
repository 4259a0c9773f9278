export const elections = `
  create table elections (
    id uuid primary key,
    definition json not null,
    is_current boolean not null default false,
    created_at timestamptz not null default now()
  );
  create unique index elections_one_current on elections (is_current) where is_current;
`;
