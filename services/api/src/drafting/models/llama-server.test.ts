// Runs when llama.cpp's llama-server is on the PATH.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import which from 'which';
import { unusedPort } from '../../../testing/installed.js';
import { until } from '../../../testing/server.js';
import { writeTinyGguf } from '../../../testing/tiny-gguf.js';
import { readFinished } from '../model-reply';
import { draftTask, TEST_TASK } from '../prompts';
import { ChatServerModel } from './chat-server-model';

const program = which.sync('llama-server', { nothrow: true });

describe.skipIf(!program)('a real llama-server', () => {
  let child, baseUrl, model;

  async function write(task, via = model) {
    const pieces = [];
    await via.write(task, { signal: new AbortController().signal, onText: (piece) => pieces.push(piece) });
    return pieces;
  }

  beforeAll(async () => {
    const port = await unusedPort();
    const file = writeTinyGguf(path.join(inject('cluster').folder, 'served.gguf'));
    const flags = [
      '-m',
      file,
      '--host',
      '127.0.0.1',
      '--port',
      port,
      '-c',
      4096,
      '-np',
      1,
      '-t',
      1,
      '--api-key',
      'key',
    ];
    child = spawn(program, flags.map(String), { stdio: 'ignore' });
    baseUrl = `http://127.0.0.1:${port}/v1`;
    model = new ChatServerModel({ baseUrl, apiKey: 'key' });
    await until('llama-server to load', async () => !(await model.fault()), 60);
  });
  afterAll(() => void child.kill('SIGKILL'));

  test.each(['short', 'standard', 'detailed'])('streams a %s draft that fits the schema', async (length) => {
    const task = draftTask({ title: 'Cook', tone: 'friendly', length, language: 'en' }, 'Example');
    const pieces = await write(task);
    expect(pieces.length).toBeGreaterThan(10);
    expect(
      readFinished(pieces.join(''), task.schema.required).responsibilities.length,
    ).toBeGreaterThanOrEqual(3);
  });

  test('its failures are told apart', async () => {
    await expect(write({ ...TEST_TASK, user: 'x'.repeat(9000) })).rejects.toMatchObject({ code: 'too_long' });
    await expect(write({ ...TEST_TASK, maxTokens: 3 })).rejects.toMatchObject({ code: 'cut_off' });
    await expect(
      write(TEST_TASK, new ChatServerModel({ baseUrl, model: 'any', apiKey: 'wrong' })),
    ).rejects.toMatchObject({ code: 'not_authorised' });
  });
});
