import { Readable } from 'node:stream';
import type { OutputOf } from '@voter/contract';
import type { FieldValue } from '@voter/rules';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Collaborators } from '../../collaborators';
import { runTransaction } from '../../infra/database/transaction';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import type { StaffCall } from '../review/staff-call';
import { getListCells, getListColumns, isListed } from './list-row';
import {
  insertExport,
  readListEntries,
  saveRowCount,
  type ListEntry,
  type StoredExport,
} from './list-store';

// Every cell is quoted because Excel splits unquoted cells at semicolons in some locales.
const CSV_OPTIONS: Options = { escape_formulas: true, quoted: true, record_delimiter: 'windows' };

type ListCollaborators = Pick<Collaborators, 'database' | 'elections' | 'sealer'>;

export async function exportList(
  collaborators: ListCollaborators,
  call: StaffCall,
  electionId: string,
  { modality, since }: OutputOf<'GET /review/elections/:id/accepted.csv', 'query'>,
): Promise<{ number: number; csv: Readable } | Refusal> {
  const { database, elections } = collaborators;
  if (!(await elections.findElection(electionId))) return refuse('not_found');

  const listExport = await runTransaction(database, async (transaction) => {
    const inserted = await insertExport(transaction, {
      electionId,
      modality,
      since: since ?? null,
      staffId: call.actor.staffId,
      createdAt: call.now,
    });
    if (since && since >= inserted.number) {
      return refuse('invalid', { errors: [{ path: 'since', code: 'invalid_choice' }] });
    }
    await recordAudit(transaction, call, { action: 'list_exported', subjectId: electionId });
    return inserted;
  });
  if (isRefusal(listExport)) return listExport;

  const csv = Readable.from(generateCsv(collaborators, listExport), { objectMode: false });
  return { number: listExport.number, csv };
}

async function* generateCsv(
  { database, sealer }: ListCollaborators,
  listExport: StoredExport,
): AsyncGenerator<string> {
  const { modality, since } = listExport;
  const header = [...getListColumns(modality), ...(since ? ['change'] : [])];
  // Without the byte order mark, Excel misreads accents.
  yield stringify([header], { ...CSV_OPTIONS, bom: true });

  let rowCount = 0;
  for await (const entries of readListEntries(database, sealer, listExport)) {
    const rows = entries.flatMap((entry) => buildRows(entry, since));
    rowCount += rows.length;
    yield stringify(rows, CSV_OPTIONS);
  }
  await saveRowCount(database, listExport, rowCount);
}

/** Gives one row, or none for a request that was in neither export. */
function buildRows({ request, addedIn }: ListEntry, since: number | null): FieldValue[][] {
  const cells = getListCells(request);
  if (since === null) return isListed(request) ? [cells] : [];

  const wasListed = addedIn <= since;
  if (isListed(request)) return [[...cells, wasListed ? 'changed' : 'added']];
  return wasListed ? [[...cells, 'removed']] : [];
}
