// Meets each limit at its edge and just past it, and sends damaged and highly packed files, under a memory cap.
import assert from 'node:assert/strict';
import { until } from '../services/api/testing/product.js';
import { calendarChecks } from './limits/calendars.js';
import { cvChecks } from './limits/cvs.js';
import { capMemory } from './limits/memory.js';
import { pictureChecks } from './limits/pictures.js';
import { requestChecks } from './limits/requests.js';
import { check, serverWith, trial } from './support/trial.js';

const SAVED = [
  'Requisition',
  'Candidate',
  'TimelineEntry',
  'Document',
  'StoredFile',
  'Letterhead',
  'Schedule',
  'BusyBlock',
];

await trial(async () => {
  const server = await serverWith({ ALLOW_PRIVATE_CALENDARS: 'true' });
  const company = await server.newCompany();
  const requisition = await company.openRequisition({ headcount: 9 });
  const settled = () =>
    until(
      'queued CVs',
      async () => (await server.sql(`SELECT FROM "Document" WHERE "parseStatus" = 'pending'`)).length === 0,
      300,
    );
  const stored = () =>
    server.sql(SAVED.map((table) => `SELECT sum(hashtext(t::text)) FROM "${table}" t`).join(' UNION ALL '));
  async function savesNothing(call) {
    await settled();
    const before = await stored();
    const reply = await call();
    if (reply.status >= 400) assert.deepEqual(await stored(), before, 'a refused call saved something');
    return reply;
  }

  const context = {
    server,
    company,
    requisition,
    applicant: await company.applicant(requisition),
    savesNothing,
  };
  const memory = capMemory(server.pid);
  for (const checks of [requestChecks, cvChecks, pictureChecks, calendarChecks]) {
    for (const [name, work] of Object.entries(await checks(context))) {
      await check(name, async () => {
        const remark = await work();
        await settled();
        return `${memory.lately()} ${remark ?? ''}`;
      });
    }
  }
  return memory.overall();
});
