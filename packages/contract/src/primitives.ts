import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '@voter/rules';
import { z } from 'zod';

/** Any UUID, lower-cased because some platforms print them in capitals. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** In the two excluded years, an offset can give a UTC instant that has no four-digit year. */
export const instantSchema = z.iso.datetime({ offset: true }).regex(/^(?!0000|9999)/);
export const dateSchema = z.iso.date();
export const versionSchema = z.int32().nonnegative();
export const countSchema = z.int().nonnegative();

/** Bounds text before it is tidied. The rules apply each field's own limit, with its own error. */
export const typedTextSchema = z.string().max(5 * MAX_TEXT_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const labelSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);

export const emptySchema = z.object({});

/** An opaque position in a list, taken from the previous page's `nextCursor`. */
export const cursorSchema = z.string().max(100);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: cursorSchema.nullable() });
}
