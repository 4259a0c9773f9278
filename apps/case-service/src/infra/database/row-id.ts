import { v7 as createUuidV7 } from 'uuid';

/**
 * Gives a UUID that starts with the time. The rows of current applicants then share index pages,
 * which stay in PostgreSQL's cache however large the table grows.
 */
export function createRowId(): string {
  return createUuidV7();
}
