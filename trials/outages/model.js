import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startChatServer } from '../../services/api/testing/chat-server.js';
import { gateTo } from '../../services/api/testing/gate.js';
import { writeTinyGguf } from '../../services/api/testing/tiny-gguf.js';
import { check, serverWith, undo } from '../support/trial.js';
import { promptly, refused } from './checks.js';

const draftBy = (member) =>
  member.try('POST', '/ai/job-description', { title: 'Data Analyst', length: 'short' });

export async function modelServerOutages() {
  const chat = await startChatServer();
  const gate = await gateTo(chat.url);
  undo(chat.stop);
  undo(gate.refuse);
  const { admin } = await (await serverWith({ AI_BASE_URL: gate.url, AI_MODEL: 'scripted' })).newCompany();

  for (const way of ['refuse', 'hang']) {
    await check(`model server: ${way}`, async () => {
      assert.equal((await draftBy(admin)).status, 200);
      gate[way]();
      try {
        await refused('a draft', draftBy(admin), 'draft_unavailable');
        assert.equal((await promptly('its status', admin.get('/ai/model'))).state, 'failing');
      } finally {
        await gate.reopen();
      }
      assert.equal((await promptly('a draft afterwards', draftBy(admin))).status, 200);
    });
  }
}

export async function embeddedModelOutages() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hiring-model-'));
  undo(() => fs.rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'tiny.gguf');
  writeTinyGguf(file);
  const server = await serverWith({ AI_MODEL: file });
  const { admin } = await server.newCompany();
  const modelPid = () => Number(execFileSync('pgrep', ['-P', `${server.pid}`, '-f', file]));
  const problem = async (seconds = 60) =>
    (await promptly('a test', admin.post('/ai/model/test'), seconds)).problem;

  // A frozen process cannot be told from one that is loading, so it gets that time.
  for (const [signal, seconds] of [
    ['SIGKILL', 10],
    ['SIGSTOP', 130],
  ]) {
    await check(`embedded model: ${signal}`, async () => {
      assert.equal(await problem(), null);
      const pid = modelPid();
      process.kill(pid, 'SIGSTOP');
      const draft = refused('a draft', draftBy(admin), 'draft_unavailable', seconds);
      setTimeout(() => process.kill(pid, signal), 2000);
      await draft;
      assert.equal(await problem(), null);
    });
  }
}
