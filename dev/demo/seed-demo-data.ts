import type { Mailer } from '../../apps/case-service/src/infra/mail/mailer';
import { startStandInService, type StandInServiceOptions } from '../stand-in-service';
import { planDemoCases, type DemoCase } from './cases';
import { seedCases } from './seed-cases';
import { seedElection } from './seed-election';
import { hasDemoCredentials, saveDemoCredentials } from './seed-staff';

/**
 * Seeds the election on every start, and the cases and staff once for each database. It runs its
 * own instance of the service, whose clock goes back weeks without affecting any other caller.
 */
export async function seedDemoData(
  options: StandInServiceOptions,
  onSeedCases?: () => void,
): Promise<void> {
  const cases = planDemoCases(new Date());
  const service = await startStandInService({ ...options, mailer: createHistoryMailer(cases) });
  try {
    const election = await seedElection(service.collaborators);
    // The credentials are saved last, so their absence marks a new or interrupted seeding.
    if (await hasDemoCredentials(service.collaborators)) return;
    onSeedCases?.();
    await seedCases(service, election, cases);
    await service.jobRunner.runDueJobs();
    await saveDemoCredentials(service.collaborators);
  } finally {
    await service.stop();
  }
}

/** Keeps past notices out of the caught mail, and refuses those to a bouncing address. */
function createHistoryMailer(cases: DemoCase[]): Mailer {
  const bouncingAddresses = cases
    .filter(({ isMailRefused }) => isMailRefused)
    .map(({ person }) => person.email);
  return {
    sendMail: (to) => Promise.resolve(bouncingAddresses.includes(to) ? 'refused' : 'sent'),
    close: () => undefined,
  };
}
