import { execFileSync } from 'node:child_process';
import pg from 'pg';
import { expect, test } from 'vitest';
import { newDatabase } from '../../testing/server.js';

const CATALOGUE = `
  SELECT format('%s.%s %s%s%s', c.relname, a.attname, format_type(a.atttypid, a.atttypmod),
           CASE WHEN a.attnotnull AND t.typcategory <> 'A' THEN ' NOT NULL' END, ' DEFAULT ' || CASE WHEN a.attgenerated = '' THEN
           replace(replace(pg_get_expr(d.adbin, d.adrelid), 'now()', 'CURRENT_TIMESTAMP'), '''{}''::' || format_type(a.atttypid, NULL),
             CASE WHEN t.typcategory = 'A' THEN 'ARRAY[]::' ELSE '''{}''::' END || format_type(a.atttypid, NULL)) END) AS line
  FROM pg_attribute a JOIN pg_class c ON c.oid = a.attrelid JOIN pg_type t ON t.oid = a.atttypid
  LEFT JOIN pg_attrdef d ON (d.adrelid, d.adnum) = (a.attrelid, a.attnum)
  WHERE c.relnamespace = 'public'::regnamespace AND c.relkind = 'r' AND a.attnum > 0 AND NOT a.attisdropped
  UNION SELECT regexp_replace(indexdef, 'INDEX \\S+', 'INDEX') FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT conrelid::regclass || ' ' || regexp_replace(pg_get_constraintdef(oid), ' (ON|DEFERRABLE).*', '') FROM pg_constraint WHERE contype = 'f'
  UNION SELECT enumtypid::regtype || ' ' || array_agg(enumlabel ORDER BY enumsortorder)::text FROM pg_enum GROUP BY enumtypid`;

async function query(url, ...statements) {
  const client = new pg.Client(url);
  await client.connect();
  let result;
  for (const statement of statements) result = await client.query(statement);
  await client.end();
  return result.rows.map(({ line }) => line);
}

test('the migrations hold every table, column, index and key that the Prisma schema declares', async () => {
  const DATABASE_URL = await newDatabase('template0');
  const diff = ['migrate', 'diff', '--from-empty', '--to-schema-datamodel', 'prisma/schema', '--script'];
  const env = { ...process.env, DATABASE_URL, CHECKPOINT_DISABLE: '1' };
  const script = execFileSync('node_modules/.bin/prisma', diff, { env, encoding: 'utf8', stdio: 'pipe' });

  const declared = await query(DATABASE_URL, script, CATALOGUE);
  const migrated = await query(await newDatabase(), CATALOGUE);
  expect(declared.length).toBeGreaterThan(100);
  expect(declared.filter((line) => !migrated.includes(line))).toEqual([]);
});

test("every reference in a company's table is held inside that company by a foreign key", async () => {
  const loose = await query(
    await newDatabase(),
    `SELECT c.relname || '.' || a.attname AS line
     FROM pg_class c
     JOIN pg_attribute company ON company.attrelid = c.oid AND company.attname = 'companyId'
     JOIN pg_attribute a ON a.attrelid = c.oid AND a.atttypid = 'uuid'::regtype AND a.attname NOT IN ('id', 'companyId', 'userId')
     WHERE c.relkind = 'r' AND NOT a.attisdropped AND NOT EXISTS (
       SELECT FROM pg_constraint k WHERE k.conrelid = c.oid AND k.contype = 'f' AND k.conkey @> ARRAY[company.attnum, a.attnum])`,
  );
  expect(loose).toEqual([]);
});
