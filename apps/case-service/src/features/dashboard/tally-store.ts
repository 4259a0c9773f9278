import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

/** Far above the writes between two merges. Unbounded, a backlog could time out on every pass. */
const MAX_MERGE_SIZE = 100_000;

export type Dimension =
  | 'status'
  | 'modality'
  | 'country'
  | 'reason'
  | 'submitted_day'
  | 'backlog_hour'
  | 'decision_days'
  | 'decision_seconds';

export interface Tally {
  dimension: Dimension;
  key: string;
  amount: number;
}

/** Includes the deltas that are not merged yet, so every count is exact. */
const currentTallies = sql`(
  select * from tallies
  union all
  select expanded.* from tally_deltas as delta, expand_tally_delta(delta) as expanded
) as current_tallies`;

/** Largest first. Hours of submission are grouped into the days of `timeZone`. */
export async function listTallies(
  database: Database,
  electionId: string,
  timeZone: string,
): Promise<Tally[]> {
  const { rows } = await sql<Tally>`
    select
      replace(dimension, 'submitted_hour', 'submitted_day') as dimension,
      case dimension
        when 'submitted_hour'
        then to_char(to_timestamp(key::bigint * 3600) at time zone ${timeZone}, 'YYYY-MM-DD')
        else key
      end as key,
      sum(amount)::float8 as amount
    from ${currentTallies}
    where election_id = ${electionId} and dimension <> 'queue'
    group by 1, 2 having sum(amount) > 0
    order by 3 desc, 2
  `.execute(database);
  return rows;
}

/** Counts the cases of every election in each queue, claimed ones included. */
export async function sumQueueTallies(database: Database): Promise<Map<string, number>> {
  const { rows } = await sql<Pick<Tally, 'key' | 'amount'>>`
    select key, sum(amount)::float8 as amount from ${currentTallies}
    where dimension = 'queue' group by key
  `.execute(database);
  return new Map(rows.map(({ key, amount }) => [key, amount]));
}

/** Does nothing while another process is merging, because two merges could deadlock. */
export async function mergeTallyDeltas(database: Database): Promise<void> {
  // Expanding is the costly step, so the undecided requests of one minute are summed before it.
  await sql`
    with deleted as (
      delete from tally_deltas
      where (select pg_try_advisory_xact_lock(hashtext('merge-tally-deltas')))
        and ctid = any(array(select ctid from tally_deltas limit ${sql.lit(MAX_MERGE_SIZE)}))
      returning *
    ), merged as (
      select (
        sum(sign), election_id, modality, status, country, queue, reason_codes, min(submitted_at),
        decided_at
      )::tally_deltas as delta
      from deleted
      group by election_id, modality, status, country, queue, reason_codes, decided_at,
        decided_at - submitted_at, date_trunc('minute', submitted_at)
    )
    insert into tallies
    select election_id, dimension, key, sum(amount) from merged, expand_tally_delta(delta)
    group by election_id, dimension, key having sum(amount) <> 0
    on conflict (dimension, election_id, key) do update set amount = tallies.amount + excluded.amount
  `.execute(database);
}
