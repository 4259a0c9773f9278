import type { DocumentKind, FileFormat, PhotoWarningCode } from '@voter/rules';
import type { Generated } from 'kysely';

export interface UploadTables {
  uploads: {
    id: string;
    account_id: string;
    request_id: string;
    kind: DocumentKind;
    format: FileFormat;
    byte_count: number;
    fingerprint: Buffer;
    warnings: PhotoWarningCode[];
    idempotency_hash: Buffer | null;
    uploaded_at: Date;
    cleanup_due_at: Date | null;
    is_attached: Generated<boolean>;
  };
  upload_counters: {
    account_id: string;
    lifetime_count: number;
  };
  file_deletions: {
    media_id: string;
    due_at: Generated<Date>;
  };
  card_readings: {
    front_image_id: string;
    back_image_id: string;
    sealed_reading: Buffer;
    read_at: Date;
  };
}
