import type { AccountTables } from './accounts';
import type { AuditTables } from './audit';
import type { ElectionTables } from './elections';
import type { FoundationTables } from './foundation';
import type { NoticeTables } from './notices';
import type { RequestTables } from './requests';
import type { ReviewTables } from './review';
import type { SignInTables } from './sign-in';
import type { StaffTables } from './staff';
import type { UploadTables } from './uploads';

export type Tables = FoundationTables &
  ElectionTables &
  AccountTables &
  RequestTables &
  ReviewTables &
  SignInTables &
  StaffTables &
  NoticeTables &
  UploadTables &
  AuditTables;
