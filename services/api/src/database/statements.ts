// Raw SQL goes straight to the driver: through Prisma, a short statement costs several times as much.
import pg from 'pg';
import { Prisma } from '../generated/client';

/** Stands for the company's id in raw SQL: `WHERE "companyId" = ${COMPANY}`. */
export const COMPANY = Object.freeze({ stands: 'for the company' });

type Statement = <Row>(strings: TemplateStringsArray, ...values: unknown[]) => Promise<Row[]>;

/** Raw SQL, which must name `${COMPANY}`. Compose it from `Prisma.sql` pieces. */
export interface Statements {
  /** Planned afresh for its values. */
  sql: Statement;
  /** Kept ready on each connection. For frequent statements that have few variants, and one good plan. */
  prepared: Statement;
}

/** For `id = ${anyOf(ids)}` in a prepared statement, which PostgreSQL would plan anew for each length of list. */
export const anyOf = (ids: string[]): Prisma.Sql => Prisma.sql`ANY ((SELECT ${ids}::uuid[])::uuid[])`;

export type Runner = (query: pg.QueryConfig) => Promise<pg.QueryResult>;

// Columns come back as Prisma's models have them.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (day) => new Date(day));
types.setTypeParser(pg.types.builtins.NUMERIC, (amount) => new Prisma.Decimal(amount));
types.setTypeParser(pg.types.builtins.INT8, BigInt);

/** Each takes memory in every connection, so a statement's rarer variants go unprepared. */
const MOST_PREPARED = 250;
const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
  return names.get(text);
}

export function statementsOn(run: Runner, companyId: string): Statements {
  const statement =
    (name: (text: string) => string | undefined): Statement =>
    async (strings, ...parts) => {
      const { text, values } = Prisma.sql(strings, ...parts);
      if (!values.includes(COMPANY)) throw new Error('Raw SQL must name ${COMPANY}');
      const bound = values.map((value) => (value === COMPANY ? companyId : value));
      return (await run({ name: name(text), text, values: bound, types })).rows;
    };
  return { sql: statement(() => undefined), prepared: statement(nameOf) };
}
