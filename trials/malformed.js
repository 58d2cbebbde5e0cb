// Calls every route, as each role and signed out, with malformed values made from the route's own schema.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import { calendarHost, ics } from '../services/api/testing/calendar-files.js';
import { startChatServer } from '../services/api/testing/chat-server.js';
import { oddHires } from './malformed/odd-hires.js';
import { recordsOf } from './malformed/records.js';
import { routesAt } from './malformed/requests.js';
import { spoilsCompany } from './malformed/targets.js';
import { FOREIGN, HIDDEN, tryRoute } from './malformed/try-route.js';
import { check, fault, serverWith, trial, undo } from './support/trial.js';

const PLANTED = ['pending', 'note', 'document', 'interview', 'questionnaireLink', 'task', 'pendingOffer'];

/** Old emails would slow the search for new links. */
function emptyOutbox({ dataDir }) {
  const folder = path.join(dataDir, 'outbox');
  for (const file of fs.readdirSync(folder).map((name) => path.join(folder, name))) {
    if (fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs < Date.now() - 60_000) fs.rmSync(file);
  }
}

/** Some routes ignore a field, so an id in it may pass. It must not be kept. */
async function noForeignIdIsStored(server, foreign) {
  const { id: companyId } = await foreign.company;
  const ids = (await Promise.all(Object.values(foreign))).flatMap((record) => record?.id ?? []);
  const tables = `SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'companyId'`;
  for (const { name } of await server.sql(tables)) {
    const holding = `SELECT FROM "${name}" t WHERE "companyId" <> $1 AND (to_jsonb(t) - 'id')::text ~ $2`;
    assert.equal((await server.sql(holding, companyId, ids.join('|'))).length, 0, `${name} holds one`);
  }
}

function reportLoggedErrors(server) {
  for (const line of server.output().match(/.*"a (job|call) failed".*/g) ?? []) {
    const { job = 'a call', err } = JSON.parse(line);
    const ours = err.at?.filter((at) => !at.includes('node_modules')).slice(0, 2);
    fault(`${job} threw ${err.type} ${err.code ?? ''} at ${ours}`);
  }
}

await trial(async () => {
  const [chat, calendar] = await Promise.all([startChatServer(), calendarHost({ body: ics() })]);
  undo(chat.stop);
  undo(calendar.stop);
  // With a model named, no call can start the default model's download.
  const server = await serverWith({ AI_BASE_URL: chat.url, ALLOW_PRIVATE_CALENDARS: 'true' });
  const foreign = recordsOf(server, await server.newCompany({ name: FOREIGN }), { word: FOREIGN });

  async function newWorld() {
    await server.sql('DELETE FROM "RateLimit"');
    const company = await server.newCompany();
    const manager = await company.invite('hiring_manager');
    const hidden = recordsOf(server, company, { word: HIDDEN, manager, listed: false });
    return { server, company, foreign, hidden, calendar: calendar.address };
  }

  const shared = await newWorld();
  for (const record of PLANTED) await Promise.all([shared.hidden[record], foreign[record]]);
  assert((await shared.company.admin.try('GET', '/candidates')).text.includes(HIDDEN), 'nothing was planted');

  const routes = await routesAt(server.origin);
  const inTurn = pLimit(3);
  let sent = 0;
  const walk = (route) =>
    check(route.name, async () => {
      const count = await tryRoute(route, spoilsCompany(route.name) ? newWorld : () => shared);
      emptyOutbox(server);
      sent += count;
    });
  // Writes come first, so that the reads meet whatever they stored.
  for (const reads of [false, true]) {
    const some = routes.filter(({ method }) => (method === 'GET') === reads);
    await Promise.all(some.map((route) => inTurn(walk, route)));
  }
  await oddHires(server);
  await check("another company's ids", () => noForeignIdIsStored(server, foreign));
  reportLoggedErrors(server);
  return `${sent} requests to ${routes.length} routes.`;
});
