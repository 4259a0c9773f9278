import type { AccountTables } from './accounts';
import type { AuditTables } from './audit';
import type { ElectionTables } from './elections';
import type { FoundationTables } from './foundation';
import type { RequestTables } from './requests';

export type Tables = FoundationTables &
  ElectionTables &
  AccountTables &
  RequestTables &
  AuditTables;
