import type { Collaborators } from './collaborators';
import { auditChaining } from './features/audit/chain-audit-entries';
import { uploadCleanup } from './features/uploads/delete-files';
import { pushReceiptCheck } from './features/notices/check-push-receipts';
import { mailDelivery } from './features/notices/deliver-mail';
import { pushDelivery } from './features/notices/deliver-pushes';
import { reminderScheduling } from './features/notices/reminders';
import { tallyMerge } from './features/dashboard/merge-tallies';
import { overdueHandling } from './features/review/handle-overdue-cases';
import { credentialExpiry } from './features/sign-in/expire-credentials';
import { invitationDelivery } from './features/staff/deliver-invitations';
import { idempotencyKeyExpiry } from './infra/idempotency/write-once';
import type { Sweep } from './infra/jobs/job';
import { keyReload } from './infra/sealing/sealer';

/** `runDueJobs` follows this order, so a sweep comes after those that leave work for it. */
export const sweeps: Sweep<Collaborators>[] = [
  keyReload,
  uploadCleanup,
  idempotencyKeyExpiry,
  credentialExpiry,
  overdueHandling,
  tallyMerge,
  reminderScheduling,
  pushReceiptCheck,
  mailDelivery,
  pushDelivery,
  invitationDelivery,
  auditChaining,
];
