import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startServer, until } from '../../../testing/server.js';
import { pullModel } from '../../commands/model';
import { ModelService } from '../model.service';
import { DEFAULT_MODEL, ModelDownload } from './model-download';

const BYTES = randomBytes(200_000);
const whole = (response, from) => response.writeHead(from ? 206 : 200).end(BYTES.subarray(from));
const stalls = (response) =>
  response.writeHead(200, { 'content-length': BYTES.length }).write(BYTES.subarray(0, 50_000));
let host, server, serve, ranges;

const downloadOf = (fields) =>
  new ModelDownload(server.dataDir, {
    name: `${randomUUID()}.gguf`,
    url: `http://127.0.0.1:${host.address().port}/moved`,
    bytes: BYTES.length,
    sha256: createHash('sha256').update(BYTES).digest('hex'),
    ...fields,
  });

beforeAll(async () => {
  host = http.createServer((request, response) => {
    if (request.url === '/moved') return response.writeHead(302, { location: '/file' }).end();
    const from = Number(/\d+/.exec(request.headers.range ?? '0')[0]);
    ranges.push(from);
    serve(response, from);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({ LOG_LEVEL: 'silent' });
});
beforeEach(() => void ([serve, ranges] = [whole, []]));
afterAll(async () => {
  host.close().closeAllConnections();
  await server.stop();
});

async function interrupted() {
  const download = downloadOf();
  serve = stalls;
  const { done } = await download.start();
  await until('the first bytes', async () => (await download.state()).receivedBytes === 50_000);
  expect(await download.start()).toBeUndefined();
  host.closeAllConnections();
  await expect(done).rejects.toThrow('resumes where it left off');
  return download;
}

test('an admin starts, follows, pauses and resumes the download, and nothing is fetched unasked', async () => {
  const download = (server.app.get(ModelService).download = downloadOf({ name: DEFAULT_MODEL.name }));
  const { admin, recruiter } = await server.newCompany();
  const isOffered = async (member) =>
    (await member.get('/home')).todos.some(({ path }) => path === '/settings/drafting');
  const reaches = (probe) => until('the download', async () => probe(await admin.get('/ai/model')));
  expect([await isOffered(admin), await isOffered(recruiter)]).toEqual([true, false]);
  expect((await admin.try('POST', '/ai/job-description', { title: 'Cook' })).body.reason).toBe('not_set_up');
  expect((await recruiter.try('POST', '/ai/model/download')).status).toBe(403);
  expect(ranges).toEqual([]);

  serve = stalls;
  expect(await admin.post('/ai/model/download')).toMatchObject({ state: 'downloading', actions: ['pause'] });
  await reaches((status) => status.download.receivedBytes === 50_000);
  await admin.delete('/ai/model/download');
  await reaches(({ state, problem }) => state === 'not_set_up' && problem === null);
  serve = whole;
  await admin.post('/ai/model/download');
  await reaches(({ state }) => state === 'ready');
  expect([ranges, fs.readFileSync(download.file).equals(BYTES), await isOffered(admin)]).toEqual([
    [0, 50_000],
    true,
    false,
  ]);
});

test('a broken download resumes where it stopped', async () => {
  const download = await interrupted();
  serve = whole;
  expect(fs.readFileSync(await pullModel(download)).equals(BYTES)).toBe(true);
  expect(ranges).toEqual([0, 50_000]);
});

test('a host that ignores ranges still gives the right file', async () => {
  const download = await interrupted();
  serve = (response) => whole(response, 0);
  expect(fs.readFileSync(await pullModel(download)).equals(BYTES)).toBe(true);
});

test('a file with the wrong hash is deleted and never used', async () => {
  const download = downloadOf({ sha256: '0'.repeat(64) });
  await expect(pullModel(download)).rejects.toThrow('checksum');
  expect(await download.state()).toMatchObject({
    isComplete: false,
    receivedBytes: 0,
    problem: expect.stringContaining('checksum'),
  });
});

test('a refusal by the host, or too little disk space, is named', async () => {
  serve = (response) => response.writeHead(404).end();
  await expect(pullModel(downloadOf())).rejects.toThrow('status 404');
  await expect(pullModel(downloadOf({ bytes: 2 ** 52 }))).rejects.toThrow('free disk space');
});
