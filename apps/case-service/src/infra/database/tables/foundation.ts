import type { ColumnType, Generated } from 'kysely';

export interface FoundationTables {
  working_keys: {
    purpose: string;
    generation: number;
    secret_key_id: string;
    wrapped_key: Buffer;
  };
  idempotency_keys: {
    hash: Buffer;
    result: ColumnType<unknown, never, string>;
    created_at: Generated<Date>;
  };
}
