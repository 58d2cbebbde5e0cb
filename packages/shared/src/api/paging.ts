import { z } from 'zod';
import { queryNumber, whole } from './fields';
import { LIMITS } from './limits';

export const pageQuery = z.object({
  limit: queryNumber(whole(1, LIMITS.pageRows)).default(LIMITS.defaultPageRows),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Every page of a short list, such as the members behind a picker. */
export async function everyPage<Item>(load: (query: PageQuery) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await load({ limit: LIMITS.pageRows, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
