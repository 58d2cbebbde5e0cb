import type { ITXClientDenyList } from '@prisma/client/runtime/client';
import { Prisma, type PrismaClient } from '../generated/client';
import { statementsOn, type Runner, type Statements } from './statements';

export { anyOf, COMPANY } from './statements';

type Models = Omit<PrismaClient, ITXClientDenyList | `$${'query' | 'execute'}Raw${'' | 'Unsafe'}`>;

/** One company's part of the database, inside a transaction or not. */
export interface Db extends Models, Statements {
  readonly companyId: string;
}

export interface CompanyModels extends Models {
  $transaction<Result>(work: (models: Models) => Promise<Result>): Promise<Result>;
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

export function companyModels(prisma: PrismaClient, companyId: string): CompanyModels {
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
  });
  return client as unknown as CompanyModels;
}

export function withStatements(models: Models, companyId: string, run: Runner): Db {
  // Prisma's client is a proxy, which cannot be copied or assigned to.
  const own = Object.getOwnPropertyDescriptors({ companyId, ...statementsOn(run, companyId) });
  return Object.create(models, own) as Db;
}
