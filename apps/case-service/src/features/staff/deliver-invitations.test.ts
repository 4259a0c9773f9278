import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { createEmail } from '../../../../../test/support/sign-in';
import { leaseDueInvitation, releaseInvitation } from './invitation-outbox-store';

const service = useTestService();

async function inviteMember() {
  const admin = await service.createStaff('admin');
  const invitee = { name: 'Ana', email: createEmail(), role: 'reviewer' };
  const { id } = (await admin.call('POST /admin/staff', { body: invitee })).body;
  return {
    resetMember: () => admin.call('POST /admin/staff/:id/reset', { params: { id } }),
    listMessages: () => service.mail.messages.filter(({ to }) => to === invitee.email),
  };
}

test('two instances e-mail an invitation once', async () => {
  const otherInstance = await service.startInstance();
  const { listMessages } = await inviteMember();

  await Promise.all([service.runDueJobs(), otherInstance.runDueJobs()]);

  expect(listMessages()).toHaveLength(1);
});

test('an invitation issued while the previous one is being sent is also e-mailed', async () => {
  const { listMessages, resetMember } = await inviteMember();
  const previousInvitation = await leaseDueInvitation(service.database);

  await resetMember();
  await releaseInvitation(service.database, previousInvitation, { isSettled: true });
  await service.runDueJobs();

  expect(listMessages()).toHaveLength(1);
});
