import type { Locale } from '@voter/rules';

export interface AccountRow {
  id: string;
  auth_user_id: string;
  sealed_email: Buffer;
  sealed_phone: Buffer | null;
  locale: Locale;
  consent_at: Date | null;
  consent_version: string | null;
  push_token_hash: Buffer | null;
  sealed_push_token: Buffer | null;
}

export interface AccountTables {
  accounts: AccountRow;
}
