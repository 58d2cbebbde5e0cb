import { fault } from '../support/trial.js';
import { recordsOf } from './records.js';
import { prepare, requestsFor } from './requests.js';
import { CLOSED, endsSession, fieldsFor } from './targets.js';

/** A role that is let in gets every value. One that is turned away gets each id and search, and one in so many of the rest. */
const SAMPLE = 11;
/** A letter, the slowest thing that a call makes, is given 30 seconds. */
const SLOW_MS = 35_000;

/** Planted in another company's records, and in those that a hiring manager and the public may not see. */
export const [FOREIGN, HIDDEN] = ['Foreignword', 'Hiddenword'];
const PASSWORD_HASH = '$2b$';

const seesAll = (role) => role === 'admin' || role === 'recruiter';

function faultsIn({ status, text, ms }, route, role, { parts }) {
  const secrets = [FOREIGN, PASSWORD_HASH, ...(seesAll(role) ? [] : [HIDDEN])];
  // Departments are no secret within a company.
  const isBarred =
    parts?.id === '@foreign' ||
    (parts?.id === '@hidden' && !seesAll(role) && !route.path.includes('departments'));
  return [
    status >= 500 && `${status} ${/"code":"(\w+)/.exec(text)?.[1]}`,
    secrets.some((secret) => text.toLowerCase().includes(secret.toLowerCase())) && 'a leak',
    isBarred && status < 300 && 'no refusal',
    ms > SLOW_MS && 'a slow answer',
  ].filter(Boolean);
}

const inShort = (value) =>
  JSON.stringify(value)
    .replace(/(.{1,9}?)\1{9,}/g, '$1…')
    .slice(0, 260);

/** Sends one role's requests. Gives how many it sent, and whether the handler ever ran to its end. */
async function tryAs(role, route, { server, company, foreign, hidden, calendar }) {
  const sets = { foreign };
  let [requests, isUsed, sent, ran] = [[], false, 0, false];

  async function renew() {
    sets.own = recordsOf(server, company);
    // Staff who see everything could join a hidden record to a visible one.
    sets.hidden = seesAll(role) ? sets.own : hidden;
    const fields = await fieldsFor(route.name, { the: sets.own, company, calendar });
    requests = requestsFor(route, fields, [FOREIGN, HIDDEN]);
    isUsed = false;
  }

  async function attempt(index) {
    const request = await prepare(server.origin, company[role]?.token, route, requests[index], sets);
    const started = Date.now();
    const reply = await fetch(...request);
    const { status } = reply;
    const answer = { status, text: await reply.text(), ms: Date.now() - started };
    sent++;
    for (const what of faultsIn(answer, route, role, requests[index])) {
      const { at, parts, input } = requests[index];
      fault(`${route.name} ${at} as ${role}: ${what} for ${inShort(parts ?? input)}`);
    }
    if (status < 300 && endsSession(route.name)) company[role] = server.signedIn(JSON.parse(answer.text));
    if (status === 429) await server.sql('DELETE FROM "RateLimit"');
    // An earlier request may have used the record up.
    if (isUsed && [404, 409, 410, 429].includes(status)) return renew().then(() => attempt(index));
    ran ||= status < 300;
    isUsed ||= status < 300 && route.method !== 'GET';
    return status;
  }

  await renew();
  const every = [401, 403].includes(await attempt(0)) ? SAMPLE : 1;
  for (let index = 1; index < requests.length; index++) {
    if (index % every === 0 || /foreign|hidden/i.test(JSON.stringify(requests[index]))) await attempt(index);
  }
  return { sent, ran };
}

/** Gives the number of requests. */
export async function tryRoute(route, getWorld) {
  let [total, hasRun] = [0, false];
  for (const role of ['nobody', 'manager', 'recruiter', 'admin']) {
    const { sent, ran } = await tryAs(role, route, await getWorld());
    total += sent;
    hasRun ||= ran;
  }
  if (!hasRun && !CLOSED.includes(route.name)) throw new Error('its handler was never reached');
  return total;
}
