import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';
import { event, ics } from '../../services/api/testing/calendar-files.js';
import { MB } from '../../services/api/testing/packed-files.js';
import { inDays } from '../../services/api/testing/product.js';
import { undo } from '../support/trial.js';
import { accepted, cutShort, refused } from './answers.js';

const stamp = (days) => inDays(days).replace(/[-:]|\.\d+/g, '');
const meeting = (uid, days, ...lines) => event(uid, `DTSTART:${stamp(days)}`, 'DURATION:PT1S', ...lines);

/** Years of past meetings and one to come, in a file of exactly this size. */
function busyLife(bytes) {
  const past = Array.from({ length: bytes / 420 }, (_, at) =>
    meeting(at, -50 - at / 20, `DESCRIPTION:${'x'.repeat(300)}`),
  );
  return ics(past.flat(), meeting('next', 1)).padEnd(bytes);
}

export async function calendarChecks({ server, company: { recruiter }, savesNothing }) {
  let answer;
  const host = http.createServer((_, response) => answer(response));
  await once(host.listen(0, '127.0.0.1'), 'listening');
  undo(() => host.close().closeAllConnections());
  function connect(body) {
    answer = typeof body === 'function' ? body : (response) => response.end(body);
    return recruiter.try('PUT', '/me/schedule/calendar', {
      address: `http://127.0.0.1:${host.address().port}/a.ics`,
    });
  }
  const refuses = async (body, words) => refused(await savesNothing(() => connect(body)), 400, words);

  return {
    async 'a calendar of 20 MB, and a byte more'() {
      accepted(await connect(busyLife(20 * MB)));
      assert.equal((await server.sql('SELECT FROM "BusyBlock"')).length, 1);
      await refuses(busyLife(20 * MB + 1), /20 MB/);
    },
    'a calendar that unpacks to 900 MB': () =>
      refuses(
        (response) =>
          response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(900 * MB))),
        /20 MB/,
      ),
    'a calendar that is cut short': () => refuses(cutShort(Buffer.from(busyLife(MB))), /cut short/),
    'a calendar that never finishes': () =>
      refuses((response) => response.write('BEGIN:VCALENDAR\r\n'), /20 seconds/),
    'a calendar that repeats every second': () =>
      refuses(ics(meeting('a', 0, 'RRULE:FREQ=SECONDLY')), /20,000|20 seconds/),
    'a calendar whose rule never matches': () =>
      refuses(
        ics(meeting('a', 0, 'RRULE:FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30')),
        /20 seconds|damaged|memory/,
      ),
    'a calendar of five million lines': () =>
      refuses(ics(['X:\r\n'.repeat(5_000_000), 'BEGIN:VEVENT']), /memory|20 seconds|damaged/),
    async 'a calendar with 20,000 busy times, replaced by as many others'() {
      for (const days of [1, 2])
        accepted(await connect(ics(meeting('a', days, 'RRULE:FREQ=MINUTELY;COUNT=20000'))));
    },
  };
}
