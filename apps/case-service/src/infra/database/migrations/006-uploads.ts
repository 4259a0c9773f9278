export const uploads = `
  -- No index includes is_attached, and pages keep spare room, so attaching updates a row in place.
  create table uploads (
    id uuid primary key,
    account_id uuid not null,
    request_id uuid not null,
    kind text not null,
    format text not null,
    byte_count integer not null,
    fingerprint bytea not null,
    warnings text[] not null,
    idempotency_hash bytea,
    uploaded_at timestamptz not null,
    -- Null once the clean-up has found the upload attached.
    cleanup_due_at timestamptz,
    is_attached boolean not null default false,
    unique (account_id, idempotency_hash)
  ) with (fillfactor = 80);
  create index uploads_by_request on uploads (request_id);
  create index uploads_by_fingerprint on uploads (fingerprint);
  create index uploads_by_cleanup_time on uploads (cleanup_due_at) where cleanup_due_at is not null;

  -- Every file in the media store has a row either here or in uploads, even after a crash.
  create table file_deletions (
    media_id uuid primary key,
    due_at timestamptz not null default now()
  );
  create index file_deletions_by_due_time on file_deletions (due_at);

  create table card_readings (
    front_image_id uuid not null references uploads on delete cascade,
    back_image_id uuid not null references uploads on delete cascade,
    sealed_reading bytea not null,
    read_at timestamptz not null,
    primary key (front_image_id, back_image_id)
  );
  create index card_readings_by_back_image on card_readings (back_image_id);
`;
