import type { Modality, Queue, ReasonCode, Status } from '@voter/rules';

export interface RequestRow {
  id: string;
  folio: string;
  account_id: string;
  election_id: string;
  active_election_id: string | null;
  modality: Modality;
  status: Status;
  country: string;
  version: number;
  submitted_at: Date;
  updated_at: Date;
  decided_at: Date | null;
  queue: Queue | null;
  awaited_until: Date | null;
  reason_codes: ReasonCode[];
  claim_staff_id: string | null;
  claim_expires_at: Date | null;
  voter_key_hash: Buffer | null;
  population_code_hash: Buffer | null;
  email_hash: Buffer | null;
  name_hash: Buffer | null;
  sealed: Buffer | null;
}

export interface RequestTables {
  requests: RequestRow;
}
