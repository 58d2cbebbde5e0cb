import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { Config } from '../config/config';
import { PrismaClient, type Prisma } from '../generated/client';
import { log } from '../logging/log';
import { companyClient, type CompanyClient, type Db } from './scope';

/** Anything that belongs to a company: a caller, a record or a job's payload. */
export interface InCompany {
  companyId: string;
}

/** A client or transaction that sees every company. */
export type UnscopedDb = Prisma.TransactionClient;

export function openPool(config: Config, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.settings.DATABASE_URL,
    max,
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 300_000,
    // Prisma reads instants as UTC, and compiling short queries costs more than it saves.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // An unheard error on a dropped connection would end the process.
  pool.on('error', (err) => log.warn({ err }, 'a database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  /** For the few steps that come before a company is known: signing in, opening a link, a timed sweep. */
  readonly unscoped: PrismaClient;
  private readonly clients: LRUCache<string, CompanyClient>;

  constructor(config: Config) {
    this.pool = openPool(config, 16);
    this.unscoped = new PrismaClient({
      adapter: new PrismaPg(this.pool),
      transactionOptions: { maxWait: 20_000, timeout: 60_000 },
    });
    this.clients = new LRUCache({
      max: 500,
      memoMethod: (companyId) => companyClient(this.unscoped, companyId),
    });
  }

  of({ companyId }: InCompany): Db {
    return this.clients.memo(companyId);
  }

  /** One user action: the change, its history and the jobs that it queues stand or fall together. */
  transaction<Result>({ companyId }: InCompany, work: (db: Db) => Promise<Result>): Promise<Result> {
    return this.clients.memo(companyId).$transaction(work);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.unscoped.$disconnect();
    await this.pool.end();
  }
}
