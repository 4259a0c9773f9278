import type { Locale, StaffRole } from '@voter/rules';
import type { Generated } from 'kysely';

export interface StaffTables {
  staff: {
    id: string;
    role: StaffRole;
    locale: Locale;
    is_disabled: Generated<boolean>;
    sealed_profile: Buffer;
    created_at: Generated<Date>;
  };
  staff_credentials: {
    staff_id: string;
    email_hash: Buffer;
    sealed_secrets: Buffer;
    used_code_step: Generated<number>;
    invitation_hash: Buffer | null;
    invitation_due_at: Date | null;
  };
  staff_sessions: {
    id: string;
    staff_id: string;
    idle_expires_at: Date;
  };
}
