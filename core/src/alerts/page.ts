import { z } from 'zod';
import { tenureIdSchema } from '../api/params';
import { calendarDateSchema } from '../time/calendar-date';

export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the next page. Null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` is the result of a query limited to `PAGE_SIZE + 1`. */
export function toPage<Item>(rows: Item[], getCursor: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem === undefined ? null : getCursor(lastItem) };
}

/** The position in a list that is ordered by a date and then by an ID. */
export const dateCursorSchema = z
  .string()
  .max(100)
  .transform((cursor) => ({ date: cursor.slice(0, 10), id: cursor.slice(11) }))
  .pipe(z.object({ date: calendarDateSchema, id: tenureIdSchema }));
export type DateCursor = z.output<typeof dateCursorSchema>;

export function formatDateCursor({ date, id }: DateCursor): string {
  return `${date}_${id}`;
}
