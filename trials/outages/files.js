import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gateTo } from '../../services/api/testing/gate.js';
import { PASSWORD, until } from '../../services/api/testing/product.js';
import { startStore } from '../support/seaweed.js';
import { queueEmpties } from '../support/queue.js';
import { check, serverWith, undo } from '../support/trial.js';
import { promptly, refused, uploadCv } from './checks.js';

/** `leave` takes the store away, and gives the step that brings it back. */
async function withoutStore(server, leave, { takesWrites = false } = {}) {
  const company = await server.newCompany();
  const { recruiter, admin } = company;
  const requisition = await company.openRequisition({ headcount: 2 });
  const [applicant, leaver] = [await company.applicant(requisition), await company.applicant(requisition)];
  const { token } = await company.sentOffer(applicant);
  const sign = () =>
    server.anyone.try('POST', `/public/offers/${token}/sign`, { signerName: 'Mei Tan', consent: true });
  const [{ body: cv }, { body: unwanted }] = [
    await uploadCv(company, applicant),
    await uploadCv(company, leaver),
  ];
  const link = (await recruiter.get(`/documents/${cv.id}/url`)).url.split('/api/v1')[1];
  const unwantedLink = (await recruiter.get(`/documents/${unwanted.id}/url`)).url.split('/api/v1')[1];
  await queueEmpties(server);
  // So that "Retry" can queue a reading while no file can be uploaded.
  await server.sql(`UPDATE "Document" SET "parseStatus" = 'failed' WHERE id = $1`, cv.id);

  const comeBack = await leave(company);
  try {
    await recruiter.post(`/documents/${cv.id}/retry`);
    const calls = [
      ['signing', sign()],
      ...Array.from({ length: 8 }, () => ['a download', server.anyone.try('GET', link)]),
      ...(takesWrites ? [] : [['an upload', uploadCv(company, applicant)]]),
    ];
    await Promise.all(calls.map(([what, call]) => refused(what, call, 'storage_unavailable')));
    const erasure = await admin.post('/deletion-requests', { candidateId: leaver.candidate.id });
    await promptly('an erasure', admin.post(`/deletion-requests/${erasure.id}/complete`), 5);
    await promptly(
      'signing in',
      server.anyone.post('/auth/login', { email: admin.email, password: PASSWORD }),
      5,
    );
    await sleep(45_000);
  } finally {
    await comeBack();
  }
  await queueEmpties(server, 60);
  assert.equal((await sign()).status, 200, 'signing afterwards');
  assert.equal((await server.anyone.try('GET', link)).status, 200, 'a download afterwards');
  await until(
    'the erased file to go',
    async () => (await server.anyone.try('GET', unwantedLink)).status === 404,
    60,
  );
  const { items } = await recruiter.get(`/candidates/${applicant.candidate.id}/documents`);
  assert.deepEqual(items.map(({ kind }) => kind).sort(), ['cv', 'offer_signed']);
}

export async function s3Outages() {
  const gate = await gateTo(await startStore(undo));
  undo(gate.refuse);
  const server = await serverWith({ STORAGE_URL: gate.url });
  for (const way of ['refuse', 'hang']) {
    await check(`s3: ${way}`, () => withoutStore(server, () => (gate[way](), gate.reopen)));
  }
}

export async function diskOutages() {
  const server = await serverWith();
  const root = path.join(server.dataDir, 'files');
  const aside = `${root}-aside`;
  const putBack = () => {
    fs.rmSync(root, { recursive: true });
    fs.renameSync(aside, root);
  };

  await check('disk: unmounted', () =>
    withoutStore(server, () => {
      fs.renameSync(root, aside);
      fs.symlinkSync(`${root}-nowhere`, root);
      return putBack;
    }),
  );

  // Opening a named pipe that nobody writes to blocks a thread, as a hung network disk does.
  await check('disk: hang', () => {
    function freeze({ id }) {
      const files = fs.readdirSync(path.join(root, id)).map((name) => path.join(root, id, name));
      const contents = files.map((file) => fs.readFileSync(file));
      for (const file of files) fs.rmSync(file);
      execFileSync('mkfifo', files);
      return () =>
        files.forEach((file, at) => {
          if (!fs.existsSync(file)) return;
          const pipe = fs.openSync(file, 'r+');
          fs.rmSync(file);
          fs.writeFileSync(file, contents[at]);
          fs.closeSync(pipe);
        });
    }
    return withoutStore(server, freeze, { takesWrites: true });
  });
}
