import { HOUR_MS, listReminderTimes, MINUTE_MS, REMINDER_HOURS } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Sweep } from '../../infra/jobs/job';
import { insertReminders } from './notice-store';
import type { DueNotice } from './outbox-store';

/** Works from each request's current deadline, so an extension or an answer needs no rescheduling. */
export const reminderScheduling: Sweep<Pick<Collaborators, 'clock' | 'database'>> = {
  name: 'schedule-reminders',
  intervalMs: MINUTE_MS,
  async run({ clock, database }) {
    const now = clock.now();
    const leadTimes = REMINDER_HOURS.map((hours) => hours * HOUR_MS);
    for (const [index, leadMs] of leadTimes.entries()) {
      await insertReminders(database, now, { leadMs, nextLeadMs: leadTimes[index + 1] ?? 0 });
    }
  },
};

/** True for a reminder whose deadline was met, moved or missed while it waited in the outbox. */
export function isObsoleteReminder({ kind, remindAt, answerDueAt }: DueNotice, now: Date): boolean {
  if (kind !== 'reminder') return false;
  if (!answerDueAt || answerDueAt <= now) return true;
  // A reminder that a reviewer sent again has no scheduled time.
  if (!remindAt) return false;
  return !listReminderTimes(answerDueAt.toISOString()).some(
    (time) => time.getTime() === remindAt.getTime(),
  );
}
