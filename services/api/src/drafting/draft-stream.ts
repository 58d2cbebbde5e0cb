import { isRefusal, Refusal } from '@hiring/shared/api';
import type { Draft, DraftEvent } from '@hiring/shared/drafting';
import type { Request, Response } from 'express';
import type { Audience } from './drafts.service';

/** Lets the app, and any proxy, tell a model that is still loading from a lost connection. */
const KEEP_ALIVE_MS = 10_000;

/** Aborts when the caller hangs up, which is what Stop does. */
export function whileConnected(response: Response): AbortSignal {
  const controller = new AbortController();
  const hangUp = (): void => controller.abort(new Refusal(499, 'stopped', 'The caller stopped the draft.'));
  if (response.closed) hangUp();
  response.once('close', hangUp);
  return controller.signal;
}

/** Answers as plain JSON, or as server-sent events if the caller asks for them. */
export async function deliver(
  request: Request,
  response: Response,
  write: (audience: Audience) => Promise<Draft>,
): Promise<Draft> {
  const signal = whileConnected(response);
  if (!request.headers.accept?.includes('text/event-stream')) return write({ signal });

  const send = (event: DraftEvent): void => {
    if (!response.headersSent)
      response.writeHead(200, {
        'Content-Type': 'text/event-stream; charset=utf-8',
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
      });
    response.write(`data: ${JSON.stringify(event)}\n\n`);
  };
  const keepAlive = setInterval(() => response.headersSent && response.write(':\n\n'), KEEP_ALIVE_MS);
  let draft: Draft = { html: '', findings: [] };
  try {
    draft = await write({ signal, onProgress: (html, ahead) => send({ type: 'progress', html, ahead }) });
    send({ type: 'done', ...draft });
  } catch (error) {
    if (!response.headersSent || !isRefusal(error)) throw error;
    send({ type: 'failed', ...error.toJSON() });
  } finally {
    clearInterval(keepAlive);
  }
  response.end();
  return draft;
}
