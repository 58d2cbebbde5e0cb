import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { Config } from '../config/config';
import { CONNECTIONS } from '../config/connections';
import { PrismaClient, type Prisma } from '../generated/client';
import { transactionOver } from './errors';
import { loans, openPool, type Loan } from './pool';
import { companyModels, withStatements, type CompanyModels, type Db } from './scope';
import type { Runner } from './statements';

export { openPool };

/** Anything that belongs to a company: a caller, a record or a job's payload. */
export interface InCompany {
  companyId: string;
}

/** A client or transaction that sees every company. */
export type UnscopedDb = Prisma.TransactionClient;

const TRANSACTION_MS = 60_000;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  /** For the few steps that come before a company is known: signing in, opening a link, a timed sweep. */
  readonly unscoped: PrismaClient;
  private readonly companies: LRUCache<string, { models: CompanyModels; db: Db }>;

  constructor(config: Config) {
    // Statements that a transaction starts together are sent together.
    this.pool = openPool(config, CONNECTIONS.calls, { pipeline: true });
    this.unscoped = new PrismaClient({
      adapter: new PrismaPg(this.pool),
      // Any other format takes a stack trace for every query.
      errorFormat: 'minimal',
      transactionOptions: { maxWait: 20_000, timeout: TRANSACTION_MS },
    });
    this.companies = new LRUCache({
      max: 500,
      memoMethod: (companyId) => {
        const models = companyModels(this.unscoped, companyId);
        return { models, db: withStatements(models, companyId, (query) => this.pool.query(query)) };
      },
    });
  }

  of({ companyId }: InCompany): Db {
    return this.companies.memo(companyId).db;
  }

  /** One user action: the change, its history and the jobs that it queues stand or fall together. */
  transaction<Result>({ companyId }: InCompany, work: (db: Db) => Promise<Result>): Promise<Result> {
    const loan: Loan = {};
    let end = performance.now() + TRANSACTION_MS;
    // Once Prisma has ended the transaction, a late statement would run outside it, or inside another.
    const run: Runner = (query) =>
      loan.connection && performance.now() < end
        ? loan.connection.query(query)
        : Promise.reject(transactionOver());
    return loans.run(loan, () =>
      this.companies
        .memo(companyId)
        .models.$transaction((models) =>
          work(withStatements(models, companyId, run)).finally(() => (end = 0)),
        ),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.unscoped.$disconnect();
    await this.pool.end();
  }
}
