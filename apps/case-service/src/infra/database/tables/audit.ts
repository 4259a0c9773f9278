import type { AuditAction, AuditEntry } from '@voter/contract';
import type { Generated } from 'kysely';

export interface AuditTables {
  audit_entries: {
    id: Generated<string>;
    at: Date;
    action: AuditAction;
    actor_type: AuditEntry['actorType'];
    actor_id: string | null;
    request_id: string | null;
    subject_id: string | null;
    chain_position: string | null;
    chain_hash: Buffer | null;
  };
}
