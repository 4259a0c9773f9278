import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ElectionDefinition } from '@voter/contract';
import type { StaffRole } from '@voter/rules';
import { saveElection } from '../../../apps/case-service/src/features/elections/save-election';
import { createSystemCall } from '../../../apps/case-service/src/infra/http/principal';
import { createThrowawayDatabase } from '../../../dev/database';
import { seedElection } from '../../../dev/demo/seed-election';
import type { InstanceOptions } from '../../../dev/listen-with-stand-ins';
import { startStandInService } from '../../../dev/stand-in-service';
import { throwIfRefused } from '../../../dev/throw-if-refused';
import { createApplicant } from '../applicant';
import { createCaller } from '../caller';
import { createStaff } from '../staff-member';
import { appDirectory, backOfficeDirectory } from './directories';

/** The tray polls the app's own origin, so that tests run under the production security policy. */
export const TRAY_BASE_PATH = '/dev-console';

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the service with both front ends, its own database, an open election and running jobs. */
export async function startStack(options: InstanceOptions = {}) {
  const database = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'voter-media-'));
  const service = await startStandInService({
    ...options,
    databaseUrl: database.url,
    mediaDirectory,
    settings: { appDirectory, backOfficeDirectory, ...options.settings },
    beforeListen(instance) {
      instance.http.get(`${TRAY_BASE_PATH}/push`, () => service.push.messages);
      options.beforeListen?.(instance);
    },
  });
  service.jobRunner.start();

  const stack = {
    ...service,
    election: await seedElection(service.collaborators),
    call: createCaller(service.url),
    createApplicant: (applicantOptions = {}) => createApplicant(stack, applicantOptions),
    createStaff: (role?: StaffRole) => createStaff(stack, role),

    /** `changes.windows` is merged with the other modalities' windows. */
    async changeElection(changes: Partial<ElectionDefinition>) {
      const { id, isCurrent, ...definition } = stack.election;
      const windows = { ...definition.windows, ...changes.windows };
      const changed = { ...definition, ...changes, windows };
      const call = createSystemCall(service.clock.now());
      stack.election = throwIfRefused(await saveElection(service.collaborators, call, id, changed));
    },

    async stop() {
      await service.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  return stack;
}
