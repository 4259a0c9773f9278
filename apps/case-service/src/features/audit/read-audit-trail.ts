import type { ResponseOf } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { Call } from '../../infra/http/principal';
import { listStaffMembers } from '../staff/staff-store';
import { recordAudit } from './audit-store';
import { listAuditEntries, type AuditFilter } from './audit-trail-store';

const PAGE_SIZE = 50;

export async function readAuditTrail(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  filter: AuditFilter,
): Promise<ResponseOf<'GET /review/audit'>> {
  const entries = await listAuditEntries(database, filter, PAGE_SIZE + 1);
  await recordAudit(database, call, {
    action: 'audit_read',
    requestId: filter.requestId,
    subjectId: filter.actorId,
  });

  const page = entries.slice(0, PAGE_SIZE);
  const actorIds = page.flatMap(({ actorId }) => actorId ?? []);
  const staff = await listStaffMembers(database, sealer, actorIds);
  return {
    items: page.map((entry) => ({
      ...entry,
      actorName: staff.find(({ id }) => id === entry.actorId)?.name ?? null,
    })),
    nextCursor: entries.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null,
  };
}
