// Common words are found fastest by reading down the list and testing each candidate; rare ones by the
// word index, and a sort of the few that it gives. PostgreSQL cannot tell which a prefix is, and the wrong
// choice costs a hundred times more. So the first rows of the list are tested, and their hit rate decides.
import type { Db } from '../../database/scope';
import { Prisma } from '../../generated/client';
import { listingSql, readableSql, type Position, type Search } from './listing-sql';
import { wordQuery } from './words';

const { sql } = Prisma;

const SAMPLE_ROWS = 200;
/** Reading on is worth it if, at the sample's hit rate, the page is full within this many rows. */
const MAX_WALK_ROWS = 1200;

interface Wanted {
  search: Search;
  words: string;
  count: number;
  after?: Position;
}

interface Walk {
  hits: Position[];
  /** What is still wanted, unless the page is full or the list has ended. */
  rest?: Wanted;
}

async function walk(db: Db, wanted: Wanted, rows: number): Promise<Walk> {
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

function lookUp(db: Db, { search, words, count, after }: Wanted): Promise<Position[]> {
  // The sub-select hides the words from the planner, which then always takes the word index.
  const matches = sql`SELECT "candidateId" FROM "CandidateWords" WHERE words @@ (SELECT ${words}::tsquery)`;
  return db.sql<Position>`
    SELECT key, id FROM (${listingSql(search, after, (id) => sql`${id} IN (${matches})`)} OFFSET 0) l
    WHERE TRUE ${readableSql(sql`l.id`, words, search)} LIMIT ${count}::int`;
}

/** The next `count` candidates of a search, in its order. */
export async function findPage(db: Db, search: Search, count: number, after?: Position): Promise<Position[]> {
  const words = wordQuery(db.companyId, search.q, search.skills);
  if (!words) return db.sql<Position>`${listingSql(search, after)} LIMIT ${count}::int`;

  const sample = await walk(db, { search, words, count, after }, SAMPLE_ROWS);
  if (!sample.rest) return sample.hits;
  const isCommon = (sample.hits.length / SAMPLE_ROWS) * MAX_WALK_ROWS >= sample.rest.count;
  const further = isCommon ? await walk(db, sample.rest, MAX_WALK_ROWS * 2) : { hits: [], rest: sample.rest };
  return [...sample.hits, ...further.hits, ...(further.rest ? await lookUp(db, further.rest) : [])];
}
