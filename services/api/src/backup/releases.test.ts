// Each release leaves a backup in testing/releases. Restoring one takes it through every later migration.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { installation } from '../../testing/installed.js';
import { download, hasPoppler, pdfsig, VALID_SEAL } from '../../testing/pdf-tools.js';
import { newDatabase, startServer } from '../../testing/server.js';

const FOLDER = fileURLToPath(new URL('../../testing/releases', import.meta.url));
const RELEASES = fs.readdirSync(FOLDER).flatMap((name) => /(.+)\.tar\.gz$/.exec(name)?.[1] ?? []);

describe.each(RELEASES)('the stored data of release %s', (release) => {
  const { login, seal, files, replies } = JSON.parse(
    fs.readFileSync(path.join(FOLDER, `${release}.jsonl`), 'utf8'),
  );
  let installed, server, admin;
  beforeAll(async () => {
    installed = await installation({ DATABASE_URL: await newDatabase('template0') });
    await installed.hiring(['restore', path.join(FOLDER, `${release}.tar.gz`)]);
    const { DATABASE_URL, DATA_DIR } = installed.env;
    server = await startServer({ DATABASE_URL, DATA_DIR });
    admin = server.signedIn(await server.anyone.post('/auth/login', login));
  });
  afterAll(async () => {
    await server?.stop();
    installed.remove();
  });
  const fileOf = async (id) => download(await admin.get(`/documents/${id}/url`));

  test('reads as it did in that release', async () => {
    for (const [route, { items = [], ...fields }] of Object.entries(replies)) {
      const reply = await admin.get(route);
      expect(reply, route).toMatchObject(fields);
      // A list may have grown, as when an offer has expired since.
      const kept = items.map(({ id }) => reply.items.find((item) => item.id === id));
      expect(kept, route).toMatchObject(items);
    }
  });

  test('has every file, and the key that seals offers', async () => {
    for (const [id, { sha256 }] of Object.entries(files))
      expect(
        createHash('sha256')
          .update(await fileOf(id))
          .digest('hex'),
      ).toBe(sha256);
    expect((await server.anyone.try('GET', '/public/seal-certificate')).text).toBe(seal);
  });

  test('is backed up under its own key only', async () => {
    const command = ['backup', path.join(installed.env.DATA_DIR, 'backup.tgz')];
    const mistaken = await installation({ ...installed.env, SECRET_KEY: 'x'.repeat(32) });
    await expect(mistaken.hiring(command)).rejects.toThrow(/another SECRET_KEY/);
    expect(await installed.hiring(command)).toMatch(/^Backed up/);
  });

  test.skipIf(!hasPoppler)('has a signed offer whose seal holds', async () => {
    const id = Object.keys(files).find((each) => files[each].kind === 'offer_signed');
    expect(pdfsig(await fileOf(id))).toMatch(VALID_SEAL);
  });

  test('can be worked on: the signer is hired, and the counts follow', async () => {
    const { applicationId } = (await admin.get('/offers')).items.find(({ status }) => status === 'signed');
    const { id: stageId } = (await admin.get('/stages')).items.find(({ kind }) => kind === 'hired');
    const hired = ({ funnel }) => funnel.find((stage) => stage.stageId === stageId).count;
    const { requisitionId } = await admin.post(`/applications/${applicationId}/stage`, { stageId });
    const route = `/requisitions/${requisitionId}`;
    expect((await admin.get(route)).filled).toBe(replies[route].filled + 1);
    expect(hired(await admin.get('/analytics'))).toBe(hired(replies['/analytics']) + 1);
  });
});
