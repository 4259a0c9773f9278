import type { Election } from '@voter/contract';
import { mailDelivery } from '../../apps/case-service/src/features/notices/deliver-mail';
import type { StandInService } from '../stand-in-service';
import { issueToken } from '../stand-ins/token-issuer';
import { CASE_ACTIONS, type CaseContext } from './case-actions';
import type { DemoCase } from './cases';
import { createDemoClient } from './demo-client';
import { issueDemoStaffToken } from './seed-staff';

/** Takes the unfinished steps of `cases` through the service's routes, each at its planned time. */
export async function seedCases(
  service: StandInService,
  election: Election,
  cases: DemoCase[],
): Promise<void> {
  const seededAt = new Date();
  const pendingSteps = [];
  for (const demoCase of cases) {
    const context = { demoCase, election, seededAt, ...(await createClients(service, demoCase)) };
    const [request] = await context.applicant.call('GET /requests');
    const steps = demoCase.steps.slice(request?.statusEvents.length ?? 0);
    pendingSteps.push(...steps.map((step) => ({ ...step, context })));
  }
  pendingSteps.sort((first, second) => first.at.getTime() - second.at.getTime());

  for (const { action, at, context } of pendingSteps) {
    service.clock.moveTo(at);
    await CASE_ACTIONS[action](context);
    // Not every job: on a resumed run, the overdue job could reject a case that has steps left.
    await mailDelivery.run(service.collaborators, new AbortController().signal, () => false);
  }
  service.clock.moveTo(null);
}

async function createClients(
  { url, collaborators }: StandInService,
  { seed, person, reviewerRole }: DemoCase,
): Promise<Pick<CaseContext, 'applicant' | 'reviewer'>> {
  const identity = { sub: `demo-applicant-${seed}`, email: person.email };
  return {
    applicant: createDemoClient(url, await issueToken(collaborators, identity)),
    reviewer: createDemoClient(url, await issueDemoStaffToken(collaborators, reviewerRole)),
  };
}
