export const tallies = `
  -- Running counts, so that the dashboard and the queue counts never scan the requests.
  create table tallies (
    election_id uuid not null,
    dimension text not null,
    key text not null,
    amount bigint not null,
    primary key (dimension, election_id, key)
  ) with (fillfactor = 70);

  -- A write appends here and a sweep merges the rows into tallies, so writes share no row lock.
  create table tally_deltas (
    sign smallint not null,
    election_id uuid not null,
    modality text not null,
    status text not null,
    country text not null,
    queue text,
    reason_codes text[] not null,
    submitted_at timestamptz not null,
    decided_at timestamptz
  );

  create function to_tally_delta(sign integer, request requests) returns tally_deltas
  language sql immutable as $$
    select sign::smallint, request.election_id, request.modality, request.status, request.country,
      request.queue, request.reason_codes, request.submitted_at, request.decided_at
  $$;

  create function record_tally_deltas() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' then
      insert into tally_deltas select * from to_tally_delta(-1, old);
    end if;
    insert into tally_deltas select * from to_tally_delta(1, new);
    return null;
  end
  $$;

  create trigger requests_record_tally_deltas after insert or update on requests
    for each row execute function record_tally_deltas();

  -- An hour is written as the number of hours since 1970.
  create function expand_tally_delta(delta tally_deltas) returns setof tallies
  language sql stable as $$
    select delta.election_id, dimension, key, (delta.sign * amount)::bigint
    from (
      select floor(extract(epoch from delta.submitted_at) / 3600)::text as hour,
        floor(extract(epoch from delta.decided_at - delta.submitted_at)) as seconds
    ) as times, lateral (
      values
        ('status', delta.status, 1),
        ('modality', delta.modality, 1),
        ('country', delta.country, 1),
        ('queue', delta.queue, 1),
        ('submitted_hour', hour, 1),
        ('backlog_hour', case when delta.queue is not null and seconds is null then hour end, 1),
        ('decision_days', floor(seconds / 86400)::text, 1),
        ('decision_seconds', 'total', seconds)
      union all
      select 'reason', unnest(delta.reason_codes), 1
    ) as entries (dimension, key, amount)
    where key is not null and amount is not null
  $$;
`;
