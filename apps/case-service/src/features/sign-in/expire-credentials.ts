import { MINUTE_MS } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { deleteFullBuckets } from '../../infra/credentials/attempt-limit-store';
import type { Sweep } from '../../infra/jobs/job';
import { deleteIdleSessions } from '../staff/session-store';
import { deleteExpiredAttempts } from './attempt-store';
import { deleteExpiredRecords } from './provider/oidc-store';

export const credentialExpiry: Sweep<Pick<Collaborators, 'database'>> = {
  name: 'expire-credentials',
  intervalMs: 10 * MINUTE_MS,
  async run({ database }) {
    const now = new Date();
    await deleteExpiredAttempts(database, now);
    await deleteExpiredRecords(database, now);
    await deleteIdleSessions(database, now);
    await deleteFullBuckets(database, now);
  },
};
