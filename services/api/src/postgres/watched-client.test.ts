import pg from 'pg';
import { inject, test } from 'vitest';
import { gateTo } from '../../testing/gate.js';
import { isOutage } from '../database/errors';
import { WatchedClient } from './watched-client';

test.concurrent(
  'a query to a frozen database fails as an outage, and the next works once it is back',
  async ({ expect }) => {
    const gate = await gateTo(inject('cluster').url);
    const pool = new pg.Pool({ connectionString: gate.url, Client: WatchedClient });
    await pool.query('SELECT 1');
    gate.hang();
    const onOldAndNew = [1, 2].map(() => pool.query('SELECT 1').catch(isOutage));
    expect(await Promise.all(onOldAndNew)).toEqual([true, true]);
    await gate.reopen();
    expect((await pool.query('SELECT 1')).rowCount).toBe(1);
    await pool.end().then(gate.refuse);
  },
);

test.concurrent('a slow query is left to finish', async ({ expect }) => {
  const pool = new pg.Pool({ connectionString: inject('cluster').url, Client: WatchedClient });
  expect((await pool.query('SELECT pg_sleep(7)')).rowCount).toBe(1);
  await pool.end();
});
