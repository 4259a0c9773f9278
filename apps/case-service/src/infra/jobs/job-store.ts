import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Job, JobPayload } from './job';

/** With graphile-worker's backoff, about three weeks of retries. */
const MAX_ATTEMPTS = 100;
const RELEASE_BATCH_SIZE = 1000;

/**
 * Records a job in the caller's transaction, to run once the service's clock reaches `dueAt`, or
 * at once. It goes through an outbox because graphile-worker follows the database's clock, and its
 * NOTIFY makes transactions commit one at a time.
 */
export async function enqueueJob<Payload extends JobPayload>(
  transaction: Database,
  job: Job<never, Payload>,
  payload: Payload,
  dueAt?: Date,
): Promise<void> {
  await transaction
    .insertInto('job_outbox')
    .values({ name: job.name, payload: JSON.stringify(payload), due_at: dueAt })
    .execute();
}

/** Moves a batch of due jobs from the outbox to the queue. */
export async function releaseDueJobs(database: Database, now: Date): Promise<void> {
  await sql`
    with due as (
      delete from job_outbox
      where id = any(array(
        select id from job_outbox where due_at <= ${now}
        order by due_at limit ${sql.lit(RELEASE_BATCH_SIZE)} for update skip locked
      ))
      returning (name, payload, null, null, ${sql.lit(MAX_ATTEMPTS)}, null, null, null)
        ::graphile_worker.job_spec as spec
    ), batch as (
      select array_agg(spec) as specs from due having count(*) > 0
    )
    select count(*) from batch, graphile_worker.add_jobs(specs)
  `.execute(database);
}

/** Frees the jobs of a killed process, which graphile-worker would leave locked for four hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '1 minute'
    having count(*) > 0
  `.execute(database);
}

/** Ends the backoff of every failed job. */
export async function retryFailedJobs(database: Database): Promise<void> {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at > now()), run_at => now()
    )
  `.execute(database);
}

/** Counts the jobs that are running or could run at `now`. */
export async function countDueJobs(database: Database, now: Date): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select (select count(*) from job_outbox where due_at <= ${now}) + count(*) as count
    from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)
  `.execute(database);
  return Number(rows[0]?.count);
}
