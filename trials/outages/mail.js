import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { gateTo } from '../../services/api/testing/gate.js';
import { startMailServer } from '../../services/api/testing/mail-server.js';
import { address, PASSWORD, until } from '../../services/api/testing/product.js';
import { queueEmpties } from '../support/queue.js';
import { check, serverWith, undo } from '../support/trial.js';
import { cvOf } from '../whole-hire.js';
import { upload } from '../../services/api/testing/hiring-steps.js';
import { promptly } from './checks.js';

const EMAILS = 40;

export async function mailOutages() {
  const smtp = await startMailServer();
  const gate = await gateTo(smtp.url);
  undo(smtp.stop);
  undo(gate.refuse);
  const server = await serverWith({ SMTP_URL: gate.url, MAIL_FROM: 'jobs@example.com' });
  const email = address('ada');
  await server.hiring(
    ['company', 'create', '--name=Example', '--admin-name=Ada', `--admin-email=${email}`],
    PASSWORD,
  );
  const admin = server.signedIn(await server.anyone.post('/auth/login', { email, password: PASSWORD }));
  const isWarned = async () => (await server.anyone.get('/health')).unavailable?.includes('mail server');

  for (const way of ['refuse', 'hang']) {
    await check(`mail: ${way}`, async () => {
      const candidate = await admin.post('/candidates', {
        name: 'Mei Tan',
        email: address('mei'),
        source: 'other',
      });
      const onRecord = `/candidates/${candidate.id}`;
      gate[way]();
      try {
        for (let count = 0; count < EMAILS; count++) {
          await promptly(
            'queuing an email',
            admin.post(`${onRecord}/emails`, { subject: `No. ${count}`, body: 'Hello' }),
            5,
          );
        }
        const { id } = await admin.post(`${onRecord}/documents`, upload(await cvOf(candidate), 'cv.docx'));
        await until(
          'a CV behind the emails',
          async () => (await admin.get(`/documents/${id}`)).parseStatus === 'done',
          25,
        );
        await until('a warning at /health', isWarned);
        // Long enough for a doubling wait between tries to reach minutes.
        await sleep(90_000);
        const { items } = await admin.get(`${onRecord}/timeline`);
        assert.deepEqual(new Set(items.flatMap(({ delivery }) => delivery ?? [])), new Set(['waiting']));
      } finally {
        await gate.reopen();
      }
      await queueEmpties(server, 60);
      const subjects = smtp.received
        .filter(({ to }) => to.value[0].address === candidate.email)
        .map(({ subject }) => subject);
      assert.deepEqual([subjects.length, new Set(subjects).size], [EMAILS, EMAILS]);
      assert(!(await isWarned()), '/health still warns');
      return `${EMAILS} emails arrived once each`;
    });
  }
}
