export const batchedWrites = `
  -- Lets one statement that writes several tables fail as a whole.
  create function assert_constraint(constraint_name text, is_satisfied boolean) returns void
  language plpgsql as $$
  begin
    if not is_satisfied then
      raise check_violation using constraint = constraint_name;
    end if;
  end
  $$;

  -- The tallies' triggers run once for a statement instead of once for each row.
  drop trigger requests_record_tally_deltas on requests;
  drop function record_tally_deltas, to_tally_delta;

  -- A merge sums the signs of many rows.
  alter table tally_deltas alter column sign type integer;

  -- The trigger's argument is the sign.
  create function record_tally_deltas() returns trigger language plpgsql as $$
  begin
    insert into tally_deltas
    select tg_argv[0]::integer, election_id, modality, status, country, queue, reason_codes,
      submitted_at, decided_at
    from changed_requests;
    return null;
  end
  $$;

  create trigger requests_tally_inserted after insert on requests
    referencing new table as changed_requests execute function record_tally_deltas('1');
  create trigger requests_tally_old_rows after update on requests
    referencing old table as changed_requests execute function record_tally_deltas('-1');
  create trigger requests_tally_new_rows after update on requests
    referencing new table as changed_requests execute function record_tally_deltas('1');
`;
