import type { Modality } from '@voter/rules';
import type { Generated } from 'kysely';

export interface ReviewTables {
  case_notes: {
    id: Generated<string>;
    request_id: string;
    staff_id: string;
    created_at: Date;
    sealed_text: Buffer;
  };
  case_reservations: {
    staff_id: string;
    request_id: string;
    expires_at: Date;
  };
  list_exports: {
    election_id: string;
    modality: Modality;
    number: number;
    since: number | null;
    staff_id: string;
    created_at: Date;
    row_count: number | null;
  };
  list_entries: {
    election_id: string;
    modality: Modality;
    request_id: string;
    added_in: number;
    changed_in: number;
  };
}
