import assert from 'node:assert/strict';

export function accepted({ status, text }) {
  assert(status < 300, `it gave ${status} ${text.slice(0, 200)}`);
}

/** A refusal with this status, whose message names the limit or the cause. */
export function refused(reply, status, words) {
  const { message = '' } = reply.body ?? {};
  assert(
    reply.status === status && words.test(message),
    `it gave ${reply.status} ${reply.text.slice(0, 200)}`,
  );
}

/** A call whose body and headers are sent exactly as given. */
export async function raw({ origin }, { token }, route, body, headers) {
  const reply = await fetch(`${origin}/api/v1${route}`, {
    method: 'POST',
    body,
    duplex: 'half',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
  });
  const text = await reply.text();
  return { status: reply.status, text, body: JSON.parse(text || '{}') };
}

export const cutShort = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.6));
