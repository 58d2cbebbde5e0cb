import type { ITXClientDenyList } from '@prisma/client/runtime/client';
import { Prisma, type PrismaClient } from '../generated/client';

/** Stands for the company's id in raw SQL: `WHERE "companyId" = ${COMPANY}`. */
export const COMPANY = Object.freeze({ stands: 'for the company' });

/** One company's part of the database, inside a transaction or not. */
export interface Db extends Omit<
  PrismaClient,
  ITXClientDenyList | `$${'query' | 'execute'}Raw${'' | 'Unsafe'}`
> {
  readonly companyId: string;
  /** Raw SQL, which must name `${COMPANY}`. Compose it from `Prisma.sql` pieces. */
  sql<Row>(strings: TemplateStringsArray, ...values: unknown[]): Promise<Row[]>;
}

export interface CompanyClient extends Db {
  $transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

/** The column that ties a model's rows to a company. */
function scopeColumn(model: Prisma.ModelName): string | undefined {
  if (model === 'Company') return 'id';
  // The rest are people's accounts, which belong to no company.
  return 'companyId' in Prisma[`${model}ScalarFieldEnum`] ? 'companyId' : undefined;
}

interface Arguments {
  where?: { AND?: object | object[] };
  data?: object | object[];
  create?: object;
}

function scoped(args: Arguments, operation: string, scope: object): Arguments {
  const stamp = (row: object | undefined): object => ({ ...row, ...scope });
  if (operation.startsWith('create')) {
    return { ...args, data: Array.isArray(args.data) ? args.data.map(stamp) : stamp(args.data) };
  }
  const where = { ...args.where, AND: [args.where?.AND ?? [], scope].flat() };
  return { ...args, where, ...(operation === 'upsert' && { create: stamp(args.create) }) };
}

export function companyClient(prisma: PrismaClient, companyId: string): CompanyClient {
  const client = prisma.$extends({
    query: {
      $allModels: {
        $allOperations: ({ model, operation, args, query }) => {
          const column = scopeColumn(model);
          return query(
            column ? (scoped(args as Arguments, operation, { [column]: companyId }) as typeof args) : args,
          );
        },
      },
    },
    client: {
      companyId,
      sql(strings: TemplateStringsArray, ...values: unknown[]): Promise<unknown[]> {
        const query = Prisma.sql(strings, ...values);
        if (!query.values.includes(COMPANY)) throw new Error('Raw SQL must name ${COMPANY}');
        const bound = query.values.map((value) => (value === COMPANY ? companyId : value));
        return (Prisma.getExtensionContext(this) as unknown as PrismaClient).$queryRawUnsafe(
          query.text,
          ...bound,
        );
      },
    },
  });
  return client as unknown as CompanyClient;
}
