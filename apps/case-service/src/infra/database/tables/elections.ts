import type { Election } from '@voter/contract';
import type { Generated, JSONColumnType } from 'kysely';

export interface ElectionTables {
  elections: {
    id: string;
    definition: JSONColumnType<Omit<Election, 'id'>>;
    is_current: Generated<boolean>;
    created_at: Generated<Date>;
  };
}
