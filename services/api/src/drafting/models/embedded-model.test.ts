import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { draftEvents } from '../../../testing/chat-server.js';
import { startServer, until } from '../../../testing/server.js';
import { writeTinyGguf } from '../../../testing/tiny-gguf.js';
import { ModelService } from '../model.service';
import { draftTask, TEST_TASK } from '../prompts';
import { EmbeddedModel } from './embedded-model';
import { PATIENCE } from './language-model';

const ASK = { title: 'Data Analyst', length: 'short' };
const inFolder = (name) => path.join(inject('cluster').folder, name);
const listening = (fields) => ({
  signal: new AbortController().signal,
  asker: { companyId: 'c', id: 'm' },
  onText() {},
  onQueued() {},
  ...fields,
});
let server, company, model;

beforeAll(async () => {
  server = await startServer({ AI_MODEL: writeTinyGguf(inFolder('tiny.gguf')), LOG_LEVEL: 'silent' });
  company = await server.newCompany();
  ({ model } = server.app.get(ModelService));
});
afterAll(() => server.stop());

test('a GGUF file is loaded on demand, and writes a draft that fits the schema', async () => {
  expect(await company.admin.get('/ai/model')).toMatchObject({
    backend: 'embedded',
    model: 'tiny',
    state: 'ready',
  });
  expect(model.pid).toBeUndefined();
  const { html } = await company.recruiter.post('/ai/job-description', ASK);
  expect(html).toMatch(
    /^<h2>About the role<\/h2><p>.+<\/p><h2>What you’ll do<\/h2><ul><li>.+<h2>What you’ll bring/,
  );
});

test('cancelling stops the stream, and leaves the loaded model free for the next draft', async () => {
  const stop = new AbortController();
  const { pid } = model;
  const pieces = [];
  const onText = (piece) => pieces.push(piece) === 3 && stop.abort(new Error('Stopped'));
  const task = draftTask({ ...ASK, length: 'detailed', tone: 'formal', language: 'en' }, 'Example');
  await expect(model.write(task, listening({ signal: stop.signal, onText }))).rejects.toThrow('Stopped');
  expect(pieces).toHaveLength(3);
  let next = '';
  await model.write(TEST_TASK, listening({ onText: (piece) => (next += piece) }));
  expect([Object.keys(JSON.parse(next)), model.pid]).toEqual([['summary'], pid]);
});

test('a prompt that does not fit is refused, not silently cut', async () => {
  const { body } = await company.recruiter.try('POST', '/ai/job-description', {
    ...ASK,
    notes: '漢'.repeat(4000),
  });
  expect(body).toMatchObject({ code: 'draft_unavailable', reason: 'too_long' });
});

test('the server survives a killed child, and starts another', async () => {
  const { pid } = model;
  process.kill(pid, 'SIGSTOP');
  const events = [];
  for await (const event of draftEvents(server.origin, company.recruiter, ASK))
    if (events.push(event) === 1) process.kill(pid, 'SIGKILL');
  expect(events.at(-1)).toMatchObject({ type: 'failed', reason: 'crashed' });
  expect((await company.recruiter.try('POST', '/ai/job-description', ASK)).status).toBe(200);
});

test('a reply that runs out of tokens is a cut-off, and an idle model is unloaded', async () => {
  const brief = new EmbeddedModel(inFolder('tiny.gguf'), 'missing_file', {
    ...PATIENCE,
    idleMs: 50,
    cancelMs: 5000,
  });
  await expect(brief.write({ ...TEST_TASK, maxTokens: 4 }, listening())).rejects.toMatchObject({
    code: 'cut_off',
  });
  await until('the child to end', () => brief.pid === undefined);
});

test('a missing or damaged file is named as the cause', async () => {
  const file = inFolder('damaged.gguf');
  const broken = new EmbeddedModel(file, 'missing_file');
  await expect(broken.write(TEST_TASK, listening())).rejects.toMatchObject({ code: 'missing_file' });
  fs.writeFileSync(file, 'not a model');
  await expect(broken.write(TEST_TASK, listening())).rejects.toMatchObject({ code: 'cannot_load' });
  expect(broken.pid).toBeUndefined();
});
