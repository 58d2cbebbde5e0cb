import { expect, test } from 'vitest';
import { startChatServer } from '../../../testing/chat-server.js';
import { TEST_TASK } from '../prompts';
import { ChatServerModel } from './chat-server-model';

test('a draft does not wait for a silent model server that has stopped answering other calls too', async () => {
  const chat = await startChatServer();
  chat.script = (response) => response.socket.server.close();
  const model = new ChatServerModel(
    { baseUrl: chat.url, model: 'scripted' },
    { firstMs: 600_000, nextMs: 300 },
  );
  const draft = model.write(TEST_TASK, { signal: new AbortController().signal, onText() {} });
  await expect(draft).rejects.toMatchObject({ code: 'unreachable' });
  chat.stop();
});
