import fs from 'node:fs';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { installation, start } from '../../testing/installed.js';
import { download, hasPoppler, pdfsig, VALID_SEAL } from '../../testing/pdf-tools.js';
import { clientOf } from '../../testing/product.js';
import { newDatabase, startServer } from '../../testing/server.js';
import { Config } from '../config/config';
import { Database } from '../database/database';
import { Files } from '../storage/files';
import { backUp } from './back-up';

const undo = [];
afterAll(async () => {
  for (const step of undo.reverse()) await step();
});

async function newInstallation(settings) {
  const installed = await installation(settings);
  undo.push(installed.remove);
  return installed;
}

async function signedLetter(client, candidate) {
  const { items } = await client.get(`/candidates/${candidate.id}/documents`);
  return download(await client.get(`/documents/${items.find(({ kind }) => kind === 'offer_signed').id}/url`));
}

test('a backup of a running server restores into an empty folder, signed offer and keys included', async () => {
  const [first, second] = [await newInstallation(), await newInstallation()];
  const original = await start(first);
  undo.push(original.stop);
  const company = await original.newCompany();
  const requisition = await company.openRequisition();
  const applicant = await company.applicant(requisition, { name: 'Łukasz\\ Dvořák 王' });
  await company.signedOffer(applicant);

  const archive = path.join(first.env.DATA_DIR, 'backup.tgz');
  await first.hiring(['backup', archive]);
  expect(fs.statSync(archive).mode & 0o077).toBe(0);
  await expect(first.hiring(['restore', archive])).rejects.toThrow(/already in use/);
  fs.writeFileSync(`${archive}.cut`, fs.readFileSync(archive).subarray(0, 2000));
  await expect(second.hiring(['restore', `${archive}.cut`])).rejects.toThrow(/cannot be read/);
  // A first look at the new server leaves it empty, under a key of its own.
  await (await start(second)).stop();
  await second.hiring(['restore', archive]);

  const restored = await start(second);
  undo.push(restored.stop);
  // The old session works only if the key came along.
  const recruiter = clientOf(restored.origin, company.recruiter.token);
  expect((await recruiter.get(`/candidates/${applicant.candidate.id}`)).name).toBe(applicant.candidate.name);
  const letters = [
    await signedLetter(recruiter, applicant.candidate),
    await signedLetter(company.recruiter, applicant.candidate),
  ];
  expect(letters[0].equals(letters[1])).toBe(true);
  if (hasPoppler) expect(pdfsig(letters[0])).toMatch(VALID_SEAL);
  await recruiter.post(`/applications/${applicant.application.id}/stage`, {
    stageId: await company.stageId('Hired'),
  });
  expect(await recruiter.get(`/requisitions/${requisition.id}`)).toMatchObject({
    status: 'closed',
    filled: 1,
  });
}, 240_000);

test('a file deleted during a backup is left out with its record, and a lost one is named', async ({
  signal,
}) => {
  const server = await startServer();
  undo.push(server.stop);
  const owner = { companyId: (await server.newCompany()).id };
  const [files, database] = [server.app.get(Files), server.app.get(Database)];
  const [kept, deleted, lost] = await Promise.all(
    ['a', 'b', 'c'].map((text) => files.put(owner, Buffer.from(text))),
  );
  await files.claim(database.of(owner), kept, deleted, lost);
  await files.store.remove(lost);
  const read = async (key) => {
    await database.transaction(owner, (db) => files.remove(db, deleted));
    await server.jobsDone();
    return files.store.read(key);
  };
  const manifest = await backUp(server.app.get(Config), path.join(server.dataDir, 'backup.tgz'), signal, {
    read,
  });
  expect(manifest).toMatchObject({ files: [kept], lost: [lost] });
});

test("a backup or a start that lacks the server's SECRET_KEY is refused, and a start that names a new one changes it", async () => {
  const [first, second] = ['1', '2'].map((digit) => digit.repeat(32));
  const without = await newInstallation({ DATABASE_URL: await newDatabase() });
  const under = (SECRET_KEY) => installation({ ...without.env, SECRET_KEY });
  const backUpBy = ({ hiring }) => hiring(['backup', path.join(without.env.DATA_DIR, 'backup.tgz')]);
  const startAndStop = async (installed) => (await start(installed)).stop();

  await startAndStop(await under(first));
  await expect(backUpBy(without)).rejects.toThrow(/another SECRET_KEY/);
  await expect(startAndStop(without)).rejects.toThrow(/another SECRET_KEY/);

  await startAndStop(await under(second));
  await expect(backUpBy(await under(first))).rejects.toThrow(/another SECRET_KEY/);
  expect(await backUpBy(await under(second))).toMatch(/^Backed up/);
}, 120_000);
