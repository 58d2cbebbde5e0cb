// The fastest way to a page depends on how common its words are. PostgreSQL cannot tell that for a prefix,
// and the wrong way costs a hundred times more. So the first rows of the list are tested. If many are hits,
// the testing goes on down the list. Otherwise every match is taken from the word index: a few are looked up
// and sorted, and more become a filter on the list.
import type { Db } from '../../database/scope';
import { Prisma } from '../../generated/client';
import { listingSql, placeSql, readableSql, type Position, type Search } from './listing-sql';
import { wordQuery } from './words';

const { sql } = Prisma;

const SAMPLE_ROWS = 120;
/** Testing goes on if, at the sample's hit rate, the page is full within this many rows. */
const MAX_TESTED_ROWS = 250;

/** Up to this many matches are looked up one by one. A list of some requisitions is longer to go down. */
const FEW = 500;
const FEW_IN_SCOPE = 1500;

interface Wanted {
  search: Search;
  words: string;
  count: number;
  after?: Position;
}

interface Tested {
  hits: Position[];
  /** What is still wanted, unless the page is full or the list has ended. */
  rest?: Wanted;
}

async function testRows(db: Db, wanted: Wanted, rows: number): Promise<Tested> {
  const { search, words, count, after } = wanted;
  // OFFSET 0 keeps the test from being run twice for each row.
  const tested = await db.sql<Position & { hit: boolean; last: boolean }>`
    SELECT * FROM (
      SELECT l.key, l.id, row_number() OVER () = ${rows}::int AS last, coalesce(
        (SELECT w.words @@ ${words}::tsquery FROM "CandidateWords" w WHERE w."candidateId" = l.id)
        ${readableSql(sql`l.id`, words, search)}, FALSE) AS hit
      FROM (${listingSql(search, after)} LIMIT ${rows}::int) l OFFSET 0
    ) t
    WHERE hit OR last LIMIT ${count}::int`;
  const hits = tested.filter(({ hit }) => hit);
  const stoppedAt = hits.length < count && tested.find(({ last }) => last);
  return stoppedAt ? { hits, rest: { ...wanted, count: count - hits.length, after: stoppedAt } } : { hits };
}

function askWordIndex(db: Db, { search, words, count, after }: Wanted): Promise<Position[]> {
  const pageOf = (rows: Prisma.Sql, condition: Prisma.Sql): Prisma.Sql => sql`
    SELECT key, id FROM (${rows} OFFSET 0) l
    WHERE ${condition} ${readableSql(sql`l.id`, words, search)} LIMIT ${count}::int`;
  const lookedUp = sql`
    SELECT place.* FROM matches m, LATERAL (${placeSql(search, after, sql`m."candidateId"`)} OFFSET 0) place
    ORDER BY 1 DESC, 2 DESC`;
  // IS TRUE keeps the matches from becoming a join, so they are a hashed filter.
  const filtered = listingSql(search, after, (id) => sql`(${id} IN (TABLE matches)) IS TRUE`);
  const areFew = sql`(SELECT count(*) FROM matches) <= ${search.requisitionIds ? FEW_IN_SCOPE : FEW}::int`;
  // The sub-select hides the words from the planner, which then always takes the word index.
  return db.sql<Position>`
    WITH matches AS MATERIALIZED (SELECT "candidateId" FROM "CandidateWords" WHERE words @@ (SELECT ${words}::tsquery))
    (${pageOf(lookedUp, areFew)}) UNION ALL (${pageOf(filtered, sql`NOT ${areFew}`)})`;
}

/** The next `count` candidates of a search, in its order. */
export async function findPage(db: Db, search: Search, count: number, after?: Position): Promise<Position[]> {
  const words = wordQuery(db.companyId, search.q, search.skills);
  if (!words) return db.sql<Position>`${listingSql(search, after)} LIMIT ${count}::int`;

  const sample = await testRows(db, { search, words, count, after }, SAMPLE_ROWS);
  if (!sample.rest) return sample.hits;
  const isCommon = (sample.hits.length / SAMPLE_ROWS) * MAX_TESTED_ROWS >= sample.rest.count;
  const more = isCommon ? await testRows(db, sample.rest, MAX_TESTED_ROWS * 2) : { ...sample, hits: [] };
  const rest = more.rest ? await askWordIndex(db, more.rest) : [];
  return [...sample.hits, ...more.hits, ...rest];
}
