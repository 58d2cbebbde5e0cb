// Walks the OpenAPI document, so a new route is covered as soon as it is served.
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { pdfCv } from '../../testing/cv-files.js';
import { upload } from '../../testing/hiring-steps.js';
import { holdsId, sampleValue } from '../../testing/sample-value.js';
import { startServer } from '../../testing/server.js';
import { createSampleCompany } from '../demo/sample-company';

let server, routes, tables, owner, outsider;

beforeAll(async () => {
  server = await startServer();
  owner = (await createSampleCompany(server.app, server.origin)).db.companyId;
  outsider = await server.newCompany();
  const requisition = await outsider.openRequisition();
  await outsider.draftOffer(await outsider.applicant(requisition));
  await server.jobsDone();

  const { paths } = await (await fetch(`${server.origin}/api/docs-json`)).json();
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      ...operation,
    })),
  );
  tables = await server.sql(
    `SELECT table_name AS name, bool_or(column_name = 'id' AND data_type = 'uuid') AS "hasId" FROM information_schema.columns
     WHERE table_schema = 'public' GROUP BY 1 HAVING bool_or(column_name = 'companyId')`,
  );
}, 240_000);
afterAll(() => server.stop());

async function rowsOf(companyId) {
  const read = ({ name }) =>
    server.sql(`SELECT t::text AS row FROM "${name}" t WHERE "companyId" = $1 ORDER BY 1`, companyId);
  return (await Promise.all(tables.map(read))).flat().map(({ row }) => row);
}

/** One id of each kind of record that a company has. */
async function idsOf(companyId) {
  const first = async ({ name }) => [
    name,
    (await server.sql(`SELECT id FROM "${name}" WHERE "companyId" = $1 ORDER BY id LIMIT 1`, companyId))[0]
      ?.id,
  ];
  return (await Promise.all(tables.filter(({ hasId }) => hasId).map(first))).filter(([, id]) => id);
}

const bodySchema = ({ requestBody }) => Object.values(requestBody?.content ?? {})[0]?.schema;

function send(client, route, pathId, idFor) {
  const inQuery = route.parameters.filter(
    (each) => each.in === 'query' && (each.required || holdsId(each.schema)),
  );
  const query = new URLSearchParams(
    inQuery.map(({ name, schema }) => [name, sampleValue(schema, idFor, name)]),
  );
  const body = bodySchema(route) && sampleValue(bodySchema(route), idFor);
  const { file, ...fields } = body ?? {};
  const sent = file ? upload(pdfCv(['Sample']), 'cv.pdf', fields) : body;
  return client.try(route.method, `${route.path.replace(/\{\w+\}/g, pathId)}?${query}`, sent);
}

const nameOf = ({ method, path }) => `${method} ${path}`;
const isPublic = ({ security }) => security.length === 0;

test('only /health, /auth and /public answer without a session', async () => {
  expect(routes.length).toBeGreaterThan(100);
  expect(
    routes
      .filter(isPublic)
      .map(nameOf)
      .filter((name) => !/ \/(health|auth|public)\b/.test(name)),
  ).toEqual([]);
  const answered = [];
  for (const route of routes.filter((each) => !isPublic(each))) {
    if ((await send(server.anyone, route, randomUUID(), () => randomUUID())).status !== 401)
      answered.push(nameOf(route));
  }
  expect(answered).toEqual([]);
});

test("another company's admin reads and changes nothing, with foreign ids in paths, queries and bodies", async () => {
  const before = await rowsOf(owner);
  const secrets = new Set(before.join().match(/[0-9a-f]{8}-[0-9a-f-]{27}/g));
  const foreignIds = (await idsOf(owner)).map(([, id]) => id);
  const own = await idsOf(outsider.id);
  const ownId = (word) =>
    (own.find(([table]) => word.toLowerCase().includes(table.toLowerCase())) ?? [0, outsider.manager.id])[1];
  const faults = [];

  async function attempt(route, foreignId, pathId, idFor) {
    const { status, text } = await send(outsider.admin, route, pathId, idFor);
    const leaked = text
      .match(/[0-9a-f]{8}-[0-9a-f-]{27}/g)
      ?.some((id) => secrets.has(id) && id !== foreignId);
    const accepted = pathId === foreignId && route.path.includes('{') && status < 400;
    const failed = status === 500;
    if (leaked || accepted || failed || /Alder|Whitfield/.test(text))
      faults.push(`${nameOf(route)} gave ${status}`);
  }

  for (const route of routes
    .filter((each) => !isPublic(each) && each.method !== 'DELETE')
    .concat(routes.filter(({ method }) => method === 'DELETE'))) {
    const idNames = new Set();
    sampleValue(
      {
        type: 'object',
        properties: {
          body: bodySchema(route),
          ...Object.fromEntries(
            route.parameters.filter((each) => each.in === 'query').map(({ name, schema }) => [name, schema]),
          ),
        },
      },
      (name) => idNames.add(name),
    );
    const hasPathId = route.path.includes('{');
    const tries = foreignIds.flatMap((foreignId) => [
      ...(hasPathId ? [() => attempt(route, foreignId, foreignId, ownId)] : []),
      ...[...idNames].map(
        (target) => () =>
          attempt(route, foreignId, ownId(route.path.split('{')[0]), (name) =>
            name === target ? foreignId : ownId(name),
          ),
      ),
    ]);
    if (tries.length === 0) await attempt(route, undefined, undefined, ownId);
    while (tries.length) await Promise.all(tries.splice(0, 6).map((each) => each()));
  }

  expect([...new Set(faults)]).toEqual([]);
  expect(await rowsOf(owner)).toEqual(before);
}, 300_000);
