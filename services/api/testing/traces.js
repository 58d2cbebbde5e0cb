import fs from 'node:fs';
import path from 'node:path';
import { simpleParser } from 'mailparser';

const TABLES = `
  SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`;

/** Every file of the data folder, by its path there. */
export function filesOf({ dataDir }) {
  return fs
    .readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(dataDir, path.join(entry.parentPath, entry.name)));
}

async function textOf(file) {
  const bytes = fs.readFileSync(file);
  if (!file.endsWith('.eml')) return bytes.toString();
  const { text, html, subject, to, attachments } = await simpleParser(bytes);
  return [text, html, subject, to?.text, ...attachments.flatMap((a) => [a.filename, a.content])].join('\n');
}

/** The columns, of queued jobs too, and the files that hold any of some words, in any letter case. */
export async function tracesOf(server, words) {
  const traces = [];
  // Binary columns read as hex.
  const pattern = words.flatMap((word) => [word, Buffer.from(word).toString('hex')]).join('|');
  for (const { name } of await server.sql(TABLES)) {
    const columns = await server.sql(
      `SELECT DISTINCT cell.key FROM ${name} entry, jsonb_each_text(to_jsonb(entry.*)) cell WHERE cell.value ~* $1`,
      pattern,
    );
    traces.push(...columns.map(({ key }) => `${name}.${key}`));
  }
  for (const file of filesOf(server)) {
    if (new RegExp(pattern, 'i').test(await textOf(path.join(server.dataDir, file)))) traces.push(file);
  }
  return traces;
}
