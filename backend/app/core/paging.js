/** Lists and their cursors. A cursor is the last row's sort key, as opaque text. */
import * as z from 'zod';

export const wholeList = (data) => ({ data, next_cursor: null });

export const encodeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position in a cursor, or undefined when the text is no cursor of this shape. */
export function decodeCursor(text, shape) {
  try {
    return shape.parse(JSON.parse(Buffer.from(text, 'base64url')));
  } catch {
    return undefined;
  }
}

/** The `limit` and `cursor` of a paged route's query. */
export const pageFields = (cursorShape) => ({
  limit: z.coerce
    .number('Limit must be a whole number from 1 to 500.')
    .int()
    .min(1)
    .max(500)
    .default(100),
  cursor: z
    .string('Cursor must be text.')
    .transform((text) => decodeCursor(text, cursorShape))
    .refine(Boolean, 'Cursor must be the next_cursor of an earlier page.')
    .optional(),
});

/** Runs an ordered query for one page. */
export async function page(query, limit, positionOf) {
  const rows = await query.limit(limit + 1);
  const data = rows.slice(0, limit);
  return { data, next_cursor: rows.length > limit ? encodeCursor(positionOf(data.at(-1))) : null };
}
