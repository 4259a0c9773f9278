import { idSchema } from '@voter/contract';

/** A case's position in the order of receipt. */
interface Position {
  submittedAt: Date;
  id: string;
}

export interface PageQuery {
  /** The last case of the previous page; null for the first page. */
  position: Position | null;
  limit: number;
}

export function formatCursor({ submittedAt, id }: { submittedAt: string; id: string }): string {
  return `${Date.parse(submittedAt)}_${id}`;
}

/** Gives null for text that `formatCursor` did not write. */
export function parseCursor(cursor: string): Position | null {
  const [milliseconds = '', id = ''] = cursor.split('_');
  const isValid = /^\d{1,13}$/.test(milliseconds) && idSchema.safeParse(id).success;
  return isValid ? { submittedAt: new Date(Number(milliseconds)), id } : null;
}
