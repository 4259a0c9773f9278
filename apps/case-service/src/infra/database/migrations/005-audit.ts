export const audit = `
  create table audit_entries (
    id bigint generated always as identity primary key,
    at timestamptz(3) not null,
    action text not null,
    actor_type text not null,
    actor_id uuid,
    request_id uuid,
    subject_id text,
    chain_position bigint,
    chain_hash bytea
  );
  create index audit_entries_by_request on audit_entries (request_id, id)
    where request_id is not null;
  create index audit_entries_by_actor on audit_entries (actor_id, id) where actor_id is not null;
  create index audit_entries_unchained on audit_entries (id) where chain_position is null;
  create unique index audit_entries_chain on audit_entries (chain_position)
    where chain_position is not null;

  create function refuse_audit_change() returns trigger language plpgsql as $$
  begin
    raise exception 'audit_entries is append-only';
  end $$;

  create trigger audit_entries_append_only
    before delete or truncate
      or update of id, at, action, actor_type, actor_id, request_id, subject_id
    on audit_entries for each statement execute function refuse_audit_change();

  create trigger audit_entries_chained_once
    before update on audit_entries for each row when (old.chain_position is not null)
    execute function refuse_audit_change();
`;
