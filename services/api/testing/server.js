import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { newCompanySchema } from '@hiring/shared/accounts';
import bcrypt from 'bcrypt';
import pg from 'pg';
import { inject } from 'vitest';
import { CompaniesService } from '../src/companies/companies.service';
import { Config } from '../src/config/config';
import { readSettings } from '../src/config/settings';
import { Database } from '../src/database/database';
import { Listener } from '../src/server/listener';
import { startApp } from '../src/server/start-app';
import { productAt, until } from './product.js';

export { address, inDays, PASSWORD, until } from './product.js';

// At full cost, hashing test members' passwords would take a third of the run.
const { hash } = bcrypt;
bcrypt.hash = (password) => hash(password, 4);

export async function newDatabase(template = 'migrated') {
  const { url } = inject('cluster');
  const name = `test_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  await client.end();
  return url.replace(/\w+$/, name);
}

/** The whole server in this process, on a database and a data folder of its own. */
export async function startServer(env = {}, options = {}) {
  const listener = await Listener.open({ HOST: '127.0.0.1', PORT: 0 });
  const origin = `http://127.0.0.1:${listener.port}`;
  const DATA_DIR = fs.mkdtempSync(path.join(inject('cluster').folder, 'data-'));
  const settings = readSettings({ DATA_DIR, PUBLIC_URL: origin, LOG_LEVEL: 'error', ...env }, options);
  const { app, handler, close } = await startApp(
    new Config({ ...settings, DATABASE_URL: env.DATABASE_URL ?? (await newDatabase()) }),
  );
  listener.handler = handler;

  const { pool, unscoped } = app.get(Database);
  const sql = async (text, ...values) => (await pool.query(text, values)).rows;
  const createCompany = async (details) =>
    (await app.get(CompaniesService).create(newCompanySchema.parse(details))).company;
  return {
    ...productAt({ origin, dataDir: settings.DATA_DIR, createCompany }),
    app,
    /** Prisma across all companies, for arranging and inspecting. */
    db: unscoped,
    sql,
    /** Waits until no job is due or running. */
    jobsDone: () =>
      until(
        'the jobs to finish',
        async () => (await sql('SELECT 1 FROM graphile_worker.jobs WHERE run_at <= now()')).length === 0,
      ),
    /** Makes waiting jobs of a kind due now: a retry, or one set for later. */
    hurry: (name) =>
      sql(
        `SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs WHERE task_identifier = $1`,
        name,
      ),
    /** Queues a timed job, as its schedule would. */
    tick: (name) => sql('SELECT graphile_worker.add_job($1)', name),
    async stop() {
      await listener.close();
      await close();
    },
  };
}
