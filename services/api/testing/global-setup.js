import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { migrate } from '../src/database/migrate';
import { PrivateCluster } from '../src/postgres/private-cluster';

/** One real PostgreSQL cluster for the run, with a migrated database that each test file copies. */
export default async function setUp({ provide }) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hiring-test-'));
  const cluster = new PrivateCluster(folder);
  const tearDown = async () => {
    await cluster.close();
    fs.rmSync(folder, { recursive: true, force: true });
  };
  try {
    await cluster.open();
    const client = new pg.Client(cluster.url);
    await client.connect();
    await client.query('ALTER SYSTEM SET fsync = off');
    await client.query('SELECT pg_reload_conf()');
    await client.query('CREATE DATABASE migrated');
    await client.end();
    await migrate(cluster.url.replace(/\w+$/, 'migrated'));
  } catch (error) {
    await tearDown();
    throw error;
  }
  provide('cluster', { url: cluster.url, folder });
  return tearDown;
}
