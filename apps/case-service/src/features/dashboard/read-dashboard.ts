import type { Dashboard } from '@voter/contract';
import { DAY_MS, HOUR_MS, isOneOf, modalities, reasonCodes, statuses } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { refuse, type Refusal } from '../../infra/refusal';
import { listTallies, type Dimension, type Tally } from './tally-store';

const BUCKET_MIN_DAYS = [0, 1, 3, 7, 14, 30];

interface Duration {
  days: number;
  amount: number;
}

export async function readDashboard(
  { database, elections }: Pick<Collaborators, 'database' | 'elections'>,
  electionId: string,
  now: Date,
): Promise<Dashboard | Refusal> {
  const election = await elections.findElection(electionId);
  if (!election) return refuse('not_found');
  const tallies = await listTallies(database, electionId, election.timeZone);
  const getTallies = (dimension: Dimension): Tally[] =>
    tallies.filter((tally) => tally.dimension === dimension);

  return {
    computedAt: now.toISOString(),
    total: sumAmounts(getTallies('status')),
    byDay: getTallies('submitted_day')
      .map(({ key: date, amount: count }) => ({ date, count }))
      .sort((first, second) => first.date.localeCompare(second.date)),
    byStatus: getTallies('status').flatMap(({ key: status, amount: count }) =>
      isOneOf(statuses, status) ? [{ status, count }] : [],
    ),
    byModality: getTallies('modality').flatMap(({ key: modality, amount: count }) =>
      isOneOf(modalities, modality) ? [{ modality, count }] : [],
    ),
    byCountry: getTallies('country').map(({ key: country, amount: count }) => ({ country, count })),
    byReason: getTallies('reason').flatMap(({ key: reasonCode, amount: count }) =>
      isOneOf(reasonCodes, reasonCode) ? [{ reasonCode, count }] : [],
    ),
    backlog: describeBacklog(getTallies('backlog_hour'), now),
    timeToDecision: describeDecisionTimes(
      getTallies('decision_days'),
      sumAmounts(getTallies('decision_seconds')),
    ),
  };
}

function describeBacklog(byHour: Tally[], now: Date): Dashboard['backlog'] {
  const groups = byHour.map(({ key, amount }) => ({ submittedAt: Number(key) * HOUR_MS, amount }));
  const oldest = Math.min(...groups.map(({ submittedAt }) => submittedAt));
  return {
    count: sumAmounts(groups),
    oldestSubmittedAt: groups.length > 0 ? new Date(oldest).toISOString() : null,
    byAge: buildHistogram(
      groups.map(({ submittedAt, amount }) => ({
        days: Math.max(0, now.getTime() - submittedAt) / DAY_MS,
        amount,
      })),
    ),
  };
}

function describeDecisionTimes(byDays: Tally[], totalSeconds: number): Dashboard['timeToDecision'] {
  const decisionCount = sumAmounts(byDays);
  return {
    meanHours: decisionCount > 0 ? (totalSeconds * 1000) / HOUR_MS / decisionCount : null,
    byDuration: buildHistogram(byDays.map(({ key, amount }) => ({ days: Number(key), amount }))),
  };
}

function buildHistogram(durations: Duration[]): Dashboard['backlog']['byAge'] {
  return BUCKET_MIN_DAYS.map((minDays, index) => {
    const nextMinDays = BUCKET_MIN_DAYS[index + 1] ?? Infinity;
    const inBucket = durations.filter(({ days }) => days >= minDays && days < nextMinDays);
    return { minDays, count: sumAmounts(inBucket) };
  });
}

function sumAmounts(entries: { amount: number }[]): number {
  return entries.reduce((sum, { amount }) => sum + amount, 0);
}
