// The SQL for the candidates that pass a search's filters, in its order. Each order has an index.
// OFFSET 0 keeps a sub-select a look-up by key. Weighing other joins would take longer than running it.
import type { CandidateQuery } from '@hiring/shared/candidates';
import { COMPANY } from '../../database/scope';
import { Prisma } from '../../generated/client';

const { sql, raw, join, empty } = Prisma;
type Sql = Prisma.Sql;

export interface Search extends CandidateQuery {
  /** The requisitions whose applications count; null for all of the company's. */
  requisitionIds: string[] | null;
  /** A hiring manager's own requisitions; null for those who see every candidate. */
  ownIds: string[] | null;
}

/** A place in the order: a score (-1 for none) or an instant, and the candidate that breaks ties. */
export interface Position {
  key: number | Date;
  id: string;
}

type Condition = Sql | false | undefined | null | '';

const all = (conditions: Condition[]): Sql => join([sql`TRUE`, ...conditions.filter(Boolean)], ' AND ');

/** The ids are hidden from the planner, which would otherwise look each one up in its statistics. */
export const among = (alias: string, ids: string[] | null): Sql =>
  all([ids && sql`(${raw(alias)}."requisitionId" IN (SELECT unnest((SELECT ${ids}::uuid[])))) IS TRUE`]);

/** For applications that were found some other way. */
export const inScope = (alias: string, { requisitionIds }: Search): Sql => among(alias, requisitionIds);

/** For the list itself, which the planner may read by requisition. One id lets it read that index in order. */
function scopeOfList({ requisitionIds: ids }: Search): Condition {
  return (
    ids &&
    (ids.length === 1
      ? sql`a."requisitionId" = ${ids[0]}::uuid`
      : sql`a."requisitionId" = ANY(${ids}::uuid[])`)
  );
}

export function inStage(alias: string, { stageId }: Search): Sql {
  return all([stageId && sql`${raw(alias)}."stageId" = ${stageId}::uuid`]);
}

function profileConditions({ minYears, education, source }: Search): Condition[] {
  return [
    sql`c."companyId" = ${COMPANY} AND c."deletedAt" IS NULL`,
    Boolean(minYears) && sql`c."yearsExperience" >= ${minYears}::float8`,
    education && education !== 'none' && sql`c."educationLevel" >= ${education}::"EducationLevel"`,
    source && sql`c.source = ${source}::"Source"`,
  ];
}

function scoreCondition(score: Sql, { scoreMin, scoreMax }: Search): Condition {
  if (scoreMin === undefined && scoreMax === undefined) return false;
  return sql`${score} BETWEEN ${scoreMin ?? 0}::int AND ${scoreMax ?? 100}::int`;
}

interface Listing {
  from: Sql;
  key: Sql;
  id: Sql;
  conditions: Condition[];
}

const scoreOf = (alias: string): Sql => raw(`coalesce(${alias}.score, -1)`);
const appliedAt = (alias: string): Sql => raw(`${alias}."appliedAt"`);

function hasApplicationInStage(search: Search): Condition {
  return (
    search.stageId &&
    sql`EXISTS (SELECT FROM "Application" s
      WHERE s."candidateId" = c.id AND ${inScope('s', search)} AND ${inStage('s', search)})`
  );
}

function byCandidate(search: Search): Listing {
  return {
    from: sql`"Candidate" c`,
    key: search.sort === 'score' ? sql`c."bestScore"` : sql`c."createdAt"`,
    id: sql`c.id`,
    conditions: [scoreCondition(sql`c."bestScore"`, search), hasApplicationInStage(search)],
  };
}

/** Where only some applications count, each candidate stands where their best or latest one does. */
function byApplication(search: Search): Listing {
  const { sort, requisitionIds } = search;
  const onePerCandidate = requisitionIds?.length === 1;
  const keyOf = sort === 'score' ? scoreOf : appliedAt;
  const counts = (alias: string): Sql =>
    all([(sort === 'date' || onePerCandidate) && inStage(alias, search)]);

  const bestOwn = sql`(SELECT max(b.score) FROM "Application" b WHERE b."candidateId" = c.id AND ${inScope('b', search)})`;
  const score = !requisitionIds
    ? sql`c."bestScore"`
    : sort === 'score' || onePerCandidate
      ? scoreOf('a')
      : bestOwn;
  return {
    // Where few candidates pass a filter on their details, it is quicker to start from those.
    from:
      search.minYears || search.education || search.source
        ? sql`"Application" a JOIN "Candidate" c ON c.id = a."candidateId"`
        : sql`"Application" a, LATERAL (SELECT * FROM "Candidate" WHERE id = a."candidateId" OFFSET 0) c`,
    key: keyOf('a'),
    id: sql`a."candidateId"`,
    conditions: [
      sql`a."companyId" = ${COMPANY}`,
      counts('a'),
      scoreCondition(score, search),
      !onePerCandidate && sort === 'score' && hasApplicationInStage(search),
      !onePerCandidate &&
        sql`NOT EXISTS (SELECT FROM "Application" o WHERE o."candidateId" = c.id 
          AND ${inScope('o', search)} AND ${counts('o')}
          AND (${keyOf('o')}, o."requisitionId") > (${keyOf('a')}, a."requisitionId") OFFSET 0)`,
    ],
  };
}

function select(search: Search, after: Position | undefined, narrow: (id: Sql) => Condition[]): Sql {
  const needsApplications = search.requisitionIds || (search.stageId && search.sort === 'date');
  const { from, key, id, conditions } = (needsApplications ? byApplication : byCandidate)(search);
  const keyType = raw(search.sort === 'score' ? 'int' : 'timestamptz');
  const later = after && sql`(${key}, ${id}) < (${after.key}::${keyType}, ${after.id}::uuid)`;
  return sql`
    SELECT ${key} AS key, ${id} AS id FROM ${from}
    WHERE ${all([...profileConditions(search), ...conditions, later, ...narrow(id)])}`;
}

/** Selects `key` and `id`, in order, from just after a position. `narrow` adds a condition on the candidate's id. */
export function listingSql(search: Search, after?: Position, narrow?: (id: Sql) => Sql): Sql {
  return sql`${select(search, after, (id) => [scopeOfList(search), narrow?.(id)])} ORDER BY 1 DESC, 2 DESC`;
}

/** The row of the listing that one candidate has, if any. */
export function placeSql(search: Search, after: Position | undefined, candidateId: Sql): Sql {
  return select(search, after, (id) => [inScope('a', search), sql`${id} = ${candidateId}`]);
}

/** For a hiring manager, the words must also be among those that one of their applications lets them read. */
export function readableSql(id: Sql, words: string, { ownIds }: Search): Sql {
  if (!ownIds) return empty;
  return sql`AND (
    SELECT bool_or(coalesce((SELECT words @@ ${words}::tsquery FROM "ApplicationWords" WHERE "applicationId" = r.id), TRUE))
    FROM "Application" r
    WHERE r."candidateId" = ${id} AND ${among('r', ownIds)})`;
}
