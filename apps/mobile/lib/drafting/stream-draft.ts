import { API_PREFIX, isRefusal, type InputOf } from '@hiring/shared/api';
import { refusalFrom, unreachable } from '@hiring/shared/client';
import { draftingApi, type Draft, type DraftEvent } from '@hiring/shared/drafting';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { heed } from '../api';
import { useSession } from '../session';

export type WritingCall =
  | ({ kind: 'draft' } & InputOf<typeof draftingApi.draft>)
  | ({ kind: 'rewrite' } & InputOf<typeof draftingApi.rewrite>);

/** The server sends a sign of life every ten seconds, however slow its model is. */
const SILENCE_MS = 35_000;

async function* eventsOf(body: ReadableStream<Uint8Array>, onAlive: () => void): AsyncGenerator<DraftEvent> {
  const arrived: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => arrived.push(data) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    onAlive();
    parser.feed(decoder.decode(part.value, { stream: true }));
    for (const data of arrived.splice(0)) yield JSON.parse(data) as DraftEvent;
  }
}

/** Uses Expo's fetch, since React Native's own cannot stream. It rejects with a `Refusal`. */
export async function streamDraft(
  { kind, body }: WritingCall,
  signal: AbortSignal,
  onProgress: (progress: { html: string; ahead: number }) => void,
): Promise<Draft> {
  const { origin, token } = useSession.getState();
  const line = new AbortController();
  const hangUp = (): void => line.abort();
  let timer = setTimeout(hangUp, SILENCE_MS);
  const onAlive = (): void => {
    clearTimeout(timer);
    timer = setTimeout(hangUp, SILENCE_MS);
  };
  signal.addEventListener('abort', hangUp);
  try {
    const reply = await fetch(origin + API_PREFIX + draftingApi[kind].path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        Accept: 'text/event-stream',
      },
      body: JSON.stringify(body),
      signal: line.signal,
    });
    if (!reply.ok || !reply.body) throw refusalFrom(reply.status, await reply.json());
    for await (const event of eventsOf(reply.body, onAlive)) {
      if (event.type === 'done') return event;
      if (event.type === 'failed') throw refusalFrom(503, event);
      onProgress(event);
    }
    throw unreachable();
  } catch (error) {
    await heed(error, token);
    throw isRefusal(error) ? error : unreachable();
  } finally {
    clearTimeout(timer);
  }
}
