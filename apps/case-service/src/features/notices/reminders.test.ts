import { DAY_MS, formatInstant, HOUR_MS } from '@voter/rules';
import { expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

async function createObservedCase() {
  const { applicant, takeAction } = await createClaimedCase(service);
  const { id, version, observations } = await takeAction('observations', {
    observations: [{ target: 'signature', reasonCode: 'signature_differs' }],
  });
  await service.runDueJobs();
  const replies = [{ observationId: observations[0].id, reply: 'Mi firma cambió.' }];
  return {
    takeAction,
    dueAt: observations[0].dueAt,
    sendAnswer: () =>
      applicant.call('POST /requests/:id/responses', {
        params: { id },
        body: { version, changes: {}, replies },
      }),
    listReminders: () =>
      service.mail.messages.filter(
        ({ to, subject }) => to === applicant.email && subject.startsWith('Recordatorio'),
      ),
  };
}

async function runJobsBefore(dueAt, hours) {
  service.clock.moveTo(new Date(Date.parse(dueAt) - hours * HOUR_MS));
  await service.runDueJobs();
}

test('one reminder goes out 72 hours before the deadline, and one 24 hours before', async () => {
  const { dueAt, listReminders } = await createObservedCase();
  const countsByHoursLeft = {};

  for (const hours of [73, 72, 25, 24, 1]) {
    await runJobsBefore(dueAt, hours);
    countsByHoursLeft[hours] = listReminders().length;
  }

  expect(countsByHoursLeft).toEqual({ 73: 0, 72: 1, 25: 1, 24: 2, 1: 2 });
});

test('a reminder names the defect and the deadline', async () => {
  const { dueAt, listReminders } = await createObservedCase();
  await runJobsBefore(dueAt, 72);

  const [{ text }] = listReminders();

  expect(text).toContain('La firma no coincide');
  expect(text).toContain(formatInstant(dueAt, 'es', 'America/Mexico_City'));
});

test('reminders follow an extension', async () => {
  const { dueAt, listReminders, takeAction } = await createObservedCase();
  await runJobsBefore(dueAt, 72);
  const extendedDueAt = new Date(Date.parse(dueAt) + 7 * DAY_MS).toISOString();
  await takeAction('extend', { dueAt: extendedDueAt }, await service.createStaff('supervisor'));

  await runJobsBefore(dueAt, 24);
  expect(listReminders()).toHaveLength(1);
  await runJobsBefore(extendedDueAt, 72);
  expect(listReminders()).toHaveLength(2);
});

test('no reminder follows an answer', async () => {
  const { dueAt, listReminders, sendAnswer } = await createObservedCase();
  await sendAnswer();
  await runJobsBefore(dueAt, 72);

  expect(listReminders()).toEqual([]);
});

test('a reminder that an outage held back is dropped once the applicant has answered', async () => {
  const { dueAt, listReminders, sendAnswer } = await createObservedCase();
  await service.mail.stop();
  await runJobsBefore(dueAt, 72).finally(service.mail.restart);
  await sendAnswer();
  await service.runDueJobs();

  expect(listReminders()).toEqual([]);
});
