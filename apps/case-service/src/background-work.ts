import type { Collaborators } from './collaborators';
import { idempotencyKeyExpiry } from './infra/idempotency/write-once';
import type { Job, Sweep } from './infra/jobs/job';
import { keyReload } from './infra/sealing/sealer';

export const jobs: Job<Collaborators, never>[] = [];

/** `runDueJobs` follows this order, so a sweep comes after those that leave work for it. */
export const sweeps: Sweep<Collaborators>[] = [keyReload, idempotencyKeyExpiry];
