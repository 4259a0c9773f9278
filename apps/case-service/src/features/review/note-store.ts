import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';

interface StoredNote {
  id: string;
  staffId: string;
  createdAt: Date;
  text: string;
}

export async function insertNote(
  transaction: Database,
  sealer: Sealer,
  requestId: string,
  note: Omit<StoredNote, 'id'>,
): Promise<void> {
  await transaction
    .insertInto('case_notes')
    .values({
      request_id: requestId,
      staff_id: note.staffId,
      created_at: note.createdAt,
      sealed_text: sealer.sealJson(getSealingContext(requestId), note.text),
    })
    .execute();
}

/** Oldest first. */
export async function listNotes(
  database: Database,
  sealer: Sealer,
  requestId: string,
): Promise<StoredNote[]> {
  const rows = await database
    .selectFrom('case_notes')
    .select(['id', 'staff_id as staffId', 'created_at as createdAt', 'sealed_text as sealedText'])
    .where('request_id', '=', requestId)
    .orderBy('created_at')
    .execute();
  return Promise.all(
    rows.map(async ({ sealedText, ...note }) => ({
      ...note,
      text: await sealer.openJson<string>(getSealingContext(requestId), sealedText),
    })),
  );
}

function getSealingContext(requestId: string): string {
  return `case-note:${requestId}`;
}
