import { invalid, type Page, type PageQuery } from '@hiring/shared/api';
import { z } from 'zod';

/** The sort key of the last row of the page before, if there was one. */
export function readCursor<Key extends z.ZodType>(
  { cursor }: PageQuery,
  key: Key,
): z.output<Key> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Pass the nextCursor of the page before, with the same sort.' });
  }
}

/** A page from rows that were read with `limit + 1`. */
export function toPage<Row>(rows: Row[], { limit }: PageQuery, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}

interface IdPage {
  where: { id?: { gt: string } | { lt: string } };
  orderBy: { id: 'asc' | 'desc' };
  take: number;
}

/** Pages rows in the order in which they were made, which their time-ordered ids keep. */
export async function pageById<Row extends { id: string }>(
  query: PageQuery,
  order: 'asc' | 'desc',
  find: (page: IdPage) => Promise<Row[]>,
): Promise<Page<Row>> {
  const last = readCursor(query, z.guid());
  const where = last ? { id: order === 'asc' ? { gt: last } : { lt: last } } : {};
  return toPage(await find({ where, orderBy: { id: order }, take: query.limit + 1 }), query, (row) => row.id);
}
