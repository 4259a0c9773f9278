import { canResendNotice } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { lockRequest } from '../requests/request-store';
import { insertNotice, listNotices } from './notice-store';

/** Adds a new notice of the same kind, so that the first one's outcome stays on record. */
export function resendNotice(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  requestId: string,
  noticeId: string,
): Promise<Refusal | null> {
  return writeOnce(database, call.idempotencyKey, async (transaction) => {
    const request = await lockRequest(transaction, sealer, requestId);
    const notice = (await listNotices(transaction, requestId)).find(({ id }) => id === noticeId);
    if (!request || !notice) return refuse('not_found');
    if (!canResendNotice(notice.kind, request)) return refuse('wrong_status');
    await insertNotice(transaction, { requestId, kind: notice.kind, createdAt: call.now });
    await recordAudit(transaction, call, {
      action: 'notice_resent',
      requestId,
      subjectId: noticeId,
    });
    return null;
  });
}
