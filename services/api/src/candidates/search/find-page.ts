// The fastest way to a page depends on how common its words are. PostgreSQL cannot tell that for a prefix,
// and the wrong way costs a hundred times more. So the first rows of the list are tested, and their hits decide:
//   many:  go on down the list, testing each candidate's words;
//   some:  take every match from the word index, and go down the list keeping those;
//   none:  take the few matches from the word index, and sort them.
import type { Db } from '../../database/scope';
import { Prisma } from '../../generated/client';
import { listingSql, readableSql, type Position, type Search } from './listing-sql';
import { wordQuery } from './words';

const { sql } = Prisma;

const SAMPLE_ROWS = 120;
/** Testing goes on if, at the sample's hit rate, the page is full within this many rows. */
const MAX_TESTED_ROWS = 250;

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

function askWordIndex(db: Db, { search, words, count, after }: Wanted, isRare: boolean): Promise<Position[]> {
  // The sub-select hides the words from the planner, which then always takes the word index.
  const matches = sql`SELECT "candidateId" FROM "CandidateWords" WHERE words @@ (SELECT ${words}::tsquery)`;
  // IS TRUE keeps the matches from becoming a join, so they are a hashed filter on the list.
  const narrow = (id: Prisma.Sql): Prisma.Sql =>
    isRare ? sql`${id} IN (${matches})` : sql`(${id} IN (${matches})) IS TRUE`;
  return db.sql<Position>`
    SELECT key, id FROM (${listingSql(search, after, narrow)} OFFSET 0) l
    WHERE TRUE ${readableSql(sql`l.id`, words, search)} LIMIT ${count}::int`;
}

/** The next `count` candidates of a search, in its order. */
export async function findPage(db: Db, search: Search, count: number, after?: Position): Promise<Position[]> {
  const words = wordQuery(db.companyId, search.q, search.skills);
  if (!words) return db.sql<Position>`${listingSql(search, after)} LIMIT ${count}::int`;

  const sample = await testRows(db, { search, words, count, after }, SAMPLE_ROWS);
  if (!sample.rest) return sample.hits;
  const isCommon = (sample.hits.length / SAMPLE_ROWS) * MAX_TESTED_ROWS >= sample.rest.count;
  const more = isCommon ? await testRows(db, sample.rest, MAX_TESTED_ROWS * 2) : { ...sample, hits: [] };
  const rest = more.rest ? await askWordIndex(db, more.rest, sample.hits.length === 0) : [];
  return [...sample.hits, ...more.hits, ...rest];
}
